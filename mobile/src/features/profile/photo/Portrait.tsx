import type { MemberSummary } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Avatar, Icon, Tappable } from '@/shared/ui';

/** The member's own avatar, as the button that changes it. */
export function Portrait({ member, onPress }: { member: MemberSummary; onPress: () => void }) {
  const { t } = useTranslation('profile');
  return (
    <Tappable
      aria-label={t(member.photoUrl ? 'photo.change' : 'photo.add')}
      onPress={onPress}
      style={styles.portrait}
    >
      <Avatar member={member} size="lg" />
      <View style={styles.badge}>
        <Icon name="camera" size="sm" tone="onFill" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  portrait: { borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    width: sizes.avatar.xs,
    height: sizes.avatar.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2 * sizes.border,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});

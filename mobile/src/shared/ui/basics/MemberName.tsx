import type { MemberSummary } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { memberName } from '../../format';
import { space } from '../../tokens';
import { i18n } from '../../translations';
import { flex } from '../layout/flex';
import { Badge } from './Badge';
import { Text, type TextProps } from './Text';

const translate = i18n.getFixedT(null, 'joining');

type Named = Pick<MemberSummary, 'displayName' | 'admin' | 'verified'> & { suspended?: boolean };

/** For the label of a control that shows a `MemberName`, since a label replaces what is inside it. */
export const spokenName = (member: Named) =>
  [
    memberName(member),
    member.admin && translate('badges.admin'),
    member.verified && translate('badges.verified'),
    member.suspended && translate('badges.suspended'),
  ]
    .filter(Boolean)
    .join(', ');

export function MemberBadges({ member }: { member: Named }) {
  const { t } = useTranslation('joining');
  return (
    <>
      {member.admin && <Badge label={t('badges.admin')} icon="shield-checkmark" tone="success" />}
      {member.verified && <Badge label={t('badges.verified')} icon="checkmark-circle" tone="info" />}
      {member.suspended && <Badge label={t('badges.suspended')} icon="ban" tone="danger" />}
    </>
  );
}

interface MemberNameProps extends Omit<TextProps, 'style'> {
  member: Named;
  style?: StyleProp<ViewStyle>;
}

/** A name with its badges, and any more as children. They are drawn pills, which no typed text can look like, and a long name never hides them. */
export function MemberName({ member, style, children, ...text }: MemberNameProps) {
  return (
    <View style={[styles.row, text.align === 'center' && flex.centre, style]}>
      <Text {...text} style={styles.name}>
        {memberName(member)}
      </Text>
      <MemberBadges member={member} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
    columnGap: space.xs,
    rowGap: space.xxs,
    maxWidth: '100%',
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space, TIGHT_TEXT_SCALE, tints, type Tint } from '../../tokens';
import { flex } from '../layout/flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tint;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status pill or a tag. The outer row keeps it as narrow as its words in any parent. */
export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { fill, text } = tints[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size="xs" color={text} />}
        <Text variant="captionStrong" color={text} numberOfLines={1} style={flex.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_COUNT = 99;

/** A red count, absent at zero. Its parent's label should say what is counted. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="captionStrong" tone="onFill" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  count: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

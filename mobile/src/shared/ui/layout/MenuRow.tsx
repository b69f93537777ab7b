import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from '../controls/Tappable';

interface MenuRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** The current setting, before the chevron. */
  value?: string;
  /** A badge or other mark, before the chevron. */
  trailing?: ReactNode;
  /** False for a row that acts at once instead of leading somewhere. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Has no padding at its sides: place it in a `RowGroup`, a `Card` or a `Sheet`. */
export function MenuRow({
  label,
  hint,
  icon,
  value,
  trailing,
  destructive,
  chevron = !destructive,
  ...press
}: MenuRowProps) {
  return (
    <Tappable {...press} style={[styles.row, press.disabled && styles.disabled]}>
      {icon && <Icon name={icon} size={22} tone={destructive ? 'danger' : 'secondary'} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={destructive ? 'danger' : 'default'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  disabled: { opacity: 0.45 },
  words: { flex: 1, gap: space.xxs },
  value: { maxWidth: '45%' },
});

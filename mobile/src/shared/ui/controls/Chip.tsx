import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { flex } from '../layout/flex';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a checkbox, unless `role` says radio or button. */
  selected?: boolean;
}

export function Chip({ label, icon, trailingIcon, selected, style, ...props }: ChipProps) {
  const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
  const tone = selected ? 'onFill' : 'secondary';
  return (
    <Tappable
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      {...props}
      role={role}
      style={[styles.target, props.disabled && styles.disabled, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={2} style={flex.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" tone={tone} />}
      </View>
    </Tappable>
  );
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
}

/** One line of chips that scrolls from edge to edge, unless it `wraps`. It brings its own gutter. */
export function ChipRow({ label, wraps, children }: ChipGroupProps & { wraps?: boolean }) {
  return (
    <ScrollView
      horizontal={!wraps}
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, wraps && styles.wrap]}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipWrap({
  label,
  role = 'group',
  children,
}: ChipGroupProps & { role?: 'group' | 'radiogroup' }) {
  return (
    <View role={role} aria-label={label} style={styles.wrap}>
      {children}
    </View>
  );
}

const GAP = 6;

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    marginVertical: GAP / 2,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { columnGap: GAP, paddingHorizontal: space.lg },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../tokens';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" align="center" tone={selected ? 'onFill' : 'secondary'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
  },
  // Sized by its label, since equal shares break a long word on a small phone.
  segment: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.lg - space.xxs - sizes.border,
  },
  selected: { backgroundColor: colors.accent, ...shadows.card },
});

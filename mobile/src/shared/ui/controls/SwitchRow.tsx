import { use, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Hint, Text } from '../basics/Text';
import { useCramped } from '../layout/useCramped';
import { Motion } from '../motion/Motion';
import { ReadOnly } from '../readOnly';
import { rowStyles } from './rowStyles';
import { Tappable } from './Tappable';

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;
const SLIDE_MS = 150;

function sliding(progress: number) {
  'worklet';
  return { x: progress * TRAVEL };
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ label, hint, icon, value, onChange, ...props }: SwitchRowProps) {
  const disabled = use(ReadOnly) || props.disabled;
  const hintId = useId();
  const cramped = useCramped();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-describedby={hint ? hintId : undefined}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, cramped && styles.stacked, disabled && rowStyles.disabled]}
    >
      {!cramped && icon && <Icon name={icon} tone="secondary" />}
      <View style={[styles.words, cramped && styles.wholeLine]}>
        <Text variant="bodyStrong">{label}</Text>
        <Hint id={hintId}>{hint}</Hint>
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Motion pose={sliding} from={Number(value)} to={Number(value)} ms={SLIDE_MS} style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stacked: { flexWrap: 'wrap' },
  words: { flex: 1, gap: space.xxs },
  wholeLine: { minWidth: '100%' },
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: THUMB, height: THUMB, borderRadius: radii.pill, backgroundColor: colors.card },
});

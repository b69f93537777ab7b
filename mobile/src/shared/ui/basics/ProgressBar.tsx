import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({
  value,
  label,
  color = colors.accent,
  trackColor = colors.inset,
}: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: space.sm, borderRadius: radii.pill } });

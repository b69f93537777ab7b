import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one below the other. */
export function Column({ gap = 'md', style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Children side by side, centred on one line, or on several with `wrap`. */
export function Row({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, sizes, space, tints, type Tint } from '../../tokens';
import { Tappable, type TappableProps } from '../controls/Tappable';

/** `onPress` or `href` makes the whole card one button, so it must hold no other control. */
interface CardProps extends ViewProps, Pick<TappableProps, 'onPress' | 'href'> {
  /** Children side by side, with less padding. */
  row?: boolean;
  tone?: Tint;
  /** No padding or gap, for pictures and rows that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, href, tone, flush, row, style, ...props }: CardProps) {
  const tint = tone && { backgroundColor: tints[tone].fill, borderColor: tints[tone].border };
  const look = [styles.card, flush ? styles.flush : styles.padded, row && styles.sideBySide, tint, style];
  if (onPress ?? href) return <Tappable {...props} onPress={onPress} href={href} style={look} />;
  return <View {...props} style={look} />;
}

export const Divider = () => <View style={styles.divider} />;

/** One card of `MenuRow`s or `SwitchRow`s with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            <View style={styles.row}>{row}</View>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  flush: { overflow: 'hidden' },
  divider: { height: sizes.border, backgroundColor: colors.border },
  row: { paddingHorizontal: space.lg, paddingVertical: 6 },
});

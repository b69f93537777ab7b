import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fonts, radii, sizes, space } from '../../tokens';
import { Icon } from '../basics/Icon';
import { Hint, Text } from '../basics/Text';
import { flex } from '../layout/flex';
import { useAlert } from '../useAlert';

export interface FieldWords {
  label: string;
  hint?: string;
  /** Takes the hint's place, and is read out when it appears. */
  error?: string;
}

interface FieldFrameProps extends FieldWords {
  /** Shown opposite the label. */
  aside?: ReactNode;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({ label, hint, error, aside, noteId, style, children }: FieldFrameProps) {
  useAlert(error && `${label}: ${error}`);
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.top}>
        <Text variant="label" tone="secondary" style={flex.fill}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <View id={noteId} role="alert" style={styles.error}>
          <Icon name="alert-circle" size="sm" tone="danger" />
          <Text variant="small" tone="danger" style={flex.fill}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Hint id={noteId}>{hint}</Hint> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  top: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

/** The look that every text-like control shares. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
  },
  focused: {
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.sm,
    fontFamily: fonts.regular,
    // Safari zooms the page into any smaller input.
    fontSize: 16,
    color: colors.text,
    // The box shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import { createContext, type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { flex } from '../layout/flex';
import { Row } from '../layout/stacks';
import { ReadOnly } from '../readOnly';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.onFill },
  secondary: { fill: colors.inset, border: colors.borderStrong, text: colors.text },
  outline: { fill: colors.card, border: colors.accent, text: colors.accent },
  danger: { fill: colors.card, border: colors.danger, text: colors.danger },
  link: { fill: colors.transparent, border: colors.transparent, text: colors.accent },
};

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

const InButtonRow = createContext(false);

/** Small buttons that share the width of a card, on as many lines as they need. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <Row wrap>
    <InButtonRow value>{children}</InButtonRow>
  </Row>
);

export function Button({ label, variant = 'primary', size = 'regular', icon, busy, ...props }: ButtonProps) {
  const inRow = use(InButtonRow);
  const { fill, border, text } = LOOKS[variant];
  const small = inRow || size === 'small' || variant === 'link';
  const readOnly = use(ReadOnly) && (variant === 'primary' || variant === 'danger');
  const disabled = readOnly || props.disabled;
  return (
    <Tappable
      aria-busy={busy}
      {...props}
      disabled={disabled}
      style={[
        styles.button,
        small && styles.small,
        inRow && flex.grow,
        variant === 'link' && styles.link,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={text} />}
      {!busy && icon && <Icon name={icon} color={text} />}
      <Text variant={small ? 'bodyStrong' : 'strong'} color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
  },
  small: { minHeight: sizes.touch, minWidth: sizes.touch, borderRadius: radii.md, gap: 6 },
  link: { paddingHorizontal: space.xs },
  // In a browser, one long word would otherwise run out of the button.
  label: { flexShrink: 1, minWidth: 0 },
  disabled: { opacity: 0.45 },
});

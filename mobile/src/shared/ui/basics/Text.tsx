import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../../tokens';

export const TONES = {
  default: colors.text,
  secondary: colors.textSecondary,
  primary: colors.primary,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  onFill: colors.onFill,
};
export type Tone = keyof typeof TONES;
export type TextVariant = keyof typeof typography;

const HEADINGS: TextVariant[] = ['title', 'heading', 'subheading'];
// Large type starts large, so it need not double. Each size still stays above the next.
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.5,
  heading: 1.6,
  subheading: 1.8,
};
const USUAL_TONES: Partial<Record<TextVariant, Tone>> = { caption: 'secondary', price: 'primary' };
const MAX_TEXT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A colour from the tokens, where no tone fits. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** The heading level. Large variants are level 2; pass `false` for a large figure such as a price. */
  heading?: 1 | 2 | 3 | false;
}

export function Text({
  variant = 'body',
  tone = USUAL_TONES[variant] ?? 'default',
  color,
  align = 'left',
  ...props
}: TextProps) {
  const { heading = HEADINGS.includes(variant) && 2, style, ...rest } = props;
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading || undefined}
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? MAX_TEXT_SCALE}
      {...rest}
      style={[variants[variant], tones[tone], alignments[align], color ? { color } : null, style]}
    />
  );
}

/** Small grey words that explain what is beside them. With nothing to say, it takes no room. */
export const Hint = (props: TextProps) =>
  props.children ? <Text variant="small" tone="secondary" {...props} /> : null;

// Declared styles become classes on the web, where an inline one is worked out again at every render.
const variants = StyleSheet.create({ ...typography });
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(TONES).map(([tone, color]) => [tone, { color }])),
);
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

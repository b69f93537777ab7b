import { cleanLine, cleanParagraphs, visibleLength } from '@marketplace/contract';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { FieldFrame, inputStyles, type FieldWords } from './FieldFrame';

/** "12/40" opposite a label, red once over. */
export function Counter({ used, max, label }: { used: number; max: number; label: string }) {
  return (
    <Text variant="caption" tone={used > max ? 'danger' : 'secondary'} role="img" aria-label={label}>
      {used}/{max}
    </Text>
  );
}

export interface FieldProps extends FieldWords, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  /** Shows a counter of visible characters. Typing past it is allowed, so that pasted text is never cut. */
  max?: number;
  /** Replaces the counter. */
  aside?: ReactNode;
  icon?: IconName;
  /** Text before the value, such as a currency. */
  prefix?: string;
  /** A control after the value, such as a clear button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  max,
  aside,
  icon,
  prefix,
  trailing,
  style,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const used = visibleLength((input.multiline ? cleanParagraphs : cleanLine)(input.value));
  const counter = max !== undefined && <Counter used={used} max={max} label={t('counter', { used, max })} />;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      aside={aside ?? counter}
      noteId={noteId}
      style={style}
    >
      <View style={[inputStyles.box, focused && inputStyles.focused, !!error && inputStyles.invalid]}>
        {icon && <Icon name={icon} tone="secondary" />}
        {prefix ? (
          <Text variant="bodyStrong" tone="secondary">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[inputStyles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' } });

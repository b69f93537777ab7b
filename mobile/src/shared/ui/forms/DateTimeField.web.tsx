import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, sizes, space, typography } from '../../tokens';
import { IconButton } from '../controls/IconButton';
import type { DateTimeFieldProps } from './dateTime';
import { FieldFrame, inputStyles } from './FieldFrame';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: `0 ${space.sm}px 0 0`,
  border: 'none',
  outline: 'none',
  background: 'none',
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.strong.fontSize,
};

export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  optional,
  ...words
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <FieldFrame {...words} noteId={noteId}>
      <View style={[inputStyles.box, focused && inputStyles.focused, !!words.error && inputStyles.invalid]}>
        <input
          type={mode === 'datetime' ? 'datetime-local' : mode}
          // Without a limit, browsers accept years of six digits.
          max={{ date: '9999-12-31', datetime: '9999-12-31T23:59', time: undefined }[mode]}
          aria-label={words.label}
          aria-invalid={Boolean(words.error)}
          aria-describedby={words.error || words.hint ? noteId : undefined}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={INPUT_STYLE}
        />
        {optional && value !== '' && (
          <IconButton
            icon="close-circle"
            variant="muted"
            label={t('dateTime.clear', { label: words.label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

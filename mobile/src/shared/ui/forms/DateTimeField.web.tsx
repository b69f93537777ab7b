import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, sizes, space, typography } from '../../tokens';
import { ClearButton } from '../controls/IconButton';
import { UNFINISHED_DATE_TIME, type DateTimeFieldProps } from './dateTime';
import { FieldFrame, inputStyles } from './FieldFrame';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: `0 ${space.sm}px 0 0`,
  border: 'none',
  outline: 'none',
  background: 'none',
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
  const input = useRef<HTMLInputElement>(null);
  const unfinished = value === UNFINISHED_DATE_TIME;
  const error = unfinished ? t('dateTime.unfinished') : words.error;

  function leave({ target }: { target: HTMLInputElement }) {
    setFocused(false);
    const left = target.validity.badInput ? UNFINISHED_DATE_TIME : target.value;
    if (left !== value) onChange(left);
  }

  function clear() {
    // React sees no change when a half-typed value becomes empty.
    if (input.current) input.current.value = '';
    onChange('');
  }

  return (
    <FieldFrame {...words} error={error} noteId={noteId}>
      <View style={[inputStyles.box, focused && inputStyles.focused, !!error && inputStyles.invalid]}>
        <input
          type={mode === 'datetime' ? 'datetime-local' : mode}
          // Without a limit, browsers accept years of six digits.
          max={{ date: '9999-12-31', datetime: '9999-12-31T23:59', time: undefined }[mode]}
          aria-label={words.label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || words.hint ? noteId : undefined}
          ref={input}
          value={unfinished ? '' : value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={{ ...INPUT_STYLE, color: value || focused ? colors.text : colors.textSecondary }}
        />
        {optional && value !== '' && (
          <ClearButton label={t('dateTime.clear', { label: words.label })} onPress={clear} />
        )}
      </View>
    </FieldFrame>
  );
}

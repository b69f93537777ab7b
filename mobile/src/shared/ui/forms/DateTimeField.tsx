import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { formatDate, formatDateTime, formatTime } from '../../format';
import { sizes, space } from '../../tokens';
import { currentLocale } from '../../translations';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { ClearButton } from '../controls/IconButton';
import { Tappable } from '../controls/Tappable';
import { flex } from '../layout/flex';
import { Sheet } from '../overlays/Sheet';
import { fromWallClock, toWallClock, type DateTimeFieldProps } from './dateTime';
import { FieldFrame, inputStyles } from './FieldFrame';

const FORMATS = { date: formatDate, time: formatTime, datetime: formatDateTime };

export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  optional,
  ...words
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const [turning, setTurning] = useState<Date>();
  const shown = value ? FORMATS[mode](fromWallClock(value, mode)) : t('dateTime.choose');

  function finish(chosen: Date) {
    setTurning(undefined);
    onChange(toWallClock(chosen, mode));
  }

  // Android has one dialog for the day and another for the time.
  function askOnAndroid(step: 'date' | 'time', start: Date) {
    DateTimePickerAndroid.open({
      mode: step,
      value: start,
      onValueChange: (_, chosen) =>
        mode === 'datetime' && step === 'date' ? askOnAndroid('time', chosen) : finish(chosen),
    });
  }

  function open() {
    const start = value ? fromWallClock(value, mode) : new Date();
    if (Platform.OS === 'android') askOnAndroid(mode === 'time' ? 'time' : 'date', start);
    else setTurning(start);
  }

  return (
    <FieldFrame {...words}>
      <View style={[inputStyles.box, !!words.error && inputStyles.invalid]}>
        <Tappable aria-label={`${words.label}, ${shown}`} onPress={open} style={styles.value}>
          <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} tone="secondary" />
          <Text tone={value ? 'default' : 'secondary'} style={flex.fill}>
            {shown}
          </Text>
        </Tappable>
        {optional && value !== '' && (
          <ClearButton label={t('dateTime.clear', { label: words.label })} onPress={() => onChange('')} />
        )}
      </View>
      {turning && (
        <Sheet
          title={words.label}
          onClose={() => setTurning(undefined)}
          footer={<Button label={t('done')} onPress={() => finish(turning)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={currentLocale()}
            value={turning}
            onValueChange={(_, chosen) => setTurning(chosen)}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

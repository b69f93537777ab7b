import { adRange, fieldMessages, inLanguage, type AdRange } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/shared/translations';
import { Button, Chip, ChipWrap, DateTimeField, Sheet } from '@/shared/ui';

const PRESETS = [7, 30, 90, undefined];

interface RangePickerProps {
  value: AdRange;
  /** The dates on screen, from which a choice of dates starts. */
  shown: { from: string; to: string } | undefined;
  onChange: (range: AdRange) => void;
}

export function RangePicker({ value, shown, onChange }: RangePickerProps) {
  const { t } = useTranslation('adAdmin', { keyPrefix: 'range' });
  const [dates, setDates] = useState<{ from: string; to: string }>();
  const [errors, setErrors] = useState<Record<string, string>>({});
  const custom = value.from !== undefined;

  function open() {
    setErrors({});
    setDates({ from: shown?.from ?? '', to: shown?.to ?? '' });
  }

  function apply() {
    const { data, error } = adRange.safeParse(dates, inLanguage(currentLanguage()));
    if (error) return setErrors(fieldMessages(error));
    setDates(undefined);
    onChange(data);
  }

  return (
    <>
      <ChipWrap role="radiogroup" label={t('label')}>
        {PRESETS.map((lastDays) => (
          <Chip
            key={lastDays ?? 'all'}
            role="radio"
            label={lastDays ? t('last', { days: lastDays }) : t('all')}
            selected={!custom && value.lastDays === lastDays}
            onPress={() => onChange({ lastDays })}
          />
        ))}
        <Chip role="radio" icon="calendar-outline" label={t('custom')} selected={custom} onPress={open} />
      </ChipWrap>
      {dates && (
        <Sheet
          title={t('label')}
          onClose={() => setDates(undefined)}
          footer={<Button label={t('apply')} onPress={apply} />}
        >
          {(['from', 'to'] as const).map((end) => (
            <DateTimeField
              key={end}
              mode="date"
              label={t(end)}
              value={dates[end]}
              error={errors[end]}
              onChange={(day) => setDates({ ...dates, [end]: day })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

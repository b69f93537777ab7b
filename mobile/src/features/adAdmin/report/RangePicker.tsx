import { adRange, fieldMessages, inLanguage, type AdRange } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/shared/translations';
import { Button, DateTimeField, SegmentedControl, Sheet } from '@/shared/ui';

const PERIODS = [7, 30, 90, 'all', 'custom'] as const;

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
      <SegmentedControl<number | 'all' | 'custom'>
        label={t('label')}
        value={value.from ? 'custom' : (value.lastDays ?? 'all')}
        onChange={(period) =>
          period === 'custom' ? open() : onChange({ lastDays: period === 'all' ? undefined : period })
        }
        options={PERIODS.map((period) => ({
          value: period,
          label: typeof period === 'number' ? t('last', { days: period }) : t(period),
        }))}
      />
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

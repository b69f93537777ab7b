import { EVERY_WEEKDAY } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DateTimeField, usePicked } from '@/shared/ui';
import { weekdayText } from '../words';
import type { AdForm } from './adForm';
import { Fold, Pair, Several } from './controls';
import { TimeZoneField } from './TimeZoneField';

const MENDS = { startsAt: 'endsAt', endsAt: undefined, fromMinute: 'toMinute', toMinute: undefined } as const;

export function When({ form, name, mode }: { form: AdForm; name: keyof typeof MENDS; mode?: 'time' }) {
  const { t } = useTranslation('adAdmin');
  const field = usePicked(form, name, MENDS[name]);
  return (
    <DateTimeField optional mode={mode} label={t(`fields.${name}`)} hint={t(`hints.${name}`)} {...field} />
  );
}

export function ScheduleFields({ form }: { form: AdForm }) {
  return (
    <Fold form={form} name="schedule">
      <TimeZoneField form={form} />
      <Several
        form={form}
        name="weekdays"
        options={EVERY_WEEKDAY.map((value) => ({ value, label: weekdayText(value) }))}
      />
      <Pair>
        <When form={form} name="fromMinute" mode="time" />
        <When form={form} name="toMinute" mode="time" />
      </Pair>
    </Fold>
  );
}

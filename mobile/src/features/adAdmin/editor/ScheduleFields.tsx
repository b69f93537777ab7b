import { EVERY_WEEKDAY } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DateTimeField, usePicked } from '@/shared/ui';
import { weekdayText } from '../words';
import type { AdForm } from './adForm';
import { Fold, Pair, MultipleChoice } from './controls';
import { TimeZoneField } from './TimeZoneField';

const AFFECTED_FIELD = {
  startsAt: 'endsAt',
  endsAt: undefined,
  fromMinute: 'toMinute',
  toMinute: undefined,
} as const;

export function MomentField({
  form,
  name,
  mode,
}: {
  form: AdForm;
  name: keyof typeof AFFECTED_FIELD;
  mode?: 'time';
}) {
  const { t } = useTranslation('adAdmin');
  const field = usePicked(form, name, AFFECTED_FIELD[name]);
  return (
    <DateTimeField optional mode={mode} label={t(`fields.${name}`)} hint={t(`hints.${name}`)} {...field} />
  );
}

export function ScheduleFields({ form }: { form: AdForm }) {
  return (
    <Fold form={form} name="schedule">
      <TimeZoneField form={form} />
      <MultipleChoice
        form={form}
        name="weekdays"
        options={EVERY_WEEKDAY.map((value) => ({ value, label: weekdayText(value) }))}
      />
      <Pair>
        <MomentField form={form} name="fromMinute" mode="time" />
        <MomentField form={form} name="toMinute" mode="time" />
      </Pair>
    </Fold>
  );
}

import { BOOKING_MEMBER_DAILY_CAP } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PriceField } from '@/features/market';
import { FormField, SwitchRow, usePicked } from '@/shared/ui';
import { zoneText } from '../words';
import type { AdForm } from './adForm';
import { FieldGroup, Fold, Pair } from './controls';
import { MomentField } from './ScheduleFields';

interface CountProps {
  form: AdForm;
  name: 'weight' | 'totalCap' | 'dailyCap' | 'memberDailyCap';
  /** What an empty field stands for. */
  usual?: number;
}

function Count({ form, name, usual }: CountProps) {
  const { t } = useTranslation('adAdmin');
  return (
    <FormField
      form={form}
      name={name}
      inputMode="numeric"
      label={t(`fields.${name}`)}
      hint={t(`hints.${name}`)}
      placeholder={usual ? String(usual) : t('editor.noCap')}
    />
  );
}

export function BookingFields({ form, forecast }: { form: AdForm; forecast: ReactNode }) {
  const zone = zoneText(useWatch({ control: form.control, name: 'timeZone' }));
  return (
    <FieldGroup name="booking" zone={zone}>
      <Pair>
        <MomentField form={form} name="startsAt" />
        <MomentField form={form} name="endsAt" />
      </Pair>
      <Count form={form} name="totalCap" />
      {forecast}
    </FieldGroup>
  );
}

export function PriceFields({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  return (
    <Fold form={form} name="price">
      <PriceField
        form={form}
        name="price"
        currencyName="currency"
        label={t('fields.price')}
        hint={t('hints.price')}
      />
    </Fold>
  );
}

export function DeliveryFields({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const { value, onChange } = usePicked(form, 'paced');
  const [totalCap, endsAt, dailyCap] = useWatch({
    control: form.control,
    name: ['totalCap', 'endsAt', 'dailyCap'],
  });
  const isBooking = totalCap.trim() !== '' && endsAt !== '';
  return (
    <Fold form={form} name="delivery">
      <Pair>
        <Count form={form} name="dailyCap" />
        <Count form={form} name="memberDailyCap" usual={isBooking ? BOOKING_MEMBER_DAILY_CAP : undefined} />
      </Pair>
      <Count form={form} name="weight" usual={1} />
      {(isBooking || dailyCap.trim() !== '') && (
        <SwitchRow label={t('fields.paced')} hint={t('hints.paced')} value={value} onChange={onChange} />
      )}
    </Fold>
  );
}

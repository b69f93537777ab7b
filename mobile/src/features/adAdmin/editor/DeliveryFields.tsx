import { useTranslation } from 'react-i18next';
import { FormField, Notice, SwitchRow } from '@/shared/ui';
import type { AdForm } from './adForm';
import { FieldGroup, Pair, usePicked } from './controls';

export function DeliveryFields({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const { error, ...paced } = usePicked(form, 'paced');
  const count = (name: 'weight' | 'totalCap' | 'dailyCap' | 'memberDailyCap') => (
    <FormField
      form={form}
      name={name}
      inputMode="numeric"
      label={t(`fields.${name}`)}
      hint={t(`hints.${name}`)}
      placeholder={name === 'weight' ? '1' : t('editor.noCap')}
      onChange={() => error && form.clearErrors('paced')}
    />
  );
  return (
    <FieldGroup name="delivery">
      <Pair>
        {count('totalCap')}
        {count('dailyCap')}
      </Pair>
      <Pair>
        {count('memberDailyCap')}
        {count('weight')}
      </Pair>
      <SwitchRow label={t('fields.paced')} hint={t('hints.paced')} {...paced} />
      {error && <Notice tone="danger" message={error} />}
    </FieldGroup>
  );
}

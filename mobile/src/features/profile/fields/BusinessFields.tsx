import { PROFILE_LIMITS } from '@marketplace/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormField, SwitchRow } from '@/shared/ui';
import type { ProfileForm } from '../profileForm';

const DETAILS = ['website', 'phone', 'openingHours'] as const;

export function BusinessFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('profile', { keyPrefix: 'business' });
  const { field } = useController({ control: form.control, name: 'isBusiness' });

  // A fault in a field that is folded away would stop Save with nothing to show for it.
  async function toggle(isBusiness: boolean) {
    field.onChange(isBusiness);
    if (isBusiness) return;
    for (const name of DETAILS)
      if (!(await form.trigger(name))) form.setValue(name, '', { shouldValidate: true });
  }

  return (
    <Card>
      <SwitchRow label={t('label')} hint={t('hint')} value={field.value} onChange={(on) => void toggle(on)} />
      {field.value && (
        <>
          <FormField
            form={form}
            name="website"
            label={t('website')}
            placeholder="example.com"
            inputMode="url"
            autoComplete="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField form={form} name="phone" label={t('phone')} inputMode="tel" autoComplete="tel" />
          <FormField
            form={form}
            name="openingHours"
            label={t('openingHours')}
            placeholder={t('hoursExample')}
            max={PROFILE_LIMITS.openingHours.max}
          />
        </>
      )}
    </Card>
  );
}

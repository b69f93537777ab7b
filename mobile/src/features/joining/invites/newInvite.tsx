import { JOINING_LIMITS, newInvite, typedText } from '@marketplace/contract';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call, useServerInfo } from '@/services/api';
import { ChoiceChips, FormField, FormSheet, present, typedCount, useContractForm } from '@/shared/ui';

const LIFETIMES_IN_DAYS = [1, 7, 30, null];

const typedInvite = z.object({
  label: typedText(JOINING_LIMITS.label),
  maxUses: typedCount(null).pipe(newInvite.shape.maxUses.nonoptional()),
});

function NewInviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  const form = useContractForm(typedInvite, { defaultValues: { label: '', maxUses: '' } });
  const [days, setDays] = useState<number | null>(7);
  // The server's clock, since it judges the expiry and a device's may be wrong.
  const now = useServerInfo()?.now;

  async function create(terms: z.output<typeof typedInvite>) {
    const expiresAt = days === null ? null : addDays(now ?? new Date(), days).toISOString();
    const { id } = await call('createInvite', { body: { ...terms, expiresAt } });
    onClose();
    router.push(`/admin/invites/${id}`);
  }

  return (
    <FormSheet form={form} title={t('new')} submitLabel={t('create')} onSubmit={create} onClose={onClose}>
      <FormField
        form={form}
        name="label"
        label={t('label')}
        placeholder={t('labelExample')}
        max={JOINING_LIMITS.label.max}
      />
      <FormField
        form={form}
        name="maxUses"
        label={t('maxUses')}
        placeholder={t('noLimit')}
        inputMode="numeric"
      />
      <ChoiceChips
        label={t('lifetime')}
        value={days}
        onChange={setDays}
        options={LIFETIMES_IN_DAYS.map((value) => ({
          value,
          label: value ? t('days', { count: value }) : t('never'),
        }))}
      />
    </FormSheet>
  );
}

export const askForNewInvite = () => void present<void>((close) => <NewInviteSheet onClose={close} />);

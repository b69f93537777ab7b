import { issue, JOINING_LIMITS, newInvite, parseCount, problems, typedText } from '@marketplace/contract';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation, useServerInfo } from '@/services/api';
import {
  Button,
  ChoiceChips,
  FormError,
  FormField,
  present,
  Sheet,
  showRefusal,
  useContractForm,
} from '@/shared/ui';

const LIFETIMES_IN_DAYS = [1, 7, 30, null];

const typedUses = z.string().transform((typed, context) => {
  if (typed.trim() === '') return null;
  const uses = parseCount(typed);
  if (uses === undefined) context.addIssue(issue(problems.wholeNumber));
  return uses;
});
const typedInvite = z.object({
  label: typedText(JOINING_LIMITS.label),
  maxUses: typedUses.pipe(newInvite.shape.maxUses.nonoptional()),
});

function NewInviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  const form = useContractForm(typedInvite, { defaultValues: { label: '', maxUses: '' } });
  const [days, setDays] = useState<number | null>(7);
  // The server's clock, since it judges the expiry and a device's may be wrong.
  const now = useServerInfo()?.now;
  const create = useApiMutation('createInvite', {
    onError: (error) => showRefusal(form, error),
    onSuccess({ id }) {
      onClose();
      router.push(`/admin/invites/${id}`);
    },
  });
  const save = form.handleSubmit((terms) => {
    const expiresAt = days === null ? null : addDays(now ?? new Date(), days).toISOString();
    create.mutate({ body: { ...terms, expiresAt } });
  });

  return (
    <Sheet
      title={t('new')}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('create')} busy={create.isPending} onPress={() => void save()} />
        </>
      }
    >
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
    </Sheet>
  );
}

export const askForNewInvite = () => void present<void>((close) => <NewInviteSheet onClose={close} />);

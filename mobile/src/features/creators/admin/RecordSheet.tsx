import {
  CREATOR_METRICS,
  creatorRecordInput,
  issue,
  parseCount,
  problems,
  type ProgrammeParticipant,
} from '@marketplace/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CurrencyButton, deviceCurrency } from '@/features/market';
import { useApiMutation } from '@/services/api';
import {
  Button,
  confirmDiscard,
  FormError,
  FormField,
  MoneyField,
  readMoney,
  Sheet,
  showRefusal,
  showToast,
  typedMoney,
  useContractForm,
} from '@/shared/ui';

const count = z.string().transform((typed, context) => {
  const value = typed.trim() === '' ? 0 : parseCount(typed);
  if (value === undefined) context.addIssue(issue(problems.wholeNumber));
  return value ?? z.NEVER;
});

const recordForm = z
  .object({
    metrics: z.object({ views: count, sales: count, referrals: count }),
    earnings: z.string(),
    currency: z.string(),
  })
  .transform((values, context) => {
    const { amount, problem } = readMoney(values.earnings.trim() || '0', values.currency);
    if (problem) context.addIssue(issue(problem, ['earnings']));
    return { ...values, earnings: amount ?? 0 };
  })
  .pipe(creatorRecordInput);

interface RecordSheetProps {
  programmeId: string;
  participant: ProgrammeParticipant;
  onClose: () => void;
}

export function RecordSheet({ programmeId, participant: { member, record }, onClose }: RecordSheetProps) {
  const { t } = useTranslation(['creators', 'common']);
  const form = useContractForm(recordForm, {
    defaultValues: {
      metrics: Object.fromEntries(
        CREATOR_METRICS.map((metric) => [metric, String(record?.metrics[metric] ?? '')]),
      ),
      earnings: record ? typedMoney(record.earnings, record.currency) : '',
      currency: record?.currency ?? deviceCurrency(),
    },
  });
  const { isDirty } = form.formState;
  const earnings = useController({ control: form.control, name: 'earnings' });
  const currency = useController({ control: form.control, name: 'currency' }).field;
  const enter = useApiMutation('setCreatorRecord', {
    invalidates: ['listProgrammeParticipants'],
    onError: (error) => showRefusal(form, error),
    onSuccess() {
      showToast(t('admin.recordSaved'));
      onClose();
    },
  });
  const save = form.handleSubmit((body) =>
    enter.mutate({ params: { id: programmeId, memberId: member.id }, body }),
  );

  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={member.displayName}
      onClose={() => void close()}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('common:save')} busy={enter.isPending} onPress={() => void save()} />
        </>
      }
    >
      {CREATOR_METRICS.map((metric) => (
        <FormField
          key={metric}
          form={form}
          name={`metrics.${metric}`}
          label={t(`metrics.${metric}`)}
          placeholder="0"
          inputMode="numeric"
        />
      ))}
      <MoneyField
        label={t('earned')}
        hint={t('admin.totalsHint')}
        placeholder="0"
        currency={currency.value}
        value={earnings.field.value}
        onChangeText={earnings.field.onChange}
        error={earnings.fieldState.error?.message}
        trailing={<CurrencyButton value={currency.value} onChange={currency.onChange} />}
      />
    </Sheet>
  );
}

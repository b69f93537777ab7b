import { CREATOR_METRICS, type ProgrammeParticipant } from '@marketplace/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyButton } from '@/features/market';
import { useApiMutation } from '@/services/api';
import {
  Button,
  confirmDiscard,
  FormError,
  FormField,
  MoneyField,
  Sheet,
  showRefusal,
  showToast,
  useContractForm,
} from '@/shared/ui';
import { recordForm, valuesOf } from './recordForm';

interface RecordSheetProps {
  programmeId: string;
  participant: ProgrammeParticipant;
  onClose: () => void;
}

export function RecordSheet({ programmeId, participant: { member, record }, onClose }: RecordSheetProps) {
  const { t } = useTranslation(['creators', 'common']);
  const form = useContractForm(recordForm, { defaultValues: valuesOf(record) });
  const { isDirty } = form.formState;
  const earnings = useController({ control: form.control, name: 'earnings' });
  const currency = useController({
    control: form.control,
    name: 'currency',
    rules: { deps: 'earnings' },
  }).field;
  const enter = useApiMutation('setCreatorRecord', {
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
        onCurrencyChange={currency.onChange}
        value={earnings.field.value}
        onChangeText={earnings.field.onChange}
        error={earnings.fieldState.error?.message}
        trailing={<CurrencyButton value={currency.value} onChange={currency.onChange} />}
      />
    </Sheet>
  );
}

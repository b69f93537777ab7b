import {
  DEEDS,
  pointValue,
  problem,
  problems,
  REWARDED_LISTINGS_PER_DAY,
  type PointValues,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation, useApiQuery } from '@/services/api';
import {
  Button,
  FormError,
  FormField,
  QueryFallback,
  Screen,
  showRefusal,
  showToast,
  Text,
  useContractForm,
  useUnsavedGuard,
} from '@/shared/ui';

const typedValue = z
  .string()
  .trim()
  .refine((typed) => /^\d+$/.test(typed), problem(problems.wholeNumber))
  .transform(Number)
  .pipe(pointValue);
const typedValues = z.record(z.enum(DEEDS), typedValue);

const asTyped = (values: PointValues) =>
  Object.fromEntries(DEEDS.map((deed) => [deed, String(values[deed])]));

function ValuesForm({ values }: { values: PointValues }) {
  const { t } = useTranslation(['community', 'common']);
  const form = useContractForm(typedValues, { defaultValues: asTyped(values) });
  useUnsavedGuard(form.formState.isDirty);
  const save = useApiMutation('updatePointValues', {
    onSuccess(saved) {
      form.reset(asTyped(saved));
      showToast(t('values.saved'));
    },
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => save.mutate({ body }));

  return (
    <Screen
      scroll
      title={t('values.title')}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('common:save')} busy={save.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <Text tone="secondary">{t('values.hint')}</Text>
      {DEEDS.map((deed) => (
        <FormField
          key={deed}
          form={form}
          name={deed}
          inputMode="numeric"
          label={t(`values.${deed}`, { limit: REWARDED_LISTINGS_PER_DAY })}
        />
      ))}
    </Screen>
  );
}

export function PointValuesScreen() {
  const { t } = useTranslation('community');
  // Never from the cache, since saving would put back what another admin has changed.
  const values = useApiQuery('getPointValues', {}, { gcTime: 0 });
  if (values.data) return <ValuesForm values={values.data} />;
  return (
    <Screen scroll title={t('values.title')}>
      <QueryFallback query={values} />
    </Screen>
  );
}

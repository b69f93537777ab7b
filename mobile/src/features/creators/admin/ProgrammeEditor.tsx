import { PROGRAMME_LIMITS, PROGRAMME_STATUSES, type Programme } from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '@/services/api';
import {
  Button,
  ChoiceChips,
  DateTimeField,
  FormError,
  FormField,
  goBack,
  QueryFallback,
  Screen,
  showRefusal,
  showToast,
  useContractForm,
  useUnsavedGuard,
} from '@/shared/ui';
import { programmeForm, valuesOf } from './programmeForm';

function ProgrammeEditor({ programme }: { programme?: Programme }) {
  const { t } = useTranslation(['creators', 'common']);
  const form = useContractForm(programmeForm, { defaultValues: valuesOf(programme) });
  const allowLeaving = useUnsavedGuard(form.formState.isDirty);
  const outcome = {
    onError: (error: unknown) => showRefusal(form, error),
    onSuccess() {
      showToast(t('admin.saved'));
      allowLeaving();
      goBack();
    },
  };
  const create = useApiMutation('createProgramme', outcome);
  const update = useApiMutation('updateProgramme', outcome);
  const save = form.handleSubmit((body) =>
    programme ? update.mutate({ params: { id: programme.id }, body }) : create.mutate({ body }),
  );

  return (
    <Screen
      scroll
      closes
      title={t(programme ? 'admin.edit' : 'admin.new')}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('common:save')}
            busy={create.isPending || update.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      {(['title', 'description', 'rules'] as const).map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t(`fields.${name}`)}
          max={PROGRAMME_LIMITS[name].max}
          multiline={name !== 'title'}
        />
      ))}
      {(['startsAt', 'endsAt'] as const).map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t(`fields.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Controller
        control={form.control}
        name="status"
        render={({ field }) => (
          <ChoiceChips
            label={t('fields.status')}
            hint={t('admin.statusHint')}
            options={PROGRAMME_STATUSES.map((value) => ({ value, label: t(`phases.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}

export const NewProgrammeScreen = () => <ProgrammeEditor />;

export function EditProgrammeScreen() {
  const { t } = useTranslation('creators');
  const { id } = useLocalSearchParams<{ id: string }>();
  const programme = useApiQuery('getAdminProgramme', { params: { id } });
  if (programme.data) return <ProgrammeEditor programme={programme.data} />;
  return (
    <Screen scroll closes title={t('admin.edit')}>
      <QueryFallback query={programme} />
    </Screen>
  );
}

import { PROGRAMME_LIMITS, PROGRAMME_STATUSES, type Programme } from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createDrafts, EditorScreen, useEditor } from '@/features/editing';
import { call, useApiQuery } from '@/services/api';
import {
  ChoiceChips,
  DateTimeField,
  FallbackScreen,
  FormField,
  goBack,
  showToast,
  usePicked,
} from '@/shared/ui';
import { programmeForm, valuesOf } from './programmeForm';

const drafts = createDrafts<ReturnType<typeof valuesOf>>('programmeDrafts');

function ProgrammeEditor({ programme }: { programme?: Programme }) {
  const { t } = useTranslation('creators');
  const editor = useEditor({
    drafts,
    record: programme,
    idOf: ({ id }) => id,
    valuesOf,
    schema: programmeForm,
    create: (body) => call('createProgramme', { body }),
    update: (body, { id }) => call('editProgramme', { params: { id }, body }),
    reread: ({ id }) => call('getAdminProgramme', { params: { id } }),
    clashes: ({ title, description, rules, startsAt, endsAt, status }) => ({
      title: { label: t('fields.title'), theirs: title },
      description: { label: t('fields.description'), theirs: description },
      rules: { label: t('fields.rules'), theirs: rules },
      startsAt: { label: t('fields.startsAt'), theirs: startsAt.replace('T', ' ') },
      endsAt: { label: t('fields.endsAt'), theirs: endsAt.replace('T', ' ') },
      status: { label: t('fields.status'), theirs: t(`phases.${status}`) },
    }),
    onSaved: () => showToast(t('admin.saved')),
    leave: goBack,
  });
  const { form } = editor;

  return (
    <EditorScreen closes editor={editor} title={t(editor.record ? 'admin.edit' : 'admin.new')}>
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
      <DateTimeField label={t('fields.startsAt')} {...usePicked(form, 'startsAt')} />
      <DateTimeField label={t('fields.endsAt')} {...usePicked(form, 'endsAt')} />
      <ChoiceChips
        label={t('fields.status')}
        hint={t('admin.statusHint')}
        options={PROGRAMME_STATUSES.map((value) => ({ value, label: t(`phases.${value}`) }))}
        {...usePicked(form, 'status')}
      />
    </EditorScreen>
  );
}

export const NewProgrammeScreen = () => <ProgrammeEditor />;

export function EditProgrammeScreen() {
  const { t } = useTranslation('creators');
  const { id } = useLocalSearchParams<{ id: string }>();
  const programme = useApiQuery('getAdminProgramme', { params: { id } });
  if (!programme.data) return <FallbackScreen closes title={t('admin.edit')} query={programme} />;
  return <ProgrammeEditor programme={programme.data} />;
}

import { wordFilterUpdate, type WordFilter } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { createDrafts, EditorScreen, useEditor } from '@/features/editing';
import { call, useApiQuery } from '@/services/api';
import { FallbackScreen, FormField, showToast, Text } from '@/shared/ui';

const drafts = createDrafts<WordFilter>('wordFilterDrafts');
const schema = wordFilterUpdate.pick({ words: true }).required();

function WordsForm({ filter }: { filter: WordFilter }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'filter' });
  const editor = useEditor<WordFilter, WordFilter, WordFilter>({
    drafts,
    record: filter,
    valuesOf: (saved = filter) => saved,
    schema,
    update: (body) => call('updateWordFilter', { body }),
    reread: () => call('getWordFilter'),
    clashes: ({ words }) => ({ words: { label: t('label'), theirs: words } }),
    onSaved: () => showToast(t('saved')),
  });
  return (
    <EditorScreen editor={editor} title={t('title')}>
      <Text tone="secondary">{t('about')}</Text>
      <FormField
        form={editor.form}
        name="words"
        label={t('label')}
        hint={t('hint')}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
    </EditorScreen>
  );
}

export function WordFilterScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'filter' });
  const filter = useApiQuery('getWordFilter');
  if (!filter.data) return <FallbackScreen title={t('title')} query={filter} />;
  return <WordsForm filter={filter.data} />;
}

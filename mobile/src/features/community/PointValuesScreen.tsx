import {
  DEEDS,
  pointValue,
  REWARDED_LISTINGS_PER_DAY,
  type Deed,
  type PointValues,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createDrafts, EditorScreen, useEditor } from '@/features/editing';
import { call, useApiQuery } from '@/services/api';
import { FallbackScreen, FormField, showToast, Text, typedCount } from '@/shared/ui';

const typedValues = z.record(z.enum(DEEDS), typedCount().pipe(pointValue));

const drafts = createDrafts<z.input<typeof typedValues>>('pointValueDrafts');

const byDeed = <Value,>(valueOf: (deed: Deed) => Value) =>
  Object.fromEntries(DEEDS.map((deed) => [deed, valueOf(deed)])) as Record<Deed, Value>;

function ValuesForm({ values }: { values: PointValues }) {
  const { t } = useTranslation('community');
  const labelOf = (deed: Deed) => t(`values.${deed}`, { limit: REWARDED_LISTINGS_PER_DAY });
  const editor = useEditor({
    drafts,
    record: values,
    valuesOf: (saved = values) => byDeed((deed) => String(saved[deed])),
    schema: typedValues,
    update: (body) => call('updatePointValues', { body }),
    reread: () => call('getPointValues'),
    clashes: (theirs) => byDeed((deed) => ({ label: labelOf(deed), theirs: theirs[deed] })),
    onSaved: () => showToast(t('values.saved')),
  });

  return (
    <EditorScreen editor={editor} title={t('values.title')}>
      <Text tone="secondary">{t('values.hint')}</Text>
      {DEEDS.map((deed) => (
        <FormField key={deed} form={editor.form} name={deed} inputMode="numeric" label={labelOf(deed)} />
      ))}
    </EditorScreen>
  );
}

export function PointValuesScreen() {
  const { t } = useTranslation('community');
  const values = useApiQuery('getPointValues');
  if (!values.data) return <FallbackScreen title={t('values.title')} query={values} />;
  return <ValuesForm values={values.data} />;
}

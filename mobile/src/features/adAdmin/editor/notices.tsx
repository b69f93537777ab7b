import { adFields, isolate } from '@marketplace/contract';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/ui';
import type { AdForm } from './adForm';
import type { Merge } from './merge';

/** Names the refused fields beside the Save button, since they may have scrolled out of sight. */
export function FaultSummary({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const { errors, submitCount } = useFormState({ control: form.control });
  const names = adFields.keyof().options.flatMap((field) => (errors[field] ? t(`fields.${field}`) : []));
  if (submitCount === 0 || names.length === 0) return null;
  return <Notice tone="danger" message={t('editor.check', { fields: names.join(', ') })} />;
}

export function MergeNotice({
  merge: { taken, clashes },
  onDismiss,
}: {
  merge: Merge;
  onDismiss: () => void;
}) {
  const { t } = useTranslation('adAdmin');
  const sentences = [
    taken.length > 0 && t('stale.taken', { fields: taken.map((field) => t(`fields.${field}`)).join(', ') }),
    ...clashes.map(({ field, theirs }) =>
      typeof theirs === 'string' && theirs !== '' && field !== 'photoId'
        ? t('stale.clashQuoted', { field: t(`fields.${field}`), theirs: isolate(theirs) })
        : t('stale.clash', { field: t(`fields.${field}`) }),
    ),
    t('stale.next'),
  ];
  return (
    <Notice
      tone="warning"
      title={t('stale.title')}
      message={sentences.filter(Boolean).join(' ')}
      onDismiss={onDismiss}
    />
  );
}

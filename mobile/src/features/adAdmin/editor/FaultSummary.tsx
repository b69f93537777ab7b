import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, useCramped } from '@/shared/ui';
import { FIELDS_IN_ORDER, type AdForm } from './adForm';

/** Names the refused fields in the form's order beside the Save button, since they may have scrolled out of sight. */
export function FaultSummary({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const { errors, submitCount } = useFormState({ control: form.control });
  const names = FIELDS_IN_ORDER.flatMap((field) => (errors[field] ? t(`fields.${field}`) : []));
  // With large text the whole list would cover the fields that it names.
  const shown = useCramped() ? names.slice(0, 1) : names;
  if (submitCount === 0 || names.length === 0) return null;
  return <Notice tone="danger" message={t('editor.check', { fields: shown.join(', ') })} />;
}

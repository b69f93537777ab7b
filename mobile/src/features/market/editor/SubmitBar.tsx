import { useFormState } from 'react-hook-form';
import { Button, FormError, Notice } from '@/shared/ui';
import type { ListingForm } from './listingForm';

interface SubmitBarProps {
  form: ListingForm;
  label: string;
  busy: boolean;
  onValid: Parameters<ListingForm['handleSubmit']>[0];
}

export function SubmitBar({ form, label, busy, onValid }: SubmitBarProps) {
  const { errors } = useFormState({ control: form.control });
  // These two take no focus, so their own message may be out of sight.
  const unseen = errors.title || errors.price ? undefined : (errors.photoIds ?? errors.category)?.message;
  return (
    <>
      <FormError form={form} />
      {unseen && <Notice tone="warning" message={unseen} />}
      <Button label={label} busy={busy} onPress={() => void form.handleSubmit(onValid)()} />
    </>
  );
}

import type { ComponentProps } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { FormError, showRefusal } from './contractForm';

interface FormSheetProps<Input extends FieldValues, Output> extends ComponentProps<typeof Sheet> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  destructive?: boolean;
  /** If this rejects, the sheet shows the refusal and keeps what was typed. */
  onSubmit: (body: Output) => Promise<unknown>;
}

/** A form that is sent once, over a pinned button. */
export function FormSheet<Input extends FieldValues, Output>(props: FormSheetProps<Input, Output>) {
  const { form, submitLabel, destructive, onSubmit, ...sheet } = props;
  const { isSubmitting } = useFormState({ control: form.control });
  const submit = form.handleSubmit((body) =>
    onSubmit(body).catch((error: unknown) => showRefusal(form, error)),
  );
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={submitLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    />
  );
}

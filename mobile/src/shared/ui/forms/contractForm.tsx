import { zodResolver } from '@hookform/resolvers/zod';
import { inLanguage } from '@marketplace/contract';
import { get, useController, useForm, useFormState } from 'react-hook-form';
import type { FieldPathByValue, FieldValues, Path, UseFormProps, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { currentLanguage } from '../../translations';
import { errorMessage } from '../errorMessage';
import { Notice } from '../states/Notice';
import { Field, type FieldProps } from './Field';

/** A form checked by a contract schema, with the same messages that the server would give. */
export function useContractForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<Input, unknown, Output>, 'resolver'>,
) {
  return useForm<Input, unknown, Output>({
    mode: 'onTouched',
    resolver: zodResolver(schema, inLanguage(currentLanguage())),
    ...options,
  });
}

interface InForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
}

type FormFieldProps<Input extends FieldValues, Output> = InForm<Input, Output> &
  Omit<FieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    name: FieldPathByValue<Input, string | null | undefined>;
  };

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** The props of a control whose value is picked and not typed. A pick checks again the fields that it `affects`. */
export function usePicked<Input extends FieldValues, Output, Name extends Path<Input>>(
  form: UseFormReturn<Input, unknown, Output>,
  name: Name,
  affects?: Path<Input> | Path<Input>[],
) {
  const { field, fieldState } = useController({ control: form.control, name, rules: { deps: affects } });
  const onChange: (value: typeof field.value) => void = field.onChange;
  return { value: field.value, onChange, error: fieldState.error?.message };
}

const refusalOfFields = z.object({ fields: z.record(z.string(), z.string()) });

/** Puts the server's messages beside the inputs that they name. Any other message goes to `FormError`. */
export function showRefusal<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const fields = Object.entries(refusalOfFields.safeParse(error).data?.fields ?? {});
  if (fields.length === 0) form.setError('root', { message: errorMessage(error) });

  fields.forEach(([path, message], index) => {
    // A list is one input, so the fault of `interests.3` belongs to `interests`.
    const name = path.replace(/\.\d+$/, '');
    if (get(form.getValues(), name) === undefined) form.setError('root', { message });
    else form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 });
  });
}

/** A refusal that belongs to no one field. Place it beside the form's main button. */
export function FormError<Input extends FieldValues, Output>({ form }: InForm<Input, Output>) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}

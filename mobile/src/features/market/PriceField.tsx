import type { ComponentProps } from 'react';
import { type FieldPathByValue, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { MoneyField } from '@/shared/ui';
import { CurrencyButton } from './CurrencyButton';

type PriceFieldProps<Input extends FieldValues, Output> = Pick<
  ComponentProps<typeof MoneyField>,
  'label' | 'hint' | 'placeholder'
> & {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  currencyName: FieldPathByValue<Input, string>;
};

/** An amount in a form, with the button that chooses its currency. */
export function PriceField<Input extends FieldValues, Output>({
  form: { control },
  name,
  currencyName,
  ...words
}: PriceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const currency = useController({ control, name: currencyName, rules: { deps: name } }).field;
  return (
    <MoneyField
      {...words}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      currency={currency.value}
      onCurrencyChange={currency.onChange}
      trailing={<CurrencyButton value={currency.value} onChange={currency.onChange} />}
    />
  );
}

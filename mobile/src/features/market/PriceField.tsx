import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { MoneyField, type MoneyFieldProps } from '@/shared/ui';
import { CurrencyButton } from './CurrencyButton';

interface PriceFieldProps<Input extends FieldValues, Output> extends Omit<
  MoneyFieldProps<Input, Output>,
  'currency'
> {
  currencyName: FieldPathByValue<Input, string>;
}

/** An amount in a form, with the button that chooses its currency. */
export function PriceField<Input extends FieldValues, Output>({
  currencyName,
  ...amount
}: PriceFieldProps<Input, Output>) {
  const { control } = amount.form;
  const { value, onChange } = useController({
    control,
    name: currencyName,
    rules: { deps: amount.name },
  }).field;
  return (
    <MoneyField
      {...amount}
      currency={value}
      onCurrencyChange={onChange}
      trailing={<CurrencyButton value={value} onChange={onChange} />}
    />
  );
}

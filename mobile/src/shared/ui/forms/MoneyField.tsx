import { editableMoney, parseMoney } from '@marketplace/contract';
import { formatPrice } from '../../format';
import { currentLocale } from '../../translations';
import { Text } from '../basics/Text';
import { Field, type FieldProps } from './Field';

/** Minor units, or why the text is no amount. */
export const readMoney = (typed: string, currency: string) => parseMoney(typed, currency, currentLocale());

/** An amount as the starting text of a `MoneyField`. */
export const typedMoney = (minorUnits: number, currency: string) =>
  editableMoney(minorUnits, currency, currentLocale());

/** Keeps the text as it was typed, and shows beside its label the amount that it is read as. */
export function MoneyField({ currency, ...field }: FieldProps & { currency: string }) {
  const { amount } = readMoney(field.value, currency);
  return (
    <Field
      inputMode="decimal"
      autoCorrect={false}
      prefix={field.trailing ? undefined : currency}
      aside={
        amount !== undefined && (
          <Text variant="label" aria-live="polite">
            {formatPrice(amount, currency)}
          </Text>
        )
      }
      {...field}
    />
  );
}

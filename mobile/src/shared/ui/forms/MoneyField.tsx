import { editableMoney, parseMoney } from '@marketplace/contract';
import { type FieldPathByValue, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPrice } from '../../format';
import { currentLanguage, currentLocale } from '../../translations';
import { Text } from '../basics/Text';
import { Chip } from '../controls/Chip';
import { Column, Row } from '../layout/stacks';
import { Field, type FieldProps } from './Field';

/** Minor units, or why the text is no amount. */
export const readMoney = (typed: string, currency: string) => parseMoney(typed, currency, currentLocale());

/** An amount as the starting text of a `MoneyField`. */
export const typedMoney = (minorUnits: number, currency: string) =>
  editableMoney(minorUnits, currency, currentLocale());

export interface MoneyFieldProps<Input extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'error'
> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  currency: string;
  /** Where the currency can be chosen: offers to switch to the one whose sign was typed. */
  onCurrencyChange?: (currency: string) => void;
}

/** Keeps the text as it was typed, and shows beside its label the amount that it is read as. */
export function MoneyField<Input extends FieldValues, Output>(props: MoneyFieldProps<Input, Output>) {
  const { form, name, currency, onCurrencyChange, style, ...input } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { t } = useTranslation();
  const { amount, problem, meant } = readMoney(field.value, currency);
  return (
    <Column gap="sm" style={style}>
      <Field
        inputMode="decimal"
        autoCorrect={false}
        prefix={input.trailing ? undefined : currency}
        aside={
          amount !== undefined && (
            <Text variant="label" aria-live="polite">
              {formatPrice(amount, currency)}
            </Text>
          )
        }
        error={meant ? problem[currentLanguage()] : fieldState.error?.message}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...input}
      />
      {meant && onCurrencyChange && (
        <Row>
          <Chip label={t('switchCurrency', { currency: meant })} onPress={() => onCurrencyChange(meant)} />
        </Row>
      )}
    </Column>
  );
}

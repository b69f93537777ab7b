import { editableMoney, parseMoney } from '@marketplace/contract';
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

interface MoneyFieldProps extends FieldProps {
  currency: string;
  /** Where the currency can be chosen: offers to switch to the one whose sign was typed. */
  onCurrencyChange?: (currency: string) => void;
}

/** Keeps the text as it was typed, and shows beside its label the amount that it is read as. */
export function MoneyField({ currency, onCurrencyChange, style, error, ...field }: MoneyFieldProps) {
  const { t } = useTranslation();
  const { amount, problem, meant } = readMoney(field.value, currency);
  return (
    <Column gap="sm" style={style}>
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
        error={meant ? problem[currentLanguage()] : error}
        {...field}
      />
      {meant && onCurrencyChange && (
        <Row>
          <Chip label={t('switchCurrency', { currency: meant })} onPress={() => onCurrencyChange(meant)} />
        </Row>
      )}
    </Column>
  );
}

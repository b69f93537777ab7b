import { CURRENCIES, fold, isInUse } from '@marketplace/contract';
import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/shared/format';
import { Chip, PickList, type PickOption, SearchField, Sheet } from '@/shared/ui';
import { communityStore } from '@/store/community';

const CURRENCY_OF_REGION: Record<string, string> = countryToCurrency;
const COMMON = ['EUR', 'USD', 'GBP', 'MXN', 'CAD', 'BRL', 'INR', 'JPY'];

/** The community's, or else the device's. Phones name their currency; browsers only their region. */
export function defaultCurrency(): string {
  const [locale] = getLocales();
  const codes = [
    communityStore.getState().community?.currency,
    locale?.currencyCode,
    CURRENCY_OF_REGION[locale?.regionCode ?? ''],
  ];
  return codes.find((code) => code && isInUse(code)) ?? 'USD';
}

/** "euros" or "dólares estadounidenses". Hermes has no Intl.DisplayNames, so the name is cut from an amount. */
const currencyName = (currency: string) =>
  formatNumber(2, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).replace(/^2\s*/, '');

function currenciesFor(search: string, chosen: string) {
  const wanted = fold(search);
  const likely = [...new Set([chosen, defaultCurrency(), ...COMMON])].flatMap((first) =>
    CURRENCIES.filter(({ code }) => code === first),
  );
  if (!wanted) return likely;
  return [...new Set([...likely, ...CURRENCIES])].filter(({ code, name }) =>
    fold(`${code} ${name} ${currencyName(code)}`).includes(wanted),
  );
}

interface CurrencyButtonProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyButton({ value, onChange }: CurrencyButtonProps) {
  const { t } = useTranslation('market');
  /** Null while the picker is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const shown = search === null ? [] : currenciesFor(search, value);
  const options = shown.map(({ code }) => ({ id: code, label: code, hint: currencyName(code) }));

  function choose({ id }: PickOption) {
    setSearch(null);
    onChange(id);
  }

  return (
    <>
      <Chip
        label={value}
        aria-label={t('currency.change', { currency: value })}
        trailingIcon="chevron-down"
        onPress={() => setSearch('')}
      />
      <Sheet visible={search !== null} title={t('currency.title')} onClose={() => setSearch(null)}>
        <SearchField label={t('currency.search')} value={search ?? ''} onChangeText={setSearch} />
        <PickList options={options} none={t('currency.none')} chosen={value} onPick={choose} />
      </Sheet>
    </>
  );
}

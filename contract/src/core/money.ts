import { data as currencies } from 'currency-codes';
import { z } from 'zod';
import { problem } from './problems';
import type { Wording } from './wording';
import { normalise } from './text';

// Intl disagrees with ISO 4217 on some currencies (HUF, IDR, COP), so exponents come from the standard's list.
const EXPONENTS = new Map(currencies.map(({ code, digits }) => [code, digits]));
const isSpendable = (code: string) => !code.startsWith('X') || ['XAF', 'XCD', 'XOF', 'XPF'].includes(code);

export const CURRENCIES = currencies
  .filter(({ code }) => isSpendable(code))
  .map(({ code, currency }) => ({ code, name: currency }));

export const MIN_AMOUNT = 100;
export const MAX_AMOUNT = 10_000_000;

const moneyProblems = {
  unknownCurrency: {
    en: 'Use a three-letter currency code, such as EUR',
    es: 'Usa un código de moneda de tres letras, como EUR',
  },
  unreadable: { en: 'Type an amount, such as 12.50', es: 'Escribe un importe, como 12,50' },
  noDecimals: (currency: string) => ({
    en: `${currency} has no decimals`,
    es: `${currency} no tiene decimales`,
  }),
  tooPrecise: (currency: string, digits: number) => ({
    en: `${currency} has at most ${digits} decimals`,
    es: `${currency} admite como máximo ${digits} decimales`,
  }),
  ambiguous: (whole: string, decimal: string) => ({
    en: `Do you mean ${whole} or ${decimal}? Type thousands with no separator`,
    es: `¿Quieres decir ${whole} o ${decimal}? Escribe los miles sin separador`,
  }),
  outOfRange: (currency: string) => ({
    en: `Use an amount from ${formatMoney(MIN_AMOUNT, currency, 'en')} to ${formatMoney(MAX_AMOUNT, currency, 'en')}`,
    es: `Usa un importe entre ${formatMoney(MIN_AMOUNT, currency, 'es')} y ${formatMoney(MAX_AMOUNT, currency, 'es')}`,
  }),
};

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => EXPONENTS.has(code) && isSpendable(code), problem(moneyProblems.unknownCurrency));

const currencyExponent = (currency: string) => EXPONENTS.get(currency) ?? 2;

/** Why an amount in minor units cannot be paid through escrow, if it cannot. */
export const amountProblem = (amount: number, currency: string): Wording | undefined =>
  amount < MIN_AMOUNT || amount > MAX_AMOUNT ? moneyProblems.outOfRange(currency) : undefined;

// Building a formatter costs far more than using one, and lists format hundreds of prices.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(minorUnits: number, currency: string, locale: string): string {
  const digits = currencyExponent(currency);
  const key = `${locale} ${currency}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(minorUnits / 10 ** digits);
}

const decimalMarkOf = (locale: string) => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');

/** An amount as it should stand in a field, which `parseMoney` reads back exactly. */
export function editableMoney(minorUnits: number, currency: string, locale: string): string {
  const digits = currencyExponent(currency);
  return (minorUnits / 10 ** digits).toFixed(digits).replace('.', decimalMarkOf(locale));
}

export type ParsedMoney = { amount: number; problem?: undefined } | { amount?: undefined; problem: Wording };

const ZERO_OF_EACH_SCRIPT = [0x660, 0x6f0, 0x966];
const MAX_TYPED_LENGTH = 40;
const MAX_WHOLE_DIGITS = 12;
// A sign or code may stand on either side. A lone letter may not, since "5k" is not 5.
const SIGN = String.raw`(?:[a-z]{0,3}\p{Sc}|[a-z]{3}|kr\.?|zł|kč|ft|rp|rs\.?|円|元|원|euros?)`;
const TYPED_AMOUNT = new RegExp(String.raw`^${SIGN}? ?([\d.,][\d.,' ]*?)(?:[.,]-)? ?${SIGN}?$`, 'iu');
const GROUPED = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;

function withPlainDigits(typed: string): string {
  return normalise(typed, 'NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (ZERO_OF_EACH_SCRIPT.find((zero) => code - zero < 10) ?? 0));
    })
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads a price as people type it. In `1.234` the locale says which mark is the decimal one. */
export function parseMoney(typed: string, currency: string, locale: string): ParsedMoney {
  const number = typed.length > MAX_TYPED_LENGTH ? undefined : TYPED_AMOUNT.exec(withPlainDigits(typed))?.[1];
  if (!number || !/\d/.test(number) || /\bmil$/i.test(typed.trim()))
    return { problem: moneyProblems.unreadable };

  const digits = currencyExponent(currency);
  let [, whole = number, mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (mark && GROUPED.test(number)) {
    const couldBeDecimal = digits > 0 && mark === decimalMarkOf(locale) && !whole.includes(mark);
    if (!couldBeDecimal) [whole, mark, fraction] = [number, '', ''];
    else if (fraction.length > digits) {
      return { problem: moneyProblems.ambiguous(whole + fraction, whole + mark + fraction.slice(0, digits)) };
    }
  }

  const wholeDigits = whole.replace(/\D/g, '');
  if (!GROUPED.test(whole) || (mark && whole.includes(mark)) || wholeDigits.length > MAX_WHOLE_DIGITS) {
    return { problem: moneyProblems.unreadable };
  }
  if (/[1-9]/.test(fraction.slice(digits))) {
    return {
      problem: digits ? moneyProblems.tooPrecise(currency, digits) : moneyProblems.noDecimals(currency),
    };
  }
  return { amount: Number(wholeDigits + fraction.slice(0, digits).padEnd(digits, '0')) };
}

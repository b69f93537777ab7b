import { currencyExponent, isInUse } from './currencies';
import { currenciesMeantBy } from './currencySigns';
import { asciiDigits, normalise } from './text';
import type { Wording } from './wording';

export const MIN_AMOUNT = 100;
export const MAX_AMOUNT = 10_000_000;

const moneyProblems = {
  unreadable: { en: 'Type an amount, such as 12.50', es: 'Escribe un importe, como 12,50' },
  range: { en: 'Type one amount, not a range', es: 'Escribe un solo importe, no un intervalo' },
  otherCurrency: (sign: string, meant: string, chosen: string) => ({
    en: `“${sign}” looks like ${meant}, but this amount is in ${chosen}`,
    es: `«${sign}» parece ${meant}, pero este importe va en ${chosen}`,
  }),
  strayWord: (word: string, currency: string) => ({
    en: `Leave out “${word}”, and type the whole amount in ${currency} in digits`,
    es: `Quita «${word}» y escribe el importe completo en ${currency} con cifras`,
  }),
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

/** `meant` is the currency that a typed sign points to, when that is not the chosen one. */
export type ParsedMoney =
  | { amount: number; problem?: undefined; meant?: undefined }
  | { amount?: undefined; problem: Wording; meant?: string };

const MAX_TYPED_LENGTH = 40;
const MAX_WHOLE_DIGITS = 12;
const WORD = String.raw`[\p{L}\p{Sc}][\p{L}\p{M}\p{Sc}/]*(?:\.\p{L}+)?`;
// A dot ends a word such as "Rs." or "S/.", but after a sign it starts the number, as in "$.50".
const WORDS = String.raw`((?:${WORD}(?:(?<=[\p{L}/])\.)?(?: |(?![\p{L}\p{M}\p{Sc}/])))*)`;
const TYPED_AMOUNT = new RegExp(
  String.raw`^${WORDS}([\d.,][\d.,' ]*?)(?:[.,/:][\p{Pd}=]{1,2})? ?${WORDS}\.?$`,
  'u',
);
/** As in a pasted `12⁹⁹`, which would otherwise be folded into 1299. */
const RAISED_DIGIT = /\p{No}/u;
const GROUPED = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;
const RANGE = /\d\D{0,4}(?:\p{Pd}|~| to | a )\D{0,4}\d/u;
const ARABIC_DECIMAL_MARK = '\u066b';

function withPlainDigits(typed: string, currency: string): string {
  const plain = asciiDigits(normalise(typed.replace(/[\u066c’´]/g, "'"), 'NFKC'))
    .replaceAll(ARABIC_DECIMAL_MARK, '.')
    .replaceAll('،', ',')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    // Cents as France writes them: `12€50`.
    .replace(/^(\d+)( ?)€\2(\d\d)$/, '$1.$3€');
  // Spain writes cents as `12'50`. Elsewhere the apostrophe marks thousands or millions.
  return currency === 'EUR' ? plain.replace(/^(\D*\d+)'(\d\d?\D*)$/, '$1.$2') : plain;
}

/** Only signs and words of the chosen currency may stand beside an amount, since any other changes its meaning. */
function signProblem(signs: string[], currency: string): ParsedMoney | undefined {
  const stray = signs.find((sign) => currenciesMeantBy(sign).length === 0);
  if (stray) return { problem: moneyProblems.strayWord(stray, currency) };
  const foreign = signs.find((sign) => !currenciesMeantBy(sign).includes(currency));
  if (!foreign) return undefined;
  const meant = currenciesMeantBy(foreign).find(
    (code) => isInUse(code) && signs.every((sign) => currenciesMeantBy(sign).includes(code)),
  );
  return meant
    ? { problem: moneyProblems.otherCurrency(foreign, meant, currency), meant }
    : { problem: moneyProblems.strayWord(foreign, currency) };
}

/** Reads a price as people type it. In `1.234` the locale says which mark is the decimal one. */
export function parseMoney(typed: string, currency: string, locale: string): ParsedMoney {
  const isPlain = typed.length <= MAX_TYPED_LENGTH && !RAISED_DIGIT.test(typed);
  const [, before, number, after] = (isPlain && TYPED_AMOUNT.exec(withPlainDigits(typed, currency))) || [];
  if (!number || !/\d/.test(number))
    return { problem: RANGE.test(typed) ? moneyProblems.range : moneyProblems.unreadable };
  const signs = `${before} ${after}`.split(' ').filter(Boolean);
  const decimalMark = typed.includes(ARABIC_DECIMAL_MARK) ? '.' : decimalMarkOf(locale);
  return signProblem(signs, currency) ?? parseNumber(number, currency, decimalMark);
}

function parseNumber(number: string, currency: string, decimalMark: string): ParsedMoney {
  const digits = currencyExponent(currency);
  let [, whole = number, mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const couldBeDecimal = digits > 0 && mark === decimalMark && !whole.includes(mark);
  if (GROUPED.test(number) && !couldBeDecimal) [whole, mark, fraction] = [number, '', ''];

  const wholeDigits = whole.replace(/\D/g, '');
  if (!GROUPED.test(whole) || (mark && whole.includes(mark)) || wholeDigits.length > MAX_WHOLE_DIGITS) {
    return { problem: moneyProblems.unreadable };
  }
  const decimals = fraction.slice(0, digits).padEnd(digits, '0');
  // Spare zeros are harmless only in `500.00`: `1'500.000` is a million and a half, and `1,0000` ten thousand.
  if (/^0{0,2}$/.test(fraction) || fraction.length <= digits)
    return { amount: Number(wholeDigits + decimals) };
  if (digits === 0) return { problem: moneyProblems.noDecimals(currency) };
  return fraction.length === 3 && Number(wholeDigits) > 0
    ? { problem: moneyProblems.ambiguous(wholeDigits + fraction, wholeDigits + mark + decimals) }
    : { problem: moneyProblems.tooPrecise(currency, digits) };
}

import { data as iso4217 } from 'currency-codes';
import { z } from 'zod';
import { problem } from './problems';

const NEWER_THAN_THE_LIST = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];
const MONEY_AMONG_X_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];
const FUNDS = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'VED'];
const WITHDRAWN = ['ANG', 'BGN', 'CUC', 'SVC'];

const KNOWN = [...iso4217, ...NEWER_THAN_THE_LIST].filter(
  ({ code }) => !code.startsWith('X') || MONEY_AMONG_X_CODES.includes(code),
);

// Intl disagrees with ISO 4217 on some currencies (HUF, IDR, COP), so exponents come from the standard's list.
const EXPONENTS = new Map(KNOWN.map(({ code, digits }) => [code, digits]));

export const currencyExponent = (currency: string) => EXPONENTS.get(currency) ?? 2;

/** Whether people price things in it today. What is stored in any other currency keeps it. */
export const isInUse = (code: string) =>
  EXPONENTS.has(code) && !FUNDS.includes(code) && !WITHDRAWN.includes(code);

/** The currencies on offer. */
export const CURRENCIES = KNOWN.filter(({ code }) => isInUse(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .sort((one, other) => (one.code < other.code ? -1 : 1));

export const notInUse = (code: string) => ({
  en: `Prices are not set in ${code}. Choose another currency`,
  es: `No se ponen precios en ${code}. Elige otra moneda`,
});

/** Any currency that an amount may be stored in. */
export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => EXPONENTS.has(code),
    problem({
      en: 'Use a three-letter currency code, such as EUR',
      es: 'Usa un código de moneda de tres letras, como EUR',
    }),
  );

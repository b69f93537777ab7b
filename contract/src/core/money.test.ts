import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CURRENCIES, currencyCode } from './currencies';
import { editableMoney, formatMoney, parseMoney } from './money';

describe('prices as people type them', () => {
  test.each([
    ['12,50', 1250],
    ['12.5', 1250],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['1 234', 123400],
    ['€ 12', 1200],
    ['12€', 1200],
    ['12 EUR', 1200],
    ["1'234.50", 123450],
    ['1,23,456', 12345600],
    ['.5', 50],
    ['12,-', 1200],
    ['12.–', 1200],
    ['12,--', 1200],
    ['12:-', 1200],
    ['12/=', 1200],
    ['12€50', 1250],
    ['12´50 €', 1250],
    ['১২.৫', 1250],
    ['๑๒', 1200],
    ['١٢،٥', 1250],
    ['１２', 1200],
    ['١٢٫٥', 1250],
    ['1\u202f234,5', 123450],
    ['1.234.567', 123456700],
  ])('%s is read the same in any locale', (typed, amount) => {
    for (const locale of ['en-US', 'es-ES']) expect(parseMoney(typed, 'EUR', locale)).toEqual({ amount });
  });

  test('1.234 is decided by the locale, or a message asks', () => {
    expect(parseMoney('1.234', 'EUR', 'es-ES')).toEqual({ amount: 123400 });
    expect(parseMoney('1,234', 'EUR', 'en-US')).toEqual({ amount: 123400 });
    expect(parseMoney('1.234', 'EUR', 'en-US').problem.en).toContain('1234 or 1.23');
  });

  test.each([
    ["1'500.000", 'COP', 'Do you mean 1500000 or 1500.00?'],
    ['1’500,000', 'MXN', 'Do you mean 1500000 or 1500,00?'],
    ['1500.000', 'EUR', 'Do you mean 1500000 or 1500.00?'],
    ['1,0000', 'CNY', 'CNY has at most 2 decimals'],
    ["1'5", 'COP', 'Type an amount'],
    ["1'00", 'CHF', 'Type an amount'],
    ['1000.000', 'JPY', 'JPY has no decimals'],
    ['$10 - $20', 'USD', 'not a range'],
    ['10 a 20', 'EUR', 'not a range'],
  ])('%s in %s is not read as a smaller amount', (typed, currency, cause) => {
    for (const locale of ['en-US', 'es-CO'])
      expect(parseMoney(typed, currency, locale).problem.en).toContain(cause);
  });

  test('the Arabic decimal mark never groups thousands', () => {
    expect(parseMoney('١٫٥٠٠ د.ك', 'KWD', 'es-ES')).toEqual({ amount: 1500 });
  });

  test('minor units follow ISO 4217', () => {
    expect(parseMoney('500', 'JPY', 'en-US')).toEqual({ amount: 500 });
    expect(parseMoney('1.250', 'KWD', 'en-US')).toEqual({ amount: 1250 });
    expect(parseMoney('1500', 'HUF', 'en-US')).toEqual({ amount: 150000 });
    expect(parseMoney('5.5', 'JPY', 'en-US').problem.en).toBe('JPY has no decimals');
  });

  test.each(['', 'free', '-5', '5k', '5 mil', '1e3', '1,2,3', '12 50', '10-20', '.', '0.001'])(
    '%j is refused',
    (typed) => {
      expect(parseMoney(typed, 'EUR', 'en-US').problem).toBeDefined();
    },
  );

  test.each([
    ['$ 20', 'USD', 2000],
    ['$.50', 'USD', 50],
    ['US$20', 'USD', 2000],
    ['$20 usd', 'USD', 2000],
    ['20 Dólares.', 'USD', 2000],
    ['$1,500 MXN', 'MXN', 150000],
    ['200 pesos', 'COP', 20000],
    ['R$ 12,50', 'BRL', 1250],
    ['S/. 20', 'PEN', 2000],
    ['Rs.500/-', 'INR', 50000],
    ['₨ 500', 'PKR', 50000],
    ['￥500', 'JPY', 500],
    ['500円', 'JPY', 500],
    ['99,- kr.', 'NOK', 9900],
    ['20 ZŁ', 'PLN', 2000],
    ['500 руб.', 'RUB', 50000],
    ['20 BGN', 'BGN', 2000],
    ['US $20', 'USD', 2000],
    ['20 pesos mexicanos', 'MXN', 2000],
    ['٥٠ ر.س.', 'SAR', 5000],
    ['50 د.إ', 'AED', 5000],
    ['1,000.00', 'JPY', 1000],
  ])('%s fits %s', (typed, currency, amount) => {
    expect(parseMoney(typed, currency, 'en-US')).toEqual({ amount });
  });

  test.each([
    ['£50', 'USD', 'GBP'],
    ['€ 20', 'USD', 'EUR'],
    ['50 USD', 'EUR', 'USD'],
    ['$50 CAD', 'USD', 'CAD'],
    ['$50 mxn', 'EUR', 'MXN'],
    ['R$50', 'USD', 'BRL'],
    ['US$50', 'MXN', 'USD'],
    ['50 dólares', 'MXN', 'USD'],
    ['500円', 'CNY', 'JPY'],
    ['12€50', 'USD', 'EUR'],
  ])('%s with %s chosen names both, and points to %s', (typed, chosen, meant) => {
    const parsed = parseMoney(typed, chosen, 'en-US');
    expect(parsed).toMatchObject({ meant });
    expect(parsed.problem.en).toMatch(new RegExp(`${meant}.*${chosen}`));
    expect(parseMoney(typed, meant, 'en-US').amount).toBeGreaterThan(0);
  });

  test.each([
    ['50¢', '¢'],
    ['50 cts', 'cts'],
    ['2 lac', 'lac'],
    ['2 mln', 'mln'],
    ['$2M', 'M'],
    ['2万', '万'],
    ['fee 500', 'fee'],
    ['$20 obo', 'obo'],
    ['€20 USD', '€'],
  ])('%s is refused for its %s', (typed, word) => {
    expect(parseMoney(typed, 'USD', 'en-US').problem.en).toContain(`“${word}”`);
  });

  test.each(['12⁹⁹', '$12⁹⁹', '5²', '1½'])('%s is refused, not read as more digits', (typed) => {
    expect(parseMoney(typed, 'USD', 'en-US').problem.en).toBe('Type an amount, such as 12.50');
  });

  test("another currency's code is never read as the chosen one", () => {
    const currency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
    fc.assert(
      fc.property(currency, currency, fc.boolean(), (typed, chosen, first) => {
        const parsed = parseMoney(first ? `${typed}7` : `7 ${typed.toLowerCase()}`, chosen, 'en-US');
        expect(parsed.amount === undefined ? parsed.meant : chosen).toBe(typed);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('an amount formatted for its own country is read back', () => {
    const homes = { USD: 'en-US', EUR: 'es-ES', GBP: 'en-GB', MXN: 'es-MX', PEN: 'es-PE', BRL: 'pt-BR' };
    for (const [code, locale] of Object.entries(homes))
      expect(parseMoney(formatMoney(1234567, code, locale), code, locale)).toEqual({ amount: 1234567 });
  });

  test('only currencies in use are offered, and stored ones stay valid', () => {
    const offered = CURRENCIES.map(({ code }) => code);
    expect(offered).toContain('XCG');
    for (const code of ['ANG', 'BGN', 'USN', 'CLF']) {
      expect(offered).not.toContain(code);
      expect(currencyCode.parse(code)).toBe(code);
    }
  });

  test('an amount put in a field is read back unchanged', () => {
    const currency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
    const locale = fc.constantFrom('en-US', 'es-ES', 'es-MX', 'de-CH', 'fr-FR');
    fc.assert(
      fc.property(fc.nat(2_000_000_000), currency, locale, (amount, code, tag) => {
        expect(parseMoney(editableMoney(amount, code, tag), code, tag)).toEqual({ amount });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('an amount is shown back formatted', () => {
    expect(formatMoney(123450, 'USD', 'en-US')).toBe('$1,234.50');
    expect(formatMoney(500, 'JPY', 'en-US')).toBe('¥500');
  });
});

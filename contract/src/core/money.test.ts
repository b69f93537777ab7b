import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CURRENCIES, editableMoney, formatMoney, parseMoney } from './money';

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

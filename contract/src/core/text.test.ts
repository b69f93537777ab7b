import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inLanguage } from './problems';
import { cleanLine, cleanParagraphs, fold, typedText } from './text';

const anyText = fc.string({ unit: 'binary' });

test('cleaning and folding settle in one pass', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      for (const tidy of [cleanLine, cleanParagraphs]) expect(tidy(tidy(text))).toBe(tidy(text));
      expect(fold(text.normalize('NFD'))).toBe(fold(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('text that PostgreSQL cannot store is dropped', () => {
  expect(cleanLine('a\u0000b\ud800c')).toBe('abc');
});

test.each([
  ['Électricien', 'electricien'],
  ['MÜNCHEN', 'munchen'],
  ['Straße', 'strasse'],
  ['O’Neil', "o'neil"],
  ['  Łódź ', 'lodz'],
])('%s is found as %s', (saved, searched) => {
  expect(fold(saved)).toBe(searched);
});

test('a refusal names its cause in the asked language', () => {
  const field = typedText({ min: 2, max: 3 });
  const messageFor = (text, language) => field.safeParse(text, inLanguage(language)).error.issues[0].message;
  expect(messageFor('\u200b\u200b', 'en')).toBe('Fill in this field');
  expect(messageFor('a', 'es')).toBe('Usa al menos 2 caracteres');
  expect(messageFor('abcd', 'en')).toBe('Use at most 3 characters');
  expect(messageFor(`ab${'\u0301'.repeat(60)}`, 'en')).toBe('This text is too long');
});

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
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
  expect(messageFor(`ab${'\u0301'.repeat(60)}`, 'en')).toMatch(/fewer emoji or accents/);
});

const FAMILY = '👨‍👩‍👧‍👦';
const message = typedText({ max: 4000, maxBytes: 32_000, multiline: true });

test.each([
  ['4,000 family emoji', FAMILY.repeat(4000), /fewer emoji/],
  ['2,000 family emoji', FAMILY.repeat(2000), /fewer emoji/],
  ['4,001 family emoji', FAMILY.repeat(4001), /at most 4000/],
  ['40,000 letters', 'a'.repeat(40_000), /at most 4000/],
  ['one letter under 31,998 accents', `a${'\u0301\u0316'.repeat(15_999)}`, /fewer emoji or accents/],
  ['accents with controls between them', `a${'\u0301\u0000\u0316'.repeat(1000)}`, /fewer emoji or accents/],
])('%s: refused with the true cause', (_, text, cause) => {
  expect(message.safeParse(text, inLanguage('en')).error.issues[0].message).toMatch(cause);
});

test('writing that stacks marks is kept', () => {
  for (const text of ['Việt', 'ཧྐྵྨླྺྼྻྂ', 'בְּרֵאשִׁ֖ית', '1️⃣', FAMILY.repeat(1000)])
    expect(message.parse(text)).toBe(text.normalize('NFC'));
});

test('no long run of marks reaches the normaliser, however it is disguised', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  for (const unit of [
    '\u0301\u0316',
    '\u0301\u0000',
    '\u0e48\u200d\u0e38',
    '\uff9e\u0334',
    '\u{1d165}\u0301',
  ])
    for (const tidy of [cleanLine, cleanParagraphs, fold]) tidy(`a${unit.repeat(2000)}`);
  const given = normalize.mock.contexts.map(String);
  normalize.mockRestore();
  expect(given.filter((text) => /[\p{M}\uff9e]{61}/u.test(text))).toEqual([]);
});

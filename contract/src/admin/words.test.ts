import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wordFilterUpdate, wordFinder } from './words';

const find = wordFinder('gun\nCocaína, fake ID\n\n penis ;ass\n毒品\nстрелок\n🔫');

test.each([
  ['A GUN, barely used', 'gun'],
  ['gun.', 'gun'],
  ['ＧＵＮ', 'gun'],
  ['g u n for sale', 'gun'],
  ['a g.u.n', 'gun'],
  ['g\u200bu\u00adn', 'gun'],
  ['air-gun', 'gun'],
  ['vendo COCAINA', 'Cocaína'],
  ['cocai\u0301na', 'Cocaína'],
  ['Fake   id', 'fake ID'],
  ['fake\nid', 'fake ID'],
  ['fake-id', 'fake ID'],
  ['#fakeid', 'fake ID'],
  ['出售毒品便宜', '毒品'],
  ['СТРЕЛОК', 'стрелок'],
  ['toy🔫', '🔫'],
])('%j has a listed word', (text, word) => expect(find(text)).toEqual([word]));

test.each([
  'Work has begun',
  'Burgundy gunmetal',
  'A classic bass',
  'The pen is blue',
  'as s',
  'A fake idea',
  '',
])('%j has none', (text) => expect(find(text)).toEqual([]));

test('any word is found alone, and never inside a longer one', () => {
  const letters = fc.stringMatching(/^[a-zñé]{2,12}$/);
  fc.assert(
    fc.property(letters, letters, (word, more) => {
      expect(wordFinder(word)(`12 ${word.toUpperCase()}!`)).toEqual([word]);
      expect(wordFinder(word)(`${more}${word} ${word}${more}`)).toEqual([]);
    }),
    { seed: 17 },
  );
});

test('a list pasted as one long line is refused', () => {
  expect(wordFilterUpdate.safeParse({ words: 'one two '.repeat(20) }).success).toBe(false);
});

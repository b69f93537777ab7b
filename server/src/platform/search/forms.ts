/* The ways to write one word that a stemmer does not know, and the ways to misspell it. */
import editDistance from 'damerau-levenshtein';
import { isSpelt } from './words';

const groups = (text: string) => text.split(/,\s*/).map((group) => group.split(' '));
const groupOf = (all: string[][], word: string) => all.filter((group) => group.includes(word)).flat();

/** Singular and plural endings in English and Spanish. */
const PLURAL_ENDINGS = [
  [/(.{3,}|^[^aeiou]{2})$/, '$1s'],
  [/(..[sxzlrndjo]|.[cs]h)$/, '$1es'],
  [/(..)y$/, '$1ies'],
  [/(..)fe?$/, '$1ves'],
  [/(..)z$/, '$1ces'],
  [/man$/, 'men'],
] as const;

const pluralsOf = (word: string) =>
  PLURAL_ENDINGS.filter(([ending]) => ending.test(word)).map(([ending, plural]) =>
    word.replace(ending, plural),
  );

function singularsOf(word: string): string[] {
  if (!/(s|men)$/.test(word)) return [];
  const stems = [1, 2, 3].map((length) => word.slice(0, -length));
  const guesses = stems.flatMap((stem) => ['', 'y', 'f', 'fe', 'z', 'an'].map((ending) => stem + ending));
  return guesses.filter((guess) => pluralsOf(guess).includes(word));
}

const SAME_WORDS = groups(`child children, foot feet, mouse mice, tooth teeth, grey gray, colour color,
  tyre tire, 2 two, 3 three, 4 four, 5 five, 6 six`);

const UNITS = groups(`in inch inches pulgada pulgadas, ft foot feet, yd yard yards, sq square, cu cubic,
  mm millimeter millimeters millimetre millimetres milimetros, km kilometers kilometres kilometros,
  cm centimeter centimeters centimetre centimetres centimetros, m meter meters metre metres metro metros,
  g gr gram grams gramos, kg kgs kilo kilos kilogram kilograms, lb lbs pound pounds, oz ounce ounces,
  ml milliliters millilitres mililitros, l lt liter liters litre litres litro litros, gal gallon gallons, qt quart quarts, w watt watts vatios,
  v volt volts voltios, a amp amps, hp horsepower, gb gig gigs giga gigas gigabyte gigabytes,
  tb tera teras terabyte terabytes, pc pcs piece pieces pieza piezas, pk pack, % percent`);

export const unitNamesOf = (word: string) => groupOf(UNITS, word);

/** The article, alone and after "and", "with" and "for"; and the feminine and plural endings of Arabic and Persian. */
const ARABIC_STARTS = ['', 'ال', 'وال', 'بال', 'لل'];
const ARABIC_ENDS = ['', 'ه', 'ات', 'ها', 'هاي'];
const ARABIC_WORD = new RegExp(
  `^(?:${ARABIC_STARTS.toReversed().join('|')})(\\p{sc=Arabic}{3,}?)(?:${ARABIC_ENDS.join('|')})$`,
  'u',
);

/** The word in the singular and the plural, and with whatever Arabic and Persian join to it. */
export function formsOf(word: string): string[] {
  const forms = [word, ...groupOf(SAME_WORDS, word)];
  if (/^[a-z]+$/.test(word)) forms.push(...singularsOf(word), ...pluralsOf(word));
  const bare = ARABIC_WORD.exec(word)?.[1];
  if (bare) forms.push(...ARABIC_STARTS.flatMap((start) => ARABIC_ENDS.map((end) => start + bare + end)));
  return [...new Set(forms)];
}

/** The work for the worker and the other way round, which the stemmer keeps apart: `plumbing` and `plumber`. */
export function tradeFormsOf(word: string): string[] {
  const root = /^([a-z]{4,})(?:ing|ers?)$/.exec(word)?.[1];
  return root ? ['ing', 'er', 'ers'].map((end) => root + end).filter((form) => form !== word) : [];
}

/** They count towards a full match, but a listing that shares no more than these is not close. */
export const FILLERS = new Set(
  `an and at by for from in is it my of on or the to with
   al con de del el en la las los para por que un una`.split(/\s+/),
);

const SHORTEST_CORRECTED = 3;
const LONGEST_CORRECTED = 24;
const TWO_MISTAKES_FROM = 8;
const START_LENGTH = 5;
const LIKELY_MISTAKE = 0.5;

/** The first sound and the consonants, which `vynal` shares with `vinyl`, and `erbidor` with `hervidor`. */
const soundOf = (word: string) =>
  word
    .replace(/^h/, '')
    .replace(/^ll/, 'y')
    .replaceAll('v', 'b')
    .replaceAll('ph', 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(.)\1+/gu, '$1')
    .replace(/(?!^)[aeiouyh]/g, '');

/** Two words that are one mistake apart share a key, and so do most that are two apart. */
export function spellingKeys(word: string): string[] {
  const letters = [...word];
  if (!isSpelt(word) || letters.length < SHORTEST_CORRECTED || letters.length > LONGEST_CORRECTED) return [];
  const keys = [word, ...letters.map((_, n) => letters.toSpliced(n, 1).join(''))];
  if (letters.length >= START_LENGTH) keys.push(`~${soundOf(word)}`);
  if (letters.length >= TWO_MISTAKES_FROM - 1) keys.push(`^${letters.slice(0, START_LENGTH).join('')}`);
  return [...new Set(keys)];
}

/** How far `typed` is from `word`, or Infinity if it is too far to be a mistake. Swaps and like sounds are nearest. */
export function distanceAsMistake(typed: string, word: string): number {
  const { steps } = editDistance(typed, word);
  const soundsAlike = soundOf(typed) === soundOf(word);
  const isSwap = steps === 1 && [...typed].sort().join() === [...word].sort().join();
  if (isSwap) return LIKELY_MISTAKE;
  const startsAlike = soundsAlike || typed[0] === word[0];
  // Nearly any short word is one changed letter away from another.
  if (typed.length < START_LENGTH && !startsAlike) return Infinity;
  if (typed.length === SHORTEST_CORRECTED && word.length <= SHORTEST_CORRECTED) return Infinity;
  const allowed =
    1 + Number(typed.length >= TWO_MISTAKES_FROM) + Number(soundsAlike && typed.length >= START_LENGTH);
  if (steps > allowed) return Infinity;
  return soundsAlike ? steps - LIKELY_MISTAKE : steps + Number(!startsAlike) / 2;
}

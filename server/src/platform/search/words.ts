/* Cuts text into words, in the same way for what is stored and for what is typed. */
import { asciiDigits, fold } from '@marketplace/contract';

/** Letters that keyboards of Arabic, Persian and Urdu write differently, and signs that stand for a letter. */
const SPELLINGS: Record<string, string> = {
  ک: 'ك',
  ی: 'ي',
  ى: 'ي',
  ے: 'ي',
  ة: 'ه',
  ہ: 'ه',
  ە: 'ه',
  ٱ: 'ا',
  ـ: '',
  '٫': '.',
  '⁄': '/',
  '`': "'",
  ʼ: "'",
  '′': "'",
  '“': '"',
  '”': '"',
};
const OTHER_SPELLING = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

const plainly = (text: string) =>
  // Folding would turn the accent that stands in for an apostrophe into a space, and 1½ into 11/2.
  fold(
    asciiDigits(text)
      .replaceAll('´', "'")
      .replace(/[¼-¾⅐-⅞™]/g, ' $&'),
  )
    .replace(OTHER_SPELLING, (letter) => SPELLINGS[letter] ?? letter)
    .replace(/(?<!\S)"([^"]*)"/g, ' $1 ')
    .replace(/(?<=\d)(?:"|'')/g, 'in ')
    .replace(/(?<=\d)'(?!s)/g, 'ft ')
    .replace(/(?<=\d) ?(?:[*×]|by) ?(?=\d)/g, 'x')
    .replace(/(?<=[1-9]\d{0,2})[.,](?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/(?<!\S)\.(?=\d)/g, '0.');

const UNSPACED =
  /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]/u;
const PIECE = new RegExp(
  [
    String.raw`\d{1,20}(?:[./]\d{1,3}(?!\d))?`,
    String.raw`\b[cf](?:\+\+|#)`,
    `${UNSPACED.source}+`,
    String.raw`(?:(?!${UNSPACED.source})[\p{L}\p{M}]){1,40}`,
    String.raw`[%\p{Extended_Pictographic}]|\p{Regional_Indicator}{2}`,
  ].join('|'),
  'gu',
);

export const isUnspaced = (word: string) => UNSPACED.test(word);
/** Made of letters, and so open to plurals, typing mistakes and completion. */
export const isSpelt = (word: string) => /^[\p{L}\p{M}]+$/u.test(word) && !isUnspaced(word);

export interface Piece {
  text: string;
  /** What stands between it and the piece before: nothing in `128gb`, a hyphen in `t-shirt`. */
  gap: string;
}

export function piecesOf(typed: string): Piece[] {
  const text = plainly(typed);
  let end = 0;
  return [...text.matchAll(PIECE)].map(({ 0: piece, index }) => {
    const gap = end === 0 ? ' ' : text.slice(end, index);
    end = index + piece.length;
    return { text: piece, gap };
  });
}

/** Japanese writes many words in either of its syllabaries. */
export const inKatakana = (run: string) =>
  run.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

/** Where no space tells words apart, text is found by its pairs of characters. */
export function pairsOf(run: string): string[] {
  const characters = [...run];
  return characters.slice(1).map((character, n) => `${characters[n]}${character}`);
}

const JOINS = /^[-‐–'.&·]$/;
const MAX_JOINED_LENGTH = 40;

/** The words at each position. `Wi-Fi` is `wi`, `fi` and also `wifi`. */
function positionsOf(text: string): string[][] {
  const positions: string[][] = [];
  let joined = '';
  for (const { text: piece, gap } of piecesOf(text)) {
    const continues = joined !== '' && JOINS.test(gap) && joined.length < MAX_JOINED_LENGTH;
    joined = isSpelt(piece) ? (continues ? joined : '') + piece : '';
    if (isUnspaced(piece)) positions.push([...piece, ...pairsOf(piece)].map(inKatakana));
    else positions.push(joined.length > piece.length ? [piece, joined] : [piece]);
  }
  return positions;
}

/** A word as a `tsvector` or a `tsquery` takes it. */
export const quoted = (word: string) => `'${word.replace(/['\\]/g, '$&$&')}'`;

const LAST_POSITION = 16_383;
const STARTS_AN_ASIDE = /^(?:for|with|para|con)$/;

/**
 * The texts as one `tsvector`. An empty position keeps a phrase from running from one into the next. What comes
 * with the thing or fits it, such as the phone in `Case for phone`, has the label C.
 */
export function vectorOf(...texts: string[]): string {
  const positions = texts.flatMap((text) => [...positionsOf(text), []]);
  const aside = positions.findIndex(([word = ''], n) => n > 0 && STARTS_AN_ASIDE.test(word));
  const place = (n: number) => `${Math.min(n + 1, LAST_POSITION)}${aside > 0 && n > aside ? 'C' : ''}`;
  return positions.flatMap((words, n) => words.map((word) => `${quoted(word)}:${place(n)}`)).join(' ');
}

/** The words of a `tsvector`, without the marks that filters keep among them. */
export const wordsIn = (vector: string | null | undefined): Set<string> =>
  new Set(vector?.match(/(?<=(?:^| )')[^'@#][^']*(?=':)/g));

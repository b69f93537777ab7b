import { z } from 'zod';
import { fold, ifUnchanged, problem, typedText } from '../core';

const FILTER_LIMITS = { list: { max: 20_000, maxBytes: 60_000, multiline: true }, word: 60 };

const longEntry = {
  en: `Put each word or phrase on its own line, with at most ${FILTER_LIMITS.word} characters`,
  es: `Pon cada palabra o frase en su propia línea, con un máximo de ${FILTER_LIMITS.word} caracteres`,
};

const splitList = (list: string) => list.split(/[\n,;、，]/).map((word) => word.trim());

// Scripts that are written without spaces, and emoji, count one character at a time.
const UNSPACED = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\u2600-\u27bf\u{1f300}-\u{1faff}]/gu;
const PIECE = /[\p{L}\p{M}\p{N}\u2600-\u27bf\u{1f300}-\u{1faff}]+/gu;

const piecesOf = (text: string): string[] => fold(text).replace(UNSPACED, ' $& ').match(PIECE) ?? [];

const isLetter = (piece: string | undefined) => piece?.length === 1;

/**
 * Gives a function that finds the listed words in a text. A match starts and ends where the text's own words do,
 * so `gun` is not in `begun`. It may span a gap where the listed phrase has one, or where a word is spelled out
 * letter by letter, so `penis` is in `p e n i s` and not in `the pen is blue`.
 */
export function wordFinder(list: string): (text: string) => string[] {
  const listed = new Map(
    splitList(list).map((word) => [piecesOf(word).join(''), { word, gaps: new Set<number>() }]),
  );
  const beginnings = new Set<string>();
  for (const [key, { word, gaps }] of listed) {
    piecesOf(word).reduce((end, piece) => (gaps.add(end), end + piece.length), 0);
    for (let end = 1; end <= key.length; end++) beginnings.add(key.slice(0, end));
  }

  return (text) => {
    const pieces = piecesOf(text);
    const hits = new Set<string>();
    for (let first = 0; first < pieces.length; first++) {
      let joined = '';
      const gapsBetweenWords: number[] = [];
      for (let next = first; next < pieces.length && beginnings.has(joined + pieces[next]); next++) {
        if (joined && !(isLetter(pieces[next - 1]) && isLetter(pieces[next])))
          gapsBetweenWords.push(joined.length);
        joined += pieces[next];
        const match = listed.get(joined);
        if (match && gapsBetweenWords.every((gap) => match.gaps.has(gap))) hits.add(match.word);
      }
    }
    return [...hits];
  };
}

export const wordFilter = z.object({ words: z.string() });
export type WordFilter = z.output<typeof wordFilter>;

export const wordFilterUpdate = z.object({
  words: typedText(FILTER_LIMITS.list)
    .refine((list) => splitList(list).every(({ length }) => length <= FILTER_LIMITS.word), problem(longEntry))
    .optional(),
  ifUnchanged: ifUnchanged(wordFilter),
});
export type WordFilterUpdate = z.output<typeof wordFilterUpdate>;

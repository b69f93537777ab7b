/* What was typed, as the terms that a match must hold. This needs no database. */
import { FILLERS, formsOf, unitNamesOf } from './forms';
import { inKatakana, isSpelt, isUnspaced, pairsOf, piecesOf, quoted, type Piece } from './words';

export const anyOf = (queries: string[]) => (queries.length ? `(${[...new Set(queries)].join('|')})` : '');
export const allOf = (queries: string[]) => `(${queries.join('&')})`;
export const inARow = (queries: string[]) => `(${queries.join('<->')})`;

export interface Term extends Piece {
  /** Words that mean the same. */
  forms: string[];
  /** It joined with the term before or after it: `e bike` as `ebike`. */
  joined: string[];
  /** It as two words: `bookshelf` as `book` and `shelf`. */
  splits: [string, string][];
  /** The pairs of characters of a word in a script without spaces. */
  pairs: string[];
  /** Whether it says enough for a listing that has nothing else to be a close match. */
  telling: boolean;
  /** How much it counts beside others that are as rare. */
  emphasis: number;
}

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

function segment(piece: Piece): Piece[] {
  if (!isUnspaced(piece.text)) return [piece];
  return [...segmenter.segment(piece.text)].map(({ segment: text, index }) => ({
    text: inKatakana(text),
    gap: index === 0 ? piece.gap : '',
  }));
}

/** `levi's` and `o'brien` are one word each. */
function closeApostrophes(pieces: Piece[]): Piece[] {
  const closed: Piece[] = [];
  for (const piece of pieces) {
    const last = closed.at(-1);
    if (last && piece.gap === "'" && isSpelt(last.text) && isSpelt(piece.text)) last.text += piece.text;
    else closed.push({ ...piece });
  }
  return closed;
}

const SHORTEST_SECOND_HALF = 2;
const LONGEST_SPLIT = 30;

function splitsOf(word: string): [string, string][] {
  const letters = [...word];
  if (!isSpelt(word) || letters.length > LONGEST_SPLIT) return [];
  return letters
    .map((_, n): [string, string] => [letters.slice(0, n).join(''), letters.slice(n).join('')])
    .filter(([first, second]) => first !== '' && second.length >= SHORTEST_SECOND_HALF);
}

const join = (...pieces: (Piece | undefined)[]) =>
  pieces.every((piece) => piece && isSpelt(piece.text)) ? [pieces.map((piece) => piece?.text).join('')] : [];

const isNumber = (piece?: Piece) => /^\d/.test(piece?.text ?? '');

const EMPHASIS = { head: 1.2, filler: 0.3 };

export function termsOf(typed: string): Term[] {
  const pieces = closeApostrophes(piecesOf(typed)).flatMap(segment);
  const terms = pieces.map((piece, n) => {
    const { text, gap } = piece;
    const [before, after] = [pieces[n - 1], pieces[n + 1]];
    const units = isNumber(before) ? unitNamesOf(text) : [];
    const isGlued = gap === '' || after?.gap === '';
    const shortest = isNumber(piece) || isGlued ? 3 : 2;
    return {
      ...piece,
      forms: [...formsOf(text), ...units],
      joined: [...join(before, piece), ...join(piece, after)],
      splits: splitsOf(text),
      pairs: isUnspaced(text) ? pairsOf(text) : [],
      telling: isUnspaced(text)
        ? text.length > 1 || /\p{sc=Han}/u.test(text)
        : text.length >= shortest && !FILLERS.has(text) && units.length === 0,
    };
  });
  const isNoun = ({ telling, text }: Piece & { telling: boolean }) => telling && isSpelt(text);
  // It names the thing: `chair` in `teal chair`, `doors` in `doors for baths`, `mesa` in `mesa de roble`.
  const head =
    terms.find((term, n) => isNoun(term) && FILLERS.has(terms[n + 1]?.text ?? '')) ?? terms.findLast(isNoun);
  return terms.map((term) => ({
    ...term,
    emphasis: term === head ? EMPHASIS.head : term.telling || isNumber(term) ? 1 : EMPHASIS.filler,
  }));
}

/** Codes such as `ps5`, which make a close match although their pieces say nothing alone. */
export function codesIn(terms: Piece[]): string[] {
  const codes: string[][] = [];
  for (const { text, gap } of terms) {
    if (gap === '') codes.at(-1)?.push(text);
    else codes.push([text]);
  }
  return codes
    .filter((code) => code.length > 1 && !code.some(isUnspaced))
    .map((code) => inARow(code.map(quoted)));
}

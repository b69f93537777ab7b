import { distanceAsMistake, formsOf, tradeFormsOf } from './forms';
import { allOf, anyOf, inARow, type Term } from './terms';
import type { Count, Question, Relative } from './vocabulary';
import { isSpelt, quoted } from './words';

/** A `tsquery`, and about how many rows it matches. */
export interface Option extends Count {
  query: string;
}

export const toOption = ({ word, uses, titleUses }: Relative): Option => ({
  query: quoted(word),
  uses,
  titleUses,
});
export const queriesOf = (options: Option[]) => options.map(({ query }) => query);
export const queryOf = (options: Option[]) => anyOf(queriesOf(options));

export function total(options: Option[]): Count {
  const distinct = [...new Map(options.map((one) => [one.query, one])).values()];
  return {
    uses: distinct.reduce((sum, { uses }) => sum + uses, 0),
    titleUses: distinct.reduce((sum, { titleUses }) => sum + titleUses, 0),
  };
}

const differInGender = (...words: string[]) => words.every((word) => /[ao]s?$/.test(word));
/** The Spanish stemmer cuts short English words down to others: `care` to `car`. */
const SHORTEST_SPANISH = 5;
/** Past this many rows a word's start stands for its commonest completions, since the index would read them all. */
const MOST_USES_OF_A_START = 3000;
const SHORTEST_HALF = 3;
const MOST_MISTAKES = 5;
const MOST_PAIRS_SPLIT = 12;

function together(combine: typeof allOf, parts: Option[][]): Option[] {
  const [rarest] = parts.map(total).sort((a, b) => a.uses - b.uses);
  return rarest?.uses ? [{ ...rarest, query: combine(parts.map(queryOf)) }] : [];
}

/** What a term may stand for, among the words in use. */
export function optionsFor(term: Term, relatives: Relative[]) {
  const related = (wanted: Relative['relation']) => relatives.filter(({ relation }) => relation === wanted);
  const asked = new Map(related('asked').map((relative) => [relative.word, toOption(relative)]));
  const known = (words: string[]) => words.flatMap((word) => asked.get(word) ?? []);
  const [spanish, starts] = [related('spanish'), related('start')];
  const [{ allUses = 0 } = {}] = starts;
  const splits = term.splits
    .filter(([first]) => asked.has(first))
    .map(([first, second]) => ({
      halves: [known([first]), known(formsOf(second))],
      areWords: Math.min(first.length, second.length) >= SHORTEST_HALF,
    }));
  const pairs = term.pairs.map((pair) => known([pair]));
  // Two words in a script without spaces lack only the pair where they meet.
  const unjoined =
    pairs.length > MOST_PAIRS_SPLIT ? [] : pairs.slice(2).map((_, n) => pairs.toSpliced(n + 1, 1));
  const completions =
    allUses > 0 && allUses <= MOST_USES_OF_A_START
      ? [{ ...total(starts.map(toOption)), uses: allUses, query: `${quoted(term.text)}:*` }]
      : starts.map(toOption);
  return {
    same: [...known([...term.forms, ...term.joined.flatMap(formsOf)]), ...together(allOf, pairs)],
    split: splits.flatMap(({ halves }) => together(inARow, halves)),
    halves: [
      ...splits.flatMap(({ halves, areWords }) =>
        areWords && halves.every(({ length }) => length > 0) ? halves.flat() : [],
      ),
      ...unjoined.flatMap((rest) => together(allOf, rest)),
    ],
    stems: [...related('english'), ...spanish.filter(({ word }) => differInGender(term.text, word))].map(
      toOption,
    ),
    // They match, but prove no spelling right: `electrican` has the stem of `electricista`.
    cousins: spanish
      .filter(({ word }) => Math.min(word.length, term.text.length) >= SHORTEST_SPANISH)
      .map(toOption),
    starts: [...completions, ...known(tradeFormsOf(term.text))],
    ends: related('end').map(toOption),
    /** The words that it may be a mistake for, the likeliest first. */
    mistakes: () =>
      related('spelling')
        .map((relative) => ({ ...relative, distance: distanceAsMistake(term.text, relative.word) }))
        .filter(({ distance, word }) => distance < Infinity && word !== term.text)
        .sort((a, b) => a.distance - b.distance)
        .slice(0, MOST_MISTAKES),
  };
}

export const questionAbout = ({ text, forms, joined, splits, pairs }: Term): Question => ({
  word: text,
  others: [
    ...forms,
    ...tradeFormsOf(text),
    ...joined.flatMap(formsOf),
    ...splits.flatMap(([a, b]) => [a, ...formsOf(b)]),
    ...pairs,
  ],
  widely: isSpelt(text),
});

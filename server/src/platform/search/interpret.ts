/* Decides what each typed term may stand for, from the words that are in use. */
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { distanceAsMistake, formsOf } from './forms';
import type { Scope } from './tables';
import { allOf, anyOf, inARow, termsOf, type Term } from './terms';
import { relativesOf, type Count, type Question, type Relative } from './vocabulary';
import { isSpelt, quoted } from './words';

/** A `tsquery`, and about how many rows it matches. */
interface Option extends Count {
  query: string;
}

export interface Meaning extends Term, Count {
  /** `tsquery` parts for the term itself, for another form or a correction of it, and for a word that only contains it. */
  same: string[];
  akin: string[];
  loose: string[];
  /** Nothing that the searcher can see has it as typed. */
  unknown: boolean;
  correction?: string;
}

export interface Searchable {
  scope: Scope;
  /** Selects the rows that match a `tsquery`. */
  matching(query: SQL): SQL;
  /** Whether the searcher may see a row that `matching` selected. */
  visible: SQL;
}

const MOST_CORRECTIONS = 4;
const MOST_CORRECTED_TERMS = 8;
/** Past this many rows a word's start stands for its commonest completions, since the index would read them all. */
const MOST_USES_OF_A_START = 20_000;
/** A word in so many rows is taken as seen without a look. That reveals nothing, since the searcher typed it. */
const SURELY_SEEN = 1000;

const total = (counts: Count[]): Count => ({
  uses: counts.reduce((sum, { uses }) => sum + uses, 0),
  titleUses: counts.reduce((sum, { titleUses }) => sum + titleUses, 0),
});
const toOption = ({ word, uses, titleUses }: Relative): Option => ({ query: quoted(word), uses, titleUses });
const queriesOf = (options: Option[]) => options.map(({ query }) => query);
const distinct = (options: Option[]) => [...new Map(options.map((one) => [one.query, one])).values()];

const differInGender = (...words: string[]) => words.every((word) => /[ao]s?$/.test(word));
/** The Spanish stemmer cuts short English words down to others: `care` to `car`. */
const SHORTEST_SPANISH = 5;

function optionsFor(term: Term, relatives: Relative[]) {
  const related = (wanted: Relative['relation']) => relatives.filter(({ relation }) => relation === wanted);
  const asked = new Map(related('asked').map((relative) => [relative.word, toOption(relative)]));
  const known = (words: string[]) => words.flatMap((word) => asked.get(word) ?? []);
  const together = (combine: typeof allOf, parts: Option[][]): Option[] => {
    const [rarest] = parts.map(total).sort((a, b) => a.uses - b.uses);
    return rarest?.uses ? [{ ...rarest, query: combine(parts.map((part) => anyOf(queriesOf(part)))) }] : [];
  };
  const pairs = term.pairs.map((pair) => known([pair]));
  const spanish = related('spanish');
  const starts = related('start');
  const [{ allUses = 0 } = {}] = starts;
  return {
    same: [...known([...term.forms, ...term.joined.flatMap(formsOf)]), ...together(allOf, pairs)],
    split: term.splits.flatMap(([first, second]) =>
      together(inARow, [known([first]), known(formsOf(second))]),
    ),
    stems: [...related('english'), ...spanish.filter(({ word }) => differInGender(term.text, word))].map(
      toOption,
    ),
    // They match, but prove no spelling right: `electrican` has the stem of `electricista`.
    cousins: spanish
      .filter(({ word }) => Math.min(word.length, term.text.length) >= SHORTEST_SPANISH)
      .map(toOption),
    starts:
      allUses > 0 && allUses <= MOST_USES_OF_A_START
        ? [{ ...total(starts), uses: allUses, query: `${quoted(term.text)}:*` }]
        : starts.map(toOption),
    ends: related('end').map(toOption),
    mistakes: related('spelling')
      .map((relative) => ({ ...relative, distance: distanceAsMistake(term.text, relative.word) }))
      .filter(({ distance, word }) => distance < Infinity && word !== term.text)
      .sort((a, b) => a.distance - b.distance)
      .slice(0, 2 * MOST_CORRECTIONS),
  };
}

/** Those of the queries that match something the searcher can see. */
async function seenAmong(ctx: Context, { matching, visible }: Searchable, queries: string[]) {
  const asked = [...new Set(queries)].filter(Boolean);
  if (asked.length === 0) return new Set<string>();
  // Planned apart, or the planner would expect an early match and read every row for a word that is hidden.
  const looks = asked.map(
    (query) => sql`select ${query}::text as query where exists (
      with found as materialized (${matching(sql`${query}::tsquery`)}) select from found where ${visible})`,
  );
  const { rows } = await ctx.db.execute<{ query: string }>(sql.join(looks, sql` union all `));
  return new Set(rows.map(({ query }) => query));
}

const questionAbout = ({ text, forms, joined, splits, pairs }: Term): Question => ({
  word: text,
  others: [...forms, ...joined.flatMap(formsOf), ...splits.flatMap(([a, b]) => [a, ...formsOf(b)]), ...pairs],
  widely: isSpelt(text),
});

/**
 * A term is completed or corrected only if nothing that the searcher can see has it, and only to words that they
 * can see. Later pages pass `unknownAtFirst`, so that a new listing cannot change the search midway.
 */
export async function interpret(
  ctx: Context,
  searchable: Searchable,
  typed: string,
  unknownAtFirst?: number[],
): Promise<Meaning[]> {
  const terms = termsOf(typed);
  if (terms.length === 0) return [];
  const relatives = await relativesOf(ctx, searchable.scope, terms.map(questionAbout));
  const drafts = terms.map((term, n) => {
    const options = optionsFor(term, relatives[n] ?? []);
    const asTyped = anyOf(queriesOf([...options.same, ...options.split, ...options.stems]));
    return { term, ...options, asTyped, isCommon: total(options.same).uses >= SURELY_SEEN };
  });

  const doubtful = unknownAtFirst ? [] : drafts.filter(({ isCommon }) => !isCommon);
  const seenAsTyped = await seenAmong(
    ctx,
    searchable,
    doubtful.map(({ asTyped }) => asTyped),
  );
  const unknown = drafts.filter(
    ({ isCommon, asTyped }, n) => unknownAtFirst?.includes(n) ?? !(isCommon || seenAsTyped.has(asTyped)),
  );
  const seen = await seenAmong(
    ctx,
    searchable,
    unknown
      .filter(({ term }) => isSpelt(term.text))
      .slice(0, MOST_CORRECTED_TERMS)
      .flatMap(({ cousins, starts, ends, mistakes }) => [
        anyOf(queriesOf(cousins)),
        anyOf(queriesOf(starts)),
        anyOf(queriesOf(ends)),
        ...mistakes.map(({ word }) => quoted(word)),
      ]),
  );
  const ifSeen = (options: Option[]) => (seen.has(anyOf(queriesOf(options))) ? options : []);

  return drafts.map((draft): Meaning => {
    const { term, same, split, stems, cousins, starts, ends, mistakes } = draft;
    const written = [quoted(term.text), ...queriesOf([...same, ...split])];
    if (!unknown.includes(draft)) {
      const loose = term.telling ? queriesOf([...starts, ...ends]) : [];
      const counts = total(distinct([...same, ...stems]).concat(same.length ? [] : split));
      return {
        ...term,
        ...counts,
        same: written,
        akin: queriesOf([...stems, ...cousins]),
        loose,
        unknown: false,
      };
    }
    const visible = mistakes.filter(({ word }) => seen.has(quoted(word))).slice(0, MOST_CORRECTIONS);
    const [best] = visible;
    const likely = visible.filter(({ distance }) => best && Math.ceil(distance) === Math.ceil(best.distance));
    const completions = ifSeen(starts);
    const formsOfAll = (words: Relative[]) => words.flatMap(({ word }) => formsOf(word).map(quoted));
    return {
      ...term,
      ...total([...completions, ...ifSeen(cousins), ...ifSeen(ends), ...likely.map(toOption)]),
      same: [...written, ...formsOfAll(completions.length ? [] : likely.slice(0, 1))],
      akin: [...queriesOf([...completions, ...ifSeen(cousins)]), ...formsOfAll(likely)],
      loose: [...queriesOf(ifSeen(ends)), ...formsOfAll(visible)],
      unknown: true,
      correction: completions.length ? undefined : best?.word,
    };
  });
}

/** The search as it was understood, if a spelling was corrected. */
export const correctedText = (meanings: Meaning[]): string | undefined =>
  meanings.some(({ correction }) => correction)
    ? meanings
        .map(({ gap, text, correction }) => gap + (correction ?? text))
        .join('')
        .trim()
    : undefined;

/* Decides what each typed term stands for, from the words that the searcher can see. */
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { formsOf } from './forms';
import { optionsFor, queriesOf, queryOf, questionAbout, toOption, total, type Option } from './options';
import type { Scope } from './tables';
import { termsOf, type Term } from './terms';
import { relativesOf, type Count } from './vocabulary';
import { quoted } from './words';

export interface Meaning extends Term, Count {
  /** `tsquery` parts for the term itself, for another form or a correction of it, and for a word that only contains it. */
  same: string[];
  akin: string[];
  loose: string[];
  looseUses: number;
  /** Nothing that the searcher can see has it as typed. */
  unknown: boolean;
  correction?: string;
}

export interface Searchable {
  scope: Scope;
  /** Selects the rows that match a `tsquery`. */
  matching(query: SQL): SQL;
  /** The same among the newest few rows, where a common word is found sooner than through its index. */
  matchingLately?(query: SQL): SQL;
  /** Whether the searcher may see a row that `matching` selected. */
  visible: SQL;
}

const MOST_CORRECTED_TERMS = 8;
/** Words in so many rows are taken as seen without a look, unless they would be shown as a correction. */
const SURELY_SEEN = 1000;
/** A shorter start of a word is taken for just that, and not also for a mistake. */
const SHORTEST_DOUBTED_START = 4;

const isCommon = (options: Option[]) => total(options).uses >= SURELY_SEEN;

/** The queries of those groups of options that match something the searcher can see. */
async function seenAmong(
  ctx: Context,
  { matching, matchingLately, visible }: Searchable,
  groups: Option[][],
) {
  const asked = new Map(groups.filter(({ length }) => length > 0).map((group) => [queryOf(group), group]));
  if (asked.size === 0) return new Set<string>();
  // Planned apart, or the planner would expect an early match and read every row for a word that is hidden.
  const looks = [...asked].map(([query, group]) => {
    const ways = matchingLately && isCommon(group) ? [matchingLately, matching] : [matching];
    const found = sql.join(
      ways.map((way) => way(sql`${query}::tsquery`)),
      sql` union all `,
    );
    return sql`select ${query}::text as query where exists (
      with found as materialized (${found}) select from found where ${visible})`;
  });
  const { rows } = await ctx.db.execute<{ query: string }>(sql.join(looks, sql` union all `));
  return new Set(rows.map(({ query }) => query));
}

type Draft = ReturnType<typeof optionsFor> & { term: Term };

const writtenAs = ({ term, same, split }: Draft) => [quoted(term.text), ...queriesOf([...same, ...split])];
const without = (queries: string[], taken: string[]) => queries.filter((query) => !taken.includes(query));

function asTyped(draft: Draft): Meaning {
  const { term, same, split, stems, cousins, starts, ends } = draft;
  const akin = [...stems, ...cousins];
  const loose = term.telling ? [...starts, ...ends] : [];
  return {
    ...term,
    ...total([...same, ...akin, ...(same.length ? [] : split)]),
    same: writtenAs(draft),
    akin: without(queriesOf(akin), writtenAs(draft)),
    loose: queriesOf(loose),
    looseUses: total(loose).uses,
    unknown: false,
  };
}

function guessed(draft: Draft, mistakes: ReturnType<Draft['mistakes']>, seen: Set<string>): Meaning {
  const { term, halves, cousins, starts, ends } = draft;
  const ifSeen = (options: Option[]) => (isCommon(options) || seen.has(queryOf(options)) ? options : []);
  const completions = ifSeen(starts);
  const isStart = completions.length > 0;
  const visible = mistakes.filter(
    (mistake) =>
      seen.has(queryOf([toOption(mistake)])) && !(isStart && term.text.length < SHORTEST_DOUBTED_START),
  );
  const [best] = visible;
  const likely = visible.filter(({ distance }) => best && Math.ceil(distance) === Math.ceil(best.distance));
  const correction = isStart ? undefined : best?.word;
  const akin = [...completions, ...ifSeen(cousins), ...likely.map(toOption)];
  const loose = best ? visible.map(toOption) : [...ifSeen(ends), ...ifSeen(halves)];
  return {
    ...term,
    ...total(akin.length ? akin : loose),
    same: [...writtenAs(draft), ...(correction ? formsOf(correction).map(quoted) : [])],
    akin: queriesOf(akin),
    loose: without(queriesOf(loose), queriesOf(akin)),
    looseUses: total(loose).uses,
    unknown: true,
    correction,
  };
}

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
  const drafts = terms.map((term, n) => ({ term, ...optionsFor(term, relatives[n] ?? []) }));

  const proofOf = ({ same, split, stems }: Draft) => [...same, ...split, ...stems];
  const doubtful = unknownAtFirst ? [] : drafts.filter(({ same }) => !isCommon(same));
  const proven = await seenAmong(ctx, searchable, doubtful.map(proofOf));
  const unknown = unknownAtFirst
    ? drafts.filter((_, n) => unknownAtFirst.includes(n))
    : doubtful.filter((draft) => !proven.has(queryOf(proofOf(draft))));

  const guessable = unknown.filter(({ term }) => !/^\d/.test(term.text)).slice(0, MOST_CORRECTED_TERMS);
  const mistakes = new Map(guessable.map((draft) => [draft, draft.mistakes()]));
  const seen = await seenAmong(ctx, searchable, [
    ...guessable
      .flatMap(({ cousins, starts, ends, halves }) => [cousins, starts, ends, halves])
      .filter((options) => !isCommon(options)),
    ...[...mistakes.values()].flat().map((mistake) => [toOption(mistake)]),
  ]);
  return drafts.map((draft) =>
    unknown.includes(draft) ? guessed(draft, mistakes.get(draft) ?? [], seen) : asTyped(draft),
  );
}

/** The search as it was understood, if a spelling was corrected. */
export const correctedText = (meanings: Meaning[]): string | undefined =>
  meanings.some(({ correction }) => correction)
    ? meanings
        .map(({ gap, text, correction }) => gap + (correction ?? text))
        .join('')
        .trim()
    : undefined;

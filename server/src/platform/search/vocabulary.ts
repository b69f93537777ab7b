import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { spellingKeys } from './forms';
import { searchWords, type Scope } from './tables';
import { wordsIn } from './words';

/** The search columns of a row. They are null until it has been indexed. */
export interface Indexed {
  words: string | null;
  titleWords?: string | null;
}

export interface Count {
  uses: number;
  titleUses: number;
}

export async function addToVocabulary(ctx: Context, scope: Scope, changes: (Count & { word: string })[]) {
  if (changes.length === 0) return;
  const rows = changes.map((change) => ({ ...change, keys: spellingKeys(change.word) }));
  // In one order, so that two writers never wait for each other.
  const { rows: unused } = await ctx.db.execute<{ word: string }>(sql`
    with counted as (
      insert into ${searchWords} as known (scope, word, uses, title_uses, spelling_keys)
      select ${scope}, word, uses, "titleUses", keys
      from json_to_recordset(${JSON.stringify(rows)}::text::json) r (word text, uses int, "titleUses" int, keys text[])
      order by word
      on conflict (scope, word) do update
        set uses = known.uses + excluded.uses, title_uses = known.title_uses + excluded.title_uses
      returning word, uses)
    select word from counted where uses <= 0`);
  if (unused.length === 0) return;
  const words = sql`(select json_array_elements_text(${JSON.stringify(unused.map(({ word }) => word))}::text::json))`;
  await ctx.db.delete(searchWords).where(and(eq(searchWords.scope, scope), inArray(searchWords.word, words)));
}

/** Call it last in the transaction that changes the rows, since others who use a word wait until that commits. */
export function recountWords(ctx: Context, scope: Scope, before: Indexed[], after: Indexed[]): Promise<void> {
  const changes = new Map<string, Count & { word: string }>();
  function count({ words, titleWords }: Indexed, step: number) {
    const inTitle = wordsIn(titleWords);
    for (const word of wordsIn(words)) {
      const { uses = 0, titleUses = 0 } = changes.get(word) ?? {};
      changes.set(word, { word, uses: uses + step, titleUses: titleUses + (inTitle.has(word) ? step : 0) });
    }
  }
  for (const row of before) count(row, -1);
  for (const row of after) count(row, 1);
  const changed = [...changes.values()].filter(({ uses, titleUses }) => uses !== 0 || titleUses !== 0);
  return addToVocabulary(ctx, scope, changed);
}

export interface Question {
  word: string;
  /** Other words to count, such as its plural. */
  others: string[];
  /** Whether to look for words that start or end with it, or look like it. */
  widely: boolean;
}

export interface Relative extends Count {
  word: string;
  relation: 'asked' | 'english' | 'spanish' | 'start' | 'end' | 'spelling';
  /** The uses of all words in this relation, listed or not. */
  allUses: number;
}

const MOST_RELATIVES = 10;
const MOST_ENDINGS = 5;
const MOST_SPELLINGS = 200;
const SHORTEST_ENDING = 4;

const startsWith = (text: string, start: string) =>
  sql.raw(`${text} ~>~ ${start} and ${text} ~<~ (${start} || chr(1114111))`);
const sharesStem = (language: string) =>
  sql.raw(`${language}_stem = (ts_lexize('${language}_stem', typed))[1]`);

const RELATIONS = [
  ['asked', sql`word = any (others)`, MOST_SPELLINGS],
  ['english', sharesStem('english'), MOST_RELATIVES],
  ['spanish', sharesStem('spanish'), MOST_RELATIVES],
  ['start', sql`widely and ${startsWith('word', 'typed')}`, MOST_RELATIVES],
  [
    'end',
    sql`widely and length(typed) >= ${SHORTEST_ENDING} and ${startsWith('reverse(word)', 'reverse(typed)')}`,
    MOST_ENDINGS,
  ],
  ['spelling', sql`cardinality(keys) > 0 and spelling_keys && keys`, MOST_SPELLINGS],
] as const;

/** For each question, the known words that may be meant, the most used first. Some may be hidden from the searcher. */
export async function relativesOf(ctx: Context, scope: Scope, questions: Question[]): Promise<Relative[][]> {
  const asked = questions.map(({ word, others, widely }, n) => {
    return { n, typed: word, others, widely, keys: widely ? spellingKeys(word) : [] };
  });
  // `|| ''` keeps the planner from reading a whole scope through the primary key.
  const lookups = RELATIONS.map(
    ([relation, condition, most]) => sql`(
      select ${relation}::text as relation, word, uses, title_uses as "titleUses", (sum(uses) over ())::int as "allUses"
      from ${searchWords} where ${relation === 'asked' ? sql`scope` : sql`scope || ''`} = ${scope} and ${condition}
      order by uses desc, word limit ${most})`,
  );
  const { rows } = await ctx.db.execute<{ relatives: Relative[] }>(sql`
    select (select coalesce(json_agg(found), '[]') from (${sql.join(lookups, sql` union all `)}) found) as relatives
    from json_to_recordset(${JSON.stringify(asked)}::text::json) q (n int, typed text, others text[], widely boolean, keys text[])
    order by n`);
  return rows.map(({ relatives }) => relatives);
}

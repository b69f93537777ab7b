import {
  fold,
  interestName,
  LANGUAGES,
  professionName,
  starterInterestKeys,
  townName,
  type Language,
} from '@marketplace/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import {
  allOf,
  anyOf,
  correctedText,
  indexBacklog,
  interpret,
  quoted,
  recountWords,
  termsOf,
  vectorOf,
  type Context,
} from '../../platform';
import { users, type User } from './tables';

const MAX_KEY_LENGTH = 200;

/** Short enough for an index entry, however far folding has expanded the text. */
export const tagKey = (tag: string) => [...fold(tag)].slice(0, MAX_KEY_LENGTH).join('');

// The marks keep the filters' terms apart from plain words, so that one index serves them all.
const professionMark = (word: string) => quoted(`@${word}`);
const interestMark = (tag: string) =>
  quoted(`#${starterInterestKeys([tag])[0] ?? tagKey(tag).replaceAll(' ', '_')}`);

/** A profile is shown in the searcher's language, so it is found by its words in each. */
const inEveryLanguage = <Named>(named: Named, nameIn: (named: Named, language: Language) => string) => [
  ...new Set(LANGUAGES.map((language) => nameIn(named, language))),
];

type Profile = Pick<User, 'displayName' | 'profession' | 'interests' | 'city' | 'cityId'>;

/** The value of `users.words` for a profile. */
export function wordsOfProfile({ displayName, profession, interests, city, cityId }: Profile): string {
  const professions = inEveryLanguage(profession, professionName);
  const interestNames = interests.flatMap((interest) => inEveryLanguage(interest, interestName));
  return [
    vectorOf(displayName, ...professions, ...interestNames, ...inEveryLanguage({ city, cityId }, townName)),
    ...professions.flatMap(termsOf).map(({ text }) => professionMark(text)),
    ...interests.map(interestMark),
  ].join(' ');
}

async function indexSome(ctx: Context, which: SQL | undefined, count: number) {
  const members = await ctx.db
    .select()
    .from(users)
    .where(and(isNull(users.words), which))
    .limit(count)
    .for('no key update', { skipLocked: true });
  const indexed = members.map((member) => ({ id: member.id, words: wordsOfProfile(member) }));
  await ctx.db
    .update(users)
    .set({ words: sql`r.words` })
    .from(sql`json_to_recordset(${JSON.stringify(indexed)}::text::json) r (id uuid, words tsvector)`)
    .where(eq(users.id, sql`r.id`));
  return indexed;
}

export const indexMigratedMembers = (root: Context) =>
  indexBacklog(root, 'members', (ctx, count) => indexSome(ctx, undefined, count));

/** For a member who was made with a name. Others are indexed when they save a profile. */
export const indexNewMember = async (ctx: Context, memberId: string) =>
  recountWords(ctx, 'members', [], await indexSome(ctx, eq(users.id, memberId), 1));

interface MemberSearch {
  /** Each word is, or starts, a word of the name, profession, interests or city. */
  q?: string;
  /** Each word is a word of the profession, so `designer` finds a graphic designer. */
  profession?: string;
  /** One whole interest. A starter interest matches in either language. */
  interest?: string;
}

/**
 * An index-backed condition on `users`, or none if nothing was typed. A spelling is corrected only to a word of
 * a member who is `visible`.
 */
export async function searchMembers(
  ctx: Context,
  { q = '', profession = '', interest = '' }: MemberSearch,
  visible: SQL = sql`true`,
): Promise<{ matches?: SQL; correctedTo?: string }> {
  const matching = (query: SQL) =>
    sql`select ${visible} as visible from ${users} where ${users.words} @@ ${query}`;
  const meanings = q ? await interpret(ctx, { scope: 'members', matching, visible: sql`visible` }, q) : [];
  const filters = [
    q && meanings.map(({ text, same, akin }) => anyOf([...same, ...akin, `${quoted(text)}:*`])),
    profession && termsOf(profession).map(({ forms }) => anyOf(forms.map(professionMark))),
    interest && [interestMark(interest)],
  ].filter((terms) => terms !== '');
  if (filters.length === 0) return {};
  if (filters.some((terms) => terms.length === 0)) return { matches: sql`false` };
  return {
    matches: sql`${users.words} @@ ${allOf(filters.flat())}::tsquery`,
    correctedTo: correctedText(meanings),
  };
}

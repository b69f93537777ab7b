import { fold, STARTER_PROFESSIONS, starterInterestKeys } from '@marketplace/contract';
import { sql, type SQL } from 'drizzle-orm';
import { users, type User } from './tables';

// Scripts written without spaces, and emoji, are searched one character at a time.
const STANDS_ALONE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{Extended_Pictographic}]/gu;
const WORD = /[\p{L}\p{M}\p{N}\p{Extended_Pictographic}]{1,60}/gu;
const MAX_KEY_LENGTH = 200;

const wordsOf = (text: string): string[] => fold(text).replace(STANDS_ALONE, ' $& ').match(WORD) ?? [];

/** Short enough for an index entry, however far folding has expanded the text. */
export const tagKey = (tag: string) => [...fold(tag)].slice(0, MAX_KEY_LENGTH).join('');

// The marks keep the filters' terms apart from plain words, so that one index serves them all.
const professionTerms = (profession: string) => wordsOf(profession).map((word) => `@${word}`);
const interestTerm = (tag: string) => `#${starterInterestKeys([tag])[0] ?? tagKey(tag).replaceAll(' ', '_')}`;

const STARTER_NAMES = new Map(
  STARTER_PROFESSIONS.map((wording) => Object.values(wording)).flatMap((names) =>
    names.map((name) => [fold(name), names]),
  ),
);
/** Suggestions are shown in the searcher's language, so a starter profession is found by every name. */
const namesOf = (profession: string) => STARTER_NAMES.get(fold(profession)) ?? [profession];

type Searchable = Pick<User, 'displayName' | 'profession' | 'interests' | 'city'>;

/** The value of `users.searchText` for a profile. */
export function searchTextOf({ displayName, profession, interests, city }: Searchable): string {
  const words = wordsOf([displayName, profession, ...interests, city].join(' '));
  return [
    ...new Set([...words, ...namesOf(profession).flatMap(professionTerms), ...interests.map(interestTerm)]),
  ].join(' ');
}

const quote = (term: string) => `'${term.replace(/['\\]/g, '\\$&')}'`;

interface MemberSearch {
  /** Each word starts a word of the name, profession, interests or city. */
  q?: string;
  /** Each word is a word of the profession, so `designer` finds a graphic designer. */
  profession?: string;
  /** One whole interest. A starter interest matches in either language. */
  interest?: string;
}

/** An index-backed condition on `users`, or none if nothing was typed. Case and accents make no difference. */
export function matchesMember({ q = '', profession = '', interest = '' }: MemberSearch): SQL | undefined {
  const filters = [
    q && wordsOf(q).map((word) => `${quote(word)}:*`),
    profession && professionTerms(profession).map(quote),
    interest && [quote(interestTerm(interest))],
  ].filter((terms) => terms !== '');
  if (filters.length === 0) return undefined;
  if (filters.some((terms) => terms.length === 0)) return sql`false`;
  return sql`${users.searchTerms} @@ ${filters.flat().join(' & ')}::tsquery`;
}

import {
  cleanTag,
  LANGUAGES,
  STARTER_INTERESTS,
  STARTER_PROFESSIONS,
  type Language,
  type Wording,
} from '@marketplace/contract';
import { and, desc, eq, inArray, like, lte, sql } from 'drizzle-orm';
import { escapeLike, type Context } from '../../platform';
import { tagKey } from './search';
import { isSharedTag, tags, type User } from './tables';

type Kind = typeof tags.$inferSelect.kind;
type Tagged = Pick<User, 'profession' | 'interests'>;

const MAX_SUGGESTIONS = 12;

const withKeys = (starters: readonly Wording[]) =>
  starters.map((wording) => ({ wording, keys: LANGUAGES.map((language) => tagKey(wording[language])) }));
const STARTERS = { professions: withKeys(STARTER_PROFESSIONS), interests: withKeys(STARTER_INTERESTS) };

const labelsOf = ({ profession, interests }: Tagged): Record<Kind, string[]> => ({
  professions: profession ? [profession] : [],
  interests,
});

function missingFrom(others: string[], labels: string[]) {
  const otherKeys = new Set(others.map(tagKey));
  return [...new Map(labels.map((label) => [tagKey(label), label]))].filter(([key]) => !otherKeys.has(key));
}

/** Keeps the counts true across a change of profile. Call with the member's row locked. */
export async function recountTags(ctx: Context, before: Tagged, after: Tagged): Promise<void> {
  const [had, has] = [labelsOf(before), labelsOf(after)];
  const changes = tags.kind.enumValues.flatMap((kind) => [
    ...missingFrom(had[kind], has[kind]).map(([key, label]) => ({ kind, key, label, members: 1 })),
    ...missingFrom(has[kind], had[kind]).map(([key, label]) => ({ kind, key, label, members: -1 })),
  ]);
  if (changes.length === 0) return;
  // One order for everyone, so that two members saving the same tags cannot deadlock.
  changes.sort((a, b) => (a.kind + a.key < b.kind + b.key ? -1 : 1));
  await ctx.db
    .insert(tags)
    .values(changes)
    .onConflictDoUpdate({
      target: [tags.kind, tags.key],
      set: { members: sql`${tags.members} + excluded.members` },
    });

  const dropped = changes.filter(({ members }) => members < 0).map(({ key }) => key);
  if (dropped.length === 0) return;
  await ctx.db
    .delete(tags)
    .where(and(inArray(tags.kind, tags.kind.enumValues), inArray(tags.key, dropped), lte(tags.members, 0)));
}

/** What members use most, then the starter list, where any word starts with what was typed. */
export async function suggestTags(ctx: Context, kind: Kind, typed: string, language: Language) {
  const start = ` ${tagKey(cleanTag(typed))}`;
  const used = await ctx.db
    .select({ key: tags.key, label: tags.label })
    .from(tags)
    .where(and(eq(tags.kind, kind), isSharedTag, like(sql`' ' || ${tags.key}`, `%${escapeLike(start)}%`)))
    .orderBy(desc(tags.members))
    .limit(MAX_SUGGESTIONS);

  const starters = STARTERS[kind];
  const labels = [
    ...used.map(
      ({ key, label }) => starters.find(({ keys }) => keys.includes(key))?.wording[language] ?? label,
    ),
    ...starters
      .map(({ wording }) => wording[language])
      .filter((label) => ` ${tagKey(label)}`.includes(start)),
  ];
  return [...new Set(labels)].slice(0, MAX_SUGGESTIONS);
}

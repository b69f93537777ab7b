/*
 * Reads the sections of a search in order of relevance, with bounded work. A section with few matches is ranked
 * whole. One with thousands is ranked a stretch of listings at a time, the newest stretch first.
 */
import { and, lte, sql, type SQL } from 'drizzle-orm';
import { singleRow, type Context } from '../../../platform';
import { age, listings } from '../tables';

/** The most matches that are ranked against each other, and how many a stretch is cut to hold. */
const MOST_RANKED = 1000;
const AIMED_AT = 150;
/** A stretch with too many matches is cut to this share. */
const SHRINK = 1 / 8;

/** A listing's place in the results. Its stretch is the listings after `from`, up to `to`. */
export interface Place {
  section: number;
  from: number;
  to: number;
  score: number;
  seq: number;
}

export interface Ranking {
  sections: { matches?: SQL; share: number }[];
  score: SQL;
  newest: number;
}

export const sellerIsVisible = sql`(select visible from users where users.id = owner_id)`;

type Hit = { id: string; score: number; seq: number };

async function rankStretch(
  ctx: Context,
  ranking: Ranking,
  stretch: Omit<Place, keyof Hit>,
  count: number,
  after?: Place,
) {
  const matches = and(
    ranking.sections[stretch.section]?.matches,
    stretch.from > 0
      ? sql`${age} >= ${-stretch.to} and ${age} < ${-stretch.from}`
      : lte(listings.seq, stretch.to),
  );
  // A stretch that has been begun may have gained matches since.
  const most = (after ? 2 : 1) * MOST_RANKED;
  // `matches` is planned apart from the limit, which would tempt the planner to read the table in hope of early luck.
  const { rows } = await ctx.db.execute<{ found: number; hits: Hit[] }>(sql`
    with matches as materialized (select id, seq, owner_id, title_words, words from ${listings} where ${matches}),
    taken as materialized (select * from matches limit ${most + 1}),
    counted as (select count(*)::int as found from taken),
    ranked as (select id, seq, owner_id, ${ranking.score} as score from taken listings where (select found from counted) <= ${most})
    select (select found from counted), coalesce(json_agg(page), '[]') as hits
    from (
      select id, score, seq from (select * from ranked order by score desc, seq desc offset 0) sorted
      where ${and(after && sql`(score, seq) < (${after.score}, ${after.seq})`, sellerIsVisible)} limit ${count}) page`);
  return singleRow(rows);
}

/** Up to `count` listings that follow `last`. */
export async function rank(ctx: Context, ranking: Ranking, count: number, last?: Place) {
  const ranked: (Place & Hit)[] = [];
  for (const [section, { matches, share }] of ranking.sections.entries()) {
    if (!matches || section < (last?.section ?? 0)) continue;
    let after = section === last?.section ? last : undefined;
    let to = after?.to ?? ranking.newest;
    let width = share * to <= MOST_RANKED ? to : AIMED_AT / share;
    while (to > 0 && ranked.length < count) {
      const stretch = { section, to, from: after?.from ?? Math.max(0, to - Math.ceil(width)) };
      const { found, hits } = await rankStretch(ctx, ranking, stretch, count - ranked.length, after);
      width = to - stretch.from;
      if (found > MOST_RANKED && !after) {
        width *= SHRINK;
        continue;
      }
      ranked.push(...hits.map((hit) => ({ ...stretch, ...hit })));
      width *= AIMED_AT / Math.max(found, 1);
      to = stretch.from;
      after = undefined;
    }
  }
  return ranked;
}

import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform';
import { standings, tallies, tallyChanges } from './tables';

export type Standing = typeof standings.$inferSelect;

/** Point events to a span. A rank reads at most this many standings, however many members are tied. */
export const SPAN = 1024;
/** The span that stands for all others of the same total. */
const WHOLE = sql.raw('-1');

const changeFor = ({ board, points, reachedBy, ranked }: Standing, members: number) =>
  ranked ? [{ board, points, span: Math.floor(reachedBy / SPAN), members }] : [];

export async function retally(ctx: Context, before: Standing[], after: Standing[]): Promise<void> {
  const changes = [
    ...before.flatMap((standing) => changeFor(standing, -1)),
    ...after.flatMap((standing) => changeFor(standing, 1)),
  ];
  if (changes.length > 0) await ctx.db.insert(tallyChanges).values(changes);
}

export function foldTallyChanges(outer: Context): Promise<void> {
  return outer.transaction(async ({ db }) => {
    await db.execute(sql`
      with folded as (delete from ${tallyChanges} returning *)
      insert into ${tallies} (board, points, span, members)
      select board, points, target, sum(members) from folded, unnest(array[span, ${WHOLE}]) target
      group by 1, 2, 3 order by 1, 2, 3
      on conflict (board, points, span) do update set members = tallies.members + excluded.members`);
    await db.delete(tallies).where(sql`members = 0`);
  });
}

const ownSpan = sql.raw(`(standings.reached_by / ${SPAN})::int`);

/** The rank of a row of `standings`: those with a higher total, and those who reached the same total sooner. */
export const rankOfStanding: SQL<number> = sql`(1
  + (select coalesce(sum(t.members), 0) from tallies t
     where t.board = standings.board and t.span < 0 and t.points > standings.points)
  + (select coalesce(sum(t.members), 0) from tallies t
     where t.board = standings.board and t.points = standings.points and t.span >= 0 and t.span < ${ownSpan})
  + (select coalesce(sum(c.members), 0) from tally_changes c
     where c.board = standings.board
       and (c.points > standings.points or c.points = standings.points and c.span < ${ownSpan}))
  + (select count(*) from standings s
     where s.ranked and s.board = standings.board and s.points = standings.points
       and s.reached_by >= ${ownSpan}::bigint * ${sql.raw(String(SPAN))} and s.reached_by < standings.reached_by)
  )::int`;

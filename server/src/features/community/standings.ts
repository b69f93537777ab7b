import { and, eq, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform';
import { ALL_TIME, FIRST_MONDAY_MS, WEEK_MS, weekOf } from './boards';
import { standings, tallies, tallyChanges, type pointEvents } from './tables';
import { foldTallyChanges, retally, SPAN } from './tallies';

type PointEventRow = typeof pointEvents.$inferSelect;

/** The member's row must be locked. */
export async function addToStandings(ctx: Context, event: PointEventRow, visible: boolean): Promise<void> {
  const { memberId } = event;
  const boards = [ALL_TIME, weekOf(event.at)];
  const before = await ctx.db
    .select()
    .from(standings)
    .where(and(eq(standings.memberId, memberId), inArray(standings.board, boards)));
  const after = boards.map((board) => {
    const points = (before.find((standing) => standing.board === board)?.points ?? 0) + event.points;
    return { board, memberId, points, reachedBy: event.id, ranked: visible && points > 0 };
  });
  await ctx.db
    .insert(standings)
    .values(after)
    .onConflictDoUpdate({
      target: [standings.memberId, standings.board],
      set: { points: sql`excluded.points`, reachedBy: event.id, ranked: sql`excluded.ranked` },
    });
  await retally(ctx, before, after);
}

/** A member who comes back takes the place that they had. The member's row must be locked. */
export async function showInStandings(ctx: Context, memberId: string, visible: boolean): Promise<void> {
  const after = await ctx.db
    .update(standings)
    .set({ ranked: visible })
    .where(and(eq(standings.memberId, memberId), gt(standings.points, 0), ne(standings.ranked, visible)))
    .returning();
  await retally(
    ctx,
    after.map((standing) => ({ ...standing, ranked: !visible })),
    after,
  );
}

export function forgetPastWeeks(outer: Context): Promise<void> {
  const thisWeek = weekOf(outer.clock.now());
  return outer.transaction(async ({ db }) => {
    for (const table of [standings, tallyChanges, tallies]) {
      await db.delete(table).where(and(gt(table.board, ALL_TIME), lt(table.board, thisWeek)));
    }
  });
}

/** Works the boards out afresh from `point_events`, for events that were loaded in bulk. */
export function rebuildStandings(outer: Context): Promise<void> {
  const week = weekOf(outer.clock.now());
  const monday = new Date(FIRST_MONDAY_MS + week * WEEK_MS).toISOString();
  return outer.transaction(async (ctx) => {
    await ctx.db.execute(sql`truncate standings, tally_changes, tallies`);
    await ctx.db.execute(sql`
      insert into standings (board, member_id, points, reached_by, ranked)
      select board, u.id, sum(e.points), max(e.id), u.visible and sum(e.points) > 0
      from point_events e
      join users u on u.id = e.member_id
      join unnest(array[${ALL_TIME}, ${week}]::int[]) board on board = ${ALL_TIME} or e.at >= ${monday}
      where e.points <> 0
      group by board, u.id`);
    await ctx.db.execute(sql`
      insert into tally_changes (board, points, span, members)
      select board, points, reached_by / ${SPAN}, count(*) from standings where ranked group by 1, 2, 3`);
    await foldTallyChanges(ctx);
  });
}

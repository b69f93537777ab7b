import { eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { preparedQuery, type Context } from '../../../platform';
import { adHides, adReports, adSpentTokens } from '../tables';
import type { PooledAd } from './pool';

const history = preparedQuery('ad_history', (db) => {
  const memberId = sql.placeholder('memberId');
  const turnedDown = (table: typeof adHides | typeof adReports) =>
    db
      .select({ adId: table.adId, viewedOn: sql<string | null>`null::text` })
      .from(table)
      .where(eq(table.memberId, memberId));
  const viewed = db
    .select({ adId: adSpentTokens.adId, viewedOn: sql<string | null>`${adSpentTokens.day}::text` })
    .from(adSpentTokens)
    .where(sql`${adSpentTokens.memberId} = ${memberId}`);
  return unionAll(turnedDown(adHides), turnedDown(adReports), viewed);
});

/** `held` are the ads on the member's device whose views may still come. */
export async function readMemberHistory(ctx: Context, memberId: string, held: string[] = []) {
  const rows = await history(ctx.db, {}).execute({ memberId });
  const turnedDown = new Set<string>();
  const viewedOn = new Map<string, string[]>();
  for (const row of rows) {
    if (row.viewedOn === null) turnedDown.add(row.adId);
    else if (viewedOn.has(row.adId)) viewedOn.get(row.adId)?.push(row.viewedOn);
    else viewedOn.set(row.adId, [row.viewedOn]);
  }
  return {
    bannersOn: (day: string) => rows.filter((row) => row.viewedOn === day).length + held.length,
    /** How many more slots an ad may fill for this member: none once hidden or reported. */
    roomFor({ id, today, memberDailyCap, turn, totalViews }: PooledAd): number {
      if (turnedDown.size > 0 && turnedDown.has(id)) return 0;
      if (memberDailyCap === Infinity) return Infinity;
      const views = viewedOn.get(id)?.filter((day) => day === today).length ?? 0;
      const room = Math.min(memberDailyCap - views, turn ? turn.allowed - totalViews : Infinity);
      return held.includes(id) ? room - held.filter((other) => other === id).length : room;
    },
  };
}

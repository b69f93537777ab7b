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

/** Gives how many more times today an ad may be shown to the member: none once hidden or reported. */
export async function readAllowance(ctx: Context, memberId: string, held: string[] = []) {
  const turnedDown = new Set<string>();
  const viewedOn = new Map<string, string[]>();
  for (const row of await history(ctx.db, {}).execute({ memberId })) {
    if (row.viewedOn === null) turnedDown.add(row.adId);
    else viewedOn.set(row.adId, [...(viewedOn.get(row.adId) ?? []), row.viewedOn]);
  }
  return ({ id, today, memberDailyCap }: PooledAd) => {
    if (turnedDown.has(id)) return 0;
    if (memberDailyCap === Infinity) return Infinity;
    const views = viewedOn.get(id)?.filter((day) => day === today).length ?? 0;
    return memberDailyCap - views - held.filter((other) => other === id).length;
  };
}

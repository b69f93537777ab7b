import { AD_REACH_DAYS, AD_TOKEN_LIFE_MS } from '@marketplace/contract';
import { eq, lt } from 'drizzle-orm';
import { DAY, HOUR, MINUTE, type Context, type Sweep } from '../../../platform';
import { adDepths, adHides, adReports, adSpentTokens, adTraffic, adViewers } from '../tables';
import { hourOf, TRAFFIC_KEPT_MS } from './traffic';

/** Until no token can add a view to the same local day, which lasts 25 hours at most. */
const SPENT_TOKEN_KEPT_MS = AD_TOKEN_LIFE_MS + 25 * HOUR;
const VIEWER_KEPT_MS = AD_REACH_DAYS * DAY;

export const forgetOldViews: Sweep = {
  name: 'forget ad views',
  everyMs: 5 * MINUTE,
  async run({ db, clock }) {
    await db.delete(adSpentTokens).where(lt(adSpentTokens.viewedAt, clock.after(-SPENT_TOKEN_KEPT_MS)));
    await db.delete(adViewers).where(lt(adViewers.seenAt, clock.after(-VIEWER_KEPT_MS)));
    for (const table of [adTraffic, adDepths]) {
      await db.delete(table).where(lt(table.hour, hourOf(clock.after(-TRAFFIC_KEPT_MS))));
    }
  },
};

/** The figures stay, since they name nobody. */
export async function forgetMember(ctx: Context, memberId: string): Promise<void> {
  for (const table of [adSpentTokens, adViewers, adHides, adReports]) {
    await ctx.db.delete(table).where(eq(table.memberId, memberId));
  }
}

import { AD_TOKEN_LIFE_MS } from '@marketplace/contract';
import { eq, lt } from 'drizzle-orm';
import { DAY, HOUR, MINUTE, type Context, type Sweep } from '../../../platform';
import { adHides, adReports, adSpentTokens, adViewers } from '../tables';

/** Until no token can add a view to the same local day, which lasts 25 hours at most. */
const SPENT_TOKEN_KEPT_MS = AD_TOKEN_LIFE_MS + 25 * HOUR;
/** Reach is exact for any range of up to a quarter of a year. */
const VIEWER_KEPT_MS = 92 * DAY;

export const forgetOldViews: Sweep = {
  name: 'forget ad views',
  everyMs: 5 * MINUTE,
  async run({ db, clock }) {
    await db.delete(adSpentTokens).where(lt(adSpentTokens.viewedAt, clock.after(-SPENT_TOKEN_KEPT_MS)));
    await db.delete(adViewers).where(lt(adViewers.seenAt, clock.after(-VIEWER_KEPT_MS)));
  },
};

/** The figures stay, since they name nobody. */
export async function forgetMember(ctx: Context, { memberId }: { memberId: string }): Promise<void> {
  for (const table of [adSpentTokens, adViewers, adHides, adReports]) {
    await ctx.db.delete(table).where(eq(table.memberId, memberId));
  }
}

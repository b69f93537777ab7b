import { adRunsUntil, adScheduleGap, type AdsChangedFrame } from '@marketplace/contract';
import { and, eq, inArray, not } from 'drizzle-orm';
import { SECOND, sendFrames, type Context, type Sweep } from '../../../platform';
import { isCurrent } from '../manage/versions';
import { adCampaigns, adVersions } from '../tables';
import { LONGEST_SHOWING_MS } from './pool';
import { targetGone } from './targets';

/** Has every device ask whether its banners may stay. It names no ad, and devices that hold none do nothing. */
export const recallBanners = (ctx: Context) =>
  sendFrames<AdsChangedFrame>(ctx, [{ to: 'everyone', frame: { type: 'adsChanged' } }]);

const isLive = eq(adCampaigns.state, 'live');

/** Those of the versions that may still be shown, and for how long. */
export async function checkBanners(ctx: Context, versionIds: string[]) {
  const now = ctx.clock.now();
  const rows = await ctx.db
    .select({ versionId: adVersions.id, ad: adCampaigns })
    .from(adVersions)
    .innerJoin(adCampaigns, eq(adCampaigns.id, adVersions.adId))
    .where(and(inArray(adVersions.id, versionIds), isCurrent, isLive, not(targetGone(now))));
  return rows
    .filter(({ ad }) => !adScheduleGap(ad, now))
    .map(({ versionId, ad }) => ({
      versionId,
      showForMs: adRunsUntil(ad, now, ctx.clock.after(LONGEST_SHOWING_MS)).getTime() - now.getTime(),
    }));
}

/** A listing or profile goes away in many ways, none of which knows of ads, so this looks for the result. */
export function recallForGoneTargets(): Sweep {
  let known = new Set<string>();
  return {
    name: 'recall ads whose target is gone',
    everyMs: 5 * SECOND,
    async run(ctx) {
      const gone = await ctx.db
        .select({ id: adCampaigns.id })
        .from(adCampaigns)
        .where(and(isLive, targetGone(ctx.clock.now())));
      if (gone.some(({ id }) => !known.has(id))) await recallBanners(ctx);
      known = new Set(gone.map(({ id }) => id));
    },
  };
}

import { adDay } from '@marketplace/contract';
import { eq, sql } from 'drizzle-orm';
import { orNotFound, type Context } from '../../../platform';
import { adCampaigns, adVersions } from '../tables';
import { addFigures } from './figures';
import { recordReach } from './reach';
import { addTraffic, hourOf } from './traffic';

/** What one member did with one ad on one day. */
export interface PastViews {
  memberId: string;
  adId: string;
  at: Date;
  served: number;
  views: number;
  clicks: number;
}

/** For the demo: writes a history, oldest first, as counting would have left it. No token or cap is checked. */
export async function addPastViews(ctx: Context, history: PastViews[]): Promise<void> {
  const ads = await ctx.db.select().from(adCampaigns);
  const versions = await ctx.db.select().from(adVersions).orderBy(adVersions.position);
  const rows = history.map(({ at, ...counts }, index) => {
    const ad = orNotFound(ads.find(({ id }) => id === counts.adId));
    const own = versions.filter(({ adId }) => adId === ad.id);
    return { counts: { ...counts, versionId: own[index % own.length]?.id }, ad, day: adDay(at, ad.timeZone) };
  });
  await addFigures(
    ctx,
    rows.map(({ counts, day }) => ({ ...counts, day })),
  );
  const anyone = { category: '', listingType: '', interests: '', place: '' };
  await addTraffic(
    ctx,
    history.map(({ at, served, views }) => ({
      ...anyone,
      hour: hourOf(at),
      slots: served,
      filled: served,
      views,
    })),
  );
  for (const memberId of new Set(history.map((row) => row.memberId))) {
    const seen = rows.filter(({ counts }) => counts.memberId === memberId && counts.views > 0);
    await recordReach(ctx, memberId, seen);
  }
  for (const { id } of ads) {
    const views = history.reduce((sum, row) => sum + (row.adId === id ? row.views : 0), 0);
    await ctx.db
      .update(adCampaigns)
      .set({ totalViews: sql`${adCampaigns.totalViews} + ${views}` })
      .where(eq(adCampaigns.id, id));
  }
}

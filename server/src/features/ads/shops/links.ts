import { randomBytes } from 'node:crypto';
import { AD_REPORT_PAGE, fold } from '@marketplace/contract';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { orNotFound, type Context } from '../../../platform';
import { adCampaigns, adReportLinks, type AdCampaignRow } from '../tables';

const ofAdvertiser = (key: string) => eq(adReportLinks.advertiserKey, key);

export const publishedBy = (key: string) =>
  sql`${eq(adCampaigns.advertiserKey, key)} and ${isNotNull(adCampaigns.publishedAt)}`;

/** An advertiser's ads that were ever published, oldest first. */
export const publishedAds = (ctx: Context, key: string) =>
  ctx.db.select().from(adCampaigns).where(publishedBy(key)).orderBy(adCampaigns.createdAt, adCampaigns.id);

export const hasOtherAds = async (ctx: Context, key: string, adId: string) =>
  (await ctx.db.$count(adCampaigns, and(publishedBy(key), ne(adCampaigns.id, adId)))) > 0;

export async function readReportLink(ctx: Context, name: string) {
  const [link] = await ctx.db
    .select()
    .from(adReportLinks)
    .where(ofAdvertiser(fold(name)));
  return { path: link ? `${AD_REPORT_PAGE}/${link.secret}` : null };
}

export async function createReportLink(ctx: Context, name: string) {
  const { advertiserKey } = orNotFound((await publishedAds(ctx, fold(name)))[0]);
  await ctx.db
    .insert(adReportLinks)
    .values({ advertiserKey, secret: randomBytes(18).toString('hex'), createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  return readReportLink(ctx, name);
}

export async function revokeReportLink(ctx: Context, key: string): Promise<void> {
  await ctx.db.delete(adReportLinks).where(ofAdvertiser(key));
}

/** A link follows its name's last ad to a new name. If another shop has that name, the link ends. */
export async function moveReportLink(ctx: Context, ad: AdCampaignRow, advertiserKey: string): Promise<void> {
  if (await hasOtherAds(ctx, ad.advertiserKey, ad.id)) return;
  if (await hasOtherAds(ctx, advertiserKey, ad.id)) return revokeReportLink(ctx, ad.advertiserKey);
  await ctx.db.update(adReportLinks).set({ advertiserKey }).where(ofAdvertiser(ad.advertiserKey));
}

/** The ads that a link shows: none once it is revoked. */
export async function adsOfLink(ctx: Context, secret: string) {
  const [link] = await ctx.db.select().from(adReportLinks).where(eq(adReportLinks.secret, secret));
  return link ? publishedAds(ctx, link.advertiserKey) : [];
}

import { id, type PageQuery } from '@marketplace/contract';
import { and, count, eq, gt, isNotNull, like, sql, sum } from 'drizzle-orm';
import { readCursor, toPage, type Context } from '../../../platform';
import { adCampaigns } from '../tables';
import { containing } from './views';

const { advertiser, advertiserKey, createdAt } = adCampaigns;

/** Each advertiser is spelt as on its first ad, whose id is also the cursor, since a name may be too long for one. */
export async function listAdvertisers(ctx: Context, { q, cursor, limit }: PageQuery & { q?: string }) {
  const lastAdId = readCursor(cursor, id);
  const after =
    lastAdId === undefined
      ? undefined
      : gt(
          advertiserKey,
          ctx.db.select({ advertiserKey }).from(adCampaigns).where(eq(adCampaigns.id, lastAdId)),
        );
  const rows = await ctx.db
    .select({
      name: sql<string>`(array_agg(${advertiser} order by ${createdAt}, ${adCampaigns.id}))[1]`,
      firstAdId: sql<string>`(array_agg(${adCampaigns.id} order by ${createdAt}, ${adCampaigns.id}))[1]`,
      ads: count(),
      views: sum(adCampaigns.totalViews).mapWith(Number),
    })
    .from(adCampaigns)
    .where(and(isNotNull(adCampaigns.publishedAt), q ? like(advertiserKey, containing(q)) : undefined, after))
    .groupBy(advertiserKey)
    .orderBy(advertiserKey)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.firstAdId,
    ({ firstAdId, ...summary }) => summary,
  );
}

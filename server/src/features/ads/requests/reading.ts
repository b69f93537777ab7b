import type { AdRequest, PageQuery } from '@marketplace/contract';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { orNotFound, pastCursor, toPage, type Context } from '../../../platform';
import { summaryColumns, toSummary, users } from '../../accounts';
import { lookOf } from '../manage/versions';
import { describeAds, selectAds } from '../manage/views';
import { adCampaigns, adRequests, type AdRequestRow } from '../tables';

const { id, adId, memberId, createdAt } = adRequests;

export const isWaiting = (ctx: Context) =>
  inArray(
    adId,
    ctx.db.select({ id: adCampaigns.id }).from(adCampaigns).where(eq(adCampaigns.state, 'draft')),
  );

export const countAdRequests = (ctx: Context) => ctx.db.$count(adRequests, isWaiting(ctx));

export const ownRequest = (ownerId: string, requestId: string) =>
  and(eq(id, requestId), eq(memberId, ownerId));

/** Gives the function that finds each request's ad. */
async function readAdsOf(ctx: Context, requests: AdRequestRow[]) {
  const ids = requests.map((request) => request.adId);
  const rows = await selectAds(ctx, inArray(adCampaigns.id, ids));
  const describe = await describeAds(ctx, rows);
  return (request: AdRequestRow) => {
    const row = orNotFound(rows.find(({ ad }) => ad.id === request.adId));
    return { ad: describe(row), published: row.ad.publishedAt !== null };
  };
}

async function describeRequests(ctx: Context, requests: AdRequestRow[]) {
  const adOf = await readAdsOf(ctx, requests);
  return (request: AdRequestRow): AdRequest => {
    const { ad, published } = adOf(request);
    const { advertiser } = request;
    return {
      ...request,
      answer: published ? 'approved' : ad.state === 'draft' ? 'waiting' : 'declined',
      banner: { advertiser, ...lookOf({ ...request, altText: advertiser }) },
      createdAt: request.createdAt.toISOString(),
      target: ad.target,
      run: published ? ad : null,
    };
  };
}

export const findRequest = async (ctx: Context, which: SQL | undefined) =>
  orNotFound((await ctx.db.select().from(adRequests).where(which))[0]);

export async function readRequest(ctx: Context, ownerId: string, requestId: string): Promise<AdRequest> {
  const request = await findRequest(ctx, ownRequest(ownerId, requestId));
  return (await describeRequests(ctx, [request]))(request);
}

export async function listOwnRequests(ctx: Context, ownerId: string, { cursor, limit }: PageQuery) {
  const rows = await ctx.db
    .select()
    .from(adRequests)
    .where(and(eq(memberId, ownerId), pastCursor(cursor, [createdAt, id], '<')))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt.getTime(), row.id], await describeRequests(ctx, rows));
}

export async function listWaitingRequests(ctx: Context, { cursor, limit }: PageQuery) {
  const rows = await ctx.db
    .select({ request: adRequests, member: summaryColumns(users) })
    .from(adRequests)
    .innerJoin(users, eq(users.id, memberId))
    .where(and(isWaiting(ctx), pastCursor(cursor, [createdAt, id], '>')))
    .orderBy(createdAt, id)
    .limit(limit + 1);
  const adOf = await readAdsOf(
    ctx,
    rows.map(({ request }) => request),
  );
  return toPage(
    rows,
    limit,
    ({ request }) => [request.createdAt.getTime(), request.id],
    ({ request, member }) => ({
      id: request.id,
      ad: adOf(request).ad,
      member: toSummary(member),
      note: request.note,
      createdAt: request.createdAt.toISOString(),
    }),
  );
}

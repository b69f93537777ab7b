import type { AdRequest, PageQuery } from '@marketplace/contract';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { orNotFound, singleRow, newestFirst, oldestFirst, readPage, type Context } from '../../../platform';
import { summaryColumns, toSummary, users } from '../../accounts';
import { lookOf } from '../manage/versions';
import { readAdsOf } from '../manage/views';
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

async function describeRequests(ctx: Context, requests: AdRequestRow[]) {
  const adOf = await readAdsOf(ctx, requests);
  return requests.map((request): AdRequest => {
    const ad = adOf(request);
    const { advertiser } = request;
    return {
      ...request,
      answer: ad.publishedAt ? 'approved' : ad.state === 'draft' ? 'waiting' : 'declined',
      banner: { advertiser, ...lookOf({ ...request, altText: advertiser }) },
      createdAt: request.createdAt.toISOString(),
      target: ad.target,
      run: ad.publishedAt ? ad : null,
    };
  });
}

export const findRequest = async (ctx: Context, which: SQL | undefined) =>
  orNotFound((await ctx.db.select().from(adRequests).where(which))[0]);

export async function readRequest(ctx: Context, ownerId: string, requestId: string): Promise<AdRequest> {
  const request = await findRequest(ctx, ownRequest(ownerId, requestId));
  return singleRow(await describeRequests(ctx, [request]));
}

export const listOwnRequests = (ctx: Context, ownerId: string, page: PageQuery) =>
  readPage(ctx.db.select().from(adRequests), page, {
    where: eq(memberId, ownerId),
    order: newestFirst(createdAt, id),
    keyOf: (row) => [row.createdAt, row.id],
    toItems: (rows) => describeRequests(ctx, rows),
  });

export function listWaitingRequests(ctx: Context, page: PageQuery) {
  const select = ctx.db
    .select({ id, adId, note: adRequests.note, createdAt, member: summaryColumns(users) })
    .from(adRequests)
    .innerJoin(users, eq(users.id, memberId));
  return readPage(select, page, {
    where: isWaiting(ctx),
    order: oldestFirst(createdAt, id),
    keyOf: (row) => [row.createdAt, row.id],
    toItems: async (rows) => {
      const adOf = await readAdsOf(ctx, rows);
      return rows.map((row) => ({
        ...row,
        ad: adOf(row),
        member: toSummary(row.member),
        createdAt: row.createdAt.toISOString(),
      }));
    },
  });
}

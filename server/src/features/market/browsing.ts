import {
  DEFAULT_PAGE_SIZE,
  LISTING_LIMITS,
  MAX_PAGE_SIZE,
  type Geo,
  type ListingCard,
  type ListingQuery,
  type Page,
  type PageQuery,
} from '@marketplace/contract';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import { z } from 'zod';
import {
  areaAround,
  cursorMoment,
  singleRow,
  readCursor,
  Refusal,
  refusals,
  toPage,
  type Context,
} from '../../platform';
import { users } from '../accounts';
import { lookUp, mayGiveUp, walk, type Shape } from './marketQuery';
import { listings } from './tables';
import { cardColumns, toCard } from './views';

const NEWEST = Number.MAX_SAFE_INTEGER;
/** Few, since each is a prepared statement of its own. */
const FETCH_SIZES = [DEFAULT_PAGE_SIZE, 50];

const seqKey = z.int().min(0);
/** When the first page was read, when the last card's promotion was bought if it has one, and that card's place. */
const marketKey = z.tuple([cursorMoment, cursorMoment.or(z.literal(false)), seqKey]);

export function areaOf(near: Geo | null, km: number) {
  if (!near) throw new Refusal(refusals.noPlace, 'km');
  return areaAround(near, km);
}

export async function browseListings(
  ctx: Context,
  viewerId: string,
  { cursor, limit, km, ...filters }: ListingQuery,
  near: Geo | null,
): Promise<Page<ListingCard>> {
  const now = ctx.clock.now();
  const [asOf, boughtAt, seq] = readCursor(cursor, marketKey) ?? [now, false, NEWEST];
  const shape: Shape = {
    ownerId: Boolean(filters.ownerId),
    category: Boolean(filters.category),
    type: Boolean(filters.type),
    currency: Boolean(filters.currency),
    km: Boolean(km),
    after: !cursor ? 'nothing' : boughtAt ? 'promoted' : 'others',
    rows: (FETCH_SIZES.find((size) => size >= limit) ?? MAX_PAGE_SIZE) + 1,
  };
  const values = {
    minPrice: 0,
    maxPrice: LISTING_LIMITS.price,
    ...filters,
    ...(km && areaOf(near, km)),
    viewerId,
    asOf: asOf.toISOString(),
    lastBoughtAt: boughtAt && boughtAt.toISOString(),
    lastSeq: seq,
    before: boughtAt ? NEWEST : seq,
  };
  const { rows } = singleRow(await walk(ctx.db, shape).execute(values));
  if (rows.length <= limit && mayGiveUp(shape)) {
    const before = rows.findLast((row) => row.boughtAt === null)?.seq ?? values.before;
    rows.push(...singleRow(await lookUp(ctx.db, shape).execute({ ...values, before })).rows);
  }
  return toPage(
    rows,
    limit,
    (row) => [asOf.getTime(), row.boughtAt !== null && Date.parse(row.boughtAt), row.seq],
    (row) => toCard(row, now, near),
  );
}

export async function listOwnListings(
  ctx: Context,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListingCard>> {
  const before = readCursor(cursor, seqKey) ?? NEWEST;
  const rows = await ctx.db
    .select(cardColumns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.ownerId, ownerId), ne(listings.status, 'deleted'), lt(listings.seq, before)))
    .orderBy(desc(listings.seq))
    .limit(limit + 1);
  const now = ctx.clock.now();
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    (row) => toCard(row, now, null),
  );
}

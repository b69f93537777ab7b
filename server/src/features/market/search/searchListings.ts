import {
  LISTING_LIMITS,
  type Geo,
  type ListingFilters,
  type ListingPage,
  type ListingQuery,
} from '@marketplace/contract';
import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import {
  codesIn,
  correctedText,
  cursorMoment,
  interpret,
  readCursor,
  singleRow,
  toPage,
  withinKm,
  type Context,
  type Searchable,
} from '../../../platform';
import { notBlocked, users } from '../../accounts';
import { areaOf } from '../browsing';
import { isActive, isFindable, listings, wasPromotedAt } from '../tables';
import { cardColumns, toCard } from '../views';
import { rank, sellerIsVisible } from './ranking';
import { scoreOf, sectionsOf, weightOf } from './relevance';

const whole = z.int().min(0);
const smallWhole = whole.max(1000);

/** What the first page decided, which later listings must not change, and the last card's place. */
const searchKey = z.tuple([
  z.object({ asOf: cursorMoment, newest: whole, weights: z.array(smallWhole), unknown: z.array(smallWhole) }),
  z
    .object({ section: smallWhole, from: whole, to: whole, score: z.int32(), seq: whole })
    .refine(({ from, to }) => from < to),
]);

const LATELY = sql.raw('500');
/** A guess at the share of listings in a category or a radius, which spares a first stretch that finds nothing. */
const PASSING_A_FILTER = 1 / 4;

const onOfferTo = (viewerId: string): Searchable => ({
  scope: 'listings',
  matching: (query) =>
    sql`select owner_id from ${listings} where ${isFindable} and ${listings.words} @@ ${query}`,
  matchingLately: (query) => sql`select owner_id
    from (select owner_id, words from ${listings} where ${isActive} order by seq desc limit ${LATELY}) newest
    where words @@ ${query}`,
  visible: sql`${notBlocked(viewerId, sql`owner_id`)} and ${sellerIsVisible}`,
});

function passes(
  { minPrice = 0, maxPrice = LISTING_LIMITS.price, km, ...filters }: ListingFilters,
  near: Geo | null,
) {
  const exact = ['ownerId', 'category', 'type', 'currency'] as const;
  return and(
    ...exact.map((name) => (filters[name] ? eq(listings[name], filters[name]) : undefined)),
    filters.currency ? between(listings.price, minPrice, maxPrice) : undefined,
    km ? withinKm(listings, areaOf(near, km)) : undefined,
  );
}

async function newestListing(ctx: Context): Promise<number> {
  const seq = sql`coalesce(max(${listings.seq}), 0)`.mapWith(Number);
  return singleRow(await ctx.db.select({ seq }).from(listings).where(isActive)).seq;
}

async function readCards(ctx: Context, ids: string[]) {
  const rows = await ctx.db
    .select(cardColumns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(inArray(listings.id, ids), isActive));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function searchListings(
  ctx: Context,
  viewerId: string,
  { q = '', cursor, limit, ...filters }: ListingQuery,
  near: Geo | null,
): Promise<ListingPage> {
  const now = ctx.clock.now();
  const filter = and(isFindable, notBlocked(viewerId, listings.ownerId), passes(filters, near));
  const [first, last] = readCursor(cursor, searchKey) ?? [];
  const meanings = await interpret(ctx, onOfferTo(viewerId), q, first?.unknown);
  if (meanings.length === 0) return { items: [], nextCursor: null };

  const { asOf, newest } = first ?? { asOf: now, newest: await newestListing(ctx) };
  const distinct = [...new Map(meanings.map((term) => [term.text, term])).values()];
  const terms = distinct.map((term, n) => ({ ...term, weight: first?.weights[n] ?? weightOf(term, newest) }));
  const passing = PASSING_A_FILTER ** [filters.category, filters.km].filter(Boolean).length;
  const wasPromoted = wasPromotedAt(asOf.toISOString());
  const sections = sectionsOf(terms, codesIn(meanings), newest).map(({ matches, promoted, ...section }) => ({
    ...section,
    share: section.share * passing,
    matches:
      matches &&
      and(
        matches,
        filter,
        promoted === undefined ? undefined : promoted ? wasPromoted : sql`${wasPromoted} is not true`,
      ),
  }));
  const hits = await rank(ctx, { sections, score: scoreOf(terms), newest }, limit + 1, last);

  const decided = {
    asOf: asOf.getTime(),
    newest,
    weights: terms.map(({ weight }) => weight),
    unknown: meanings.flatMap(({ unknown }, n) => (unknown ? [n] : [])),
  };
  const page = toPage(
    hits,
    limit,
    ({ id, ...place }) => [decided, place],
    (hit) => hit,
  );
  const cards = await readCards(
    ctx,
    page.items.map(({ id }) => id),
  );
  const items = page.items.flatMap(({ id, section }) => {
    const row = cards.get(id);
    return row ? [{ ...toCard(row, now, near), closeMatch: sections[section]?.close ?? false }] : [];
  });
  return { ...page, items, correctedTo: items.length ? correctedText(meanings) : undefined };
}

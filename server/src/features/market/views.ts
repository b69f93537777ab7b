import {
  shownDistanceKm,
  type Geo,
  type ListingCard,
  type ListingDetail,
  type ListingSummary,
} from '@marketplace/contract';
import { and, eq, ne, or } from 'drizzle-orm';
import { orNotFound, photoUrl, toPhoto, type Context } from '../../platform';
import { geoOf, notBlocked, seenByAdmins, summaryColumns, toSummary, users } from '../accounts';
import { isPaidBy } from './buyers';
import { marketRefusals } from './refusals';
import { listings, type Listing } from './tables';

/** The columns that `toListingSummary` needs. */
const listingSummaryColumns = {
  id: listings.id,
  title: listings.title,
  price: listings.price,
  currency: listings.currency,
  coverId: listings.coverId,
  status: listings.status,
  ownerId: listings.ownerId,
};

export const cardColumns = {
  ...listingSummaryColumns,
  seq: listings.seq,
  type: listings.type,
  category: listings.category,
  coverPlaceholder: listings.coverPlaceholder,
  promotedUntil: listings.promotedUntil,
  lat: listings.lat,
  lng: listings.lng,
  city: users.city,
  cityId: users.cityId,
};

type SummaryRow = Pick<Listing, keyof typeof listingSummaryColumns>;
type CardRow = Pick<
  Listing & { city: string; cityId: number | null },
  Exclude<keyof typeof cardColumns, 'promotedUntil'>
> & {
  promotedUntil: Date | string | null;
};

function ifStillAhead(moment: Date | string | null, now: Date): string | null {
  const date = moment && new Date(moment);
  return date && date.getTime() > now.getTime() ? date.toISOString() : null;
}

const toListingSummary = (row: SummaryRow): ListingSummary => ({
  id: row.id,
  title: row.title,
  price: row.price,
  currency: row.currency,
  thumbUrl: row.coverId && photoUrl(row.coverId, 'thumb'),
  status: row.status,
  ownerId: row.ownerId,
});

export const toCard = (row: CardRow, now: Date, near: Geo | null): ListingCard =>
  Object.assign(toListingSummary(row), {
    type: row.type,
    category: row.category,
    placeholder: row.coverPlaceholder,
    promotedUntil: ifStillAhead(row.promotedUntil, now),
    city: row.city,
    cityId: row.cityId,
    distanceKm: shownDistanceKm(near, geoOf(row)),
  });

/** A paused listing is open only to those who paid for it. A hold, a hidden seller or a block closes it to all but admins. */
export async function readListing(
  ctx: Context,
  viewerId: string,
  id: string,
  near: Geo | null = null,
  isAdmin = false,
): Promise<ListingDetail> {
  const openToViewer = and(
    or(ne(listings.status, 'paused'), isPaidBy(viewerId)),
    isAdmin
      ? seenByAdmins
      : and(ne(listings.status, 'held'), eq(users.visible, true), notBlocked(viewerId, listings.ownerId)),
  );
  const [row] = await ctx.db
    .select({
      ...cardColumns,
      description: listings.description,
      photos: listings.photos,
      createdAt: listings.createdAt,
      seller: { ...summaryColumns(users), profession: users.profession, points: users.points },
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        eq(listings.id, id),
        ne(listings.status, 'deleted'),
        or(eq(listings.ownerId, viewerId), openToViewer),
      ),
    );
  const { description, photos, createdAt, seller, ...card } = orNotFound(row, marketRefusals.gone);
  const gallery = photos.map(toPhoto);
  return {
    ...toCard(card, ctx.clock.now(), near),
    description,
    photos: gallery.map(({ url }) => url),
    gallery,
    seller: { ...toSummary(seller), profession: seller.profession, points: seller.points },
    createdAt: createdAt.toISOString(),
  };
}

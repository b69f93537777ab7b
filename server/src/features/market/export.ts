import { and, eq, ne } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { listings } from './tables';

export const exportListings: ExportPart = async (ctx, { memberId, archive }) => {
  const {
    id,
    title,
    description,
    type,
    category,
    status,
    price,
    currency,
    photos,
    promotedUntil,
    createdAt,
  } = listings;
  const own = await ctx.db
    .select({
      id,
      title,
      description,
      type,
      category,
      status,
      price,
      currency,
      photos,
      promotedUntil,
      createdAt,
    })
    .from(listings)
    .where(and(eq(listings.ownerId, memberId), ne(status, 'deleted')))
    .orderBy(listings.seq);
  archive.add(
    'listings',
    own.map((listing) => ({ ...listing, photos: listing.photos.map((photo) => photo.id) })),
  );
};

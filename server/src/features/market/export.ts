import { and, eq, ne } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { listings } from './tables';

const { id, title, description, type, category, status, price, currency, photos } = listings;
const written = { title, description, type, category, price, currency, photos };

export const exportListings: ExportPart = async (ctx, { memberId, archive }) => {
  const own = await ctx.db
    .select({ id, ...written, status, promotedUntil: listings.promotedUntil, createdAt: listings.createdAt })
    .from(listings)
    .where(and(eq(listings.ownerId, memberId), ne(listings.status, 'deleted')))
    .orderBy(listings.seq);
  const files = own.map(({ photos, ...listing }) => ({ ...listing, photos: photos.map(({ id }) => id) }));
  archive.add('listings', files);
};

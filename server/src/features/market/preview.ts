import { formatMoney, id, type Language, type ListingPreview } from '@marketplace/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { photoUrl, type Context } from '../../platform';
import { readCommunity, users } from '../accounts';
import { listings } from './tables';

const WORDS = { free: { en: 'Free', es: 'Gratis' }, sold: { en: 'Sold', es: 'Vendida' } };

/** What anyone may know from a listing's link: nothing where joining needs approval, and never its seller. */
export async function previewListing(ctx: Context, listingId: string): Promise<ListingPreview | null> {
  if ((await readCommunity(ctx)).joining !== 'open') return null;
  const { title, price, currency, status, coverId } = listings;
  const [row] = await ctx.db
    .select({ title, price, currency, status, coverId })
    .from(listings)
    .innerJoin(users, and(eq(users.id, listings.ownerId), users.visible))
    .where(and(eq(listings.id, listingId), inArray(status, ['active', 'sold'])));
  if (!row) return null;
  return { ...row, sold: row.status === 'sold', thumbUrl: row.coverId && photoUrl(row.coverId, 'thumb') };
}

export async function previewListingLink(ctx: Context, path: string, language: Language) {
  const listingId = id.safeParse(/^\/listing\/([^/?]+)\/?(\?|$)/.exec(path)?.[1]).data;
  const listing = listingId && (await previewListing(ctx, listingId));
  if (!listing) return null;
  const { title, price, currency, sold, thumbUrl } = listing;
  const cost = price === 0 ? WORDS.free[language] : formatMoney(price, currency, language);
  return { title, description: sold ? `${WORDS.sold[language]} · ${cost}` : cost, imagePath: thumbUrl };
}

import type { ListingCopy } from '@marketplace/contract';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { toPhoto, type Context } from '../../platform';
import { listings } from './tables';

/** A listing as it is now, whoever may see it, unless it is deleted. */
export async function copyListing(ctx: Context, id: string) {
  const [listing] = await ctx.db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), ne(listings.status, 'deleted')));
  if (!listing) return undefined;
  const { ownerId, title, description, price, currency, photos } = listing;
  const at = ctx.clock.now().toISOString();
  const copy: ListingCopy = { at, title, description, price, currency, photos: photos.map(toPhoto) };
  return { ownerId, copy };
}

/** Takes a listing out of Market for review, and remembers the status that it goes back to. */
export async function holdListing(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .update(listings)
    .set({ status: 'held', statusAfterHold: sql`${listings.status}` })
    .where(and(eq(listings.id, id), inArray(listings.status, ['active', 'paused', 'sold'])));
}

export async function releaseListing(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .update(listings)
    .set({ status: sql`${listings.statusAfterHold}`, statusAfterHold: null })
    .where(and(eq(listings.id, id), eq(listings.status, 'held')));
}

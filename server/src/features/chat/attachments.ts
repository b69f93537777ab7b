import { and, eq, inArray, ne } from 'drizzle-orm';
import { orNotFound, reason, type Context } from '../../platform';
import { listings } from '../market';

const notAttachable = reason(404, 'not_found', {
  en: 'This listing is no longer available',
  es: 'Esta publicación ya no está disponible',
});

/** Two members talk only about a listing that one of them owns. */
export async function requireAttachable(ctx: Context, listingId: string, pair: string[]): Promise<void> {
  const [listing] = await ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.id, listingId), inArray(listings.ownerId, pair), ne(listings.status, 'deleted')));
  orNotFound(listing, notAttachable);
}

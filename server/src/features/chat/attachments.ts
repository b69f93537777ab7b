import { and, eq, inArray, ne } from 'drizzle-orm';
import { reason, Refusal, type Context } from '../../platform';
import { listings } from '../market';

const notAttachable = reason(404, 'not_found', {
  en: 'This listing is no longer available',
  es: 'Esta publicación ya no está disponible',
});

/** Two members talk only about a listing that one of them owns. */
export async function requireAttachable(ctx: Context, listingId: string, pair: string[]): Promise<void> {
  const theirs = and(
    eq(listings.id, listingId),
    inArray(listings.ownerId, pair),
    ne(listings.status, 'deleted'),
  );
  if (!(await ctx.db.$count(listings, theirs))) throw new Refusal(notAttachable);
}

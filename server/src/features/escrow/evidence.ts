import { HOLDING_STATES, wasDisputed, type Dispute } from '@marketplace/contract';
import { eq, inArray } from 'drizzle-orm';
import { keepPhotos, stopKeepingPhotos, type Context } from '../../platform';
import { excerptSoFar, keepExcerptPhotos, readExcerpt } from '../chat';
import { copyListing } from '../market';
import { escrowCopies, escrows, type EscrowRow } from './tables';

/** The first copy stays, since a seller could edit the listing once the money is in. */
async function keepListing(ctx: Context, { id, listingId }: EscrowRow) {
  const listing = (await copyListing(ctx, listingId))?.copy;
  const added = await ctx.db
    .insert(escrowCopies)
    .values({ escrowId: id, listing })
    .onConflictDoNothing()
    .returning({ id: escrowCopies.escrowId });
  if (listing && added.length > 0)
    await keepPhotos(ctx, { keeperId: id, ids: listing.photos.map((photo) => photo.id) });
}

/** Call when an escrow enters a state. One that ends with no dispute keeps nothing. */
export async function keepEvidence(ctx: Context, escrow: EscrowRow): Promise<void> {
  const { id, state, conversationId } = escrow;
  if (state === 'requested' || state === 'disputed') await keepListing(ctx, escrow);
  if (state === 'disputed') {
    const chat = await excerptSoFar(ctx, conversationId);
    await keepExcerptPhotos(ctx, id, chat);
    await ctx.db.update(escrowCopies).set({ chat }).where(eq(escrowCopies.escrowId, id));
  }
  const isOpen = state === 'requested' || HOLDING_STATES.some((holding) => holding === state);
  if (isOpen || wasDisputed(escrow)) return;
  await ctx.db.delete(escrowCopies).where(eq(escrowCopies.escrowId, id));
  await stopKeepingPhotos(ctx, id);
}

export async function readEvidence(ctx: Context, escrowId: string): Promise<Dispute['copy']> {
  const [kept] = await ctx.db.select().from(escrowCopies).where(eq(escrowCopies.escrowId, escrowId));
  return { listing: kept?.listing ?? null, chat: kept?.chat ? await readExcerpt(ctx, kept.chat) : null };
}

export async function forgetListingsOf(ctx: Context, sellerId: string): Promise<void> {
  const sales = ctx.db.select({ id: escrows.id }).from(escrows).where(eq(escrows.sellerId, sellerId));
  await ctx.db.update(escrowCopies).set({ listing: null }).where(inArray(escrowCopies.escrowId, sales));
}

import {
  isInUse,
  notInUse,
  type ListingDetail,
  type ListingUpdate,
  type NewListing,
} from '@marketplace/contract';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import {
  attachPhotos,
  orNotFound,
  singleRow,
  recountWords,
  releasePhotos,
  spendQuota,
  refuseClash,
  invalidField,
  type Context,
} from '../../platform';
import { lockMember } from '../accounts';
import { awardPoints } from '../community';
import { marketRefusals } from './refusals';
import { wordsOf } from './search/indexing';
import { listings, type Listing } from './tables';
import { readListing } from './views';

const photoIdsOf = ({ photos }: Pick<Listing, 'photos'>) => photos.map(({ id }) => id);

async function photoColumns(ctx: Context, ownerId: string, ids: string[]) {
  const photos = await attachPhotos(ctx, { ownerId, ids, field: 'photoIds' });
  return { photos, coverId: photos[0]?.id ?? null, coverPlaceholder: photos[0]?.placeholder ?? null };
}

/** A listing keeps the currency that it has, but takes no other that is out of use. */
function checkCurrency(chosen?: string, stored?: string): void {
  if (chosen && chosen !== stored && !isInUse(chosen)) throw invalidField('currency', notInUse(chosen));
}

export async function lockOwnListing(ctx: Context, ownerId: string, id: string): Promise<Listing> {
  const [listing] = await ctx.db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), eq(listings.ownerId, ownerId), ne(listings.status, 'deleted')))
    .for('no key update');
  return orNotFound(listing, marketRefusals.gone);
}

export function createListing(outer: Context, ownerId: string, input: NewListing): Promise<ListingDetail> {
  const { photoIds = [], ...fields } = input;
  checkCurrency(fields.currency);
  const indexed = wordsOf(fields);
  return outer.transaction(async (ctx) => {
    // Locked, so that a move at the same moment cannot leave the listing at the old place.
    const { lat, lng } = await lockMember(ctx, ownerId);
    await spendQuota(ctx, ownerId, 'listings');
    const { id } = singleRow(
      await ctx.db
        .insert(listings)
        .values({
          ...fields,
          lat,
          lng,
          ...(await photoColumns(ctx, ownerId, photoIds)),
          ownerId,
          ...indexed,
          createdAt: ctx.clock.now(),
        })
        .returning({ id: listings.id }),
    );
    await ctx.announce('listingSaved', { listingId: id });
    await awardPoints(ctx, ownerId, 'listingCreated', id);
    const listing = await readListing(ctx, ownerId, id);
    await recountWords(ctx, 'listings', [], [indexed]);
    return listing;
  });
}

export function updateListing(
  outer: Context,
  ownerId: string,
  id: string,
  { photoIds, ifUnchanged, ...fields }: ListingUpdate,
): Promise<ListingDetail> {
  return outer.transaction(async (ctx) => {
    await lockMember(ctx, ownerId);
    const before = await lockOwnListing(ctx, ownerId, id);
    await refuseClash(ifUnchanged, () => readListing(ctx, ownerId, id));
    checkCurrency(fields.currency, before.currency);
    const photos = photoIds && (await photoColumns(ctx, ownerId, photoIds));
    if (photos) await releasePhotos(ctx, photoIdsOf(before));
    const indexed = wordsOf({ ...before, ...fields });
    await ctx.db
      .update(listings)
      .set({ ...fields, ...photos, ...indexed })
      .where(eq(listings.id, id));
    await ctx.announce('listingSaved', { listingId: id });
    await recountWords(ctx, 'listings', [before], [indexed]);
    return readListing(ctx, ownerId, id);
  });
}

const EMPTIED = {
  status: 'deleted',
  title: '',
  description: '',
  titleWords: '',
  words: '',
  photos: [],
  coverId: null,
  coverPlaceholder: null,
  lat: null,
  lng: null,
  promotedUntil: null,
} satisfies Partial<Listing>;

export function eraseListings(outer: Context, which: SQL): Promise<void> {
  const remaining = and(which, ne(listings.status, 'deleted'));
  return outer.transaction(async (ctx) => {
    const rows = await ctx.db
      .select({ photos: listings.photos, titleWords: listings.titleWords, words: listings.words })
      .from(listings)
      .where(remaining)
      .for('no key update');
    // One listing at a time, since a photo that two of them show is counted twice.
    for (const row of rows) await releasePhotos(ctx, photoIdsOf(row));
    await ctx.db.update(listings).set(EMPTIED).where(remaining);
    await recountWords(ctx, 'listings', rows, []);
  });
}

/** Deletes a listing, whoever owns it. Does nothing if it is already gone. */
export const removeListing = (ctx: Context, id: string) => eraseListings(ctx, eq(listings.id, id));

export const deleteOwnListing = (outer: Context, ownerId: string, id: string) =>
  outer.transaction(async (ctx) => {
    await lockMember(ctx, ownerId);
    await lockOwnListing(ctx, ownerId, id);
    await removeListing(ctx, id);
    await ctx.announce('listingSaved', { listingId: id });
  });

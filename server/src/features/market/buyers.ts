import { sql, type SQL } from 'drizzle-orm';
import { photos, type Context } from '../../platform';
import { listingBuyers, listings } from './tables';

/** From now on, pausing the listing does not hide it from this member. */
export async function recordBuyer(ctx: Context, listingId: string, memberId: string): Promise<void> {
  await ctx.db.insert(listingBuyers).values({ listingId, memberId }).onConflictDoNothing();
}

export const isPaidBy = (memberId: string | SQL) => sql`exists (select from ${listingBuyers}
  where ${listingBuyers.memberId} = ${memberId} and ${listingBuyers.listingId} = ${listings.id})`;

export const photoIsInListingPaidBy = (memberId: SQL) => sql`exists (select from ${listings}
  where ${listings.ownerId} = ${photos.ownerId} and ${listings.status} = 'paused' and ${isPaidBy(memberId)}
    and ${listings.photos} @> jsonb_build_array(jsonb_build_object('id', ${photos.id})))`;

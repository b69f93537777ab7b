import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform';
import { users } from '../accounts';
import { listings } from './tables';

/** Listings follow their seller's public point. */
export async function moveListings(ctx: Context, { memberIds }: { memberIds: string[] }): Promise<void> {
  await ctx.db
    .update(listings)
    .set({ lat: sql`${users.lat}`, lng: sql`${users.lng}` })
    .from(users)
    .where(
      and(
        inArray(listings.ownerId, memberIds),
        eq(users.id, listings.ownerId),
        ne(listings.status, 'deleted'),
        sql`(${listings.lat}, ${listings.lng}) is distinct from (${users.lat}, ${users.lng})`,
      ),
    );
}

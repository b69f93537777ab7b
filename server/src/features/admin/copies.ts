import type { ProfileCopy } from '@marketplace/contract';
import { and, eq, ne } from 'drizzle-orm';
import { photos, toPhoto, type Context } from '../../platform';
import { users } from '../accounts';
import { copyListing } from '../market';
import type { KeptCopy } from './tables';

export interface Target {
  targetType: 'member' | 'listing';
  targetId: string;
}

async function copyProfile(ctx: Context, memberId: string): Promise<ProfileCopy | undefined> {
  const [row] = await ctx.db
    .select()
    .from(users)
    .leftJoin(photos, eq(photos.id, users.photoId))
    .where(and(eq(users.id, memberId), ne(users.displayName, '')));
  if (!row) return undefined;
  const { displayName, profession, interests, city, bio, isBusiness } = row.users;
  const { website = '', phone = '', openingHours = '' } = isBusiness ? row.users : {};
  return {
    at: ctx.clock.now().toISOString(),
    ...{ displayName, profession, interests, city, bio, website, phone, openingHours },
    photos: row.photos ? [toPhoto(row.photos)] : [],
  };
}

/** A listing or a profile as it is now, and whose it is. */
export async function copyTarget(
  ctx: Context,
  { targetType, targetId }: Target,
): Promise<{ subjectId: string; copy: Omit<KeptCopy, 'chat'> } | undefined> {
  if (targetType === 'member') {
    const profile = await copyProfile(ctx, targetId);
    return profile && { subjectId: targetId, copy: { profile } };
  }
  const listing = await copyListing(ctx, targetId);
  return listing && { subjectId: listing.ownerId, copy: { listing: listing.copy } };
}

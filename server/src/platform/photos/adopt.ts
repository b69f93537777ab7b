import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { readPhoto, savePhoto } from './store';
import { photos } from './tables';

/**
 * Passes an admin's upload to the operator and counts one use, so that it outlives their account and any admin
 * can reuse it. One that is also on their profile or a listing stays theirs, and the operator gets a copy.
 * Gives the id to store, or nothing if the photo is neither theirs nor the operator's. Call inside a transaction.
 */
export async function adoptPhoto(
  ctx: Context,
  photoId: string,
  adminId: string | undefined,
): Promise<string | undefined> {
  const [photo] = await ctx.db
    .select()
    .from(photos)
    .where(
      and(
        eq(photos.id, photoId),
        eq(photos.private, false),
        or(isNull(photos.ownerId), adminId ? eq(photos.ownerId, adminId) : undefined),
      ),
    )
    .for('update');
  if (!photo) return undefined;

  const inPersonalUse = photo.ownerId !== null && photo.uses > 0;
  const { id } = inPersonalUse ? await savePhoto(ctx, null, await readPhoto(ctx, photoId, 'full')) : photo;
  await ctx.db
    .update(photos)
    .set({ ownerId: null, uses: sql`${photos.uses} + 1`, fresh: false })
    .where(eq(photos.id, id));
  return id;
}

import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { invalidField, photos, readPhoto, savePhoto, type Context } from '../../../platform';
import { fieldFaults } from './refusals';

/**
 * Passes an admin's upload to the operator, so that it outlives their account and any admin can reuse it.
 * One that is also on their profile or a listing stays theirs, and the ad gets a copy.
 */
export async function holdAdPhoto(
  ctx: Context,
  photoId: string,
  adminId: string | undefined,
): Promise<string> {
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
  if (!photo) throw invalidField('photoId', fieldFaults.unknownPhoto);

  const inPersonalUse = photo.ownerId !== null && photo.uses > 0;
  const { id } = inPersonalUse ? await savePhoto(ctx, null, await readPhoto(ctx, photoId, 'full')) : photo;
  await ctx.db
    .update(photos)
    .set({ ownerId: null, uses: sql`${photos.uses} + 1` })
    .where(eq(photos.id, id));
  return id;
}

import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { API_PREFIX, MEGABYTE, type Photo } from '@marketplace/contract';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { singleRow } from '../database/queries';
import { spendQuota } from '../quotas/spend';
import { invalidField, Refusal, refusals } from '../refusal';
import { convertPhoto } from './convert';
import { photoFile, type PhotoSize } from './files';
import { storageFull } from './refusals';
import { keptPhotos, photos } from './tables';

export type PhotoFacts = Pick<Photo, 'id' | 'width' | 'height' | 'placeholder'>;

const notYours = { en: 'Upload this photo again', es: 'Vuelve a subir esta foto' };

export const photoUrl = (id: string, size: PhotoSize | 'banner') => `${API_PREFIX}/photos/${id}/${size}`;

export const toPhoto = ({ id, width, height, placeholder }: PhotoFacts): Photo => ({
  id,
  url: photoUrl(id, 'full'),
  thumbUrl: photoUrl(id, 'thumb'),
  width,
  height,
  placeholder,
});

const photoPath = (ctx: Context, id: string, size: PhotoSize) => photoFile(ctx.config.DATA_DIR, id, size);

/** The caller has decided that the reader may see it. */
export const readPhoto = (ctx: Context, id: string, size: PhotoSize) =>
  readFile(photoPath(ctx, id, size)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Refusal(refusals.notFound) : error;
  });

async function spendPhotoBytes(ctx: Context, ownerId: string, bytes: number) {
  // This locks the member's quota, so that two uploads cannot both take the last of their room.
  await spendQuota(ctx, ownerId, 'photoBytes', bytes);
  const stored = await ctx.db
    .select({ bytes: sql<number>`coalesce(sum(${photos.bytes}), 0)` })
    .from(photos)
    .where(eq(photos.ownerId, ownerId));
  const megabytes = ctx.config.PHOTO_MB_PER_MEMBER;
  if (singleRow(stored).bytes + bytes > megabytes * MEGABYTE) throw storageFull(megabytes);
}

export async function savePhoto(
  ctx: Context,
  ownerId: string | null,
  original: Buffer | (() => Promise<Buffer>),
): Promise<Photo> {
  const { full, thumb, ...facts } = await convertPhoto(
    typeof original === 'function' ? original : () => Promise.resolve(original),
  );
  const id = randomUUID();
  const bytes = full.length + thumb.length;
  // The row comes first, so that the sweep finds whatever a crash leaves on disk.
  await ctx.transaction(async (inner) => {
    if (ownerId) await spendPhotoBytes(inner, ownerId, bytes);
    await inner.db
      .insert(photos)
      .values({ id, ownerId, ...facts, bytes, fresh: true, createdAt: ctx.clock.now() });
  });
  await mkdir(dirname(photoPath(ctx, id, 'full')), { recursive: true });
  await Promise.all([
    writeFile(photoPath(ctx, id, 'full'), full, { flush: true }),
    writeFile(photoPath(ctx, id, 'thumb'), thumb, { flush: true }),
  ]);
  return toPhoto({ id, ...facts });
}

interface Attachment {
  ownerId: string;
  ids: string[];
  /** The input to blame if one is not the member's own upload. */
  field: string;
  private?: boolean;
}

/** Counts one more use of each photo, which keeps it from being swept. Call inside a transaction. */
export async function attachPhotos(ctx: Context, attachment: Attachment): Promise<PhotoFacts[]> {
  const { ownerId, field, private: isPrivate = false } = attachment;
  const ids = [...new Set(attachment.ids)];
  if (ids.length === 0) return [];
  const rows = await ctx.db
    .update(photos)
    .set({ uses: sql`${photos.uses} + 1`, private: isPrivate, fresh: false })
    .where(
      and(
        inArray(photos.id, ids),
        eq(photos.ownerId, ownerId),
        or(eq(photos.uses, 0), eq(photos.private, isPrivate)),
      ),
    )
    .returning({
      id: photos.id,
      width: photos.width,
      height: photos.height,
      placeholder: photos.placeholder,
    });
  if (rows.length < ids.length) throw invalidField(field, notYours);
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function releasePhotos(ctx: Context, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await ctx.db
    .update(photos)
    .set({ uses: sql`greatest(${photos.uses} - 1, 0)`, fresh: false })
    .where(inArray(photos.id, ids));
}

interface Keeping {
  keeperId: string;
  ids: string[];
  /** Members who may see them, besides admins. */
  readerIds?: string[];
}

/**
 * Saves photos from the sweep without making them public. Only their uploader's purge removes them.
 * Ids that a member sends must pass `attachPhotos` first, which checks that they are theirs.
 */
export async function keepPhotos(ctx: Context, { keeperId, ids, readerIds = [] }: Keeping): Promise<void> {
  const stored = await ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(inArray(photos.id, ids))
    .for('key share');
  if (stored.length === 0) return;
  await ctx.db
    .insert(keptPhotos)
    .values(stored.map(({ id }) => ({ photoId: id, keeperId, readerIds })))
    .onConflictDoNothing();
}

export async function stopKeepingPhotos(ctx: Context, keeperId: string): Promise<void> {
  await ctx.db.delete(keptPhotos).where(eq(keptPhotos.keeperId, keeperId));
}

/** Files go before the commit, so that a crash leaves rows to try again and never files that nothing names. */
export const removePhotos = (outer: Context, which: SQL | undefined) =>
  outer.transaction(async (ctx) => {
    const removed = await ctx.db.delete(photos).where(which).returning({ id: photos.id });
    for (const { id } of removed) {
      await rm(photoPath(ctx, id, 'full'), { force: true });
      await rm(photoPath(ctx, id, 'thumb'), { force: true });
    }
    return removed.length;
  });

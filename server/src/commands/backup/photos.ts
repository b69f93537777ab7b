import { existsSync } from 'node:fs';
import { copyFile, mkdir, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import pLimit from 'p-limit';
import type pg from 'pg';
import { PHOTO_SIZES, photoFile } from '../../platform/photos/files';

export interface StoredPhoto {
  id: string;
  /** An unused one may have no files, since they are written after its row and swept before it. */
  used: boolean;
}

const FILES_AT_ONCE = 16;

/** One that a report or a dispute keeps counts as used. A database of format 1 keeps none. */
export async function listPhotos(client: pg.Client): Promise<StoredPhoto[]> {
  const { rowCount: keepsAny } = await client.query(`select where to_regclass('kept_photos') is not null`);
  const isKept = keepsAny ? 'id in (select photo_id from kept_photos)' : 'false';
  return (await client.query<StoredPhoto>(`select id, uses > 0 or ${isKept} as used from photos`)).rows;
}

const sizeOf = async (file: string) => (await stat(file).catch(() => undefined))?.size;

/** Says whether the copy is there. A file never changes once written, so one of the same size is left alone. */
async function copy(from: string, to: string): Promise<boolean> {
  const [original, copied] = await Promise.all([sizeOf(from), sizeOf(to)]);
  if (!original || original === copied) return Boolean(copied);
  await mkdir(dirname(to), { recursive: true });
  try {
    await copyFile(from, to);
    return true;
  } catch (error) {
    if (existsSync(from)) throw error;
    return false;
  }
}

/** Copies between data folders, and gives the ids of the photos in use that could not be found. */
export async function copyPhotos(photos: StoredPhoto[], from: string, to: string): Promise<string[]> {
  const missing = await pLimit(FILES_AT_ONCE).map(photos, async ({ id, used }) => {
    const copies = PHOTO_SIZES.map((size) => copy(photoFile(from, id, size), photoFile(to, id, size)));
    return (await Promise.all(copies)).includes(false) && used ? [id] : [];
  });
  return missing.flat();
}

export async function dropPhotosBut(
  kept: StoredPhoto[],
  copied: StoredPhoto[],
  folder: string,
): Promise<void> {
  const keptIds = new Set(kept.map(({ id }) => id));
  for (const { id } of copied.filter(({ id }) => !keptIds.has(id)))
    for (const size of PHOTO_SIZES) await rm(photoFile(folder, id, size), { force: true });
}

export const describeMissing = (ids: string[], folder: string) =>
  `${ids.length} of the photos in use ${ids.length === 1 ? 'is' : 'are'} missing from ${folder}, such as ${ids[0]}.`;

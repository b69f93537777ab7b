import { join } from 'node:path';

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoFolder = (dataDir: string) => join(dataDir, 'photos');

export const photoFile = (dataDir: string, id: string, size: PhotoSize) =>
  join(photoFolder(dataDir), id.slice(0, 2), `${id}.${size}.webp`);

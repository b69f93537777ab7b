import { z } from 'zod';
import { endpoint, id, idParams } from './endpoint';

export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_BYTES = 25 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** Twice a phone's longest panorama. */
export const MAX_PHOTO_SIDE = 32_000;
/** The long side of a stored photo. The app downscales to it before uploading. */
export const PHOTO_SIDE = 1600;
export const THUMB_SIDE = 480;

/** Addresses are paths on the server. `placeholder` is a ThumbHash, shown while the picture loads. */
export const photo = z.object({
  id,
  url: z.string(),
  thumbUrl: z.string(),
  width: z.number(),
  height: z.number(),
  placeholder: z.string(),
});
export type Photo = z.output<typeof photo>;

export const photoEndpoints = {
  uploadPhoto: endpoint({
    method: 'POST',
    path: '/photos',
    summary: 'Upload a JPEG, PNG, WebP, GIF, AVIF or HEIC picture',
    changes: [],
    access: 'account',
    upload: true,
    response: photo,
  }),
  getPhoto: endpoint({
    method: 'GET',
    path: '/photos/:id/:size',
    summary:
      "A picture, its thumbnail or an ad's strip of it. One that is not public needs the session of someone who may see it",
    reads: [],
    access: 'public',
    params: idParams.extend({ size: z.enum(['full', 'thumb', 'banner']) }),
    produces: 'image/webp',
  }),
};

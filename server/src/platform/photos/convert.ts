import { PHOTO_SIDE, THUMB_SIDE } from '@marketplace/contract';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const PLACEHOLDER_SIDE = 32;
const within = (side: number) => ({
  width: side,
  height: side,
  fit: 'inside' as const,
  withoutEnlargement: true,
});

/** Upright WebP copies with no metadata. */
export async function convertPhoto(bytes: Buffer) {
  const full = await sharp(bytes)
    .autoOrient()
    .resize(within(PHOTO_SIDE))
    .webp()
    .toBuffer({ resolveWithObject: true });
  const thumb = await sharp(full.data).resize(within(THUMB_SIDE)).webp().toBuffer();
  const tiny = await sharp(thumb)
    .resize(within(PLACEHOLDER_SIDE))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const placeholder = Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString(
    'base64',
  );
  return { full: full.data, thumb, width: full.info.width, height: full.info.height, placeholder };
}

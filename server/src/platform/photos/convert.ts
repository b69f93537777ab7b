import { MAX_PHOTO_PIXELS, PHOTO_SIDE, THUMB_SIDE } from '@marketplace/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { decodeHeic } from './heic';
import { refusePhoto } from './refusals';

// Every picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** Half of Node's four pool threads, which leaves the rest free to serve files. */
const inTurn = pLimit(2);

/** JPEG, PNG, WebP, and the HEIF family of AVIF and HEIC. No other decoder ever sees a member's bytes. */
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP|\0.{3}ftyp(avi[fs]|hei[cx]|hev[cx]|mif1|msf1))/s;
const SIGNATURE_LENGTH = 12;

const PLACEHOLDER_SIDE = 32;
const within = (side: number) => ({
  width: side,
  height: side,
  fit: 'inside' as const,
  withoutEnlargement: true,
});

async function makeCopies(picture: Sharp) {
  const full = await picture.resize(within(PHOTO_SIDE)).webp().toBuffer({ resolveWithObject: true });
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

function asDamaged(): never {
  throw refusePhoto('damaged');
}

/** Upright WebP copies with no metadata. Format and size are judged from the header, without waiting in line. */
export async function convertPhoto(bytes: Buffer) {
  if (!SIGNATURES.test(bytes.toString('latin1', 0, SIGNATURE_LENGTH))) throw refusePhoto('otherFormat');
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata().catch(asDamaged);
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw refusePhoto('tooManyPixels');

  // Some phones write JPEGs that draw a harmless warning, which sharp would refuse by default.
  const open = () =>
    header.compression === 'hevc' ? decodeHeic(bytes) : sharp(bytes, { failOn: 'error' }).autoOrient();
  return inTurn(async () => makeCopies(await open())).catch(asDamaged);
}

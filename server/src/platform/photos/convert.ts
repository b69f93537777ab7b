import {
  AD_IMAGE_ASPECT,
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_SIDE,
  PHOTO_SIDE,
  THUMB_SIDE,
} from '@marketplace/contract';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal } from '../refusal';
import { fromProfile, onSolidGround, unappliedProfile } from './colour';
import { resizeApart } from './heavy';
import { decodingCost } from './memory';
import { refusePhoto } from './refusals';

// Every picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** Heavy pictures have a lane of their own, so that no ordinary photo waits for one. That leaves one of Node's four pool threads to serve files. */
const [lightLane, heavyLane] = [pLimit(2), pLimit(1)];
const TIME_LIMIT = { seconds: 60 };

/** JPEG, PNG, WebP, GIF, and the HEIF family of AVIF and HEIC. No other decoder ever sees a member's bytes. */
const SIGNATURES =
  /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP|\0.{3}ftyp(avi[fs]|hei[cx]|hev[cx]|mif1|msf1))/s;
const SIGNATURE_LENGTH = 12;

const PLACEHOLDER_SIDE = 32;
const fitInside = (side: number) => ({
  width: side,
  height: side,
  fit: 'inside' as const,
  withoutEnlargement: true,
});

/** With a banner after every ten cards, these keep Market under 32 KB a card. */
const MOST_BYTES = { thumb: 24_000, banner: 55_000 };
const BANNER_WIDTH = 960;
const FINEST_QUALITY = 80;
const COARSER_QUALITIES = [60, 45, 30];

/** Only a picture full of detail loses quality, and that is where the eye misses it least. */
async function encodeWithin(picture: Sharp, mostBytes: number): Promise<Buffer> {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const encode = (quality: number) => sharp(data, { raw: info }).webp({ quality }).toBuffer();
  let encoded = await encode(FINEST_QUALITY);
  for (const quality of COARSER_QUALITIES) if (encoded.length > mostBytes) encoded = await encode(quality);
  return encoded;
}

/** The middle strip of a stored photo, which is all that a banner shows. */
export const cutBanner = (full: Buffer) =>
  lightLane(async () => {
    const width = Math.min((await sharp(full).metadata()).width, BANNER_WIDTH);
    return encodeWithin(sharp(full).resize(width, Math.ceil(width / AD_IMAGE_ASPECT)), MOST_BYTES.banner);
  });

async function makeCopies(picture: Sharp) {
  const full = await picture.webp().toBuffer({ resolveWithObject: true });
  const thumb = await encodeWithin(sharp(full.data).resize(fitInside(THUMB_SIDE)), MOST_BYTES.thumb);
  const tiny = await sharp(thumb)
    .resize(fitInside(PLACEHOLDER_SIDE))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const placeholder = Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString(
    'base64',
  );
  return { full: full.data, thumb, width: full.info.width, height: full.info.height, placeholder };
}

function asDamaged(error: unknown): never {
  throw error instanceof Refusal ? error : refusePhoto('damaged');
}

async function readHeader(file: Buffer): Promise<Metadata> {
  if (!SIGNATURES.test(file.toString('latin1', 0, SIGNATURE_LENGTH))) throw refusePhoto('otherFormat');
  const header = await sharp(file, { limitInputPixels: false, failOn: 'error' }).metadata().catch(asDamaged);
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw refusePhoto('tooManyPixels');
  if (Math.max(header.width, header.height) > MAX_PHOTO_SIDE) throw refusePhoto('tooLong');
  if (!decodingCost(header).fits) throw refusePhoto('tooLargeForFormat');
  return header;
}

async function convert(file: Buffer, header: Metadata) {
  const size = fitInside(PHOTO_SIDE);
  const resized = decodingCost(header).heavy
    ? await resizeApart(file, header, size)
    : // Some phones write JPEGs that draw a harmless warning, which sharp would refuse by default.
      sharp(file, { failOn: 'error' }).autoOrient().resize(size).timeout(TIME_LIMIT);
  const profile = await unappliedProfile(file, header);
  const picture = profile ? await fromProfile(resized, profile) : resized;
  return makeCopies(header.hasAlpha ? await onSolidGround(picture) : picture);
}

/** Upright, opaque sRGB copies in WebP, with no metadata. The file is in memory only while it has a turn. */
export async function convertPhoto(read: () => Promise<Buffer>) {
  const { header, copies } = await lightLane(async () => {
    const file = await read();
    const header = await readHeader(file);
    return {
      header,
      copies: decodingCost(header).heavy ? null : await convert(file, header).catch(asDamaged),
    };
  });
  return copies ?? heavyLane(async () => convert(await read(), header).catch(asDamaged));
}

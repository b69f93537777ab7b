import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata, type Sharp } from 'sharp';

const DISPLAY_P3_TAG = Buffer.from('colrnclx\0\x0c', 'latin1');

async function displayP3Profile() {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** The colour profile that decoding does not apply: a HEIC's own, or one that a HEIC or AVIF only names. */
export async function unappliedProfile(file: Buffer, { format, compression, icc }: Metadata) {
  if (icc) return compression === 'hevc' ? icc : undefined;
  return format === 'heif' && file.includes(DISPLAY_P3_TAG) ? displayP3Profile() : undefined;
}

const PNG_HEADER_BYTES = 33;

/** Converts pixels from `profile` to sRGB. sharp takes an input's profile only from its file, so they pass through a PNG. */
export async function fromProfile(picture: Sharp, profile: Buffer): Promise<Sharp> {
  const png = await picture.png({ compressionLevel: 0 }).toBuffer();
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(profile)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(content.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(content));
  return sharp(
    Buffer.concat([
      png.subarray(0, PNG_HEADER_BYTES),
      length,
      content,
      checksum,
      png.subarray(PNG_HEADER_BYTES),
    ]),
  );
}

const [LIGHT_GROUND, GROUND_FOR_WHITE] = ['#ffffff', '#6b6b6b'];
const PALE = 200;
const MIN_SHARE_ON_WHITE = 0.02;
const SAMPLE_SIDE = 100;

/** Puts a transparent picture on white, or on grey if white would hide it, so that it reads on any screen. */
export async function onSolidGround(picture: Sharp): Promise<Sharp> {
  const { data, info } = await picture
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const open = () => sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  const sample = await open().resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' }).raw().toBuffer();
  let [ink, inkOnWhite] = [0, 0];
  for (let at = 0; at < sample.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = sample.subarray(at, at + 4);
    ink += alpha;
    if (Math.min(red, green, blue) < PALE) inkOnWhite += alpha;
  }
  return open().flatten({
    background: inkOnWhite < ink * MIN_SHARE_ON_WHITE ? GROUND_FOR_WHITE : LIGHT_GROUND,
  });
}

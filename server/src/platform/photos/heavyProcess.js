// Reads a picture from standard input, and writes it upright and resized as a PNG, or nothing if it is too large.
// JavaScript, since Node runs it as it stands, from the source as from the bundle.
import { constants, setPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

setPriority(constants.priority.PRIORITY_LOW);
const { size, heicLimits } = JSON.parse(process.argv[2]);
const file = await buffer(process.stdin);

/** sharp has no HEVC decoder. The picture is resized first and then set upright, since turning makes a copy. */
async function resizeHeic() {
  const { decodeToPixels } = await import('./heicDecoder.js');
  const pixels = decodeToPixels(file, heicLimits);
  if (!pixels) return null;
  const { data, width, height, channels, mirrored, angle } = pixels;
  return sharp(data, { raw: { width, height, channels } }).resize(size).flop(mirrored).rotate(angle);
}

const picture = heicLimits ? await resizeHeic() : sharp(file, { failOn: 'error' }).autoOrient().resize(size);
if (picture) process.stdout.write(await picture.png({ compressionLevel: 0 }).toBuffer());

import { MAX_PHOTO_PIXELS } from '@marketplace/contract';
import { Piscina } from 'piscina';
import sharp, { type ResizeOptions } from 'sharp';
import { MINUTE } from '../clock';
import { refusePhoto } from './refusals';

interface Pixels {
  width: number;
  height: number;
  channels: 3 | 4;
  data: Uint8Array;
  mirrored: boolean;
  angle: number;
}

// sharp has no HEVC decoder, and libheif blocks its thread, so it runs in a worker.
// The worker ends as soon as it is idle, which is the only way that WebAssembly gives memory back.
const decoder = new Piscina<{ file: Uint8Array; maxPixels: number; maxTilePixels: number }, Pixels | null>({
  filename: new URL('heicWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 0,
});

const BOX_HEADER_BYTES = 16;
const MAX_BOXES = 100;

/** A phone's photo is a grid of tiles, and the decoder leaves those that are missing blank without a word. */
function isCutShort(file: Buffer): boolean {
  for (let start = 0, boxes = 0; start + BOX_HEADER_BYTES <= file.length && boxes < MAX_BOXES; boxes++) {
    const shortSize = file.readUInt32BE(start);
    const size = shortSize === 1 ? Number(file.readBigUInt64BE(start + 8)) : shortSize;
    if (start + size > file.length) return file.toString('latin1', start + 4, start + 8) === 'mdat';
    start += size;
  }
  return false;
}

/** With room for the tiles that hang over the edges. */
const MAX_STORED_PIXELS = 1.25 * MAX_PHOTO_PIXELS;

/** Resized first and then set upright, since turning makes a copy. */
export async function decodeHeic(file: Buffer, maxTilePixels: number, size: ResizeOptions) {
  if (isCutShort(file)) throw new Error('The file ends before its pixels do');
  const job = { file, maxPixels: MAX_STORED_PIXELS, maxTilePixels };
  const pixels = await decoder.run(job, { signal: AbortSignal.timeout(MINUTE) });
  if (!pixels) throw refusePhoto('tooLargeForFormat');
  const { data, width, height, channels, mirrored, angle } = pixels;
  return sharp(data, { raw: { width, height, channels } }).resize(size).flop(mirrored).rotate(angle);
}

import { Piscina } from 'piscina';
import sharp from 'sharp';
import { MINUTE, SECOND } from '../clock';

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// sharp has no HEVC decoder, and heic-decode blocks its thread, so it runs in a worker.
// The worker ends when idle, which is the only way that WebAssembly gives memory back.
const decoder = new Piscina<Uint8Array, Pixels>({
  filename: new URL('heicWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * SECOND,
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

/** Already upright: the decoder applies the file's rotation and mirroring. */
export async function decodeHeic(buffer: Buffer) {
  if (isCutShort(buffer)) throw new Error('The file ends before its pixels do');
  const { data, width, height } = await decoder.run(buffer, { signal: AbortSignal.timeout(MINUTE) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

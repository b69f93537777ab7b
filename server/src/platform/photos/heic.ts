import { createRequire } from 'node:module';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { MINUTE, SECOND } from '../clock';

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// sharp has no HEVC decoder, and heic-decode blocks its thread, so its own entry point runs as a worker.
// The worker ends when idle, which is the only way that WebAssembly gives memory back.
const decoder = new Piscina<{ buffer: Uint8Array }, Pixels>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * SECOND,
});

/** Already upright: the decoder applies the file's rotation and mirroring. */
export async function decodeHeic(buffer: Buffer) {
  const { data, width, height } = await decoder.run({ buffer }, { signal: AbortSignal.timeout(MINUTE) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

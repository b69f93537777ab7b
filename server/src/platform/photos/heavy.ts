import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MAX_PHOTO_PIXELS, MEGABYTE } from '@marketplace/contract';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import { MINUTE } from '../clock';
import { decodingCost } from './memory';
import { refusePhoto } from './refusals';

const PROGRAM = fileURLToPath(new URL('heavyProcess.js', import.meta.url));
const LIMITS = {
  encoding: 'buffer',
  maxBuffer: 30 * MEGABYTE,
  timeout: MINUTE,
  killSignal: 'SIGKILL',
} as const;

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

/**
 * Resizes a picture in a process of its own, which yields the processor to the server and gives all its memory
 * back when it ends. Within the server, each thread's allocator would keep what its largest picture needed.
 */
export async function resizeApart(file: Buffer, header: Metadata, size: ResizeOptions) {
  const isHeic = header.compression === 'hevc';
  if (isHeic && isCutShort(file)) throw new Error('The file ends before its pixels do');
  const heicLimits = isHeic && {
    maxPixels: MAX_STORED_PIXELS,
    maxTilePixels: decodingCost(header).maxTilePixels,
  };
  const job = promisify(execFile)(process.execPath, [PROGRAM, JSON.stringify({ size, heicLimits })], LIMITS);
  // If the process ends before it has read the file, the job itself fails.
  job.child.stdin?.on('error', () => undefined).end(file);
  const { stdout } = await job;
  if (stdout.length === 0) throw refusePhoto('tooLargeForFormat');
  return sharp(stdout);
}

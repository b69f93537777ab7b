import type { FileHandle } from 'node:fs/promises';
import { MAX_PHOTO_BYTES, type Photo } from '@marketplace/contract';
import { SECOND } from '../clock';
import type { Context } from '../context';
import { linesOf } from '../lines';
import { Refusal, refusals, type Reason } from '../refusal';
import { withTimeout } from '../withTimeout';
import { openScratchFile } from './folder';
import { refusePhoto } from './refusals';
import { savePhoto } from './store';

const MAX_SILENCE_MS = 30 * SECOND;

/** Bounds the disk that one member's uploads hold, and leaves room for all of a listing's photos. */
const arrivalsOf = linesOf(8);
/** A member has one place in the queue for conversion, so nobody waits behind all of their photos. */
const conversionsOf = linesOf(1);

type Source = AsyncIterable<Uint8Array> & { truncated?: boolean };

/** Gives the size. */
async function copy(source: Source, file: FileHandle, ifBroken: Reason): Promise<number> {
  const chunks = source[Symbol.asyncIterator]();
  for (let size = 0; ;) {
    const next = await withTimeout(MAX_SILENCE_MS, chunks.next()).catch(() => {
      throw new Refusal(ifBroken);
    });
    if (source.truncated || size > MAX_PHOTO_BYTES) throw refusePhoto('tooHeavy');
    if (next.done) return size;
    await file.appendFile(next.value);
    size += next.value.length;
  }
}

/**
 * Reads a photo from the network within the limits, and saves it. It waits on disk, so a slow or stalled one holds
 * nothing that other members need. `ifBroken` is for a source that fails or falls silent midway.
 */
export const receivePhoto = (
  ctx: Context,
  ownerId: string,
  source: Source,
  ifBroken: Reason,
): Promise<Photo> =>
  arrivalsOf(ownerId)(async () => {
    const file = await openScratchFile(ctx.config).catch((err: unknown) => {
      ctx.log.error({ err }, 'photos cannot be stored');
      throw new Refusal(refusals.unavailable);
    });
    try {
      const size = await copy(source, file, ifBroken);
      if (size === 0) throw refusePhoto('missing');
      const read = async () => (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
      return await conversionsOf(ownerId)(() => savePhoto(ctx, ownerId, read));
    } finally {
      await file.close();
    }
  });

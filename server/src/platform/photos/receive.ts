import { MAX_PHOTO_BYTES, type Photo } from '@marketplace/contract';
import type { Context } from '../context';
import { Refusal, refusals, type Reason } from '../refusal';
import { refusePhoto } from './refusals';
import { savePhoto } from './store';

/** What this process holds of photos that are arriving or waiting their turn. Past it, callers are told to retry. */
const MAX_HELD_BYTES = 8 * MAX_PHOTO_BYTES;
/** Counted for each photo on top of its size, so that the number of tiny ones is bounded too. */
const BYTES_PER_PLACE = 1024 * 1024;

let heldBytes = 0;

type Source = AsyncIterable<Uint8Array> & { truncated?: boolean };

/** Reads a photo from the network within the limits, and saves it. `ifBroken` is for a source that fails midway. */
export async function receivePhoto(
  ctx: Context,
  ownerId: string,
  source: Source,
  ifBroken: Reason,
): Promise<Photo> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  heldBytes += BYTES_PER_PLACE;
  try {
    try {
      for await (const chunk of source) {
        chunks.push(chunk);
        size += chunk.length;
        heldBytes += chunk.length;
        if (size > MAX_PHOTO_BYTES) throw refusePhoto('tooHeavy');
        if (heldBytes > MAX_HELD_BYTES) throw new Refusal(refusals.unavailable);
      }
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(ifBroken);
    }
    if (source.truncated) throw refusePhoto('tooHeavy');
    if (size === 0) throw refusePhoto('missing');
    return await savePhoto(ctx, ownerId, Buffer.concat(chunks.splice(0)));
  } finally {
    heldBytes -= BYTES_PER_PLACE + size;
  }
}

// JavaScript, since a worker thread loads it as it stands, from the source as from the bundle.
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/** The pixels are handed over and not copied, since a copy would hold up the main thread. */
export default async function decodeToPixels(buffer) {
  const pixels = await decode({ buffer });
  return move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
}

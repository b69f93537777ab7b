import { type LocalPhoto, scale } from './localPhoto';

/** Leaves room for the rest of the app in the 5 MB that a browser stores for a site. */
const MAX_KEPT_BYTES = 1_500_000;
/** A file's size follows its area only roughly. */
const MARGIN = 0.9;

/** A `blob:` address dies with its page, so the draft keeps the picture's own bytes, scaled down to fit. */
export async function keepAcrossReload(photo: LocalPhoto): Promise<LocalPhoto> {
  const { uri, decoded } = photo;
  const blob = await (await fetch(uri)).blob();
  if (blob.size > MAX_KEPT_BYTES) {
    const factor = MARGIN * Math.sqrt(MAX_KEPT_BYTES / blob.size);
    return decoded ? keepAcrossReload(await scale({ uri, decoded }, factor)) : photo;
  }
  const bytes = Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) => String.fromCharCode(byte));
  return { ...photo, uri: `data:${blob.type};base64,${btoa(bytes.join(''))}` };
}

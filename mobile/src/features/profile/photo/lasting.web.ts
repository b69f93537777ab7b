import type { LocalPhoto } from '@/shared/photos';

/** Leaves room for the rest of the app in the 5 MB that a browser stores for a site. */
const MAX_KEPT_BYTES = 1_500_000;

/** A `blob:` address dies with its page, so the draft keeps the picture's own bytes. */
export async function lasting(photo: LocalPhoto): Promise<LocalPhoto> {
  const blob = await (await fetch(photo.uri)).blob();
  if (blob.size > MAX_KEPT_BYTES) return photo;
  const bytes = Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) => String.fromCharCode(byte));
  return { ...photo, uri: `data:${blob.type};base64,${btoa(bytes.join(''))}` };
}

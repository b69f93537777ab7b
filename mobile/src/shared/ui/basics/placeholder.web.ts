import { thumbHashToAverageRGBA } from 'thumbhash';

/** Only the picture's average colour, since a browser would draw the blur in JavaScript for every row. */
export function whileLoading(thumbhash: string) {
  const { r, g, b, a } = thumbHashToAverageRGBA(
    Uint8Array.from(atob(thumbhash), (byte) => byte.charCodeAt(0)),
  );
  const channels = [r, g, b].map((share) => Math.round(share * 255)).join();
  // The colour stays behind the picture, where a transparent one would show it.
  return a < 1 ? {} : { style: { backgroundColor: `rgb(${channels})` } };
}

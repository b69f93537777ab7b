import { MEGABYTE } from '@marketplace/contract';
import type { Metadata } from 'sharp';

/** With the file and its copies, one upload then stays under 400 MB. */
const MAX_DECODING_BYTES = 300 * MEGABYTE;
const LIGHT_DECODING_BYTES = 60 * MEGABYTE;
/** About how many rows of the original a resize works on at once. */
const ROWS_IN_HAND = 1200;
const HEIC_WORKER_BYTES = 50 * MEGABYTE;

const isDeep = ({ depth }: Metadata) => depth !== 'uchar';
const pixelBytes = (header: Metadata) => header.channels * (isDeep(header) ? 2 : 1);

/** Measured. A plain JPEG or PNG is read a few rows at a time, and any other picture is held whole. */
function heldBytesPerPixel(header: Metadata): number {
  const { format, compression, isProgressive, chromaSubsampling, channels, hasAlpha } = header;
  if (compression === 'hevc') return channels;
  if (format === 'heif') return 19 + (isDeep(header) ? 5 : 0) + (hasAlpha ? 3 : 0);
  if (format === 'gif' || format === 'webp') return 5;
  if (!isProgressive) return 0;
  if (format === 'png') return pixelBytes(header);
  return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
}

/** What decoding will take, judged from the header, since a file of 1 KB can unpack to a gigabyte. */
export function decodingCost(header: Metadata) {
  const { width, height, format, compression } = header;
  const rowBytes = format === 'heif' ? 0 : width * Math.min(height, ROWS_IN_HAND) * pixelBytes(header);
  const bytes = rowBytes + width * height * heldBytesPerPixel(header);
  return {
    fits: bytes <= MAX_DECODING_BYTES,
    heavy: bytes > LIGHT_DECODING_BYTES || compression === 'hevc',
    /** A HEIC's tiles are decoded one by one, in what memory is left. */
    maxTilePixels: Math.max(MAX_DECODING_BYTES - HEIC_WORKER_BYTES - bytes, 0) / (isDeep(header) ? 18 : 11),
  };
}

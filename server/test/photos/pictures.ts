import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import sharp from 'sharp';

/** 512×512 with a white top-left quarter, made by heif-enc. The rest holds the Display P3 values of `TILE_COLOUR`. */
const TILE = readFileSync(new URL('tile.heic', import.meta.url));
const TILE_SIDE = 512;
export const TILE_COLOUR = [230, 40, 40];

function numbers(size, ...values) {
  const bytes = Buffer.alloc(size * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * size, size));
  return bytes;
}
const [u8, u16, u32] = [1, 2, 4].map((size) => numbers.bind(null, size));

function box(type, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([u32(content.length + 8), Buffer.from(type), content]);
}

function boxOfTile(type) {
  const start = TILE.indexOf(type) - 4;
  return TILE.subarray(start, start + TILE.readUInt32BE(start));
}

export const iccColour = (profile) => box('colr', 'prof', profile);
export const namedP3Colour = box('colr', 'nclx', u16(12, 13, 6), u8(0x80));
export const mirror = (axis) => box('imir', u8(axis));
export const quarterTurns = (count) => box('irot', u8(count));

/** A HEIC laid out as phones write them: a grid of tiles, here all the same, with `properties` on the whole. */
export function tiledHeic(width, height, ...properties) {
  const [columns, rows] = [width, height].map((side) => Math.ceil(side / TILE_SIDE));
  const tiles = Array.from({ length: columns * rows }, (_, index) => index + 2);
  const grid = Buffer.concat([u8(0, 0, rows - 1, columns - 1), u16(width, height)]);
  const pixels = boxOfTile('mdat').subarray(8);
  const item = (id, type, hidden) => box('infe', u8(2, 0, 0, hidden), u16(id, 0), type, '\0');
  const place = (id, offset, length) => Buffer.concat([u16(id, 0, 1), u32(offset, length)]);
  const size = (...sides) => box('ispe', u32(0, ...sides));
  const start = Buffer.concat([box('ftyp', 'heic', u32(0), 'mif1', 'heic'), box('mdat', grid, pixels)]);
  const gridAt = start.length - pixels.length - grid.length;
  const meta = box(
    'meta',
    u32(0),
    boxOfTile('hdlr'),
    box('pitm', u32(0), u16(1)),
    box(
      'iloc',
      u32(0),
      u8(0x44, 0),
      u16(tiles.length + 1),
      place(1, gridAt, grid.length),
      ...tiles.map((id) => place(id, gridAt + grid.length, pixels.length)),
    ),
    box('iinf', u32(0), u16(tiles.length + 1), item(1, 'grid', 0), ...tiles.map((id) => item(id, 'hvc1', 1))),
    box('iref', u32(0), box('dimg', u16(1, tiles.length, ...tiles))),
    box(
      'iprp',
      box('ipco', boxOfTile('hvcC'), size(TILE_SIDE, TILE_SIDE), size(width, height), ...properties),
      box(
        'ipma',
        u32(0, tiles.length + 1),
        u16(1),
        u8(properties.length + 1, 3, ...properties.map((_, index) => 0x84 + index)),
        ...tiles.flatMap((id) => [u16(id), u8(2, 0x81, 2)]),
      ),
    ),
  );
  return Buffer.concat([start, meta]);
}

export const flat = (width, height, background = '#3366cc', channels = 3) =>
  sharp({ create: { width, height, channels, background } });

/** A small AVIF or HEIC whose header claims another size. Making a real one that large takes gigabytes. */
export function claiming(width, height, file = TILE) {
  const changed = Buffer.from(file);
  u32(width, height).copy(changed, changed.indexOf('ispe') + 8);
  return changed;
}

/** Sends the start of an upload and then nothing. `sent` resolves once that has left. */
export function stallUpload(url, token, bytes) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
  const upload = request(`${url}/api/photos`, { method: 'POST', headers, agent: false }).on(
    'error',
    () => undefined,
  );
  upload.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  return { upload, sent: new Promise((resolve) => upload.write(bytes, resolve)) };
}

// Part of heavyProcess.js. It calls libheif's C interface, because the JavaScript one can only decode a whole picture at once,
// which takes 14 bytes a pixel. Phones store a photo as a grid of small tiles.
import heif from 'libheif-js/wasm-bundle.js';

const [RGB_SPACE, INTERLEAVED] = [1, 10];
const CHROMA_BY_CHANNELS = { 3: 10, 4: 11 };

/** Room for what a call gives back: a `heif_error`, and a pointer or a `heif_image_tiling`. */
const [error, result] = [heif._malloc(16), heif._malloc(128)];
const wordAt = (address, index = 0) => heif.HEAPU32[address / 4 + index];

/** A C function that returns a struct takes the place for it as its first argument. */
function call(name, ...parameters) {
  heif[`_heif_${name}`](error, ...parameters);
  if (wordAt(error) !== 0) throw new Error(`libheif's ${name} failed with code ${wordAt(error)}`);
  return wordAt(result);
}

const fieldsOfResult = (count) => Array.from({ length: count }, (_, field) => wordAt(result, field));

// libheif gives wrong places for the tiles of a turned picture, so they are read as stored, and turned afterwards.
const asStored = heif._heif_decoding_options_alloc();
const IGNORE_TRANSFORMATIONS = 1;
heif.HEAPU8[asStored + IGNORE_TRANSFORMATIONS] = 1;

function tilingOf(handle) {
  call('image_handle_get_image_tiling', handle, false, result);
  const [, columns, rows, tileWidth, tileHeight, width, height] = fieldsOfResult(7);
  return { columns, rows, tileWidth, tileHeight, width, height };
}

const MAX_TRANSFORMATIONS = 8;
const [CROP, ROTATION, MIRROR] = ['clap', 'irot', 'imir'].map((name) => Buffer.from(name).readUInt32BE());

/** The part of the stored picture that is shown, and how to set it upright: mirror it or not, then turn it clockwise. */
function framingOf(context, handle, { width, height }) {
  const item = heif._heif_image_handle_get_item_id(handle);
  const count = heif._heif_item_get_transformation_properties(context, item, result, MAX_TRANSFORMATIONS);
  const framing = { left: 0, top: 0, width, height, mirrored: false, angle: 0 };
  for (const property of fieldsOfResult(count)) {
    const read = (name, ...rest) => heif[`_heif_item_get_property_${name}`](context, item, property, ...rest);
    const type = read('type');
    if (type === ROTATION) framing.angle -= read('transform_rotation_ccw');
    if (type === MIRROR) {
      framing.angle = (read('transform_mirror') === 0 ? 180 : 0) - framing.angle;
      framing.mirrored = !framing.mirrored;
    }
    if (type === CROP) {
      read('transform_crop_borders', width, height, result, result + 4, result + 8, result + 12);
      const [left, top, right, bottom] = fieldsOfResult(4);
      Object.assign(framing, { left, top, width: width - left - right, height: height - top - bottom });
    }
  }
  return framing;
}

/** Decodes one tile into the picture, without the parts that hang over its edges. */
function paintTile(picture, handle, tiling, column, row) {
  const { data, width, height, channels } = picture;
  const chroma = CHROMA_BY_CHANNELS[channels];
  const tile = call(
    'image_handle_decode_image_tile',
    handle,
    result,
    RGB_SPACE,
    chroma,
    asStored,
    column,
    row,
  );
  const pixels = heif._heif_image_get_plane_readonly(tile, INTERLEAVED, result);
  const stride = wordAt(result);
  const [left, top] = [column * tiling.tileWidth - picture.left, row * tiling.tileHeight - picture.top];
  const right = Math.min(left + heif._heif_image_get_width(tile, INTERLEAVED), width);
  const bottom = Math.min(top + heif._heif_image_get_height(tile, INTERLEAVED), height);
  const x = Math.max(left, 0);
  for (let y = Math.max(top, 0); y < bottom && x < right; y++) {
    const start = pixels + (y - top) * stride + (x - left) * channels;
    data.set(heif.HEAPU8.subarray(start, start + (right - x) * channels), (y * width + x) * channels);
  }
  heif._heif_image_release(tile);
}

function decode(context, handle, { maxPixels, maxTilePixels }) {
  const tiling = tilingOf(handle);
  // A small crop can be cut from any number of tiles.
  const { columns, rows, tileWidth, tileHeight } = tiling;
  if (tileWidth * tileHeight > maxTilePixels || columns * tileWidth * rows * tileHeight > maxPixels)
    return null;
  // The tiling is that of the first tile, and a later one could claim more.
  heif._heif_context_set_maximum_image_size_limit(context, Math.ceil(Math.sqrt(maxTilePixels)));

  const framing = framingOf(context, handle, tiling);
  const channels = heif._heif_image_handle_has_alpha_channel(handle) ? 4 : 3;
  const picture = { ...framing, channels, data: new Uint8Array(framing.width * framing.height * channels) };
  for (let row = 0; row < rows; row++)
    for (let column = 0; column < columns; column++) paintTile(picture, handle, tiling, column, row);
  return picture;
}

/** Gives null if the picture's tiles are too large or too many. */
export function decodeToPixels(file, limits) {
  const [context, bytes] = [heif._heif_context_alloc(), heif._malloc(file.length)];
  let handle = 0;
  try {
    heif.HEAPU8.set(file, bytes);
    call('context_read_from_memory_without_copy', context, bytes, file.length, 0);
    handle = call('context_get_primary_image_handle', context, result);
    return decode(context, handle, limits);
  } finally {
    if (handle) heif._heif_image_handle_release(handle);
    heif._heif_context_free(context);
    heif._free(bytes);
  }
}

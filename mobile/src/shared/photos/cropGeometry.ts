interface Size {
  width: number;
  height: number;
}

/** Where the picture sits behind the frame. `x` and `y` are in frame widths, from centre to centre. */
export interface Framing {
  x: number;
  y: number;
  zoom: number;
}

export interface CropRegion extends Size {
  originX: number;
  originY: number;
}

export const CENTRED: Framing = { x: 0, y: 0, zoom: 1 };
const MAX_ZOOM = 4;

/** The picture's size in frame widths when it just covers a frame of this aspect. */
export function coverSize(picture: Size, aspect: number): Size {
  'worklet';
  const scale = Math.max(1 / picture.width, 1 / aspect / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** Moves by `x` and `y` and multiplies the zoom, as far as the picture still covers the frame. */
export function reframe(from: Framing, change: Partial<Framing>, picture: Size, aspect: number): Framing {
  'worklet';
  const cover = coverSize(picture, aspect);
  const zoom = clamp(from.zoom * (change.zoom ?? 1), 1, MAX_ZOOM);
  const slackX = Math.max(0, cover.width * zoom - 1) / 2;
  const slackY = Math.max(0, cover.height * zoom - 1 / aspect) / 2;
  return {
    x: clamp((from.x * zoom) / from.zoom + (change.x ?? 0), -slackX, slackX),
    y: clamp((from.y * zoom) / from.zoom + (change.y ?? 0), -slackY, slackY),
    zoom,
  };
}

/** The pixels inside the frame. Native cropping throws on a region that strays outside the picture. */
export function regionOf({ x, y, zoom }: Framing, picture: Size, aspect: number): CropRegion {
  const frameWidth = picture.width / (coverSize(picture, aspect).width * zoom);
  const width = clamp(Math.round(frameWidth), 1, picture.width);
  const height = clamp(Math.round(frameWidth / aspect), 1, picture.height);
  return {
    originX: clamp(Math.round((picture.width - width) / 2 - x * frameWidth), 0, picture.width - width),
    originY: clamp(Math.round((picture.height - height) / 2 - y * frameWidth), 0, picture.height - height),
    width,
    height,
  };
}

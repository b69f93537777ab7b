import sharp from 'sharp';

/** A plain JPEG, in the shape that both a file chooser and a member's `upload` take. */
export async function picture({ width = 800, height = 600, color = '#3D7BD9' } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
  return { name: 'picture.jpg', mimeType: 'image/jpeg', buffer };
}

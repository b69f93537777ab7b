import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createAd } from '../adAdmin/support';
import { slotsFor } from '../ads/campaigns';
import { useServer } from '../support';

const server = useServer();
const download = async (url) => (await server.as().request(url)).body;

/** Specks four pixels wide, which outlast the shrinking as leaves and gravel do. */
async function detailed() {
  const noise = { type: 'gaussian', mean: 128, sigma: 14 };
  const specks = sharp({ create: { width: 300, height: 225, channels: 3, background: '#888', noise } });
  return sharp(await specks.png().toBuffer())
    .resize(1200)
    .jpeg({ quality: 95 })
    .toBuffer();
}

test('a detailed photo gets a light thumbnail of the usual size', async () => {
  const photo = await (await server.member()).upload(await detailed());
  const finest = sharp(await download(photo.url)).resize(480);
  expect((await finest.webp().toBuffer()).length).toBeGreaterThan(24_000);
  const thumb = await download(photo.thumbUrl);
  expect(thumb.length).toBeLessThanOrEqual(24_000);
  expect(await sharp(thumb).metadata()).toMatchObject({ width: 480, height: 360 });
});

test("members get only the strip of an ad's photo that its banner shows", async () => {
  const admin = await server.admin();
  const photo = await admin.upload(await detailed());
  await createAd(admin, { photoId: photo.id });
  const [slot] = await slotsFor(await server.member());
  const banner = await download(slot.imageUrl);
  expect(banner.length).toBeLessThanOrEqual(55_000);
  expect(await sharp(banner).metadata()).toMatchObject({ width: 960, height: 320 });
});

test("a member's photo is never cut to a banner", async () => {
  const photo = await (await server.member()).upload();
  expect(await download(`/api/photos/${photo.id}/banner`)).toEqual(await download(photo.url));
});

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MEGABYTE } from '@marketplace/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { picture, useServer } from '../support';
import {
  claiming,
  flat,
  iccColour,
  mirror,
  namedP3Colour,
  quarterTurns,
  stallUpload,
  TILE_COLOUR,
  tiledHeic,
} from './pictures';

const server = useServer();
let member;
beforeAll(async () => (member = await server.member()));

async function colourAt(url, left, top) {
  const stored = sharp((await member.request(url)).body);
  return [...(await stored.extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}
const near = (colour) => colour.map((value) => expect.toSatisfy((found) => Math.abs(found - value) <= 6));
const WHITE = [255, 255, 255];

describe('a logo on a transparent ground', () => {
  const logo = async (ink) =>
    flat(200, 200, '#0000', 4).composite([{ input: await flat(100, 100, ink).png().toBuffer() }]);

  test.each(['png', 'webp', 'gif', 'avif'])('a dark %s stands on white', async (format) => {
    const photo = await member.upload(await (await logo('#141414')).toFormat(format).toBuffer());
    for (const url of [photo.url, photo.thumbUrl]) {
      expect(await colourAt(url, 10, 10)).toEqual(near(WHITE));
      expect(await colourAt(url, 100, 100)).toEqual(near([20, 20, 20]));
    }
  });

  test.each(['b-w', 'rgb16'])('so does a PNG in %s', async (space) => {
    const png = await (await logo('#141414')).png().toBuffer();
    const { url } = await member.upload(await sharp(png).toColourspace(space).png().toBuffer());
    expect([await colourAt(url, 10, 10), await colourAt(url, 100, 100)]).toEqual([
      near(WHITE),
      near([20, 20, 20]),
    ]);
  });

  test('a white one stands on grey', async () => {
    const { url } = await member.upload(await (await logo('#fff')).png().toBuffer());
    expect([await colourAt(url, 10, 10), await colourAt(url, 100, 100)]).toEqual([
      near([107, 107, 107]),
      near(WHITE),
    ]);
  });
});

describe('a HEIC from a phone', () => {
  test('in Display P3, it has the colours of its JPEG twin', async () => {
    const twin = await picture(512, 512, `rgb(${TILE_COLOUR.join()})`).then((jpeg) =>
      sharp(jpeg).withIccProfile('p3').toBuffer(),
    );
    const { icc } = await sharp(twin).metadata();
    const shown = async (file) => colourAt((await member.upload(file)).url, 400, 400);
    for (const file of [twin, tiledHeic(600, 600, iccColour(icc)), tiledHeic(600, 600, namedP3Colour)])
      expect(await shown(file)).toEqual(near(TILE_COLOUR));
    expect(await shown(tiledHeic(600, 600))).not.toEqual(near(TILE_COLOUR));
  });

  // Stored, it is 900×600, with white where x and y both fall in the first half of a tile.
  test.each([
    ['as stored', [], (shown) => shown],
    ['turned left', [quarterTurns(1)], (shown) => shown.rotate(90)],
    ['turned right', [quarterTurns(3)], (shown) => shown.rotate(270)],
    ['upside down and mirrored', [quarterTurns(2), mirror(0)], (shown) => shown.flop()],
    ['turned and mirrored', [quarterTurns(3), mirror(1)], (shown) => shown.flop().rotate(270)],
  ])('%s, its tiles are each in their place', async (_, framing, undo) => {
    const photo = await member.upload(tiledHeic(900, 600, ...framing));
    const stored = sharp((await member.request(photo.url)).body);
    const { data, info } = await undo(stored)
      .extractChannel('green')
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([900, 600]);
    for (const x of [5, 250, 262, 505, 518, 762, 775, 895])
      for (const y of [5, 250, 262, 505, 518, 595])
        expect(data[y * 900 + x] > 160, `${x}, ${y}`).toBe(x % 512 < 256 && y % 512 < 256);
  });

  test('of 48 megapixels, it is resized', async () => {
    expect(await member.upload(tiledHeic(8064, 6048))).toMatchObject({ width: 1600, height: 1200 });
  });
});

test.each([
  [
    'an AVIF of 8000×8000',
    async () => claiming(8000, 8000, await flat(64, 64).avif().toBuffer()),
    /for its format/,
  ],
  ['a HEIC of 48 megapixels in one tile', () => claiming(8000, 6000), /for its format/],
  ['a strip of 100,000 pixels', () => flat(100_000, 2).png().toBuffer(), /pixels long/],
])('%s is refused undecoded, with the cause', async (_, make, cause) => {
  const answer = await member.attemptUpload(await make());
  expect(answer).toBeRefused(413, 'photo_too_large');
  expect(answer.body.error.message).toMatch(cause);
});

test("one member's stalled uploads hold up nobody else's, nor their own once dropped, and leave no files", async () => {
  const staller = await server.member();
  const start = Buffer.alloc(24 * MEGABYTE);
  const stalled = Array.from({ length: 12 }, () => stallUpload(server.url, staller.token, start));
  let arrived = 0;
  await new Promise((resolve) =>
    stalled.forEach(({ sent }) => sent.then(() => ++arrived === 8 && resolve())),
  );
  expect((await member.attemptUpload(await picture())).status).toBe(201);

  for (const { upload } of stalled) upload.destroy();
  expect((await staller.attemptUpload(await picture())).status).toBe(201);
  expect(readdirSync(join(server.storage.DATA_DIR, 'photos')).filter((name) => name.length > 2)).toEqual([]);
});

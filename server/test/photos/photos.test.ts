import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES } from '@marketplace/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY, picture, useServer } from '../support';

const server = useServer();
let member;
beforeAll(async () => (member = await server.member()));

/** 128×96 and blue, with a red top-left quarter. Made from `corner` by heif-enc. */
const HEIC = readFileSync(new URL('corner.heic', import.meta.url));
const corner = async () =>
  sharp(await picture(128, 96, '#00f'))
    .composite([{ input: await picture(64, 48, '#f00'), left: 0, top: 0 }])
    .png()
    .toBuffer();
const noise = () =>
  sharp({
    create: {
      width: 400,
      height: 300,
      channels: 3,
      background: '#888',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

const download = async (url) => (await server.as().request(url)).body;
function filesOf({ id }) {
  const folder = join(server.storage.DATA_DIR, 'photos', id.slice(0, 2));
  return readdirSync(folder)
    .filter((name) => name.startsWith(id))
    .map((name) => join(folder, name));
}

async function expectUprightCorner(photo) {
  expect(photo).toMatchObject({ width: 128, height: 96 });
  for (const url of [photo.url, photo.thumbUrl]) {
    const quarters = await sharp(await download(url))
      .resize(2, 2, { fit: 'fill' })
      .extractChannel('red')
      .raw()
      .toBuffer();
    expect([...quarters].map((red) => red > 128)).toEqual([true, false, false, false]);
  }
}

describe('converting', () => {
  test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('%s is read by its content', async (format) => {
    await expectUprightCorner(
      await member.upload(
        await sharp(await corner())
          .toFormat(format)
          .toBuffer(),
      ),
    );
  });

  test('HEIC is read', async () => expectUprightCorner(await member.upload(HEIC)));

  // How a camera stores the picture for each EXIF orientation: mirrored or not, then turned.
  test.each([
    [1, false, 0],
    [2, true, 0],
    [3, false, 180],
    [4, true, 180],
    [5, true, 270],
    [6, false, 270],
    [7, true, 90],
    [8, false, 90],
  ])('orientation %i comes out upright, thumbnail too', async (orientation, mirrored, angle) => {
    const flopped = await sharp(await corner())
      .flop(mirrored)
      .toBuffer();
    const turned = await sharp(flopped).rotate(angle).toBuffer();
    await expectUprightCorner(
      await member.upload(await sharp(turned).withMetadata({ orientation }).jpeg().toBuffer()),
    );
  });

  test('no metadata is stored or served', async () => {
    const tagged = await sharp(await picture())
      .withExif({
        IFD0: { Artist: 'secret' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      })
      .withIccProfile('p3')
      .toBuffer();
    expect(tagged.includes('secret')).toBe(true);
    const photo = await member.upload(tagged);
    expect(filesOf(photo)).toHaveLength(2);
    for (const bytes of [...filesOf(photo).map((file) => readFileSync(file)), await download(photo.url)]) {
      const { exif, xmp, icc } = await sharp(bytes).metadata();
      expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
    }
  });

  test('a 48-megapixel photo is resized, with a thumbnail and a placeholder', async () => {
    const photo = await member.upload(await picture(8000, 6000));
    expect(photo).toMatchObject({
      width: 1600,
      height: 1200,
      placeholder: expect.stringMatching(/^[\w+/=]{20,}$/),
    });
    expect(await sharp(await download(photo.thumbUrl)).metadata()).toMatchObject({ width: 480, height: 360 });
  });

  test('a picture one pixel high is kept', async () => {
    expect(await member.upload(await picture(9000, 1))).toMatchObject({ width: 1600, height: 1 });
  });
});

describe('refusing', () => {
  async function expectRefusal(bytes, status, cause) {
    const answer = await member.attemptUpload(bytes);
    expect(answer).toBeRefused(status, 'file');
    expect(answer.body.error.fields.file).toMatch(cause);
  }

  test('other formats', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [svg, '%PDF-1.7', await noise().tiff().toBuffer()])
      await expectRefusal(bytes, 415, /JPEG, PNG/);
  });

  test.each(['jpeg', 'png', 'webp', 'avif'])('the first half of a %s', async (format) => {
    const whole = await noise().toFormat(format, { effort: 1 }).toBuffer();
    await expectRefusal(whole.subarray(0, whole.length / 2), 400, /incomplete/);
  });

  test('a HEIC cut in its header or its pixels, after which a whole one still works', async () => {
    for (const length of [HEIC.length / 2, HEIC.length - 40])
      await expectRefusal(HEIC.subarray(0, length), 400, /incomplete/);
    await expectUprightCorner(await member.upload(HEIC));
  });

  test('a HEIC that lacks data which its decoder would not miss', async () => {
    const cut = Buffer.from(HEIC);
    const sizeAt = cut.indexOf('mdat') - 4;
    cut.writeUInt32BE(cut.readUInt32BE(sizeAt) * 2, sizeAt);
    await expectRefusal(cut, 400, /incomplete/);
  });

  test('too many bytes, too many pixels, or none', async () => {
    await expectRefusal(Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, /25 MB/);
    await expectRefusal(Buffer.alloc(MAX_PHOTO_BYTES * 1.5), 413, /25 MB/);
    // The frame header is made to claim 30,000 × 30,000.
    const bomb = await picture();
    bomb.writeUInt32BE(30_000 * 0x10001, bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    await expectRefusal(bomb, 413, /64 megapixels/);
    await expectRefusal('', 400, /Choose a photo/);
  });

  test('a request that is no whole multipart form with a file', async () => {
    const part = (name) => `--x\r\ncontent-disposition: form-data; name="${name}"; filename="a"\r\n\r\nabc`;
    for (const [type, body] of [
      ['application/json', '{}'],
      ['multipart/form-data', 'abc'],
      ['multipart/form-data; boundary=x', 'abc'],
      ['multipart/form-data; boundary=x', '--x--\r\n'],
      ['multipart/form-data; boundary=x', part('file')],
      ['multipart/form-data; boundary=x', `${part('other')}\r\n--x--\r\n`],
    ]) {
      const headers = { authorization: `Bearer ${member.token}`, 'content-type': type };
      const { status } = await fetch(`${server.url}/api/photos`, { method: 'POST', headers, body });
      expect(status, `${type} ${body}`).toBe(400);
    }
  });
});

describe('keeping', () => {
  test('an unused photo is kept for two days, then swept with its files', async () => {
    const photo = await member.upload();
    await server.advance(DAY);
    expect(filesOf(photo)).toHaveLength(2);
    await server.advance(DAY);
    expect(filesOf(photo)).toEqual([]);
    expect(await member.attempt('updateMe', { body: { photoId: photo.id } })).toBeRefused(400, 'photoId');
  });

  test("a purge removes the member's photos and files, and nobody else's", async () => {
    const leaver = await server.member();
    const [used, unused, kept] = [await leaver.upload(), await leaver.upload(), await member.upload()];
    await leaver.call('updateMe', { body: { photoId: used.id } });
    await server.ctx.transaction((ctx) => ctx.announce('memberPurged', { memberId: leaver.id }));
    expect([used, unused, kept].map((photo) => filesOf(photo).length)).toEqual([0, 0, 2]);
    expect(await server.sql(`select from photos where owner_id = '${leaver.id}'`)).toEqual([]);
  });

  test('a photo whose file is missing is a 404 that is not cached', async () => {
    const photo = await member.upload();
    for (const file of filesOf(photo)) rmSync(file);
    const answer = await member.request(photo.url);
    expect(answer).toBeRefused(404);
    expect(answer.headers.get('cache-control')).toBe('no-store');
  });
});

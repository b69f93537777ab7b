import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { attachPhotos, keepPhotos, stopKeepingPhotos } from '../../src/platform';
import { createAd, meet } from '../adAdmin/support';
import { DAY, HOUR, picture, useServer } from '../support';

const server = useServer();
let admin, other;
beforeAll(async () => ([admin, other] = [await server.admin(), await server.member()]));

/** Which of these callers get the picture. Both sizes must agree, and a refusal must be a 404. */
async function whoSees(photo, owner) {
  const seeing = [];
  for (const [name, caller] of Object.entries({ anyone: server.as(), other, owner, admin })) {
    const [full, thumb] = await Promise.all([caller.request(photo.url), caller.request(photo.thumbUrl)]);
    expect([200, 404]).toContain(full.status);
    expect(thumb.status).toBe(full.status);
    if (full.status === 200) seeing.push(name);
  }
  return seeing.join(' ');
}
const ALL = 'anyone other owner admin';

const list = (owner, photo) =>
  owner.call('createListing', {
    body: {
      type: 'product',
      category: 'home',
      title: 'Lamp',
      price: 5,
      currency: 'EUR',
      photoIds: [photo.id],
    },
  });

async function seller() {
  const owner = await server.member();
  const photo = await owner.upload();
  return { owner, photo, listing: await list(owner, photo) };
}

test('a replaced profile photo is gone at once, for its owner too', async () => {
  const owner = await server.member();
  const [old, next] = [await owner.upload(), await owner.upload()];
  await owner.call('updateMe', { body: { photoId: old.id } });
  expect(await whoSees(old, owner)).toBe(ALL);
  await owner.call('updateMe', { body: { photoId: next.id } });
  expect([await whoSees(old, owner), await whoSees(next, owner)]).toEqual(['', ALL]);
});

test('a photo stays public until the last listing that shows it is paused or deleted', async () => {
  const { owner, photo, listing } = await seller();
  const params = { id: (await list(owner, photo)).id };
  await owner.call('updateListing', { params, body: { status: 'paused' } });
  expect(await whoSees(photo, owner)).toBe(ALL);
  await owner.call('deleteListing', { params: { id: listing.id } });
  expect(await whoSees(photo, owner)).toBe('owner admin');
  await owner.call('updateListing', { params, body: { status: 'active' } });
  expect(await whoSees(photo, owner)).toBe(ALL);
  await owner.call('deleteListing', { params });
  expect(await whoSees(photo, owner)).toBe('');
});

test("a suspended member's photos go, and return on reinstatement", async () => {
  const { owner, photo } = await seller();
  const suspend = (suspended) =>
    admin.call('updateMemberStanding', { params: { id: owner.id }, body: { suspended } });
  await suspend(true);
  expect(await whoSees(photo, owner)).toBe('admin');
  await suspend(false);
  expect(await whoSees(photo, owner)).toBe(ALL);
});

test("an ad's picture is public only while the ad is live", async () => {
  const photo = await admin.upload(await picture(1200, 400));
  const body = {
    advertiser: 'Bakery',
    text: 'Bread',
    altText: 'A loaf',
    link: 'https://example.org',
    photoId: photo.id,
  };
  const { id } = await admin.call('createAd', { body });
  expect(await whoSees(photo, other)).toBe(ALL);
  await admin.call('setAdState', { params: { id }, body: { state: 'paused' } });
  expect(await whoSees(photo, other)).toBe('admin');
});

test("a member's banner is not public while its listing or its owner is hidden", async () => {
  const owner = await server.signIn('advertiser');
  await owner.call('updateMe', { body: { displayName: 'Advertiser' } });
  const photo = await owner.upload();
  const listing = await list(owner, photo);
  const body = { advertiser: 'Lamps', text: 'Bright', photoId: photo.id, listingId: listing.id };
  await owner.call('requestAd', { body });
  const [{ ad }] = (await admin.call('listWaitingAdRequests')).items;
  await admin.call('setAdState', { params: { id: ad.id }, body: { state: 'live' } });
  const copy = { url: ad.imageUrl, thumbUrl: ad.imageUrl.replace('full', 'thumb') };
  const suspend = (suspended) =>
    admin.call('updateMemberStanding', { params: { id: owner.id }, body: { suspended } });
  expect(await whoSees(copy, other)).toBe(ALL);
  await suspend(true);
  expect(await whoSees(copy, other)).toBe('admin');
  await suspend(false);
  expect(await whoSees(copy, other)).toBe(ALL);
  await (await server.signIn('advertiser')).call('deleteListing', { params: { id: listing.id } });
  expect(await whoSees(copy, other)).toBe('admin');
});

test("an ad's picture is public only from its start until its end or its last view", async () => {
  const after = (days) => server.ctx.clock.after(days * DAY).toISOString();
  const seeing = ({ imageUrl }) => whoSees({ url: imageUrl, thumbUrl: imageUrl }, other);
  const capped = await createAd(admin, { totalCap: 1 });
  const dated = await createAd(admin, { startsAt: after(1), endsAt: after(2) });
  expect([await seeing(capped), await seeing(dated)]).toEqual([ALL, 'admin']);
  await meet(other, capped);
  await server.advance(DAY);
  expect([await seeing(capped), await seeing(dated)]).toEqual(['admin', ALL]);
  await server.advance(DAY);
  expect(await seeing(dated)).toBe('admin');
});

test('a copy is cached briefly, renewed without its bytes, and not renewed once removed', async () => {
  const { owner, photo, listing } = await seller();
  const { headers } = await other.request(photo.url);
  expect(headers.get('cache-control')).toMatch(/^private, max-age=300\b/);
  const renew = () => other.request(photo.url, { headers: { 'if-none-match': headers.get('etag') } });
  expect(await renew()).toMatchObject({ status: 304 });
  await owner.call('deleteListing', { params: { id: listing.id } });
  expect(await renew()).toBeRefused(404);
});

test('an unused upload is previewed by its address at first, then by its uploader alone, and never cached', async () => {
  const owner = await server.member();
  const photo = await owner.upload();
  const preview = await server.as().request(photo.url);
  expect([preview.status, preview.headers.get('cache-control')]).toEqual([200, 'no-store']);
  await server.advance(HOUR);
  expect(await whoSees(photo, owner)).toBe('owner');
});

test('a kept photo outlives its listing and the sweep, for admins and its readers alone', async () => {
  const { owner, photo, listing } = await seller();
  const evidence = await owner.upload();
  const [report, dispute] = [randomUUID(), randomUUID()];
  await server.ctx.transaction(async (ctx) => {
    await keepPhotos(ctx, { keeperId: report, ids: [photo.id, randomUUID()] });
    await attachPhotos(ctx, { ownerId: owner.id, ids: [evidence.id], field: 'photoIds', private: true });
    await keepPhotos(ctx, { keeperId: dispute, ids: [evidence.id], readerIds: [owner.id] });
  });
  await owner.call('deleteListing', { params: { id: listing.id } });
  await server.advance(3 * DAY);
  expect([await whoSees(photo, owner), await whoSees(evidence, owner)]).toEqual(['admin', 'owner admin']);

  await stopKeepingPhotos(server.ctx, report);
  await server.advance(HOUR);
  expect(await server.sql(`select from photos where id = '${photo.id}'`)).toEqual([]);
});

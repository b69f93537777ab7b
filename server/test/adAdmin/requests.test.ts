import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_OPEN_AD_REQUESTS } from '@marketplace/contract';
import { beforeEach, expect, it, vi } from 'vitest';
import { useServer } from '../support';
import { archiveAll, createAd, meet, servedIds, setState } from './support';

const send = vi.fn(async () => undefined);
const server = useServer({ adapters: () => ({ push: { send } }) });
let admin;

beforeEach(async () => {
  admin = await server.admin();
  await archiveAll(admin);
});

const LAMP = { title: 'Lamp', type: 'product', category: 'home', price: 900, currency: 'EUR' };
const propose = async (member, changes) =>
  member.attempt('requestAd', {
    body: { advertiser: 'Ana Lamps', text: 'Lamps', photoId: (await member.upload()).id, ...changes },
  });
const waiting = () => admin.call('listWaitingAdRequests', { query: {} });
const adOf = async ({ id }) => (await waiting()).items.find((request) => request.id === id).ad;
const read = (member, { id }) => member.call('getAdRequest', { params: { id } });

it('reaches admins as a draft, and once published gives the member the report of that ad alone', async () => {
  const [ana, viewer] = [await server.member('Ana'), await server.member()];
  const listing = await ana.call('createListing', { body: LAMP });
  const { body: request } = await propose(ana, { listingId: listing.id, note: 'Two weeks' });
  expect(request).toMatchObject({ answer: 'waiting', run: null, target: { title: 'Lamp' } });
  expect(await waiting()).toMatchObject({
    items: [{ note: 'Two weeks', member: { id: ana.id }, ad: { state: 'draft' } }],
  });
  expect(await servedIds(viewer)).toEqual([]);
  const picture = { params: { id: request.banner.imageUrl.split('/')[3], size: 'full' } };
  expect((await ana.attempt('getPhoto', picture)).status).toBe(200);
  expect((await viewer.attempt('getPhoto', picture)).status).toBe(404);

  const ad = await adOf(request);
  await setState(admin, ad, 'live');
  await meet(viewer, ad, 'click');
  await meet(viewer, await createAd(admin, { advertiser: 'Ana Lamps' }));
  expect(await read(ana, request)).toMatchObject({ answer: 'approved', run: { totalViews: 1 } });
  const params = { id: request.id };
  const { totals } = await ana.call('getAdRequestReport', { params });
  expect(totals).toEqual({ views: 1, clicks: 1, clickRate: 1, reach: 1 });
  for (const name of ['getAdRequest', 'getAdRequestReport', 'withdrawAdRequest'])
    expect(await viewer.attempt(name, { params })).toBeRefused(404);
  expect(await ana.attempt('withdrawAdRequest', { params })).toBeRefused(409, 'ad_request_answered');
  expect(await admin.attempt('declineAdRequest', { params, body: { reason: 'No' } })).toBeRefused(409);
});

it("refuses someone else's listing or picture", async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const listing = await ben.call('createListing', { body: LAMP });
  expect(await propose(ana, { listingId: listing.id })).toBeRefused(400, 'listingId');
  for (const photoId of [(await ben.upload()).id, (await createAd(admin)).photoId])
    expect(await propose(ana, { photoId })).toBeRefused(400, 'photoId');
});

it('lets three wait, even when sent at once, and a decline or a withdrawal makes room', async () => {
  const ana = await server.member();
  const answers = await Promise.all(Array.from({ length: MAX_OPEN_AD_REQUESTS + 1 }, () => propose(ana)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409]);
  const [one, two] = answers.filter(({ status }) => status === 201).map(({ body }) => body);

  await admin.call('declineAdRequest', { params: { id: one.id }, body: { reason: 'Too blurry' } });
  expect(await read(ana, one)).toMatchObject({ answer: 'declined', declineReason: 'Too blurry' });
  await ana.call('withdrawAdRequest', { params: { id: two.id } });
  expect((await admin.call('getQueueCounts')).adRequests).toBe(1);
  expect([(await propose(ana)).status, (await propose(ana)).status]).toEqual([201, 201]);
});

it('tells the member of each answer once', async () => {
  const ana = await server.member();
  await ana.call('setPushToken', { body: { token: 'ana' } });
  const [yes, no] = [(await propose(ana)).body, (await propose(ana)).body];
  const ad = await adOf(yes);
  for (const state of ['live', 'paused', 'live']) await setState(admin, ad, state);
  await admin.call('declineAdRequest', { params: { id: no.id }, body: { reason: 'Too blurry' } });
  await expect
    .poll(() => send.mock.calls.map(([{ token }, { path }]) => [token, path]))
    .toEqual([yes, no].map(({ id }) => ['ana', `/advertise/${id}`]));
  expect((await ana.call('listNotices')).items).toMatchObject([
    { kind: 'adDeclined', title: 'Lamps', reason: 'Too blurry' },
    { kind: 'adApproved', title: 'Lamps', reason: '' },
  ]);
});

it('is erased by the purge, from published ads and their copies too, and the figures stay', async () => {
  const ana = await server.member();
  const words = { advertiser: 'Qwzzk Ltd', text: 'Qwzzk text', button: 'Qwzzk', note: 'Qwzzk note' };
  const requests = [];
  for (let n = 0; n < 3; n++) requests.push((await propose(ana, words)).body);
  const ads = await Promise.all(requests.map(adOf));
  await setState(admin, ads[0], 'live');
  await meet(await server.member(), ads[0]);
  await admin.call('duplicateAd', { params: { id: ads[0].id } });
  await admin.call('createAdReportLink', { body: { name: words.advertiser } });
  await admin.call('declineAdRequest', { params: { id: requests[1].id }, body: { reason: 'Qwzzk, no' } });

  await ana.call('requestDeletion');
  await admin.call('purgeMemberNow', { params: { id: ana.id } });
  for (const { tablename } of await server.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await server.sql(`select 1 from "${tablename}" line where line::text ~* 'qwzzk'`);
    expect(rows, tablename).toEqual([]);
  }
  const files = readdirSync(join(server.storage.DATA_DIR, 'photos'), { recursive: true }).join();
  for (const { photoId } of ads) expect(files).not.toContain(photoId);
  const kept = await admin.call('getAdminAd', { params: { id: ads[0].id } });
  expect(kept).toMatchObject({ state: 'archived', totalViews: 1 });
});

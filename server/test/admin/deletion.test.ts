import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { duplicateAd } from '../../src/features/ads/manage/editing';
import { onlyOnce } from '../../src/platform/http/idempotency';
import { adBody } from '../adAdmin/support';
import { createScene, DAY, fund, onPostgres, useServer } from '../support';

const server = useServer();
const idsOf = ({ items }) => items.map((item) => item.member?.id ?? item.id);

async function tablesHolding(pattern) {
  const holding = [];
  for (const { tablename } of await server.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await server.sql(
      `select 1 from "${tablename}" line where line::text ~* '${pattern}' limit 1`,
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

const filesOf = (photos) =>
  readdirSync(join(server.storage.DATA_DIR, 'photos'), { recursive: true }).filter((file) =>
    photos.some(({ id }) => file.includes(id)),
  );

test('acceptance check 11: deletion is refused with a reason while an escrow is funded', async () => {
  const { owner, partner, escrow } = await createScene(server, 'Held');
  await fund(partner, escrow.id);
  for (const party of [owner, partner]) {
    const answer = await party.attempt('requestDeletion');
    expect(answer).toBeRefused(409);
    expect(answer.body.error.message).toMatch(/escrow/i);
    expect((await party.call('getMe')).deletionRequestedAt).toBeNull();
  }
});

test('a request hides the member at once, and restoring brings everything back', async () => {
  const { owner, partner, listing, escrow } = await createScene(server, 'Back');
  const sightings = async () => [
    idsOf(await partner.call('listPeople', { query: { q: 'Back' } })).includes(owner.id),
    idsOf(await partner.call('listListings')).includes(listing.id),
    idsOf(await partner.call('getLeaderboard', { query: { period: 'all' } })).includes(owner.id),
    (await partner.attempt('getPerson', { params: { id: owner.id } })).status === 200,
  ];

  await owner.call('requestDeletion');
  expect(await sightings()).toEqual([false, false, false, false]);
  expect((await partner.call('getEscrow', { params: { id: escrow.id } })).state).toBe('cancelled');
  expect(await owner.attempt('openConversation', { body: { memberId: partner.id } })).toBeRefused(
    403,
    'account_inactive',
  );

  await server.advance(29 * DAY);
  const returned = await server.signIn('Back-subject');
  expect((await returned.call('getMe')).deletionRequestedAt).not.toBeNull();
  await returned.call('withdrawDeletion');
  await server.advance(5 * DAY);
  expect(await sightings()).toEqual([true, true, true, true]);
});

test('thirty days on, nothing of the member is left in the database or the photo folder', async () => {
  const { admin, owner, partner, escrow, photos } = await createScene(server, 'Qwzzk');
  const params = { id: escrow.id };
  await fund(partner, escrow.id);
  await owner.call('deliverEscrow', { params });
  await partner.call('releaseEscrow', { params });
  const price = { price: 900, currency: 'EUR' };
  const chair = await partner.call('createListing', {
    body: { title: 'Chair', type: 'product', category: 'home', ...price },
  });
  const { id } = await partner.call('requestPayment', {
    body: { conversationId: escrow.conversationId, listingId: chair.id, amount: 900 },
  });
  await fund(owner, id);
  await owner.call('disputeEscrow', { params: { id }, body: { reason: 'Qwzzk grievance' } });
  await admin.call('resolveDispute', {
    params: { id },
    body: { outcome: 'refunded', note: 'Qwzzk is right' },
  });
  expect(await tablesHolding('qwzzk')).toEqual(
    expect.arrayContaining(['users', 'listings', 'messages', 'escrows', 'reports']),
  );
  expect(filesOf(photos)).toHaveLength(8);

  await owner.call('requestDeletion');
  await server.advance(30 * DAY);

  expect(await tablesHolding(['qwzzk', ...photos.map(({ id }) => id)].join('|'))).toEqual([]);
  expect(filesOf(photos)).toEqual([]);
  expect(await server.sql(`select lat, lng, city_id from users where id = '${owner.id}'`)).toEqual([
    { lat: null, lng: null, city_id: null },
  ]);
  expect(await owner.attempt('getMe')).toBeRefused(401);
  const kept = await partner.call('getEscrow', { params });
  expect(kept).toMatchObject({ amount: 5000, state: 'released', seller: { displayName: '' } });
  expect(kept.events).toHaveLength(4);
  expect((await server.signIn('Qwzzk-subject')).id).not.toBe(owner.id);
});

test('an admin enters a request, sees it in the queue and purges early, but never without one', async () => {
  const [admin, member] = [await server.admin(), await server.member('Leaver')];
  const params = { id: member.id };
  expect(await admin.attempt('purgeMemberNow', { params })).toBeRefused(409, 'no_deletion_request');
  await admin.call('requestDeletionFor', { params });
  expect(idsOf(await admin.call('listDeletionRequests'))).toEqual([member.id]);
  await admin.call('purgeMemberNow', { params });
  expect(idsOf(await admin.call('listDeletionRequests'))).toEqual([]);
  expect(await tablesHolding('leaver')).toEqual([]);
});

test("an early purge also clears the member from other members' stored answers", async () => {
  const [admin, seller, leaver] = [await server.admin(), await server.member(), await server.member('Vxqqj')];
  const once = (name, body) => seller.call(name, { body, headers: { 'idempotency-key': name } });
  const lamp = { title: 'Lamp', type: 'product', category: 'home', price: 900, currency: 'EUR' };
  const listing = await once('createListing', lamp);
  const chat = await once('openConversation', { memberId: leaver.id });
  await once('requestPayment', { conversationId: chat.id, listingId: listing.id, amount: 900 });
  expect(await tablesHolding('vxqqj')).toContain('idempotency_keys');

  await leaver.call('requestDeletion');
  await admin.call('purgeMemberNow', { params: { id: leaver.id } });
  expect(await tablesHolding('vxqqj')).toEqual([]);
  expect(await once('createListing', lamp)).toEqual(listing);
});

async function advertise(admin, seller, title, kind = 'listing') {
  const listing = await seller.call('createListing', {
    body: { title, type: 'product', category: 'home', price: 900, currency: 'EUR' },
  });
  const link = kind === 'listing' ? `/listing/${listing.id}` : `/people/${seller.id}`;
  const request = { body: await adBody(admin, { link }), headers: { 'idempotency-key': listing.id } };
  return { request, ad: await admin.call('createAd', request) };
}

test("a purge erases stored answers that show the member's listing, and their retries make nothing", async () => {
  const [admin, leaver, stayer] = [await server.admin(), await server.member(), await server.member()];
  const lost = await advertise(admin, leaver, 'Jqxzv lamp');
  const kept = await advertise(admin, stayer, 'Brass lamp');
  const copying = { params: { id: lost.ad.id }, headers: { 'idempotency-key': 'copy' } };
  await admin.call('duplicateAd', copying);
  expect(await tablesHolding('jqxzv')).toContain('idempotency_keys');

  await leaver.call('requestDeletion');
  await admin.call('purgeMemberNow', { params: { id: leaver.id } });
  expect(await tablesHolding('jqxzv')).toEqual([]);
  expect(await admin.attempt('createAd', lost.request)).toBeRefused(404);
  expect(await admin.attempt('duplicateAd', copying)).toBeRefused(404);
  expect(await admin.call('createAd', kept.request)).toEqual(kept.ad);
});

test.runIf(onPostgres).each(['listing', 'profile'])(
  'a purge waits for a copy of an ad for the %s, and erases its answer too',
  async (kind) => {
    const [admin, leaver] = [await server.admin(), await server.member('Wzqjx')];
    const { ad } = await advertise(admin, leaver, 'Wzqjx lamp', kind);
    await leaver.call('requestDeletion');

    let purging;
    await onlyOnce(server.ctx, { memberId: admin.id, key: kind, request: kind }, async (ctx) => {
      const copy = await duplicateAd(ctx, ad.id);
      purging = admin.call('purgeMemberNow', { params: { id: leaver.id } });
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await vi.waitFor(async () => expect(await server.sql(waiting)).toHaveLength(1), { timeout: 30_000 });
      return copy;
    });
    await purging;
    expect(await tablesHolding('wzqjx')).toEqual([]);
  },
);

test("a request closes the member's photo addresses, and restoring opens them again", async () => {
  const [leaver, stayer] = [await server.member(), await server.member()];
  const [own, other] = [await leaver.upload(), await stayer.upload()];
  await leaver.call('updateMe', { body: { photoId: own.id } });
  const fetchAll = () =>
    Promise.all([own.url, own.thumbUrl, other.url].map((url) => server.as().request(url)));

  await leaver.call('requestDeletion');
  const hidden = await fetchAll();
  expect(hidden.map(({ status }) => status)).toEqual([404, 404, 200]);
  expect(hidden[0].headers.get('cache-control')).toBe('no-store');
  await leaver.call('withdrawDeletion');
  expect((await fetchAll()).map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('the public page leads to the request, in both languages', async () => {
  const page = (language) =>
    server.as().request('/data-deletion', { headers: { 'accept-language': language } });
  expect((await page('en')).body).toContain('href="/delete-account"');
  expect((await page('es')).body).toContain('Elimina tus datos');
});

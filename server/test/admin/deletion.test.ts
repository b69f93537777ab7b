import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { adBody } from '../adAdmin/support';
import { createScene, DAY, fund, useServer } from '../support';
import { tablesHolding } from './support';

const server = useServer();
const idsOf = ({ items }) => items.map((item) => item.member?.id ?? item.id);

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
  expect(await tablesHolding(server, 'qwzzk')).toEqual(
    expect.arrayContaining(['users', 'listings', 'messages', 'escrows', 'reports']),
  );
  expect(filesOf(photos)).toHaveLength(8);

  await owner.call('requestDeletion');
  await server.advance(30 * DAY);

  expect(await tablesHolding(server, ['qwzzk', ...photos.map(({ id }) => id)].join('|'))).toEqual([]);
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
  expect(await tablesHolding(server, 'leaver')).toEqual([]);
});

test("other members' retries keep nothing of a purged member, and still make nothing twice", async () => {
  const [admin, seller, leaver] = [await server.admin(), await server.member(), await server.member('Vxqqj')];
  const once = (client, name, body) => client.call(name, { body, headers: { 'idempotency-key': name } });
  const ware = { type: 'product', category: 'home', price: 900, currency: 'EUR' };
  const listing = await once(seller, 'createListing', { ...ware, title: 'Lamp' });
  const chat = await once(seller, 'openConversation', { memberId: leaver.id });
  await once(seller, 'requestPayment', { conversationId: chat.id, listingId: listing.id, amount: 900 });
  const theirs = await leaver.call('createListing', { body: { ...ware, title: 'Vxqqj lamp' } });
  const terms = await adBody(admin, { link: `/listing/${theirs.id}` });
  const ad = await once(admin, 'createAd', terms);

  await leaver.call('requestDeletion');
  await admin.call('purgeMemberNow', { params: { id: leaver.id } });
  expect(await tablesHolding(server, 'vxqqj')).toEqual([]);
  expect(await once(seller, 'createListing', { ...ware, title: 'Lamp' })).toEqual(listing);
  const again = await once(admin, 'createAd', terms);
  expect(again.id).toBe(ad.id);
  expect(JSON.stringify(again)).not.toMatch(/vxqqj/i);
});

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

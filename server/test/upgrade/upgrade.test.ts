import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { cellCentre } from '@marketplace/contract';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createStorage, DAY, onPostgres, startServer } from '../support';
import { expectWhole } from './expectWhole';
import { recorded, storeFormat1 } from './recording';

const { members, things } = recorded;
let server, storage, ana, ben;

beforeAll(async () => {
  storage = await createStorage();
  rmSync(join(storage.DATA_DIR, 'database'), { recursive: true, force: true });
  await storeFormat1(storage);
  server = await startServer({ storage, time: Date.now });
  [ana, ben] = [server.as(members.ana.token), server.as(members.ben.token)];
});
afterAll(async () => {
  await server?.close();
  rmSync(storage.DATA_DIR, { recursive: true });
});

const stateOf = async (name) => (await ana.call('getEscrow', { params: { id: things.escrows[name] } })).state;

test('every member, session, listing, photo, message, escrow, ledger entry and ad figure is whole', () =>
  expectWhole(server));

test.skipIf(onPostgres)("PGlite is still the PostgreSQL that wrote format 1's folders", () => {
  expect(readFileSync(join(storage.DATA_DIR, 'database/PG_VERSION'), 'utf8').trim()).toBe('19');
});

test('the leaderboard is as it was, less the member who hides from Discover', async () => {
  const { path, body } = recorded.answers.find(({ path }) => path.includes('leaderboard'));
  const shown = body.items.filter(({ member }) => member.id !== members.hidden.id);
  expect((await ben.request(path)).body.items).toMatchObject(shown);
});

test("stored positions are private: distances lead to a cell's centre, or to a hidden member's town", async () => {
  const porto = (await ben.call('searchCities', { query: { q: 'Porto, Portugal' } })).items[0];
  const pointsOf = ({ id }) =>
    server.sql(`select lat, lng from users where id = '${id}'
      union select lat, lng from listings where owner_id = '${id}' and status <> 'deleted'`);
  expect(await pointsOf(members.ana)).toEqual([cellCentre({ lat: 41.17, lng: -8.59 })]);
  expect(await pointsOf(members.hidden)).toEqual([{ lat: porto.lat, lng: porto.lng }]);
  expect((await ben.call('getListing', { params: { id: things.table } })).distanceKm).toBeCloseTo(275, -1);
});

test('a running promotion stays first in Market, until a newer one is bought', async () => {
  const promoted = async () =>
    (await ben.call('listListings')).items.filter((card) => card.promotedUntil).map(({ id }) => id);
  expect(await promoted()).toEqual([things.table]);
  const [{ same }] = await server.sql(`select promoted_at = at as same
    from listings join promotion_purchases on listing_id = listings.id where listings.id = '${things.table}'`);
  expect(same).toBe(true);
  await server.as(members.admin.token).call('grantPromotion', { params: { id: things.lessons } });
  expect(await promoted()).toEqual([things.lessons, things.table]);
});

test('a receipt that was spent stays spent', async () => {
  const body = { receipt: 'spent-receipt' };
  expect(await ana.attempt('promoteListing', { params: { id: things.lamp }, body })).toBeRefused(
    409,
    'receipt_spent',
  );
  expect(await ana.call('getPromotionCredits')).toEqual({ credits: 0 });
});

test("an ad's figures are those of its first version, and stay with it after an edit", async () => {
  const admin = server.as(members.admin.token);
  const params = { id: things.ads[0] };
  const { totals, versions } = await admin.call('getAdReport', { params });
  expect(totals.views).toBeGreaterThan(0);
  expect(versions).toMatchObject([{ number: 1, current: true, views: totals.views, clicks: totals.clicks }]);
  await admin.call('updateAd', { params, body: { text: 'New words' } });
  expect((await admin.call('getAdReport', { params })).versions).toMatchObject([
    { ...versions[0], current: false },
    { text: 'New words', views: 0 },
  ]);
});

test('a member signs in to the account that they had', async () => {
  expect((await server.signIn('ana')).id).toBe(members.ana.id);
});

test('members stay admitted, with their sales, also once joining needs approval', async () => {
  const admin = await server.admin();
  await admin.call('updateCommunity', { body: { joining: 'approval' } });
  expect(
    await server.sql(`select id from users where display_name <> '' and admission <> 'admitted'`),
  ).toEqual([]);
  const [{ sales }] = await server.sql(
    `select count(*)::int as sales from escrows where state = 'released' and seller_id = '${members.ana.id}'`,
  );
  expect(sales).toBeGreaterThan(0);
  expect((await ben.call('getPerson', { params: { id: members.ana.id } })).completedSales).toBe(sales);
  await admin.call('updateCommunity', { body: { joining: 'open' } });
});

test('a retry from before the upgrade makes nothing twice', async () => {
  const body = { title: 'Wool rug', type: 'product', category: 'home', price: 5000, currency: 'EUR' };
  const again = await ana.call('createListing', { body, headers: { 'idempotency-key': 'listing-8-5000' } });
  expect(again.id).toBe(things.retried);
});

test('a conversation carries on, and a message sent again is not doubled', async () => {
  const socket = await ben.connect();
  onTestFinished(() => socket.socket.close());
  const history = async () => (await ana.call('listMessages', { params: { id: things.chat } })).items;
  const before = await history();
  for (const clientId of ['text', 'new'])
    socket.send({ type: 'send', conversationId: things.chat, kind: 'text', body: 'Hello again', clientId });
  await socket.next('message', ({ clientId }) => clientId === 'new');
  expect(await history()).toMatchObject([{ body: 'Hello again' }, ...before.map(({ id }) => ({ id }))]);
});

test('an escrow that was funded before the upgrade finishes after it', async () => {
  const params = { id: things.escrows.funded };
  const { points } = await ana.call('getMe');
  await ana.call('deliverEscrow', { params });
  expect(await ben.call('releaseEscrow', { params })).toMatchObject({ state: 'released', payout: 4850 });
  expect((await ana.call('getMe')).points).toBe(points + 50);
  expect(
    await server.sql(
      `select kind, amount from ledger_entries where escrow_id = '${params.id}' order by kind`,
    ),
  ).toEqual([
    { kind: 'fee', amount: 150 },
    { kind: 'funded', amount: 5000 },
    { kind: 'payout', amount: 4850 },
  ]);
});

test('deadlines that were running still act, and no sweep takes a photo that is in use', async () => {
  await server.advance(8 * DAY);
  expect(await Promise.all(['requested', 'delivered', 'disputed', 'ofSuspendedBuyer'].map(stateOf))).toEqual([
    'expired',
    'released',
    'disputed',
    'disputed',
  ]);
  for (const { as, path, status } of recorded.answers.filter(({ path }) => /(full|thumb)$/.test(path)))
    expect((await server.as(members[as].token).request(path)).status, path).toBe(status);
});

test('a report and a dispute that have no copies still open, and can be decided', async () => {
  const admin = await server.admin();
  const [{ id }] = (await admin.call('listOpenReports')).items;
  const report = await admin.call('getReport', { params: { id } });
  expect([report.copy, Object.keys(report.current).length]).toEqual([{}, 1]);
  await admin.call('resolveReport', { params: { id }, body: { outcome: 'dismiss' } });
  expect((await admin.call('getReport', { params: { id } })).decision.outcome).toBe('dismiss');

  const params = { id: things.escrows.disputed };
  await ana.call('addStatement', { params, body: { text: 'It was whole' } });
  expect(await admin.call('getDispute', { params })).toMatchObject({
    statements: [{ text: 'It was whole' }],
    copy: { listing: null, chat: null },
  });
  expect((await admin.call('resolveDispute', { params, body: { outcome: 'refunded' } })).state).toBe(
    'refunded',
  );
});

test('a database of a newer format is refused, and left as it was', async () => {
  const newer = await startServer();
  onTestFinished(() => newer.close());
  await newer.sql(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
  );
  await newer.stop();
  // Twice, since the first refusal must let go of the folder's lock.
  await expect(newer.sibling()).rejects.toThrow('a format that this version does not know');
  await expect(newer.sibling()).rejects.toThrow('a format that this version does not know');
});

test('chat partners keep their names, and those who have paid count as buyers', async () => {
  const names = (await ana.call('listConversations')).items.map(({ partner }) => partner.displayName);
  expect(names).toEqual(expect.arrayContaining(['Ben Okafor', 'Suspended Sam']));
  const paid = await server.sql(`select distinct buyer_id as member_id, listing_id
    from escrows join ledger_entries on escrow_id = escrows.id where kind = 'funded' order by 1, 2`);
  expect(paid).not.toEqual([]);
  expect(await server.sql('select * from listing_buyers order by 1, 2')).toEqual(paid);
});

test('stored listings and members are found by a plural and after a typo', async () => {
  const { title } = await ben.call('getListing', { params: { id: things.lamp } });
  const idsOf = async (endpoint, q) => (await ben.call(endpoint, { query: { q } })).items.map(({ id }) => id);
  for (const q of [title, 'lamps', 'lammp']) expect(await idsOf('listListings', q)).toContain(things.lamp);
  expect(await idsOf('listPeople', 'anna')).toContain(members.ana.id);
  expect(
    await server.sql(
      'select from users where words is null union all select from listings where words is null',
    ),
  ).toEqual([]);
});

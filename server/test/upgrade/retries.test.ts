import { hash } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createStorage, startServer } from '../support';
import { recorded, storeFormat1 } from './recording';

const { members, things } = recorded;
const terms = { conversationId: things.chat, listingId: things.table, amount: 5000, description: 'Terms' };
const dates = { startsAt: '2030-01-01T00:00:00.000Z', endsAt: '2031-01-01T00:00:00.000Z' };
const banner = { advertiser: 'Bakery', text: 'Bread', altText: 'A loaf', link: 'https://shop.example/' };

/** Calls whose answers were lost just before the upgrade. Each body is in the order in which format 1 hashed it. */
const LOST = [
  { as: 'ana', name: 'requestPayment', body: terms, made: things.escrows.requested },
  { as: 'ana', name: 'openConversation', body: { memberId: members.ben.id }, made: things.chat },
  {
    as: 'ben',
    name: 'createReport',
    body: { targetType: 'listing', targetId: things.lamp, reason: 'Looks stolen' },
    made: '00000000-0000-4000-8000-000000000001',
  },
  {
    as: 'admin',
    name: 'createProgramme',
    body: { title: 'Makers', description: 'Show', rules: 'Be kind', ...dates, status: 'open' },
    made: things.programme,
  },
  { as: 'admin', name: 'duplicateAd', params: { id: things.ads[0] }, made: things.ads[1] },
  { as: 'admin', name: 'adjustPoints', params: { id: members.ben.id }, body: { points: 7 } },
];
const LOST_AD = { as: 'admin', name: 'createAd', body: { ...banner, photoId: things.ads[0] } };

const storedKey = ({ as, name, params, body, made }) => `insert into public.idempotency_keys values (
  '${members[as].id}', '${hash('sha256', name)}', '${hash('sha256', JSON.stringify([name, params, body]))}',
  '${JSON.stringify({ id: made })}', '${recorded.now}');`;

let server, storage;

beforeAll(async () => {
  storage = await createStorage();
  rmSync(join(storage.DATA_DIR, 'database'), { recursive: true, force: true });
  await storeFormat1(storage, [...LOST, LOST_AD].map(storedKey).join(''));
  server = await startServer({ storage, time: Date.now });
});
afterAll(async () => {
  await server?.close();
  rmSync(storage.DATA_DIR, { recursive: true });
});

const TABLES = ['escrows', 'messages', 'reports', 'programmes', 'ad_campaigns', 'admin_log'];
const totals = () =>
  server.sql(`select sum(points), ${TABLES.map((name) => `(select count(*) from ${name}) as ${name}`)}
    from users`);

async function retry({ as, name, params, body }) {
  const before = await totals();
  const headers = { 'idempotency-key': name };
  const answer = await server.as(members[as].token).attempt(name, { params, body, headers });
  expect(await totals()).toEqual(before);
  return answer;
}

test.each(LOST)('$name, retried after the upgrade, answers with what it had made', async (call) => {
  const { status, body } = await retry(call);
  expect([status, body.id]).toEqual([201, call.made]);
});

test("an ad's fields are hashed in another order now, so its retry is refused and makes no second ad", async () => {
  expect(await retry(LOST_AD)).toBeRefused(422, 'key_reused');
});

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { REWARDED_SALES_PER_PAIR_PER_DAY } from '@marketplace/contract';
import { expect, test, vi } from 'vitest';
import { cli } from '../server/test/operations/support';
import { picture } from '../server/test/support/client';
import { makeMany, query, useInstallation } from './support/installation';
import { Phone } from './support/phone';
import { seeded } from '../scripts/random';

const PAIRS = 100;
const KILLS = 20;
const DATABASE_CRASH_AFTER_KILL = [4, 10, 16];
const CAPS = [
  { totalCap: 150 },
  { dailyCap: 250 },
  { memberDailyCap: 2 },
  { totalCap: 600, memberDailyCap: 5 },
  {},
];
/** Background jobs rightly log these while the database is away. */
const DATABASE_WAS_DOWN = /ECONNRE|57P0|Connection terminated/;

const site = useInstallation(2);
const random = seeded(6);
const pause = (ms) => sleep(ms / 2 + random.below(ms));
let active = true;

async function makePair(index) {
  const [seller, buyer] = [await site.member(`Seller ${index}`), await site.member(`Buyer ${index}`)];
  const ware = { title: `Lamp ${index}`, type: 'product', category: 'home', price: 5000, currency: 'EUR' };
  const listing = await seller.call('createListing', {
    body: { ...ware, photoIds: [(await seller.upload()).id] },
  });
  const chat = await buyer.call('openConversation', { body: { memberId: seller.id } });
  const terms = { conversationId: chat.id, listingId: listing.id };
  return {
    ...terms,
    terms,
    seller: new Phone(site, seller, random),
    buyer: new Phone(site, buyer, random),
    escrowIds: [],
  };
}

async function chat(phone, conversationId) {
  for (let count = 0; active; count++) {
    phone.say(conversationId, `${phone.id}-${count}`);
    await pause(800);
    if (count % 5 === 0) phone.flush();
  }
}

async function trade({ seller, buyer, terms, escrowIds }) {
  while (active) {
    const { id } = await seller.call('requestPayment', {
      body: { ...terms, amount: 100 + random.below(100_000) },
    });
    escrowIds.push(id);
    const params = { id };
    await buyer.call('payEscrow', { params });
    while (active && (await buyer.call('getEscrow', { params })).state === 'requested') await pause(2000);
    const steps = random.chance(0.2)
      ? [[seller, 'cancelEscrow']]
      : [
          [seller, 'deliverEscrow'],
          [buyer, 'releaseEscrow'],
        ];
    for (const [phone, step] of steps) await pause(2000).then(() => phone.call(step, { params }));
  }
}

async function viewAds(phone) {
  while (active) {
    const { items } = await phone.call('listAds', { query: { count: 3 } });
    const events = items.map(({ token }) => ({ token, kind: random.chance(0.1) ? 'click' : 'view' }));
    await pause(4000);
    await phone.call('sendAdEvents', { body: { events } });
  }
}

async function breakThings() {
  for (let kill = 1; kill <= KILLS; kill++) {
    await pause(2000);
    const server = site.servers[kill % 2];
    await server.stop('SIGKILL');
    await server.start();
    if (!DATABASE_CRASH_AFTER_KILL.includes(kill)) continue;
    await pause(2000);
    site.cluster.stop('immediate');
    await pause(1000);
    site.cluster.start();
  }
}

const BREACHES = {
  'an escrow whose ledger does not match its state': `
    select e.id from escrows e, lateral (
      select coalesce(sum(amount) filter (where kind = 'funded'), 0) as funded,
             coalesce(sum(amount) filter (where kind in ('payout', 'fee')), 0) as paid,
             coalesce(sum(amount) filter (where kind = 'refund'), 0) as refunded
      from ledger_entries where escrow_id = e.id) l
    where l.funded <> l.paid + l.refunded + case when e.state in ('funded', 'delivered', 'disputed') then e.amount else 0 end
       or l.funded not in (0, e.amount) or (e.state = 'released') <> (l.paid = e.amount)`,
  "a day's sales of one pair that did not earn 60 points each, up to the limit": `
    select from escrows e, lateral (select coalesce(sum(points), 0) as points from point_events where subject_id = e.id::text) p
    group by least(buyer_id, seller_id), greatest(buyer_id, seller_id), (changed_at at time zone 'UTC')::date
    having sum(p.points) <> 60 * least(count(*) filter (where state = 'released'), ${REWARDED_SALES_PER_PAIR_PER_DAY})`,
  'a total that is not the sum of its events': `
    select id from users where points <> (select coalesce(sum(points), 0) from point_events where member_id = users.id)`,
  'an ad past its total cap, or counted other than once for each token': `
    select a.id from ad_campaigns a, lateral (select coalesce(sum(views), 0) as views from ad_days where ad_id = a.id) d
    where d.views > a.total_cap or d.views <> (select count(*) from ad_spent_tokens where ad_id = a.id)`,
  'an ad past its daily cap': `select ad_id from ad_days join ad_campaigns a on a.id = ad_id where views > a.daily_cap`,
  "an ad past a member's cap": `
    select ad_id from ad_spent_tokens join ad_campaigns a on a.id = ad_id
    group by ad_id, member_id, day, a.member_daily_cap having count(*) > a.member_daily_cap`,
};

test(`${PAIRS * 2} members lose nothing through ${KILLS} kills and 3 database crashes`, async () => {
  const admin = await site.admin();
  for (const caps of CAPS) {
    const { id: photoId } = await admin.upload(await picture(1200, 400));
    await admin.call('createAd', {
      body: { advertiser: 'Shop', text: 'Sale', altText: 'Sale', link: 'example.org', photoId, ...caps },
    });
  }
  const pairs = await makeMany(PAIRS, makePair);
  const phones = pairs.flatMap(({ seller, buyer }) => [seller, buyer]);
  for (const phone of phones) phone.connect();

  await Promise.all([
    breakThings().finally(() => (active = false)),
    ...pairs.flatMap((pair) => [
      trade(pair),
      chat(pair.seller, pair.conversationId),
      chat(pair.buyer, pair.conversationId),
    ]),
    ...phones.map(viewAds),
  ]);
  await vi.waitFor(
    () => {
      for (const phone of phones) phone.flush();
      expect(phones.filter(({ outbox }) => outbox.size > 0).length).toBe(0);
    },
    { timeout: 60_000, interval: 2000 },
  );
  for (const phone of phones) phone.switchOff();

  const acknowledged = phones
    .flatMap((phone) => [...phone.acknowledged].map((entry) => entry.join(' ')))
    .sort();
  const stored = (await site.sql(`select body || ' ' || id as entry from messages where kind = 'text'`))
    .map(({ entry }) => entry)
    .sort();
  expect(stored).toEqual(acknowledged);
  const escrows = await site.sql('select id, state from escrows');
  expect(escrows.map(({ id }) => id).sort()).toEqual(pairs.flatMap(({ escrowIds }) => escrowIds).sort());
  for (const [breach, text] of Object.entries(BREACHES)) expect(await site.sql(text), breach).toEqual([]);
  expect(site.servers.map(({ running }) => running)).toEqual([true, true]);
  expect(site.loggedFaults().filter((line) => !DATABASE_WAS_DOWN.test(line))).toEqual([]);

  const released = escrows.filter(({ state }) => state === 'released').length;
  const ads = await site.sql('select total_views, total_cap from ad_campaigns order by created_at');
  expect(released).toBeGreaterThan(PAIRS);
  expect(ads[0].total_views).toBe(ads[0].total_cap);
  console.log(
    `${stored.length} messages, ${escrows.length} escrows (${released} released), ad views ${ads.map((ad) => ad.total_views).join(', ')}`,
  );
});

async function fingerprint({ DATABASE_URL, DATA_DIR }) {
  const prints = {
    sequences: await query(DATABASE_URL, 'select sequencename, last_value from pg_sequences order by 1'),
  };
  const tables = await query(
    DATABASE_URL,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'drizzle')`,
  );
  for (const { name } of tables) {
    prints[name] = await query(
      DATABASE_URL,
      `select count(*), md5(string_agg(line::text, '' order by line::text)) from ${name} line`,
    );
  }
  for (const file of readdirSync(DATA_DIR, { recursive: true }).filter((name) => name.endsWith('.webp'))) {
    prints[file] = createHash('sha256')
      .update(readFileSync(join(DATA_DIR, file)))
      .digest('hex');
  }
  return prints;
}

test('a restored backup of all that equals its source', async () => {
  await Promise.all(site.servers.map((server) => server.stop()));
  await site.sql('create database restored');
  const backup = join(site.folder, 'backup');
  const restored = { DATABASE_URL: site.cluster.url('restored'), DATA_DIR: join(site.folder, 'restored') };
  expect(await cli(site.storage, 'backup', backup)).toMatchObject({ code: 0 });
  expect(await cli(restored, 'restore', backup)).toMatchObject({ code: 0 });

  const source = await fingerprint(site.storage);
  expect(Object.keys(source).length).toBeGreaterThan(PAIRS * 2);
  expect(await fingerprint(restored)).toEqual(source);
});

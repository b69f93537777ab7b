import { adPriceEarned } from '@marketplace/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { adDays } from '../../src/features/ads/tables';
import { DAY } from '../../src/platform';
import { useServer } from '../support';
import { archiveAll, createAd, editAd, meet, setState } from './support';

const server = useServer();
let admin;

beforeEach(async () => {
  admin = await server.admin();
  await archiveAll(admin);
});

const linkFor = async (name) => (await admin.call('createAdReportLink', { body: { name } })).path;
async function open(path) {
  const answer = await fetch(server.url + path);
  return { status: answer.status, text: await answer.text(), headers: answer.headers };
}
const picturesOf = ({ text }) => [...text.matchAll(/src="(\/ad-report[^"]+)"/g)].map(([, path]) => path);
const tile = ({ text }, name) => new RegExp(`<dt>${name}</dt>\\s*<dd>([^<]*)`).exec(text)[1];

describe("a shop's report link", () => {
  it('shows its own published banners to anyone, with each member reached once, until it is revoked', async () => {
    const name = 'Café <b>Olé';
    const [one, two] = [
      await createAd(admin, { advertiser: name, text: 'Espresso <script>' }),
      await createAd(admin, { advertiser: 'CAFE <b>ole', text: 'Churros' }),
    ];
    await createAd(admin, { advertiser: name, text: 'Secret draft', state: 'draft' });
    const member = await server.member('Vera Viewer');
    await meet(member, one, 'click');
    await meet(member, two);
    await createAd(admin, { advertiser: 'Rival', text: 'Rival offer' });
    await setState(admin, two, 'paused');

    const path = await linkFor(name);
    expect(await linkFor('cafe <b>ole')).toBe(path);
    const page = await open(path);
    expect(['Views', 'Clicks', 'People reached'].map((name) => tile(page, name))).toEqual(['2', '1', '1']);
    expect(page.text).toContain('Churros');
    expect(page.text).not.toMatch(/Secret draft|Rival|Vera|<script>|<b>/);
    expect(page.headers.get('x-robots-tag')).toBe('noindex');
    expect(tile(await open(`${path}?language=es`), 'Vistas')).toBe('2');

    const pictures = picturesOf(page);
    expect(await Promise.all(pictures.map(async (each) => (await open(each)).status))).toEqual([200, 200]);
    const [rivalPicture] = picturesOf(await open(await linkFor('Rival')));
    expect((await open(`${path}/pictures/${rivalPicture.split('/').at(-1)}`)).status).toBe(404);

    await admin.call('revokeAdReportLink', { body: { name } });
    expect(await linkFor(name)).not.toBe(path);
    for (const each of [path, pictures[0], '/ad-report/%00', `${path}/2027-13`])
      expect((await open(each)).status).toBe(404);
  });

  it('follows a corrected name, and never shows another shop', async () => {
    const ad = await createAd(admin, { advertiser: 'Florist' });
    const path = await linkFor('Florist');
    await editAd(admin, ad, { advertiser: 'Old Florist' });
    await createAd(admin, { advertiser: 'Florist', text: 'Rival offer' });
    const { text } = await open(path);
    expect(text).toContain('Old Florist');
    expect(text).not.toContain('Rival offer');
    expect(await linkFor('Old Florist')).toBe(path);

    await editAd(admin, { id: ad.id }, { advertiser: 'Florist' });
    expect((await open(path)).status).toBe(404);
  });
});

describe('the monthly statement', () => {
  const statement = (name, month) => admin.call('getAdStatement', { query: { name, month } });
  const delivered = ({ id }, views) =>
    server.ctx.db
      .insert(adDays)
      .values(Object.entries(views).map(([day, views]) => ({ adId: id, day, views })));

  it('spreads a price over its months to the cent, and totals each currency apart', async () => {
    const terms = { advertiser: 'Cycles', endsAt: server.ctx.clock.after(30 * DAY).toISOString() };
    const euros = await createAd(admin, { ...terms, totalCap: 3, price: 10_000, currency: 'EUR' });
    const yen = await createAd(admin, { ...terms, totalCap: 10, price: 5000, currency: 'JPY' });
    const flat = await createAd(admin, { advertiser: 'Cycles', price: 700, currency: 'EUR' });
    await createAd(admin, { ...terms, totalCap: 5, price: 999, currency: 'EUR', state: 'draft' });
    await delivered(euros, { '2020-01-31': 1, '2020-02-01': 1, '2020-03-01': 1 });
    await delivered(yen, { '2020-02-29': 4 });
    await delivered(flat, { '2020-02-10': 2, '2020-03-10': 2 });

    const months = await Promise.all(['01', '02', '03'].map((month) => statement('cycles', `2020-${month}`)));
    const owed = months.map(({ totals }) =>
      Object.fromEntries(totals.map((row) => [row.currency, row.owed])),
    );
    expect(owed).toEqual([{ EUR: 3333 }, { EUR: 3333 + 700, JPY: 2000 }, { EUR: 3334 }]);
    expect(months[1].lines.find(({ id }) => id === euros.id)).toMatchObject({
      booked: 3,
      delivered: 1,
      deliveredByMonthEnd: 2,
    });
    expect((await statement('Cycles', '2019-12')).lines).toEqual([]);
    // What is still due is listed with no views, and what was delivered in full is not.
    expect((await statement('Cycles')).lines.map(({ id }) => id).sort()).toEqual([yen.id, flat.id].sort());

    const { text } = await open(`${await linkFor('Cycles')}/2020-02`);
    for (const amount of ['€40.33', '¥2,000']) expect(text).toContain(amount);
  });

  it('changes what a past month owed only when the admin says to restate it', async () => {
    const sold = { advertiser: 'Kites', totalCap: 1000, price: 10_000, currency: 'EUR' };
    const { id } = await createAd(admin, sold);
    const edit = (changes) => editAd(admin, { id }, changes);
    await meet(await server.member(), { id });
    expect((await edit({ price: 5000 })).status).toBe(200);

    await delivered({ id }, { '2020-01-31': 300, '2020-02-01': 100 });
    for (const change of [{ price: 9000 }, { price: null }, { totalCap: 2000 }, { currency: 'USD' }])
      expect(await edit(change)).toBeRefused(409, 'changes_past_statements');
    expect((await edit({ price: 10_000, totalCap: 2000 })).status).toBe(200);
    expect((await statement('Kites', '2020-01')).totals).toMatchObject([{ currency: 'EUR', owed: 1500 }]);

    expect((await edit({ price: 1000, restate: true })).status).toBe(200);
    expect((await statement('Kites', '2020-01')).totals).toMatchObject([{ currency: 'EUR', owed: 150 }]);
  });

  it('is exact at the largest price and cap', () => {
    expect(adPriceEarned(999_999_999, 1e9, 999_999_999)).toBe(999_999_998);
  });
});

it('closes only the reports that the admin saw, and keeps their reasons once the ad is paused', async () => {
  const params = { id: (await createAd(admin)).id };
  const flag = async (reason) => (await server.member()).call('reportAd', { params, body: { reason } });
  const queued = async () => (await admin.call('listReportedAds', { query: {} })).items;
  await flag('broken');
  const [{ reportIds }] = await queued();
  await flag('scam');
  await admin.call('settleReportedAd', { params, body: { pause: false, reportIds } });
  const [left] = await queued();
  expect(left.reasons).toEqual([{ reason: 'scam', count: 1 }]);

  await admin.call('settleReportedAd', { params, body: { pause: true, reportIds: left.reportIds } });
  expect(await queued()).toEqual([]);
  const { items } = await admin.call('listAdReportReasons', { params });
  expect(items.map(({ reason }) => reason)).toEqual(['broken', 'scam']);
});

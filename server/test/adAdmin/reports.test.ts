import { beforeEach, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/platform';
import { useServer } from '../support';
import { archiveAll, createAd, meet, servedIds, setState } from './support';

const server = useServer();
let admin;
const report = ({ id }, query) => admin.call('getAdReport', { params: { id }, query });
const csv = ({ id }, query) => admin.attempt('getAdReportCsv', { params: { id }, query });
const lines = (text) => text.trimEnd().split('\r\n');
const advanceToUtcHour = (hour) => server.advance((hour * HOUR - (server.ctx.clock.now() % DAY) + DAY) % DAY);

beforeEach(async () => {
  admin = await server.admin();
  await archiveAll(admin);
});

describe("an ad's report", () => {
  it('starts at zero, and shows each event at once', async () => {
    const ad = await createAd(admin);
    const nothing = { served: 0, views: 0, clicks: 0, clickRate: null, reach: 0, hides: 0, reports: 0 };
    expect(await report(ad)).toMatchObject({ totals: nothing, days: [nothing] });

    const [ana, bo] = [await server.member(), await server.member()];
    await meet(ana, ad);
    await meet(ana, ad, 'click');
    await meet(bo, ad);
    await ana.call('hideAd', { params: { id: ad.id } });
    await bo.call('reportAd', { params: { id: ad.id }, body: { reason: 'scam' } });
    expect((await report(ad)).totals).toEqual({
      served: 18,
      views: 3,
      clicks: 1,
      clickRate: 0.3333,
      reach: 2,
      hides: 1,
      reports: 1,
    });
  });

  it('puts 23:30 and 00:30 of a UTC−3 campaign on two days, and counts the member once', async () => {
    await advanceToUtcHour(2.5);
    const [member, ad] = [await server.member(), await createAd(admin, { timeZone: 'America/Sao_Paulo' })];
    await meet(member, ad);
    await server.advance(HOUR);
    await meet(member, ad);
    expect(await report(ad)).toMatchObject({
      days: [
        { views: 1, reach: 1 },
        { views: 1, reach: 1 },
      ],
      totals: { views: 2, reach: 1 },
    });
  });

  it('filtered to one week has a CSV that equals it and names no member', async () => {
    const [member, ad] = [await server.member('Wilhelmina'), await createAd(admin)];
    const other = await createAd(admin);
    for (const [kind, days] of [
      ['view', 8],
      ['click', 2],
      ['view', 0],
    ]) {
      await meet(member, ad, kind);
      await meet(member, other);
      await server.advance(days * DAY);
    }
    const week = await report(ad, { lastDays: 7 });
    const { body, headers } = await csv(ad, { from: week.from, to: week.to });

    expect(week.days.map(({ views }) => views)).toEqual([0, 0, 0, 0, 1, 0, 1]);
    const rate = { 0: '0.00%', 1: '100.00%', null: '' };
    expect(lines(body)).toEqual([
      'Advertiser,Ad,Day,Served,Views,Clicks,Click rate,Reach,Hides,Reports,Time zone',
      ...week.days.map(
        (day) =>
          `Corner Bakery,Warm bread at seven,${day.day},${day.served},${day.views},${day.clicks},${rate[day.clickRate]},${day.reach},0,0,UTC`,
      ),
      `Corner Bakery,Warm bread at seven,Total,${week.totals.served},2,1,50.00%,1,0,0,UTC`,
    ]);
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="ads-corner-bakery-${week.from}-${week.to}.csv"`,
    );
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['-2+3', "'-2+3"],
    ['Shop;=1+1', '"Shop;=1+1"'],
    ['"李明", Ltd', '"""李明"", Ltd"'],
  ])('keeps an advertiser named %s as text in a spreadsheet', async (name, cell) => {
    const { body } = await csv(await createAd(admin, { advertiser: name, text: name }));
    expect(lines(body).at(-1)).toBe(`${cell},${cell},Total,0,0,0,,0,0,0,UTC`);
  });

  it.each([
    ['to', { from: '2030-02-02', to: '2030-02-01' }],
    ['from', { from: '2030-02-30' }],
    ['from', { from: '2000-01-01' }],
    ['lastDays', { lastDays: 0 }],
  ])('blames %s for the range %j', async (field, range) => {
    expect(await csv(await createAd(admin), range)).toBeRefused(400, field);
  });
});

describe('the CSV in Spanish', () => {
  it('parts columns with semicolons and decimals with commas, keeps accents, and names its zone', async () => {
    const ad = await createAd(admin, { advertiser: 'Pan, té', text: 'Más pan', timeZone: 'Europe/Madrid' });
    const member = await server.member();
    for (const kind of ['click', 'view', 'view']) await meet(member, ad, kind);
    const headers = { 'accept-language': 'es' };
    const body = await admin.call('getAdReportCsv', { params: { id: ad.id }, headers });
    expect([lines(body)[0], lines(body).at(-1)]).toEqual([
      'Anunciante;Anuncio;Día;Servidos;Vistas;Clics;Tasa de clics;Alcance;Ocultado;Denuncias;Zona horaria',
      '"Pan, té";Más pan;Total;18;3;1;33,33%;1;0;0;Europe/Madrid',
    ]);
  });
});

it('shows no reach over a span in which a member could count twice', async () => {
  const ad = await createAd(admin);
  await meet(await server.signIn('regular'), ad);
  await server.advance(100 * DAY);
  await meet(await server.signIn('regular'), ad);
  admin = await server.admin();
  expect(await report(ad)).toMatchObject({ totals: { views: 2, reach: null }, ads: [{ reach: null }] });
  expect((await report(ad, { lastDays: 92 })).totals).toMatchObject({ views: 1, reach: 1 });
});

describe("an advertiser's report", () => {
  it('leaves out drafts, archived ones too', async () => {
    const advertiser = 'Quiet Shop';
    const query = { name: advertiser };
    await createAd(admin, { advertiser, text: 'Secret plan', state: 'draft' });
    await setState(
      admin,
      await createAd(admin, { advertiser, text: 'Secret flop', state: 'draft' }),
      'archived',
    );
    expect(await admin.attempt('getAdvertiserReportCsv', { query })).toBeRefused(404);

    await setState(admin, await createAd(admin, { advertiser, text: 'Open day', state: 'draft' }), 'live');
    expect(await admin.call('getAdvertiserReportCsv', { query })).toContain('Open day');
    for (const name of ['getAdvertiserReportCsv', 'getAdvertiserReport']) {
      expect(JSON.stringify(await admin.call(name, { query }))).not.toContain('Secret');
    }
  });

  it('merges spellings, and counts a member who saw both ads once', async () => {
    const first = await createAd(admin, { advertiser: 'Café Olé', text: 'Coffee' });
    const second = await createAd(admin, { advertiser: ' CAFE  ole', text: 'Cake' });
    const member = await server.member();
    await meet(member, first);
    await meet(member, second, 'click');

    const query = { name: 'cafe olé' };
    expect(await admin.call('getAdvertiserReport', { query })).toMatchObject({
      advertiser: 'Café Olé',
      totals: { views: 2, clicks: 1, reach: 1 },
      ads: [
        { text: 'Coffee', views: 1, reach: 1 },
        { text: 'Cake', clicks: 1, reach: 1 },
      ],
    });
    expect(lines(await admin.call('getAdvertiserReportCsv', { query })).slice(-3)).toEqual([
      'Café Olé,Coffee,Subtotal,6,1,0,0.00%,1,0,0,UTC',
      'Café Olé,Cake,Subtotal,6,1,1,100.00%,1,0,0,UTC',
      'Café Olé,All ads,Total,12,2,1,50.00%,1,0,0,UTC',
    ]);
    expect(await admin.attempt('getAdvertiserReport', { query: { name: 'Nobody' } })).toBeRefused(404);

    await createAd(admin, { advertiser: 'Cafeteria' });
    const page = await admin.call('listAdvertisers', { query: { q: 'café', limit: 1 } });
    const next = await admin.call('listAdvertisers', { query: { q: 'café', cursor: page.nextCursor } });
    expect([...page.items, ...next.items]).toEqual([
      { name: 'Café Olé', ads: 2, views: 2 },
      { name: 'Cafeteria', ads: 1, views: 0 },
    ]);
  });
});

describe('the queue of reported ads', () => {
  const flag = async ({ id }, reason) =>
    (await server.member()).call('reportAd', { params: { id }, body: { reason } });
  const settle = ({ id }, pause) => admin.call('settleReportedAd', { params: { id }, body: { pause } });
  const queue = (query) => admin.call('listReportedAds', { query });

  it('holds the longest waiting first, and one call pauses or keeps an ad', async () => {
    for (const { ad } of (await queue()).items) await settle(ad, true);
    const [bad, fine] = [await createAd(admin), await createAd(admin)];
    for (const reason of ['broken', 'scam', 'scam']) await flag(bad, reason);
    await flag(fine, 'other');

    const first = await queue({ limit: 1 });
    expect(first.items).toMatchObject([
      {
        ad: { id: bad.id, openReports: 3 },
        reasons: [
          { reason: 'scam', count: 2 },
          { reason: 'broken', count: 1 },
        ],
      },
    ]);
    expect((await queue({ cursor: first.nextCursor })).items).toMatchObject([{ ad: { id: fine.id } }]);

    await settle(bad, true);
    await settle(fine, false);
    expect((await queue()).items).toEqual([]);
    expect(new Set(await servedIds(await server.member()))).toEqual(new Set([fine.id]));
    expect((await report(bad)).totals.reports).toBe(3);
  });
});

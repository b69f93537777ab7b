import { beforeAll, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/platform';
import { useServer } from '../support';
import { idsFor, send, slotsFor, useCampaigns } from './campaigns';

let now = Date.UTC(2030, 0, 7);
const server = useServer({ time: () => now });
const ads = useCampaigns(server);
let members;

/** Moves to a midnight so much later that no traffic is remembered. */
async function startAfresh() {
  now += 28 * DAY - (now % DAY);
  members = await Promise.all(members.map((_, index) => server.signIn(`visitor-${index}`)));
}
beforeAll(() => void (members = Array(6).fill()));

const book = (totalCap, days, terms) =>
  ads.create({ totalCap, endsAt: new Date(now + days * DAY), ...terms });
const viewsByDay = async (id) => (await ads.days(id)).map(({ views }) => views);

/** At each of these hours of each day, one member sees this many banners. Gives the ads in order. */
async function visit(days, hours, count, query) {
  const [start, seen] = [now, []];
  for (let day = 0; day < days; day++) {
    for (const [index, hour] of hours.entries()) {
      now = start + day * DAY + hour * HOUR;
      const member = members[index % members.length];
      const slots = await slotsFor(member, { count, ...query });
      await send(member, 'view', slots);
      seen.push(slots.map(({ id }) => id));
    }
  }
  now = start + days * DAY;
  return seen;
}

describe('delivery with no history', () => {
  it('gives 100 views sold over a week, beside four ads with no cap', async () => {
    await startAfresh();
    for (let made = 0; made < 4; made++) await ads.create({ weight: 1000 });
    const id = await book(100, 7);
    const seen = await visit(7, [9, 13, 19], 6);
    expect((await ads.totals(id)).views).toBe(100);
    expect(seen.flat()).toHaveLength(126);
  });

  it('spreads 100 paced views over a week whose members come only from 08:00 to 18:00', async () => {
    await startAfresh();
    await ads.create();
    const id = await book(100, 7, { paced: true });
    await visit(7, [8, 10, 12, 14, 16, 17.9], 10);
    const days = await viewsByDay(id);
    expect((await ads.totals(id)).views).toBe(100);
    expect(days).toHaveLength(7);
    expect(Math.max(...days)).toBeLessThanOrEqual(20);
  });

  it('finishes a paced booking of one day before the evening falls quiet', async () => {
    await startAfresh();
    await ads.create();
    const id = await book(30, 1, { paced: true });
    await visit(1, [8, 10, 12, 14, 16, 17], 10);
    expect((await ads.totals(id)).views).toBe(30);
  });

  it('plans again within a sudden rush, so that a paced booking is not used up by it', async () => {
    await startAfresh();
    await ads.create();
    await visit(1, [20], 1);
    const id = await book(200, 7, { paced: true, memberDailyCap: 200 });
    await visit(1, Array(12).fill(1), 20);
    expect((await ads.totals(id)).views).toBeLessThanOrEqual(60);
  });

  it('lets a booking with time to spare come first, and not follow itself', async () => {
    await startAfresh();
    const [filler, id] = [await ads.create({ weight: 1000 }), await book(100, 7)];
    expect(await idsFor(members[0], { count: 4 })).toEqual([id, filler, id, filler]);
    await ads.change(filler, { state: 'paused' });
    expect(await idsFor(members[0], { count: 2 })).toEqual([id, id]);
  });

  it('splits views 9 to 1 between fillers of those weights, for members who scroll through six slots', async () => {
    await startAfresh();
    const [heavy] = [await ads.create({ weight: 9 }), await ads.create()];
    const seen = [];
    for (let call = 0; call < 50; call++) seen.push(...(await idsFor(members[0], { count: 6 })));
    expect(Math.abs(seen.filter((id) => id === heavy).length - 270)).toBeLessThanOrEqual(12);
  });
});

describe('with a week of history', () => {
  const inDays = (days) => new Date(now + days * DAY).toISOString();
  const forecast = async (body) =>
    (await server.admin()).call('forecastAd', { body: { endsAt: inDays(7), ...body } });
  const outlook = async (id) => (await (await server.admin()).call('getAdminAd', { params: { id } })).outlook;

  it('quotes no figures before then', async () => {
    await startAfresh();
    expect(await forecast()).toMatchObject({ matching: null, available: null, fits: null });
    const id = await book(100, 7);
    expect(await outlook(id)).toMatchObject({ verdict: 'tooEarly', expected: null });
    await ads.change(id, { state: 'archived' });

    // 280 views a week in all of Market, a half of them in the morning, and 70 more under Home.
    await ads.create();
    for (let day = 0; day < 7; day++) {
      await visit(1, [8, 10, 14, 16], 10);
      now -= DAY;
      await visit(1, [20], 10, { category: 'home' });
    }
  });

  it.each([
    [{}, 350],
    [{ toMinute: 720 }, 140],
    [{ weekdays: [6, 7] }, 100],
    [{ categories: ['home'] }, 70],
    [{ timeZone: 'America/Sao_Paulo', fromMinute: 960, toMinute: 1080 }, 70],
    [{ categories: ['electronics'] }, 0],
  ])('forecasts %j within 15%% of %i', async (terms, views) => {
    const { matching, available, market } = await forecast(terms);
    expect(Math.abs(matching - views)).toBeLessThanOrEqual(0.15 * views);
    expect([available, market]).toEqual([matching, 350]);
  });

  it('takes off what is sold, but only where it cannot move elsewhere, and logs nothing', async () => {
    const id = await book(200, 7);
    expect(await forecast({ totalCap: 160 })).toMatchObject({
      sold: 200,
      available: 150,
      fits: false,
      cause: 'otherBookings',
    });
    expect(await forecast({ totalCap: 140 })).toMatchObject({ fits: true, cause: null });
    expect((await forecast({ categories: ['home'] })).sold).toBeLessThanOrEqual(1);
    expect(await forecast({ totalCap: 270, adId: id })).toMatchObject({ sold: 0, fits: true });
    expect(await server.sql(`select from admin_log where action = 'forecastAd'`)).toEqual([]);
  });

  it.each([
    ['onTrack', null, 100, {}, 100],
    ['behind', 'traffic', 370, { memberDailyCap: 20 }, 350],
    ['cannotFinish', 'traffic', 700, { memberDailyCap: 20 }, 350],
    ['cannotFinish', 'hours', 300, { toMinute: 720 }, 140],
    ['cannotFinish', 'audience', 300, { categories: ['home'] }, 70],
    ['cannotFinish', 'dailyCap', 100, { dailyCap: 5 }, 35],
    ['cannotFinish', 'memberCap', 200, { memberDailyCap: 1 }, 28],
    ['cannotFinish', 'noAudience', 100, { interests: ['yoga'] }, 0],
    ['cannotFinish', 'fewListings', 100, { categories: ['electronics'] }, 0],
  ])('says %s (%s) for %i views on %j', async (verdict, cause, views, terms, total) => {
    const found = await outlook(await book(views, 7, terms));
    expect(found).toMatchObject({ verdict, cause });
    expect(Math.abs(found.expected - total)).toBeLessThanOrEqual(0.15 * total);
  });

  it('says how many more days would help', async () => {
    expect((await outlook(await book(490, 7, { memberDailyCap: 20 }))).extraDays).toBe(3);
  });

  it('serves the scarcest audience first, then the booking sold first, as the outlook says', async () => {
    const terms = (order) => ({ memberDailyCap: 20, publishedAt: new Date(now - 10 + order) });
    const ids = [
      await book(200, 7, terms(1)),
      await book(200, 7, terms(2)),
      await book(60, 7, { ...terms(3), categories: ['home'] }),
    ];
    expect(await Promise.all(ids.map(outlook))).toMatchObject([
      { verdict: 'onTrack', expected: 200 },
      { verdict: 'cannotFinish', expected: 90, cause: 'otherBookings' },
      { verdict: 'onTrack', expected: 60 },
    ]);
    for (let day = 0; day < 7; day++) {
      await visit(1, [8, 10, 14, 16], 10);
      now -= DAY;
      await visit(1, [20], 10, { category: 'home' });
    }
    expect(await Promise.all(ids.map(async (id) => (await ads.totals(id)).views))).toEqual([200, 90, 60]);
  });
});

it.each([
  ['noHours', { weekdays: [6], endsAt: DAY }],
  ['noAudience', { interests: ['yoga'] }],
  ['fewListings', { categories: ['home'] }],
  ['running', {}],
])('gives the status %s to a filler with %j', async (status, { endsAt, ...terms }) => {
  await startAfresh();
  now += ((7 + 4 - ((now / DAY) % 7)) % 7) * DAY;
  const id = await ads.create({ ...terms, endsAt: endsAt && new Date(now + endsAt) });
  const ad = await (await server.admin()).call('getAdminAd', { params: { id } });
  expect(ad).toMatchObject({ status, outlook: null, marketTooShort: status === 'running' });
});

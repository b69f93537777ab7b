import { randomBytes } from 'node:crypto';
import { memberDailyLimit } from '@marketplace/contract';
import { expect, it } from 'vitest';
import { countEvents } from '../../../src/features/ads/counting/events';
import { Tally } from '../../../src/features/ads/counting/Tally';
import { SlotTokens } from '../../../src/features/ads/counting/tokens';
import { TrafficReader } from '../../../src/features/ads/planning/TrafficReader';
import { AdServer } from '../../../src/features/ads/serving/AdServer';
import { onPostgres, useServer } from '../../support';
import { useCampaigns } from '../campaigns';
import { bestInHindsight } from './hindsight';
import { DAY, drawMix, MEMBERS, seededRandom, viewsMatching } from './mix';

/** `AD_MIXES=2000-2040` runs other seeds, and prints their figures. The planner's constants were chosen on seeds below 1000. */
const [first, last] = (process.env.AD_MIXES ?? '1003-1004').split('-').map(Number);
const SEEDS = Array.from({ length: last - first + 1 }, (_, index) => first + index);
const VISITS_A_DAY = Number(process.env.AD_VISITS ?? 100);
const note = process.env.AD_MIXES ? console.log : () => undefined;

let now = Date.UTC(2030, 0, 7);
const server = useServer({ time: () => now });
const ads = useCampaigns(server);

/** Serving and counting as one process has them. Two share the database, and the visits alternate between them. */
function startProcess(tokens, random) {
  const counters = { tokens, tally: new Tally(server.ctx) };
  return { counters, adServer: new AdServer(server.ctx, counters, new TrafficReader(), random) };
}

it.runIf(onPostgres).each(SEEDS)(
  'mix %i gets 0.99 of the best allocation in hindsight, within every cap and with no empty slot',
  async (seed) => {
    // Long enough after the last mix for its traffic to be forgotten.
    const start = Date.UTC(2030, 0, 14) + (seed - first) * 42 * DAY;
    const mix = drawMix(seed, start, VISITS_A_DAY);
    now = start - 7 * DAY;
    const people = await server.sql(`insert into users (display_name, created_at)
      select 'Member ' || n, '2030-01-01' from generate_series(1, ${MEMBERS}) n returning id`);
    for (const weight of [1, 3]) await ads.create({ weight, createdAt: new Date(now + weight) });
    const tokens = new SlotTokens(randomBytes(32));
    const processes = [1, 2].map((number) => startProcess(tokens, seededRandom(seed + number)));

    let turn = 0;
    async function play(visits) {
      for (const { at, member, category, slots, seen } of visits) {
        now = at;
        const { adServer, counters } = processes[turn++ % 2];
        const viewer = {
          ...member,
          id: people[member.number].id,
          publicGeo: member.geo,
          role: 'member',
          personalisedAds: true,
        };
        const served = await adServer.serve(viewer, member.geo, { count: slots, category });
        expect(served).toHaveLength(slots);
        const events = served.slice(0, seen).map(({ token }) => ({ token, kind: 'view' }));
        await countEvents(server.ctx, counters, viewer, events);
        await counters.tally.flush();
      }
    }

    await play(mix.visits.filter(({ at }) => at < start));
    now = start;
    if (!mix.isNew && !mix.falls) {
      const week = { ...mix.bookings[0], startsAt: new Date(start), endsAt: new Date(start + 7 * DAY) };
      const open = { ...week, weekdays: [1, 2, 3, 4, 5, 6, 7], fromMinute: 0, toMinute: 1440 };
      const actual = viewsMatching({ ...open, categories: [], interests: [], lat: null }, mix.week);
      const body = { endsAt: week.endsAt.toISOString() };
      const { matching } = await (await server.admin()).call('forecastAd', { body });
      note(`mix ${seed}: forecast ${matching}, came ${actual}`);
      expect(Math.abs(matching / actual - 1)).toBeLessThan(0.15);
    }
    const ids = [];
    for (const [order, booking] of mix.bookings.entries()) {
      const soldAt = new Date(start - 100 + order);
      ids.push(await ads.create({ ...booking, createdAt: soldAt, publishedAt: soldAt }));
    }
    await play(mix.week);

    let delivered = 0;
    for (const [index, booking] of mix.bookings.entries()) {
      const days = (await ads.days(ids[index])).map(({ views }) => views);
      const total = days.reduce((sum, views) => sum + views, 0);
      const [{ most }] =
        await server.sql(`select coalesce(max(views), 0)::int as most from (select count(*) as views
        from ad_spent_tokens where ad_id = '${ids[index]}' group by member_id, day) members`);
      expect(total).toBeLessThanOrEqual(booking.totalCap);
      expect(Math.max(0, ...days)).toBeLessThanOrEqual(booking.dailyCap ?? Infinity);
      expect(most).toBeLessThanOrEqual(memberDailyLimit(booking));
      delivered += total;
    }
    const best = bestInHindsight(mix.bookings, mix.week);
    note(`mix ${seed} (${mix.name}): ${delivered} of ${best} possible`);
    expect(delivered).toBeGreaterThanOrEqual(Math.floor(0.99 * best));
  },
  900_000,
);

import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countEvents } from '../../src/features/ads/counting/events';
import { Tally } from '../../src/features/ads/counting/Tally';
import { SlotTokens } from '../../src/features/ads/counting/tokens';
import { AdServer } from '../../src/features/ads/serving/AdServer';
import { DAY } from '../../src/platform';
import { useServer } from '../support';
import { useCampaigns } from './campaigns';

const MONDAY = Date.UTC(2030, 0, 14);
const VISITS_A_DAY = 240;
let now = MONDAY;
const server = useServer({ time: () => now });
const ads = useCampaigns(server);

function seededRandom(seed) {
  const draws = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed, numRuns: 10_000 });
  return () => draws.pop() / 2 ** 30;
}

it('delivers a week to 1,000 members by weight, at an even pace and within every cap', async () => {
  const people = await server.sql(`insert into users (display_name, created_at)
    select 'Member ' || n, '2030-01-01' from generate_series(1, 1000) n returning id`);
  const weights = [5, 3, 2];
  const open = [];
  for (const weight of weights) open.push(await ads.create({ weight, createdAt: new Date(now - weight) }));
  // The limited campaigns run in one category, so that the rest of Market shows the weights alone.
  const limited = (weight, values) =>
    ads.create({ categories: ['home'], weight, createdAt: new Date(now + weight), ...values });
  const paced = await limited(90, { paced: true, totalCap: 140, endsAt: new Date(MONDAY + 7 * DAY) });
  const capped = await limited(40, { totalCap: 100 });
  const daily = await limited(30, { dailyCap: 12 });
  const oncePerMember = await limited(20, { memberDailyCap: 1 });

  const random = seededRandom(7);
  const counters = { tokens: new SlotTokens(randomBytes(32)), tally: new Tally(server.ctx) };
  const adServer = new AdServer(server.ctx, counters, random);
  const firstSlots = [];
  const shownOnce = [];
  for (let visit = 0; visit < 7 * VISITS_A_DAY; visit++) {
    now = MONDAY + (visit * DAY) / VISITS_A_DAY;
    const category = visit % 3 === 0 ? 'home' : undefined;
    // Everyone comes at least once, and ten regulars keep coming back.
    const { id } = people[category ? Math.floor(random() * 10) : firstSlots.length % people.length];
    const viewer = { id, personalisedAds: true, interests: [] };
    const slots = await adServer.serve(viewer, null, { count: 1 + Math.floor(random() * 3), category });
    await countEvents(
      server.ctx,
      counters,
      viewer,
      slots.map(({ token }) => ({ token, kind: 'view' })),
    );
    if (!category) firstSlots.push(slots[0].id);
    for (const slot of slots) if (slot.id === oncePerMember) shownOnce.push(id + Math.floor(now / DAY));
  }

  await counters.tally.flush();
  for (const [index, id] of open.entries()) {
    const share = (100 * firstSlots.filter((first) => first === id).length) / firstSlots.length;
    expect(Math.abs(share - 10 * weights[index])).toBeLessThan(3);
  }
  const viewsByDay = async (id) => (await ads.days(id)).map(({ views }) => views);
  const pacedDays = await viewsByDay(paced);
  expect(pacedDays).toHaveLength(7);
  for (const views of pacedDays) expect(Math.abs(views - 20)).toBeLessThanOrEqual(2);
  expect((await ads.totals(paced)).views).toBeLessThanOrEqual(140);
  expect((await ads.totals(capped)).views).toBe(100);
  expect(await viewsByDay(daily)).toEqual(Array(7).fill(12));
  expect(shownOnce.length).toBeGreaterThan(50);
  expect(new Set(shownOnce).size).toBe(shownOnce.length);
}, 400_000);

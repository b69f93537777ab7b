import { expect, test } from 'vitest';
import { seedDemoCommunity } from '../../src/demo/seed';
import { useServer } from '../support';

const server = useServer();

test("the demo's ads are marked as demo, and their reports open on a week of figures that agree", async () => {
  await seedDemoCommunity(server.ctx, () => undefined);
  const admin = await server.admin();
  const { items: ads } = await admin.call('listAdminAds');
  const [request] = (await admin.call('listWaitingAdRequests')).items;
  expect(ads.filter(({ state }) => state === 'draft')).toMatchObject([{ id: request.ad.id, demo: true }]);
  const items = ads.filter(({ state }) => state !== 'draft');
  expect(items).toHaveLength(5);
  const verdicts = items.map(({ outlook }) => outlook?.verdict ?? 'filler').sort();
  expect(verdicts).toEqual(['behind', 'filler', 'filler', 'filler', 'onTrack']);
  expect(
    items.map(({ status }) => status).filter((status) => status !== 'aheadOfPace' && status !== 'running'),
  ).toEqual([]);
  for (const { id, demo } of items) {
    expect(demo).toBe(true);
    const { totals, days } = await admin.call('getAdReport', { params: { id } });
    expect(days.filter(({ views }) => views > 0).length).toBeGreaterThanOrEqual(7);
    const { served, views, reach, clicks } = totals;
    expect([served > views, views > reach, reach > clicks, clicks > 0]).toEqual([true, true, true, true]);
    expect(await server.sql(`select total_views from ad_campaigns where id = '${id}'`)).toEqual([
      { total_views: views },
    ]);
  }
}, 180_000);

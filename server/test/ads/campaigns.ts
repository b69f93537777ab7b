import { randomUUID } from 'node:crypto';
import { fold } from '@marketplace/contract';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { adsChanged } from '../../src/features/ads/serving/changes';
import { adCampaigns, adDays, adVersions } from '../../src/features/ads/tables';

/** Campaigns written straight to their table, on a server where each test starts with none running. */
export function useCampaigns(server) {
  async function change(adId, values) {
    await server.ctx.db
      .update(adCampaigns)
      .set(values)
      .where(adId && eq(adCampaigns.id, adId));
    await adsChanged(server.ctx);
  }
  beforeEach(() => change(undefined, { state: 'archived' }));

  async function create({ advertiser = 'Corner Bakery', ...values } = {}) {
    const now = server.ctx.clock.now();
    const [ad] = await server.ctx.db
      .insert(adCampaigns)
      .values({
        advertiser,
        advertiserKey: fold(advertiser),
        link: 'https://bakery.example/',
        state: 'live',
        createdAt: now,
        publishedAt: now,
        updatedAt: now,
        ...values,
      })
      .returning();
    const look = { text: 'Warm bread from seven', altText: 'A loaf', photoId: randomUUID() };
    await server.ctx.db.insert(adVersions).values({ ...look, adId: ad.id, link: ad.link, createdAt: now });
    await adsChanged(server.ctx);
    return ad.id;
  }

  async function days(adId) {
    // A report first writes the served slots that wait in memory.
    await (await server.admin()).call('getAdReport', { params: { id: adId } });
    return server.ctx.db.select().from(adDays).where(eq(adDays.adId, adId)).orderBy(adDays.day);
  }

  async function totals(adId) {
    const rows = await days(adId);
    const figures = ['served', 'views', 'clicks', 'hides', 'reports'];
    return Object.fromEntries(figures.map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]));
  }

  /** Moves the clock forward to the next time that it is `hh:mm` in UTC. */
  function advanceTo(time) {
    const now = server.ctx.clock.now();
    const today = Date.parse(`${now.toISOString().slice(0, 10)}T${time}Z`);
    return server.advance((today - now + 86_400_000) % 86_400_000);
  }

  return { create, change, days, totals, advanceTo };
}

export const slotsFor = async (member, query = {}, headers) =>
  (await member.call('listAds', { query, headers })).items;

export const idsFor = async (member, query, headers) =>
  (await slotsFor(member, query, headers)).map(({ id }) => id);

export const send = (member, kind, slots, extra) =>
  member.call('sendAdEvents', { body: { events: slots.map(({ token }) => ({ token, kind, ...extra })) } });

export const view = async (member, query) => send(member, 'view', await slotsFor(member, query));

import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/platform';
import { onPostgres, useServer } from '../support';
import { idsFor, slotsFor, useCampaigns, view } from './campaigns';

const server = useServer();
const ads = useCampaigns(server);
const VIENNA = { cityId: 2761369, cityName: 'Vienna', lat: 48.21, lng: 16.37, radiusKm: 25 };
const LISTING = { type: 'product', category: 'home', title: 'Oak table', price: 5000, currency: 'EUR' };

describe('filling slots', () => {
  it('gives nothing when no ad runs, and only to members', async () => {
    await ads.create({ state: 'draft' });
    await ads.create({ state: 'paused' });
    expect(await slotsFor(await server.member())).toEqual([]);
    expect(await server.as().attempt('listAds')).toBeRefused(401);
  });

  it('gives each slot its own token, and shows what was served at once', async () => {
    const id = await ads.create({ link: 'https://bakery.example/?a=1&b=2#c' });
    const slots = await slotsFor(await server.member(), { count: 3 });
    expect(slots[0]).toMatchObject({
      id,
      altText: 'A loaf',
      link: 'https://bakery.example/?a=1&b=2#c',
      reasons: [],
    });
    expect(new Set(slots.map(({ token }) => token)).size).toBe(3);
    expect(await ads.totals(id)).toMatchObject({ served: 3, views: 0 });
  });

  it('repeats no filler in a row unless it outweighs all the others, across calls too', async () => {
    const [heavy] = [await ads.create({ weight: 3 }), await ads.create({ weight: 2 }), await ads.create()];
    const ids = [heavy, ...(await idsFor(await server.member(), { count: 20, after: heavy }))];
    expect(ids.filter((id, index) => id === ids[index + 1])).toEqual([]);
  });

  it('shares the first slot by weight', async () => {
    const [heavy] = [await ads.create({ weight: 3 }), await ads.create()];
    const member = await server.member();
    const firsts = [];
    for (let call = 0; call < 100; call++) firsts.push((await idsFor(member, { count: 2 }))[0]);
    expect(Math.abs(firsts.filter((id) => id === heavy).length - 75)).toBeLessThanOrEqual(3);
  });

  it('fills the slot when one ad fits and one does not, and when the pool shrinks mid-scroll', async () => {
    const [first, second] = [await ads.create(), await ads.create()];
    await ads.create({ weight: 100, interests: ['yoga'] });
    const member = await server.member();
    expect(await idsFor(member, { after: first })).toEqual([second]);
    await ads.change(second, { state: 'paused' });
    expect(await idsFor(member, { count: 2, after: second })).toEqual([first, first]);
  });

  it.each([{ count: 0 }, { count: 21 }, { after: 'x' }, { category: 'x' }])('refuses %o', async (query) => {
    expect(await (await server.member()).attempt('listAds', { query })).toBeRefused(
      400,
      Object.keys(query)[0],
    );
  });

  it('starts and ends to the second, and says how long a banner may stay', async () => {
    const { clock } = server.ctx;
    const endsAt = clock.after(2 * HOUR);
    const id = await ads.create({ startsAt: clock.after(HOUR), endsAt });
    const member = await server.member();
    expect(await idsFor(member)).toEqual([]);
    await server.advance(HOUR);
    const [slot] = await slotsFor(member);
    expect(slot).toMatchObject({ id, showUntil: endsAt.toISOString() });
    expect(slot.showForMs).toBeLessThanOrEqual(HOUR);
    await server.advance(HOUR);
    expect(await idsFor(member)).toEqual([]);
  });

  it('stops at local midnight in Vienna, in winter and in summer', async () => {
    const id = await ads.create({ timeZone: 'Europe/Vienna', fromMinute: 720, toMinute: 1440 });
    for (const lastMinutes of ['22:55', '21:55']) {
      await ads.advanceTo(lastMinutes);
      const member = await server.member();
      expect(await idsFor(member)).toEqual([id]);
      await server.advance(5 * MINUTE);
      expect(await idsFor(member)).toEqual([]);
      await server.advance(180 * DAY);
    }
  });

  it.runIf(onPostgres)('follows changes and caps reached on another instance', async () => {
    const other = await server.sibling();
    const [here, there] = [await server.member(), await other.member()];
    expect(await idsFor(there)).toEqual([]);
    const id = await ads.create({ totalCap: 1 });
    await vi.waitFor(async () => expect(await idsFor(there)).toEqual([id]), 20_000);
    await view(here);
    await vi.waitFor(async () => expect(await idsFor(there)).toEqual([]), 20_000);
    await other.close();
    expect((await ads.totals(id)).served).toBeGreaterThanOrEqual(2);
  });
});

describe('targeting', () => {
  it('matches the category and type being browsed, and says so', async () => {
    await ads.create({ categories: ['home', 'electronics'], listingTypes: ['service'] });
    const member = await server.member();
    expect(await idsFor(member)).toEqual([]);
    expect(await idsFor(member, { category: 'home', type: 'product' })).toEqual([]);
    expect((await slotsFor(member, { category: 'home', type: 'service' }))[0].reasons).toEqual([
      { kind: 'category', category: 'home' },
      { kind: 'listingType', listingType: 'service' },
    ]);
  });

  it('uses starter interests in either language and the place, until the member turns that off', async () => {
    const id = await ads.create({ ...VIENNA, interests: ['cooking', 'yoga'] });
    const member = await server.member('Ana', {
      interests: ['cocina', 'Knots'],
      geo: { lat: 48.3, lng: 16.4 },
    });
    expect((await slotsFor(member))[0].reasons).toEqual([
      { kind: 'place', city: 'Vienna', cityId: 2761369, km: 25 },
      { kind: 'interests', interests: ['cooking'] },
    ]);
    expect(await idsFor(member, {}, { 'x-near': '47.07,15.44' })).toEqual([]);

    await member.call('updatePreferences', { body: { personalisedAds: false } });
    expect(await idsFor(member)).toEqual([]);
    await ads.change(id, { interests: [] });
    expect(await idsFor(member, {}, { 'x-near': '48.21,16.37' })).toEqual([]);
  });
});

describe('targets in the app', () => {
  const to = (targetKind, targetId, values) => ads.create({ targetKind, targetId, link: '/', ...values });

  it('follows a listing as it is paused, relisted and deleted', async () => {
    const [seller, member] = [await server.member(), await server.member()];
    const params = { id: (await seller.call('createListing', { body: LISTING })).id };
    const id = await to('listing', params.id);
    expect(await idsFor(member)).toEqual([id]);
    await seller.call('updateListing', { params, body: { status: 'paused' } });
    expect(await idsFor(member)).toEqual([]);
    await seller.call('updateListing', { params, body: { status: 'active' } });
    expect(await idsFor(member)).toEqual([id]);
    await seller.call('deleteListing', { params });
    expect(await idsFor(member)).toEqual([]);
  });

  it('leaves out an owner who is blocked either way, or hidden', async () => {
    const [owner, blocker, blocked, other] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
    await to('profile', owner.id);
    await to('listing', (await owner.call('createListing', { body: LISTING })).id);
    await blocker.call('blockMember', { params: { memberId: owner.id } });
    await owner.call('blockMember', { params: { memberId: blocked.id } });
    expect([await idsFor(blocker), await idsFor(blocked)]).toEqual([[], []]);
    expect(new Set(await idsFor(other, { count: 2 })).size).toBe(2);
    await server.sql(`update users set suspended_at = created_at where id = '${owner.id}'`);
    expect(await idsFor(other)).toEqual([]);
  });

  it('serves a programme only while it is open and has not ended', async () => {
    const [{ id: programmeId }] = await server.sql(`insert into programmes
      (title, description, rules, starts_at, ends_at, status)
      values ('Makers', '', '', '2029-01-01', '2040-01-01', 'open') returning id`);
    const id = await to('programme', programmeId);
    const member = await server.member();
    expect(await idsFor(member)).toEqual([id]);
    await server.sql(`update programmes set ends_at = '2030-01-01'`);
    expect(await idsFor(member)).toEqual([]);
    await server.sql(`update programmes set ends_at = '2040-01-01', status = 'closed'`);
    expect(await idsFor(member)).toEqual([]);
  });

  it('finds the one good ad among many whose targets are gone', async () => {
    for (let made = 0; made < 30; made++) await to('listing', randomUUID(), { weight: 100 });
    const id = await ads.create();
    expect(await idsFor(await server.member(), { count: 3 })).toEqual([id, id, id]);
  });
});

describe('hiding and reporting', () => {
  it('remembers a hide for that member alone, and undoes it', async () => {
    const id = await ads.create();
    const [member, other] = [await server.member(), await server.member()];
    await Promise.all([1, 2].map(() => member.call('hideAd', { params: { id } })));
    expect([await idsFor(member), await idsFor(other)]).toEqual([[], [id]]);
    expect((await ads.totals(id)).hides).toBe(1);
    await server.advance(DAY);
    await Promise.all([1, 2].map(() => member.call('unhideAd', { params: { id } })));
    expect(await idsFor(member)).toEqual([id]);
    expect((await ads.days(id)).map(({ hides }) => hides)).toEqual([0, 0]);
  });

  it('takes one report per member, and stops showing them the ad', async () => {
    const id = await ads.create();
    const member = await server.member();
    for (const reason of ['scam', 'other'])
      await member.call('reportAd', { params: { id }, body: { reason } });
    expect(await idsFor(member)).toEqual([]);
    expect(await ads.totals(id)).toMatchObject({ reports: 1, hides: 0 });
  });

  it('answers 404 for an unknown ad or a draft', async () => {
    const member = await server.member();
    for (const id of [randomUUID(), await ads.create({ state: 'draft' })]) {
      expect(await member.attempt('hideAd', { params: { id } })).toBeRefused(404);
      expect(await member.attempt('reportAd', { params: { id }, body: { reason: 'scam' } })).toBeRefused(404);
    }
  });
});

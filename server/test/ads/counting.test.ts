import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  adScope,
  advertiserScope,
  readDailyReach,
  readReach,
  recordReach,
} from '../../src/features/ads/counting/reach';
import { DAY, HOUR, MINUTE } from '../../src/platform';
import { onPostgres, useServer } from '../support';
import { idsFor, send, slotsFor, useCampaigns, view } from './campaigns';

const server = useServer();
const ads = useCampaigns(server);
const members = (count) => Promise.all(Array.from({ length: count }, () => server.member()));

const reachOf = async (scope, range) => (await readReach(server.ctx, [scope], range)).get(scope) ?? 0;

describe('tokens', () => {
  it('counts one view and one click however often they are replayed, and a tap implies a view', async () => {
    const id = await ads.create();
    const member = await server.member();
    const [tapped, seen] = await slotsFor(member, { count: 3 });
    await Promise.all([1, 2, 3].map(() => send(member, 'click', [tapped, tapped])));
    await Promise.all([1, 2, 3].map(() => send(member, 'view', [seen, tapped, seen])));
    expect(await ads.totals(id)).toMatchObject({ served: 3, views: 2, clicks: 1 });
    await send(member, 'click', [seen]);
    await server.advance(23 * HOUR);
    await send(member, 'click', [seen, tapped]);
    expect(await ads.totals(id)).toMatchObject({ views: 2, clicks: 2 });
  });

  it("ignores altered tokens and another member's, without spoiling the batch", async () => {
    const id = await ads.create();
    const [member, other] = await members(2);
    const [good, { token }] = await slotsFor(member, { count: 2 });
    const altered = [...token].map(
      (letter, at) => token.slice(0, at) + (letter === '1' ? '2' : '1') + token.slice(at + 1),
    );
    const bad = ['', 'preview', 'é'.repeat(50), `${token}x`, ...altered].map((each) => ({ token: each }));
    await send(member, 'click', bad.slice(0, 80));
    await send(member, 'click', bad.slice(80, 160));
    await send(member, 'view', [...bad.slice(160), ...(await slotsFor(other)), good]);
    expect(await ads.totals(id)).toMatchObject({ views: 1, clicks: 0 });
  });

  it('ignores a token after a day, whatever age its event claims', async () => {
    const id = await ads.create();
    const member = await server.member();
    const slots = await slotsFor(member);
    await server.advance(DAY);
    await send(member, 'view', slots, { ageMs: Number.MAX_SAFE_INTEGER });
    expect((await ads.totals(id)).views).toBe(0);
  });

  it('refuses a batch of more than 100', async () => {
    const body = { events: Array(101).fill({ token: 'x', kind: 'view' }) };
    expect(await (await server.member()).attempt('sendAdEvents', { body })).toBeRefused(400, 'events');
  });
});

describe('caps', () => {
  it.each(['totalCap', 'dailyCap'])(
    'counts 10 of 50 viewers at once under a %s of 10, then stops',
    async (cap) => {
      await ads.advanceTo('08:00');
      const id = await ads.create({ [cap]: 10 });
      const other = onPostgres ? await server.sibling() : undefined;
      const viewers = await members(50);
      const slots = await Promise.all(viewers.map((member) => slotsFor(member)));
      await Promise.all(
        viewers.map((member, n) => send((n % 2 && other?.as(member.token)) || member, 'click', slots[n])),
      );
      await other?.close();
      expect(await ads.totals(id)).toMatchObject({ served: 50, views: 10, clicks: 10 });
      await expect.poll(() => idsFor(viewers[0]), { timeout: 20_000 }).toEqual([]);
      await server.advance(DAY);
      expect(await idsFor(viewers[0])).toEqual(cap === 'dailyCap' ? [id] : []);
    },
  );

  it("holds a member's daily cap in one call, across calls and at once", async () => {
    await ads.advanceTo('08:00');
    const id = await ads.create({ memberDailyCap: 2 });
    const [member, other] = await members(2);
    const slots = [...(await slotsFor(member, { count: 5 })), ...(await slotsFor(member, { count: 5 }))];
    expect(slots).toHaveLength(4);
    expect(await idsFor(member, { count: 5, held: id })).toEqual([id]);
    await Promise.all(slots.map((slot) => send(member, 'view', [slot])));
    expect((await ads.totals(id)).views).toBe(2);
    expect([await idsFor(member), await idsFor(other)]).toEqual([[], [id]]);
    await server.advance(DAY);
    expect(await idsFor(member)).toEqual([id]);
  });
});

describe('who counts', () => {
  it.each([
    [10, null],
    [15, 15],
  ])(
    "takes %i of a booking's views a day from one member when its cap is %s",
    async (counted, memberDailyCap) => {
      await ads.advanceTo('08:00');
      const id = await ads.create({ totalCap: 5000, endsAt: server.ctx.clock.after(DAY), memberDailyCap });
      const member = await server.member();
      const calls = await Promise.all([1, 2, 3].map(() => slotsFor(member, { count: 20 })));
      await send(member, 'view', calls.flat());
      expect((await ads.totals(id)).views).toBe(counted);
      expect(await idsFor(member)).toEqual([]);
    },
  );

  it('shows an admin the ads, and counts nothing of theirs', async () => {
    const id = await ads.create();
    const admin = await server.admin();
    const slots = await slotsFor(admin, { count: 2 });
    expect(slots).toHaveLength(2);
    await send(admin, 'click', slots);
    expect(await ads.totals(id)).toMatchObject({ served: 0, views: 0, clicks: 0 });
  });
});

describe('time', () => {
  it('puts 23:30 and 00:30 of a UTC−3 campaign on two days', async () => {
    await ads.advanceTo('02:30');
    const id = await ads.create({ timeZone: 'America/Sao_Paulo' });
    const member = await server.member();
    await view(member);
    await server.advance(HOUR);
    await view(member);
    const days = await ads.days(id);
    expect(days.map(({ served, views }) => [served, views])).toEqual([
      [1, 1],
      [1, 1],
    ]);
    expect(days[1].day).toBe(server.ctx.clock.now().toISOString().slice(0, 10));
  });

  it.each(['ended', 'paused'])(
    'counts a late view made before an ad %s, and none made after',
    async (how) => {
      const stop = server.ctx.clock.after(10 * MINUTE);
      const id = await ads.create(how === 'ended' ? { endsAt: stop } : {});
      const member = await server.member();
      const [inTime, tooLate] = await slotsFor(member, { count: 2 });
      await server.advance(HOUR);
      if (how === 'paused') await ads.change(id, { state: 'paused', stoppedAt: stop });
      await send(member, 'click', [tooLate]);
      await send(member, 'view', [inTime], { ageMs: 58 * MINUTE });
      expect(await ads.totals(id)).toMatchObject({ views: 1, clicks: 0 });
    },
  );
});

describe('reach', () => {
  it("counts a member once for an ad, and once across an advertiser's ads", async () => {
    await ads.advanceTo('08:00');
    const id = await ads.create({ advertiser: 'Reach Cycles' });
    await ads.create({ advertiser: 'reach cycles' });
    const [ana, ben] = await members(2);
    await view(ana, { count: 4 });
    await server.advance(DAY);
    await Promise.all([ana, ana, ben].map((member) => view(member, { count: 2 })));
    expect(await reachOf(adScope(id), {})).toBe(2);
    expect(await reachOf(advertiserScope('reach cycles'), {})).toBe(2);
    expect([...(await readDailyReach(server.ctx, adScope(id), {})).values()].sort()).toEqual([1, 2]);
  });

  it('equals the distinct members of any range, with views arriving up to three days late', async () => {
    const people = await members(3);
    const dayOf = (n) => new Date(Date.UTC(2030, 0, 4 + n)).toISOString().slice(0, 10);
    const sighting = fc.record({ who: fc.nat(2), late: fc.nat(3) });
    const range = fc.tuple(fc.integer({ min: -3, max: 15 }), fc.nat(12));
    let run = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.array(sighting, { minLength: 30, maxLength: 40 }),
        fc.array(range, { minLength: 8 }),
        async (drawn, ranges) => {
          const ad = { id: `run${++run}`, advertiserKey: `run${run}` };
          const seen = drawn.map(({ who, late }, n) => ({ who, day: dayOf(Math.floor(n / 2) - late) }));
          for (const { who, day } of seen) await recordReach(server.ctx, people[who].id, [{ ad, day }]);
          for (const [start, length] of ranges) {
            const [from, to] = [dayOf(start), dayOf(start + length)];
            const distinct = new Set(
              seen.filter(({ day }) => from <= day && day <= to).map(({ who }) => who),
            );
            expect(await reachOf(adScope(ad.id), { from, to })).toBe(distinct.size);
          }
        },
      ),
      { seed: 4, numRuns: 12 },
    );
  });
});

describe("members' rows", () => {
  const rowsOf = ({ id }) =>
    Promise.all(
      ['ad_spent_tokens', 'ad_viewers', 'ad_hides', 'ad_reports'].map(
        async (table) => (await server.sql(`select from ${table} where member_id = '${id}'`)).length,
      ),
    );

  it('go once caps and reach no longer need them, and the figures stay', async () => {
    const id = await ads.create();
    const member = await server.member();
    await view(member);
    expect(await rowsOf(member)).toEqual([1, 2, 0, 0]);
    await server.advance(50 * HOUR);
    expect(await rowsOf(member)).toEqual([0, 2, 0, 0]);
    await server.advance(90 * DAY);
    expect(await rowsOf(member)).toEqual([0, 0, 0, 0]);
    expect([(await ads.totals(id)).views, await reachOf(adScope(id), {})]).toEqual([1, 1]);
  });

  it('all go with a purged member', async () => {
    const params = { id: await ads.create() };
    const member = await server.member();
    await view(member);
    await member.call('hideAd', { params });
    await member.call('reportAd', { params, body: { reason: 'scam' } });
    expect(await rowsOf(member)).toEqual([1, 2, 1, 1]);
    await server.ctx.transaction((ctx) => ctx.announce('memberPurged', { memberId: member.id }));
    expect(await rowsOf(member)).toEqual([0, 0, 0, 0]);
    expect(await ads.totals(params.id)).toMatchObject({ views: 1, hides: 1, reports: 1 });
  });
});

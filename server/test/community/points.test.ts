import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { awardPoints } from '../../src/features/community';
import { DAY, useServer } from '../support';

const server = useServer();
const award = (member, deed, subjectId = randomUUID()) => awardPoints(server.ctx, member.id, deed, subjectId);
const pointsOf = async (member) => (await member.call('getMe')).points;

describe('earning', () => {
  it('rewards a deed once, however often it is reported', async () => {
    const ana = await server.member();
    await Promise.all([1, 2, 3, 4].map(() => award(ana, 'programmeJoined', 'spring')));
    expect(await pointsOf(ana)).toBe(10);
  });

  it('rewards five listings in a UTC day', async () => {
    const ana = await server.member();
    await Promise.all(Array.from({ length: 8 }, () => award(ana, 'listingCreated')));
    expect(await pointsOf(ana)).toBe(25);
    await server.advance(DAY / 2);
    await award(ana, 'listingCreated');
    expect(await pointsOf(ana)).toBe(30);
  });

  it('pages the history, newest first', async () => {
    const ana = await server.member();
    for (const deed of ['listingCreated', 'saleSeller', 'programmeJoined']) await award(ana, deed);
    const first = await ana.call('listPointHistory', { query: { limit: 2 } });
    const second = await ana.call('listPointHistory', { query: { limit: 2, cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ reason, points }) => [reason, points])).toEqual([
      ['programme_joined', 10],
      ['sale_completed', 50],
      ['listing_created', 5],
    ]);
    expect(second.nextCursor).toBeNull();
  });
});

describe('admins', () => {
  it('adjust a total, once for each key and never below zero', async () => {
    const [ana, admin] = [await server.member(), await server.admin()];
    const adjust = (points, headers) =>
      admin.attempt('adjustPoints', { params: { id: ana.id }, body: { points }, headers });
    await adjust(30, { 'idempotency-key': 'gift' });
    await adjust(30, { 'idempotency-key': 'gift' });
    expect((await adjust(-10)).body).toEqual({ points: 20 });
    for (const points of [-21, 0, 1.5, 100_001]) expect(await adjust(points)).toBeRefused(400, 'points');
    expect(await pointsOf(ana)).toBe(20);
    expect(
      await admin.attempt('adjustPoints', { params: { id: randomUUID() }, body: { points: 1 } }),
    ).toBeRefused(404);
  });

  it('change what a deed earns from then on', async () => {
    const [ana, admin] = [await server.member(), await server.admin()];
    await award(ana, 'saleBuyer');
    await admin.call('updatePointValues', { body: { saleBuyer: 7, programmeJoined: 0 } });
    await award(ana, 'saleBuyer');
    await award(ana, 'programmeJoined');
    expect((await ana.call('listPointHistory')).items.map(({ points }) => points)).toEqual([7, 10]);
    expect(await ana.call('getPointValues')).toMatchObject({ saleBuyer: 7, saleSeller: 50 });
    expect(await admin.attempt('updatePointValues', { body: { saleBuyer: -1 } })).toBeRefused(
      400,
      'saleBuyer',
    );
    expect(await ana.attempt('updatePointValues', { body: { saleBuyer: 99 } })).toBeRefused(403);
  });
});

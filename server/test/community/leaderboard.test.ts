import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { adjustPoints, rebuildStandings } from '../../src/features/community';
import { readLeaderboard } from '../../src/features/community/leaderboard';
import { foldTallyChanges } from '../../src/features/community/tallies';
import { DAY, HOUR, MINUTE, useServer } from '../support';

const board = (member, period) => member.call('getLeaderboard', { query: { period } });
const rows = ({ items }) => items.map(({ rank, member, points }) => [rank, member.displayName, points]);

const setVisible = (server, memberId, visible) =>
  server.ctx.transaction(async (ctx) => {
    await ctx.db.execute(
      `update users set suspended_at = ${visible ? 'null' : 'now()'} where id = '${memberId}'`,
    );
    await ctx.announce('visibilityChanged', { memberId, visible });
  });

describe('a small community', () => {
  const server = useServer();
  const give = (member, points) => adjustPoints(server.ctx, member.id, points);
  let ana, ben, cy;

  it('gives a tie to whoever reached the total first', async () => {
    [ana, ben, cy] = [await server.member('Ana'), await server.member('Ben'), await server.member('Cy')];
    await give(ana, 10);
    await give(ben, 30);
    await give(ana, 20);
    expect(rows(await board(cy, 'week'))).toEqual([
      [1, 'Ben', 30],
      [2, 'Ana', 30],
    ]);
    expect((await board(ana, 'week')).own).toEqual({ points: 30, rank: 2 });
    expect((await board(cy, 'all')).own).toEqual({ points: 0, rank: null });
  });

  it('leaves out a hidden member, who comes back in the same place', async () => {
    await setVisible(server, ben.id, false);
    expect(rows(await board(ana, 'all'))).toEqual([[1, 'Ana', 30]]);
    expect((await board(ana, 'all')).own.rank).toBe(1);
    await setVisible(server, ben.id, true);
    expect((await board(ana, 'all')).own.rank).toBe(2);
  });

  it('hides blocked members from each other without changing ranks', async () => {
    await ben.call('blockMember', { params: { memberId: cy.id } });
    expect(rows(await board(cy, 'all'))).toEqual([[2, 'Ana', 30]]);
  });

  it('starts the week on Monday at 00:00 UTC', async () => {
    await server.advance(4 * DAY + 11 * HOUR + 50 * MINUTE);
    expect((await board(ana, 'week')).items).toHaveLength(2);
    await server.advance(10 * MINUTE);
    await give(ana, 5);
    expect(rows(await board(ana, 'week'))).toEqual([[1, 'Ana', 5]]);
    expect((await board(ana, 'all')).own).toEqual({ points: 35, rank: 1 });
  });

  it('ranks a member who had points before a name', async () => {
    const dee = await server.signIn();
    await give(dee, 99);
    expect((await board(dee, 'all')).own.rank).toBeNull();
    await dee.call('updateMe', { body: { displayName: 'Dee' } });
    expect((await board(dee, 'all')).own.rank).toBe(1);
  });
});

describe('thousands of members with few different totals', () => {
  const server = useServer();

  it('keeps every rank equal to a plain count, through awards, hiding and sweeps', async () => {
    await server.sql(
      `insert into users (display_name, points, created_at)
       select 'Member ' || n, 20 + 5 * (n % 3), now() from generate_series(1, 3000) n`,
    );
    await server.sql(
      `insert into point_events (member_id, reason, points, at)
       select id, 'admin_adjust', points, '${server.ctx.clock.now().toISOString()}' from users`,
    );
    await rebuildStandings(server.ctx);
    const ids = (await server.sql('select member_id from point_events order by id')).map(
      (row) => row.member_id,
    );
    const moves = fc.sample(fc.tuple(fc.nat(39), fc.constantFrom('hide', 'show', 'fold', 5, 5, 10, -5)), {
      seed: 7,
      numRuns: 120,
    });
    const watched = ids.filter((_, index) => index % 75 === 0);

    for (const [index, move] of moves) {
      if (move === 'fold') await foldTallyChanges(server.ctx);
      else if (typeof move === 'number') await adjustPoints(server.ctx, watched[index], move);
      else await setVisible(server, watched[index], move === 'show');
    }

    const counted = await server.sql(
      `select u.id from point_events e join users u on u.id = e.member_id where u.visible
       group by u.id having sum(e.points) > 0 order by sum(e.points) desc, max(e.id)`,
    );
    const order = counted.map(({ id }) => id);
    for (const period of ['week', 'all']) {
      for (const id of [...watched, ...ids.slice(1020, 1030)]) {
        const { own, items } = await readLeaderboard(server.ctx, id, period);
        expect(own.rank).toBe(order.indexOf(id) + 1 || null);
        expect(items.map(({ member }) => member.id)).toEqual(order.slice(0, 100));
      }
    }
  });
});

describe('a member hidden from Discover', () => {
  const server = useServer();

  it('is on no board that others see, and keeps their own place', async () => {
    const [ana, ben] = [await server.member('Ana', { discoverable: false }), await server.member('Ben')];
    await adjustPoints(server.ctx, ana.id, 30);
    await adjustPoints(server.ctx, ben.id, 10);
    for (const period of ['week', 'all']) {
      expect(rows(await board(ben, period))).toEqual([[2, 'Ben', 10]]);
      expect(rows(await board(ana, period))[0]).toEqual([1, 'Ana', 30]);
    }
    await ana.call('updateMe', { body: { discoverable: true } });
    expect(rows(await board(ben, 'all'))).toHaveLength(2);
  });
});

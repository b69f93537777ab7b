import fc from 'fast-check';
import { adBefore, EMPTY_BOARD, expire, moveTo, openSlots, place, restart, shorten } from './board';
import { locateSlots, slotCount, withSlots } from './slots';

const ad = (token, endsAt = 1e9) => ({ id: token, token, fetchedAt: 0, endsAt });
const at = (firstBelow) => ({ firstBelow, inView: [] });
const tokens = ({ placements }) =>
  Object.fromEntries([...placements].map(([slot, { ad }]) => [slot, ad.token]));

it('puts a slot after listings 10, 20, 30… for any page sizes and filters, and never moves a row', () => {
  const market = fc.array(fc.record({ matches: fc.boolean(), promoted: fc.boolean() }), {
    maxLength: 200,
    size: 'max',
  });
  const pageSizes = fc.infiniteStream(fc.integer({ min: 1, max: 37 }));
  fc.assert(
    fc.property(market, pageSizes, (all, sizes) => {
      const found = all
        .map((listing, id) => ({ ...listing, id: String(id) }))
        .filter(({ matches }) => matches)
        .sort((a, b) => b.promoted - a.promoted);
      let before = [];
      for (let loaded = 0; loaded < found.length;) {
        loaded = Math.min(found.length, loaded + sizes.next().value);
        const rows = withSlots(found.slice(0, loaded));
        expect(before.every((row, index) => row === rows[index])).toBe(true);
        expect(rows.filter((row) => row.id)).toEqual(found.slice(0, loaded));
        const shape = rows.map((row) => (row.id ? 'l' : 'A')).join('');
        expect(shape).toMatch(/^(l{10}A)*l{0,9}$/);
        for (let slot = 1; slot <= slotCount(loaded); slot++) expect(rows[slot * 11 - 1]).toBe(slot);
        before = rows;
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});

it.each([
  [1098, []],
  [1100, [1]],
  [1700, [1]],
  [1702, []],
])('with the screen ending at %i, has %j in view', (bottom, inView) => {
  const slots = [
    { top: 1000, bottom: 1200 },
    { top: 1500, bottom: 1500 },
  ];
  expect(locateSlots(slots, { top: bottom - 600, bottom }).inView).toEqual(inView);
});

it('opens or closes a slot only below the screen, and keeps an ad that was reached', () => {
  const step = fc.oneof(
    fc.record({ scroll: fc.integer({ min: 1, max: 8 }) }),
    fc.record({ arrive: fc.nat(3) }),
    fc.record({ fail: fc.nat(8) }),
    fc.record({ wait: fc.nat(900_000) }),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      let board = EMPTY_BOARD;
      steps.forEach(({ scroll, arrive, fail, wait }, n) => {
        const before = board;
        const arrivals = Array.from({ length: arrive ?? 0 }, (_, k) => ad(`${n}.${k}`, 600_000));
        if (scroll) board = moveTo(board, at(scroll));
        if (arrive) board = place(board, arrivals, 99);
        if (fail) board = expire(shorten(board, new Map([[tokens(before)[fail], 0]])), 0);
        if (wait) board = expire(board, wait);
        for (let slot = 1; slot < board.frontier; slot++) {
          const closedBelow = slot >= board.firstBelow && (fail || wait) && !tokens(board)[slot];
          if (!closedBelow) expect(tokens(board)[slot]).toBe(tokens(before)[slot]);
        }
      });
    }),
    { seed: 4, numRuns: 200 },
  );
});

it('skips a slot that was reached before its ad, and gives the ad to the next', () => {
  const board = place(moveTo(moveTo(EMPTY_BOARD, at(2)), at(1)), [ad('a')], 9);
  expect(tokens(board)).toEqual({ 2: 'a' });
  expect([openSlots(board, 3), openSlots(board, 2), adBefore(board, 3)]).toEqual([[3], [], 'a']);
});

it('swaps the ad on screen in place after a refresh', () => {
  const refreshed = restart(place(EMPTY_BOARD, [ad('a'), ad('b')], 9), at(2));
  expect(tokens(refreshed)).toEqual({ 1: 'a' });
  expect(tokens(place(refreshed, [ad('c'), ad('d')], 9))).toEqual({ 1: 'c', 2: 'd' });
});

it('keeps a stale ad below the screen until its successor has come', () => {
  const stale = expire(place(EMPTY_BOARD, [ad('a')], 1), 600_000);
  expect([tokens(stale), openSlots(stale, 1)]).toEqual([{ 1: 'a' }, [1]]);
  expect(tokens(place(stale, [ad('b')], 1))).toEqual({ 1: 'b' });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, HOUR, useServer } from '../support';
import { paymentOf, salePoints, sendWebhook, traders, withWebhook } from './trading';

const server = useServer(withWebhook);

// Written out apart from the contract's table, so that a slip in the table fails here.
const LEGAL = [
  'requested funded provider',
  'requested cancelled buyer',
  'requested cancelled seller',
  'requested expired clock',
  'funded delivered seller',
  'funded refunded seller',
  'funded disputed buyer',
  'delivered released buyer',
  'delivered released clock',
  'delivered disputed buyer',
  'disputed released admin',
  'disputed refunded admin',
];

const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([move, weight]) => ({ arbitrary: fc.constant(move), weight })));

const move = weighted({
  confirm: 6,
  'confirm another payment': 1,
  'buyer payEscrow': 1,
  'seller deliverEscrow': 8,
  'buyer releaseEscrow': 2,
  'buyer disputeEscrow': 2,
  'buyer cancelEscrow': 1,
  'seller cancelEscrow': 1,
  'seller releaseEscrow': 1,
  'buyer deliverEscrow': 1,
  'admin released': 2,
  'admin refunded': 2,
  'wait hours': 1,
  'wait a week': 2,
});

/** Each inner list is played at once, so that moves race and repeat. */
const story = fc.record({
  amount: fc.integer({ min: 100, max: 10_000_000 }),
  turns: fc.array(fc.array(move, { minLength: 1, maxLength: 2 }), { minLength: 5, maxLength: 8 }),
});

async function play(name, escrow, pair) {
  const params = { id: escrow.id };
  const [who, what] = name.split(' ');
  if (who === 'confirm')
    return sendWebhook(server, paymentOf(escrow, what && { providerRef: `other-${escrow.id}` }));
  if (pair[who]) return pair[who].attempt(what, { params, body: { reason: 'Not as described' } });
  const admin = await server.admin();
  if (who === 'admin')
    return admin.attempt('resolveDispute', { params, body: { outcome: what, note: 'Decided' } });
  return admin.attempt('advanceClock', { body: { advanceMs: what === 'hours' ? 40 * HOUR : 7 * DAY } });
}

const unbalanced = () =>
  server.sql(`
    select e.id from escrows e, lateral (
      select coalesce(sum(amount) filter (where kind = 'funded'), 0) funded,
             coalesce(sum(amount) filter (where kind = 'payout'), 0) paid_out,
             coalesce(sum(amount) filter (where kind = 'fee'), 0) fees,
             coalesce(sum(amount) filter (where kind = 'refund'), 0) refunded
      from ledger_entries where escrow_id = e.id) l
    where funded <> paid_out + fees + refunded + case when state in ('funded', 'delivered', 'disputed') then amount else 0 end
       or funded <> case when state in ('requested', 'cancelled', 'expired') then 0 else amount end
       or fees <> case when state = 'released' then amount * 3 / 100 else 0 end
       or refunded <> case when state = 'refunded' then amount else 0 end`);

it('keeps the ledger balanced and every transition legal through random actions, repeats and clock jumps', async () => {
  const taken = new Set();
  await fc.assert(
    fc.asyncProperty(story, async ({ amount, turns }) => {
      const pair = await traders(server);
      const escrow = await pair.request({ amount });
      for (const turn of turns) {
        const answers = await Promise.all(turn.map((name) => play(name, escrow, pair)));
        for (const { status } of answers) expect([200, 403, 409]).toContain(status);
        expect(await unbalanced()).toEqual([]);
      }

      const { state, events } = await pair.seller.call('getEscrow', { params: escrow });
      const steps = events
        .slice(1)
        .map((event, index) => `${events[index].state} ${event.state} ${event.by}`);
      expect(LEGAL).toEqual(expect.arrayContaining(steps));
      expect(events.at(-1).state).toBe(state);
      expect([await salePoints(pair.seller), await salePoints(pair.buyer)]).toEqual(
        state === 'released' ? [[50], [10]] : [[], []],
      );
      for (const event of events) taken.add(event.state);
    }),
    { seed: 2030, numRuns: 60, endOnFailure: true },
  );
  expect(taken.size).toBe(8);
}, 300_000);

import { REWARDED_SALES_PER_PAIR_PER_DAY as LIMIT } from '@marketplace/contract';
import { expect, test } from 'vitest';
import { DAY, useServer } from '../support';
import { salePoints, tradeIn, withWebhook } from './trading';

const server = useServer(withWebhook);

const suspend = async ({ id }, suspended = true) =>
  (await server.admin()).call('updateMemberStanding', { params: { id }, body: { suspended } });

test("a suspended buyer's delivered escrow goes to the dispute queue, never to the seller", async () => {
  const [before, after, reinstated] = [
    await tradeIn(server, 'delivered'),
    await tradeIn(server, 'funded'),
    await tradeIn(server, 'delivered'),
  ];
  for (const { buyer } of [before, after, reinstated]) await suspend(buyer);
  await after.seller.call('deliverEscrow', { params: after.params });
  await suspend(reinstated.buyer, false);
  await server.advance(8 * DAY);

  const admin = await server.admin();
  const queue = (await admin.call('listDisputes')).items.map(({ id }) => id);
  expect(queue.sort()).toEqual([before.escrow.id, after.escrow.id].sort());
  expect(await before.ledger()).toEqual(['funded 5000']);
  expect(await reinstated.ledger()).toContain('payout 4850');
  const decision = { params: before.params, body: { outcome: 'refunded' } };
  expect((await admin.call('resolveDispute', decision)).state).toBe('refunded');
});

test('only a few sales a day between the same two earn points, whoever sells', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const release = ({ buyer, params }) => buyer.call('releaseEscrow', { params });
  const sales = [];
  for (let sale = 0; sale < LIMIT + 2; sale++)
    sales.push(
      await tradeIn(
        server,
        'delivered',
        sale % 2 ? { seller: ana, buyer: ben } : { seller: ben, buyer: ana },
      ),
    );
  expect(await Promise.all(sales.map(release))).toMatchObject(sales.map(() => ({ state: 'released' })));
  expect([(await salePoints(ana)).length, (await salePoints(ben)).length]).toEqual([LIMIT, LIMIT]);

  await release(await tradeIn(server, 'delivered', { seller: ana }));
  expect(await salePoints(ana)).toHaveLength(LIMIT + 1);
  await server.advance(DAY);
  await release(await tradeIn(server, 'delivered', { seller: ana, buyer: ben }));
  expect(await salePoints(ben)).toHaveLength(LIMIT + 1);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendTransfers } from '../../src/features/escrow/payments/transfers';
import { HOUR, MINUTE, startServer, useServer } from '../support';
import { paymentOf, sendWebhook, tradeIn, withWebhook } from './trading';

const server = useServer(withWebhook);

describe('the webhook', () => {
  it('changes nothing when unsigned, wrongly signed, old, malformed or for another amount', async () => {
    const { escrow, state, ledger } = await tradeIn(server, 'requested');
    const event = paymentOf(escrow);
    expect(await server.as().request('/api/webhooks/payment', { method: 'POST', body: event })).toBeRefused(
      401,
    );
    expect(await server.as().request('/api/webhooks/payment', { method: 'POST' })).toBeRefused(401);
    expect(await sendWebhook(server, event, { secret: `whsec_${'A'.repeat(32)}` })).toBeRefused(401);
    expect(await sendWebhook(server, event, { at: new Date(Date.now() - HOUR) })).toBeRefused(401);
    expect(await sendWebhook(server, paymentOf(escrow, { amount: 4999 }))).toBeRefused(422, 'wrong_amount');
    expect(await sendWebhook(server, paymentOf(escrow, { currency: 'USD' }))).toBeRefused(
      422,
      'wrong_amount',
    );
    expect(await sendWebhook(server, paymentOf(escrow, { providerRef: '\0' }))).toBeRefused(400);
    expect(await sendWebhook(server, null)).toBeRefused(400);
    expect((await sendWebhook(server, { ...event, type: 'payment.failed' })).body.outcome).toBe('ignored');
    expect([await state(), await ledger()]).toEqual(['requested', []]);
  });

  it('logs a payment for another amount or an unknown escrow, so that the operator can return it', async () => {
    const { escrow } = await tradeIn(server, 'requested');
    const events = [paymentOf(escrow, { amount: 5001 }), paymentOf(escrow, { escrowId: randomUUID() })];
    for (const event of events) {
      await sendWebhook(server, event);
      expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
        expect.objectContaining({ msg: 'payment not recorded', payment: event.data }),
      );
    }
  });

  it('funds once when it is repeated', async () => {
    const { escrow, ledger, read } = await tradeIn(server, 'requested');
    const answers = await Promise.all([1, 2, 3].map(() => sendWebhook(server, paymentOf(escrow))));
    expect(answers.map(({ body }) => body.outcome).sort()).toEqual(['funded', 'repeated', 'repeated']);
    expect(await ledger()).toEqual(['funded 5000']);
    expect(await read()).toMatchObject({ state: 'funded', refundOwed: 0, providerRef: `pay-${escrow.id}` });
  });

  it('lets one payment fund only one escrow', async () => {
    const [first, second] = [await tradeIn(server, 'funded'), await tradeIn(server, 'requested')];
    await sendWebhook(server, paymentOf(second.escrow, { providerRef: `pay-${first.escrow.id}` }));
    expect(await second.state()).toBe('requested');
  });

  it.each([
    ['cancelled', 'requested', (trade) => trade.seller.call('cancelEscrow', trade)],
    ['expired', 'requested', () => server.advance(72 * HOUR)],
    ['funded', 'funded', () => undefined],
  ])('records a refund owed for a payment to an escrow that is %s', async (state, start, arrange) => {
    const trade = await tradeIn(server, start);
    await arrange(trade);
    const late = paymentOf(trade.escrow, { providerRef: `late-${state}` });
    expect((await sendWebhook(server, late)).body.outcome).toBe('refund_owed');
    expect((await sendWebhook(server, late)).body.outcome).toBe('repeated');
    expect(await trade.read()).toMatchObject({ state, refundOwed: 5000 });
  });
});

describe('paying', () => {
  it.each(['abandoned', 'refused'])('leaves the escrow requested when it is %s', async (simulate) => {
    const { buyer, params, state } = await tradeIn(server, 'requested');
    expect(await buyer.call('payEscrow', { params, body: { simulate } })).toMatchObject({ result: simulate });
    await server.advance(MINUTE);
    expect(await state()).toBe('requested');
  });

  it('charges once for several taps', async () => {
    const { buyer, params, ledger } = await tradeIn(server, 'requested');
    await Promise.all([1, 2, 3].map(() => buyer.attempt('payEscrow', { params })));
    await server.advance(MINUTE);
    expect(await ledger()).toEqual(['funded 5000']);
  });

  it('is confirmed after a restart, on a server whose webhook is off', async () => {
    const first = await startServer();
    onTestFinished(() => first.close());
    const { buyer, params, escrow } = await tradeIn(first, 'requested');
    expect(await sendWebhook(first, paymentOf(escrow))).toBeRefused(404);
    await buyer.call('payEscrow', { params });
    await first.stop();

    const second = await first.sibling();
    onTestFinished(() => second.close());
    await second.advance(MINUTE);
    expect((await second.as(buyer.token).call('getEscrow', { params })).state).toBe('funded');
  });
});

it('hands payouts and refunds to the provider until it accepts them', async () => {
  await server.advance(0);
  const [sold, returned] = [await tradeIn(server, 'delivered'), await tradeIn(server, 'funded')];
  await sold.buyer.call('releaseEscrow', sold);
  await returned.seller.call('cancelEscrow', returned);

  const send = vi.fn().mockRejectedValueOnce(new Error('The provider is down'));
  const quiet = Object.create(server.ctx, { log: { value: { error: vi.fn() } } });
  for (let sweep = 0; sweep < 3; sweep++) await sendTransfers(quiet, { send });
  const [payout, refund, retry, ...more] = send.mock.calls.flat();
  expect(payout).toMatchObject({ kind: 'payout', memberId: sold.seller.id, amount: 4850, currency: 'EUR' });
  expect(refund).toMatchObject({ kind: 'refund', memberId: returned.buyer.id, amount: 5000 });
  expect([retry, more]).toEqual([payout, []]);
});

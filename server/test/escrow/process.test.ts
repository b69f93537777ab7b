import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, useServer } from '../support';
import { salePoints, tradeIn, traders, withWebhook } from './trading';

const server = useServer(withWebhook);

describe('a payment request', () => {
  it('acceptance check 4: appears in the chat as requested, and is funded by the confirmation', async () => {
    const { buyer, request, chat } = await traders(server);
    const socket = await buyer.connect();
    const { id } = await request();
    expect((await socket.next('message')).message).toMatchObject({ kind: 'paymentRequest', escrowId: id });

    expect(await buyer.call('payEscrow', { params: { id } })).toMatchObject({ result: 'paid' });
    expect(await socket.next('escrowState', ({ state }) => state === 'funded')).toEqual({
      type: 'escrowState',
      escrowId: id,
      conversationId: chat.id,
      state: 'funded',
    });
    expect((await buyer.call('getEscrow', { params: { id } })).events).toMatchObject([
      { state: 'requested', by: 'seller' },
      { state: 'funded', by: 'provider' },
    ]);
  });

  it('refuses 99, 10,000,001 and a fraction, and takes a fee of 3 from 133', async () => {
    const { seller, terms, request } = await traders(server);
    for (const amount of [99, 10_000_001, 150.5, -100, 2 ** 40]) {
      expect(await seller.attempt('requestPayment', terms({ amount }))).toBeRefused(400, 'amount');
    }
    expect(await request({ amount: 133 })).toMatchObject({ fee: 3, payout: 130 });
    expect(await request({ amount: 100 })).toMatchObject({ fee: 3 });
    expect(await request({ amount: 10_000_000 })).toMatchObject({ fee: 300_000 });
  });

  it("comes only from the listing's owner, in their own conversation, while it is for sale", async () => {
    const { seller, buyer, terms, listing } = await traders(server);
    const outsider = await server.member();
    expect(await buyer.attempt('requestPayment', terms())).toBeRefused(403, 'not_your_listing');
    expect(await outsider.attempt('requestPayment', terms())).toBeRefused(404);
    await seller.call('updateListing', { params: { id: listing.id }, body: { status: 'sold' } });
    expect(await seller.attempt('requestPayment', terms())).toBeRefused(409, 'listing_sold');
    await seller.call('deleteListing', { params: { id: listing.id } });
    expect(await seller.attempt('requestPayment', terms())).toBeRefused(404);
  });

  it('is made once for each Idempotency-Key', async () => {
    const { seller, terms, chat } = await traders(server);
    const send = () => seller.call('requestPayment', { ...terms(), headers: { 'idempotency-key': 'once' } });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.id).toBe(first.id);
    expect((await seller.call('listMessages', { params: { id: chat.id } })).items).toHaveLength(1);
  });

  it('keeps its terms when the listing is deleted', async () => {
    const { seller, listing, read } = await tradeIn(server, 'funded');
    await seller.call('deleteListing', { params: { id: listing.id } });
    expect(await read()).toMatchObject({ title: 'Oak table', amount: 5000, currency: 'EUR' });
  });

  it('expires after 72 hours', async () => {
    const { state } = await tradeIn(server, 'requested');
    await server.advance(72 * HOUR - 10 * MINUTE);
    expect(await state()).toBe('requested');
    await server.advance(10 * MINUTE);
    expect(await state()).toBe('expired');
  });

  it.each(['buyer', 'seller'])('can be cancelled by the %s', async (party) => {
    const trade = await tradeIn(server, 'requested');
    expect(await trade[party].call('cancelEscrow', trade)).toMatchObject({
      state: 'cancelled',
      deadline: null,
    });
    expect(await trade.ledger()).toEqual([]);
  });
});

describe('held money', () => {
  it('acceptance check 5: is released on confirmation, with a payout of 4,850 and points for both', async () => {
    const { seller, buyer, params, ledger } = await tradeIn(server, 'delivered');
    expect(await buyer.call('releaseEscrow', { params })).toMatchObject({ state: 'released', payout: 4850 });
    expect(await ledger()).toEqual(['fee 150', 'funded 5000', 'payout 4850']);
    expect([await salePoints(seller), await salePoints(buyer)]).toEqual([[50], [10]]);
  });

  it('acceptance check 6: is released by itself 7 days after delivery', async () => {
    const { read, state, seller } = await tradeIn(server, 'delivered');
    await server.advance(7 * DAY - 10 * MINUTE);
    expect(await state()).toBe('delivered');
    await server.advance(10 * MINUTE);
    expect((await read()).events.at(-1)).toMatchObject({ state: 'released', by: 'clock' });
    expect(await salePoints(seller)).toEqual([50]);
  });

  it('cannot be disputed once the deadline has passed, even before the sweep', async () => {
    const { buyer, params, state } = await tradeIn(server, 'delivered');
    await server.sql(`update escrows set deadline = created_at where id = '${params.id}'`);
    expect(await buyer.attempt('disputeEscrow', { params, body: { reason: 'Late' } })).toBeRefused(409);
    expect(await state()).toBe('released');
  });

  it('has one outcome, and gives points once, when confirm, dispute and auto-release meet', async () => {
    for (let round = 0; round < 4; round++) {
      const { buyer, seller, params, read, ledger } = await tradeIn(server, 'delivered');
      const admin = await server.admin();
      const racers = [
        () => buyer.attempt('releaseEscrow', { params }),
        () => buyer.attempt('disputeEscrow', { params, body: { reason: 'Scratched' } }),
        () => buyer.attempt('releaseEscrow', { params }),
        () => admin.attempt('advanceClock', { body: { advanceMs: 7 * DAY } }),
      ];
      const answers = await Promise.all(
        [...racers.slice(round), ...racers.slice(0, round)].map((go) => go()),
      );
      expect(answers.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
      const { state, events } = await read();
      expect(events).toHaveLength(4);
      expect(await ledger()).toHaveLength(state === 'released' ? 3 : 1);
      expect(await salePoints(seller)).toEqual(state === 'released' ? [50] : []);
    }
  });

  it('goes back to the buyer when the seller cancels', async () => {
    const { buyer, seller, params, ledger } = await tradeIn(server, 'funded');
    expect(await buyer.attempt('cancelEscrow', { params })).toBeRefused(409, 'wrong_state');
    expect(await seller.call('cancelEscrow', { params })).toMatchObject({ state: 'refunded' });
    expect(await ledger()).toEqual(['funded 5000', 'refund 5000']);
  });

  it('answers each party only for its own steps, and outsiders not at all', async () => {
    const { buyer, seller, params } = await tradeIn(server, 'delivered');
    expect(await seller.attempt('releaseEscrow', { params })).toBeRefused(403, 'not_your_step');
    expect(await seller.attempt('payEscrow', { params })).toBeRefused(403, 'not_your_step');
    expect(await buyer.attempt('deliverEscrow', { params })).toBeRefused(403, 'not_your_step');
    expect(await buyer.attempt('payEscrow', { params })).toBeRefused(409, 'wrong_state');
    const outsider = await server.member();
    for (const name of ['getEscrow', 'payEscrow', 'deliverEscrow', 'releaseEscrow', 'cancelEscrow']) {
      expect(await outsider.attempt(name, { params })).toBeRefused(404);
    }
  });
});

describe('a dispute', () => {
  const queue = async (admin) => (await admin.call('listDisputes')).items.map(({ id }) => id);

  it('acceptance check 7: waits in the admin queue until it is refunded', async () => {
    const { params, state, ledger, seller } = await tradeIn(server, 'disputed');
    const admin = await server.admin();
    await server.advance(10 * DAY);
    expect(await queue(admin)).toContain(params.id);

    const decide = (outcome) =>
      admin.attempt('resolveDispute', { params, body: { outcome, note: 'Damaged' } });
    await decide('refunded');
    expect(await decide('released')).toBeRefused(409);
    expect(await state()).toBe('refunded');
    expect(await ledger()).toEqual(['funded 5000', 'refund 5000']);
    expect(await salePoints(seller)).toEqual([]);
    expect(await queue(admin)).not.toContain(params.id);
  });

  it.each([{}, { note: '' }])('is decided without a note, given as %o', async (note) => {
    const { params } = await tradeIn(server, 'disputed');
    const admin = await server.admin();
    expect(
      await admin.call('resolveDispute', { params, body: { outcome: 'released', ...note } }),
    ).toMatchObject({ state: 'released', resolutionNote: '' });
  });

  it('is not judged by an admin who takes part in it', async () => {
    const admin = await server.admin();
    await admin.call('updateMe', { body: { displayName: 'Admin' } });
    const { params } = await tradeIn(server, 'disputed', { seller: admin });
    const body = { outcome: 'released', note: 'Mine' };
    expect(await admin.attempt('resolveDispute', { params, body })).toBeRefused(403, 'own_dispute');
  });

  it('needs a reason', async () => {
    const { buyer, params } = await tradeIn(server, 'funded');
    expect(await buyer.attempt('disputeEscrow', { params, body: { reason: ' \u200b' } })).toBeRefused(
      400,
      'reason',
    );
  });
});

it('pages purchases and sales together, newest first', async () => {
  const selling = await traders(server);
  const buying = await traders(server, { buyer: selling.seller });
  const made = [];
  for (const pair of [selling, buying, buying, selling, buying]) made.unshift((await pair.request()).id);

  const seen = [];
  let cursor;
  do {
    const page = await selling.seller.call('listEscrows', { query: { limit: 2, cursor } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(made);
});

import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { admit } from '../../src/features/accounts/signIn/admit';
import { HOUR, onPostgres, startServer } from '../support';
import { paymentOf, sendWebhook, tradeIn, withWebhook } from './trading';

/** Production runs on PostgreSQL alone. */
const inProduction = test.runIf(onPostgres);
const anyText = fileURLToPath(import.meta.url);
const env = {
  ...withWebhook.env,
  PUBLIC_URL: 'https://market.example.org',
  TRUSTED_PROXIES: '127.0.0.1',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  CONTACT_EMAIL: 'operator@example.org',
  TERMS_FILE: anyText,
  PRIVACY_FILE: anyText,
};

/** A provider that keeps its side of the bargain: it acts once for each id. */
function bank() {
  const [charged, sent] = [new Map(), new Map()];
  const take = async (_ctx, escrow, { id }) => (charged.set(id, escrow.amount), 'paid');
  const send = vi.fn(async (transfer) => void sent.set(transfer.id, transfer));
  return { charge: vi.fn(take), send, take, charged, transfers: () => [...sent.values()] };
}

/** A production server, reached as through its proxy. */
async function production(payment) {
  let skippedMs = 0;
  const time = () => Date.now() + skippedMs;
  const server = await startServer({
    mode: 'production',
    env,
    time,
    adapters: payment && (() => ({ payment })),
  });
  onTestFinished(() => server.close());
  server.app.server.prependListener('request', ({ headers }) => (headers['x-forwarded-proto'] = 'https'));
  return Object.assign(server, {
    async member(displayName) {
      const identity = { googleSub: randomUUID(), suggestedName: null, suggestedPhotoUrl: null };
      const { token, user } = await admit(server.ctx, identity, '');
      await server.as(token).call('updateMe', { body: { displayName } });
      return { ...server.as(token), id: user.id };
    },
    async advance(ms) {
      skippedMs += ms;
      // The second round sends what the first one's deadlines left owing.
      for (let round = 0; round < 2; round++) await server.sweeper.runAll();
    },
  });
}

const pay = ({ buyer, params }, key = randomUUID(), body = {}) =>
  buyer.attempt('payEscrow', { params, body, headers: { 'idempotency-key': key } });

inProduction('without an adapter, the server says that it takes no payments', async () => {
  const server = await production();
  const trade = await tradeIn(server, 'requested');
  expect((await trade.buyer.call('getServerInfo')).payments).toBe(false);
  expect(await pay(trade)).toBeRefused(409, 'not_set_up');
});

inProduction('webhooks that come late, twice and out of order leave all money accounted for', async () => {
  const provider = bank();
  const server = await production(provider);
  const outcome = async (...event) => (await sendWebhook(server, paymentOf(...event))).body.outcome;
  const [sold, returned, cancelled, expired] = await Promise.all(
    [1, 2, 3, 4].map(() => tradeIn(server, 'requested')),
  );
  expect((await sold.buyer.call('getServerInfo')).payments).toBe(true);

  // The confirmation overtakes the provider's own answer.
  provider.charge.mockImplementationOnce(async (...charge) => {
    await outcome(sold.escrow);
    return provider.take(...charge);
  });
  expect((await pay(sold)).body).toMatchObject({ result: 'paid', state: 'funded' });
  for (const trade of [returned, cancelled, expired])
    expect((await pay(trade)).body).toMatchObject({ result: 'paid', state: 'requested' });

  await sold.seller.call('deliverEscrow', sold);
  await sold.buyer.call('releaseEscrow', sold);
  expect(await outcome(sold.escrow)).toBe('repeated');
  expect(await outcome(sold.escrow, { providerRef: 'second' })).toBe('refund_owed');

  const refundNews = { ...paymentOf(returned.escrow), type: 'refund.succeeded' };
  expect((await sendWebhook(server, refundNews)).body.outcome).toBe('ignored');
  expect(await outcome(returned.escrow)).toBe('funded');
  await returned.seller.call('cancelEscrow', returned);
  expect(await outcome(returned.escrow)).toBe('repeated');

  await cancelled.seller.call('cancelEscrow', cancelled);
  provider.send.mockRejectedValueOnce(new Error('The provider is down'));
  await server.advance(73 * HOUR);
  for (const { escrow } of [expired, cancelled])
    expect((await Promise.all([outcome(escrow), outcome(escrow)])).sort()).toEqual([
      'refund_owed',
      'repeated',
    ]);
  await server.advance(0);

  const trades = [sold, returned, cancelled, expired];
  expect(await Promise.all(trades.map(({ state }) => state()))).toEqual([
    'released',
    'refunded',
    'cancelled',
    'expired',
  ]);
  const line = ({ kind, memberId, amount, providerRef }) => [kind, memberId, amount, providerRef].join(' ');
  expect(provider.transfers().map(line).sort()).toEqual(
    [
      `payout ${sold.seller.id} 4850 pay-${sold.escrow.id}`,
      `refund ${sold.buyer.id} 5000 second`,
      ...trades.slice(1).map(({ buyer, escrow }) => `refund ${buyer.id} 5000 pay-${escrow.id}`),
    ].sort(),
  );
  expect(provider.send).toHaveBeenCalledTimes(6);
});

inProduction(
  'a charge is committed before the provider is called, and nothing is held meanwhile',
  async () => {
    const provider = bank();
    const server = await production(provider);
    const trade = await tradeIn(server, 'requested');
    provider.charge.mockImplementationOnce(async (...charge) => {
      const open = `select from pg_stat_activity where datname = current_database() and state like 'idle in trans%'`;
      expect(await server.sql(open)).toEqual([]);
      expect(await server.sql('select id from charges')).toEqual([{ id: charge[2].id }]);
      return provider.take(...charge);
    });
    expect((await pay(trade)).body.result).toBe('paid');
  },
);

inProduction('no tap, device or lost answer charges twice, and a repeat tells what happened', async () => {
  const provider = bank();
  const server = await production(provider);
  const trade = await tradeIn(server, 'requested');

  provider.charge.mockResolvedValueOnce('refused');
  for (let round = 0; round < 2; round++)
    expect((await pay(trade, 'declined', { simulate: 'paid' })).body.result).toBe('refused');
  expect(provider.charge).toHaveBeenCalledTimes(1);

  provider.charge.mockImplementationOnce(async (...charge) => {
    await provider.take(...charge);
    throw new Error('The answer was lost');
  });
  expect(await pay(trade, 'lost')).toBeRefused(409, 'payment_unknown');
  const answers = await Promise.all([pay(trade, 'lost'), pay(trade), pay(trade)]);
  expect(answers.map(({ body }) => body.result)).toEqual(['paid', 'paid', 'paid']);
  expect([...provider.charged.values()]).toEqual([5000]);
  expect((await pay(trade, 'declined', { simulate: 'paid' })).body.result).toBe('refused');
});

inProduction('a repeat never starts a charge for a request that has closed meanwhile', async () => {
  const provider = bank();
  const server = await production(provider);
  const trade = await tradeIn(server, 'requested');
  provider.charge.mockRejectedValueOnce(new Error('The provider is down'));
  await pay(trade, 'once');
  await trade.seller.call('cancelEscrow', trade);
  expect(await pay(trade, 'once')).toBeRefused(409, 'wrong_state');
  expect(provider.charged.size).toBe(0);
});

import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { expect } from 'vitest';

const SECRET = `whsec_${Buffer.from('a secret that only these tests use').toString('base64')}`;
export const withWebhook = { env: { PAYMENT_WEBHOOK_SECRET: SECRET } };

export function sendWebhook(server, event, { secret = SECRET, at = new Date() } = {}) {
  const id = randomUUID();
  return server.as().request('/api/webhooks/payment', {
    method: 'POST',
    body: event,
    headers: {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, at, JSON.stringify(event)),
    },
  });
}

export const paymentOf = ({ id, amount, currency }, changes) => ({
  type: 'payment.succeeded',
  data: { escrowId: id, providerRef: `pay-${id}`, amount, currency, ...changes },
});

/** A seller with a listing, in a conversation with a buyer. */
export async function traders(server, given = {}) {
  const seller = given.seller ?? (await server.member('Sela'));
  const buyer = given.buyer ?? (await server.member('Bayo'));
  const listing = await seller.call('createListing', {
    body: { title: 'Oak table', type: 'product', category: 'home', price: 5000, currency: 'EUR' },
  });
  const chat = await buyer.call('openConversation', { body: { memberId: seller.id, listingId: listing.id } });
  const terms = (changes) => ({
    body: {
      conversationId: chat.id,
      listingId: listing.id,
      amount: 5000,
      description: 'With delivery',
      ...changes,
    },
  });
  return {
    seller,
    buyer,
    listing,
    chat,
    terms,
    request: (changes) => seller.call('requestPayment', terms(changes)),
  };
}

/** An escrow brought to a state the way members bring it there. */
export async function tradeIn(server, state, given) {
  const pair = await traders(server, given);
  const escrow = await pair.request();
  const params = { id: escrow.id };
  if (state !== 'requested') await sendWebhook(server, paymentOf(escrow));
  if (state === 'delivered') await pair.seller.call('deliverEscrow', { params });
  if (state === 'disputed')
    await pair.buyer.call('disputeEscrow', { params, body: { reason: 'A leg is broken' } });
  const read = () => pair.buyer.call('getEscrow', { params });
  expect((await read()).state).toBe(state);

  return {
    ...pair,
    escrow,
    params,
    read,
    state: async () => (await read()).state,
    ledger: async () =>
      (
        await server.sql(
          `select kind, amount from ledger_entries where escrow_id = '${escrow.id}' order by kind`,
        )
      ).map(({ kind, amount }) => `${kind} ${amount}`),
  };
}

export const salePoints = async (member) =>
  (await member.call('listPointHistory', { query: { limit: 100 } })).items
    .filter(({ reason }) => reason === 'sale_completed')
    .map(({ points }) => points);

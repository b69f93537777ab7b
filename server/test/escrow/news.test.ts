import { beforeEach, expect, test, vi } from 'vitest';
import { DAY, HOUR, useServer } from '../support';
import { paymentOf, sendWebhook, tradeIn, traders, withWebhook } from './trading';

const send = vi.fn(async () => undefined);
const server = useServer({ ...withWebhook, adapters: () => ({ push: { send } }) });
beforeEach(() => void send.mockClear());

const switchPush = (member, token, headers) => member.call('setPushToken', { body: { token }, headers });
const unread = async (member) => (await member.call('countUnread')).count;

async function listeners() {
  const [seller, buyer] = [await server.member('Sela'), await server.member('Bayo')];
  await switchPush(seller, 'seller');
  await switchPush(buyer, 'buyer');
  return { seller, buyer };
}

/** What was pushed, and who has something unread, since the last look. */
async function told({ seller, buyer, chat }) {
  const pushed = send.mock.calls.map(([{ token }, { title }]) => `${token}: ${title}`);
  send.mockClear();
  const counts = { seller: await unread(seller), buyer: await unread(buyer) };
  for (const member of [seller, buyer])
    await member.call('markConversationRead', { params: { id: chat.id } });
  return [pushed, counts];
}

test('each step of a sale is unread for, and pushed to, exactly those who did not take it', async () => {
  const trade = await tradeIn(server, 'requested', await listeners());
  const { seller, buyer, escrow } = trade;
  expect(send.mock.calls).toEqual([
    [
      { memberId: buyer.id, token: 'buyer' },
      {
        title: 'Payment request',
        body: '€50.00 · Oak table',
        path: `/escrow/${escrow.id}`,
        conversationId: trade.chat.id,
      },
    ],
  ]);
  expect(await told(trade)).toEqual([['buyer: Payment request'], { seller: 0, buyer: 1 }]);

  const socket = await seller.connect();
  await sendWebhook(server, paymentOf(escrow));
  await sendWebhook(server, paymentOf(escrow));
  expect(await socket.next('unread')).toMatchObject({ count: 1 });
  expect((await seller.call('listConversations')).items).toMatchObject([
    { escrowNews: { escrowId: escrow.id, event: 'funded', afterSeq: 1 }, lastMessage: { seq: 1 } },
  ]);
  expect(await told(trade)).toEqual([['seller: Paid and held in escrow'], { seller: 1, buyer: 0 }]);

  const { deadline } = await seller.call('deliverEscrow', trade);
  expect(await seller.attempt('deliverEscrow', trade)).toBeRefused(409);
  expect(await told(trade)).toEqual([['buyer: Marked as delivered'], { seller: 0, buyer: 1 }]);

  await server.advance(6 * DAY - HOUR);
  expect(await told(trade)).toEqual([[], { seller: 0, buyer: 0 }]);
  await server.advance(2 * HOUR);
  await server.advance(HOUR);
  expect(await told(trade)).toEqual([['buyer: Payment releases in a day'], { seller: 0, buyer: 1 }]);

  await server.advance(3 * DAY);
  expect(await told(trade)).toEqual([
    ['buyer: Payment released', 'seller: Payment released'],
    { seller: 1, buyer: 1 },
  ]);
  expect((await trade.read()).events.at(-1)).toEqual({ state: 'released', by: 'clock', at: deadline });
});

test('a dispute stops the reminder, and both hear the decision', async () => {
  const trade = await tradeIn(server, 'delivered', await listeners());
  await told(trade);
  await trade.buyer.call('disputeEscrow', { ...trade, body: { reason: 'A leg is broken' } });
  await server.advance(6.5 * DAY);
  expect(await told(trade)).toEqual([['seller: Dispute opened'], { seller: 1, buyer: 0 }]);
  await (await server.admin()).call('resolveDispute', { ...trade, body: { outcome: 'refunded' } });
  expect(await told(trade)).toEqual([
    ['buyer: Payment refunded', 'seller: Payment refunded'],
    { seller: 1, buyer: 1 },
  ]);
});

test('only devices that are signed in and switched on are pushed to, each in its language', async () => {
  const devices = [];
  for (const token of ['phone', 'off', 'signed-out', 'handed-on']) {
    devices.push(await server.signIn('many-devices'));
    await switchPush(devices.at(-1), token, { 'accept-language': 'es' });
  }
  const [buyer, off, signedOut] = devices;
  await buyer.call('updateMe', { body: { displayName: 'Bayo' } });
  await switchPush(off, null);
  await signedOut.call('signOut');
  await switchPush(await server.member(), 'handed-on');

  const trade = await traders(server, { buyer });
  const params = { id: (await trade.request()).id };
  expect(await told(trade)).toEqual([['phone: Solicitud de pago'], { seller: 0, buyer: 1 }]);

  await switchPush(buyer, null);
  await trade.seller.call('cancelEscrow', { params });
  expect(await told(trade)).toEqual([[], { seller: 0, buyer: 1 }]);
});

test('a push vendor that is down fails no step', async () => {
  const trade = await tradeIn(server, 'funded', await listeners());
  send.mockRejectedValueOnce(new Error('The vendor is down'));
  expect((await trade.seller.call('deliverEscrow', trade)).state).toBe('delivered');
});

import { describe, expect, it } from 'vitest';
import { useServer } from '../support';
import { paymentOf, sendWebhook, tradeIn, traders, withWebhook } from './trading';

const server = useServer(withWebhook);
const announce = (name, event) => server.ctx.transaction((ctx) => ctx.announce(name, event));

describe('a block', () => {
  it('cancels unpaid requests between the two, and lets funded escrows finish', async () => {
    const { buyer, seller, params, request, terms } = await tradeIn(server, 'funded');
    const unpaid = await request();
    const withOther = await tradeIn(server, 'requested', { seller });
    await buyer.call('blockMember', { params: { memberId: seller.id } });

    expect((await buyer.call('getEscrow', { params: unpaid })).events.at(-1)).toMatchObject({
      state: 'cancelled',
      by: 'system',
    });
    expect(await withOther.state()).toBe('requested');
    expect(await seller.attempt('requestPayment', terms())).toBeRefused(403, 'cannot_message');
    await seller.call('deliverEscrow', { params });
    expect((await buyer.call('releaseEscrow', { params })).state).toBe('released');
  });

  it('leaves no request open when it meets one being made', async () => {
    const { buyer, seller, terms } = await traders(server);
    await Promise.all([
      seller.attempt('requestPayment', terms()),
      buyer.call('blockMember', { params: { memberId: seller.id } }),
      seller.attempt('requestPayment', terms()),
    ]);
    expect((await buyer.call('listEscrows')).items.filter(({ state }) => state !== 'cancelled')).toEqual([]);
  });
});

it('cancels the unpaid requests of a member who becomes hidden', async () => {
  const { seller, state } = await tradeIn(server, 'requested');
  await announce('visibilityChanged', { memberId: seller.id, visible: false });
  expect(await state()).toBe('cancelled');
});

describe('a deletion request', () => {
  it.each(['funded', 'delivered', 'disputed'])(
    'is refused for both parties while an escrow is %s',
    async (state) => {
      const { buyer, seller } = await tradeIn(server, state);
      for (const party of [buyer, seller])
        expect(await party.attempt('requestDeletion')).toBeRefused(409, 'escrow_open');
    },
  );

  it('cancels unpaid requests and hides the name', async () => {
    const { seller, read } = await tradeIn(server, 'requested');
    await seller.call('requestDeletion');
    expect(await read()).toMatchObject({ state: 'cancelled', seller: { displayName: '' } });
  });

  it('made as the payment confirms: exactly one wins', async () => {
    for (let round = 0; round < 8; round++) {
      const { seller, escrow, read } = await tradeIn(server, 'requested');
      const [deletion] = await Promise.all([
        new Promise((resolve) => setTimeout(resolve, round)).then(() => seller.attempt('requestDeletion')),
        sendWebhook(server, paymentOf(escrow)),
      ]);
      expect(await read()).toMatchObject(
        deletion.status === 409
          ? { state: 'funded', refundOwed: 0 }
          : { state: 'cancelled', refundOwed: 5000 },
      );
    }
  });
});

it.each([
  ['seller', { title: '', description: '', disputeReason: 'A leg is broken' }],
  ['buyer', { title: 'Oak table', description: 'With delivery', disputeReason: '' }],
  ['admin', { title: 'Oak table', description: 'With delivery', disputeReason: 'A leg is broken' }],
])('erases what a purged %s typed, and keeps amounts and timeline', async (who, left) => {
  const trade = { ...(await tradeIn(server, 'disputed')), admin: await server.admin() };
  const body = { outcome: 'released', note: 'It arrived whole' };
  const { events } = await trade.admin.call('resolveDispute', { params: trade.params, body });
  await announce('memberPurged', { memberId: trade[who].id });
  const [row] = await server.sql(
    `select title, description, dispute_reason "disputeReason", resolution_note note, amount, events
     from escrows where id = '${trade.escrow.id}'`,
  );
  expect(row).toEqual({ ...left, note: '', amount: 5000, events });
});

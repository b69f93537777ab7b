import { expect, test } from 'vitest';
import { useServer } from '../support';
import { tradeIn, traders, withWebhook } from './trading';

const server = useServer(withWebhook);
const edit = ({ seller, listing }, body) =>
  seller.call('updateListing', { params: { id: listing.id }, body });

test('opening a chat about another listing leaves the attached one alone', async () => {
  const first = await tradeIn(server, 'requested');
  const second = await traders(server, first);
  expect(second.chat).toMatchObject({ id: first.chat.id, listingId: first.listing.id });
});

test("a request is refused if the listing's currency is no longer the one on the seller's screen", async () => {
  const trade = await traders(server);
  await edit(trade, { currency: 'JPY', price: 5000 });
  expect(await trade.seller.attempt('requestPayment', trade.terms({ currency: 'EUR' }))).toBeRefused(
    409,
    'currency_changed',
  );
  expect((await trade.request({ currency: 'JPY' })).currency).toBe('JPY');
});

test("a seller learns of a product's other buyers, and once it is sold no second one can pay", async () => {
  const first = await tradeIn(server, 'funded');
  const { seller, listing } = first;
  const late = await server.member('Late');
  const chat = await late.call('openConversation', { body: { memberId: seller.id } });
  const asking = (conversationId) => ({ params: { id: listing.id }, query: { conversationId } });
  const others = async ({ id }) => (await seller.call('countOtherBuyers', asking(id))).count;
  expect([await others(first.chat), await others(chat)]).toEqual([0, 1]);
  expect(await late.attempt('countOtherBuyers', asking(chat.id))).toBeRefused(404);

  const params = { id: (await first.request({ conversationId: chat.id })).id };
  await edit(first, { status: 'sold' });
  expect(await late.attempt('payEscrow', { params })).toBeRefused(409, 'sold_to_another');

  await seller.call('cancelEscrow', first);
  expect(await others(chat)).toBe(0);
  expect((await late.call('payEscrow', { params })).result).toBe('paid');
});

test('a paused listing and its photos stay open to the buyer who paid, and to nobody else', async () => {
  const trade = await tradeIn(server, 'funded');
  const photo = await trade.seller.upload();
  await edit(trade, { photoIds: [photo.id], status: 'paused' });
  const params = { id: trade.listing.id };
  const seenBy = async (member) => [
    (await member.attempt('getListing', { params })).status,
    (await member.request(photo.url)).status,
  ];
  expect(await seenBy(trade.buyer)).toEqual([200, 200]);
  expect(await seenBy(await server.member())).toEqual([404, 404]);
});

test('a suspended seller is shown as such, by name, in both the escrow and the chat', async () => {
  const { seller, buyer, read } = await tradeIn(server, 'funded');
  await (
    await server.admin()
  ).call('updateMemberStanding', { params: { id: seller.id }, body: { suspended: true } });
  const shown = { displayName: 'Sela', suspended: true };
  expect(await read()).toMatchObject({ seller: shown, buyer: { suspended: false } });
  expect((await buyer.call('listConversations')).items).toMatchObject([
    { partner: shown, canMessage: false },
  ]);
});

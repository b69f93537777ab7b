import { expect } from '../support';
import { type Actions, button, fill, inDialog, listLamp, press, shown } from '../support/actions';

async function traders(app) {
  const [seller, buyer] = [await app.member('Seller'), await app.member('Buyer')];
  const listingId = (await listLamp(seller)).id;
  const chat = await buyer.api('openConversation', { body: { memberId: seller.id, listingId } });
  return { seller, buyer, terms: { conversationId: chat.id, listingId, amount: 5000 } };
}

async function requested(app) {
  const { seller, buyer, terms } = await traders(app);
  const { id } = await seller.api('requestPayment', { body: terms });
  return { seller, buyer, params: { id }, path: `/escrow/${id}` };
}

async function funded(app) {
  const trade = await requested(app);
  const { buyer, params } = trade;
  await buyer.api('payEscrow', { params, body: {} });
  await expect.poll(async () => (await buyer.api('getEscrow', { params })).state).toBe('funded');
  return trade;
}

/** A step that asks a question first. */
async function step(member, path, action, answer, state) {
  const page = await member.open(path);
  await press(page, new RegExp(`${action}$`));
  return [inDialog(page, answer), page.getByRole('heading', { name: state })];
}

export const actions: Actions = {
  async requestPayment(app) {
    const { seller, terms } = await traders(app);
    const page = await seller.open(`/chat/${terms.conversationId}`);
    await press(page, /Request payment$/);
    return [button(page, 'Send request'), button(page, /Payment request/)];
  },
  async payEscrow(app) {
    const { buyer, path } = await requested(app);
    return step(buyer, path, 'Pay', 'Pay $50.00', 'Funded');
  },
  async cancelEscrow(app) {
    const { buyer, path } = await requested(app);
    return step(buyer, path, 'Cancel', 'Cancel request', 'Cancelled');
  },
  async deliverEscrow(app) {
    const { seller, path } = await funded(app);
    return step(seller, path, 'Mark delivered', 'Yes, delivered', 'Delivered');
  },
  async releaseEscrow(app) {
    const { seller, buyer, params, path } = await funded(app);
    await seller.api('deliverEscrow', { params });
    return step(buyer, path, 'Confirm and release', 'Release the money', 'Released');
  },
  async disputeEscrow(app) {
    const { buyer, path } = await funded(app);
    const [tap, done] = await step(buyer, path, 'Dispute', 'Open dispute', 'Disputed');
    await fill(tap.page(), { 'What went wrong?': 'It arrived in two pieces' });
    return [tap, done];
  },
  async addStatement(app) {
    const { buyer, params, path } = await funded(app);
    await buyer.api('disputeEscrow', { params, body: { reason: 'The shade is torn' } });
    const page = await buyer.open(path);
    await fill(page, { 'Your statement': 'It was torn in the box' });
    return [button(page, 'Send statement'), shown(page, 'Statement added')];
  },
  async resolveDispute(app) {
    const { buyer, params } = await funded(app);
    await buyer.api('disputeEscrow', { params, body: { reason: 'The shade is torn' } });
    const page = await (await app.admin()).open(`/admin/disputes/${params.id}`);
    await press(page, 'Refund');
    await fill(page, { 'Note to both members': 'The photos show it' });
    return [inDialog(page, 'Refund the buyer'), shown(page, /refunded/i)];
  },
};

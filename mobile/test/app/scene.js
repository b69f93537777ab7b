import { setTimeout as pause } from 'node:timers/promises';

const DAY = 86_400_000;

export const PICTURE = require.resolve('../../assets/icon.png');

export const listForSale = (seller, title, more) =>
  seller.api('createListing', {
    body: { type: 'product', category: 'home', title, price: 5000, currency: 'EUR', ...more },
  });

export async function runAd(admin) {
  const words = { advertiser: 'Corner Bakery', text: 'Warm bread from seven', altText: 'A loaf' };
  const { id: photoId } = await admin.upload(PICTURE);
  return admin.api('createAd', { body: { ...words, photoId, link: 'https://bakery.example/' } });
}

export function openProgramme(admin) {
  const words = { title: 'Local makers', description: 'Show how you work.', rules: 'Anyone may join.' };
  // The tests' fake clock can run ahead of the server's, for which "now" would be still to come.
  const dates = { startsAt: new Date(Date.now() - DAY), endsAt: new Date(Date.now() + 30 * DAY) };
  return admin.api('createProgramme', { body: { ...words, ...dates, status: 'open' } });
}

/** A sale between two members that waits for an admin's verdict. */
async function disputeSale(seller, buyer) {
  const { id: listingId } = await listForSale(seller, 'Torn lampshade');
  const memberId = (await buyer.api('getMe')).id;
  const { id: conversationId } = await seller.api('openConversation', { body: { memberId, listingId } });
  const { id } = await seller.api('requestPayment', { body: { conversationId, listingId, amount: 5000 } });
  const params = { id };
  await buyer.api('payEscrow', { params, body: {} });
  while ((await buyer.api('getEscrow', { params })).state === 'requested') await pause(100);
  await buyer.api('disputeEscrow', { params, body: { reason: 'The shade is torn' } });
  await seller.api('addStatement', { params, body: { text: 'It was whole when I packed it' } });
  return id;
}

/** Gives every screen something to show the admin. The ids are named after the folders of their routes. */
export async function setScene(server, admin) {
  const profile = { displayName: 'Bea', profession: 'Baker', interests: ['bread'], city: 'Porto, Portugal' };
  const buyer = await server.signIn('buyer', profile);
  const { id: memberId } = await buyer.api('getMe');
  const { id: listingId } = await listForSale(admin, 'Oak table', {
    photoIds: [(await admin.upload(PICTURE)).id],
  });
  await listForSale(buyer, 'Bread basket');
  const report = await buyer.api('createReport', {
    body: { targetType: 'listing', targetId: listingId, reason: 'Not oak' },
  });

  const { id: conversationId } = await admin.api('openConversation', { body: { memberId, listingId } });
  const escrow = await admin.api('requestPayment', {
    body: { conversationId, listingId, amount: 5000, description: 'The table' },
  });

  const { id: programme } = await openProgramme(admin);
  await buyer.api('joinProgramme', { params: { id: programme } });

  const { id: advertise } = await admin.api('requestAd', {
    body: { advertiser: 'Oak works', text: 'Tables to order', photoId: (await admin.upload(PICTURE)).id },
  });

  return {
    advertise,
    listing: listingId,
    people: memberId,
    chat: conversationId,
    escrow: escrow.id,
    disputes: await disputeSale(await server.signIn('seller', { displayName: 'Sam' }), buyer),
    reports: report.id,
    programme,
    programmes: programme,
    invites: (await admin.api('createInvite', { body: {} })).id,
    ads: (await runAd(admin)).id,
  };
}

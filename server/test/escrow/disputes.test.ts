import { STATEMENT_LIMITS } from '@marketplace/contract';
import { expect, test } from 'vitest';
import { exportOf, photoStatus, purge, tablesHolding } from '../admin/support';
import { join } from '../chat/support';
import { DAY, useServer } from '../support';
import { paymentOf, sendWebhook, tradeIn, traders, withWebhook } from './trading';

const server = useServer(withWebhook);
const texts = ({ messages }) => messages.map(({ text }) => text);

test('the admin reads both sides beside the listing and the chat up to the dispute, until the purge', async () => {
  const [admin, outsider] = [await server.admin(), await server.member()];
  const { listing, chat, request, ...parties } = await traders(server);
  const [seller, buyer] = [await join(parties.seller, chat.id), await join(parties.buyer, chat.id)];
  const [cover, sent, later, proof] = await Promise.all([1, 2, 3, 4].map(() => seller.upload()));
  const edit = (body) => seller.call('updateListing', { params: { id: listing.id }, body });
  await edit({ description: 'Qzk solid oak', photoIds: [cover.id] });
  await buyer.say('Is it solid?');
  await seller.say('Qzk yes');
  await seller.say(sent.id, { kind: 'image' });
  const escrow = await request();
  const params = { id: escrow.id };
  await sendWebhook(server, paymentOf(escrow));
  await edit({ description: 'Veneer', photoIds: [] });
  expect(await admin.attempt('getDispute', { params })).toBeRefused(404);
  await buyer.call('disputeEscrow', { params, body: { reason: 'It is veneer' } });
  await seller.say('Said afterwards');
  await seller.say(later.id, { kind: 'image' });

  await seller.call('addStatement', { params, body: { text: 'Qzk it left whole', photoIds: [proof.id] } });
  await buyer.socket.next('statement');
  await buyer.call('addStatement', { params, body: { text: 'It peels' } });
  await server.advance(3 * DAY);
  const statements = [
    { authorId: seller.id, text: 'Qzk it left whole', photos: [{ id: proof.id }] },
    { authorId: buyer.id, text: 'It peels' },
  ];
  const dispute = await admin.call('getDispute', { params });
  const { reference } = dispute;
  expect(reference).toMatch(/^[0-9A-F]{8}$/);
  for (const party of [buyer, seller])
    expect(await party.call('getEscrow', { params })).toMatchObject({ statements, reference });
  expect(dispute).toMatchObject({ statements, copy: { listing: { description: 'Qzk solid oak' } } });
  expect(texts(dispute.copy.chat)).toEqual(['Is it solid?', 'Qzk yes', '', 'With delivery']);
  const seenBy = (member) =>
    Promise.all([cover, sent, later, proof].map((photo) => photoStatus(member, photo)));
  expect(await seenBy(admin)).toEqual([200, 200, 404, 200]);
  expect(await seenBy(outsider)).toEqual([404, 404, 404, 404]);
  expect(await photoStatus(buyer, proof)).toBe(200);
  expect((await exportOf(server, seller))['dispute-statements']).toMatchObject([
    { text: 'Qzk it left whole', photos: [proof.id] },
  ]);

  await admin.call('resolveDispute', { params, body: { outcome: 'refunded' } });
  expect((await admin.call('listAdminLog')).items[0]).toMatchObject({
    targetName: `Oak table · ${reference}`,
    details: { outcome: 'refunded' },
    money: { amount: 5000, currency: 'EUR' },
  });
  await purge(admin, seller);
  expect(await tablesHolding(server, 'Qzk')).toEqual([]);
  const left = await admin.call('getDispute', { params });
  expect(left).toMatchObject({ statements: [{ text: 'It peels' }], copy: { listing: null } });
  expect(texts(left.copy.chat)).toEqual(['Is it solid?', '']);
  expect(await seenBy(admin)).toEqual([404, 404, 404, 404]);
});

test('only a party adds a statement, only while it is disputed, and only so many', async () => {
  const { buyer, seller, params } = await tradeIn(server, 'funded');
  const add = (member, more) =>
    member.attempt('addStatement', { params, body: { text: 'Hear me', ...more } });
  expect(await add(buyer)).toBeRefused(409, 'wrong_state');
  await buyer.call('disputeEscrow', { params, body: { reason: 'Broken' } });
  expect(await add(await server.member())).toBeRefused(404);
  expect(await add(buyer, { text: ' \n' })).toBeRefused(400);
  expect(await add(buyer, { photoIds: [(await seller.upload()).id] })).toBeRefused(400);
  expect(await buyer.attempt('getDispute', { params })).toBeRefused(403);
  for (let count = 0; count < STATEMENT_LIMITS.perParty; count++) expect((await add(buyer)).status).toBe(201);
  expect(await add(buyer)).toBeRefused(409, 'too_many_statements');
  expect((await add(seller)).status).toBe(201);
  await (await server.admin()).call('resolveDispute', { params, body: { outcome: 'released' } });
  expect(await add(seller)).toBeRefused(409, 'wrong_state');
});

test("a dispute that a buyer's suspension opens has its copies", async () => {
  const admin = await server.admin();
  const { buyer, params } = await tradeIn(server, 'delivered');
  await admin.call('updateMemberStanding', { params: { id: buyer.id }, body: { suspended: true } });
  await server.advance(8 * DAY);
  const { state, copy } = await admin.call('getDispute', { params });
  expect([state, copy.listing.title, texts(copy.chat)]).toEqual(['disputed', 'Oak table', ['With delivery']]);
});

test('a sale that ends with no dispute keeps no copy', async () => {
  const { buyer, params } = await tradeIn(server, 'delivered');
  const copies = () => server.sql(`select 1 from escrow_copies where escrow_id = '${params.id}'`);
  expect(await copies()).toHaveLength(1);
  await buyer.call('releaseEscrow', { params });
  expect(await copies()).toEqual([]);
});

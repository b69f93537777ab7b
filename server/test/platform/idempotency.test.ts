import { expect, test } from 'vitest';
import { adBody } from '../adAdmin/support';
import { createScene, fund, useServer } from '../support';

const server = useServer();
const lamp = { title: 'Lamp', type: 'product', category: 'home', price: 5000, currency: 'EUR' };
const withKey = (body) => ({ body, headers: { 'idempotency-key': 'one' } });

test('a repeated creating call makes one thing and gives the same answer', async () => {
  const member = await server.member();
  const answers = await Promise.all([1, 2, 3, 4].map(() => member.call('createListing', withKey(lamp))));
  for (const answer of answers) expect(answer).toEqual(answers[0]);
  expect((await member.call('listMyListings')).items).toHaveLength(1);
});

test("a key is its member's own, and holds for one request", async () => {
  const [first, second] = [await server.member(), await server.member()];
  const { id } = await first.call('createListing', withKey(lamp));
  expect((await second.call('createListing', withKey(lamp))).id).not.toBe(id);
  expect(await first.attempt('createListing', withKey({ ...lamp, price: 1000 }))).toBeRefused(
    422,
    'key_reused',
  );
});

test('a refused call does not spend its key', async () => {
  const member = await server.member();
  const foreign = await (await server.member()).upload();
  expect(await member.attempt('createListing', withKey({ ...lamp, photoIds: [foreign.id] }))).toBeRefused(
    400,
    'photoIds',
  );
  expect((await member.attempt('createListing', withKey(lamp))).status).toBe(201);
});

test('every kind of change, repeated with its key, gives the same answer and is logged once', async () => {
  const { admin, owner, partner, listing, escrow, programme, ad, report } = await createScene(server);
  async function twice(client, name, request = {}) {
    const keyed = { ...request, headers: { 'idempotency-key': crypto.randomUUID() } };
    const [first, second] = [await client.attempt(name, keyed), await client.attempt(name, keyed)];
    expect(first.status, name).toBeLessThan(300);
    expect([second.status, second.body], name).toEqual([first.status, first.body]);
    return first.body;
  }
  const at = ({ id }, body) => ({ params: { id }, body });
  const logged = async () => (await admin.call('listAdminLog', { query: { limit: 100 } })).items.length;

  await twice(owner, 'updateMe', { body: { bio: 'Twice' } });
  await twice(partner, 'openConversation', { body: { memberId: owner.id } });
  await twice(partner, 'joinProgramme', at(programme));
  await twice(partner, 'createReport', {
    body: { targetType: 'member', targetId: owner.id, reason: 'Rude' },
  });
  await twice(partner, 'payEscrow', at(escrow, { simulate: 'refused' }));
  await fund(partner, escrow.id);
  await twice(owner, 'deliverEscrow', at(escrow));
  await twice(partner, 'disputeEscrow', at(escrow, { reason: 'Broken' }));

  const before = await logged();
  await twice(admin, 'resolveDispute', at(escrow, { outcome: 'refunded', note: 'Broken' }));
  await twice(admin, 'createAd', { body: await adBody(admin) });
  await twice(admin, 'updateAd', at(ad, { version: ad.version, text: 'Cake' }));
  await twice(admin, 'updatePointValues', { body: { listingCreated: 7 } });
  await twice(admin, 'adjustPoints', at(partner, { points: 5 }));
  await twice(admin, 'updateMemberStanding', at(partner, { creatorEligible: true }));
  await twice(admin, 'resolveReport', at(report, { outcome: 'dismiss' }));
  expect(await logged()).toBe(before + 7);

  await twice(owner, 'deleteListing', at(listing));
  await twice(owner, 'requestDeletion');
});

test('a late repeat does not undo what was changed since', async () => {
  const member = await server.member();
  const params = { id: (await member.call('createListing', { body: lamp })).id };
  const pause = () => member.call('updateListing', { params, ...withKey({ status: 'paused' }) });
  await pause();
  await member.call('updateListing', { params, body: { status: 'active' } });
  expect((await pause()).status).toBe('active');
});

test('settling says whether a key was spent, and a request that comes after a "no" does nothing', async () => {
  const [early, late] = [await server.member(), await server.member()];
  const settle = (member) => member.call('settleAttempt', { body: { key: 'one' } });
  await early.call('createListing', withKey(lamp));
  expect(await settle(early)).toEqual({ done: true });

  expect(await settle(late)).toEqual({ done: false });
  expect(await late.attempt('createListing', withKey(lamp))).toBeRefused(422, 'key_reused');
  expect(await settle(late)).toEqual({ done: false });
  expect((await late.call('listMyListings')).items).toEqual([]);
});

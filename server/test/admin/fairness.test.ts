import { beforeAll, expect, test } from 'vitest';
import { changeMember, lockMember } from '../../src/features/accounts';
import { tradeIn, withWebhook } from '../escrow/trading';
import { useServer } from '../support';
import { exportOf, list, noticesOf, purge, report, tablesHolding } from './support';

const server = useServer(withWebhook);
let admin, reporter;

beforeAll(async () => {
  [admin, reporter] = [await server.admin(), await server.member('Reporter')];
});

async function anotherAdmin() {
  const member = await server.member('Second');
  await changeMember(server.ctx, await lockMember(server.ctx, member.id), { role: 'admin' });
  return member;
}

const resolve = (who, { id }, outcome, reason) =>
  who.attempt('resolveReport', { params: { id }, body: { outcome, reason } });

test('a report about an admin is for another admin, unless there is no other', async () => {
  const listing = await list(admin, 'Lamp');
  expect((await resolve(admin, await report(reporter, 'listing', listing), 'dismiss')).status).toBe(204);

  const other = await anotherAdmin();
  for (const made of [await report(reporter, 'listing', listing), await report(reporter, 'member', admin)]) {
    expect(await resolve(admin, made, 'dismiss')).toBeRefused(403, 'own_case');
    expect((await resolve(other, made, 'dismiss')).status).toBe(204);
  }
});

test("an admin's reasons are in their export and go with their purge, and members still see what was done", async () => {
  const leaver = await anotherAdmin();
  const [ana, ben] = [await server.member('Ana', { bio: 'Rude' }), await server.member('Ben')];
  const [listing, kept] = [await list(ana, 'Knife'), await list(ana, 'Sword')];
  await resolve(admin, await report(reporter, 'listing', kept), 'removeListing', 'Not allowed');
  await resolve(leaver, await report(reporter, 'listing', listing), 'removeListing', 'Qwzzk 1');
  await leaver.call('removeFromProfile', {
    params: { id: ana.id },
    body: { outcome: 'removeBio', reason: 'Qwzzk 2' },
  });
  const request = await ana.call('requestAd', {
    body: { advertiser: 'Ana', text: 'Lamps', photoId: (await ana.upload()).id },
  });
  await leaver.call('declineAdRequest', { params: { id: request.id }, body: { reason: 'Qwzzk 3' } });
  await leaver.call('updateMemberStanding', {
    params: { id: ben.id },
    body: { suspended: true, reason: 'Qwzzk 4' },
  });
  await leaver.call('updateMemberStanding', {
    params: { id: ben.id },
    body: { suspended: true, reason: 'Qwzzk 6' },
  });
  await admin.call('updateMemberStanding', { params: { id: ben.id }, body: { creatorEligible: true } });
  await admin.call('updateCommunity', { body: { joining: 'approval' } });
  const applicant = await server.member('Cleo');
  await leaver.call('refuseApplication', { params: { id: applicant.id }, body: { reason: 'Qwzzk 5' } });
  await admin.call('updateCommunity', { body: { joining: 'open' } });

  expect(new Set(JSON.stringify(await exportOf(server, leaver)).match(/Qwzzk \d/g)).size).toBe(6);
  await purge(admin, leaver);
  expect(await tablesHolding(server, 'qwzzk')).toEqual([]);
  expect(await noticesOf(ana)).toMatchObject([
    { kind: 'adDeclined', title: 'Lamps', reason: '' },
    { kind: 'bioRemoved', reason: '' },
    { kind: 'listingRemoved', title: 'Knife', reason: '' },
    { kind: 'listingRemoved', title: 'Sword', reason: 'Not allowed' },
  ]);
  expect((await applicant.call('getMe')).admission).toBe('refused');
  expect(await ben.attempt('getMe')).toBeRefused(401, 'account_suspended');
});

test('a name that the word filter holds is hidden from the other side of a chat or a sale, but not from admins', async () => {
  await admin.call('updateWordFilter', { body: { words: 'scam' } });
  const { seller, buyer, params } = await tradeIn(server, 'disputed');
  const seen = async () => [
    (await buyer.call('listConversations')).items[0].partner,
    (await buyer.call('getEscrow', { params })).seller,
  ];
  await seller.call('updateMe', { body: { displayName: 'Sela Scam' } });
  for (const member of await seen()) expect(member).toMatchObject({ displayName: '', held: true });
  expect((await admin.call('getDispute', { params })).seller.displayName).toBe('Sela Scam');
  const decided = await admin.call('resolveDispute', { params, body: { outcome: 'refunded', note: 'Fair' } });
  expect(decided.seller.displayName).toBe('Sela Scam');
  await seller.call('updateMe', { body: { displayName: 'Sela' } });
  for (const member of await seen()) expect(member).toMatchObject({ displayName: 'Sela', held: false });
});

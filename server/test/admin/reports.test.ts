import { beforeAll, expect, test } from 'vitest';
import { pair } from '../chat/support';
import { DAY, useServer } from '../support';
import { exportOf, list, noticesOf, photoStatus, purge, report, reportsOn, tablesHolding } from './support';

const server = useServer();
const CONTACT = 'help@example.org';
let admin, reporter;

beforeAll(async () => {
  [admin, reporter] = [await server.admin(), await server.member('Reporter')];
  await admin.call('updateCommunity', { body: { contact: CONTACT } });
});

const read = ({ id }) => admin.call('getReport', { params: { id } });
const resolve = ({ id }, outcome, reason) =>
  admin.attempt('resolveReport', { params: { id }, body: { outcome, reason } });
const stand = ({ id }, body) => admin.call('updateMemberStanding', { params: { id }, body });

test('the admin sees a listing as it was reported, pictures included, whatever its owner does next', async () => {
  const seller = await server.member('Seller');
  const photo = await seller.upload();
  const listing = await list(seller, 'Stolen bike', { description: 'No papers', photoIds: [photo.id] });
  const params = { id: listing.id };
  const made = await report(reporter, 'listing', listing);
  await seller.call('updateListing', { params, body: { title: 'Bike', description: '', photoIds: [] } });
  const again = await report(reporter, 'listing', listing, 'Now edited');
  await server.advance(3 * DAY);
  expect((await report(reporter, 'listing', listing, 'Still there')).id).toBe(again.id);
  expect(await read(again)).toMatchObject({ reason: 'Still there', copy: { listing: { title: 'Bike' } } });

  const copy = { listing: { title: 'Stolen bike', description: 'No papers', photos: [{ id: photo.id }] } };
  expect(await read(made)).toMatchObject({
    listingTitle: 'Stolen bike',
    copy,
    current: { listing: { title: 'Bike' } },
  });
  await seller.call('deleteListing', { params });
  expect(await read(made)).toMatchObject({ copy });
  expect([await photoStatus(admin, photo), await photoStatus(reporter, photo)]).toEqual([200, 404]);
});

test('a profile is kept as reported, and the purge takes the copy, the notices and the names in the log', async () => {
  const member = await server.member('Vexq Name');
  const photo = await member.upload();
  await member.call('updateMe', { body: { bio: 'Vexq bio', photoId: photo.id } });
  const listing = await list(member, 'Vexq lamp');
  const made = await report(reporter, 'member', member);
  await resolve(await report(reporter, 'listing', listing), 'removeListing', 'Vexq was warned');
  await member.call('updateMe', { body: { bio: '', photoId: null } });
  await resolve(made, 'suspendMember', 'Vexq again');
  expect((await read(made)).copy.profile).toMatchObject({ bio: 'Vexq bio', photos: [{ id: photo.id }] });
  expect(await photoStatus(admin, photo)).toBe(200);
  expect((await exportOf(server, member)).notices).toMatchObject([
    { kind: 'listingRemoved', reason: 'Vexq was warned' },
    { kind: 'suspended', reason: 'Vexq again' },
  ]);

  await purge(admin, member);
  expect(await tablesHolding(server, 'Vexq')).toEqual([]);
  expect(await photoStatus(admin, photo)).toBe(404);
  expect(JSON.stringify(await admin.call('listAdminLog'))).not.toContain('Vexq');
});

test('a reported message brings the five on each side and nothing later, even after a block', async () => {
  const { ana, ben } = await pair(server);
  const said = [];
  for (let n = 0; n < 9; n++) said.push((await (n % 2 ? ben : ana).say(`Line ${n}`)).message);
  const photo = await ben.upload();
  await ben.say(photo.id, { kind: 'image' });
  const target = said[7];
  await expect(report(ben, 'message', target)).rejects.toThrow('own_report');
  await expect(report(reporter, 'message', target)).rejects.toThrow('not_found');
  const made = await report(ana, 'message', target);
  await ana.say('After the report');
  await ana.call('blockMember', { params: { memberId: ben.id } });

  const { subject, copy } = await read(made);
  expect(subject.id).toBe(ben.id);
  expect(copy.chat.messages.map(({ text }) => text)).toEqual(
    [2, 3, 4, 5, 6, 7, 8].map((n) => `Line ${n}`).concat(''),
  );
  expect(await photoStatus(admin, copy.chat.messages.at(-1).photos[0])).toBe(200);
  expect(await resolve(made, 'removeBio')).toBeRefused(409);
});

test('a member who blocks the admin is still open to them, and can be judged', async () => {
  const member = await server.member('Blocker');
  const listing = await list(member, 'Lamp');
  const made = await report(reporter, 'member', member);
  await member.call('blockMember', { params: { memberId: admin.id } });
  expect((await admin.call('getPerson', { params: { id: member.id } })).displayName).toBe('Blocker');
  expect((await admin.call('getListing', { params: { id: listing.id } })).title).toBe('Lamp');
  const { items } = await admin.call('listListings', { query: { ownerId: member.id } });
  expect(items).toMatchObject([{ id: listing.id }]);
  expect((await resolve(made, 'suspendMember')).status).toBe(204);
});

test("a suspension leaves the reports on a member's listings open", async () => {
  const seller = await server.member('Seller');
  const listing = await list(seller, 'Fake watch');
  const made = await report(reporter, 'listing', listing);
  await resolve(made, 'suspendMember');
  await resolve(await report(reporter, 'member', seller), 'suspendMember');
  expect(await read(made)).toMatchObject({ decision: null, subjectSuspended: true });
  await resolve(made, 'removeListing');
  await stand(seller, { suspended: false });
  expect(await reporter.attempt('getListing', { params: { id: listing.id } })).toBeRefused(404);
});

test('an admin removes a photo and a bio, and the member is told what, why and whom to ask', async () => {
  const member = await server.member('Rude');
  const photo = await member.upload();
  await member.call('updateMe', { body: { bio: 'Insults', photoId: photo.id } });
  const socket = await member.connect();
  await resolve(await report(reporter, 'member', member), 'removePhoto', 'Not you');
  await socket.next('notice');
  const removeBio = () =>
    admin.attempt('removeFromProfile', {
      params: { id: member.id },
      body: { outcome: 'removeBio', reason: 'Be kind' },
    });
  await removeBio();
  expect(await removeBio()).toBeRefused(409, 'nothing_to_remove');

  expect(await member.call('getMe')).toMatchObject({ displayName: 'Rude', bio: '', photo: null });
  expect(await photoStatus(reporter, photo)).toBe(404);
  const notices = await noticesOf(member);
  expect(notices).toMatchObject([
    { kind: 'bioRemoved', reason: 'Be kind', contact: CONTACT, read: false },
    { kind: 'photoRemoved', reason: 'Not you' },
  ]);
  await member.call('markNoticesRead', { body: { upTo: notices[1].at } });
  expect(await noticesOf(member)).toMatchObject([{ read: false }, { read: true }]);
  expect(await noticesOf(reporter)).toEqual([]);
});

test('a suspended member reads the reason and the contact on their device, and at sign-in', async () => {
  const member = await server.signIn('suspect');
  await member.call('updateMe', { body: { displayName: 'Suspect' } });
  await stand(member, { suspended: true, reason: 'Spam in chats' });
  await stand(member, { creatorEligible: true });
  const device = await member.attempt('getMe');
  const signIn = await server.as().attempt('signIn', { body: { idToken: 'local:suspect' } });
  expect(device).toBeRefused(401, 'account_suspended');
  expect(signIn).toBeRefused(403, 'account_suspended');
  for (const { body } of [device, signIn])
    expect(body.error.message).toMatch(/Spam in chats.*help@example.org/s);

  await stand(member, { suspended: false });
  expect(await noticesOf(await server.signIn('suspect'))).toMatchObject([
    { kind: 'reinstated' },
    { kind: 'suspended', reason: 'Spam in chats' },
  ]);
});

test('queues are counted, a decided report is found again, and the log names what was done', async () => {
  const seller = await server.member('Lou Logged');
  const listing = await list(seller, 'Odd vase');
  const before = await admin.call('getQueueCounts');
  const made = await report(reporter, 'listing', listing);
  expect(await admin.call('getQueueCounts')).toEqual({ ...before, reports: before.reports + 1 });
  await resolve(made, 'removeListing', 'Counterfeit');
  await admin.call('adjustPoints', { params: { id: seller.id }, body: { points: -3 } });

  expect(await admin.call('getQueueCounts')).toEqual(before);
  expect(await reportsOn(admin, listing, 'decided')).toMatchObject([
    { id: made.id, decision: { outcome: 'removeListing', reason: 'Counterfeit', by: { id: admin.id } } },
  ]);
  expect(await noticesOf(seller)).toMatchObject([
    { kind: 'listingRemoved', title: 'Odd vase', reason: 'Counterfeit' },
  ]);
  expect((await admin.call('listAdminLog')).items.slice(0, 3)).toMatchObject([
    { action: 'adjustPoints', targetName: 'Lou Logged', details: { points: -3 } },
    { action: 'resolveReport', targetName: 'Odd vase', details: { outcome: 'removeListing' } },
    { action: 'removeListing', targetName: 'Odd vase' },
  ]);
});

test('the last admin cannot leave, not even when two try at once', async () => {
  expect(await admin.attempt('requestDeletion')).toBeRefused(409, 'last_admin');
  expect(await admin.attempt('requestDeletionFor', { params: { id: admin.id } })).toBeRefused(
    409,
    'last_admin',
  );
  const other = await server.member('Second');
  await server.sql(`update users set role = 'admin' where id = '${other.id}'`);
  const answers = await Promise.all([admin, other].map((each) => each.attempt('requestDeletion')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

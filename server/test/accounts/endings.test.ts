import { expect, test } from 'vitest';
import { DAY, useServer } from '../support';

const server = useServer();

const standing = async ({ id }, body) =>
  (await server.admin()).call('updateMemberStanding', { params: { id }, body });

test('a device that another signed out is told so', async () => {
  const [phone, laptop] = [await server.signIn('two-devices'), await server.signIn('two-devices')];
  const other = (await laptop.call('listDevices')).items.find(({ current }) => !current);
  await laptop.call('signOutDevice', { params: { id: other.id } });
  expect(await phone.attempt('getMe')).toBeRefused(401, 'session_revoked');
});

test('a device learns that its account is gone, however its session had ended before', async () => {
  const [expired, suspended] = [await server.member(), await server.member()];
  await standing(suspended, { suspended: true });
  await server.advance(91 * DAY);
  const present = await server.member();
  expect(await expired.attempt('getMe')).toBeRefused(401, 'signed_out');
  expect(await suspended.attempt('getMe')).toBeRefused(401, 'account_suspended');

  const admin = await server.admin();
  for (const member of [expired, suspended, present]) {
    await admin.call('requestDeletionFor', { params: { id: member.id } });
    await admin.call('purgeMemberNow', { params: { id: member.id } });
    expect(await member.attempt('getMe')).toBeRefused(401, 'account_erased');
  }
});

test("a reinstated member's device is only asked to sign in again", async () => {
  const member = await server.member();
  await standing(member, { suspended: true });
  await standing(member, { suspended: false });
  expect(await member.attempt('getMe')).toBeRefused(401, 'signed_out');
});

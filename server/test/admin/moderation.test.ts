import { expect, test } from 'vitest';
import { useServer } from '../support';

const server = useServer();

async function reportedListing() {
  const [admin, seller, reporter] = [
    await server.admin(),
    await server.member('Seller'),
    await server.member('Reporter'),
  ];
  const listing = await seller.call('createListing', {
    body: { title: 'Odd lamp', type: 'product', category: 'home', price: 500, currency: 'EUR' },
  });
  const report = (by, reason) =>
    by.call('createReport', { body: { targetType: 'listing', targetId: listing.id, reason } });
  const queue = async () =>
    (await admin.call('listOpenReports')).items.filter(({ targetId }) => targetId === listing.id);
  const { id } = await report(reporter, 'Stolen');
  const resolve = (outcome) => admin.attempt('resolveReport', { params: { id }, body: { outcome } });
  const isListed = async () =>
    (await reporter.attempt('getListing', { params: { id: listing.id } })).status === 200;
  return { admin, seller, reporter, listing, report, queue, resolve, isListed };
}

test('a repeated report stays one, and dismissing it leaves the listing', async () => {
  const { seller, reporter, report, queue, resolve, isListed } = await reportedListing();
  await report(reporter, 'Stolen, I think');
  await expect(report(seller, 'Mine')).rejects.toThrow('own_report');
  expect(await queue()).toMatchObject([
    { reason: 'Stolen, I think', listingTitle: 'Odd lamp', subject: { id: seller.id } },
  ]);
  await resolve('dismiss');
  expect(await queue()).toEqual([]);
  expect(await isListed()).toBe(true);
  expect(await resolve('removeListing')).toBeRefused(404);
});

test('removing a listing closes all its reports and is logged', async () => {
  const { admin, listing, report, queue, resolve, isListed } = await reportedListing();
  await report(await server.member(), 'Fake');
  await resolve('removeListing');
  expect(await queue()).toEqual([]);
  expect(await isListed()).toBe(false);
  expect((await admin.call('listAdminLog')).items).toContainEqual(
    expect.objectContaining({
      action: 'removeListing',
      targetId: listing.id,
      admin: expect.objectContaining({ id: admin.id }),
    }),
  );
});

test('suspension signs the member out and hides their listings until they are reinstated', async () => {
  const { admin, seller, resolve, isListed } = await reportedListing();
  const socket = await seller.connect();
  await resolve('suspendMember');
  expect(await socket.closed).toBe(4401);
  expect(await seller.attempt('getMe')).toBeRefused(401);
  expect(await isListed()).toBe(false);
  expect((await admin.call('listManagedMembers', { query: { only: 'suspended' } })).items).toMatchObject([
    { id: seller.id },
  ]);
  await admin.call('updateMemberStanding', { params: { id: seller.id }, body: { suspended: false } });
  expect(await isListed()).toBe(true);
});

test('an admin cannot be suspended', async () => {
  const admin = await server.admin();
  expect(
    await admin.attempt('updateMemberStanding', { params: { id: admin.id }, body: { suspended: true } }),
  ).toBeRefused(409);
});

test('members are found however the name is typed, and paged without repeats', async () => {
  const admin = await server.admin();
  const made = [];
  for (let count = 0; count < 3; count++)
    made.unshift((await server.member('Émile Ångström', { discoverable: false })).id);
  const query = { q: ' ANGSTROM  emi', limit: 2 };
  const first = await admin.call('listManagedMembers', { query });
  const second = await admin.call('listManagedMembers', { query: { ...query, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made);
  expect(second.nextCursor).toBeNull();
});

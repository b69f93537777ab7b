import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support';
import { list, noticesOf, photoStatus, reportsOn } from './support';

const server = useServer();
let admin, visitor;

beforeAll(async () => {
  [admin, visitor] = [await server.admin(), await server.member('Visitor')];
  await admin.call('updateWordFilter', { body: { words: 'gun\ncocaína' } });
});

const resolve = ({ id }, outcome) => admin.attempt('resolveReport', { params: { id }, body: { outcome } });
const inMarket = async ({ id }) => (await visitor.call('listListings')).items.some((item) => item.id === id);

async function heldListing() {
  const seller = await server.member('Seller');
  const photo = await seller.upload();
  const listing = await list(seller, 'Glue GUN', { photoIds: [photo.id] });
  const edit = (body) => seller.call('updateListing', { params: { id: listing.id }, body });
  const [hold] = await reportsOn(admin, listing);
  return { seller, photo, listing, edit, hold };
}

test('a listing with a listed word is hidden, and its owner told, until an admin approves it', async () => {
  const { seller, photo, listing, edit, hold } = await heldListing();
  expect(listing.status).toBe('held');
  expect(hold).toMatchObject({ reporter: null, reason: 'gun' });
  expect((await edit({ status: 'active' })).status).toBe('held');
  expect(await inMarket(listing)).toBe(false);
  expect(await visitor.attempt('getListing', { params: { id: listing.id } })).toBeRefused(404);
  expect(await photoStatus(visitor, photo)).toBe(404);

  await resolve(hold, 'dismiss');
  expect(await inMarket(listing)).toBe(true);
  expect(await noticesOf(seller)).toMatchObject([
    { kind: 'listingApproved' },
    { kind: 'listingHeld', title: 'Glue GUN', reason: 'gun' },
  ]);
  expect((await edit({ price: 400, description: 'With sticks' })).status).toBe('active');
  expect((await edit({ title: 'Real gun' })).status).toBe('held');
});

test('editing the word out, or deleting the listing, ends the hold', async () => {
  const { seller, listing, edit } = await heldListing();
  expect((await edit({ title: 'Burgundy glue pen' })).status).toBe('active');
  expect(await reportsOn(admin, listing)).toEqual([]);
  await edit({ status: 'sold' });
  expect((await edit({ description: 'g u n' })).status).toBe('held');
  expect((await edit({ description: '' })).status).toBe('sold');
  await edit({ description: 'gun' });
  await seller.call('deleteListing', { params: { id: listing.id } });
  expect(await reportsOn(admin, listing)).toEqual([]);
});

test('an approval never publishes an edit that the admin has not seen', async () => {
  const { listing, edit, hold } = await heldListing();
  await edit({ title: 'Loaded gun' });
  expect(await resolve(hold, 'dismiss')).toBeRefused(404);
  expect(await inMarket(listing)).toBe(false);
  expect(await reportsOn(admin, listing)).toMatchObject([{ listingTitle: 'Loaded gun' }]);
});

test('a held profile is hidden with its listings, through a suspension too, until it is decided', async () => {
  const member = await server.signIn('held');
  const save = (body) => member.call('updateMe', { body });
  await save({ displayName: 'Dealer' });
  const listing = await list(member, 'Lamp');
  const params = { id: member.id };
  expect((await save({ bio: 'Vendo COCAINA' })).held).toBe(true);
  expect(await visitor.attempt('getPerson', { params })).toBeRefused(404);
  expect(await inMarket(listing)).toBe(false);
  expect(await member.attempt('openConversation', { body: { memberId: visitor.id } })).toBeRefused(
    403,
    'profile_held',
  );
  expect(await noticesOf(member)).toMatchObject([{ kind: 'profileHeld', reason: 'cocaína' }]);

  const [hold] = await reportsOn(admin, member);
  await resolve(hold, 'suspendMember');
  await admin.call('updateMemberStanding', { params, body: { suspended: false } });
  expect(await visitor.attempt('getPerson', { params })).toBeRefused(404);
  await resolve(hold, 'removeBio');
  expect((await visitor.call('getPerson', { params })).bio).toBe('');
  expect(await inMarket(listing)).toBe(true);
});

test('a first name with a listed word is held, and approved as it stands', async () => {
  const member = await server.member('Gun Svensson');
  const params = { id: member.id };
  expect(await visitor.attempt('getPerson', { params })).toBeRefused(404);
  await resolve((await reportsOn(admin, member))[0], 'dismiss');
  expect((await member.call('updateMe', { body: { bio: 'Baker' } })).held).toBe(false);
  expect((await visitor.call('getPerson', { params })).displayName).toBe('Gun Svensson');
});

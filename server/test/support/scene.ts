import { expect, vi } from 'vitest';
import { DAY } from '../../src/platform/clock';
import { picture } from './client';

export async function fund(buyer, id) {
  await buyer.call('payEscrow', { params: { id } });
  await vi.waitFor(
    async () => expect((await buyer.call('getEscrow', { params: { id } })).state).toBe('funded'),
    { timeout: 30_000, interval: 100 },
  );
}

/** One of everything, made by an owner who sells to a partner. All that the owner types contains `mark`. */
export async function createScene(server, mark = 'Zyxwv') {
  const [admin, owner, partner] = [
    await server.admin(),
    await server.signIn(`${mark}-subject`),
    await server.member('Partner'),
  ];
  const [avatar, cover, chatPhoto, unusedPhoto] = await Promise.all([1, 2, 3, 4].map(() => owner.upload()));
  await owner.call('updateMe', {
    body: {
      displayName: `${mark} name`,
      profession: `${mark} trade`,
      interests: [`${mark} hobby`],
      city: `${mark} town`,
      bio: `${mark} bio`,
      isBusiness: true,
      website: `example.org/${mark}`,
      openingHours: `${mark} hours`,
      applicationNote: `${mark} note`,
      geo: { lat: 47.77, lng: 13.33 },
      photoId: avatar.id,
    },
  });
  const ware = { type: 'product', category: 'home', price: 5000, currency: 'EUR' };
  const listing = await owner.call('createListing', {
    body: { ...ware, title: `${mark} lamp`, description: `${mark} description`, photoIds: [cover.id] },
    headers: { 'idempotency-key': mark },
  });

  const conversation = await partner.call('openConversation', {
    body: { memberId: owner.id, listingId: listing.id },
  });
  const socket = await owner.connect();
  const send = (kind, body) =>
    socket.send({ type: 'send', conversationId: conversation.id, kind, body, clientId: kind });
  send('text', `${mark} whisper`);
  send('image', chatPhoto.id);
  const { message: image } = await socket.next('message', ({ clientId }) => clientId === 'image');
  socket.socket.close();
  const escrow = await owner.call('requestPayment', {
    body: {
      conversationId: conversation.id,
      listingId: listing.id,
      amount: 5000,
      description: `${mark} terms`,
    },
  });

  const dates = {
    startsAt: server.ctx?.clock.after(-DAY) ?? new Date(Date.now() - DAY),
    endsAt: '2099-01-01T00:00:00Z',
  };
  const programme = await admin.call('createProgramme', {
    body: { title: 'Makers', description: '', rules: '', status: 'open', ...dates },
  });
  await owner.call('joinProgramme', { params: { id: programme.id } });
  const banner = await admin.upload(await picture(1200, 400));
  const ad = await admin.call('createAd', {
    body: {
      advertiser: 'Bakery',
      text: 'Bread',
      altText: 'A loaf',
      link: `/listing/${listing.id}`,
      photoId: banner.id,
    },
  });
  const { items: slots } = await owner.call('listAds', { query: { count: 1 } });
  await owner.call('sendAdEvents', {
    body: { events: slots.map(({ token }) => ({ token, kind: 'click' })) },
  });
  const report = await owner.call('createReport', {
    body: { targetType: 'member', targetId: partner.id, reason: `${mark} complaint` },
  });
  const adRequest = await owner.call('requestAd', {
    body: { advertiser: `${mark} shop`, text: `${mark} offer`, note: `${mark} wish`, photoId: cover.id },
  });
  const invite = await admin.call('createInvite', { body: {} });
  const [device] = (await owner.call('listDevices')).items;

  const photos = [avatar, cover, chatPhoto, unusedPhoto];
  return {
    admin,
    owner,
    partner,
    photos,
    chatPhoto,
    listing,
    conversation,
    image,
    escrow,
    programme,
    ad,
    adRequest,
    report,
    device,
    invite,
  };
}

/** Path parameters that point an endpoint at the scene's own things. */
export function paramsIn(scene, path) {
  const things = {
    photos: scene.chatPhoto,
    devices: scene.device,
    people: scene.owner,
    members: scene.owner,
    deletions: scene.owner,
    applications: scene.owner,
    invites: scene.invite,
    listings: scene.listing,
    conversations: scene.conversation,
    escrows: scene.escrow,
    disputes: scene.escrow,
    programmes: scene.programme,
    ads: scene.ad,
    'ad-requests': scene.adRequest,
    'reported-ads': scene.ad,
    reports: scene.report,
  };
  const kind = /([\w-]+)\/:id/.exec(path)?.[1];
  if (kind && !things[kind]) throw new Error(`The scene has no ${kind}`);
  return {
    id: things[kind]?.id,
    memberId: scene.owner.id,
    seq: scene.image.seq,
    size: 'full',
    code: scene.invite.code,
    kind: 'interests',
  };
}

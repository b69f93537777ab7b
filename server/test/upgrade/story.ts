import { hash } from 'node:crypto';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { WebSocket } from 'ws';

const DAY = 86_400_000;

/** An answer as it is recorded. A picture stands as its hash. */
export const fingerprint = (body) => (Buffer.isBuffer(body) ? hash('sha256', body) : body);

/** Uses every feature of a running release as members would, and gives the way to read it all back. */
export async function useCommunity(url, { apiClient }) {
  const members = {};
  async function join(handle, profile) {
    const { token, user } = await apiClient(url).call('signIn', { body: { idToken: `local:${handle}` } });
    const client = apiClient(url, token);
    if (profile) await client.call('updateMe', { body: profile });
    members[handle] = { id: user.id, token, client };
    return { ...client, id: user.id, token };
  }
  let hue = 0;
  const upload = async (member, width = 64, height = 48) => {
    const background = `hsl(${(hue += 40)}, 60%, 50%)`;
    const image = sharp({ create: { width, height, channels: 3, background } });
    return (await member.upload(await image.jpeg().toBuffer())).id;
  };

  const admin = await join('admin', { displayName: 'Admin' });
  const ana = await join('ana', {
    displayName: 'Ana Muñoz',
    profession: 'Potter',
    interests: ['Cycling', '陶芸'],
    city: 'Porto',
    geo: { lat: 41.17, lng: -8.59 },
    bio: "It's all handmade 🏺",
  });
  await ana.call('updateMe', { body: { photoId: await upload(ana) } });
  const ben = await join('ben', { displayName: 'Ben Okafor', profession: 'Plumber', city: 'Lisbon' });
  const hidden = await join('hidden', {
    displayName: 'Hidden Hana',
    city: 'Porto',
    geo: { lat: 41.19, lng: -8.67 },
    discoverable: false,
  });
  const placeless = await join('placeless', { displayName: 'Noor', city: 'Nowhere Much' });
  const [suspended, leaving, purged] = [
    await join('suspended', { displayName: 'Suspended Sam' }),
    await join('leaving', { displayName: 'Leaving Lee' }),
    await join('purged', { displayName: 'Purged Pat' }),
  ];
  await join('newcomer');

  const list = async (owner, title, more) => {
    const body = { title, type: 'product', category: 'home', price: 5000, currency: 'EUR', ...more };
    const headers = { 'idempotency-key': `listing-${title.length}-${body.price}` };
    return (await owner.call('createListing', { body, headers })).id;
  };
  const things = {
    table: await list(ana, 'Oak table', {
      description: 'Seats six. Mesa de roble.',
      photoIds: [await upload(ana), await upload(ana)],
    }),
    lamp: await list(ana, 'Brass lamp', { price: 1200, currency: 'JPY' }),
    lessons: await list(ana, 'Pottery lessons', { type: 'service', category: 'lessons', price: 0 }),
    paused: await list(ana, 'Paused vase'),
    sold: await list(ana, 'Sold teapot', { price: 900 }),
    deleted: await list(ana, 'Deleted stool'),
    kettle: await list(hidden, 'Copper kettle'),
    radio: await list(placeless, 'Valve radio', { category: 'electronics' }),
  };
  for (const status of ['paused', 'sold'])
    await ana.call('updateListing', { params: { id: things[status] }, body: { status } });
  await ana.call('deleteListing', { params: { id: things.deleted } });

  const chatOf = async (buyer) =>
    (await buyer.call('openConversation', { body: { memberId: ana.id, listingId: things.table } })).id;
  things.chat = await chatOf(ben);
  async function say(member, kind, body) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`, ['bearer', member.token]);
    const frames = [];
    socket.on('message', (frame) => frames.push(String(frame)));
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'send', conversationId: things.chat, kind, body, clientId: kind }));
    await expect.poll(() => frames.join()).toContain('"type":"message"');
    socket.close();
  }
  await say(ben, 'text', '¿Sigue disponible? 👀');
  await say(ana, 'text', 'Yes, <b>still</b> here');
  await say(ana, 'image', await upload(ana));

  const escrows = (things.escrows = {});
  async function trade(name, buyer, ...steps) {
    const terms = {
      conversationId: await chatOf(buyer),
      listingId: things.table,
      description: `Terms: ${name}`,
    };
    const { id } = await ana.call('requestPayment', { body: { ...terms, amount: 5000 } });
    const params = { id: (escrows[name] = id) };
    const take = {
      async pay() {
        await buyer.call('payEscrow', { params });
        const state = async () => (await buyer.call('getEscrow', { params })).state;
        await expect.poll(state, { timeout: 30_000 }).toBe('funded');
      },
      deliver: () => ana.call('deliverEscrow', { params }),
      release: () => buyer.call('releaseEscrow', { params }),
      cancel: () => ana.call('cancelEscrow', { params }),
      dispute: () => buyer.call('disputeEscrow', { params, body: { reason: 'A leg is broken' } }),
      refund: () => admin.call('resolveDispute', { params, body: { outcome: 'refunded', note: 'Seen' } }),
    };
    for (const step of steps) await take[step]();
  }
  await trade('expired', ben);
  const { now } = await admin.call('advanceClock', { body: { advanceMs: 4 * DAY } });
  things.retried = await list(ana, 'Wool rug');
  await trade('requested', ben);
  await trade('cancelled', ben, 'cancel');
  await trade('funded', ben, 'pay');
  await trade('delivered', ben, 'pay', 'deliver');
  await trade('released', ben, 'pay', 'deliver', 'release');
  await trade('disputed', ben, 'pay', 'dispute');
  await trade('refunded', ben, 'pay', 'dispute', 'refund');
  await trade('ofSuspendedBuyer', suspended, 'pay', 'deliver');
  await trade('ofPurgedBuyer', purged, 'pay', 'deliver', 'release');
  await ana.call('promoteListing', { params: { id: things.table }, body: { receipt: 'spent-receipt' } });

  const dates = { startsAt: now, endsAt: new Date(Date.parse(now) + 300 * DAY).toISOString() };
  const programme = { title: 'Makers', description: 'Show your work', rules: 'Be kind', status: 'open' };
  things.programme = (await admin.call('createProgramme', { body: { ...programme, ...dates } })).id;
  await ana.call('joinProgramme', { params: { id: things.programme } });
  await admin.call('updateMemberStanding', { params: { id: ana.id }, body: { creatorEligible: true } });
  await admin.call('setCreatorRecord', {
    params: { id: things.programme, memberId: ana.id },
    body: { metrics: { views: 120, sales: 3, referrals: 2 }, earnings: 4500, currency: 'EUR' },
  });
  await admin.call('adjustPoints', { params: { id: ben.id }, body: { points: 7 } });

  const advertise = async (advertiser, more) => {
    const banner = {
      advertiser,
      text: `Visit ${advertiser}`,
      altText: 'A shop',
      link: 'https://shop.example/',
    };
    return (
      await admin.call('createAd', { body: { ...banner, photoId: await upload(admin, 1200, 400), ...more } })
    ).id;
  };
  things.ads = [await advertise('Corner Bakery'), await advertise('Bike Shop', { ...dates, totalCap: 500 })];
  for (const member of [ben, hidden, placeless]) {
    const { items } = await member.call('listAds', { query: { count: 4 } });
    const events = items.slice(1).map(({ token }) => ({ token, kind: 'view' }));
    await member.call('sendAdEvents', { body: { events } });
    await member.call('sendAdEvents', { body: { events: [{ ...events[0], kind: 'click' }] } });
  }

  await ben.call('createReport', {
    body: { targetType: 'listing', targetId: things.radio, reason: 'Looks stolen' },
  });
  await ben.call('blockMember', { params: { memberId: placeless.id } });
  await admin.call('updateMemberStanding', { params: { id: suspended.id }, body: { suspended: true } });
  for (const member of [leaving, purged]) await member.call('requestDeletion');
  await admin.call('purgeMemberNow', { params: { id: purged.id } });

  const own = ['/me', '/me/devices', '/me/listings', '/me/points', '/conversations', '/escrows'];
  const paths = {
    ana: [
      ...own,
      '/me/earnings',
      '/me/unread',
      '/programmes',
      `/people/${ben.id}`,
      `/listings/${things.paused}`,
    ],
    ben: [
      ...own,
      ...['/blocks', '/people', '/people?q=munoz', '/listings', '/listings?q=oak', '/leaderboard?period=all'],
      ...['table', 'lamp', 'lessons', 'sold', 'deleted', 'kettle'].map((name) => `/listings/${things[name]}`),
      `/people/${ana.id}`,
      `/conversations/${things.chat}/messages`,
    ],
    admin: [
      ...['members', 'disputes', 'reports', 'deletions', 'log', 'ads'].map((list) => `/admin/${list}`),
      ...things.ads.map((id) => `/admin/ads/${id}/report`),
    ],
    ...Object.fromEntries(
      ['hidden', 'placeless', 'newcomer', 'leaving', 'suspended', 'purged'].map((name) => [name, ['/me']]),
    ),
  };
  paths.ana.push(...Object.values(escrows).map((id) => `/escrows/${id}`));

  async function readEverything() {
    const answers = [];
    const read = async (as, path) => {
      if (answers.some((answer) => answer.as === as && answer.path === path)) return;
      const { status, body } = await members[as].client.request(path);
      answers.push({ as, path, status, body: status === 200 ? fingerprint(body) : null });
      const pictures = Buffer.isBuffer(body)
        ? []
        : JSON.stringify(body).match(/\/api\/[\w/-]+\/(full|thumb)\b/g);
      for (const picture of pictures ?? []) await read(as, picture);
    };
    for (const [as, each] of Object.entries(paths)) for (const path of each) await read(as, `/api${path}`);
    return answers;
  }
  return { members, things, readEverything };
}

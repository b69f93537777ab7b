import { cellCentre, formatNear, haversineKm } from '@marketplace/contract';
import { expect, test } from 'vitest';
import { list } from '../market/support';
import { picture, useServer } from '../support';

const server = useServer();

const [HOME, NEXT_DOOR] = [
  { lat: 41.18, lng: -8.67 },
  { lat: 41.19, lng: -8.65 },
];
const VANTAGES = [0.03, 0.11, 0.4].flatMap((away) => [
  { lat: 41.18 + away, lng: -8.66 },
  { lat: 41.18, lng: -8.66 - away },
]);

async function seller(profile) {
  const member = await server.member('Seller', profile);
  return { ...member, listing: await list(member) };
}

/** All that a stranger can learn of where a seller is: each distance shown, and each radius that finds them. */
async function traces(stranger, { id, listing }) {
  const ask = async (near) => {
    const get = (name, input) => stranger.call(name, { ...input, headers: { 'x-near': formatNear(near) } });
    const within = async (km) => [
      (await get('listListings', { query: { km, ownerId: id } })).items.length,
      (await get('listPeople', { query: { km } })).items.some((person) => person.id === id),
    ];
    const edge = haversineKm(near, HOME);
    return [
      (await get('getPerson', { params: { id } })).distanceKm,
      (await get('getListing', { params: listing })).distanceKm,
      await within(edge - 0.01),
      await within(edge + 0.01),
    ];
  };
  return Promise.all(VANTAGES.map(ask));
}

test('neighbours in one cell cannot be told apart by distances or filters', async () => {
  expect(cellCentre(NEXT_DOOR)).toEqual(cellCentre(HOME));
  const [one, other] = [await seller({ geo: HOME }), await seller({ geo: NEXT_DOOR })];
  const stranger = await server.member();
  expect(await traces(stranger, one)).toEqual(await traces(stranger, other));
  expect(await one.call('getMe')).toMatchObject({ geo: HOME, geoFromDevice: true });
});

test('a hidden member and their listings are at the centre of their town, until they return', async () => {
  const stranger = await server.member();
  const hidden = await seller({ city: 'Porto', geo: HOME });
  const shown = await traces(stranger, hidden);
  await hidden.call('updateMe', { body: { discoverable: false } });
  const central = await seller({ city: 'Porto', discoverable: false });
  expect(await traces(stranger, hidden)).toEqual(await traces(stranger, central));
  await hidden.call('updateMe', { body: { discoverable: true } });
  expect(await traces(stranger, hidden)).toEqual(shown);
});

test('a hidden member who named no town is at the centre of the nearest', async () => {
  const stranger = await server.member();
  const hidden = await seller({ geo: HOME, discoverable: false });
  const { id: cityId } = await hidden.call('findNearestCity');
  expect(await traces(stranger, hidden)).toEqual(
    await traces(stranger, await seller({ cityId, discoverable: false })),
  );
});

test.each([{ city: 'Lisbon' }, { city: 'A town that nobody knows' }, { city: '' }, { geo: null }])(
  'the stored position goes with %j',
  async (change) => {
    const member = await seller({ city: 'Porto', geo: HOME });
    await member.call('updateMe', { body: { city: 'PORTO', bio: 'Still here' } });
    expect((await member.call('getMe')).geo).toEqual(HOME);

    const { geo, geoFromDevice } = await member.call('updateMe', { body: change });
    expect(geoFromDevice).toBe(false);
    expect(geo).not.toEqual(HOME);
    const stored = await server.sql(
      `select device_lat, l.lat from users u join listings l on owner_id = u.id where u.id = '${member.id}'`,
    );
    expect(stored).toEqual([{ device_lat: null, lat: geo?.lat ?? null }]);
  },
);

test('ads know a hidden member by their town alone', async () => {
  const admin = await server.admin();
  const far = { lat: 41.53, lng: -8.62 };
  const member = await server.member('Commuter', { city: 'Porto', geo: far });
  const { id: photoId } = await admin.upload(await picture(1200, 400));
  const { cityId } = await member.call('getMe');
  const banner = { advertiser: 'Bakery', text: 'Bread', altText: 'A loaf', link: 'https://bakery.example' };
  await admin.call('createAd', { body: { ...banner, photoId, cityId, radiusKm: 5 } });
  const served = async () =>
    (await member.call('listAds', { query: { count: 1 }, headers: { 'x-near': formatNear(far) } })).items
      .length;
  expect(await served()).toBe(0);
  await member.call('updateMe', { body: { discoverable: false } });
  expect(await served()).toBe(1);
});

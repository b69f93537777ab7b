import { describe, expect, test } from 'vitest';
import { DAY, useServer } from '../support';

const server = useServer();
const COMPLETE = { displayName: 'Ana', profession: 'Baker', city: 'Madrid', interests: ['Yoga'] };
const FAMILY = '👨‍👩‍👧‍👦';
const save = (member, body) => member.call('updateMe', { body });
const saved = async (body) => save(await server.signIn(), body);
const attempt = async (body) => (await server.signIn()).attempt('updateMe', { body });
const suggest = async (member, kind, q, headers) =>
  (await member.call('suggestTags', { params: { kind }, query: { q }, headers })).items;

describe('setup', () => {
  test('acceptance check 1: a name finishes setup, and a complete profile earns 20 points', async () => {
    const member = await server.signIn();
    expect(await save(member, { bio: 'Hello' })).toMatchObject({ setupDone: false });
    expect(await save(member, { displayName: 'Ana' })).toMatchObject({
      setupDone: true,
      points: 0,
      bio: 'Hello',
    });
    expect(await save(member, COMPLETE)).toMatchObject({ ...COMPLETE, points: 20 });
  });

  test('saving four times, then clearing and refilling a field, earns the points once', async () => {
    const member = await server.signIn();
    await Promise.all([1, 2, 3, 4].map(() => save(member, COMPLETE)));
    await save(member, { profession: '' });
    expect((await save(member, COMPLETE)).points).toBe(20);
  });

  test.each(['Smith-Jones', 'O’Neil', '李明', 'علی\u200cرضا', FAMILY.repeat(40), '<b>\\"\'%'])(
    'the name %s is saved as typed',
    async (displayName) => {
      expect(await saved({ displayName })).toMatchObject({ displayName });
    },
  );

  test.each([
    ['  Ana   María ', 'Ana María'],
    ['Ann\u202e', 'Ann'],
    ['A\u0000nn', 'Ann'],
  ])('the name %j is cleaned', async (typed, displayName) => {
    expect(await saved({ displayName: typed })).toMatchObject({ displayName });
  });

  test.each([
    ['41 family emoji', { displayName: FAMILY.repeat(41) }, 'displayName'],
    ['zero-width spaces', { displayName: '\u200b\u200b' }, 'displayName'],
    ['Braille blanks', { displayName: '\u2800\u2800' }, 'displayName'],
    ['one letter', { displayName: 'A' }, 'displayName'],
    ['a long bio', { bio: 'x'.repeat(501) }, 'bio'],
    ['eleven interests', { interests: [...'abcdefghijk'] }, 'interests'],
    ['a place off the globe', { geo: { lat: 91, lng: 0 } }, 'geo.lat'],
    ['an unknown city id', { cityId: 1 }, 'cityId'],
    ['a role', { role: 'admin' }, 'role'],
    ['points', { points: 99 }, 'points'],
    ['eligibility', { creatorEligible: true }, 'creatorEligible'],
  ])('%s is refused beside its field', async (_, body, field) => {
    expect(await attempt(body)).toBeRefused(400, field);
  });

  test('text that folding expands many times over still saves', async () => {
    const stacked = (count) => `x${'\u20d0'.repeat(count)}y`;
    const body = {
      displayName: stacked(600),
      profession: 'ﷺ'.repeat(60),
      interests: ['ﷺ'.repeat(30), stacked(300)],
    };
    expect(await saved(body)).toMatchObject(body);
  });

  test('interests that together hold too many stacked marks are refused', async () => {
    const interests = [...'abcd'].map((letter) => letter + '\u0301\u0316'.repeat(200));
    expect(await (await server.member()).attempt('updateMe', { body: { interests } })).toBeRefused(
      400,
      'interests',
    );
  });

  test('variants of an interest are one tag', async () => {
    expect((await saved({ interests: ['Yoga', 'yoga ', '#yoga'] })).interests).toEqual(['Yoga']);
  });

  test('the ads preference is saved', async () => {
    const member = await server.member();
    expect(await member.call('updatePreferences', { body: { personalisedAds: false } })).toMatchObject({
      personalisedAds: false,
    });
  });
});

describe('place', () => {
  const MUNICH = { city: 'Munich', cityId: 2867714, geo: { lat: 48.14, lng: 11.58 } };

  test('a chosen city or a known name gives the name and place of the gazetteer', async () => {
    expect(await saved({ cityId: MUNICH.cityId, city: 'typed' })).toMatchObject(MUNICH);
    expect(await saved({ city: ' MÜNCHEN ', cityId: null })).toMatchObject(MUNICH);
  });

  test('an unknown town saves as typed, with no place', async () => {
    const member = await server.member('Ana', { city: 'Munich' });
    expect(await save(member, { city: 'Nowhere-on-Sea' })).toMatchObject({
      city: 'Nowhere-on-Sea',
      cityId: null,
      geo: null,
    });
  });

  test('saving the same name again keeps the chosen one of several cities', async () => {
    const member = await server.member();
    const smaller = (await member.call('searchCities', { query: { q: 'Springfield' } })).items[2];
    await save(member, { cityId: smaller.id });
    expect((await save(member, { city: 'springfield' })).cityId).toBe(smaller.id);
    expect((await save(member, { bio: 'Hi' })).cityId).toBe(smaller.id);
  });

  test("the device's position is rounded, wins over the city, and can be undone", async () => {
    const member = await server.member('Ana', { city: 'Munich', geo: { lat: 48.20123, lng: 11.49876 } });
    expect(await save(member, { bio: 'Away for a while' })).toMatchObject({
      geo: { lat: 48.2, lng: 11.5 },
    });
    expect(await save(member, { geo: null })).toMatchObject(MUNICH);
    expect(await save(member, { city: '' })).toMatchObject({ city: '', cityId: null, geo: null });
  });
});

describe('photo', () => {
  test("another member's upload is refused, and nothing is saved", async () => {
    const [ana, ben] = [await server.member('Ana'), await server.member()];
    const body = { displayName: 'Changed', photoId: (await ben.upload()).id };
    expect(await ana.attempt('updateMe', { body })).toBeRefused(400, 'photoId');
    expect((await ana.call('getMe')).displayName).toBe('Ana');
  });

  test('a replaced photo is swept, and the current one stays', async () => {
    const member = await server.member();
    const [old, current] = [await member.upload(), await member.upload()];
    for (const { id } of [old, old, current]) await save(member, { photoId: id });
    await server.advance(3 * DAY);
    expect((await member.request(old.url)).status).toBe(404);
    expect((await member.request(current.url)).status).toBe(200);
    expect(await save(member, { photoId: null })).toMatchObject({ photo: null, photoUrl: null });
  });
});

describe('suggestions', () => {
  test("the starter list is searched by any word, in the caller's language", async () => {
    const member = await server.signIn();
    expect(await suggest(member, 'professions', 'DEV')).toEqual(['Software developer']);
    expect(await suggest(member, 'interests', '#musi', { 'accept-language': 'es' })).toEqual(['Música']);
    expect(await suggest(member, 'interests')).toHaveLength(12);
    expect(await suggest(member, 'interests', '%')).toEqual([]);
  });

  test("a member's own tag is suggested only while three use it, variants merged", async () => {
    const ana = await server.member('Ana', { interests: ['Kitesurf'] });
    await server.member('Ben', { interests: ['#KITESURF'] });
    await save(ana, { interests: ['kitesurf'] });
    expect(await suggest(ana, 'interests', 'kite')).toEqual([]);
    await server.member('Cai', { interests: ['kitésurf'] });
    expect(await suggest(ana, 'interests', 'kite')).toEqual(['Kitesurf']);
    expect(await suggest(ana, 'professions', 'kite')).toEqual([]);
    await save(ana, { interests: [] });
    expect(await suggest(ana, 'interests', 'kite')).toEqual([]);
  });

  test('counts stay true when members swap the same tags at once', async () => {
    const members = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((n) => server.member('Swap', { interests: [`swap${n % 2}`] })),
    );
    await Promise.all(members.map((member, n) => save(member, { interests: [`swap${n % 2}`, 'swap2'] })));
    expect(await server.sql(`select key, members from tags where key like 'swap%' order by key`)).toEqual([
      { key: 'swap0', members: 3 },
      { key: 'swap1', members: 3 },
      { key: 'swap2', members: 6 },
    ]);
  });
});

describe('blocks', () => {
  const on = ({ id }) => ({ params: { memberId: id } });

  test('a member lists, repeats and lifts their own blocks', async () => {
    const [ana, ...others] = await Promise.all(
      ['Ana', 'Ben', 'Cai', 'Dee'].map((name) => server.member(name)),
    );
    for (const other of [...others, others[0]]) await ana.call('blockMember', on(other));
    await others[0].call('unblockMember', on(ana));
    const first = await ana.call('listBlocked', { query: { limit: 2 } });
    const second = await ana.call('listBlocked', { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map((item) => item.displayName).sort()).toEqual([
      'Ben',
      'Cai',
      'Dee',
    ]);
    expect((await others[0].call('listBlocked')).items).toEqual([]);
    await ana.call('unblockMember', on(others[0]));
    expect((await ana.call('listBlocked')).items).toHaveLength(2);
  });

  test('blocking oneself or nobody is refused', async () => {
    const ana = await server.member();
    expect(await ana.attempt('blockMember', on(ana))).toBeRefused(400, 'self_block');
    expect(await ana.attempt('blockMember', on({ id: crypto.randomUUID() }))).toBeRefused(404);
  });
});

test('a purge leaves nothing of the member, and their next sign-in starts afresh', async () => {
  const [member, other] = [await server.signIn('zyx'), await server.member()];
  const photoId = (await member.upload()).id;
  await save(member, {
    displayName: 'Zyx',
    profession: 'Zyxer',
    interests: ['Zyxing'],
    bio: 'zyx',
    city: 'Zyxton',
    geo: { lat: 1, lng: 2 },
    photoId,
  });
  await member.call('blockMember', { params: { memberId: other.id } });
  await other.call('blockMember', { params: { memberId: member.id } });

  await server.ctx.transaction((ctx) => ctx.announce('memberPurged', { memberId: member.id }));

  const [row] = await server.sql(`select * from users where id = '${member.id}'`);
  expect(row).toMatchObject({ lat: null, lng: null, photo_id: null, visible: false });
  expect(JSON.stringify([row, await server.sql('select * from tags')])).not.toMatch(/zyx/i);
  expect(await server.sql(`select from blocks where '${member.id}' in (blocker_id, blocked_id)`)).toEqual([]);
  expect(await member.attempt('getMe')).toBeRefused(401);
  expect((await server.signIn('zyx')).id).not.toBe(member.id);
});

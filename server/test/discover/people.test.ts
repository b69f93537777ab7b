import { haversineKm } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { areaAround, withinKm } from '../../src/platform';
import { useServer } from '../support';

const namesSeenBy = async (viewer, query, headers) =>
  (await viewer.call('listPeople', { query, headers })).items.map(({ displayName }) => displayName).sort();
const profileOf = (viewer, { id }) => viewer.attempt('getPerson', { params: { id } });

describe('filters', () => {
  const server = useServer();
  let viewer;
  beforeAll(async () => {
    viewer = await server.member('Viewer', { city: 'Madrid' });
    await server.member('Ana Smith-Jones', {
      profession: 'Électricien',
      interests: ['Música', 'Street art'],
      city: 'Madrid',
    });
    await server.member('Ben O’Neil', { profession: 'Graphic designer', interests: ['Art'], city: 'Getafe' });
    await server.member('李明', {
      profession: 'Nursery teacher',
      interests: ["Rock'n'roll\\"],
      city: 'Toledo, Spain',
    });
    await server.member('Dee', { profession: 'Nurse', city: 'Nowhere-on-Sea' });
  });

  test('acceptance check 2: filtering by a profession finds the member who has it', async () => {
    expect(await namesSeenBy(viewer, { profession: 'Électricien' })).toEqual(['Ana Smith-Jones']);
  });

  test.each([
    [{ profession: ' ELECTRICIEN ' }, ['Ana Smith-Jones']],
    [{ q: 'electricien' }, ['Ana Smith-Jones']],
    [{ profession: 'designer' }, ['Ben O’Neil']],
    [{ profession: 'nurse' }, ['Dee']],
    [{ profession: 'Enfermería' }, ['Dee']],
    [{ profession: 'ana' }, []],
    [{ q: 'nurs' }, ['Dee', '李明']],
    [{ q: 'jones madr' }, ['Ana Smith-Jones']],
    [{ q: "o'neil" }, ['Ben O’Neil']],
    [{ q: 'oneil' }, ['Ben O’Neil']],
    [{ q: 'neil' }, ['Ben O’Neil']],
    [{ q: 'designers' }, ['Ben O’Neil']],
    [{ profession: 'designers' }, ['Ben O’Neil']],
    [{ q: 'electrcien' }, ['Ana Smith-Jones']],
    [{ q: 'streetart' }, ['Ana Smith-Jones']],
    [{ q: '明' }, ['李明']],
    [{ q: '%' }, []],
    [{ interest: '#ART' }, ['Ben O’Neil']],
    [{ interest: 'street  art' }, ['Ana Smith-Jones']],
    [{ interest: 'Music' }, ['Ana Smith-Jones']],
    [{ interest: "rock'n'roll\\" }, ['李明']],
    [{ interest: 'art', profession: 'nurse' }, []],
    [{ km: 5 }, ['Ana Smith-Jones']],
    [{ km: 25 }, ['Ana Smith-Jones', 'Ben O’Neil']],
    [{ km: 100, q: 'teacher' }, ['李明']],
    [{ q: '', profession: ' ' }, ['Ana Smith-Jones', 'Ben O’Neil', 'Dee', '李明']],
  ])('%j finds %j', async (query, names) => {
    expect(await namesSeenBy(viewer, query)).toEqual(names);
  });

  test('a spelling is corrected, but never to a word of a member who hides', async () => {
    const pat = await server.member('Pat O’Brien', {
      profession: 'Electrician',
      interests: ['Plumber jokes'],
    });
    for (const q of ['plumbers', 'electrican', 'obrien'])
      expect(await namesSeenBy(viewer, { q })).toContain('Pat O’Brien');
    const correction = async () =>
      (await viewer.call('listPeople', { query: { q: 'electrican' } })).correctedTo;
    expect(await correction()).toBe('electrician');
    await pat.call('updateMe', { body: { discoverable: false } });
    expect(await correction()).not.toBe('electrician');
  });

  test("the device's position wins over the city", async () => {
    expect(await namesSeenBy(viewer, { km: 5 }, { 'x-near': '39.86,-4.02' })).toEqual(['李明']);
  });

  test('no typed text is a fault', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
        expect((await viewer.attempt('listPeople', { query: { q: text, profession: text } })).status).toBe(
          200,
        );
        expect((await viewer.attempt('listPeople', { query: { interest: text } })).status).toBe(200);
      }),
      { seed: 5, numRuns: 100 },
    ));

  test('a distance with no place to measure from is refused with the reason', async () => {
    expect(await (await server.signIn()).attempt('listPeople', { query: { km: 5 } })).toBeRefused(400, 'km');
  });

  test('pages neither repeat nor skip, even for members who joined at the same instant', async () => {
    await server.sql('update users set created_at = (select min(created_at) from users)');
    const first = await viewer.call('listPeople', { query: { limit: 3 } });
    const second = await viewer.call('listPeople', { query: { limit: 3, cursor: first.nextCursor } });
    expect(second).toMatchObject({ items: [{}], nextCursor: null });
    expect([...first.items, ...second.items]).toEqual((await viewer.call('listPeople')).items);
    expect(await viewer.attempt('listPeople', { query: { cursor: 'x' } })).toBeRefused(400, 'cursor');
  });

  test('the distance condition agrees with the haversine formula, at the poles and the date line too', () => {
    const hundredths = (min, max) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const nearEdge = (edge) =>
      fc.oneof(hundredths(-edge, edge), hundredths(edge - 1, edge), hundredths(-edge, 1 - edge));
    const place = fc.record({ lat: nearEdge(90), lng: nearEdge(180) });
    return fc.assert(
      fc.asyncProperty(place, place, async (centre, other) => {
        const km = haversineKm(centre, other);
        const row = { lat: sql`${other.lat}::float8`, lng: sql`${other.lng}::float8` };
        const within = (radius) => withinKm(row, areaAround(centre, radius));
        const [answer] = await server.sql(
          sql`select ${within(km + 0.1)} as wider, ${within(km * 0.99)} as narrower`,
        );
        expect(answer.wider).toBe(true);
        if (km > 1) expect(answer.narrower).toBe(false);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('who is shown', () => {
  const server = useServer();

  test('a profile holds what is public, and no subject, email or coordinates', async () => {
    const [viewer, ana] = [await server.member('Viewer', { city: 'Getafe' }), await server.signIn()];
    const photo = await ana.upload();
    const typed = { displayName: 'Ana', profession: 'Potter', interests: ['Art'], city: 'Madrid' };
    await ana.call('updateMe', { body: { ...typed, bio: 'Hello', photoId: photo.id } });
    const card = {
      ...typed,
      id: ana.id,
      photoUrl: photo.thumbUrl,
      demo: false,
      admin: false,
      verified: false,
      points: 20,
      cityId: 3117735,
      distanceKm: 12,
    };
    expect((await viewer.call('listPeople', { query: { q: 'potter' } })).items).toEqual([card]);
    expect((await profileOf(viewer, ana)).body).toEqual({
      ...card,
      bio: 'Hello',
      business: null,
      completedSales: 0,
      createdAt: expect.any(String),
    });
  });

  test('a member hidden from Discover can still be reached', async () => {
    const [viewer, shy] = [await server.member(), await server.member('Shy', { discoverable: false })];
    expect(await namesSeenBy(viewer, { q: 'shy' })).toEqual([]);
    expect((await profileOf(viewer, shy)).status).toBe(200);
  });

  test('a block hides both from each other until it is lifted', async () => {
    const [one, two] = [await server.member('Rival one'), await server.member('Rival two')];
    await one.call('blockMember', { params: { memberId: two.id } });
    for (const [viewer, other] of [
      [one, two],
      [two, one],
    ]) {
      expect(await namesSeenBy(viewer, { q: 'rival' })).toEqual([]);
      expect(await profileOf(viewer, other)).toBeRefused(404);
    }
    await one.call('unblockMember', { params: { memberId: two.id } });
    expect(await namesSeenBy(two, { q: 'rival' })).toEqual(['Rival one']);
  });

  test.each(["display_name = ''", 'suspended_at = created_at', 'deletion_requested_at = created_at'])(
    'a member with %s is nowhere',
    async (change) => {
      const [viewer, gone] = [await server.member(), await server.member('Gone')];
      await server.sql(`update users set ${change} where id = '${gone.id}'`);
      expect(await namesSeenBy(viewer, { q: 'gone' })).toEqual([]);
      expect(await profileOf(viewer, gone)).toBeRefused(404);
    },
  );

  test('a match is found behind thousands of newer members', async () => {
    const [viewer] = [await server.member(), await server.member('Old hand')];
    await server.sql(`insert into users (display_name, created_at)
      select 'Newer', (select max(created_at) from users) + interval '1 day' from generate_series(1, 2000)`);
    expect(await namesSeenBy(viewer, { q: 'old' })).toEqual(['Old hand']);
  });

  test('a filter that matches one in sixty, then none for a long stretch, pages through every match', async () => {
    const viewer = await server.member();
    const isMatch = '(n % 60 = 0 and n <= 3000) or n > 89990';
    await server.sql(`insert into users (display_name, words, created_at)
      select n, case when ${isMatch} then 'sparse' else 'other' end::tsvector, timestamptz '2040-01-01' - n * interval '1 second'
      from generate_series(1, 90000) n`);
    await server.sql('analyze users');
    const names = [];
    let cursor;
    do {
      const page = await viewer.call('listPeople', { query: { q: 'sparse', cursor } });
      names.push(...page.items.map(({ displayName }) => displayName));
      cursor = page.nextCursor;
    } while (cursor);
    const expected = await server.sql(`select n::text from generate_series(1, 90000) n where ${isMatch}`);
    expect(names).toEqual(expected.map(({ n }) => n));
  });

  test('nobody is shown without a sign-in', async () => {
    expect(await server.as().attempt('listPeople')).toBeRefused(401);
    expect(await profileOf(server.as(), await server.member())).toBeRefused(401);
  });
});

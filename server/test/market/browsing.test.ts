import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { useServer } from '../support';
import { LISBON, list, PORTO, promote, SINTRA, titles } from './support';

const server = useServer();
let ana, ben;

beforeEach(async () => {
  await server.sql(`update listings set status = 'deleted'`);
  ana = await server.member('Ana', { geo: SINTRA });
  ben = await server.member('Ben', { geo: LISBON });
});

describe('filters', () => {
  it('are off when left blank', async () => {
    await list(ana, { title: 'Lamp', price: 900, currency: 'EUR' });
    const blanks = { q: '', category: '', type: '', minPrice: '', maxPrice: '', km: '', cursor: '' };
    const { body } = await ben.request(`/api/listings?currency=EUR&${new URLSearchParams(blanks)}`);
    expect(body.items).toMatchObject([{ title: 'Lamp' }]);
  });

  it('agree with a plain filter of all listings, for any page size', async () => {
    const sellers = [ana, await server.member('Far', { geo: PORTO })];
    const fields = {
      category: fc.constantFrom('home', 'kids'),
      type: fc.constantFrom('product', 'service'),
      currency: fc.constantFrom('EUR', 'JPY'),
    };
    const samples = fc.sample(
      fc.record({ ...fields, price: fc.nat(5), seller: fc.nat(1), promoted: fc.boolean() }),
      { seed: 1, numRuns: 30 },
    );
    const all = samples.map((sample, n) => ({ ...sample, title: `Item ${n}` }));
    for (const { seller, promoted, ...listing } of all) {
      const created = await list(sellers[seller], listing);
      if (promoted) await promote(sellers[seller], created);
    }
    all.reverse().sort((a, b) => b.promoted - a.promoted);

    const queries = fc.record(
      { ...fields, minPrice: fc.nat(2), maxPrice: fc.integer({ min: 2, max: 5 }), km: fc.constant(25) },
      { requiredKeys: [] },
    );
    await fc.assert(
      fc.asyncProperty(queries, fc.integer({ min: 2, max: 12 }), async (asked, limit) => {
        const query = asked.currency ? asked : { ...asked, minPrice: undefined, maxPrice: undefined };
        const { minPrice = 0, maxPrice = 5, km, ...exact } = query;
        const expected = all
          .filter((item) => Object.entries(exact).every(([name, value]) => item[name] === value))
          .filter(({ price, seller }) => price >= minPrice && price <= maxPrice && !(km && seller));
        expect(await titles(ben, { ...query, limit })).toEqual(expected.map(({ title }) => title));
      }),
      { seed: 2, numRuns: 40 },
    );
  });

  it('find matches that lie far behind the newest listings', async () => {
    await promote(ana, await list(ana, { title: 'Oldest lamp' }));
    await list(ana, { title: 'Old lamp' });
    await server.sql(`alter table listings alter seq restart with 1000000`);
    await list(ana, { title: 'New lamp' });
    for (const query of [{ q: 'lamp' }, { km: 25, limit: 1 }, { currency: 'EUR', limit: 2 }]) {
      expect(await titles(ben, query)).toEqual(['Oldest lamp', 'New lamp', 'Old lamp']);
    }
  });

  it.each([
    ['currency', { minPrice: 0 }],
    ['maxPrice', { currency: 'EUR', minPrice: 2, maxPrice: 1 }],
    ['minPrice', { currency: 'EUR', minPrice: 'cheap' }],
    ['cursor', { cursor: 'nonsense' }],
    ['km', { km: 5 }],
  ])('name a bad %s', async (field, query) => {
    const nowhere = await server.member();
    expect(await nowhere.attempt('listListings', { query })).toBeRefused(400, field);
  });
});

describe('places', () => {
  it('show as a rounded distance, never as coordinates', async () => {
    const listing = await list(ana);
    const [card] = (await ben.call('listListings')).items;
    const detail = await ben.call('getListing', { params: listing });
    expect([card.distanceKm, detail.distanceKm]).toEqual([23, 23]);
    expect(JSON.stringify([card, detail])).not.toMatch(/"(lat|lng|geo)"/);
  });

  it("follow the seller, and are measured from the device's position when it is sent", async () => {
    await list(ana);
    await ana.call('updateMe', { body: { geo: PORTO } });
    expect(await titles(ben, { km: 100 })).toEqual([]);
    const headers = { 'x-near': `${PORTO.lat},${PORTO.lng}` };
    expect((await ben.call('listListings', { query: { km: 5 }, headers })).items).toHaveLength(1);
  });
});

describe('hidden listings', () => {
  it.each([
    ['the viewer blocks the seller', () => ben.call('blockMember', { params: { memberId: ana.id } })],
    ['the seller blocks the viewer', () => ana.call('blockMember', { params: { memberId: ben.id } })],
    [
      'the seller is hidden',
      () => server.sql(`update users set suspended_at = now() where id = '${ana.id}'`),
    ],
  ])('promoted or not, are gone when %s', async (_, hide) => {
    const listing = await list(ana);
    await promote(ana, await list(ana));
    await hide();
    for (const query of [{}, { q: 'bike' }, { ownerId: ana.id }])
      expect(await titles(ben, query)).toEqual([]);
    expect(await ben.attempt('getListing', { params: listing })).toBeRefused(404, 'listing_gone');
  });

  it('do not include those of a member who hides from Discover', async () => {
    await list(ana);
    await ana.call('updateMe', { body: { discoverable: false } });
    expect(await titles(ben)).toEqual(['Bike']);
  });
});

import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { findCity, searchCities } from '../../src/features/accounts';
import { gazetteer, toCity } from '../../src/features/accounts/cities/gazetteer';
import { cityNamed, lookUpCities } from '../../src/features/accounts/cities/search';
import { useServer } from '../support';

const server = useServer();
let member;
beforeAll(async () => (member = await server.signIn()));
const search = async (q, headers) => (await member.call('searchCities', { query: { q }, headers })).items;
const nearest = (place) => member.attempt('findNearestCity', { headers: place && { 'x-near': place } });

test.each([
  ['sao paulo', 'São Paulo', 'Brazil'],
  ['MÜNCHEN', 'Munich', 'Germany'],
  ['Улаанбаатар', 'Ulan Bator', 'Mongolia'],
  ['bombay', 'Mumbai', 'India'],
  ['東京', 'Tokyo', 'Japan'],
  ['القاهرة', 'Cairo', 'Egypt'],
  ['lond', 'London', 'United Kingdom'],
  ['saint etienne', 'Saint-Étienne', 'France'],
  ['Paris, TX', 'Paris', 'United States'],
  ['córdoba, españa', 'Córdoba', 'Spain'],
])('%s finds %s first', async (q, name, country) => {
  expect((await search(q))[0]).toMatchObject({ name, country });
});

test('cities of one name are told apart by region, largest first', async () => {
  const regions = (await search('Springfield')).map(({ region }) => region);
  expect(regions.slice(0, 3)).toEqual(['Missouri', 'Massachusetts', 'Illinois']);
});

test("the town, region and country are in the caller's language", async () => {
  const headers = { 'accept-language': 'es' };
  const [munich] = await search('Munich', headers);
  expect(munich).toMatchObject({ name: 'Múnich', region: 'Baviera', country: 'Alemania' });
  expect(await member.call('getCity', { params: { cityId: munich.id }, headers })).toEqual(munich);
  expect((await search('London, Ontario', headers))[0].name).toBe('London');
});

test('Discover finds a town and a starter interest by their names in either language', async () => {
  const londoner = await server.member('Lola', { city: 'London, UK', interests: ['Ciclismo'] });
  const searcher = await server.member('Sam');
  for (const q of ['londres cycling', 'london ciclismo'])
    expect((await searcher.call('listPeople', { query: { q } })).items).toMatchObject([{ id: londoner.id }]);
});

const label = ({ name, region }) => `${name}, ${region}`;
async function save(city) {
  const { cityId } = await member.call('updateMe', { body: { city } });
  return cityId && label(findCity(cityId));
}

test.each([
  ['Detroit Michigan', 'Detroit, Michigan'],
  ['Portland OR', 'Portland, Oregon'],
  ['Portland, OR 97201-1234, U.S.A.', 'Portland, Oregon'],
  ['London, UK', 'London, England'],
  ['London SW1A 1AA', 'London, England'],
  ['Londres', 'London, England'],
  ['Denver, USA', 'Denver, Colorado'],
  ['Miami, EE. UU.', 'Miami, Florida'],
  ['Vancouver, BC', 'Vancouver, British Columbia'],
  ['Toronto ON M5V 3L9', 'Toronto, Ontario'],
  ['Sydney NSW 2000', 'Sydney, New South Wales'],
  ['Monterrey, N.L.', 'Monterrey, Nuevo León'],
  ['Marbella (Málaga)', 'Marbella, Andalusia'],
  ['28001 Madrid', 'Madrid, Madrid'],
  ['1012 AB Amsterdam', 'Amsterdam, North Holland'],
  ['Bethlehem, PA', 'Bethlehem, Pennsylvania'],
  ['Jackson, MI', 'Jackson, Michigan'],
  ['St Nazaire', 'Saint-Nazaire, Pays de la Loire'],
  ['Saint Louis, MO', 'St. Louis, Missouri'],
  ['St Brieuc', 'Saint-Brieuc, Brittany'],
  ['Ft Worth', 'Fort Worth, Texas'],
  ['NYC', 'New York City, New York'],
  ['Gurugram', 'Gurugram, Haryana'],
  ['Gurgaon', 'Gurugram, Haryana'],
  ['Hanoi', 'Hanoi, Hanoi'],
  ['Buenos Aires', 'Buenos Aires, Buenos Aires F.D.'],
  ['Singapore', 'Singapore, '],
])('%s is suggested first and saved as %s', async (typed, town) => {
  expect(label((await search(typed))[0])).toBe(town);
  expect(await save(typed)).toBe(town);
});

test.each([
  ['Richmond, CA', 'Richmond, California', 'Richmond, British Columbia'],
  ['Salem, IN', 'Salem, Indiana', 'Salem, Tamil Nadu'],
  ['Saint Albans', 'St Albans, England', 'St Albans, Victoria'],
  ['Valencia', 'Valencia, Carabobo', 'Valencia, Valencia'],
])('%s offers both towns and saves neither', async (q, ...towns) => {
  const { items, names } = await member.call('searchCities', { query: { q } });
  expect([names, ...items.slice(0, 2).map(label)]).toEqual(['several', ...towns]);
  expect(await save(q)).toBeNull();
});

test.each(['Goa', 'USA', 'UK', 'Holland', 'México', 'Panama', 'Texas', 'Cornwall', 'Europa', '28001'])(
  '%s is no town, and is saved as typed with no place',
  async (city) => {
    expect((await member.call('searchCities', { query: { q: city } })).names).toBe('area');
    expect(await member.call('updateMe', { body: { city } })).toMatchObject({
      city,
      cityId: null,
      geo: null,
    });
  },
);

test("the community's home town ranks its neighbours first, and casts doubt on a famous namesake", async () => {
  const [[castellon], [ontario]] = [searchCities('Castellón de la Plana'), searchCities('London, Ontario')];
  expect(lookUpCities('London', 'en', ontario.id).names).toBe('several');
  const admin = await server.admin();
  await admin.call('updateCommunity', { body: { homeTownId: castellon.id } });
  expect((await search('Valencia'))[0].country).toBe('Spain');
  expect(await save('Valencia')).toBeNull();
  await admin.call('updateCommunity', { body: { homeTownId: null } });
});

test('no town above 100,000 people, written with its region or country, is saved as another place', () => {
  const count = gazetteer().populations.findIndex((people) => people <= 100_000);
  const written = ['en', 'es'].flatMap((language) =>
    Array.from({ length: count }, (_, town) => toCity(town, language)).flatMap(
      ({ id, name, region, country }) =>
        [region && `${name}, ${region}`, region && `${name} ${region}`, `${name}, ${country}`]
          .filter(Boolean)
          .map((typed) => ({ typed, id, saved: cityNamed(typed)?.id })),
    ),
  );
  expect(written.filter(({ id, saved }) => saved && saved !== id).map(({ typed }) => typed)).toEqual([]);
  expect(written.filter(({ saved }) => saved).length / written.length).toBeGreaterThan(0.95);
}, 120_000);

test.each(['', '%', ',', 'qqqqqq'])('%j finds nothing', async (q) => {
  expect(await search(q)).toEqual([]);
});

test('any text gives at most eight different cities, each found again by its id', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary', maxLength: 5 })),
      (typed) => {
        const cities = searchCities(typed);
        expect(cities.length).toBeLessThanOrEqual(8);
        expect([...new Set(cities.map(({ id }) => id))].map((id) => findCity(id))).toEqual(cities);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test.each([
  ['48.87,2.33', 'Paris'],
  ['40.76,-73.98', 'New York City'],
  ['48.8,2.13', 'Versailles'],
  ['40.744,-74.032', 'Hoboken'],
  ['42.317,-83.035', 'Windsor'],
  ['54.32,10.07', 'Kiel'],
  ['54.33,10.08', 'Kronshagen'],
  ['-4.27,15.28', 'Brazzaville'],
  ['31.74,-106.48', 'Ciudad Juárez'],
  ['48.57,7.81', 'Kehl'],
  // The simplified borders put the centres of these abroad.
  ['65.85,24.16', 'Tornio'],
  ['50.78,3.13', 'Halluin'],
  ['37.08,41.21', 'Nusaybin'],
  ['49.75,18.62', 'Český Těšín'],
  ['35.17,33.36', 'Nicosia'],
])('the city at %s is %s', async (place, name) => {
  expect((await nearest(place)).body.name).toBe(name);
});

test('close neighbours are offered, but none across a border', async () => {
  const neighbours = async (place) => (await nearest(place)).body.neighbours;
  expect((await neighbours('54.32,10.07')).map(({ name }) => name)).toContain('Kronshagen');
  const aroundBasel = await neighbours('47.57,7.59');
  expect([...new Set(aroundBasel.map(({ country }) => country))]).toEqual(['Switzerland']);
});

test('there is no nearest city in mid-ocean, or without a position', async () => {
  expect(await nearest('-48.88,-123.39')).toBeRefused(404, 'no_city_nearby');
  expect(await nearest()).toBeRefused(400, 'position_missing');
});

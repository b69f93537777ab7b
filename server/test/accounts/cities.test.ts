import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { findCity, searchCities } from '../../src/features/accounts';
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

test("the country is in the caller's language", async () => {
  expect((await search('Munich', { 'accept-language': 'es' }))[0].country).toBe('Alemania');
});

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
])('the city at %s is %s', async (place, name) => {
  expect((await nearest(place)).body.name).toBe(name);
});

test('there is no nearest city in mid-ocean, or without a position', async () => {
  expect(await nearest('-48.88,-123.39')).toBeRefused(404, 'no_city_nearby');
  expect(await nearest()).toBeRefused(400, 'position_missing');
});

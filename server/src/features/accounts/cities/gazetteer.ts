import { existsSync, readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { haversineKm, type City, type Geo, type Language } from '@marketplace/contract';
import { CITIES_FILE } from '../../../paths';
import { SetupError } from '../../../platform';
import { placeKey, type Gazetteer, type PackedTexts } from './format';

const MAX_SUGGESTIONS = 8;
// Cities rank by population, times these.
const WHOLE_NAME_WEIGHT = 10;
const OTHER_NAME_WEIGHT = 0.05;

const MAX_NEAREST_KM = 500;
const KM_PER_DEGREE_OF_LATITUDE = 111;
const PEOPLE_PER_SQUARE_KM = 10_000;

const COUNTRY_NAMES: Record<Language, Intl.DisplayNames> = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  es: new Intl.DisplayNames('es', { type: 'region' }),
};

let loaded: Gazetteer | undefined;

export function gazetteer(): Gazetteer {
  if (!loaded && !existsSync(CITIES_FILE))
    throw new SetupError('The city list is missing. Run npm run build.');
  return (loaded ??= deserialize(readFileSync(CITIES_FILE)) as Gazetteer);
}

const textAt = ({ bytes, starts }: PackedTexts, index: number) =>
  bytes.subarray(starts[index], starts[index + 1]);

function placeOf(city: number): Geo {
  const { lats, lngs } = gazetteer();
  return { lat: (lats[city] ?? 0) / 100, lng: (lngs[city] ?? 0) / 100 };
}

function toCity(city: number, language: Language): City {
  const { ids, names, regions, regionOf } = gazetteer();
  const region = regions[regionOf[city] ?? 0];
  return {
    id: ids[city] ?? 0,
    name: textAt(names, city).toString(),
    region: region?.name ?? '',
    country: (region && COUNTRY_NAMES[language].of(region.countryCode)) ?? '',
    ...placeOf(city),
  };
}

/** The first spelling that does not sort before `key`. */
function firstSpellingFrom(key: Buffer): number {
  const { spellings, isOwnName } = gazetteer();
  let [low, high] = [0, isOwnName.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (textAt(spellings, middle).compare(key) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Reads `Paris` or `Paris, Texas`, and gives the best cities first. */
function rank(typed: string, match: 'start' | 'whole'): number[] {
  const { cityOfSpelling, isOwnName, populations, regions, regionOf } = gazetteer();
  const [name, ...qualifiers] = typed.split(/[,，،]/).map(placeKey);
  if (!name) return [];
  const regionFits = regions.map(({ keys }) =>
    qualifiers.every((qualifier) => keys.some((key) => key.startsWith(qualifier))),
  );

  const key = Buffer.from(name);
  // No spelling holds the bytes 0 or 255, so these close the equal spellings and the longer ones.
  const wholeEnd = firstSpellingFrom(Buffer.from([...key, 0]));
  const end = match === 'whole' ? wholeEnd : firstSpellingFrom(Buffer.from([...key, 255]));

  let best: { city: number; score: number }[] = [];
  for (let spelling = firstSpellingFrom(key); spelling < end; spelling++) {
    const city = cityOfSpelling[spelling] ?? 0;
    const weight =
      (spelling < wholeEnd ? WHOLE_NAME_WEIGHT : 1) * (isOwnName[spelling] ? 1 : OTHER_NAME_WEIGHT);
    const score = (populations[city] ?? 0) * weight;
    if (score <= (best[MAX_SUGGESTIONS - 1]?.score ?? 0) || !regionFits[regionOf[city] ?? 0]) continue;
    if (best.some((other) => other.city === city && other.score >= score)) continue;
    best = [...best.filter((other) => other.city !== city), { city, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_SUGGESTIONS);
  }
  return best.map(({ city }) => city);
}

export const searchCities = (typed: string, language: Language = 'en'): City[] =>
  rank(typed, 'start').map((city) => toCity(city, language));

/** The largest city with exactly this name, in any spelling. */
export const cityNamed = (typed: string): City | undefined =>
  rank(typed, 'whole').map((city) => toCity(city, 'en'))[0];

/** By its GeoNames id. */
export function findCity(id: number, language: Language = 'en'): City | undefined {
  const city = gazetteer().ids.indexOf(id);
  return city < 0 ? undefined : toCity(city, language);
}

/** Like `findCity`, without the cost of its names. */
export function findCityPlace(id: number): Geo | undefined {
  const city = gazetteer().ids.indexOf(id);
  return city < 0 ? undefined : placeOf(city);
}

/** Measured to a city's rough edge, so that someone in Paris gets Paris and not the nearest district. */
export function nearestCity(place: Geo, language: Language): City | undefined {
  const { populations, lats } = gazetteer();
  let nearest: number | undefined;
  let nearestKm = MAX_NEAREST_KM;
  for (let city = 0; city < lats.length; city++) {
    const radiusKm = Math.sqrt((populations[city] ?? 0) / PEOPLE_PER_SQUARE_KM / Math.PI);
    const atLeastKm = Math.abs((lats[city] ?? 0) / 100 - place.lat) * KM_PER_DEGREE_OF_LATITUDE;
    if (atLeastKm - radiusKm >= nearestKm) continue;
    const km = haversineKm(place, placeOf(city)) - radiusKm;
    if (km < nearestKm) [nearest, nearestKm] = [city, km];
  }
  return nearest === undefined ? undefined : toCity(nearest, language);
}

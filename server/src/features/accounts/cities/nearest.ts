import { haversineKm, type City, type Geo, type Language } from '@marketplace/contract';
import { gazetteer, placeOf, populationOf, regionOf, toCity } from './gazetteer';

/** Looked through in turn, so that a crowded country costs no more than an empty one. */
const RANGES_KM = [30, 120, 500];
const KM_PER_DEGREE_OF_LATITUDE = 111;
const PEOPLE_PER_SQUARE_KM = 2000;

/** A rounded position cannot tell smaller distances apart. */
const MIN_KM = 0.3;
const MAX_NEIGHBOURS = 4;
/** A neighbour is a close call if its edge is no more than this much further than the chosen town's. */
const CLOSE_CALL_KM = 4;

interface Nearby {
  town: number;
  km: number;
  /** To its rough edge, and 0 inside it. */
  edgeKm: number;
}

/** Nearest first. */
function townsWithin(place: Geo, rangeKm: number): Nearby[] {
  const { lats } = gazetteer();
  const range = (rangeKm / KM_PER_DEGREE_OF_LATITUDE) * 100;
  const towns = [];
  for (let town = 0; town < lats.length; town++) {
    if (Math.abs((lats[town] ?? 0) - place.lat * 100) > range) continue;
    const km = haversineKm(place, placeOf(town));
    const radiusKm = Math.sqrt(populationOf(town) / PEOPLE_PER_SQUARE_KM / Math.PI);
    if (km <= rangeKm) towns.push({ town, km, edgeKm: Math.max(0, km - radiusKm) });
  }
  return towns.sort((a, b) => a.km - b.km);
}

/** A larger town pulls from further away: over its outskirts, but not over the suburb that one stands in. */
const remoteness = ({ town, km }: Nearby) => Math.max(km, MIN_KM) / Math.sqrt(populationOf(town));

/** The town that someone standing here would name, and then its close rivals. */
function townsAt(place: Geo, allowed: (town: number) => boolean): number[] {
  const { isQuarter } = gazetteer();
  for (const rangeKm of RANGES_KM) {
    const towns = townsWithin(place, rangeKm).filter(({ town }) => allowed(town));
    // The closest of all tells the region, which keeps New York out of New Jersey.
    const local = towns.filter(({ town }) => regionOf(town) === regionOf(towns[0]?.town ?? 0));
    const rank = ({ town, edgeKm }: Nearby) => edgeKm + (isQuarter[town] ? MIN_KM : 0);
    const [chosen] = local.sort((a, b) => rank(a) - rank(b) || remoteness(a) - remoteness(b));
    if (!chosen) continue;
    const close = towns.filter((other) => other !== chosen && other.edgeKm <= chosen.edgeKm + CLOSE_CALL_KM);
    const likeliest = close.toSorted((a, b) => remoteness(a) - remoteness(b));
    const neighbours = [...new Set([...close.slice(0, 2), ...likeliest])].slice(0, MAX_NEIGHBOURS);
    return [chosen, ...neighbours].map(({ town }) => town);
  }
  return [];
}

export function nearestCentre(place: Geo): Geo | undefined {
  const [town] = townsAt(place, () => true);
  return town === undefined ? undefined : placeOf(town);
}

/** The town at a position and its neighbours, none of them across a national border. */
export async function citiesAround(place: Geo, language: Language): Promise<City[]> {
  // The borders take a tenth of a second to load, which the server's start is spared.
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  const countryAt = ({ lat, lng }: Geo) => iso1A2Code([lng, lat], { level: 'territory' });
  const country = countryAt(place);
  // The borders are simplified, and put the centres of a few towns on the wrong side.
  const isOnThisSide = (town: number) =>
    regionOf(town)?.countryCode === country || countryAt(placeOf(town)) === country;
  const towns = townsAt(place, (town) => country === null || isOnThisSide(town));
  const cities = towns.map((town) => toCity(town, language));
  return cities.filter((city) => city.country === cities[0]?.country);
}

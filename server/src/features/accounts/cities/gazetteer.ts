import { existsSync, readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { townName, type City, type Geo, type Language } from '@marketplace/contract';
import { CITIES_FILE } from '../../../paths';
import { SetupError } from '../../../platform';
import { formsOf, type Gazetteer, type PackedTexts, type Spellings } from './format';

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

export function placeOf(town: number): Geo {
  const { lats, lngs } = gazetteer();
  return { lat: (lats[town] ?? 0) / 100, lng: (lngs[town] ?? 0) / 100 };
}

export const populationOf = (town: number) => gazetteer().populations[town] ?? 0;

export const regionOf = (town: number) => gazetteer().regions[gazetteer().regionOf[town] ?? 0];

export function toCity(town: number, language: Language): City {
  const { ids, names } = gazetteer();
  const [id, region] = [ids[town] ?? 0, regionOf(town)];
  return {
    id,
    name: townName({ city: textAt(names, town).toString(), cityId: id }, language),
    region: region?.name[language] ?? '',
    country: (region && COUNTRY_NAMES[language].of(region.countryCode)) ?? '',
    ...placeOf(town),
  };
}

/** The first spelling that does not sort before `key`. */
function firstFrom(spellings: Spellings, key: Buffer): number {
  let [low, high] = [0, spellings.owners.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (textAt(spellings, middle).compare(key) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Visits each place that is spelt `key`, and among the first `longerAmong` places, each that starts with it. */
export function eachSpelt(
  spellings: Spellings,
  key: string,
  longerAmong: number,
  visit: (owner: number, kind: number, whole: boolean) => void,
): void {
  for (const form of formsOf(key).map((text) => Buffer.from(text))) {
    // No spelling holds the bytes 0 or 255, so these close the equal spellings and the longer ones.
    const wholeEnd = firstFrom(spellings, Buffer.from([...form, 0]));
    const end = longerAmong > 0 ? firstFrom(spellings, Buffer.from([...form, 255])) : wholeEnd;
    for (let at = firstFrom(spellings, form); at < end; at++) {
      const owner = spellings.owners[at] ?? 0;
      if (at < wholeEnd || owner < longerAmong) visit(owner, spellings.kinds[at] ?? 0, at < wholeEnd);
    }
  }
}

export function townWithId(id: number | undefined): number | undefined {
  const town = id === undefined ? -1 : gazetteer().ids.indexOf(id);
  return town < 0 ? undefined : town;
}

/** By its GeoNames id. */
export function findCity(id: number, language: Language = 'en'): City | undefined {
  const town = townWithId(id);
  return town === undefined ? undefined : toCity(town, language);
}

export function timeZoneOfCity({ id }: City): string {
  const { ids, zones, zoneOf } = gazetteer();
  return zones[zoneOf[ids.indexOf(id)] ?? 0] ?? '';
}

// Packs GeoNames' towns (CC BY 4.0) into the file that the server's gazetteer reads.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { serialize } from 'node:v8';
import { townName } from '@marketplace/contract';
import {
  CODE,
  formsOf,
  OTHER_NAME,
  OWN_NAME,
  placeKey,
  type Gazetteer,
  type PackedTexts,
  type Spellings,
} from '../src/features/accounts/cities/format';
import { CITIES_FILE } from '../src/paths';
import { CONTINENTS, describeCountry, describeCounty, describeRegion, regionName } from './places/areas';
import { BOROUGHS, EVERYDAY_TOWNS } from './places/everydayNames';
import { towns } from './places/towns';

/** Airport codes and GeoNames' mechanical transliterations, which would match by accident. */
const NOT_A_NAME = /^([A-Z]{2,3}|[a-z0-9' .-]+)$/;

function pack(texts: Buffer[]): PackedTexts {
  let end = 0;
  return {
    bytes: Buffer.concat(texts),
    starts: Uint32Array.from([0, ...texts.map((text) => (end += text.length))]),
  };
}

/** Takes each place's own names, and its spellings of one other kind. */
function packSpellings(places: [own: string[], others: string[]][], otherKind: number): Spellings {
  const keysOf = (names: string[]) => [...new Set(names)].map(placeKey).filter(Boolean).flatMap(formsOf);
  const spellings = places
    .flatMap(([names, others], owner) => {
      const own = keysOf(names);
      return [...new Set([...own, ...keysOf(others)])].map((key) => ({
        key: Buffer.from(key).toString('latin1'),
        owner,
        kind: own.includes(key) ? OWN_NAME : otherKind,
      }));
    })
    // One character for each byte, so this is byte order.
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  return {
    ...pack(spellings.map(({ key }) => Buffer.from(key, 'latin1'))),
    owners: Uint32Array.from(spellings, ({ owner }) => owner),
    kinds: Uint8Array.from(spellings, ({ kind }) => kind),
  };
}

const codesOf = (level: 'region' | 'country' | 'county') => [...new Set(towns.map((town) => town[level]))];
const [regions, countries, counties] = [
  codesOf('region'),
  [...codesOf('country'), ...CONTINENTS],
  codesOf('county'),
];
const areaNumbers = new Map([...regions, ...countries, ...counties].map((code, area) => [code, area]));
const areaOf = (code: string) => areaNumbers.get(code) ?? 0;
const areas = [
  ...regions.map(describeRegion),
  ...countries.map(describeCountry),
  ...counties.map(describeCounty),
];

const areaPopulations = new Uint32Array(areas.length);
for (const { region, country, county, population } of towns)
  for (const area of [region, country, county].map(areaOf))
    areaPopulations[area] = (areaPopulations[area] ?? 0) + population;

const zones = [...new Set(towns.map(({ zone }) => zone))];

const gazetteer: Gazetteer = {
  ids: Int32Array.from(towns, (town) => town.id),
  populations: Uint32Array.from(towns, (town) => town.population),
  lats: Int16Array.from(towns, (town) => Math.round(town.lat * 100)),
  lngs: Int16Array.from(towns, (town) => Math.round(town.lng * 100)),
  names: pack(towns.map(({ names }) => Buffer.from(names[0] ?? ''))),
  // Paris lists its numbered districts as towns.
  isQuarter: Uint8Array.from(towns, ({ id, kind, names }) =>
    Number(kind === 'PPLX' || BOROUGHS.includes(id) || /\d/.test(names[0] ?? '')),
  ),
  regionOf: Uint16Array.from(towns, (town) => areaOf(town.region)),
  countyOf: Uint32Array.from(towns, (town) => areaOf(town.county)),
  zoneOf: Uint16Array.from(towns, ({ zone }) => zones.indexOf(zone)),
  zones,
  regions: regions.map((code) => ({
    name: regionName(code),
    countryCode: code.slice(0, 2),
    country: areaOf(code.slice(0, 2)),
  })),
  firstCounty: regions.length + countries.length,
  areaPopulations,
  townSpellings: packSpellings(
    towns.map(({ id, names, otherNames }) => [
      [...names, townName({ city: '', cityId: id }, 'es'), ...(EVERYDAY_TOWNS[id] ?? [])],
      otherNames.filter((name) => !NOT_A_NAME.test(name)),
    ]),
    OTHER_NAME,
  ),
  areaSpellings: packSpellings(
    areas.map(({ names, codes }) => [names, codes]),
    CODE,
  ),
};

// Renamed into place, so that an interrupted build leaves no half file.
const unfinished = `${CITIES_FILE}.${process.pid}`;
mkdirSync(dirname(CITIES_FILE), { recursive: true });
writeFileSync(unfinished, serialize(gazetteer));
renameSync(unfinished, CITIES_FILE);

import { CODE, OWN_NAME, placeKey } from './format';
import { eachSpelt, gazetteer, regionOf } from './gazetteer';

/** More than any town with its county, region, country and postcode. */
const MAX_WORDS = 16;
const MAX_AREAS = 3;
/** One letter starts tens of thousands of names, so it suggests only from this many of the largest towns. */
const TOWNS_FOR_ONE_LETTER = 5000;

/** One way in which typed text can mean a town. */
export interface Match {
  town: number;
  ownName: boolean;
  /** Whether every name in the text is written to its end. */
  whole: boolean;
  /** The first area that follows the town's name, if any does. */
  within?: 'country' | 'regionCode' | 'region';
}

export const areasOf = (town: number) => [
  regionOf(town)?.country ?? 0,
  gazetteer().regionOf[town] ?? 0,
  gazetteer().countyOf[town] ?? 0,
];

export const isCountry = (area: number) =>
  area >= gazetteer().regions.length && area < gazetteer().firstCounty;

export function areasSpelt(key: string, orLonger = false) {
  const areas = new Map<number, { kind: number; whole: boolean }>();
  eachSpelt(gazetteer().areaSpellings, key, orLonger ? Infinity : 0, (area, kind, whole) => {
    if (!areas.has(area)) areas.set(area, { kind, whole });
  });
  return areas;
}

const NO_AREA = { whole: true };

/** Tells whether the words from some point on name only areas that a town lies in. The last may be unfinished. */
function areaReader(words: string[]) {
  const known = new Map<number, ReturnType<typeof areasSpelt>>();
  function areasBetween(from: number, to: number) {
    const areas =
      known.get(from * MAX_WORDS + to) ?? areasSpelt(words.slice(from, to).join(' '), to === words.length);
    known.set(from * MAX_WORDS + to, areas);
    return areas;
  }

  return function read(
    town: number,
    from: number,
    left = MAX_AREAS,
  ): Pick<Match, 'whole' | 'within'> | undefined {
    if (from === words.length) return NO_AREA;
    let unfinished;
    for (let to = words.length; to > from && left > 0; to--) {
      const areas = areasBetween(from, to);
      for (const area of areasOf(town)) {
        const spelt = areas.get(area);
        const rest = spelt && read(town, to, left - 1);
        if (!rest) continue;
        const within = isCountry(area) ? 'country' : spelt.kind === CODE ? 'regionCode' : 'region';
        if (spelt.whole && rest.whole) return { whole: true, within };
        unfinished = { whole: false, within } as const;
      }
    }
    return unfinished;
  };
}

// Words with a digit, then also the letters that belong to them, as in `1012 AB` and `D-24103`.
const POSTCODES = [
  /\S*\d\S*/g,
  /(?:\b(?:cp|[a-z]) )?\S*\d\S*(?: [a-z]{2}\b)?/g,
  /(?:\b[a-z]{2} )?\S*\d\S*|cedex/g,
];

/** The text as it is, for a town with a number in its name, and then without its postcode. */
export function readingsOf(typed: string): string[] {
  const key = placeKey(typed);
  const bare = POSTCODES.map((postcode) => placeKey(key.replace(postcode, '')));
  return [...new Set([key, ...bare])].filter(Boolean);
}

/** Visits every town that the text can mean, as a name alone or followed by its areas, with or without commas. */
export function eachMatch(typed: string, visit: (match: Match) => void): void {
  const beforeComma = placeKey(typed.split(/[,，،]/)[0] ?? '');
  let matchedWhole = false;
  for (const reading of readingsOf(typed)) {
    const words = reading.split(' ');
    if (matchedWhole || words.length > MAX_WORDS) continue;
    const readAreas = areaReader(words);
    for (let length = words.length; length > 0; length--) {
      const name = words.slice(0, length).join(' ');
      const among = /^[a-z]$/.test(name) ? TOWNS_FOR_ONE_LETTER : Infinity;
      const mayGoOn = length === words.length || name === beforeComma;
      eachSpelt(gazetteer().townSpellings, name, mayGoOn ? among : 0, (town, kind, whole) => {
        const areas = readAreas(town, length);
        if (!areas) return;
        matchedWhole ||= whole && areas.whole;
        visit({ town, ownName: kind === OWN_NAME, whole: whole && areas.whole, within: areas.within });
      });
    }
  }
}

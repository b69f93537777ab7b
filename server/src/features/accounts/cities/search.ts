import { haversineKm, type City, type CitySearch, type Language } from '@marketplace/contract';

import { gazetteer, placeOf, populationOf, regionOf, toCity, townWithId } from './gazetteer';
import { areasOf, areasSpelt, eachMatch, isCountry, readingsOf, type Match } from './matches';

const MAX_SUGGESTIONS = 8;
/** Towns rank by population, times these. */
const WEIGHT = { whole: 10, otherName: 0.05, home: 10_000, nearHome: 50, homeCountry: 4, regionCode: 1e6 };
const NEAR_HOME_KM = 100;

/** A name means the larger of two towns only if that is this many times larger. */
const CLEARLY_LARGER = 10;
/** A town of this size is never passed over once its region or country is written too. */
const LARGE_TOWN = 100_000;
/** A town of this size keeps its name, whichever other town once had it. */
const SIZEABLE_TOWN = 10_000;
/** Outside its own region too, a name means a town of this size, as with Buenos Aires. */
const METROPOLIS = 1_000_000;
/** A country with no more than this many times a town's people is that town. */
const CITY_STATE_TIMES = 3;
/** Namesakes this close are one place, listed twice. */
const SAME_PLACE_KM = 10;

const kmBetween = (a: number, b: number) => haversineKm(placeOf(a), placeOf(b));

function homeWeight(town: number, home: number | undefined): number {
  if (home === undefined || regionOf(town)?.country !== regionOf(home)?.country) return 1;
  if (town === home) return WEIGHT.home;
  return kmBetween(town, home) < NEAR_HOME_KM ? WEIGHT.nearHome : WEIGHT.homeCountry;
}

const sizeOf = ({ town, ownName }: Match) => populationOf(town) * (ownName ? 1 : WEIGHT.otherName);

function scoreOf(match: Match, home: number | undefined): number {
  // People write a state as two letters far more often than a country, so `Salem, IN` is first in Indiana.
  const byCode = match.whole && match.ownName && match.within === 'regionCode';
  return (
    sizeOf(match) *
    (match.whole ? WEIGHT.whole : 1) *
    (byCode ? WEIGHT.regionCode : 1) *
    homeWeight(match.town, home)
  );
}

function castsDoubt(rival: Match, best: Match, home: number | undefined): boolean {
  const people = populationOf(rival.town);
  if (rival.town === best.town) return false;
  if (rival.ownName && rival.within && people >= LARGE_TOWN) return true;
  if (kmBetween(rival.town, best.town) < SAME_PLACE_KM) return false;
  if (people > populationOf(best.town) || sizeOf(rival) * CLEARLY_LARGER > populationOf(best.town))
    return true;
  if (!rival.ownName) return false;
  const readOtherwise = (rival.within === 'country') !== (best.within === 'country');
  const local = homeWeight(rival.town, home) >= WEIGHT.nearHome;
  return readOtherwise || local || (!best.ownName && people >= SIZEABLE_TOWN);
}

/** Whether a name is rather the area's, like Goa, than the town's, like Madrid or Singapore. */
function outweighs(area: number, { town, ownName }: Match): boolean {
  const times = (gazetteer().areaPopulations[area] ?? 0) / populationOf(town);
  // A county goes by its town's local name, as Milano does.
  if (area === gazetteer().countyOf[town] && times < CLEARLY_LARGER) return false;
  const itsOwn = ownName && areasOf(town).includes(area);
  if (isCountry(area)) return !itsOwn || times > CITY_STATE_TIMES;
  return times > (itsOwn || (ownName && populationOf(town) > METROPOLIS) ? CLEARLY_LARGER : 1);
}

function judge(typed: string, matches: Match[], home: number | undefined) {
  // Belém is Bethlehem in translation only, so `Bethlehem, PA` does not mean the one in Pará.
  const isPlain = matches.some((match) => match.ownName && match.within && sizeOf(match) >= SIZEABLE_TOWN);
  const rivals = matches.filter(({ ownName }) => ownName || !isPlain).sort((a, b) => sizeOf(b) - sizeOf(a));
  const [best] = rivals;
  const [written = '', withoutPostcode = written] = readingsOf(typed);
  const areas = [...areasSpelt(withoutPostcode).keys()].filter((area) => !best || outweighs(area, best));

  if (!best) return { names: areas.length > 0 || /^[\d ]+$/.test(written) ? 'area' : 'nothing' } as const;
  if (areas.some(isCountry)) return { names: 'area' } as const;
  if (areas.length > 0)
    return { names: best.ownName && sizeOf(best) >= LARGE_TOWN ? 'several' : 'area' } as const;
  if (rivals.some((rival) => castsDoubt(rival, best, home))) return { names: 'several' } as const;
  return { names: 'town', town: best.town } as const;
}

/** Suggestions for typed text, best first, and what the text names as it stands. If that is a town, it comes first. */
export function lookUpCities(
  typed: string,
  language: Language,
  homeId?: number,
): Omit<CitySearch, 'nextCursor'> {
  const home = townWithId(homeId);
  const wholeMatches: Match[] = [];
  let best: { town: number; score: number }[] = [];
  eachMatch(typed, (match) => {
    const { town } = match;
    const toBeat = best[MAX_SUGGESTIONS - 1]?.score ?? 0;
    if (match.whole) wholeMatches.push(match);
    // Most towns are too small wherever they lie.
    else if (town !== home && sizeOf(match) * WEIGHT.nearHome <= toBeat) return;
    const score = scoreOf(match, home);
    if (score <= toBeat) return;
    if (best.some((other) => other.town === town && other.score >= score)) return;
    best = [...best.filter((other) => other.town !== town), { town, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_SUGGESTIONS);
  });

  const { names, town: named } = judge(typed, wholeMatches, home);
  const towns = best.map(({ town }) => town);
  // While a name is being typed, a hamlet that happens to be called `Lond` must not push London down.
  const dwarfs = (town: number) => populationOf(town) > populationOf(named ?? town) * CLEARLY_LARGER ** 2;
  const leads = named !== undefined && !dwarfs(towns[0] ?? named);
  const items = [...new Set(leads ? [named, ...towns] : towns)].slice(0, MAX_SUGGESTIONS);
  return {
    items: items.map((town) => toCity(town, language)),
    names: names === 'town' && !leads ? 'several' : names,
  };
}

export const searchCities = (typed: string, language: Language = 'en'): City[] =>
  lookUpCities(typed, language).items;

/** The town that the text names beyond fair doubt, if it does. */
export function cityNamed(typed: string, homeId?: number): City | undefined {
  const { items, names } = lookUpCities(typed, 'en', homeId);
  return names === 'town' ? items[0] : undefined;
}

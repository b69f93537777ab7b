import { currentZoneName, fold, isTimeZone, LANGUAGES } from '@marketplace/contract';
import { rawTimeZones } from '@vvo/tzdb';
import { searchCities, timeZoneOfCity } from '../../accounts';

const LIKELY_TOWNS = 3;

const searchable = (text: string) => fold(text.replaceAll('_', ' '));

function describeZones() {
  const regions = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  return ['UTC', ...Intl.supportedValuesOf('timeZone')].map((listed) => {
    const name = isTimeZone(currentZoneName(listed)) ? currentZoneName(listed) : listed;
    const zone = rawTimeZones.find((each) => each.name === currentZoneName(listed));
    const places = zone ? [...zone.mainCities, ...regions.map((region) => region.of(zone.countryCode))] : [];
    return { name, words: searchable([name, listed, ...places].join('|')) };
  });
}

let zones: ReturnType<typeof describeZones> | undefined;

/** The zones with such a name, main city or country, and then those of the likeliest towns. */
export function findTimeZones(q = ''): string[] {
  const named = (zones ??= describeZones()).filter(({ words }) => words.includes(searchable(q)));
  const ofTowns = searchCities(q)
    .slice(0, LIKELY_TOWNS)
    // A town that is only spelt alike must not stand beside the zone that was asked for.
    .filter(({ name }) => named.length === 0 || fold(name) === fold(q))
    .map((town) => currentZoneName(timeZoneOfCity(town)))
    .filter(isTimeZone);
  return [...new Set([...named.map(({ name }) => name), ...ofTowns])];
}

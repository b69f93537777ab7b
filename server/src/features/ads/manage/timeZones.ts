import { currentZoneName, fold, isTimeZone, LANGUAGES } from '@marketplace/contract';
import { rawTimeZones } from '@vvo/tzdb';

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

export const findTimeZones = (q = '') =>
  (zones ??= describeZones()).filter(({ words }) => words.includes(searchable(q))).map(({ name }) => name);

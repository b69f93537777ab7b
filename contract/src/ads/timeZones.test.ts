import { expect, it } from 'vitest';
import { isTimeZone } from './campaign';
import { currentZoneName } from './timeZones';

it('gives both spellings of a zone one name', () => {
  expect(['Asia/Calcutta', 'Asia/Kolkata'].map(currentZoneName)).toEqual(['Asia/Kolkata', 'Asia/Kolkata']);
  expect(['Asia/Calcutta', 'Asia/Kolkata', 'Europe/Kiev', 'Europe/Kyiv'].every(isTimeZone)).toBe(true);
});

it('never turns a zone into another', () => {
  const known = (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  for (const zone of Intl.supportedValuesOf('timeZone'))
    expect(known(currentZoneName(zone))).toBe(known(zone));
});

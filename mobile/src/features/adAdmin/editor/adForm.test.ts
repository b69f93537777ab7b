import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { adFormSchema, blankValues } from './adForm';
import { fromZonedClock, toZonedClock } from './zonedTime';

const base = {
  ...blankValues(),
  advertiser: 'Corner Bakery',
  text: 'Warm bread',
  altText: 'A loaf',
  link: 'example.com/sale',
  photoId: '6f1d2c3b-4a59-4e6f-8a7b-9c0d1e2f3a4b',
  timeZone: 'Europe/Vienna',
};
const read = (changes) => adFormSchema.safeParse({ ...base, ...changes });

describe("a campaign's clock", () => {
  it('agrees with the library that the server uses, and reads back what it shows', () => {
    const zone = fc.constantFrom(
      'Europe/Vienna',
      'America/Santiago',
      'Asia/Kathmandu',
      'Pacific/Auckland',
      'UTC',
    );
    const moment = fc
      .integer({ min: 0, max: 2 * 365 * 48 })
      .map((n) => new Date(Date.UTC(2027, 0) + n * 1_800_000).toISOString());
    fc.assert(
      fc.property(moment, zone, (at, timeZone) => {
        const clock = toZonedClock(at, timeZone);
        expect(clock).toBe(new TZDate(at, timeZone).toISOString().slice(0, 16));
        expect(toZonedClock(fromZonedClock(clock, timeZone), timeZone)).toBe(clock);
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  it.each([
    ['2027-03-28T01:30', '2027-03-28T00:30:00.000Z'],
    ['2027-03-28T02:30', '2027-03-28T01:30:00.000Z'],
    ['2027-03-28T03:30', '2027-03-28T01:30:00.000Z'],
  ])('reads %s in Vienna as summer time begins', (clock, moment) => {
    expect(fromZonedClock(clock, 'Europe/Vienna')).toBe(moment);
  });
});

describe('the form', () => {
  it.each(['10000', '10,000', '10.000', ' 10 000 ', '10\u202f000', '１００００'])(
    'reads a cap typed as %j',
    (totalCap) => {
      expect(read({ totalCap }).data.totalCap).toBe(10_000);
    },
  );

  it('paces a booking unless told not to, and leaves a filler unpaced', () => {
    const booking = { totalCap: '500', endsAt: '2099-01-01T00:00' };
    expect([booking, { ...booking, paced: false }, {}].map((terms) => read(terms).data.paced)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('reads hours up to 00:00 as the end of the day', () => {
    expect(read({ fromMinute: '12:00', toMinute: '00:00' }).data).toMatchObject({
      fromMinute: 720,
      toMinute: 1440,
    });
  });

  it.each([
    ['totalCap', { totalCap: '1.5' }],
    ['dailyCap', { dailyCap: '5k' }],
    ['price', { price: 'a lot' }],
    ['colour', { colour: '#12' }],
    ['advertiser', { advertiser: '', altText: '' }],
    ['weight', { weight: '0' }],
    ['endsAt', { endsAt: 'unfinished' }],
    ['endsAt', { endsAt: '0002-01-01T10:00' }],
    ['cityId', { cityName: 'Vien', radiusKm: 25 }],
  ])('blames only %s for %j', (field, changes) => {
    expect(read(changes).error.issues.map(({ path }) => path[0])).toEqual([field]);
  });
});

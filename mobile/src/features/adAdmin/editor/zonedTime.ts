// @date-fns/tz needs an Intl polyfill on Hermes, so the zone's clock is read from formatted digits.
const DIGITS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
} as const;

/** What a clock in the zone shows at that moment, as if it were a time in UTC. */
function shownAt(moment: number, timeZone: string): number {
  const digits = new Date(moment).toLocaleString('en-US', { ...DIGITS, timeZone }).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = digits.map(Number);
  // Midnight can be written as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** A moment as the value of a `DateTimeField` that stands in the zone. */
export const toZonedClock = (moment: string, timeZone: string) =>
  new Date(shownAt(Date.parse(moment), timeZone)).toISOString().slice(0, 16);

/** The moment at which the zone's clock shows that value. */
export function fromZonedClock(clock: string, timeZone: string): string {
  const wanted = Date.parse(`${clock}Z`);
  const guess = wanted - (shownAt(wanted, timeZone) - wanted);
  // A second step settles times near a change to or from summer time.
  return new Date(guess - (shownAt(guess, timeZone) - wanted)).toISOString();
}

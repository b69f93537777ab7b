/** The only source of time. Local mode and tests move it through `offsetMs`. */
export class Clock {
  offsetMs = 0;

  constructor(private readonly source: () => number = Date.now) {}

  now(): Date {
    return new Date(this.source() + this.offsetMs);
  }

  /** The moment `ms` from now; negative for the past. */
  after(ms: number): Date {
    return new Date(this.now().getTime() + ms);
  }
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

import { DAY } from '../../platform';

export const ALL_TIME = 0;
export const WEEK_MS = 7 * DAY;
/** Monday 00:00 UTC of the week that counts as number 0. */
export const FIRST_MONDAY_MS = Date.UTC(1969, 11, 29);

/** The weekly board that a moment belongs to. */
export const weekOf = (at: Date) => Math.floor((at.getTime() - FIRST_MONDAY_MS) / WEEK_MS);

/** Daily limits start afresh at midnight UTC. */
export const startOfPointsDay = (moment: Date) => new Date(Math.floor(moment.getTime() / DAY) * DAY);

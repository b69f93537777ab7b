import { HOURS_PER_WEEK } from '@marketplace/contract';
import { HOUR } from '../../../platform';

/** A figure for each hour of a week that repeats. Hour 0 began on 1 January 1970, in UTC. */
export type Week = number[];

const HOURS = Array.from({ length: HOURS_PER_WEEK }, (_, hour) => hour);

export const eachHour = (figure: (hour: number) => number): Week => HOURS.map(figure);

/** The hour may be of any week, and a list of 24 stands for a day that repeats. */
export const at = (figures: number[], hour: number) => figures[hour % figures.length] ?? 0;

export const sumOf = <Item>(items: Item[], figure: (item: Item) => number) =>
  items.reduce((sum, item) => sum + figure(item), 0);

/** Gives a function that adds up the week's hourly figures between any two moments, in constant time. */
export function sumBetween(week: Week): (from: number, to: number) => number {
  let whole = 0;
  const before = week.map((figure) => (whole += figure) - figure);
  function withinWeek(moment: number) {
    const hour = Math.floor(moment / HOUR);
    return at(before, hour) + at(week, hour) * (moment / HOUR - hour);
  }
  const weekOf = (moment: number) => Math.floor(moment / HOUR / HOURS_PER_WEEK);
  return (from, to) =>
    to <= from ? 0 : Math.max(0, (weekOf(to) - weekOf(from)) * whole + withinWeek(to) - withinWeek(from));
}

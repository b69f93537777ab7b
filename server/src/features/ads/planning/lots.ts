import { giveWay, mapGivingWay } from './giveWay';
import type { Supply } from './supply';
import { sharedBy, type Traffic } from './traffic';
import { sumBetween, at, eachHour, sumOf } from './week';

/** Future views that the same bookings could have. */
export interface Lot<Claim> {
  views: number;
  claims: Claim[];
}

/** A stretch of dates, a set of hours or a set of audiences that no booking tells apart. */
interface Part<Item, Claim> {
  items: Item[];
  claims: Set<Claim>;
  views: number;
  /** Above 1 where it also stands for parts that were left out. */
  scale: number;
}

/** Lots times bookings. Some dozens of bookings stay under it, and more are planned on a sample of the lots. */
const MOST_PAIRS = 400_000;

async function partsOf<Item, Claim>(
  items: Item[],
  claims: Claim[],
  wants: (claim: Claim, item: Item) => boolean,
  viewsOf: (item: Item) => number,
): Promise<Part<Item, Claim>[]> {
  const parts = new Map<string, Part<Item, Claim>>();
  for (const item of items) {
    await giveWay();
    const views = viewsOf(item);
    const wanted = claims.map((claim) => Number(wants(claim, item)));
    if (views === 0 || !wanted.includes(1)) continue;
    const key = wanted.join('');
    const part = parts.get(key) ?? {
      items: [],
      claims: new Set(claims.filter((_, index) => wanted[index])),
      views: 0,
      scale: 1,
    };
    part.items.push(item);
    part.views += views;
    parts.set(key, part);
  }
  return [...parts.values()];
}

/** Of each two neighbours, the larger stays and stands for both. */
function halve(parts: { views: number; scale: number }[]): void {
  const all = parts.splice(0);
  for (let index = 0; index < all.length; index += 2) {
    const pair = all.slice(index, index + 2);
    const kept = pair.reduce((one, other) => (other.views > one.views ? other : one));
    const views = sumOf(pair, (part) => part.views);
    parts.push(Object.assign(kept, { views, scale: (kept.scale * views) / kept.views }));
  }
}

/** Cuts the future up by dates, by hours of the week and by audience. */
export async function cutIntoLots<Claim extends Supply>(
  claims: Claim[],
  traffic: Traffic,
): Promise<Lot<Claim>[]> {
  const moments = [...new Set(claims.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  const viewsBetween = sumBetween(traffic.views);
  const dates = await partsOf(
    moments.map((from, index) => ({ from, to: moments[index + 1] ?? from })),
    claims,
    (claim, { from, to }) => claim.from <= from && to <= claim.to,
    ({ from, to }) => viewsBetween(from, to),
  );
  const hours = await partsOf(
    eachHour(Number),
    claims,
    ({ running }, hour) => at(running, hour) > 0,
    (hour) => at(traffic.views, hour),
  );
  const audiences = await partsOf(
    traffic.audiences,
    claims,
    (claim, audience) => claim.audiences.has(audience),
    ({ share }) => sumOf(share, Number),
  );
  while (dates.length * hours.length * audiences.length > Math.max(1, MOST_PAIRS / claims.length)) {
    halve([dates, hours, audiences].reduce((one, other) => (other.length > one.length ? other : one)));
  }

  const lots = await mapGivingWay(audiences, (who) => {
    const share = sharedBy(who.items);
    return hours.flatMap((when) => {
      const fitting = [...who.claims].filter((claim) => when.claims.has(claim));
      const included = new Set(when.items);
      const between = sumBetween(
        eachHour((hour) => (included.has(hour) ? at(traffic.views, hour) * at(share, hour) : 0)),
      );
      return dates
        .map((stretch) => ({
          views:
            sumOf(stretch.items, ({ from, to }) => between(from, to)) *
            who.scale *
            when.scale *
            stretch.scale,
          claims: fitting.filter((claim) => stretch.claims.has(claim)),
        }))
        .filter((lot) => lot.views > 0 && lot.claims.length > 0);
    });
  });
  return lots.flat();
}

import { CATEGORIES, LISTING_TYPES } from '@marketplace/contract';
import { desc, gte, sql, sum } from 'drizzle-orm';
import { MINUTE, type Context } from '../../../platform';
import { hourOf, TRAFFIC_KEPT_MS } from '../counting/traffic';
import type { Audience } from '../serving/targeting';
import { adDepths, adTraffic } from '../tables';
import { learnTraffic, type History, type Traffic } from './traffic';
import { sumOf } from './week';

/** Until slots have been filled, half of them are taken to be seen. The guess weighs as much as ten slots. */
const GUESS = { filled: 10, views: 5 };
const MOST_AUDIENCES = 300;
const REREAD_MS = 10 * MINUTE;

type AudienceRow = Pick<typeof adTraffic.$inferSelect, 'category' | 'listingType' | 'interests' | 'place'>;

function toAudience({ category, listingType, interests, place }: AudienceRow): Audience {
  const [lat = 0, lng = 0] = place.split(',').map(Number);
  return {
    category: CATEGORIES.find((each) => each === category),
    listingType: LISTING_TYPES.find((each) => each === listingType),
    interests: interests.split(',').filter(Boolean),
    place: place ? { lat, lng } : null,
  };
}

/**
 * A large community has too many audiences to plan with, so a priority sample stands for them (Duffield, Lund
 * and Thorup): large ones are all kept, and a small one by chance, counting for those left out.
 */
async function readAudiences(ctx: Context, since: number, viewRate: number): Promise<History['audiences']> {
  const { hour, category, listingType, interests, place, slots, filled, views } = adTraffic;
  const hourly = ctx.db
    .select({
      ...{ category, listingType, interests, place },
      hourOfDay: sql`${hour} % 24`.as('hour_of_day'),
      worth: sql`sum(${views}) + greatest(sum(${slots} - ${filled}), 0) * ${viewRate}::float`.as('worth'),
    })
    .from(adTraffic)
    .where(gte(hour, since))
    .groupBy(category, listingType, interests, place, sql`hour_of_day`)
    .as('hourly');
  const key = {
    category: hourly.category,
    listingType: hourly.listingType,
    interests: hourly.interests,
    place: hourly.place,
  };
  const luck = sql`(hashtext(concat(${sql.join(Object.values(key), sql`, `)})) + 2147483649.0) / 4294967296`;
  const priority = sql`sum(${hourly.worth}) / (${luck})`.mapWith(Number);
  const rows = await ctx.db
    .select({
      ...key,
      priority,
      byHour: sql<Record<number, number>>`json_object_agg(${hourly.hourOfDay}, ${hourly.worth})`,
    })
    .from(hourly)
    .groupBy(...Object.values(key))
    .orderBy(desc(priority))
    .limit(MOST_AUDIENCES + 1);

  const threshold = rows[MOST_AUDIENCES]?.priority ?? 0;
  return rows.slice(0, MOST_AUDIENCES).map((row) => {
    const scale = Math.max(1, threshold / sumOf(Object.values(row.byHour), Number) || 1);
    return {
      audience: toAudience(row),
      views: Array.from({ length: 24 }, (_, each) => (row.byHour[each] ?? 0) * scale),
    };
  });
}

async function readHistory(ctx: Context): Promise<History> {
  const since = hourOf(ctx.clock.after(-TRAFFIC_KEPT_MS));
  const counts = await ctx.db
    .select({
      hour: adTraffic.hour,
      slots: sum(adTraffic.slots).mapWith(Number),
      filled: sum(adTraffic.filled).mapWith(Number),
      views: sum(adTraffic.views).mapWith(Number),
    })
    .from(adTraffic)
    .where(gte(adTraffic.hour, since))
    .groupBy(adTraffic.hour)
    .orderBy(adTraffic.hour);
  const viewRate =
    (sumOf(counts, (row) => row.views) + GUESS.views) / (sumOf(counts, (row) => row.filled) + GUESS.filled);
  return {
    hours: counts.map(({ hour, slots, filled, views }) => ({
      hour,
      views: views + Math.max(slots - filled, 0) * viewRate,
    })),
    audiences: await readAudiences(ctx, since, viewRate),
    depths: await ctx.db
      .select({ depth: adDepths.depth, slots: sum(adDepths.slots).mapWith(Number) })
      .from(adDepths)
      .where(gte(adDepths.hour, since))
      .groupBy(adDepths.depth),
  };
}

/** Remembers the traffic for some minutes once it is known, since weeks of it change slowly. */
export class TrafficReader {
  private last?: { traffic: Traffic; readAt: number };

  async read(ctx: Context): Promise<Traffic> {
    const now = ctx.clock.now().getTime();
    if (this.last?.traffic.known && now < this.last.readAt + REREAD_MS) return this.last.traffic;
    const traffic = learnTraffic(await readHistory(ctx), now);
    this.last = { traffic, readAt: now };
    return traffic;
  }
}

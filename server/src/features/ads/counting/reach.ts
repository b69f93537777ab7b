import { and, eq, gte, inArray, lt, lte, sql, sum } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { adReach, adViewers, type AdCampaignRow } from '../tables';

export const adScope = (adId: string) => `ad:${adId}`;
export const advertiserScope = (advertiserKey: string) => `advertiser:${advertiserKey}`;

/** The previous day of a first view. As a date and as text, it sorts before every other. */
const NEVER = '-infinity';
/** A late view, in the furthest time zone, falls at most three days before the latest one. */
const DAYS_REMEMBERED = 5;

type Step = typeof adReach.$inferInsert;

/** The change to the counters when `day` joins the sorted days on which a member saw something. */
function stepsFor(scope: string, days: string[], day: string): Step[] {
  const previousDay = days.filter((other) => other < day).at(-1) ?? NEVER;
  const nextDay = days.find((other) => other > day);
  const steps = [{ scope, day, previousDay, members: 1 }];
  if (!nextDay) return steps;
  return [
    ...steps,
    { scope, day: nextDay, previousDay, members: -1 },
    { scope, day: nextDay, previousDay: day, members: 1 },
  ];
}

/** The caller holds the member's lock. */
export async function recordReach(
  ctx: Context,
  memberId: string,
  views: { ad: AdCampaignRow; day: string }[],
) {
  const sightings = views.flatMap(({ ad, day }) =>
    [adScope(ad.id), advertiserScope(ad.advertiserKey)].map((scope) => ({ scope, day })),
  );
  const scopes = sightings.map(({ scope }) => scope);
  const known = await ctx.db
    .select()
    .from(adViewers)
    .where(and(eq(adViewers.memberId, memberId), inArray(adViewers.scope, scopes)));

  const steps: Step[] = [];
  const changed = new Map<string, string[]>();
  for (const { scope, day } of sightings) {
    const days = changed.get(scope) ?? known.find((row) => row.scope === scope)?.days ?? [];
    if (days.includes(day)) continue;
    steps.push(...stepsFor(scope, days, day));
    changed.set(scope, [...days, day].sort().slice(-DAYS_REMEMBERED));
  }
  if (steps.length === 0) return;

  const seenAt = ctx.clock.now();
  await ctx.db
    .insert(adViewers)
    .values([...changed].map(([scope, days]) => ({ memberId, scope, days, seenAt })))
    .onConflictDoUpdate({
      target: [adViewers.memberId, adViewers.scope],
      set: { days: sql`excluded.days`, seenAt },
    });
  await ctx.db.execute(sql`
    insert into ${adReach} (scope, day, previous_day, members)
    select scope, day, "previousDay", sum(members)
    from json_to_recordset(${JSON.stringify(steps)}::text::json)
      as step (scope text, day date, "previousDay" date, members integer)
    group by 1, 2, 3 order by 1, 2, 3
    on conflict (scope, day, previous_day) do update set members = ad_reach.members + excluded.members`);
}

/** Local days, both included. */
interface DayRange {
  from?: string;
  to?: string;
}

const inRange = ({ from, to }: DayRange) =>
  and(from ? gte(adReach.day, from) : undefined, to ? lte(adReach.day, to) : undefined);

const members = sum(adReach.members).mapWith(Number);

/** Distinct members per scope: each is counted on their first day in the range. */
export async function readReach(ctx: Context, scopes: string[], range: DayRange) {
  const isFirst = range.from ? lt(adReach.previousDay, range.from) : eq(adReach.previousDay, NEVER);
  const rows = await ctx.db
    .select({ scope: adReach.scope, members })
    .from(adReach)
    .where(and(inArray(adReach.scope, scopes), inRange(range), isFirst))
    .groupBy(adReach.scope);
  return new Map(rows.map((row) => [row.scope, row.members]));
}

export async function readDailyReach(ctx: Context, scope: string, range: DayRange) {
  const rows = await ctx.db
    .select({ day: adReach.day, members })
    .from(adReach)
    .where(and(eq(adReach.scope, scope), inRange(range)))
    .groupBy(adReach.day);
  return new Map(rows.map((row) => [row.day, row.members]));
}

/** Carries an advertiser's reach over to a name that has none. */
export async function renameAdvertiserReach(ctx: Context, fromKey: string, toKey: string): Promise<void> {
  for (const table of [adViewers, adReach]) {
    await ctx.db
      .update(table)
      .set({ scope: advertiserScope(toKey) })
      .where(eq(table.scope, advertiserScope(fromKey)));
  }
}

/** A scope holds the advertiser's name, so it goes when the name must. */
export async function forgetAdvertiserReach(ctx: Context, key: string): Promise<void> {
  for (const table of [adViewers, adReach]) {
    await ctx.db.delete(table).where(eq(table.scope, advertiserScope(key)));
  }
}

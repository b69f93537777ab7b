import {
  adHasHoursLeft,
  LISTINGS_PER_AD,
  starterInterestKeys,
  type AdObstacle,
  type AdSchedule,
} from '@marketplace/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { geoOf, users } from '../../accounts';
import { listings } from '../../market';
import { fitsMember, type Audience, type Targeting } from '../serving/targeting';

/** In a community of more members than this, an audience is never called empty. */
const MOST_MEMBERS_READ = 2000;

const isPersonal = ({ interests, radiusKm }: Targeting) => interests.length > 0 || radiusKm !== null;
export const needsFilter = ({ categories, listingTypes }: Targeting) =>
  categories.length + listingTypes.length > 0;

/** The widest filters of Market under which an ad shows. An empty text is no filter. */
const filtersOf = ({ categories, listingTypes }: Targeting) =>
  (categories.length > 0 ? categories : ['']).flatMap((category) =>
    (listingTypes.length > 0 ? listingTypes : ['']).map((type) => `${category}/${type}`),
  );

async function filtersWithSlots(ctx: Context, filters: string[]): Promise<Set<string>> {
  const reachesSlot = (filter: string) => {
    const [category, type] = filter.split('/');
    const fits = and(
      sql`${listings.status} = 'active'`,
      users.visible,
      category ? sql`${listings.category} = ${category}` : undefined,
      type ? sql`${listings.type} = ${type}` : undefined,
    );
    return sql<boolean>`exists (select from ${listings} join ${users} on ${eq(users.id, listings.ownerId)}
      where ${fits} offset ${LISTINGS_PER_AD - 1})`;
  };
  const [row] = await ctx.db
    .select({ reached: sql<boolean[]>`json_build_array(${sql.join(filters.map(reachesSlot), sql`, `)})` })
    .from(sql`(select) once`);
  return new Set(filters.filter((_, index) => row?.reached[index]));
}

export const isTargetable = and(users.visible, users.personalisedAds);

/** Ids are random, so in a large community the first by id are a fair sample. */
export async function sampleMembers(ctx: Context, count: number, which = isTargetable): Promise<Audience[]> {
  const { id, lat, lng, interests } = users;
  const rows = await ctx.db.select({ lat, lng, interests }).from(users).where(which).orderBy(id).limit(count);
  return rows.map((row) => ({ place: geoOf(row), interests: starterInterestKeys(row.interests) }));
}

async function readAudience(ctx: Context): Promise<Audience[] | undefined> {
  const beyond = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(isTargetable)
    .limit(1)
    .offset(MOST_MEMBERS_READ);
  return beyond.length > 0 ? undefined : sampleMembers(ctx, MOST_MEMBERS_READ);
}

/** Reads what these ads need, and gives what would keep each from ever being shown. */
export async function readObstacles(ctx: Context, ads: (AdSchedule & Targeting)[]) {
  const withSlots = await filtersWithSlots(ctx, [...new Set(ads.flatMap(filtersOf))]);
  const members = ads.some(isPersonal) ? await readAudience(ctx) : undefined;
  return (ad: AdSchedule & Targeting): AdObstacle | undefined => {
    if (!adHasHoursLeft(ad, ctx.clock.now())) return 'noHours';
    if (isPersonal(ad) && members?.every((member) => !fitsMember(ad, member))) return 'noAudience';
    return filtersOf(ad).some((filter) => withSlots.has(filter)) ? undefined : 'fewListings';
  };
}

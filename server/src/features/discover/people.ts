import {
  cleanTag,
  id,
  shownDistanceKm,
  type Geo,
  type SearchedPage,
  type PeopleQuery,
  type Person,
  type PersonCard,
} from '@marketplace/contract';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import {
  areaAround,
  orNotFound,
  cursorMoment,
  readCursor,
  reason,
  Refusal,
  refusals,
  toPage,
  withinKm,
  type Context,
  type Viewer,
} from '../../platform';
import {
  businessOf,
  geoOf,
  notBlocked,
  searchMembers,
  seenByAdmins,
  summaryColumns,
  toSummary,
  users,
  type User,
} from '../accounts';

// One answer for hidden, deleted and blocked, so that it does not tell which.
const unavailable = reason(404, 'not_found', {
  en: "This profile isn't available",
  es: 'Este perfil no está disponible',
});

const cardColumns = {
  ...summaryColumns(users),
  profession: users.profession,
  interests: users.interests,
  city: users.city,
  cityId: users.cityId,
  points: users.points,
  lat: users.lat,
  lng: users.lng,
};

const toCard = (row: Pick<User, keyof typeof cardColumns>, near: Geo | null): PersonCard => ({
  ...toSummary(row),
  profession: row.profession,
  interests: row.interests,
  city: row.city,
  cityId: row.cityId,
  points: row.points,
  distanceKm: shownDistanceKm(near, geoOf(row)),
});

/** Newest first, but blank profiles after all others. */
const LISTED_ORDER = sql`introduced desc, created_at desc, id desc`;
const listedKey = z.tuple([z.boolean(), cursorMoment, id]);
const RECENT_MEMBERS = 3000;

const readCards = (ctx: Context, members: SQL, count: number) =>
  ctx.db
    .select({ ...cardColumns, introduced: users.introduced, createdAt: users.createdAt })
    .from(users)
    .where(sql`id = any (array(select id from ${members} order by ${LISTED_ORDER} limit ${count}))`)
    .orderBy(LISTED_ORDER);

/**
 * A common filter fills its page from the newest members. One that does not is rare, so the indexes on words
 * and place give few rows to sort. The planner cannot tell which a word's start or an area will be.
 */
async function findCards(ctx: Context, listed: SQL | undefined, matches: SQL | undefined, count: number) {
  const newest = sql`(select * from users where ${listed} order by ${LISTED_ORDER} limit ${RECENT_MEMBERS}) users`;
  const recent = await readCards(ctx, sql`${newest} where ${matches}`, count);
  if (recent.length === count) return recent;
  // `offset 0` keeps the planner from walking every member by age instead.
  return readCards(
    ctx,
    sql`(select id, introduced, created_at from users where ${listed} and ${matches} offset 0) users`,
    count,
  );
}

export async function listPeople(
  ctx: Context,
  viewerId: string,
  { cursor, limit, km, q, profession, interest = '' }: PeopleQuery,
  near: Geo | null,
): Promise<SearchedPage<PersonCard>> {
  if (km && !near) throw new Refusal(refusals.noPlace, 'km');
  const last = readCursor(cursor, listedKey);
  const afterLast =
    last && sql`(introduced, created_at, id) < (${last[0]}, ${last[1].toISOString()}, ${last[2]})`;
  const listed = and(users.visible, users.discoverable, afterLast);
  const isOther = and(ne(users.id, viewerId), notBlocked(viewerId, users.id));
  const visible = and(users.visible, users.discoverable, isOther);
  const search = await searchMembers(ctx, { q, profession, interest: cleanTag(interest) }, visible);
  const matches = and(
    isOther,
    search.matches,
    km && near ? withinKm(users, areaAround(near, km)) : undefined,
  );
  const rows = await findCards(ctx, listed, matches, limit + 1);
  const page = toPage(
    rows,
    limit,
    (row) => [row.introduced, row.createdAt.getTime(), row.id],
    (row) => toCard(row, near),
  );
  return { ...page, correctedTo: rows.length ? search.correctedTo : undefined };
}

export async function readPerson(
  ctx: Context,
  { id: viewerId, role }: Viewer,
  memberId: string,
  near: Geo | null,
): Promise<Person> {
  const [row] = await ctx.db
    .select({
      ...cardColumns,
      bio: users.bio,
      isBusiness: users.isBusiness,
      website: users.website,
      phone: users.phone,
      openingHours: users.openingHours,
      completedSales: users.completedSales,
      createdAt: users.createdAt,
    })
    .from(users)
    .where(
      and(
        eq(users.id, memberId),
        role === 'admin' ? seenByAdmins : and(users.visible, notBlocked(viewerId, users.id)),
      ),
    );
  const member = orNotFound(row, unavailable);
  return {
    ...toCard(member, memberId === viewerId ? null : near),
    bio: member.bio,
    business: businessOf(member),
    completedSales: member.completedSales,
    createdAt: member.createdAt.toISOString(),
  };
}

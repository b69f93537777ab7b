/*
 * A page of Market is promoted listings, newest first, and then the others. Two ways to find the others:
 *
 * - Walk back from the newest until the page is full. This is fastest unless matches are rare, so a
 *   filtered walk gives up after a fixed stretch.
 * - Look up every match in the indexes on place and price, and sort them. This is fast exactly
 *   when the walk gives up.
 *
 * The planner cannot choose between them: it has no idea how many listings lie near a given place.
 */
import { and, desc, eq, getTableColumns, sql, type SQL, type Subquery } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { areaPlaceholders, preparedQuery, rowsAsJson, withinKm, type Database } from '../../platform';
import { notBlocked, users } from '../accounts';
import { isActive, isFindable, listings, wasPromotedAt } from './tables';
import { cardColumns } from './views';

/** Which filters are in use. Their values come later, by name. */
export interface Shape {
  ownerId: boolean;
  category: boolean;
  type: boolean;
  currency: boolean;
  km: boolean;
}

const STRETCH = 50_000;

const value = sql.placeholder;

const promotedThen = wasPromotedAt(value('asOf'));
const notPromotedThen = sql`${promotedThen} is not true`;
const isOlder = (than: string) => sql`${listings.seq} < ${value(than)}`;

function matches(shape: Shape) {
  const exact = ['ownerId', 'category', 'type', 'currency'] as const;
  return and(
    ...exact.filter((name) => shape[name]).map((name) => eq(listings[name], value(name))),
    shape.currency ? sql`${listings.price} between ${value('minPrice')} and ${value('maxPrice')}` : undefined,
    shape.km ? withinKm(listings, areaPlaceholders) : undefined,
    notBlocked(value('viewerId'), listings.ownerId),
  );
}

const cards = (db: Database, source: typeof listings | Subquery, promoted: boolean) =>
  db
    .select({ ...cardColumns, promoted: sql<boolean>`${sql.raw(String(promoted))}` })
    .from(source)
    .innerJoin(users, and(eq(users.id, listings.ownerId), users.visible));

/** One member's listings are few, and with no filter every listing is a match. */
export const mayGiveUp = ({ ownerId, ...filters }: Shape) => !ownerId && Object.values(filters).some(Boolean);

const withinStretch = sql`${listings.seq} > (select max(seq) from listings where ${isActive} and seq < ${value('before')})
    - ${sql.raw(String(STRETCH))}`;

// PostgreSQL plans anew on every call when the limit is bound. Drizzle inlines SQL, though its types say number.
const literal = (rows: number) => sql.raw(String(rows)) as SQL & number;

type Sized = Shape & { rows: number };

export const walk = preparedQuery('market_walk', (db, { rows, ...shape }: Sized) => {
  const newest = (promoted: boolean, ...conditions: (SQL | undefined)[]) =>
    cards(db, listings, promoted)
      .where(and(isActive, matches(shape), ...conditions))
      .orderBy(desc(listings.seq))
      .limit(literal(rows));
  const sections = unionAll(
    newest(true, promotedThen, isOlder('promotedBefore')),
    newest(false, notPromotedThen, isOlder('before'), mayGiveUp(shape) ? withinStretch : undefined),
  );
  return rowsAsJson(db, sections.limit(literal(rows)));
});

/** Unnamed, so that it is planned for the values at hand. Matches are sorted first, and only a page's sellers read. */
export const lookUp = preparedQuery(null, (db, { rows, ...shape }: Sized) => {
  // `+ 0` keeps the planner from walking again.
  const age = sql`${listings.seq} + 0`.as('age');
  const sorted = db
    .select({ ...getTableColumns(listings), age })
    .from(listings)
    .where(and(isFindable, matches(shape), notPromotedThen, isOlder('before')))
    .orderBy(desc(age))
    .as('listings');
  return rowsAsJson(db, cards(db, sorted, false).orderBy(desc(age)).limit(rows));
});

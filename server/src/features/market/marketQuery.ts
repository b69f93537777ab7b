/*
 * A page of Market is the promoted listings, newest purchase first, and then the others, found in two ways:
 *
 * - A walk back from the newest listing. This is fastest unless matches are rare, so with a price or a
 *   distance it gives up after a fixed stretch.
 * - A look-up in the indexes on place and price, and a sort. This is fast exactly when the walk gives up.
 *
 * The planner cannot choose between them: it has no idea how many listings lie near a given place.
 */
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { areaPlaceholders, preparedQuery, rowsAsJson, withinKm, type Database } from '../../platform';
import { notBlocked, users } from '../accounts';
import { isActive, isFindable, listings, promotionPurchases, wasPromotedAt } from './tables';
import { cardColumns } from './views';

/** Which filters are in use. Their values come later, by name. */
export interface Shape {
  ownerId: boolean;
  category: boolean;
  type: boolean;
  currency: boolean;
  km: boolean;
  /** Where the page before ended. */
  after: 'nothing' | 'promoted' | 'others';
  rows: number;
}

/** In listings. Walking this far costs about as much as looking up one town among fifty. */
const STRETCH = 20_000;

const value = sql.placeholder;
const promotedThen = wasPromotedAt(value('asOf'));
const notPromotedThen = sql`${promotedThen} is not true`;

// PostgreSQL plans anew on every call when the limit is bound. Drizzle inlines SQL, though its types say number.
const literal = (count: number) => sql.raw(String(count)) as SQL & number;

function matches(shape: Shape) {
  const exact = ['ownerId', 'category', 'type', 'currency'] as const;
  return and(
    ...exact.filter((name) => shape[name]).map((name) => eq(listings[name], value(name))),
    shape.currency ? sql`${listings.price} between ${value('minPrice')} and ${value('maxPrice')}` : undefined,
    shape.km ? withinKm(listings, areaPlaceholders) : undefined,
  );
}

const cards = (db: Database, boughtAt: SQL = sql`null::timestamptz`) =>
  db
    .select({ ...cardColumns, boughtAt: sql<string | null>`${boughtAt}` })
    .from(listings)
    .innerJoin(users, and(eq(users.id, listings.ownerId), users.visible));

const onOffer = and(isActive, notBlocked(value('viewerId'), listings.ownerId));

/** A purchase made since the first page must not move a listing past the reader. */
const lastBoughtThen = sql`case when ${listings.promotedAt} <= ${value('asOf')} then ${listings.promotedAt} else (
  select coalesce(max(${promotionPurchases.at}), 'epoch') from ${promotionPurchases}
  where ${promotionPurchases.ownerId} = ${listings.ownerId} and ${promotionPurchases.listingId} = ${listings.id}
    and ${promotionPurchases.at} <= ${value('asOf')}) end`;

function promoted(db: Database, shape: Shape) {
  const resumed = shape.after === 'promoted';
  const boughtAt = resumed ? lastBoughtThen : sql`${listings.promotedAt}`;
  const isNext = sql`(${boughtAt}, ${listings.seq}) < (${value('lastBoughtAt')}, ${value('lastSeq')})`;
  return cards(db, boughtAt)
    .where(and(onOffer, matches(shape), promotedThen, resumed ? isNext : undefined))
    .orderBy(desc(boughtAt), desc(listings.seq))
    .limit(literal(shape.rows));
}

/** One member's listings are few, and the other filters leave many. */
export const mayGiveUp = (shape: Shape) => !shape.ownerId && (shape.currency || shape.km);

const withinStretch = sql`${listings.seq} >= (select max(seq) from listings where ${isActive} and seq < ${value('before')})
  - ${literal(STRETCH)}`;

export const walk = preparedQuery('market_walk', (db, shape: Shape) => {
  const others = cards(db)
    .where(
      and(
        onOffer,
        matches(shape),
        notPromotedThen,
        lt(listings.seq, value('before')),
        mayGiveUp(shape) ? withinStretch : undefined,
      ),
    )
    .orderBy(desc(listings.seq))
    .limit(literal(shape.rows));
  return rowsAsJson(
    db,
    shape.after === 'others' ? others : unionAll(promoted(db, shape), others).limit(literal(shape.rows)),
  );
});

/** The matches are sorted from the index alone, and only a page's listings and sellers are read. */
export const lookUp = preparedQuery('market_look_up', (db, shape: Shape) => {
  // `+ 0` keeps the planner from walking again.
  const age = sql`${listings.seq} + 0`;
  const sorted = db
    .select({ age: age.as('age') })
    .from(listings)
    .where(and(isFindable, matches(shape), lt(age, value('before'))))
    .orderBy(desc(age))
    .as('sorted');
  return rowsAsJson(
    db,
    cards(db)
      .innerJoin(sorted, eq(sorted.age, listings.seq))
      .where(and(onOffer, notPromotedThen))
      .orderBy(desc(sorted.age))
      .limit(literal(shape.rows)),
  );
});

import { CATEGORIES, LISTING_STATUSES, LISTING_TYPES } from '@marketplace/contract';
import { sql, type Placeholder } from 'drizzle-orm';
import {
  bigint,
  customType,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, momentColumn, wordsColumn, type PhotoFacts } from '../../platform';
import { memberColumn } from '../accounts';

const periods = customType<{ data: string }>({ dataType: () => 'tstzmultirange' });

export const isActive = sql`status = 'active'`;
/** True of every listing on offer. Only a query that says so can use the indexes that ignore order (see marketQuery.ts). */
export const isFindable = sql`status = 'active' and title <> ''`;
/** Search needs an index on the order that is not partial, to combine with those on words. Negated, so that no other query takes it. */
export const age = sql`(-seq)`;
const hasPromotion = sql`status = 'active' and promoted_until is not null`;

/** A deleted listing keeps an emptied row, which chats and escrows still point to. */
export const listings = pgTable(
  'listings',
  {
    id: idColumn(),
    /** The order of creation, which lists are sorted and paged by. */
    seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    ownerId: memberColumn(),
    type: text({ enum: LISTING_TYPES }).notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    status: text({ enum: LISTING_STATUSES }).notNull().default('active'),
    /** What a held listing goes back to. */
    statusAfterHold: text({ enum: LISTING_STATUSES }),
    price: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    /** The seller's public point. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    promotedUntil: momentColumn(),
    /** The last purchase, which promoted listings are sorted by. */
    promotedAt: momentColumn()
      .notNull()
      .default(sql`'epoch'`),
    /** The times before `promotedUntil` when it was not promoted, so that a list can be paged as it first stood. */
    promotionGaps: periods().notNull().default('{}'),
    createdAt: momentColumn().notNull(),
    title: text().notNull(),
    /** The first of `photos`, apart so that a card reads nothing else. */
    coverId: uuid(),
    coverPlaceholder: text(),
    titleWords: wordsColumn(),
    /** Of the title, the description and the category. */
    words: wordsColumn(),
    description: text().notNull().default(''),
    photos: jsonb().$type<PhotoFacts[]>().notNull().default([]),
  },
  ({
    seq,
    ownerId,
    category,
    type,
    currency,
    price,
    lat,
    lng,
    promotedAt,
    promotedUntil,
    titleWords,
    words,
  }) => [
    // The trailing columns let a scan pass over rows that fail a filter without reading them.
    index('listings_newest').on(seq, type, currency, price, lat, lng).where(isActive),
    index('listings_by_category').on(category, seq, type, currency, price, lat, lng).where(isActive),
    index('listings_promoted')
      .on(promotedAt, seq, promotedUntil, category, type, currency, price, lat, lng)
      .where(hasPromotion),
    index('listings_promoted_by_word').using('gin', words).with({ fastupdate: false }).where(hasPromotion),
    index('listings_by_owner').on(ownerId, seq),
    index('listings_paused')
      .on(ownerId)
      .where(sql`status in ('paused', 'held')`),
    index('listings_by_place').on(lat, lng, type, currency, price, seq).where(isFindable),
    index('listings_by_category_place').on(category, lat, lng, type, currency, price, seq).where(isFindable),
    index('listings_by_price').on(currency, price, type, seq).where(isFindable),
    index('listings_by_category_price').on(category, currency, price, type, seq).where(isFindable),
    index('listings_by_word').using('gin', words).with({ fastupdate: false }).where(isFindable),
    index('listings_by_title_word').using('gin', titleWords).with({ fastupdate: false }).where(isFindable),
    index('listings_by_age').on(age),
    index('listings_unindexed')
      .on(seq)
      .where(sql`${words} is null`),
  ],
);
export type Listing = typeof listings.$inferSelect;

export const wasPromotedAt = (moment: string | Placeholder) =>
  sql`(${listings.promotedUntil} > ${moment} and not ${listings.promotionGaps} @> ${moment}::timestamptz)`;

/** Every store purchase, from the moment that its receipt arrives. */
export const promotionPurchases = pgTable(
  'promotion_purchases',
  {
    id: text().primaryKey(),
    ownerId: memberColumn(),
    /** What it was spent on. Until then it is a credit. */
    listingId: uuid().references(() => listings.id),
    at: momentColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

/** Who has paid for a listing. */
export const listingBuyers = pgTable(
  'listing_buyers',
  { memberId: memberColumn(), listingId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.listingId] })],
);

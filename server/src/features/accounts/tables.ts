import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';

/** A purged member keeps an emptied row, which the other side of their trades still points to. */
export const users = pgTable('users', {
  id: idColumn(),
  googleSub: text().unique(),
  displayName: text().notNull().default(''),
  photoId: uuid(),
  bio: text().notNull().default(''),
  profession: text().notNull().default(''),
  interests: text().array().notNull().default([]),
  city: text().notNull().default(''),
  cityId: integer(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  role: text({ enum: ['member', 'admin'] })
    .notNull()
    .default('member'),
  creatorEligible: boolean().notNull().default(false),
  discoverable: boolean().notNull().default(true),
  personalisedAds: boolean().notNull().default(true),
  points: integer().notNull().default(0),
  demo: boolean().notNull().default(false),
  /** The folded name, profession, interests and city. */
  searchText: text().notNull().default(''),
  suggestedName: text(),
  suggestedPhotoUrl: text(),
  createdAt: momentColumn().notNull(),
  deletionRequestedAt: momentColumn(),
  suspendedAt: momentColumn(),
  purgedAt: momentColumn(),
  visible: boolean()
    .notNull()
    .generatedAlwaysAs(sql`display_name <> '' and deletion_requested_at is null and suspended_at is null`),
});
export type User = typeof users.$inferSelect;

export const memberColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    tokenHash: text().notNull().unique(),
    memberId: memberColumn(),
    deviceName: text().notNull(),
    createdAt: momentColumn().notNull(),
    lastUsedAt: momentColumn().notNull(),
  },
  (table) => [index().on(table.memberId)],
);

export const blocks = pgTable('blocks', { blockerId: memberColumn(), blockedId: memberColumn() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId, table.blockerId),
]);

import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A purged member keeps an emptied row, which the other side of their trades still points to. */
export const users = pgTable(
  'users',
  {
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
    /** The folded words of the name, profession, interests and city, as `searchTextOf` writes them. */
    searchText: text().notNull().default(''),
    searchTerms: tsvector()
      .notNull()
      .generatedAlwaysAs(sql`array_to_tsvector(string_to_array(search_text, ' '))`),
    suggestedName: text(),
    suggestedPhotoUrl: text(),
    createdAt: momentColumn().notNull(),
    deletionRequestedAt: momentColumn(),
    suspendedAt: momentColumn(),
    purgedAt: momentColumn(),
    visible: boolean()
      .notNull()
      .generatedAlwaysAs(sql`display_name <> '' and deletion_requested_at is null and suspended_at is null`),
  },
  (table) => {
    const inDiscover = sql`${table.visible} and ${table.discoverable}`;
    return [
      index('users_by_term').using('gin', table.searchTerms).with({ fastupdate: false }),
      index('users_newest').on(table.createdAt, table.id, table.lat, table.lng).where(inDiscover),
      index('users_by_place').on(table.lat, table.lng, table.createdAt, table.id).where(inDiscover),
      index('users_joined').on(table.createdAt, table.id),
      index('users_creators')
        .on(table.createdAt, table.id)
        .where(sql`${table.creatorEligible}`),
      index('users_suspended')
        .on(table.createdAt, table.id)
        .where(sql`${table.suspendedAt} is not null`),
      index('users_awaiting_purge')
        .on(table.deletionRequestedAt, table.id)
        .where(sql`${table.deletionRequestedAt} is not null and ${table.purgedAt} is null`),
    ];
  },
);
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

export const nonces = pgTable('nonces', { nonce: text().primaryKey(), expiresAt: momentColumn().notNull() });

/** A member's own tag is suggested to others once this many use it. */
export const isSharedTag = sql`members >= 3`;

/** How many members use each profession and interest. */
export const tags = pgTable(
  'tags',
  {
    kind: text({ enum: ['professions', 'interests'] }).notNull(),
    /** Folded, so that variants count as one. */
    key: text().notNull(),
    label: text().notNull(),
    members: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.key] }),
    index('tags_shared').on(table.kind, table.members).where(isSharedTag),
  ],
);

import { ADMISSIONS, JOINING_MODES } from '@marketplace/contract';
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
import { idColumn, momentColumn, wordsColumn } from '../../platform';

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
    /** The point that others' distances are measured to, which they can work out. See `placeFor`. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** The device's rounded position, for the member's own searches alone. */
    deviceLat: doublePrecision(),
    deviceLng: doublePrecision(),
    role: text({ enum: ['member', 'admin'] })
      .notNull()
      .default('member'),
    isBusiness: boolean().notNull().default(false),
    website: text().notNull().default(''),
    phone: text().notNull().default(''),
    openingHours: text().notNull().default(''),
    verified: boolean().notNull().default(false),
    completedSales: integer().notNull().default(0),
    admission: text({ enum: ADMISSIONS }).notNull().default('admitted'),
    applicationNote: text().notNull().default(''),
    refusalReason: text().notNull().default(''),
    /** The admin who typed that, whose purge erases it. */
    refusedBy: uuid(),
    /** The invite that they came by. */
    inviteId: uuid(),
    creatorEligible: boolean().notNull().default(false),
    discoverable: boolean().notNull().default(true),
    personalisedAds: boolean().notNull().default(true),
    points: integer().notNull().default(0),
    demo: boolean().notNull().default(false),
    words: wordsColumn(),
    suggestedName: text(),
    suggestedPhotoUrl: text(),
    createdAt: momentColumn().notNull(),
    deletionRequestedAt: momentColumn(),
    suspendedAt: momentColumn(),
    suspensionReason: text().notNull().default(''),
    /** The admin who typed that, whose purge erases it. */
    suspendedBy: uuid(),
    /** By the word filter. */
    held: boolean().notNull().default(false),
    purgedAt: momentColumn(),
    /** Has more to show than a name and a town. */
    introduced: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`photo_id is not null or profession <> '' or bio <> '' or cardinality(interests) > 0`,
      ),
    visible: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`display_name <> '' and deletion_requested_at is null and suspended_at is null and admission = 'admitted' and not held`,
      ),
  },
  (table) => {
    const inDiscover = sql`${table.visible} and ${table.discoverable}`;
    return [
      index('users_by_word').using('gin', table.words).with({ fastupdate: false }),
      index('users_unindexed')
        .on(table.id)
        .where(sql`${table.words} is null`),
      index('users_newest')
        .on(table.introduced, table.createdAt, table.id, table.lat, table.lng)
        .where(inDiscover),
      index('users_by_place').on(table.lat, table.lng, table.createdAt, table.id).where(inDiscover),
      // A page of listings checks its sellers and names their towns without reading their rows.
      // An entry may hold 2,704 bytes, and a typed city at most 2,560.
      index('users_visible')
        .on(table.id, table.city, table.cityId)
        .where(sql`${table.visible}`),
      index('users_joined').on(table.createdAt, table.id),
      index('users_creators')
        .on(table.createdAt, table.id)
        .where(sql`${table.creatorEligible}`),
      index('users_suspended')
        .on(table.createdAt, table.id)
        .where(sql`${table.suspendedAt} is not null`),
      index('users_applying')
        .on(table.admission, table.createdAt, table.id)
        .where(sql`${table.admission} <> 'admitted'`),
      index('users_invited')
        .on(table.inviteId, table.createdAt, table.id)
        .where(sql`${table.inviteId} is not null`),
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

/** Lets a device learn why its session is over, and so what to erase. */
export const endedSessions = pgTable(
  'ended_sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: memberColumn(),
    /** The member ended it themselves. */
    revoked: boolean().notNull(),
    at: momentColumn().notNull(),
  },
  (table) => [index().on(table.at)],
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

/** Always exactly one row. An empty text or a null is a setting that no admin has made. */
export const communitySettings = pgTable('community_settings', {
  id: boolean().primaryKey().default(true),
  name: text().notNull().default(''),
  logoId: uuid(),
  welcome: text().notNull().default(''),
  contact: text().notNull().default(''),
  homeCityId: integer(),
  currency: text(),
  joining: text({ enum: JOINING_MODES }).notNull().default('open'),
});

export const invites = pgTable(
  'invites',
  {
    id: idColumn(),
    code: text().notNull().unique(),
    /** Tells admins where it was handed out. */
    label: text().notNull(),
    maxUses: integer(),
    uses: integer().notNull().default(0),
    expiresAt: momentColumn(),
    revokedAt: momentColumn(),
    createdBy: uuid().references(() => users.id),
    createdAt: momentColumn().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);

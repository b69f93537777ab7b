import { AD_REPORT_REASONS, AD_STATES, EVERY_WEEKDAY, MINUTES_PER_DAY } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';
import { memberColumn } from '../accounts';

const counter = () => integer().notNull().default(0);
const choices = () => text().array().notNull().default([]);

export const adCampaigns = pgTable(
  'ad_campaigns',
  {
    id: idColumn(),
    advertiser: text().notNull(),
    /** The folded name, which groups ads into one advertiser's report. */
    advertiserKey: text().notNull(),
    /** The folded advertiser and texts, for the admins' search. */
    searchText: text().notNull().default(''),
    /** An https, `tel:` or `mailto:` address, or the app's own path of the target. */
    link: text().notNull(),
    targetKind: text({ enum: ['listing', 'profile', 'programme'] }),
    targetId: uuid(),
    state: text({ enum: AD_STATES }).notNull(),
    /** When it first went live. Until then it is in no advertiser's report. */
    publishedAt: momentColumn(),
    /** When it last left `live`. A view made before then still counts when it arrives late. */
    stoppedAt: momentColumn(),
    version: integer().notNull().default(1),

    startsAt: momentColumn(),
    endsAt: momentColumn(),
    timeZone: text().notNull().default('UTC'),
    weekdays: integer().array().notNull().default(EVERY_WEEKDAY),
    fromMinute: integer().notNull().default(0),
    toMinute: integer().notNull().default(MINUTES_PER_DAY),

    weight: integer().notNull().default(1),
    totalCap: integer(),
    dailyCap: integer(),
    memberDailyCap: integer(),
    paced: boolean().notNull().default(false),

    price: integer(),
    currency: text(),

    /** An empty list matches everyone. */
    categories: choices(),
    listingTypes: choices(),
    interests: choices(),
    cityId: integer(),
    cityName: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusKm: integer(),

    /** Written only by counting, which holds this row's lock to keep the caps exact. */
    totalViews: counter(),
    /** The member whose proposal this ad is, or was copied from. Their purge erases its words and pictures. */
    proposerId: uuid(),
    demo: boolean().notNull().default(false),
    createdAt: momentColumn().notNull(),
    updatedAt: momentColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.state, table.createdAt, table.id),
    index().on(table.advertiserKey),
  ],
);
export type AdCampaignRow = typeof adCampaigns.$inferSelect;

const adColumn = () =>
  uuid()
    .notNull()
    .references(() => adCampaigns.id);

/** A banner as members see it. An edit retires the row and adds another, so that reports show what was seen. */
export const adVersions = pgTable(
  'ad_versions',
  {
    id: idColumn(),
    adId: adColumn(),
    /** Its place among the ad's current versions. */
    position: integer().notNull().default(0),
    text: text().notNull(),
    altText: text().notNull(),
    photoId: uuid().notNull(),
    placeholder: text().notNull().default(''),
    colour: text(),
    button: text(),
    link: text().notNull(),
    createdAt: momentColumn().notNull(),
    retiredAt: momentColumn(),
  },
  (table) => [index().on(table.adId), index().on(table.photoId)],
);
export type AdVersionRow = typeof adVersions.$inferSelect;

/** One version's share of its ad's day. */
export const adVersionDays = pgTable(
  'ad_version_days',
  {
    versionId: uuid()
      .notNull()
      .references(() => adVersions.id),
    day: date().notNull(),
    views: counter(),
    clicks: counter(),
  },
  (table) => [primaryKey({ columns: [table.versionId, table.day] })],
);

/** The slots that one audience asked for in one hour. It names no member, and an empty text stands for none. */
export const adTraffic = pgTable(
  'ad_traffic',
  {
    /** Hours since 1970. */
    hour: integer().notNull(),
    category: text().notNull(),
    listingType: text().notNull(),
    /** Starter keys in order, joined by commas. */
    interests: text().notNull(),
    /** The centre of a square of about 5 km around the saved place, as `lat,lng`. */
    place: text().notNull(),
    slots: counter(),
    filled: counter(),
    views: counter(),
  },
  (table) => [
    primaryKey({
      name: 'ad_traffic_pk',
      columns: [table.hour, table.category, table.listingType, table.interests, table.place],
    }),
  ],
);

/** The slots of an hour by how many banners their member had had that day, which shows what a member's cap costs. */
export const adDepths = pgTable(
  'ad_depths',
  { hour: integer().notNull(), depth: integer().notNull(), slots: counter() },
  (table) => [primaryKey({ columns: [table.hour, table.depth] })],
);

/** One ad's figures on one day of its own time zone. */
export const adDays = pgTable(
  'ad_days',
  {
    adId: adColumn(),
    day: date().notNull(),
    served: counter(),
    views: counter(),
    clicks: counter(),
    hides: counter(),
    reports: counter(),
  },
  (table) => [primaryKey({ columns: [table.adId, table.day] }), index().on(table.day)],
);

/**
 * How many members saw an ad, or an advertiser, on `day` and last saw it on `previousDay`.
 * A range's reach is the sum of its days' rows whose `previousDay` lies before the range.
 */
export const adReach = pgTable(
  'ad_reach',
  { scope: text().notNull(), day: date().notNull(), previousDay: date().notNull(), members: counter() },
  (table) => [primaryKey({ columns: [table.scope, table.day, table.previousDay] })],
);

/** The last few days on which a member saw an ad or an advertiser, oldest first. */
export const adViewers = pgTable(
  'ad_viewers',
  {
    memberId: memberColumn(),
    scope: text().notNull(),
    days: text().array().notNull(),
    seenAt: momentColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.scope] }), index().on(table.seenAt)],
);

/** A token whose view has counted. A member's rows of one day also measure their daily cap. */
export const adSpentTokens = pgTable(
  'ad_spent_tokens',
  {
    id: uuid().primaryKey(),
    adId: adColumn(),
    memberId: memberColumn(),
    day: date().notNull(),
    clicked: boolean().notNull(),
    viewedAt: momentColumn().notNull(),
  },
  (table) => [index().on(table.memberId), index().on(table.viewedAt)],
);

export const adHides = pgTable(
  'ad_hides',
  {
    memberId: memberColumn(),
    adId: adColumn(),
    /** The day whose figure an undo lowers again. */
    day: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.adId] })],
);

/** A member's report of an ad. It is open until `handledAt` is set. */
export const adReports = pgTable(
  'ad_reports',
  {
    id: idColumn(),
    adId: adColumn(),
    memberId: memberColumn(),
    reason: text({ enum: AD_REPORT_REASONS }).notNull(),
    createdAt: momentColumn().notNull(),
    handledAt: momentColumn(),
  },
  (table) => [
    unique().on(table.memberId, table.adId),
    index().on(table.adId),
    index('ad_reports_open')
      .on(table.adId, table.createdAt)
      .where(sql`${table.handledAt} is null`),
  ],
);

/** The secret in the address of an advertiser's own report. Revoking deletes the row. */
export const adReportLinks = pgTable('ad_report_links', {
  advertiserKey: text().primaryKey(),
  secret: text().notNull().unique(),
  createdAt: momentColumn().notNull(),
});

/** A banner as a member proposed it. Its ad is the admins' copy, whose state gives the answer. */
export const adRequests = pgTable(
  'ad_requests',
  {
    id: idColumn(),
    adId: adColumn().unique(),
    memberId: memberColumn(),
    advertiser: text().notNull(),
    text: text().notNull(),
    photoId: uuid().notNull(),
    placeholder: text().notNull(),
    colour: text(),
    button: text(),
    note: text().notNull(),
    declineReason: text().notNull().default(''),
    /** The admin who typed that, whose purge erases it. */
    declinedBy: uuid(),
    createdAt: momentColumn().notNull(),
  },
  (table) => [index().on(table.memberId, table.createdAt)],
);
export type AdRequestRow = typeof adRequests.$inferSelect;

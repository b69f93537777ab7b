import type {
  ListingCopy,
  MemberNotice,
  ProfileCopy,
  ReportOutcome,
  ReportTargetType,
} from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';
import { memberColumn, users } from '../accounts';
import type { Excerpt } from '../chat';

export interface KeptCopy {
  listing?: ListingCopy;
  profile?: ProfileCopy;
  chat?: Excerpt;
}

export const isOpen = sql`decided_at is null`;
export const isDecided = sql`decided_at is not null`;

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    /** Null for the word filter. */
    reporterId: uuid().references(() => users.id),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** The member reported, the owner of the listing or the sender of the message. */
    subjectId: memberColumn(),
    reason: text().notNull(),
    at: momentColumn().notNull(),
    copy: jsonb().$type<KeptCopy>().notNull().default({}),
    outcome: text().$type<ReportOutcome>(),
    outcomeReason: text().notNull().default(''),
    decidedBy: uuid(),
    decidedAt: momentColumn(),
  },
  (table) => [
    index().on(table.reporterId),
    index('reports_open').on(table.at, table.id).where(isOpen),
    index('reports_decided').on(table.decidedAt, table.id).where(isDecided),
    index().on(table.subjectId),
    index().on(table.targetId),
  ],
);
export type Report = typeof reports.$inferSelect;

export const notices = pgTable(
  'notices',
  {
    id: idColumn(),
    memberId: memberColumn(),
    kind: text().$type<MemberNotice['kind']>().notNull(),
    title: text().notNull().default(''),
    reason: text().notNull().default(''),
    /** The admin who typed the reason, whose purge erases it. */
    adminId: uuid(),
    at: momentColumn().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [index().on(table.memberId, table.at, table.id)],
);

/** Has one row, once an admin has saved a list. */
export const wordFilter = pgTable('word_filter', {
  only: boolean().primaryKey().default(true),
  /** As typed, with a word or phrase on each line. */
  words: text().notNull().default(''),
});

import { POINT_REASONS } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { momentColumn } from '../../platform';
import { memberColumn } from '../accounts';

export const pointEvents = pgTable(
  'point_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    memberId: memberColumn(),
    reason: text({ enum: POINT_REASONS }).notNull(),
    /** What earned it, so that nothing earns twice. Null for an admin's adjustment. */
    subjectId: text(),
    points: integer().notNull(),
    at: momentColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.memberId, table.reason, table.subjectId),
    index().on(table.memberId, table.id),
  ],
);

/** Only the values that an admin has changed. */
export const pointValues = pgTable('point_values', {
  deed: text().primaryKey(),
  points: integer().notNull(),
});

/** A member's total on one board: all time, or one week. */
export const standings = pgTable(
  'standings',
  {
    board: integer().notNull(),
    memberId: memberColumn(),
    points: integer().notNull(),
    /** The point event that made this total. Of equal totals, the lower one came first. */
    reachedBy: bigint({ mode: 'number' }).notNull(),
    /** The member is visible and the total is above zero. */
    ranked: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.board] }),
    index()
      .on(table.board, table.points.desc().nullsFirst(), table.reachedBy)
      .where(sql`ranked`),
  ],
);

const tallyColumns = () => ({
  board: integer().notNull(),
  points: integer().notNull(),
  span: integer().notNull(),
  members: integer().notNull(),
});

/** How many ranked members have each total, in all and by span of `reachedBy`. */
export const tallies = pgTable('tallies', tallyColumns(), (table) => [
  primaryKey({ columns: [table.board, table.points, table.span] }),
  index('tallies_of_whole_totals')
    .on(table.board, table.points)
    .where(sql`span < 0`),
  index('tallies_emptied')
    .on(table.board)
    .where(sql`members = 0`),
]);

/** Changes that a sweep has yet to add to `tallies`. Appending them means that no award waits for another. */
export const tallyChanges = pgTable('tally_changes', tallyColumns());

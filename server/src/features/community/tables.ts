import { POINT_REASONS, type Deed } from '@marketplace/contract';
import { bigint, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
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
  deed: text().$type<Deed>().primaryKey(),
  points: integer().notNull(),
});

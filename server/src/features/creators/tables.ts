import { PROGRAMME_STATUSES, type CreatorRecord } from '@marketplace/contract';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';
import { memberColumn } from '../accounts';

export const programmes = pgTable(
  'programmes',
  {
    id: idColumn(),
    title: text().notNull(),
    description: text().notNull(),
    rules: text().notNull(),
    startsAt: momentColumn().notNull(),
    endsAt: momentColumn().notNull(),
    status: text({ enum: PROGRAMME_STATUSES }).notNull(),
  },
  (table) => [index().on(table.endsAt, table.id)],
);
export type ProgrammeRow = typeof programmes.$inferSelect;

export const participations = pgTable(
  'participations',
  {
    memberId: memberColumn(),
    programmeId: uuid()
      .notNull()
      .references(() => programmes.id),
    joinedAt: momentColumn().notNull(),
    /** These three are null until an admin enters them, together. */
    metrics: jsonb().$type<CreatorRecord['metrics']>(),
    earnings: integer(),
    currency: text(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.programmeId] }),
    index().on(table.programmeId, table.joinedAt, table.memberId),
  ],
);
export type ParticipationRow = typeof participations.$inferSelect;

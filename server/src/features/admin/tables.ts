import type { ReportTargetType } from '@marketplace/contract';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';
import { memberColumn } from '../accounts';

/** Only open reports. A decision deletes the report and stands in the admin log. */
export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: memberColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** The member reported, or the owner of the listing. */
    subjectId: memberColumn(),
    reason: text().notNull(),
    at: momentColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.reporterId, table.targetId),
    index().on(table.at, table.id),
    index().on(table.subjectId),
  ],
);

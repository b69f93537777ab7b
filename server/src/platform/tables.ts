import type { LoggedDetails } from '@marketplace/contract';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { momentColumn } from './database/columns';

/** Facts about this installation: its mode, its signing keys, the local clock. */
export const installation = pgTable('installation', {
  key: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** The `id` in the first answer, if it had one. */
    madeId: text(),
    createdAt: momentColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.key] }), index().on(table.createdAt)],
);

export const adminLog = pgTable('admin_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** Null for the command line. */
  adminId: uuid(),
  action: text().notNull(),
  targetId: text(),
  details: jsonb().$type<LoggedDetails>().notNull().default({}),
  at: momentColumn().notNull(),
});

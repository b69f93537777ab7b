import { bigint, date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** What a member has spent of each daily quota, on the last UTC day that they spent any. */
export const quotaUses = pgTable(
  'quota_uses',
  {
    memberId: uuid().notNull(),
    quota: text().notNull(),
    day: date().notNull(),
    spent: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.quota] })],
);

import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    /** Null once a picture belongs to the operator, as an ad's does. */
    ownerId: uuid(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    /** Sent in a chat, and served only through it. */
    private: boolean().notNull().default(false),
    uses: integer().notNull().default(0),
    createdAt: momentColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('photos_unused')
      .on(table.createdAt)
      .where(sql`${table.uses} = 0`),
  ],
);

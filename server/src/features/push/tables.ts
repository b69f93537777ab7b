import { LANGUAGES } from '@marketplace/contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts';

/** Devices that have notifications switched on. A token ends with its session, however that ends. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  language: text({ enum: LANGUAGES }).notNull(),
});

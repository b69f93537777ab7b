import { MESSAGE_KINDS, type EscrowNews } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../../platform';
import { memberColumn } from '../accounts';

/** One row per pair, lower id first. No column that a send changes is indexed, which keeps that update cheap. */
export const conversations = pgTable(
  'conversations',
  {
    id: idColumn(),
    lowId: memberColumn(),
    highId: memberColumn(),
    lowUnread: integer().notNull().default(0),
    highUnread: integer().notNull().default(0),
    listingId: uuid(),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: momentColumn(),
    escrowNews: jsonb().$type<EscrowNews>(),
  },
  (table) => [
    uniqueIndex().on(table.lowId, table.highId),
    index().on(table.highId),
    check('conversations_pair_order', sql`${table.lowId} < ${table.highId}`),
  ],
);

/** Has no foreign keys: the one statement that adds rows already joins and locks their conversation. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().notNull(),
    conversationId: uuid().notNull(),
    senderId: uuid().notNull(),
    sentAt: momentColumn().notNull(),
    seq: integer().notNull(),
    clientId: text().notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    body: text().notNull(),
    photoId: uuid(),
    listingId: uuid(),
    escrowId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    uniqueIndex().on(table.senderId, table.conversationId, table.clientId),
  ],
);

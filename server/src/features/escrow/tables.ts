import { ESCROW_STATES, type EscrowEvent, type ListingCopy, type PaymentResult } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, momentColumn, type PhotoFacts } from '../../platform';
import { memberColumn } from '../accounts';
import type { Excerpt } from '../chat';

/** Keeps its own copy of title, amount, currency and fee, so that editing the listing changes nothing here. */
export const escrows = pgTable(
  'escrows',
  {
    id: idColumn(),
    conversationId: uuid().notNull(),
    listingId: uuid().notNull(),
    buyerId: memberColumn(),
    sellerId: memberColumn(),
    title: text().notNull(),
    description: text().notNull(),
    amount: integer().notNull(),
    fee: integer().notNull(),
    currency: text().notNull(),
    state: text({ enum: ESCROW_STATES }).notNull(),
    /** The provider's name for the payment that funded it. */
    providerRef: text(),
    deadline: momentColumn(),
    /** Whether the buyer has been told that the release is near. */
    reminded: boolean().notNull().default(false),
    events: jsonb().$type<EscrowEvent[]>().notNull(),
    disputeReason: text().notNull().default(''),
    resolutionNote: text().notNull().default(''),
    resolvedBy: uuid(),
    createdAt: momentColumn().notNull(),
    changedAt: momentColumn().notNull(),
  },
  (table) => [
    index().on(table.buyerId, table.createdAt, table.id),
    index().on(table.sellerId, table.createdAt, table.id),
    index()
      .on(table.deadline)
      .where(sql`deadline is not null`),
    index()
      .on(table.resolvedBy)
      .where(sql`resolved_by is not null`),
    index('escrows_disputed')
      .on(table.changedAt, table.id)
      .where(sql`state = 'disputed'`),
    check('escrows_two_parties', sql`buyer_id <> seller_id`),
  ],
);
export type EscrowRow = typeof escrows.$inferSelect;

const escrowColumn = () =>
  uuid()
    .notNull()
    .references(() => escrows.id);

/** What an admin would judge a dispute by. */
export const escrowCopies = pgTable('escrow_copies', {
  escrowId: escrowColumn().primaryKey(),
  listing: jsonb().$type<ListingCopy>(),
  chat: jsonb().$type<Excerpt>(),
});

export const disputeStatements = pgTable(
  'dispute_statements',
  {
    id: idColumn(),
    escrowId: escrowColumn(),
    authorId: memberColumn(),
    text: text().notNull(),
    photos: jsonb().$type<PhotoFacts[]>().notNull(),
    at: momentColumn().notNull(),
  },
  (table) => [index().on(table.escrowId), index().on(table.authorId)],
);

/** Every movement of money. The unique indexes let a payment come in once and go out once. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: idColumn(),
    escrowId: escrowColumn(),
    /** `refund_owed` is a payment that came too late or a second time, and never funded anything. */
    kind: text({ enum: ['funded', 'payout', 'fee', 'refund', 'refund_owed'] }).notNull(),
    amount: integer().notNull(),
    currency: text().notNull(),
    providerRef: text().notNull(),
    at: momentColumn().notNull(),
    /** When the provider accepted a payout or a refund. */
    sentAt: momentColumn(),
  },
  (table) => [
    index().on(table.escrowId),
    uniqueIndex('ledger_received_once')
      .on(table.providerRef)
      .where(sql`kind in ('funded', 'refund_owed')`),
    uniqueIndex('ledger_settled_once')
      .on(table.escrowId)
      .where(sql`kind in ('payout', 'refund')`),
    index('ledger_unsent')
      .on(table.at)
      .where(sql`sent_at is null and kind not in ('funded', 'fee')`),
  ],
);
export type LedgerKind = (typeof ledgerEntries.$inferSelect)['kind'];

/** A charge is recorded before the provider hears of it. Only a failed one makes way for another. */
export const charges = pgTable(
  'charges',
  {
    id: idColumn(),
    escrowId: escrowColumn(),
    /** Null until the provider has answered. */
    result: text().$type<PaymentResult>(),
  },
  (table) => [
    uniqueIndex('charges_one_standing')
      .on(table.escrowId)
      .where(sql`result is null or result = 'paid'`),
  ],
);

/** Local mode's payments that await their confirmation. */
export const simulatedPayments = pgTable('simulated_payments', {
  escrowId: escrowColumn().primaryKey(),
  dueAt: momentColumn().notNull(),
});

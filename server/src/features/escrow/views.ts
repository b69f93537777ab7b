import {
  escrowReference,
  wasDisputed,
  type Dispute,
  type Escrow,
  type PageQuery,
} from '@marketplace/contract';
import { and, eq, inArray, sql, type AnyColumn } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { orNotFound, newestFirst, oldestFirst, readPage, type Context } from '../../platform';
import { counterpartColumns, toCounterpart, users } from '../accounts';
import { readEvidence } from './evidence';
import { listStatements } from './statements';
import { escrows, ledgerEntries } from './tables';

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

const selectEscrows = (ctx: Context) =>
  ctx.db
    .select({
      row: escrows,
      buyer: counterpartColumns(buyers),
      seller: counterpartColumns(sellers),
      refundOwed: sql`(select coalesce(sum(${ledgerEntries.amount}), 0) from ${ledgerEntries}
        where ${ledgerEntries.escrowId} = ${escrows.id} and ${ledgerEntries.kind} = 'refund_owed')`.mapWith(
        Number,
      ),
    })
    .from(escrows)
    .innerJoin(buyers, eq(buyers.id, escrows.buyerId))
    .innerJoin(sellers, eq(sellers.id, escrows.sellerId));

type Selected = Awaited<ReturnType<typeof selectEscrows>>[number];

function toEscrow(
  { row: { resolvedBy, changedAt, ...row }, buyer, seller, refundOwed }: Selected,
  forAdmin = false,
): Escrow {
  return {
    ...row,
    buyer: toCounterpart(buyer, forAdmin),
    seller: toCounterpart(seller, forAdmin),
    reference: escrowReference(row.id),
    payout: row.amount - row.fee,
    refundOwed,
    deadline: row.deadline?.toISOString() ?? null,
    deliveredAt: row.events.find(({ state }) => state === 'delivered')?.at ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function readEscrow(ctx: Context, id: string, forAdmin = false): Promise<Escrow> {
  const [selected] = await selectEscrows(ctx).where(eq(escrows.id, id));
  const escrow = toEscrow(orNotFound(selected), forAdmin);
  return wasDisputed(escrow) ? { ...escrow, statements: await listStatements(ctx, id) } : escrow;
}

export async function readDispute(ctx: Context, id: string): Promise<Dispute> {
  const escrow = await readEscrow(ctx, id, true);
  return { ...orNotFound(wasDisputed(escrow) ? escrow : null), copy: await readEvidence(ctx, id) };
}

export function listEscrows(ctx: Context, memberId: string, page: PageQuery) {
  const order = newestFirst(escrows.createdAt, escrows.id);
  // One page from each role's index, so that a busy trader's list costs no more than a newcomer's.
  const pageAs = (party: AnyColumn) =>
    ctx.db
      .select({ id: escrows.id })
      .from(escrows)
      .where(and(eq(party, memberId), order.after(page.cursor)))
      .orderBy(...order.terms())
      .limit(page.limit + 1);
  return readPage(selectEscrows(ctx), page, {
    where: inArray(escrows.id, unionAll(pageAs(escrows.buyerId), pageAs(escrows.sellerId))),
    order,
    keyOf: ({ row }) => [row.createdAt, row.id],
    toItems: (rows) => rows.map((row) => toEscrow(row)),
  });
}

export const listDisputes = (ctx: Context, page: PageQuery) =>
  readPage(selectEscrows(ctx), page, {
    where: sql`${escrows.state} = 'disputed'`,
    order: oldestFirst(escrows.changedAt, escrows.id),
    keyOf: ({ row }) => [row.changedAt, row.id],
    toItems: (rows) => rows.map((row) => toEscrow(row, true)),
  });

import { escrowReference, id, type AdminLogEntry, type PageQuery } from '@marketplace/contract';
import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { adminLog, highestFirst, readPage, type Context } from '../../platform';
import { invites, summaryColumns, toSummary, users } from '../accounts';
import { adCampaigns } from '../ads';
import { programmes } from '../creators';
import { escrows } from '../escrow';
import { listings } from '../market';
import { reports } from './tables';

/** A creator's figures are logged as programme/member. */
const idsIn = (targetId: string | null) =>
  targetId?.split('/').filter((part) => id.safeParse(part).success) ?? [];

/** Names are looked up and not logged, so that the purge takes them out of the log too. */
async function namesOf(ctx: Context, ids: string[]) {
  const named = (key: PgColumn, name: SQLWrapper) =>
    ctx.db
      .select({ id: sql<string>`${key}`, name: sql<string | null>`${name}` })
      .from(key.table)
      .where(inArray(key, ids));
  const reportedTitle = sql`${reports.copy} #>> '{listing,title}'`;
  const subjectName = sql`(select display_name from users where users.id = reports.subject_id)`;
  const rows = await unionAll(
    // A removed listing has a title only in its report.
    named(reports.targetId, reportedTitle),
    named(reports.id, sql`coalesce(${reportedTitle}, ${subjectName})`),
    named(listings.id, listings.title),
    named(users.id, users.displayName),
    named(escrows.id, escrows.title),
    named(adCampaigns.id, adCampaigns.advertiser),
    named(programmes.id, programmes.title),
    named(invites.id, invites.label),
  );
  return new Map(rows.filter(({ name }) => name).map((row) => [row.id, row.name]));
}

const selectEntries = (ctx: Context) =>
  ctx.db
    .select({ entry: adminLog, admin: summaryColumns(users) })
    .from(adminLog)
    .leftJoin(users, eq(users.id, adminLog.adminId));

async function describeEntries(ctx: Context, rows: Awaited<ReturnType<typeof selectEntries>>) {
  const ids = rows.flatMap(({ entry }) => idsIn(entry.targetId));
  const names = await namesOf(ctx, ids);
  const disputes = await ctx.db.select().from(escrows).where(inArray(escrows.id, ids));

  return rows.map(({ entry, admin }): AdminLogEntry => {
    const dispute = disputes.find((escrow) => escrow.id === entry.targetId);
    const targetNames = idsIn(entry.targetId).flatMap((part) => names.get(part) ?? []);
    return {
      ...entry,
      at: entry.at.toISOString(),
      admin: admin && toSummary(admin),
      targetName: [...targetNames, ...(dispute ? [escrowReference(dispute.id)] : [])].join(' · '),
      details: dispute ? { outcome: dispute.state } : entry.details,
      money: dispute ? { amount: dispute.amount, currency: dispute.currency } : null,
    };
  });
}

export const listAdminLog = (ctx: Context, page: PageQuery) =>
  readPage(selectEntries(ctx), page, {
    order: highestFirst(adminLog.id),
    keyOf: ({ entry }) => entry.id,
    toItems: (rows) => describeEntries(ctx, rows),
  });

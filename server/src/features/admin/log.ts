import type { PageQuery } from '@marketplace/contract';
import { desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { adminLog, readCursor, toPage, type Context } from '../../platform';
import { summaryColumns, toSummary, users } from '../accounts';

export async function listAdminLog(ctx: Context, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, z.int());
  const rows = await ctx.db
    .select({ entry: adminLog, admin: summaryColumns(users) })
    .from(adminLog)
    .leftJoin(users, eq(users.id, adminLog.adminId))
    .where(before === undefined ? undefined : lt(adminLog.id, before))
    .orderBy(desc(adminLog.id))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ entry }) => entry.id,
    ({ entry, admin }) => ({ ...entry, at: entry.at.toISOString(), admin: admin && toSummary(admin) }),
  );
}

import { and, eq, or, sql, type SQLWrapper } from 'drizzle-orm';
import { Refusal, refusals, type Context } from '../../platform';
import { blocks } from './tables';

/** True where neither has blocked the other. The viewer's blocks are read once, however many rows are tested. */
export const notBlocked = (viewerId: string | SQLWrapper, memberId: string | SQLWrapper) =>
  sql`${memberId} <> all (array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}))`;

const blockOf = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

/** Whether either has blocked the other. */
export const isBlocked = async (ctx: Context, a: string, b: string) =>
  (await ctx.db.$count(blocks, or(blockOf(a, b), blockOf(b, a)))) > 0;

export async function blockMember(outer: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal(refusals.notFound);
  await outer.transaction(async (ctx) => {
    await ctx.db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await ctx.announce('memberBlocked', { blockerId, blockedId });
  });
}

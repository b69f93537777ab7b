import { id, type PageQuery } from '@marketplace/contract';
import { and, eq, gt, sql, type SQLWrapper } from 'drizzle-orm';
import { readCursor, Refusal, refusals, toPage, type Context } from '../../platform';
import { lockMembers } from './changes';
import { summaryColumns, toSummary } from './members';
import { accountRefusals } from './refusals';
import { blocks, users } from './tables';

/** Every list reads its viewer's blocks, so their number is bounded. */
const MAX_BLOCKS = 1000;

/** True where neither has blocked the other. The viewer's blocks are read once, however many rows are tested. */
export const notBlocked = (viewerId: string | SQLWrapper, memberId: string | SQLWrapper) =>
  sql<boolean>`${memberId} <> all (array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}))`;

/** No block, suspension or hold hides a member from an admin's work. */
export const seenByAdmins = sql<boolean>`(${users.displayName} <> '' and ${users.deletionRequestedAt} is null
  and ${users.admission} = 'admitted')`;

/** The one rule for who may write to whom: both accounts are visible, and neither has blocked the other. */
export const mayTalk = (one: string | SQLWrapper, other: string | SQLWrapper) =>
  sql<boolean>`((select visible from users where users.id = ${one})
    and (select visible from users where users.id = ${other})
    and ${notBlocked(one, other)})`;

const blockOf = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export async function blockMember(outer: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal(accountRefusals.selfBlock);
  await outer.transaction(async (ctx) => {
    // Whatever the two are doing together, or a purge of either, finishes first or sees the block.
    const pair = await lockMembers(ctx, [blockerId, blockedId]);
    if (pair.filter(({ purgedAt, admission }) => !purgedAt && admission === 'admitted').length < 2)
      throw new Refusal(refusals.notFound);

    const added = await ctx.db
      .insert(blocks)
      .values({ blockerId, blockedId })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return;
    if ((await ctx.db.$count(blocks, eq(blocks.blockerId, blockerId))) > MAX_BLOCKS)
      throw new Refusal(accountRefusals.tooManyBlocks);
    await ctx.announce('memberBlocked', { blockerId, blockedId });
  });
}

export async function unblockMember(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await ctx.db.delete(blocks).where(blockOf(blockerId, blockedId));
}

export async function listBlocked(ctx: Context, blockerId: string, { cursor, limit }: PageQuery) {
  const after = readCursor(cursor, id);
  const rows = await ctx.db
    .select(summaryColumns(users))
    .from(blocks)
    .innerJoin(users, and(eq(users.id, blocks.blockedId), users.visible))
    .where(and(eq(blocks.blockerId, blockerId), after ? gt(blocks.blockedId, after) : undefined))
    .orderBy(blocks.blockedId)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.id, toSummary);
}

import type { ChatFrame, EscrowNews } from '@marketplace/contract';
import { eq, sql } from 'drizzle-orm';
import { sendFrames, singleRow, type Context } from '../../platform';
import { conversations } from './tables';

/** Brings a conversation to the top of both lists, unread for those in `unreadFor`. */
export async function postEscrowNews(
  ctx: Context,
  conversationId: string,
  news: Omit<EscrowNews, 'afterSeq'>,
  unreadFor: string[],
): Promise<void> {
  const withId = eq(conversations.id, conversationId);
  const before = singleRow(await ctx.db.select().from(conversations).where(withId).for('no key update'));
  const { lowId, highId, lastSeq } = before;
  const lowUnread = before.lowUnread + Number(unreadFor.includes(lowId));
  const highUnread = before.highUnread + Number(unreadFor.includes(highId));
  await ctx.db
    .update(conversations)
    .set({
      lowUnread,
      highUnread,
      escrowNews: { ...news, afterSeq: lastSeq },
      lastMessageAt: sql`greatest(${conversations.lastMessageAt}, ${news.at}::timestamptz)`,
    })
    .where(withId);
  await sendFrames<ChatFrame>(
    ctx,
    unreadFor.map((memberId) => ({
      to: [memberId],
      frame: { type: 'unread', conversationId, count: memberId === lowId ? lowUnread : highUnread },
    })),
  );
}

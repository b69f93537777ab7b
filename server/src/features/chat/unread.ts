import type { ChatFrame } from '@marketplace/contract';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { orNotFound, singleRow, sendFrames, type Context } from '../../platform';
import { notBlocked } from '../accounts';
import { partnerIdFor, takesPart } from './access';
import { conversations, messages } from './tables';

const unreadFor = (memberId: string) =>
  sql<number>`case when ${conversations.lowId} = ${memberId} then ${conversations.lowUnread} else ${conversations.highUnread} end`;

export const countUnread = async (ctx: Context, memberId: string) =>
  singleRow(
    await ctx.db
      .select({ count: sql<number>`coalesce(sum(${unreadFor(memberId)}), 0)` })
      .from(conversations)
      .where(and(takesPart(memberId), notBlocked(memberId, partnerIdFor(memberId)))),
  );

/** A message that arrived after `upTo` stays unread. */
export const markRead = (outer: Context, conversationId: string, memberId: string, upTo?: number) =>
  outer.transaction(async (ctx) => {
    const [locked] = await ctx.db
      .select({ lowId: conversations.lowId, lastSeq: conversations.lastSeq, unread: unreadFor(memberId) })
      .from(conversations)
      .where(and(eq(conversations.id, conversationId), takesPart(memberId)))
      .for('no key update');
    const { lowId, lastSeq, unread } = orNotFound(locked);
    if (unread === 0) return;

    const later = await ctx.db.$count(
      messages,
      and(
        eq(messages.conversationId, conversationId),
        gt(messages.seq, upTo ?? lastSeq),
        ne(messages.senderId, memberId),
      ),
    );
    if (later >= unread) return;

    await ctx.db
      .update(conversations)
      .set(lowId === memberId ? { lowUnread: later } : { highUnread: later })
      .where(eq(conversations.id, conversationId));
    await sendFrames<ChatFrame>(ctx, [
      { to: [memberId], frame: { type: 'unread', conversationId, count: later } },
    ]);
  });

import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../platform';
import { takesPart } from './access';
import { conversations, messages } from './tables';

/** The other member keeps their own messages, and the cards of payment requests without their words. */
export async function eraseMessagesOf(ctx: Context, memberId: string): Promise<void> {
  const theirs = ctx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(takesPart(memberId))
    .orderBy(conversations.id)
    .for('no key update');
  await ctx.db
    .update(conversations)
    .set({ lowUnread: 0, highUnread: 0 })
    .where(inArray(conversations.id, theirs));

  const sent = eq(messages.senderId, memberId);
  await ctx.db.delete(messages).where(and(sent, ne(messages.kind, 'paymentRequest')));
  await ctx.db.update(messages).set({ body: '' }).where(sent);
}

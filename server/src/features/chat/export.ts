import { eq } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { messages } from './tables';

/** What others wrote is theirs, and stays out. */
export const exportMessages: ExportPart = async (ctx, { memberId, archive }) => {
  const { conversationId, kind, body, photoId, listingId, escrowId, sentAt } = messages;
  const sent = await ctx.db
    .select({ conversationId, kind, body, photoId, listingId, escrowId, sentAt })
    .from(messages)
    .where(eq(messages.senderId, memberId))
    .orderBy(conversationId, messages.seq);
  archive.add('messages', sent);
};

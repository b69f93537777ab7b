import type { ChatCopy } from '@marketplace/contract';
import { and, between, desc, eq, gt, isNotNull, lt } from 'drizzle-orm';
import { keepPhotos, orNotFound, photos, singleRow, toPhoto, type Context } from '../../platform';
import { takesPart } from './access';
import { conversations, messages } from './tables';

/** A fixed stretch of a chat. It serves as a copy, since only its sender's purge ever changes a message. */
export interface Excerpt {
  conversationId: string;
  firstSeq: number;
  lastSeq: number;
}

const MAX_SHOWN = 500;

const inExcerpt = ({ conversationId, firstSeq, lastSeq }: Excerpt) =>
  and(eq(messages.conversationId, conversationId), between(messages.seq, firstSeq, lastSeq));

/** The whole chat as it stands now. */
export async function excerptSoFar(ctx: Context, conversationId: string): Promise<Excerpt> {
  const { lastSeq } = singleRow(
    await ctx.db.select().from(conversations).where(eq(conversations.id, conversationId)),
  );
  return { conversationId, firstSeq: 0, lastSeq };
}

/** A message in one of the member's own chats, with up to `count` on each side. */
export async function excerptAround(ctx: Context, memberId: string, messageId: string, count: number) {
  const [message] = await ctx.db
    .select({ conversationId: messages.conversationId, seq: messages.seq, senderId: messages.senderId })
    .from(conversations)
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(and(takesPart(memberId), eq(messages.id, messageId)));
  const { conversationId, seq, senderId } = orNotFound(message);

  async function furthest(side: typeof lt) {
    const near = await ctx.db
      .select({ seq: messages.seq })
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), side(messages.seq, seq)))
      .orderBy(side === lt ? desc(messages.seq) : messages.seq)
      .limit(count);
    return near.at(-1)?.seq ?? seq;
  }
  return { senderId, excerpt: { conversationId, firstSeq: await furthest(lt), lastSeq: await furthest(gt) } };
}

/** Lets admins see the excerpt's pictures. */
export async function keepExcerptPhotos(ctx: Context, keeperId: string, excerpt: Excerpt): Promise<void> {
  const sent = await ctx.db
    .select({ id: messages.photoId })
    .from(messages)
    .where(and(inExcerpt(excerpt), isNotNull(messages.photoId)))
    .orderBy(desc(messages.seq))
    .limit(MAX_SHOWN);
  await keepPhotos(ctx, { keeperId, ids: sent.flatMap(({ id }) => id ?? []) });
}

export async function readExcerpt(ctx: Context, excerpt: Excerpt): Promise<ChatCopy> {
  const rows = await ctx.db
    .select()
    .from(messages)
    .leftJoin(photos, eq(photos.id, messages.photoId))
    .where(inExcerpt(excerpt))
    .orderBy(desc(messages.seq))
    .limit(MAX_SHOWN + 1);
  const shown = rows.slice(0, MAX_SHOWN).reverse();
  return {
    cut: rows.length > MAX_SHOWN,
    messages: shown.map(({ messages: { id, senderId, kind, body, sentAt }, photos: photo }) => ({
      id,
      senderId,
      kind,
      text: kind === 'image' ? '' : body,
      photos: photo ? [toPhoto(photo)] : [],
      sentAt: sentAt.toISOString(),
    })),
  };
}

import {
  API_PREFIX,
  endpoints,
  fillPath,
  type ChatMessage,
  type PageQuery,
  type Photo,
} from '@marketplace/contract';
import { and, eq, gt } from 'drizzle-orm';
import {
  orNotFound,
  photos,
  highestFirst,
  readPage,
  toPhoto,
  type Context,
  type PhotoFacts,
} from '../../platform';
import { requireReader } from './access';
import { messages } from './tables';

export function toPrivatePhoto(conversationId: string, seq: number, facts: PhotoFacts): Photo {
  const address = (size: string) =>
    API_PREFIX + fillPath(endpoints.getMessagePhoto.path, { id: conversationId, seq, size });
  return { ...toPhoto(facts), url: address('full'), thumbUrl: address('thumb') };
}

const selectMessages = (ctx: Context) =>
  ctx.db.select().from(messages).leftJoin(photos, eq(photos.id, messages.photoId));

type Row = Awaited<ReturnType<typeof selectMessages>>[number];

const toMessage = ({ messages: { photoId, ...row }, photos: facts }: Row): ChatMessage => ({
  ...row,
  photo: facts ? toPrivatePhoto(row.conversationId, row.seq, facts) : undefined,
  listingId: row.listingId ?? undefined,
  escrowId: row.escrowId ?? undefined,
  sentAt: row.sentAt.toISOString(),
});

export async function listMessages(
  ctx: Context,
  conversationId: string,
  memberId: string,
  { after = 0, ...page }: PageQuery & { after?: number },
) {
  await requireReader(ctx, conversationId, memberId);
  return readPage(selectMessages(ctx), page, {
    where: and(eq(messages.conversationId, conversationId), gt(messages.seq, after)),
    order: highestFirst(messages.seq),
    keyOf: (row) => row.messages.seq,
    toItems: (rows) => rows.map(toMessage),
  });
}

/** What an earlier attempt with the same `clientId` stored, if anything. */
export async function findSent(
  ctx: Context,
  { senderId, conversationId, clientId }: Pick<ChatMessage, 'senderId' | 'conversationId' | 'clientId'>,
): Promise<ChatMessage | undefined> {
  const [row] = await selectMessages(ctx).where(
    and(
      eq(messages.senderId, senderId),
      eq(messages.conversationId, conversationId),
      eq(messages.clientId, clientId),
    ),
  );
  return row && toMessage(row);
}

export async function photoIdIn(ctx: Context, conversationId: string, seq: number, memberId: string) {
  await requireReader(ctx, conversationId, memberId);
  const [message] = await ctx.db
    .select({ photoId: messages.photoId })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.seq, seq)));
  return orNotFound(message?.photoId);
}

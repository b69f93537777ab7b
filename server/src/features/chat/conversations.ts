import { randomUUID } from 'node:crypto';
import type { Conversation, Page, PageQuery } from '@marketplace/contract';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import {
  orNotFound,
  singleRow,
  newestFirst,
  Refusal,
  spendQuota,
  toPage,
  type Context,
} from '../../platform';
import { counterpartColumns, mayTalk, notBlocked, toCounterpart, users } from '../accounts';
import { partnerIdFor, requireReader, takesPart } from './access';
import { requireAttachable } from './attachments';
import { cannotMessage, ownChat } from './refusals';
import { conversations, messages } from './tables';

/** Chooses the page first, so that the partner and the last message are read only for its rows. */
function selectConversations(ctx: Context, memberId: string, where: SQL | undefined, limit: number) {
  const page = ctx.db
    .select()
    .from(conversations)
    .where(and(takesPart(memberId), where))
    .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
    .limit(limit)
    .as('page');
  const latest = ctx.db
    .select({ senderId: messages.senderId, seq: messages.seq, kind: messages.kind, body: messages.body })
    .from(messages)
    .where(eq(messages.conversationId, page.id))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('latest');
  return ctx.db
    .select({
      id: page.id,
      lowId: page.lowId,
      highId: page.highId,
      lowUnread: page.lowUnread,
      highUnread: page.highUnread,
      listingId: page.listingId,
      lastMessageAt: page.lastMessageAt,
      escrowNews: page.escrowNews,
      partner: counterpartColumns(users),
      canMessage: users.visible,
      senderId: latest.senderId,
      seq: latest.seq,
      kind: latest.kind,
      body: latest.body,
    })
    .from(page)
    .innerJoin(
      users,
      eq(users.id, sql`case when ${page.lowId} = ${memberId} then ${page.highId} else ${page.lowId} end`),
    )
    .leftJoinLateral(latest, sql`true`)
    .orderBy(desc(page.lastMessageAt), desc(page.id));
}

type Row = Awaited<ReturnType<typeof selectConversations>>[number];

const toConversation = ({ partner, canMessage, senderId, seq, kind, body, ...row }: Row): Conversation => ({
  id: row.id,
  participantIds: [row.lowId, row.highId],
  partner: toCounterpart(partner),
  canMessage,
  listingId: row.listingId,
  lastMessage: senderId && seq && kind ? { senderId, seq, kind, body: body ?? '' } : null,
  escrowNews: row.escrowNews,
  lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
  unread: { [row.lowId]: row.lowUnread, [row.highId]: row.highUnread },
});

export async function readConversation(ctx: Context, id: string, memberId: string): Promise<Conversation> {
  await requireReader(ctx, id, memberId);
  const rows = await selectConversations(ctx, memberId, eq(conversations.id, id), 1);
  return toConversation(singleRow(rows));
}

export async function listConversations(
  ctx: Context,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const where = and(
    isNotNull(conversations.lastMessageAt),
    notBlocked(memberId, partnerIdFor(memberId)),
    newestFirst(conversations.lastMessageAt, conversations.id).after(cursor),
  );
  const rows = await selectConversations(ctx, memberId, where, limit + 1);
  return toPage(rows, limit, (row) => [row.lastMessageAt?.getTime(), row.id], toConversation);
}

interface Opening {
  memberId: string;
  partnerId: string;
  listingId?: string | null;
}

export async function openConversation(
  ctx: Context,
  { memberId, partnerId, listingId }: Opening,
): Promise<Conversation> {
  if (memberId === partnerId) throw new Refusal(ownChat);
  const [partner] = await ctx.db
    .select({ open: mayTalk(memberId, partnerId) })
    .from(users)
    .where(and(eq(users.id, partnerId), eq(users.admission, 'admitted')));
  if (!orNotFound(partner).open) throw new Refusal(cannotMessage);
  if (listingId) await requireAttachable(ctx, listingId, [memberId, partnerId]);

  const [lowId, highId] = memberId < partnerId ? [memberId, partnerId] : [partnerId, memberId];
  const id = await ctx.transaction(async (inner) => {
    const newId = randomUUID();
    const rows = await inner.db
      .insert(conversations)
      .values({ id: newId, lowId, highId, listingId })
      .onConflictDoUpdate({
        target: [conversations.lowId, conversations.highId],
        // Opening says nothing to the other member, so it only fills a blank conversation.
        set: {
          listingId: sql`coalesce(${conversations.listingId},
            case when ${conversations.lastSeq} = 0 then excluded.listing_id end)`,
        },
      })
      .returning({ id: conversations.id });
    if (singleRow(rows).id === newId) await spendQuota(inner, memberId, 'firstContacts');
    return singleRow(rows).id;
  });
  return readConversation(ctx, id, memberId);
}

import { randomUUID } from 'node:crypto';
import type { ChatFrame, ChatMessage } from '@marketplace/contract';
import { sql, type SQL } from 'drizzle-orm';
import {
  only,
  preparedQuery,
  sendFrames,
  type Context,
  type Delivery,
  type PhotoFacts,
} from '../../platform';
import { mayTalk } from './access';
import { toPrivatePhoto } from './history';

export type Draft = Omit<ChatMessage, 'id' | 'seq' | 'sentAt' | 'photo'> & { photo?: PhotoFacts };

type ById<Value> = Partial<Record<string, Value>> | null;
type Counts = [lowId: string, lowUnread: number, highId: string, highUnread: number];

/**
 * Checks, numbers, stores and counts any number of messages at once. Conversations are locked in id order, so
 * processes cannot deadlock, and a conversation's `seq` follows the order of commits. No step joins another,
 * since the planner cannot know their sizes and would compare every row with every other.
 */
const storeStatement = preparedQuery('store_messages', (db) => {
  const step = (name: string, query: SQL) => db.$with(name, {}).as(query);
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const allowed = step(
    'allowed',
    sql`select d.*, locked.last_seq
      from (
        select * from jsonb_to_recordset(${sql.placeholder('drafts')}::text::jsonb) as draft(
          n int, id uuid, conversation_id uuid, sender_id uuid, client_id text, kind text, body text,
          photo_id uuid, listing_id uuid, escrow_id uuid)
        order by conversation_id, n) d,
      lateral (
        select last_seq from conversations c
        where c.id = d.conversation_id and d.sender_id in (c.low_id, c.high_id)
          and ${mayTalk(sql`c.low_id`, sql`c.high_id`)}
        for no key update) locked`,
  );
  const added = step(
    'added',
    sql`insert into messages
        (id, conversation_id, sender_id, sent_at, seq, client_id, kind, body, photo_id, listing_id, escrow_id)
      select id, conversation_id, sender_id, ${now},
        last_seq + row_number() over (partition by conversation_id order by n),
        client_id, kind, body, photo_id, listing_id, escrow_id
      from allowed
      on conflict (sender_id, conversation_id, client_id) do nothing
      returning id, conversation_id, sender_id, seq, listing_id`,
  );
  const counted = step(
    'counted',
    sql`update conversations c set
        last_seq = news.seq,
        last_message_at = greatest(c.last_message_at, ${now}),
        listing_id = coalesce(news.listings[1], c.listing_id),
        low_unread = c.low_unread + cardinality(array_remove(news.senders, c.low_id)),
        high_unread = c.high_unread + cardinality(array_remove(news.senders, c.high_id))
      from (
        select conversation_id, max(seq) as seq, array_agg(sender_id) as senders,
          array_agg(listing_id) filter (where listing_id is not null) as listings
        from added group by conversation_id) news
      where c.id = news.conversation_id
        -- Keeps the planner from reading the whole table.
        and c.id = any (array(select conversation_id from added))
      returning c.id, low_id, low_unread, high_id, high_unread`,
  );
  return db
    .with(allowed, added, counted)
    .select({
      seqs: sql<ById<number>>`(select json_object_agg(id, seq) from added)`,
      counts: sql<
        ById<Counts>
      >`json_object_agg(id, json_build_array(low_id, low_unread, high_id, high_unread))`,
    })
    .from(sql`counted`);
});

/**
 * Stores drafts in the caller's transaction and sends their frames when it commits. A draft's place in the
 * answer is empty if it repeats a `clientId` or its sender may not write there.
 */
export async function storeMessages(ctx: Context, drafts: Draft[]): Promise<(ChatMessage | undefined)[]> {
  const sentAt = ctx.clock.now().toISOString();
  const rows = drafts.map((draft, n) => ({
    n,
    id: randomUUID(),
    conversation_id: draft.conversationId,
    sender_id: draft.senderId,
    client_id: draft.clientId,
    kind: draft.kind,
    body: draft.body,
    photo_id: draft.photo?.id,
    listing_id: draft.listingId,
    escrow_id: draft.escrowId,
  }));
  const { seqs, counts } = only(
    await storeStatement(ctx.db, {}).execute({ drafts: JSON.stringify(rows), now: sentAt }),
  );

  const deliveries: Delivery<ChatFrame>[] = [];
  const stored = drafts.map((draft, n) => {
    const { conversationId, senderId, clientId, kind, body, listingId, escrowId } = draft;
    const id = rows[n]?.id;
    const seq = id && seqs?.[id];
    const pair = counts?.[conversationId];
    if (!id || !seq || !pair) return undefined;

    const [lowId, lowUnread, highId, highUnread] = pair;
    const [recipientId, count] = senderId === lowId ? [highId, highUnread] : [lowId, lowUnread];
    const photo = draft.photo && toPrivatePhoto(conversationId, seq, draft.photo);
    const message = {
      id,
      conversationId,
      seq,
      senderId,
      clientId,
      kind,
      body,
      photo,
      listingId,
      escrowId,
      sentAt,
    };
    deliveries.push(
      { to: [senderId, recipientId], frame: { type: 'message', clientId, message } },
      { to: [recipientId], frame: { type: 'unread', conversationId, count } },
    );
    return message;
  });
  if (deliveries.length > 0) await sendFrames(ctx, deliveries);
  return stored;
}

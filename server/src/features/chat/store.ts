import type { ChatFrame, ChatMessage } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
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

type Outcome = [id: string, seq: number, recipientId: string, recipientUnread: number];

/**
 * Checks, numbers, stores and counts any number of messages at once. Conversations are locked in id order, so
 * processes cannot deadlock, and a conversation's `seq` follows the order of commits.
 */
const storeStatement = preparedQuery('store_messages', (db) => {
  const step = (name: string, query: ReturnType<typeof sql>) => db.$with(name, {}).as(query);
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const drafts = step(
    'drafts',
    sql`select gen_random_uuid() as id, * from jsonb_to_recordset(${sql.placeholder('drafts')}::text::jsonb) as draft(
      n int, conversation_id uuid, sender_id uuid, client_id text, kind text, body text,
      photo_id uuid, listing_id uuid, escrow_id uuid)`,
  );
  const locked = step(
    'locked',
    sql`select c.id, c.low_id, c.high_id, c.last_seq from conversations c
      where c.id = any (array(select conversation_id from drafts)) and ${mayTalk(sql`c.low_id`, sql`c.high_id`)}
      order by c.id for no key update`,
  );
  const added = step(
    'added',
    sql`insert into messages
        (id, conversation_id, sender_id, sent_at, seq, client_id, kind, body, photo_id, listing_id, escrow_id)
      select d.id, c.id, sender_id, ${now}, last_seq + row_number() over (partition by c.id order by n),
        client_id, kind, body, photo_id, listing_id, escrow_id
      from drafts d join locked c on c.id = conversation_id and sender_id in (low_id, high_id)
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
      where c.id = news.conversation_id and c.id = any (array(select id from locked))
      returning c.id, low_id, high_id, low_unread, high_unread`,
  );
  return db
    .with(drafts, locked, added, counted)
    .select({
      outcomes: sql<Partial<Record<number, Outcome>> | null>`json_object_agg(n, case when a.sender_id = low_id
        then json_build_array(a.id, seq, high_id, high_unread)
        else json_build_array(a.id, seq, low_id, low_unread) end)`,
    })
    .from(sql`added a join drafts d on d.id = a.id join counted c on c.id = a.conversation_id`);
});

/**
 * Stores drafts in the caller's transaction and sends their frames when it commits. A draft's place in the
 * answer is empty if it repeats a `clientId` or its sender may not write there.
 */
export async function storeMessages(ctx: Context, drafts: Draft[]): Promise<(ChatMessage | undefined)[]> {
  const sentAt = ctx.clock.now().toISOString();
  const rows = drafts.map((draft, n) => ({
    n,
    conversation_id: draft.conversationId,
    sender_id: draft.senderId,
    client_id: draft.clientId,
    kind: draft.kind,
    body: draft.body,
    photo_id: draft.photo?.id,
    listing_id: draft.listingId,
    escrow_id: draft.escrowId,
  }));
  const { outcomes } = only(
    await storeStatement(ctx.db, {}).execute({ drafts: JSON.stringify(rows), now: sentAt }),
  );

  const deliveries: Delivery<ChatFrame>[] = [];
  const stored = drafts.map((draft, n) => {
    const outcome = outcomes?.[n];
    if (!outcome) return undefined;
    const [id, seq, recipientId, count] = outcome;
    const { conversationId, senderId, clientId, kind, body, listingId, escrowId } = draft;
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

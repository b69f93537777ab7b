import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '@marketplace/contract';
import { sql, type SQL } from 'drizzle-orm';
import { preparedQuery, singleRow, tellOthers, type Context } from '../../platform';
import { mayTalk } from '../accounts';
import { deliver, storedElsewhere, type Draft, type Outcome } from './delivery';

/**
 * Checks, numbers, stores, counts and announces any number of messages at once. Conversations are locked in id
 * order, so processes cannot deadlock, and a conversation's `seq` follows the order of commits. No step joins
 * another, since the planner cannot know their sizes and would compare every row with every other.
 */
const storeStatement = preparedQuery('store_messages', (db) => {
  const step = (name: string, query: SQL) => db.$with(name, {}).as(query);
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const sent = step('sent', sql`select ${sql.placeholder('drafts')}::text::json as drafts`);
  const allowed = step(
    'allowed',
    sql`select d.*, locked.last_seq
      from (
        select * from rows from (json_to_recordset((select drafts from sent)) as (
            id uuid, "conversationId" uuid, "senderId" uuid, "clientId" text, kind text, body text,
            photo json, "listingId" uuid, "escrowId" uuid))
          with ordinality draft (id, conversation_id, sender_id, client_id, kind, body, photo, listing_id, escrow_id, n)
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
        client_id, kind, body, (photo ->> 'id')::uuid, listing_id, escrow_id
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
  const summed = step(
    'summed',
    sql`select json_build_object(
        'sentAt', ${sql.placeholder('now')}::text,
        'seqs', (select json_agg(json_build_array(id, seq)) from added),
        'counts', json_agg(json_build_array(id, json_build_array(low_id, low_unread, high_id, high_unread)))) as outcome
      from counted`,
  );
  return db
    .with(sent, allowed, added, counted, summed)
    .select({
      outcome: sql<Outcome>`outcome`,
      told: tellOthers(sql.placeholder('origin'), storedElsewhere, sql`json_build_array(drafts, outcome)`),
    })
    .from(sql`sent, summed`);
});

/** Stores and sends drafts in one statement. One that repeats a `clientId`, or may not be sent, gives nothing. */
export async function storeMessages(ctx: Context, drafts: Draft[]): Promise<(ChatMessage | undefined)[]> {
  const named = drafts.map((draft) => ({ id: randomUUID(), ...draft }));
  const values = {
    drafts: JSON.stringify(named),
    now: ctx.clock.now().toISOString(),
    origin: ctx.bus.origin,
  };
  const { outcome } = singleRow(await storeStatement(ctx.db, {}).execute(values));
  return deliver(ctx, named, outcome);
}

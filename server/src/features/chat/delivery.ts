import type { ChatFrame, ChatMessage } from '@marketplace/contract';
import { sendFramesHere, topic, type Context, type Delivery, type PhotoFacts } from '../../platform';
import { toPrivatePhoto } from './history';

export type Draft = Omit<ChatMessage, 'id' | 'seq' | 'sentAt' | 'photo'> & { photo?: PhotoFacts };
type NamedDraft = Draft & { id: string };

type ById<Value> = [id: string, Value][] | null;
type Counts = [lowId: string, lowUnread: number, highId: string, highUnread: number];

export interface Outcome {
  sentAt: string;
  /** By message, for those that were stored. */
  seqs: ById<number>;
  /** By conversation. */
  counts: ById<Counts>;
}

export const storedElsewhere = topic<[NamedDraft[], Outcome]>('messages');

function toMessage(draft: NamedDraft, seq: number, sentAt: string): ChatMessage {
  const { id, conversationId, senderId, clientId, kind, body, listingId, escrowId } = draft;
  const photo = draft.photo && toPrivatePhoto(conversationId, seq, draft.photo);
  return { id, conversationId, seq, senderId, clientId, kind, body, photo, listingId, escrowId, sentAt };
}

/** The message for both members, and the new unread count for its recipient. */
function framesFor(
  message: ChatMessage,
  [lowId, lowUnread, highId, highUnread]: Counts,
): Delivery<ChatFrame>[] {
  const { conversationId, senderId, clientId } = message;
  const [recipientId, count] = senderId === lowId ? [highId, highUnread] : [lowId, lowUnread];
  return [
    { to: [senderId, recipientId], frame: { type: 'message', clientId, message } },
    { to: [recipientId], frame: { type: 'unread', conversationId, count } },
  ];
}

/** Sends the drafts that were stored to this process's sockets, and gives each draft's message if it has one. */
export function deliver(ctx: Context, drafts: NamedDraft[], outcome: Outcome): (ChatMessage | undefined)[] {
  const [seqs, counts] = [new Map(outcome.seqs), new Map(outcome.counts)];
  const frames: Delivery<ChatFrame>[] = [];
  const messages = drafts.map((draft) => {
    const [seq, unread] = [seqs.get(draft.id), counts.get(draft.conversationId)];
    if (!seq || !unread) return undefined;
    const message = toMessage(draft, seq, outcome.sentAt);
    frames.push(...framesFor(message, unread));
    return message;
  });
  sendFramesHere(ctx, frames);
  return messages;
}

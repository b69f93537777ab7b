import { z } from 'zod';
import { counterpart } from '../accounts';
import { id, instant, type Language, MESSAGE_KINDS, photo, typedText } from '../core';
import { ESCROW_STATES } from '../escrow';

export const MAX_MESSAGE_LENGTH = 4000;

export const messageText = typedText({ min: 1, max: MAX_MESSAGE_LENGTH, maxBytes: 32_000, multiline: true });

export const chatMessage = z.object({
  id,
  conversationId: id,
  /** Rises with each message of a conversation, in the order they were committed. Numbers may be skipped. */
  seq: z.number(),
  senderId: id,
  clientId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  /** The text, an image's photo id, or a payment request's description. */
  body: z.string(),
  /** Its addresses need the session of one of the two members. */
  photo: photo.optional(),
  listingId: id.optional(),
  escrowId: id.optional(),
  sentAt: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

const escrowNews = z.object({
  escrowId: id,
  /** The state that it entered, or the reminder that it will soon be released. */
  event: z.enum([...ESCROW_STATES, 'reminder']),
  at: instant,
  /** Its place in the history: after the message with this `seq`. */
  afterSeq: z.number(),
});
export type EscrowNews = z.output<typeof escrowNews>;

/** For the chat list, the conversation and the push notice alike. */
export const ESCROW_NEWS_WORDS: Record<EscrowNews['event'], Record<Language, string>> = {
  requested: { en: 'Payment request', es: 'Solicitud de pago' },
  funded: { en: 'Paid and held in escrow', es: 'Pagado y en garantía' },
  delivered: { en: 'Marked as delivered', es: 'Marcado como entregado' },
  reminder: { en: 'Payment releases in a day', es: 'El pago se libera en un día' },
  released: { en: 'Payment released', es: 'Pago liberado' },
  disputed: { en: 'Dispute opened', es: 'Disputa abierta' },
  refunded: { en: 'Payment refunded', es: 'Pago reembolsado' },
  cancelled: { en: 'Request cancelled', es: 'Solicitud cancelada' },
  expired: { en: 'Request expired', es: 'Solicitud caducada' },
};

export const conversation = z.object({
  id,
  participantIds: z.array(id),
  /** Has no name or photo once the member has asked for deletion. */
  partner: counterpart,
  canMessage: z.boolean(),
  /** The listing attached last. */
  listingId: id.nullable(),
  lastMessage: chatMessage.pick({ senderId: true, seq: true, kind: true, body: true }).nullable(),
  /** The latest change to an escrow between the two. It counts as unread, as a message does. */
  escrowNews: escrowNews.nullable(),
  lastMessageAt: instant.nullable(),
  /** By member id. */
  unread: z.record(z.string(), z.number()),
});
export type Conversation = z.output<typeof conversation>;

const sendBasics = z.object({
  type: z.literal('send'),
  conversationId: id,
  /** Chosen by the sender and kept on every retry, so that a repeat is stored once. */
  clientId: z.string().regex(/^[\x20-\x7e]{1,100}$/),
  listingId: id.optional(),
});

export const sendFrame = z.discriminatedUnion('kind', [
  sendBasics.extend({ kind: z.literal('text'), body: messageText }),
  sendBasics.extend({ kind: z.literal('image'), body: id }),
]);
export type SendFrame = z.output<typeof sendFrame>;

export type ChatFrame =
  /** Goes to both members after the commit, so for the sender it is the acknowledgement. */
  | { type: 'message'; clientId: string; message: ChatMessage }
  | { type: 'unread'; conversationId: string; count: number };

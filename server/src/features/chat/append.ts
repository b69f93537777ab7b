import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '@marketplace/contract';
import { attachPhotos, Refusal, type Context } from '../../platform';
import { chatPartner } from './access';
import { requireAttachable } from './attachments';
import type { Draft } from './delivery';
import { cannotMessage } from './refusals';
import { storeMessages } from './store';

type NewMessage = Omit<Draft, 'clientId' | 'photo'> & { clientId?: string };

/** Adds one message within the caller's transaction, if any. Both members get its frames after the commit. */
export const appendMessage = (outer: Context, message: NewMessage): Promise<ChatMessage> =>
  outer.transaction(async (ctx) => {
    const { conversationId, senderId, kind, body, listingId, clientId = randomUUID() } = message;
    const partnerId = await chatPartner(ctx, conversationId, senderId);
    if (listingId) await requireAttachable(ctx, listingId, [senderId, partnerId]);
    const ids = kind === 'image' ? [body] : [];
    const [photo] = await attachPhotos(ctx, { ownerId: senderId, ids, field: 'body', private: true });
    const [stored] = await storeMessages(ctx, [{ ...message, clientId, photo }]);
    if (!stored) throw new Refusal(cannotMessage);
    return stored;
  });

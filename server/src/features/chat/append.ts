import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '@marketplace/contract';
import { Refusal, type Context } from '../../platform';
import { chatPartner } from './access';
import { cannotMessage } from './refusals';
import { storeMessages } from './store';

type ServerMessage = Pick<ChatMessage, 'conversationId' | 'senderId' | 'body' | 'listingId' | 'escrowId'> & {
  kind: 'text' | 'paymentRequest';
};

/** Adds a message within the caller's transaction, if any. Both members get its frames after the commit. */
export const appendMessage = (outer: Context, message: ServerMessage): Promise<ChatMessage> =>
  outer.transaction(async (ctx) => {
    await chatPartner(ctx, message.conversationId, message.senderId);
    const [stored] = await storeMessages(ctx, [{ ...message, clientId: randomUUID() }]);
    if (!stored) throw new Refusal(cannotMessage);
    return stored;
  });

import type { ChatFrame } from '@marketplace/contract';
import { sendFramesHere, type Context, type Delivery } from '../../platform';
import { messagesStored, toStoredMessage } from './store';

/** Sends each stored message, and its recipient's new unread count, to the sockets of this process. */
export function deliverStoredMessages(ctx: Context): void {
  ctx.bus.subscribe(messagesStored, ([drafts, outcome]) => {
    const deliveries: Delivery<ChatFrame>[] = [];
    for (const draft of drafts) {
      const { conversationId, senderId, clientId } = draft;
      const message = toStoredMessage(draft, outcome);
      const counts = outcome.counts?.[conversationId];
      if (!message || !counts) continue;
      const [lowId, lowUnread, highId, highUnread] = counts;
      const [recipientId, count] = senderId === lowId ? [highId, highUnread] : [lowId, lowUnread];
      deliveries.push(
        { to: [senderId, recipientId], frame: { type: 'message', clientId, message } },
        { to: [recipientId], frame: { type: 'unread', conversationId, count } },
      );
    }
    sendFramesHere(ctx, deliveries);
  });
}

import type { Feature } from '../../platform';
import { eraseMessagesOf } from './purge';
import { routes } from './routes';
import { handleSend } from './send';
import { SendQueue } from './sendQueue';

export { chatPartner } from './access';
export { appendMessage } from './append';
export { openConversation } from './conversations';

export const chat: Feature = (root) => {
  const queue = new SendQueue(root);
  return {
    routes,
    frames: { send: handleSend(root, queue) },
    on: { memberPurged: (ctx, { memberId }) => eraseMessagesOf(ctx, memberId) },
    close: () => queue.idle(),
  };
};

import { Allowance, type Feature } from '../../platform';
import { deliver, storedElsewhere } from './delivery';
import { exportMessages } from './export';
import { eraseMessagesOf } from './purge';
import { routes } from './routes';
import { handleSend } from './send';
import { SendQueue } from './sendQueue';

export { chatPartner } from './access';
export { appendMessage } from './append';
export { openConversation } from './conversations';
export { postEscrowNews } from './escrowNews';
export { excerptAround, excerptSoFar, keepExcerptPhotos, readExcerpt, type Excerpt } from './excerpts';

export const chat: Feature = (root) => {
  root.bus.subscribe(storedElsewhere, (batch) => void deliver(root, ...batch));
  // With two, the database commits for one while this process delivers for the other.
  const [even, odd] = [new SendQueue(root), new SendQueue(root)];
  const queueFor = (conversationId: string) => (conversationId.charCodeAt(0) % 2 === 0 ? even : odd);
  return {
    routes,
    frames: { send: handleSend(root, new Allowance(root, 'messages'), queueFor) },
    on: {
      memberExported: exportMessages,
      memberPurged: (ctx, { memberId }) => eraseMessagesOf(ctx, memberId),
    },
    close: async () => void (await Promise.all([even.idle(), odd.idle()])),
  };
};

import { readPhoto, type Route } from '../../platform';
import { listConversations, openConversation, readConversation } from './conversations';
import { listMessages, photoIdIn } from './history';
import { countUnread, markRead } from './unread';

export function routes(route: Route): void {
  route('openConversation', ({ ctx, viewer, body }) =>
    openConversation(ctx, { memberId: viewer.id, partnerId: body.memberId, listingId: body.listingId }),
  );
  route('listConversations', ({ ctx, viewer, query }) => listConversations(ctx, viewer.id, query));
  route('countUnread', ({ ctx, viewer }) => countUnread(ctx, viewer.id));
  route('getConversation', ({ ctx, viewer, params }) => readConversation(ctx, params.id, viewer.id));
  route('listMessages', ({ ctx, viewer, params, query }) => listMessages(ctx, params.id, viewer.id, query));
  route(
    'markConversationRead',
    ({ ctx, viewer, params, body }) => markRead(ctx, params.id, viewer.id, body.upTo),
    { ignoresKey: true },
  );
  route('getMessagePhoto', async ({ ctx, viewer, params }) =>
    readPhoto(ctx, await photoIdIn(ctx, params.id, params.seq, viewer.id), params.size),
  );
}

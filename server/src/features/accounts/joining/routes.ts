import type { Route } from '../../../platform';
import { readCommunity, saveCommunity } from '../community/settings';
import { readMe } from '../members';
import {
  applyAgain,
  approveApplication,
  countWaiting,
  listApplications,
  refuseApplication,
} from './applications';
import {
  acceptInvite,
  checkInvite,
  createInvite,
  drawInviteQr,
  listInvited,
  listInvites,
  readInvite,
  revokeInvite,
} from './invites';

export function joiningRoutes(route: Route): void {
  route('getCommunity', ({ ctx, language }) => readCommunity(ctx, language));
  route('getCommunitySettings', async ({ ctx, language }) => ({
    ...(await readCommunity(ctx, language)),
    waiting: await countWaiting(ctx),
  }));
  route('updateCommunity', async ({ ctx, viewer, body, language }) => {
    await saveCommunity(ctx, viewer.id, body, language);
    return readCommunity(ctx, language);
  });

  route('applyAgain', async ({ ctx, viewer }) => {
    await applyAgain(ctx, viewer.id);
    return readMe(ctx, viewer.id);
  });
  route('listApplications', ({ ctx, query }) => listApplications(ctx, query));
  route('approveApplication', ({ ctx, params }) => approveApplication(ctx, params.id));
  route('refuseApplication', ({ ctx, viewer, params, body }) =>
    refuseApplication(ctx, params.id, { ...body, adminId: viewer.id }),
  );

  route('createInvite', ({ ctx, viewer, body }) => createInvite(ctx, viewer.id, body));
  route('listInvites', ({ ctx, query }) => listInvites(ctx, query));
  route('getInvite', ({ ctx, params }) => readInvite(ctx, params.id));
  route('listInvited', ({ ctx, params, query }) => listInvited(ctx, params.id, query));
  route('revokeInvite', ({ ctx, params }) => revokeInvite(ctx, params.id));
  route('checkInvite', async ({ ctx, params }) => ({ state: await checkInvite(ctx, params.code) }));
  route(
    'getInviteQr',
    ({ ctx, params, request }) =>
      drawInviteQr(ctx, ctx.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`, params.code),
    { perMinute: 120 },
  );
  route('acceptInvite', async ({ ctx, viewer, body }) => {
    await acceptInvite(ctx, viewer.id, body.code);
    return readMe(ctx, viewer.id);
  });
}

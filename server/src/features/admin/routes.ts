import type { Route } from '../../platform';
import { lockUnpurged, readMe } from '../accounts';
import { resolveReport } from './decisions';
import { listDeletionRequests, purgeNow, requestDeletion, withdrawDeletion } from './deletion';
import { listAdminLog } from './log';
import { listMembers, removeFromProfile, setStanding, toManagedMember } from './members';
import { listNotices, markNoticesRead } from './notices';
import { countQueues } from './queues';
import { createReport } from './reports';
import { listReports, readReport } from './reportViews';
import { readWordFilter, saveWordFilter } from './screening';

export function routes(route: Route): void {
  route('createReport', ({ ctx, viewer, body }) => createReport(ctx, viewer.id, body), { perMinute: 30 });
  route('listNotices', ({ ctx, viewer, query }) => listNotices(ctx, viewer.id, query));
  route('markNoticesRead', ({ ctx, viewer, body }) => markNoticesRead(ctx, viewer.id, body.upTo));
  route('requestDeletion', async ({ ctx, viewer }) => {
    await requestDeletion(ctx, viewer.id);
    return readMe(ctx, viewer.id);
  });
  route('withdrawDeletion', async ({ ctx, viewer }) => {
    await withdrawDeletion(ctx, viewer.id);
    return readMe(ctx, viewer.id);
  });

  route('getQueueCounts', ({ ctx }) => countQueues(ctx));
  route('listOpenReports', ({ ctx, query }) => listReports(ctx, query));
  route('getReport', ({ ctx, params }) => readReport(ctx, params.id));
  route('resolveReport', ({ ctx, viewer, params, body }) => resolveReport(ctx, viewer.id, params.id, body));
  route('getWordFilter', ({ ctx }) => readWordFilter(ctx));
  route('updateWordFilter', ({ ctx, body }) => saveWordFilter(ctx, body));
  route('listManagedMembers', ({ ctx, query }) => listMembers(ctx, query));
  route(
    'updateMemberStanding',
    ({ ctx, viewer, params, body }) => setStanding(ctx, params.id, body, viewer.id),
    {
      again: async ({ ctx, params }) => toManagedMember(await lockUnpurged(ctx, params.id)),
    },
  );
  route('removeFromProfile', ({ ctx, viewer, params, body }) =>
    removeFromProfile(ctx, params.id, body.outcome, { reason: body.reason, adminId: viewer.id }),
  );
  route('requestDeletionFor', ({ ctx, params }) => requestDeletion(ctx, params.id));
  route('listDeletionRequests', ({ ctx, query }) => listDeletionRequests(ctx, query));
  route('purgeMemberNow', ({ ctx, params }) => purgeNow(ctx, params.id));
  route('listAdminLog', ({ ctx, query }) => listAdminLog(ctx, query));
}

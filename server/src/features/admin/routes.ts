import type { Route } from '../../platform';
import { lockUnpurged, readMe } from '../accounts';
import { listDeletionRequests, purgeNow, requestDeletion, withdrawDeletion } from './deletion';
import { listAdminLog } from './log';
import { listMembers, setStanding, toManagedMember } from './members';
import { createReport, listOpenReports, resolveReport } from './reports';

export function routes(route: Route): void {
  route('createReport', ({ ctx, viewer, body }) => createReport(ctx, viewer.id, body), { perMinute: 30 });
  route('requestDeletion', async ({ ctx, viewer }) => {
    await requestDeletion(ctx, viewer.id);
    return readMe(ctx, viewer.id);
  });
  route('withdrawDeletion', async ({ ctx, viewer }) => {
    await withdrawDeletion(ctx, viewer.id);
    return readMe(ctx, viewer.id);
  });

  route('listOpenReports', ({ ctx, query }) => listOpenReports(ctx, query));
  route('resolveReport', ({ ctx, viewer, params, body }) =>
    resolveReport(ctx, viewer.id, params.id, body.outcome),
  );
  route('listManagedMembers', ({ ctx, query }) => listMembers(ctx, query));
  route('updateMemberStanding', ({ ctx, params, body }) => setStanding(ctx, params.id, body), {
    again: async ({ ctx, params }) => toManagedMember(await lockUnpurged(ctx, params.id)),
  });
  route('requestDeletionFor', ({ ctx, params }) => requestDeletion(ctx, params.id));
  route('listDeletionRequests', ({ ctx, query }) => listDeletionRequests(ctx, query));
  route('purgeMemberNow', ({ ctx, params }) => purgeNow(ctx, params.id));
  route('listAdminLog', ({ ctx, query }) => listAdminLog(ctx, query));
}

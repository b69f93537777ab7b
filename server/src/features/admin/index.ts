import type { Feature } from '../../platform';
import { exportReports } from './export';
import { purgeSweep } from './deletion';
import { serveDeletionPage } from './deletionPage';
import { addNotice, exportNotices, forgetNotices } from './notices';
import { forgetReports } from './reports';
import { routes } from './routes';
import { applyWordFilter } from './screening';

export { setStanding } from './members';
export { createReport } from './reports';

export const admin: Feature = (ctx) => ({
  routes,
  plugin: (app) => serveDeletionPage(app, ctx),
  sweeps: [purgeSweep],
  on: {
    profileSaved: (inner, { memberId }) =>
      applyWordFilter(inner, { targetType: 'member', targetId: memberId }),
    listingSaved: (inner, { listingId }) =>
      applyWordFilter(inner, { targetType: 'listing', targetId: listingId }),
    adRequestAnswered: (inner, { memberId, text, approved, ...why }) =>
      addNotice(inner, memberId, { kind: approved ? 'adApproved' : 'adDeclined', title: text, ...why }),
    async memberExported(inner, event) {
      await exportReports(inner, event);
      await exportNotices(inner, event);
    },
    async memberPurged(inner, { memberId }) {
      await forgetReports(inner, memberId);
      await forgetNotices(inner, memberId);
    },
  },
});

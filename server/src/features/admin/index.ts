import type { Feature } from '../../platform';
import { exportReports } from './export';
import { purgeSweep } from './deletion';
import { serveDeletionPage } from './deletionPage';
import { forgetReports } from './reports';
import { routes } from './routes';

export { setStanding } from './members';
export { createReport } from './reports';

export const admin: Feature = (ctx) => ({
  routes,
  plugin: (app) => serveDeletionPage(app, ctx),
  sweeps: [purgeSweep],
  on: { memberExported: exportReports, memberPurged: forgetReports },
});

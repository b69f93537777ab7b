import type { Feature } from '../../platform';
import { purgeSweep } from './deletion';
import { serveDeletionPage } from './deletionPage';
import { forgetReports } from './reports';
import { routes } from './routes';

export { setStanding } from './members';
export { createReport } from './reports';

export const admin: Feature = ({ config }) => ({
  routes,
  plugin: (app) => serveDeletionPage(app, config),
  sweeps: [purgeSweep],
  on: { memberPurged: forgetReports },
});

import type { Feature } from '../../platform';
import { gazetteer } from './cities/gazetteer';
import { appLinkFiles, legalPages } from './pages';
import { purgeAccount } from './profile';
import { profileRoutes } from './routes';
import { expiredSessionsSweep } from './sessions';
import { expiredNoncesSweep } from './signIn/nonces';
import { signInRoutes } from './signIn/routes';
import { placeMigratedMembers } from './unplaced';

export { mayTalk, notBlocked } from './blocks';
export {
  changeMember,
  enrolMember,
  lockMember,
  lockMembers,
  lockUnpurged,
  purgeMember,
  savePointTotal,
} from './changes';
export { findCity, searchCities } from './cities/gazetteer';
export { geoOf, readMe, summaryColumns, toSummary } from './members';
export { photoOwnerIsVisible } from './photoOwner';
export { saveProfile } from './profile';
export { matchesMember, searchTextOf } from './search';
export { endSessionsOf, lookUpSession, whySessionEnded } from './sessions';
export { memberColumn, users, type User } from './tables';

export const accounts: Feature = (ctx) => {
  // Read now, so that a missing file stops the start and not a member's first search.
  gazetteer();
  return {
    routes(route) {
      signInRoutes(route, ctx);
      profileRoutes(route);
    },
    plugin(app) {
      legalPages(app, ctx.config);
      appLinkFiles(app, ctx.config);
    },
    start: () => placeMigratedMembers(ctx),
    sweeps: [expiredSessionsSweep, expiredNoncesSweep],
    on: { memberPurged: purgeAccount },
  };
};

import type { Feature } from '../../platform';
import { gazetteer } from './cities/gazetteer';
import { appLinkFiles } from './appLinks';
import { iconAndManifest } from './community/icon';
import { legalPages } from './community/legalPages';
import { exportAccount } from './export';
import { joiningRoutes } from './joining/routes';
import { purgeAccount } from './profile';
import { profileRoutes } from './routes';
import { indexMigratedMembers } from './search';
import { expiredSessionsSweep } from './sessions';
import { expiredNoncesSweep } from './signIn/nonces';
import { signInRoutes } from './signIn/routes';
import { placeMigratedMembers } from './unplaced';

export { mayTalk, notBlocked, seenByAdmins } from './blocks';
export {
  changeMember,
  countCompletedSale,
  enrolMember,
  lockMember,
  lockMembers,
  lockUnpurged,
  purgeMember,
  savePointTotal,
} from './changes';
export { findCity, timeZoneOfCity } from './cities/gazetteer';
export { counterpartColumns, toCounterpart } from './counterpart';
export { searchCities } from './cities/search';
export { businessOf, geoOf, photoOwnerIsVisible, readMe, summaryColumns, toSummary } from './members';
export { describeAppPage } from './community/appPage';
export { readCommunity, saveCommunity } from './community/settings';
export { countWaiting } from './joining/applications';
export { acceptInvite, createInvite } from './joining/invites';
export { saveProfile } from './profile';
export { searchMembers, wordsOfProfile } from './search';
export { endSessionsOf, lookUpSession, whySessionEnded } from './sessions';
export { invites, memberColumn, sessions, users, type User } from './tables';

export const accounts: Feature = (ctx) => {
  // Read now, so that a missing file stops the start and not a member's first search.
  gazetteer();
  return {
    routes(route) {
      signInRoutes(route, ctx);
      profileRoutes(route);
      joiningRoutes(route);
    },
    plugin(app) {
      legalPages(app, ctx);
      iconAndManifest(app, ctx);
      appLinkFiles(app, ctx.config);
    },
    async start() {
      await placeMigratedMembers(ctx);
      await indexMigratedMembers(ctx);
    },
    sweeps: [expiredSessionsSweep, expiredNoncesSweep],
    on: { memberExported: exportAccount, memberPurged: purgeAccount },
  };
};

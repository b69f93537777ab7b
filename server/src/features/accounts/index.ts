import type { Feature } from '../../platform';
import { routes } from './routes';

export { isBlocked, notBlocked } from './blocks';
export { geoOf, readMe, summaryColumns, toSummary } from './members';
export { saveProfile } from './profile';
export { endSessionsOf, lookUpSession } from './sessions';
export { blocks, memberColumn, users, type User } from './tables';

export const accounts: Feature = () => ({ routes });

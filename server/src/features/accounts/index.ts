import type { Feature } from '../../platform';
import { routes } from './routes';

export { notBlocked } from './blocks';
export { geoOf, readMe, summaryColumns, toSummary } from './members';
export { saveProfile } from './profile';
export { lookUpSession } from './sessions';
export { blocks, memberColumn, users, type User } from './tables';

export const accounts: Feature = () => ({ routes });

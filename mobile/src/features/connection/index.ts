export { ConnectionRecovery } from './ConnectionRecovery';
export { watchConnection } from './watchConnection';

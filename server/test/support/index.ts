export { DAY, HOUR, MINUTE, SECOND } from '../../src/platform/clock';
export { picture } from './client';
export { createStorage, onPostgres, START, startServer, useServer } from './server';
export { createScene, fund, paramsIn } from './scene';

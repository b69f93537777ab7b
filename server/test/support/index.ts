export { DAY, HOUR, MINUTE } from '../../src/platform/clock';
export { picture } from './client';
export { createStorage, onPostgres, startServer, useServer } from './server';
export { createScene, fund, paramsIn } from './scene';

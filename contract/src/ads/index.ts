export * from './endpoints';
export * from './schedule';
export * from './serving';

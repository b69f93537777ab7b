export * from './endpoints';
export * from './points';

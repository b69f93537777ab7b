export * from './endpoints';
export * from './process';

export * from './endpoints';
export * from './process';
export * from './statements';

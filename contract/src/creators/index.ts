export * from './endpoints';
export * from './programme';

export * from './endpoints';
export * from './members';
export * from './reports';

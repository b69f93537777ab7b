export * from './endpoints';
export * from './profile';

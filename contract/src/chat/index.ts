export * from './endpoints';
export * from './messages';

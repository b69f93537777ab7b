export * from './endpoints';
export * from './members';
export * from './notices';
export * from './reports';
export * from './words';

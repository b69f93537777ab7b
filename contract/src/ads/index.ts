export * from './campaign';
export * from './delivery';
export * from './endpoints';
export * from './link';
export * from './reports';
export * from './schedule';
export * from './serving';
export * from './timeZones';

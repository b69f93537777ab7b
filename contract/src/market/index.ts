export * from './categories';
export * from './endpoints';
export * from './filters';
export * from './listing';

export * from './endpoints';
export * from './profile';
export * from './starterTags';

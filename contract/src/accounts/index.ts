export * from './endpoints';
export * from './joining';
export * from './profile';
export * from './starterTags';

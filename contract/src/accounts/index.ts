export * from './badges';
export * from './community';
export * from './communityEndpoints';
export * from './contacts';
export * from './endpoints';
export * from './joining';
export * from './profile';
export * from './starterTags';

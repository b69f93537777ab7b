import { accountEndpoints, joiningEndpoints } from './accounts';
import { adminEndpoints } from './admin';
import { adEndpoints } from './ads';
import { chatEndpoints } from './chat';
import { communityEndpoints } from './community';
import { photoEndpoints, pushEndpoints, systemEndpoints } from './core';
import { creatorEndpoints } from './creators';
import { discoverEndpoints } from './discover';
import { escrowEndpoints } from './escrow';
import { marketEndpoints } from './market';

export * from './accounts';
export * from './admin';
export * from './ads';
export * from './chat';
export * from './community';
export * from './core';
export * from './creators';
export * from './discover';
export * from './escrow';
export * from './market';

/** The whole REST API. The server's routes, the app's calls and OpenAPI are all made from this table. */
export const endpoints = {
  ...systemEndpoints,
  ...photoEndpoints,
  ...pushEndpoints,
  ...accountEndpoints,
  ...joiningEndpoints,
  ...discoverEndpoints,
  ...marketEndpoints,
  ...adEndpoints,
  ...chatEndpoints,
  ...escrowEndpoints,
  ...communityEndpoints,
  ...creatorEndpoints,
  ...adminEndpoints,
};
export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

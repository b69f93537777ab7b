import type { Adapters } from '../adapters';
import type { Feature, PhotoRules } from '../platform';
import { accounts, photoOwnerIsVisible } from './accounts';
import { admin } from './admin';
import { ads, photoUsesInStoppedAds } from './ads';
import { chat } from './chat';
import { community } from './community';
import { creators } from './creators';
import { discover } from './discover';
import { escrow } from './escrow';
import { market, photoIsInListingPaidBy, photoUsesInPausedListings } from './market';
import { push } from './push';

/** A feature imports only those before it, and hears of their events through `on`. */
export const featuresWith = (adapters: Adapters): Feature[] => [
  accounts,
  push(adapters.push),
  community,
  discover,
  creators,
  market(adapters.billing),
  chat,
  escrow(adapters.payment),
  ads,
  admin,
];

export const photoRules: PhotoRules = {
  ownerIsVisible: photoOwnerIsVisible,
  hiddenUses: (now) => [photoUsesInPausedListings, photoUsesInStoppedAds(now)],
  isShownTo: photoIsInListingPaidBy,
};

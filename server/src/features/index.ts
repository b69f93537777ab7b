import type { Feature } from '../platform';
import { accounts } from './accounts';
import { admin } from './admin';
import { ads } from './ads';
import { chat } from './chat';
import { community } from './community';
import { creators } from './creators';
import { discover } from './discover';
import { escrow } from './escrow';
import { market } from './market';

/** A feature imports only those before it, and hears of their events through `on`. */
export const features: Feature[] = [
  accounts,
  community,
  discover,
  creators,
  market,
  chat,
  escrow,
  ads,
  admin,
];

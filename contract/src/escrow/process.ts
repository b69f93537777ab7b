import type { ListingStatus } from '../market';

export const ESCROW_STATES = [
  'requested',
  'funded',
  'delivered',
  'released',
  'disputed',
  'refunded',
  'cancelled',
  'expired',
] as const;
export type EscrowState = (typeof ESCROW_STATES)[number];

/** `system` acts for a block or a hidden account; `clock` acts when a deadline passes. */
export const ESCROW_ACTORS = ['buyer', 'seller', 'admin', 'provider', 'system', 'clock'] as const;
export type EscrowActor = (typeof ESCROW_ACTORS)[number];
export type EscrowParty = Extract<EscrowActor, 'buyer' | 'seller'>;

export type PartyAction = 'pay' | 'deliver' | 'release' | 'dispute' | 'cancel';
export type EscrowAction = PartyAction | 'fund' | 'refund' | 'expire';

export type EscrowStep = { state: EscrowState; next: EscrowState } & (
  | { action: PartyAction; actor: EscrowParty }
  | { action: EscrowAction; actor: 'admin' | 'provider' | 'system' }
  | { action: EscrowAction; actor: 'clock'; afterHours: number }
);

/** The whole process. The server allows nothing else, and the app offers a party's rows in this order. */
export const ESCROW_PROCESS: readonly EscrowStep[] = [
  // Paying only starts a payment. The provider's confirmation is what funds the escrow.
  { state: 'requested', action: 'pay', actor: 'buyer', next: 'requested' },
  { state: 'requested', action: 'fund', actor: 'provider', next: 'funded' },
  { state: 'requested', action: 'cancel', actor: 'buyer', next: 'cancelled' },
  { state: 'requested', action: 'cancel', actor: 'seller', next: 'cancelled' },
  { state: 'requested', action: 'cancel', actor: 'system', next: 'cancelled' },
  { state: 'requested', action: 'expire', actor: 'clock', next: 'expired', afterHours: 72 },
  { state: 'funded', action: 'deliver', actor: 'seller', next: 'delivered' },
  { state: 'funded', action: 'cancel', actor: 'seller', next: 'refunded' },
  { state: 'funded', action: 'dispute', actor: 'buyer', next: 'disputed' },
  { state: 'delivered', action: 'release', actor: 'buyer', next: 'released' },
  { state: 'delivered', action: 'dispute', actor: 'buyer', next: 'disputed' },
  // Takes the place of the next row while the buyer is suspended, since they cannot dispute.
  { state: 'delivered', action: 'dispute', actor: 'system', next: 'disputed' },
  { state: 'delivered', action: 'release', actor: 'clock', next: 'released', afterHours: 7 * 24 },
  { state: 'disputed', action: 'release', actor: 'admin', next: 'released' },
  { state: 'disputed', action: 'refund', actor: 'admin', next: 'refunded' },
];

/** The states in which the buyer's money is held. */
export const HOLDING_STATES = ['funded', 'delivered', 'disputed'] as const satisfies EscrowState[];

export const findEscrowStep = (state: EscrowState, action: EscrowAction, actor: EscrowActor) =>
  ESCROW_PROCESS.find((step) => step.state === state && step.action === action && step.actor === actor);

/** What happens by itself if nobody acts in this state. */
export const timedEscrowStep = (state: EscrowState) =>
  ESCROW_PROCESS.filter((step) => step.actor === 'clock').find((step) => step.state === state);

export const partyActions = (state: EscrowState, party: EscrowParty): PartyAction[] =>
  ESCROW_PROCESS.flatMap((step) => (step.state === state && step.actor === party ? step.action : []));

export function partyOf(
  escrow: { buyerId: string; sellerId: string },
  memberId: string,
): EscrowParty | undefined {
  if (escrow.buyerId === memberId) return 'buyer';
  return escrow.sellerId === memberId ? 'seller' : undefined;
}

/** A paused listing counts, since a seller may pause it to keep it for one buyer. */
export const isForSale = (status: ListingStatus) => status === 'active' || status === 'paused';

export const FEE_PERCENT = 3;

/** In minor units, rounded down. */
export const escrowFee = (amount: number) => Math.floor((amount * FEE_PERCENT) / 100);

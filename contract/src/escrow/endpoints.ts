import { z } from 'zod';
import { counterpart } from '../accounts';
import {
  chatCopy,
  currencyCode,
  endpoint,
  id,
  idParams,
  instant,
  listingCopy,
  pageOf,
  pageQuery,
  typedText,
} from '../core';
import { ESCROW_ACTORS, ESCROW_STATES, type EscrowState } from './process';
import { disputeStatement, newStatement } from './statements';

export const ESCROW_DESCRIPTION = { max: 500 };
export const DISPUTE_TEXT = { min: 1, max: 1000, multiline: true };
export const RESOLUTION_NOTE = { ...DISPUTE_TEXT, min: 0 };

const escrowEvent = z.object({ state: z.enum(ESCROW_STATES), at: instant, by: z.enum(ESCROW_ACTORS) });
export type EscrowEvent = z.output<typeof escrowEvent>;

/** Amounts are in minor units of `currency`. Typed text is empty once its author is deleted. */
export const escrow = z.object({
  id,
  conversationId: id,
  listingId: id,
  buyerId: id,
  sellerId: id,
  buyer: counterpart,
  seller: counterpart,
  title: z.string(),
  description: z.string(),
  amount: z.number(),
  fee: z.number(),
  payout: z.number(),
  currency: z.string(),
  state: z.enum(ESCROW_STATES),
  providerRef: z.string().nullable(),
  /** Payments that came too late or a second time, which go back to the buyer. */
  refundOwed: z.number(),
  /** When the state changes by itself if nobody acts. */
  deadline: instant.nullable(),
  deliveredAt: instant.nullable(),
  disputeReason: z.string(),
  resolutionNote: z.string(),
  reference: z.string(),
  /** Oldest first. Left out of lists, and of an escrow that was never disputed. */
  statements: z.array(disputeStatement).optional(),
  events: z.array(escrowEvent),
  createdAt: instant,
});
export type Escrow = z.output<typeof escrow>;

const dispute = escrow.extend({
  /** The listing when payment was requested, and the chat up to the dispute. Null where none was kept. */
  copy: z.object({ listing: listingCopy.nullable(), chat: chatCopy.nullable() }),
});
export type Dispute = z.output<typeof dispute>;

export const paymentRequest = z.object({
  conversationId: id,
  listingId: id,
  amount: z.int().describe("100 to 10,000,000 minor units of the listing's currency"),
  currency: currencyCode.optional().describe("If given, it must still be the listing's currency"),
  description: typedText(ESCROW_DESCRIPTION).default(''),
});
export type PaymentRequest = z.output<typeof paymentRequest>;

const paymentResult = z.enum(['paid', 'abandoned', 'refused']);
export type PaymentResult = z.output<typeof paymentResult>;

const disputeResolution = z.object({
  outcome: z.enum(['released', 'refunded']),
  note: typedText(RESOLUTION_NOTE).default(''),
});
export type DisputeResolution = z.output<typeof disputeResolution>;

/** Sent to both parties whenever an escrow changes. */
export interface EscrowStateFrame {
  type: 'escrowState';
  escrowId: string;
  conversationId: string;
  state: EscrowState;
}

const action = { method: 'POST', changes: ['escrows'], params: idParams, response: escrow } as const;

export const escrowEndpoints = {
  requestPayment: endpoint({
    method: 'POST',
    path: '/escrows',
    summary: "Ask the other member of a conversation to pay for one of the caller's listings",
    changes: ['escrows'],
    access: 'member',
    creates: true,
    body: paymentRequest,
    response: escrow,
  }),
  countOtherBuyers: endpoint({
    method: 'GET',
    path: '/listings/:id/other-buyers',
    summary: "How many members outside a conversation have paid for the caller's product. A service has none",
    reads: ['escrows'],
    params: idParams,
    query: z.object({ conversationId: id.optional() }),
    response: z.object({ count: z.number() }),
  }),
  listEscrows: endpoint({
    method: 'GET',
    path: '/escrows',
    summary: "The caller's purchases and sales, newest first",
    reads: ['escrows'],
    query: pageQuery,
    response: pageOf(escrow),
  }),
  getEscrow: endpoint({
    method: 'GET',
    path: '/escrows/:id',
    summary: "One of the caller's escrows",
    reads: ['escrows'],
    params: idParams,
    response: escrow,
  }),
  payEscrow: endpoint({
    ...action,
    path: '/escrows/:id/pay',
    summary: 'Start a payment; the escrow stays requested until the provider confirms it',
    access: 'member',
    body: z.object({ simulate: paymentResult.optional().describe('How a payment in local mode ends') }),
    response: escrow.extend({ result: paymentResult }),
  }),
  deliverEscrow: endpoint({ ...action, path: '/escrows/:id/deliver', summary: 'Mark delivered' }),
  releaseEscrow: endpoint({
    ...action,
    path: '/escrows/:id/release',
    summary: 'Confirm receipt and release the money to the seller',
    changes: ['escrows', 'points'],
  }),
  disputeEscrow: endpoint({
    ...action,
    path: '/escrows/:id/dispute',
    summary: 'Hold the money until an admin decides',
    body: z.object({ reason: typedText(DISPUTE_TEXT) }),
  }),
  cancelEscrow: endpoint({
    ...action,
    path: '/escrows/:id/cancel',
    summary: 'Cancel a request or, as the seller, refund a funded escrow',
  }),
  addStatement: endpoint({
    ...action,
    path: '/escrows/:id/statements',
    summary: 'Add a statement to an open dispute, for the other party and the admins to read',
    creates: true,
    body: newStatement,
  }),
  listDisputes: endpoint({
    method: 'GET',
    path: '/admin/disputes',
    summary: 'Open disputes, longest waiting first',
    reads: ['escrows'],
    query: pageQuery,
    response: pageOf(escrow),
  }),
  getDispute: endpoint({
    method: 'GET',
    path: '/admin/disputes/:id',
    summary: 'An open or decided dispute, with its statements and its copies of the listing and the chat',
    reads: ['escrows'],
    params: idParams,
    response: dispute,
  }),
  resolveDispute: endpoint({
    ...action,
    path: '/admin/escrows/:id/resolve',
    summary: 'Decide a dispute between other members',
    changes: ['escrows', 'points'],
    body: disputeResolution,
  }),
};

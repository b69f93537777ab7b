import type { Geo } from '@marketplace/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Route } from './http/route';
import type { FrameHandler } from './realtime/socket';
import type { Sweep } from './sweeps';

type Listener<Event> = (ctx: Context, event: Event) => Promise<void>;

/** Events that let a feature tell those built on it, without importing them. */
export interface Lifecycle {
  profileSaved: Listener<{ memberId: string; complete: boolean; geo: Geo | null; moved: boolean }>;
  memberBlocked: Listener<{ blockerId: string; blockedId: string }>;
  /** The member's row is locked. A listener refuses the request by throwing. */
  deletionRequested: Listener<{ memberId: string }>;
  /** Hidden by a deletion request or a suspension, or back from one. */
  visibilityChanged: Listener<{ memberId: string; visible: boolean }>;
  /** Each feature removes everything that the member typed or uploaded. */
  memberPurged: Listener<{ memberId: string }>;
}

export interface FeatureParts {
  routes?: (route: Route) => void;
  /** For the few addresses outside the contract: pages, well-known files, webhooks. */
  plugin?: (app: FastifyInstance) => Promise<void> | void;
  /** Handlers of socket frames, by `type`. */
  frames?: Record<string, FrameHandler>;
  sweeps?: Sweep[];
  on?: Partial<Lifecycle>;
  /** Finishes work in hand. Called after the last request and before the database closes. */
  close?: () => Promise<void> | void;
}

/** Called once per server, so a feature keeps its in-memory state in this closure. */
export type Feature = (ctx: Context) => FeatureParts | Promise<FeatureParts>;

import type { FastifyInstance } from 'fastify';
import type { Context, Listeners } from './context';
import type { Route } from './http/route';
import type { FrameHandler } from './realtime/socket';
import type { Sweep } from './sweeps';

/** A feature's part of a member's data archive. */
export type ExportPart = NonNullable<Listeners['memberExported']>;

export interface FeatureParts {
  routes?: (route: Route) => void;
  /** For the few addresses outside the contract: pages, well-known files, webhooks. */
  plugin?: (app: FastifyInstance) => Promise<void> | void;
  /** Handlers of socket frames, by `type`. */
  frames?: Record<string, FrameHandler>;
  /** Runs once every feature is listening for events, and before the first request. */
  start?: () => Promise<void>;
  sweeps?: Sweep[];
  on?: Listeners;
  /** Finishes work in hand. Called after the last request and before the database closes. */
  close?: () => Promise<void> | void;
}

/** Called once per server, so a feature keeps its in-memory state in this closure. */
export type Feature = (ctx: Context) => FeatureParts | Promise<FeatureParts>;

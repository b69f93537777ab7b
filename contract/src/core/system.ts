import { z } from 'zod';
import { endpoint, instant } from './endpoint';
import { TOPICS } from './topics';

/** The page that Google sends a browser back to. */
export const OAUTH_RETURN_PATH = '/oauthredirect';

const serverInfo = z.object({
  /** In `local`, sign-in has a stand-in, and payment, promotion and push are simulated. */
  mode: z.enum(['local', 'production']),
  demoCommunity: z.boolean(),
  /** Whether a request can be paid. In production that takes an adapter. */
  payments: z.boolean(),
  /** Whether a promotion can be bought. In production that takes an adapter too. */
  billing: z.boolean(),
  /** The server's clock, which local mode can move. */
  now: instant,
  publicUrl: z.string().nullable(),
  contact: z.string().nullable(),
  /** The phone app's Android package and iOS bundle. */
  appId: z.string(),
  google: z.object({
    issuer: z.string(),
    webClientId: z.string().nullable(),
    iosClientId: z.string().nullable(),
  }),
});
export type ServerInfo = z.output<typeof serverInfo>;

const TEN_YEARS_MS = 10 * 366 * 24 * 60 * 60 * 1000;

export const systemEndpoints = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: '204 when the database answers and photos can be stored',
    reads: [],
    access: 'public',
  }),
  getServerInfo: endpoint({
    method: 'GET',
    path: '/info',
    summary: 'What the app must know before sign-in',
    reads: [],
    access: 'public',
    response: serverInfo,
  }),
  settleAttempt: endpoint({
    method: 'POST',
    path: '/attempts/settle',
    access: 'account',
    summary: 'Whether a change was made with this Idempotency-Key. If not, none will be',
    changes: [],
    body: z.object({ key: z.string().max(1000) }),
    response: z.object({ done: z.boolean() }),
  }),
  advanceClock: endpoint({
    method: 'POST',
    path: '/local/clock',
    summary: 'Move the clock forward and run what falls due',
    changes: TOPICS,
    access: 'admin',
    localOnly: true,
    body: z.object({ advanceMs: z.number().int().min(0).max(TEN_YEARS_MS) }),
    response: z.object({ now: instant }),
  }),
};

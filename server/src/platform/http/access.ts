import { normalizeIP } from '@fastify/rate-limit';
import { BEARER_SUBPROTOCOL, type Access } from '@marketplace/contract';
import type { FastifyRequest, preParsingHookHandler } from 'fastify';
import { Refusal, refusals, type Reason } from '../refusal';
import type { Viewer } from '../viewers';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
    /** Why the token that it brought no longer works, if there is more to say than that. */
    sessionEnd: Reason | undefined;
  }
}

export function tokenOf({ headers }: FastifyRequest): string | undefined {
  if (headers.authorization) return /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];
  const [scheme, token] = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return scheme === BEARER_SUBPROTOCOL ? token : undefined;
}

/** One IPv6 connection holds a whole /64, which counts as one address. */
export const addressOf = (request: FastifyRequest) => normalizeIP(request.ip);

/** Whom a rate limit counts a request against. */
export const callerOf = (request: FastifyRequest) => request.viewer?.id ?? addressOf(request);

export function accessFault(access: Access, viewer: Viewer | undefined): Reason | undefined {
  if (access === 'public') return undefined;
  if (!viewer) return refusals.signedOut;
  if (access !== 'account' && !viewer.admitted) return refusals.notAdmitted;
  if (access === 'admin' && viewer.role !== 'admin') return refusals.adminsOnly;
  if (access !== 'member' || viewer.visible) return undefined;
  if (viewer.held) return refusals.profileHeld;
  return viewer.setupDone ? refusals.accountInactive : refusals.setupUnfinished;
}

/** Runs before the body is read, so that a stranger's upload costs nothing. */
export const requireAccess =
  (access: Access): preParsingHookHandler =>
  (request, _reply, payload, done) => {
    const fault = accessFault(access, request.viewer);
    done(fault ? new Refusal(request.sessionEnd ?? fault) : null, payload);
  };

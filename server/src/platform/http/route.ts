import type { Readable } from 'node:stream';
import {
  API_PREFIX,
  endpoints,
  IDEMPOTENCY_HEADER,
  NEAR_HEADER,
  nearHeader,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type Geo,
  type Language,
  type ParsedRequestOf,
  type ResponseOf,
} from '@marketplace/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { logAdminAction } from '../adminLog';
import { MINUTE } from '../clock';
import type { Context } from '../context';
import { orNotFound } from '../refusal';
import type { Viewer } from '../viewers';
import { addressOf, callerOf, requireAccess } from './access';
import { requestLanguage } from './errors';
import { onlyOnce } from './idempotency';
import { parseInput } from './input';
import { describeEndpoint, successStatus } from './openapi';

interface CallBasics {
  /** Already a transaction for an admin's change, and for a creating call with an Idempotency-Key. */
  ctx: Context;
  /** The rounded position in the X-Near header, or else the member's saved place. */
  near: Geo | null;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Call<E extends Endpoint> = CallBasics &
  ParsedRequestOf<E> & { viewer: E extends { access: 'public' } ? Viewer | undefined : Viewer };

type Answer<E extends Endpoint> = E extends { produces: string }
  ? string | Buffer | Readable
  : E extends { response: z.ZodType }
    ? ResponseOf<E>
    : void;

interface RouteOptions {
  /** A limit of this route's own, per member or else per address, in place of the general one. */
  perMinute?: number;
  /** Counts `perMinute` by address even for a member, since a call that makes members would otherwise have no bound. */
  byAddress?: boolean;
}

/** Serves an endpoint of the contract. Access, input and the answer's shape are checked from its definition. */
export type Route = <Name extends EndpointName>(
  name: Name,
  handler: (call: Call<Endpoints[Name]>) => Promise<Answer<Endpoints[Name]>> | Answer<Endpoints[Name]>,
  options?: RouteOptions,
) => void;

const nearHeaders = z.object({ [NEAR_HEADER]: nearHeader });
const withId = z.object({ id: z.string() });

/** A blank parameter is one not given. As a number it would be read as 0. */
const withoutBlanks = (query: unknown) =>
  Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));

function readCall(endpoint: Endpoint, request: FastifyRequest, reply: FastifyReply) {
  const language = requestLanguage(request);
  const { headers, viewer } = request;
  const params = endpoint.params && orNotFound(endpoint.params.safeParse(request.params).data);
  const query = endpoint.query && parseInput(endpoint.query, withoutBlanks(request.query), language);
  const body = endpoint.body && parseInput(endpoint.body, request.body ?? {}, language);
  const near = headers[NEAR_HEADER]
    ? parseInput(nearHeaders, headers, language)[NEAR_HEADER]
    : (viewer?.geo ?? null);
  return { params, query, body, near, viewer, language, request, reply };
}

export function createRoute(app: FastifyInstance, root: Context): Route {
  return (name, typedHandler, { perMinute, byAddress } = {}) => {
    const endpoint: Endpoint = endpoints[name];
    if (endpoint.localOnly && root.config.mode !== 'local') return;
    const handler = typedHandler as (call: CallBasics) => Promise<unknown>;
    const isAdminChange = endpoint.access === 'admin' && endpoint.method !== 'GET' && !endpoint.localOnly;

    async function run(ctx: Context, call: ReturnType<typeof readCall>) {
      if (!isAdminChange) return handler({ ctx, ...call });
      return ctx.transaction(async (inner) => {
        const answer = await handler({ ctx: inner, ...call });
        const targetId = Object.values(call.params ?? {}).join('/') || withId.safeParse(answer).data?.id;
        await logAdminAction(inner, orNotFound(call.viewer).id, name, targetId ?? null);
        return answer;
      });
    }

    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      schema: describeEndpoint(name, endpoint),
      config: perMinute
        ? {
            rateLimit: { max: perMinute, keyGenerator: byAddress ? addressOf : callerOf, timeWindow: MINUTE },
          }
        : {},
      preParsing: requireAccess(endpoint.access ?? 'session'),
      async handler(request, reply) {
        const call = readCall(endpoint, request, reply);
        const key = endpoint.creates && request.headers[IDEMPOTENCY_HEADER];
        void reply.code(successStatus(endpoint)).header('cache-control', 'no-store');
        const answer = await (typeof key === 'string' && call.viewer
          ? onlyOnce(
              root,
              { memberId: call.viewer.id, key, request: [name, call.params, call.body] },
              (ctx) => run(ctx, call),
            )
          : run(root, call));
        if (endpoint.produces) void reply.type(endpoint.produces);
        return reply.send(endpoint.response || endpoint.produces ? answer : undefined);
      },
    });
  };
}

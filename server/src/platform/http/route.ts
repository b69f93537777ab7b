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
import type { FairShare } from '../database/FairShare';
import { orNotFound, Refusal, refusals } from '../refusal';
import type { Viewer } from '../viewers';
import { addressOf, callerOf, requireAccess } from './access';
import { requestLanguage } from './errors';
import { idOf, onlyOnce } from './idempotency';
import { parseInput, refuseSprawl } from './input';
import { describeEndpoint, successStatus } from './openapi';

interface CallBasics {
  /** Already a transaction for an admin's change, and for a change with an Idempotency-Key. */
  ctx: Context;
  /** The rounded position in the X-Near header, or else the member's saved place. */
  near: Geo | null;
  /** What the route's `begin` recorded. */
  begunId?: string | null;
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

interface RouteOptions<E extends Endpoint> {
  /** A limit of this route's own, per member or else per address, in place of the general one. */
  perMinute?: number;
  /** Counts `perMinute` by address even for a member, since a call that makes members would otherwise have no bound. */
  byAddress?: boolean;
  /** Answers a change that is repeated with its key. By default, the GET with the same `response` does. */
  again?: (call: Call<E>) => Promise<Answer<E>>;
  /**
   * For a change that calls an outside service. Only this part, which records the intent, runs in the key's
   * transaction. The handler follows its commit with `begunId`, and so does every repeat.
   */
  begin?: (call: Call<E>) => Promise<{ id: string }>;
  /** For a change that does no harm if repeated, and is too frequent or too slow to hold a transaction. */
  ignoresKey?: true;
}

/** Serves an endpoint of the contract. Access, input and the answer's shape are checked from its definition. */
export type Route = <Name extends EndpointName>(
  name: Name,
  handler: (call: Call<Endpoints[Name]>) => Promise<Answer<Endpoints[Name]>> | Answer<Endpoints[Name]>,
  options?: RouteOptions<Endpoints[Name]>,
) => void;

const nearHeaders = z.object({ [NEAR_HEADER]: nearHeader });

/** A blank parameter is one not given. As a number it would be read as 0. */
const withoutBlanks = (query: unknown) =>
  Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));

function readCall(endpoint: Endpoint, request: FastifyRequest, reply: FastifyReply) {
  const language = requestLanguage(request);
  const { headers, viewer } = request;
  const params = endpoint.params && orNotFound(endpoint.params.safeParse(request.params).data);
  const query = endpoint.query && parseInput(endpoint.query, withoutBlanks(request.query), language);
  if (endpoint.body) refuseSprawl(request.body);
  const body = endpoint.body && parseInput(endpoint.body, request.body ?? {}, language);
  const near = headers[NEAR_HEADER]
    ? parseInput(nearHeaders, headers, language)[NEAR_HEADER]
    : (viewer?.geo ?? null);
  return { params, query, body, near, viewer, language, request, reply };
}

type Handler = (call: CallBasics & { params?: unknown }) => Promise<unknown>;

export function createRoute(app: FastifyInstance, root: Context, shares: FairShare): Route {
  const readers = new Map<z.ZodType, Handler>();

  /** What a change made or changed, as it stands now. */
  async function readAgain({ response }: Endpoint, call: CallBasics, id: string | null) {
    if (!response) return undefined;
    const read = readers.get(response);
    if (read) return read({ ...call, near: null, params: { id } });
    if (response.safeParse({ id }).success) return { id };
    throw new Refusal(refusals.alreadyDone);
  }

  return (name, typedHandler, { perMinute, byAddress, again, begin, ignoresKey } = {}) => {
    const endpoint: Endpoint = endpoints[name];
    if (endpoint.localOnly && root.config.mode !== 'local') return;
    const handler = typedHandler as Handler;
    const answerAgain = again as Handler | undefined;
    const recordIntent = begin as Handler | undefined;
    const isChange = !endpoint.reads && !endpoint.localOnly;
    const isAdminChange = isChange && endpoint.access === 'admin';
    const takesKey = isChange && endpoint.access !== 'public' && !endpoint.upload && !ignoresKey;
    if (endpoint.method === 'GET' && endpoint.response && !endpoint.query && !readers.has(endpoint.response))
      readers.set(endpoint.response, handler);

    async function run(ctx: Context, call: ReturnType<typeof readCall>) {
      if (!isAdminChange) return handler({ ctx, ...call });
      return ctx.transaction(async (inner) => {
        const answer = await handler({ ctx: inner, ...call });
        const targetId = Object.values(call.params ?? {}).join('/') || idOf(answer);
        await logAdminAction(inner, orNotFound(call.viewer).id, name, targetId, call.body);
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
        const key = takesKey && request.headers[IDEMPOTENCY_HEADER];
        void reply.code(successStatus(endpoint)).header('cache-control', 'no-store');
        const once = (act: Parameters<typeof onlyOnce>[2], repeat: Parameters<typeof onlyOnce>[3]) =>
          typeof key === 'string' && call.viewer
            ? onlyOnce(
                root,
                { memberId: call.viewer.id, key, request: [name, call.params, call.body] },
                act,
                repeat,
              )
            : act(root);
        async function respond() {
          if (!recordIntent) {
            return once(
              (ctx) => run(ctx, call),
              (ctx, id) => answerAgain?.({ ctx, ...call }) ?? readAgain(endpoint, { ctx, ...call }, id),
            );
          }
          const begun = await once(
            (ctx) => recordIntent({ ctx, ...call }),
            (_, id) => Promise.resolve({ id }),
          );
          return handler({ ctx: root, ...call, begunId: idOf(begun) });
        }
        // An upload waits on the network and not on the database, and has limits of its own.
        const answer = await (call.viewer && !endpoint.upload
          ? shares.run(call.viewer.id, respond)
          : respond());
        if (endpoint.produces) void reply.type(endpoint.produces);
        return reply.send(endpoint.response || endpoint.produces ? answer : undefined);
      },
    });
  };
}

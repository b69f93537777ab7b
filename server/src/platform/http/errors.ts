import { languageOf } from '@marketplace/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database/errors';
import type { Logger } from '../log';
import { Refusal, refusals, type Reason } from '../refusal';

const BY_STATUS: Record<number, Reason | undefined> = {
  404: refusals.notFound,
  413: refusals.tooLarge,
  429: refusals.tooFast,
};

/** What the caller may be told of anything thrown. Faults are logged here, and their details go no further. */
export function toRefusal(error: unknown, log: Pick<Logger, 'error' | 'warn'>): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status < 500) return new Refusal(BY_STATUS[status] ?? { ...refusals.malformed, status });
  if (isOutage(error)) {
    log.warn({ err: error }, 'database unavailable');
    return new Refusal(refusals.unavailable);
  }
  log.error({ err: error }, 'request failed');
  return new Refusal(refusals.fault);
}

/** Where the app cannot set a header, as for a page or a socket, it names its language in the address. */
export const requestLanguage = ({ url, headers }: FastifyRequest) =>
  languageOf(/[?&]language=([\w-]+)/.exec(url)?.[1] ?? headers['accept-language']);

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.log);
  const { retryAfterSeconds } = refusal.reason;
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  void reply
    .code(refusal.reason.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(refusal.toBody(requestLanguage(request))));
}

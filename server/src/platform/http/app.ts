import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { API_PREFIX, MAX_PHOTO_BYTES } from '@marketplace/contract';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MINUTE } from '../clock';
import type { Context } from '../context';
import { Refusal, refusals } from '../refusal';
import type { Viewers } from '../viewers';
import { callerOf, tokenOf } from './access';
import { sendError } from './errors';
import { registerOpenApi } from './openapi';
import { registerSecurity } from './security';

const MAX_BODY_BYTES = 256 * 1024;
/** Long enough for the largest photo on a slow phone connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE;
const RATE_LIMIT_KEYS = 100_000;
/** A program that asks again as soon as it is refused would otherwise fill the processor with refusals. */
const PAUSE_BEFORE_TOO_FAST_MS = 100;

function createFastify({ config, log }: Context): FastifyInstance {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = config;
  return Fastify({
    https: cert && key ? { cert: readFileSync(cert), key: readFileSync(key) } : null,
    loggerInstance: log as FastifyInstance['log'],
    // Fastify's own lines hold the address and the query, which may be personal.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
}

/** Checks an answer and drops the fields that its schema does not name. Compiled at first use, for a quick start. */
function compileSerializer({ schema }: { schema: z.ZodType }) {
  let compiled: z.ZodType | undefined;
  return (answer: unknown) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
}

/** Everything that a request passes before its route. */
export async function createApp(ctx: Context, viewers: Viewers): Promise<FastifyInstance> {
  const app = createFastify(ctx);
  app.setErrorHandler(sendError);
  app.setSerializerCompiler(compileSerializer);
  // Routes parse their own input, since messages depend on the caller's language.
  app.setValidatorCompiler(() => () => true);

  // Clients often label an empty body as JSON, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? void parseJson(request, body, done) : done(null),
  );

  registerSecurity(app, ctx.config);
  app.decorateRequest('viewer');
  app.decorateRequest('sessionEnd');
  app.addHook('onRequest', async (request) => {
    const token = tokenOf(request);
    request.viewer = await viewers.identify(token);
    if (token && !request.viewer) request.sessionEnd = await viewers.whyEnded(ctx, token);
  });
  await app.register(rateLimit, {
    max: ctx.config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE,
    cache: RATE_LIMIT_KEYS,
    keyGenerator: callerOf,
    allowList: (request) => request.routeOptions.url === '/*' || request.url === `${API_PREFIX}/health`,
    errorResponseBuilder: () => new Refusal(refusals.tooFast),
  });
  app.addHook('onError', async (_request, _reply, error) => {
    if (error instanceof Refusal && error.reason === refusals.tooFast) await sleep(PAUSE_BEFORE_TOO_FAST_MS);
  });
  if (ctx.log.isLevelEnabled('info')) {
    app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
      ctx.log.info(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'request',
      );
      done();
    });
  }

  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await registerOpenApi(app);
  return app;
}

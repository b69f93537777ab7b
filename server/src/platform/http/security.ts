import { API_PREFIX } from '@marketplace/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';
import { Refusal, refusals } from '../refusal';

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost', '[::1]'];
const TWO_YEARS_S = 2 * 365 * 24 * 60 * 60;

export const isFromLoopback = ({ socket }: FastifyRequest) =>
  /^(::1$|(::ffff:)?127\.)/.test(socket.remoteAddress ?? '');

/** Local mode signs anyone in, so no other site may reach it, whether directly or by rebinding its own name. */
function localFault(config: Config) {
  const ownNames = new Set([
    ...LOOPBACK_NAMES,
    ...(config.PUBLIC_URL ? [new URL(config.PUBLIC_URL).hostname] : []),
  ]);
  return ({ hostname, host, protocol, headers: { origin } }: FastifyRequest) =>
    ownNames.has(hostname) && (!origin || origin === `${protocol}://${host}` || origin === config.PUBLIC_URL)
      ? undefined
      : refusals.foreignOrigin;
}

// A load balancer checks health without going through the proxy.
const productionFault = ({ protocol, url }: FastifyRequest) =>
  protocol === 'https' || url === `${API_PREFIX}/health` ? undefined : refusals.httpsOnly;

export function registerSecurity(app: FastifyInstance, config: Config): void {
  const production = config.mode === 'production';

  // Fastify's helmet plugin would build this anew for every request.
  const setHeaders = helmet({
    strictTransportSecurity: production && { maxAge: TWO_YEARS_S, includeSubDomains: false },
    // Google's sign-in window must be able to report back.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', 'https://*.googleusercontent.com'],
        connectSrc: [
          "'self'",
          'data:',
          'blob:',
          new URL(config.GOOGLE_ISSUER).origin,
          ...(config.SENTRY_ORIGIN ? [config.SENTRY_ORIGIN] : []),
        ],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  const faultOf = production ? productionFault : localFault(config);
  app.addHook('onRequest', (request, reply, done) => {
    const fault = faultOf(request);
    setHeaders(request.raw, reply.raw, () => done(fault && new Refusal(fault)));
  });
}

import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { API_PREFIX, OAUTH_RETURN_PATH } from '@marketplace/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { WEB_APP_DIR } from '../../paths';
import { Refusal, refusals } from '../refusal';
import { renderAppPage, type AppPage } from './appPage';
import { sendHtml } from './page';

const CACHE_FOREVER = 'max-age=31536000, immutable';

const hasHashInName = (path: string) =>
  ['_expo', 'assets'].some((folder) => path.startsWith(WEB_APP_DIR + sep + folder));

/** Serves the app's web build. Any other page address belongs to the app's own router. */
export async function registerWebApp(
  app: FastifyInstance,
  describePage: (request: FastifyRequest) => Promise<AppPage>,
): Promise<void> {
  const sendAppPage = async (request: FastifyRequest, reply: FastifyReply) =>
    sendHtml(reply, await renderAppPage(await describePage(request)));

  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', hasHashInName(path) ? CACHE_FOREVER : 'no-cache'),
  });

  app.get('/', sendAppPage);
  // Under any other policy, arriving from Google's page would cut this window off from the one that opened it.
  app.get(OAUTH_RETURN_PATH, (request, reply) =>
    sendAppPage(request, reply.header('cross-origin-opener-policy', 'unsafe-none')),
  );

  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!isPage) throw new Refusal(refusals.notFound);
    return sendAppPage(request, reply);
  });
}

import { communityIconPath, UNNAMED_COMMUNITY } from '@marketplace/contract';
import type { FastifyRequest } from 'fastify';
import { html, isOutage, PAGE_COLORS, requestLanguage, type AppPage, type Context } from '../../../platform';
import { ICON_SIDES } from './icon';
import { readCommunity } from './settings';

/** What the app's page says of itself before any script has run. */
export async function describeAppPage(ctx: Context, request: FastifyRequest): Promise<AppPage> {
  const language = requestLanguage(request);
  // Without the database the app must still load, since it shows what the device has kept.
  const community = await readCommunity(ctx, language).catch((error: unknown) => {
    if (!isOutage(error)) throw error;
    return { name: UNNAMED_COMMUNITY, welcome: '', logo: null };
  });
  return {
    language,
    title: community.name,
    head: html`<meta name="description" content="${community.welcome}" />
      <meta name="theme-color" content="${PAGE_COLORS.canvas}" />
      <link rel="icon" href="${communityIconPath(community, ICON_SIDES.tab)}" />
      <link rel="apple-touch-icon" href="${communityIconPath(community, ICON_SIDES.apple)}" />
      <link rel="manifest" href="/manifest.webmanifest" />`,
  };
}

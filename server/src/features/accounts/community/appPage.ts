import { communityIconPath, UNNAMED_COMMUNITY, type Language } from '@marketplace/contract';
import type { FastifyRequest } from 'fastify';
import { html, isOutage, PAGE_COLORS, requestLanguage, type AppPage, type Context } from '../../../platform';
import { ICON_SIDES } from './icon';
import { readCommunity } from './settings';

/** What a messenger shows under a link. */
interface LinkPreview {
  title: string;
  description: string;
  imagePath: string | null;
}

type PreviewLink = (ctx: Context, path: string, language: Language) => Promise<LinkPreview | null>;

const openGraph = (properties: Record<string, string | null | undefined>) =>
  Object.entries(properties).map(([name, text]) =>
    text ? html`<meta property="og:${name}" content="${text}" />` : '',
  );

/** What the app's page says of itself before any script has run. */
export async function describeAppPage(
  ctx: Context,
  request: FastifyRequest,
  previewLink: PreviewLink,
): Promise<AppPage> {
  const language = requestLanguage(request);
  // Without the database the app must still load, since it shows what the device has kept.
  const [community, preview] = await Promise.all([
    readCommunity(ctx, language),
    previewLink(ctx, request.url, language),
  ]).catch((error: unknown) => {
    if (!isOutage(error)) throw error;
    return [{ name: UNNAMED_COMMUNITY, welcome: '', logo: null }, null] as const;
  });
  const origin = ctx.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
  const shared = openGraph({
    site_name: community.name,
    title: preview?.title ?? community.name,
    description: preview?.description,
    image: preview?.imagePath && origin + preview.imagePath,
  });
  return {
    language,
    title: community.name,
    head: html`<meta name="description" content="${community.welcome}" />
      ${shared}
      <meta name="theme-color" content="${PAGE_COLORS.canvas}" />
      <link rel="icon" href="${communityIconPath(community, ICON_SIDES.tab)}" />
      <link rel="apple-touch-icon" href="${communityIconPath(community, ICON_SIDES.apple)}" />
      <link rel="manifest" href="/manifest.webmanifest" />`,
  };
}

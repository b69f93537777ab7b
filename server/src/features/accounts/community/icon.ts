import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { communityIconPath } from '@marketplace/contract';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { WEB_APP_DIR } from '../../../paths';
import { PAGE_COLORS, readPhoto, requestLanguage, type Context } from '../../../platform';
import { readCommunity } from './settings';

/** The browser tab, Apple's home screen, and the two sizes that make a web app installable. */
export const ICON_SIDES = { tab: 64, apple: 180, small: 192, large: 512 };

async function drawIcon(ctx: Context, logoId: string | undefined, side: number) {
  const source = await (logoId ? readPhoto(ctx, logoId, 'full') : readFile(join(WEB_APP_DIR, 'icon.svg')));
  return sharp(source).resize(side, side, { fit: 'contain', background: PAGE_COLORS.card }).png().toBuffer();
}

/** The community's icon, and the manifest that puts it on a home screen. */
export function iconAndManifest(app: FastifyInstance, ctx: Context): void {
  const sides = Object.values(ICON_SIDES);
  const drawn = new LRUCache<string, Buffer, { logoId?: string; side: number }>({
    max: sides.length,
    fetchMethod: (_key, _stale, { context }) => drawIcon(ctx, context.logoId, context.side),
    ignoreFetchAbort: true,
  });

  for (const side of sides) {
    app.get(`/community-icon/${side}.png`, async (_request, reply) => {
      const logoId = (await readCommunity(ctx)).logo?.id;
      const icon = await drawn.forceFetch(`${logoId} ${side}`, { context: { logoId, side } });
      return reply.type('image/png').header('cache-control', 'max-age=3600').send(icon);
    });
  }

  app.get('/manifest.webmanifest', async (request, reply) => {
    const community = await readCommunity(ctx, requestLanguage(request));
    return reply
      .type('application/manifest+json')
      .header('cache-control', 'no-cache')
      .send({
        id: '/',
        start_url: '/',
        name: community.name,
        description: community.welcome,
        display: 'standalone',
        background_color: PAGE_COLORS.canvas,
        theme_color: PAGE_COLORS.canvas,
        icons: [ICON_SIDES.small, ICON_SIDES.large].map((side) => ({
          src: communityIconPath(community, side),
          sizes: `${side}x${side}`,
          type: 'image/png',
        })),
      });
  });
}

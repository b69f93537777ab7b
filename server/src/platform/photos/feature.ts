import { and, eq } from 'drizzle-orm';
import type { Feature } from '../feature';
import { CACHE_FOREVER } from '../http/web';
import { found, refusals } from '../refusal';
import { readPhoto, savePhoto } from './store';
import { photos } from './tables';

export const photoFeature: Feature = () => ({
  routes(route) {
    route(
      'uploadPhoto',
      async ({ ctx, viewer, request }) => {
        const file = found(await request.file(), refusals.malformed);
        return savePhoto(ctx, viewer.id, await file.toBuffer());
      },
      { perMinute: 120 },
    );

    route(
      'getPhoto',
      async ({ ctx, params, reply }) => {
        const [photo] = await ctx.db
          .select({ id: photos.id })
          .from(photos)
          .where(and(eq(photos.id, params.id), eq(photos.private, false)));
        void reply.header('cache-control', CACHE_FOREVER);
        return readPhoto(ctx, found(photo).id, params.size);
      },
      { perMinute: 60_000 },
    );
  },
});

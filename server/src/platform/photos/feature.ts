import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DAY, MINUTE } from '../clock';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { Refusal, refusals } from '../refusal';
import { preparePhotoFolder } from './folder';
import { receivePhoto } from './receive';
import { refusePhoto } from './refusals';
import { servePhoto, type PhotoRules } from './serve';
import { removePhotos } from './store';
import { keptPhotos, photos } from './tables';

/** Long enough to come back to an unfinished form the next day. */
const UNUSED_KEPT_MS = 2 * DAY;
const SWEEP_BATCH = 200;

async function receiveUpload(ctx: Context, ownerId: string, request: FastifyRequest) {
  try {
    const part = await request.file().catch(() => {
      throw new Refusal(refusals.malformed);
    });
    if (part?.fieldname !== 'file') throw refusePhoto('missing');
    return await receivePhoto(ctx, ownerId, part.file, refusals.malformed);
  } finally {
    // A client reads no answer until it has sent everything, so what is left of a refused upload is let through.
    request.raw.unpipe().resume();
  }
}

async function sweepUnused(ctx: Context) {
  const isDue = and(
    sql`${photos.uses} = 0`,
    lt(photos.createdAt, ctx.clock.after(-UNUSED_KEPT_MS)),
    notExists(ctx.db.select().from(keptPhotos).where(eq(keptPhotos.photoId, photos.id))),
  );
  const batch = ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(isDue)
    .limit(SWEEP_BATCH)
    .for('update', { skipLocked: true });
  let removed;
  do removed = await removePhotos(ctx, inArray(photos.id, batch));
  while (removed >= SWEEP_BATCH);
}

export const photoFeature =
  (rules: PhotoRules): Feature =>
  async (root) => {
    await preparePhotoFolder(root.config);
    return {
      routes(route) {
        route('uploadPhoto', ({ ctx, viewer, request }) => receiveUpload(ctx, viewer.id, request), {
          perMinute: 120,
        });
        route('getPhoto', servePhoto(rules), { perMinute: 60_000 });
      },
      sweeps: [{ name: 'unused photos', everyMs: 10 * MINUTE, run: sweepUnused }],
      on: {
        async memberPurged(ctx, { memberId }) {
          await removePhotos(ctx, eq(photos.ownerId, memberId));
        },
      },
    };
  };

import { and, eq, inArray, lt, not, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DAY, MINUTE } from '../clock';
import type { Context } from '../context';
import { preparedQuery } from '../database/queries';
import type { Feature } from '../feature';
import { CACHE_FOREVER } from '../http/web';
import { orNotFound, Refusal, refusals } from '../refusal';
import { receivePhoto } from './receive';
import { refusePhoto } from './refusals';
import { readPhoto, removePhotos } from './store';
import { photos } from './tables';

/** Long enough to come back to an unfinished form the next day. */
const UNUSED_KEPT_MS = 2 * DAY;
const SWEEP_BATCH = 200;

/** Says in SQL whether a member's photos are withheld. */
type OwnerCheck = (ownerId: AnyColumn) => SQL;

const publicPhotoQuery = (isWithheld: OwnerCheck) =>
  preparedQuery('find_public_photo', (db) =>
    db
      .select({ id: photos.id })
      .from(photos)
      .where(and(eq(photos.id, sql.placeholder('id')), not(photos.private), not(isWithheld(photos.ownerId)))),
  );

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
  const isDue = and(sql`${photos.uses} = 0`, lt(photos.createdAt, ctx.clock.after(-UNUSED_KEPT_MS)));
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
  (isWithheld: OwnerCheck): Feature =>
  () => ({
    routes(route) {
      const findPublic = publicPhotoQuery(isWithheld);
      route('uploadPhoto', ({ ctx, viewer, request }) => receiveUpload(ctx, viewer.id, request), {
        perMinute: 120,
      });
      route(
        'getPhoto',
        async ({ ctx, params, reply }) => {
          const [photo] = await findPublic(ctx.db, {}).execute({ id: params.id });
          const bytes = await readPhoto(ctx, orNotFound(photo).id, params.size);
          void reply.header('cache-control', CACHE_FOREVER);
          return bytes;
        },
        { perMinute: 60_000 },
      );
    },
    sweeps: [{ name: 'unused photos', everyMs: 10 * MINUTE, run: sweepUnused }],
    on: {
      async memberPurged(ctx, { memberId }) {
        await removePhotos(ctx, eq(photos.ownerId, memberId));
      },
    },
  });

import type { Endpoints } from '@marketplace/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../clock';
import type { Context } from '../context';
import { preparedQuery } from '../database/queries';
import type { Call } from '../http/route';
import { orNotFound } from '../refusal';
import { cutBanner } from './convert';
import { readPhoto } from './store';
import { keptPhotos, photos } from './tables';

/** What the features know of a row of `photos`. */
export interface PhotoRules {
  /** Whether other members may see its owner. */
  ownerIsVisible: SQL;
  /** Each counts those of its uses that others may not see, such as a paused listing. */
  hiddenUses: (now: SQL) => SQL[];
  /** Whether this member may see one of those uses all the same. */
  isShownTo: (viewerId: SQL) => SQL;
}

/** Only the uploader has been told a fresh photo's address, so for this long the address is proof enough. */
const PREVIEW_MS = 15 * MINUTE;

/**
 * No shared cache keeps a copy. A browser that has one asks again after five minutes, and shows it
 * while it asks, for as long as the app keeps its lists for use offline.
 */
const CACHE_BRIEFLY = 'private, max-age=300, stale-while-revalidate=86400';

const BANNERS_REMEMBERED = 500;

const audienceQuery = ({ ownerIsVisible, hiddenUses, isShownTo }: PhotoRules) =>
  preparedQuery('photo_audience', (db) => {
    const { id, ownerId, uses, fresh, createdAt } = photos;
    const viewerId = sql`${sql.placeholder('viewerId')}::uuid`;
    const isAdmin = sql`${sql.placeholder('isAdmin')}::boolean`;
    const now = sql`${sql.placeholder('now')}::timestamptz`;
    return db
      .select({
        audience: sql<'anyone' | 'viewer' | null>`case
          when ${uses} > 0 and not ${photos.private} and (${ownerId} is null or ${ownerIsVisible})
            and ${uses} > ${sql.join(hiddenUses(now), sql` + `)} then 'anyone'
          when ${uses} > 0 and not ${photos.private} and (${isAdmin} or ${ownerId} = ${viewerId}
            or (${ownerIsVisible} and ${isShownTo(viewerId)})) then 'viewer'
          when ${uses} = 0 and ${fresh}
            and (${ownerId} = ${viewerId} or ${createdAt} > ${sql.placeholder('previewSince')}) then 'viewer'
          when ${sql`exists (select from ${keptPhotos} where ${keptPhotos.photoId} = ${id}
            and (${isAdmin} or ${viewerId} = any (${keptPhotos.readerIds})))`} then 'viewer'
          end`,
        ownerId,
      })
      .from(photos)
      .where(eq(id, sql.placeholder('id')));
  });

/** A photo is public while something that others may see uses it. To anyone who may not see it, it is a 404. */
export function servePhoto(rules: PhotoRules) {
  const findAudience = audienceQuery(rules);
  const banners = new LRUCache<string, Buffer, Context>({
    max: BANNERS_REMEMBERED,
    ignoreFetchAbort: true,
    fetchMethod: async (id, _stale, { context }) => cutBanner(await readPhoto(context, id, 'full')),
  });
  return async ({ ctx, viewer, params: { id, size }, request, reply }: Call<Endpoints['getPhoto']>) => {
    const [photo] = await findAudience(ctx.db, {}).execute({
      id,
      viewerId: viewer?.id ?? null,
      isAdmin: viewer?.role === 'admin',
      now: ctx.clock.now().toISOString(),
      previewSince: ctx.clock.after(-PREVIEW_MS).toISOString(),
    });
    const audience = orNotFound(photo?.audience);
    function read() {
      if (size !== 'banner') return readPhoto(ctx, id, size);
      // Only the operator's own pictures are cut, so that nobody can keep the server busy cutting.
      return photo?.ownerId ? readPhoto(ctx, id, 'full') : banners.forceFetch(id, { context: ctx });
    }
    if (audience === 'viewer') return read();

    // The bytes at an address never change.
    const etag = `"${id}-${size}"`;
    const unchanged = request.headers['if-none-match']?.includes(etag);
    const bytes = unchanged ? '' : await read();
    void reply.code(unchanged ? 304 : 200).headers({ etag, 'cache-control': CACHE_BRIEFLY });
    return bytes;
  };
}

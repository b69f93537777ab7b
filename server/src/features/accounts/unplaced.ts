import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform';
import { findCityPlace } from './cities/gazetteer';
import { deviceGeoOf } from './members';
import { placeFor } from './place';
import { users } from './tables';

const BATCH = 100;

/** Gives the last id, if there were any. */
async function placeBatch(ctx: Context, afterId: string | undefined) {
  const members = await ctx.db
    .select()
    .from(users)
    .where(and(isNull(users.lat), isNotNull(users.deviceLat), afterId ? gt(users.id, afterId) : undefined))
    .orderBy(users.id)
    .limit(BATCH)
    .for('no key update');
  if (members.length === 0) return undefined;

  const places = members.map((member) => {
    const town = member.cityId ? findCityPlace(member.cityId) : undefined;
    const isTownCentre = town?.lat === member.deviceLat && town.lng === member.deviceLng;
    return {
      id: member.id,
      ...placeFor(town, isTownCentre ? null : deviceGeoOf(member), member.discoverable),
    };
  });
  await ctx.db
    .update(users)
    .set({ lat: sql`p.lat`, lng: sql`p.lng`, deviceLat: sql`p."deviceLat"`, deviceLng: sql`p."deviceLng"` })
    .from(
      sql`json_to_recordset(${JSON.stringify(places)}::text::json)
        p (id uuid, lat float, lng float, "deviceLat" float, "deviceLng" float)`,
    )
    .where(eq(users.id, sql`p.id`));
  await ctx.announce('membersMoved', { memberIds: members.map(({ id }) => id) });
  return members.at(-1)?.id;
}

/** Finishes the migration that made stored positions private, which needs the gazetteer and so cannot be SQL. */
export async function placeMigratedMembers(root: Context): Promise<void> {
  let afterId: string | undefined;
  do afterId = await root.transaction((ctx) => placeBatch(ctx, afterId));
  while (afterId);
}

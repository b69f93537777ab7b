import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform';
import { lockMembers } from './changes';
import { findCity } from './cities/gazetteer';
import { deviceGeoOf } from './members';
import { placeFor } from './place';
import { users } from './tables';

const BATCH = 100;

const isUnplaced = and(isNull(users.lat), isNotNull(users.deviceLat));

async function placeBatch(ctx: Context, memberIds: string[]) {
  // Another process that is starting may have placed them meanwhile.
  const members = (await lockMembers(ctx, memberIds)).filter(({ lat }) => lat === null);
  const places = members.map((member) => {
    const town = member.cityId ? findCity(member.cityId) : undefined;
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
    .where(and(inArray(users.id, memberIds), eq(users.id, sql`p.id`)));
  await ctx.announce('membersMoved', { memberIds });
}

/** Finishes the migration that made stored positions private, which needs the gazetteer and so cannot be SQL. */
export async function placeMigratedMembers(root: Context): Promise<void> {
  const unplaced = (await root.db.select({ id: users.id }).from(users).where(isUnplaced)).map(({ id }) => id);
  for (let start = 0; start < unplaced.length; start += BATCH)
    await root.transaction((ctx) => placeBatch(ctx, unplaced.slice(start, start + BATCH)));
}

import type { BusinessDetails, Me, MemberSummary } from '@marketplace/contract';
import { eq, getTableColumns, sql, type AnyColumn } from 'drizzle-orm';
import {
  columnsAsJson,
  orNotFound,
  photos,
  photoUrl,
  preparedQuery,
  toPhoto,
  type Context,
} from '../../platform';
import { users, type User } from './tables';

type SummaryField = 'id' | 'displayName' | 'photoId' | 'demo' | 'role' | 'verified';

/** The columns that `toSummary` needs, of `users` or an alias of it. */
export const summaryColumns = <Table extends Record<SummaryField, AnyColumn>>(
  table: Table,
): Pick<Table, SummaryField> => ({
  id: table.id,
  displayName: table.displayName,
  photoId: table.photoId,
  demo: table.demo,
  role: table.role,
  verified: table.verified,
});

export const toSummary = (member: Pick<User, SummaryField>): MemberSummary => ({
  id: member.id,
  displayName: member.displayName,
  photoUrl: member.photoId && photoUrl(member.photoId, 'thumb'),
  demo: member.demo,
  admin: member.role === 'admin',
  verified: member.verified,
});

export function businessOf(member: Pick<User, 'isBusiness' | keyof BusinessDetails>) {
  const { isBusiness, website, phone, openingHours } = member;
  return isBusiness ? { website, phone, openingHours } : null;
}

export const geoOf = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? null : { lat, lng };

export const deviceGeoOf = ({ deviceLat, deviceLng }: Pick<User, 'deviceLat' | 'deviceLng'>) =>
  geoOf({ lat: deviceLat, lng: deviceLng });

export const photoOwnerIsVisible = sql`(select ${users.visible} from ${users} where ${users.id} = ${photos.ownerId})`;

const { words, googleSub, ...ownColumns } = getTableColumns(users);
const { id, width, height, placeholder } = photos;

const selectMe = preparedQuery('read_me', (db) =>
  db
    .select({ user: columnsAsJson(ownColumns), photo: { id, width, height, placeholder } })
    .from(users)
    .leftJoin(photos, eq(photos.id, users.photoId))
    .where(eq(users.id, sql.placeholder('memberId'))),
);

export async function readMe(ctx: Context, memberId: string): Promise<Me> {
  const { user, photo } = orNotFound((await selectMe(ctx.db, {}).execute({ memberId }))[0]);
  // Adds to the row itself, since V8 is slow to spread an object this wide and then extend it.
  return Object.assign(user, toSummary(user), {
    photo: photo && toPhoto(photo),
    geo: deviceGeoOf(user) ?? geoOf(user),
    geoFromDevice: deviceGeoOf(user) !== null,
    setupDone: user.displayName !== '',
    createdAt: new Date(user.createdAt).toISOString(),
    deletionRequestedAt: user.deletionRequestedAt && new Date(user.deletionRequestedAt).toISOString(),
  });
}

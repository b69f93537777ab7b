import type { Me, MemberSummary } from '@marketplace/contract';
import { eq, sql, type AnyColumn } from 'drizzle-orm';
import {
  found,
  photos,
  photoUrl,
  preparedQuery,
  toPhoto,
  type Context,
  type PhotoFacts,
} from '../../platform';
import { findCity } from './cities/gazetteer';
import { users, type User } from './tables';

type SummaryField = 'id' | 'displayName' | 'photoId' | 'demo';

/** The columns that `toSummary` needs, of `users` or an alias of it. */
export const summaryColumns = <Table extends Record<SummaryField, AnyColumn>>(
  table: Table,
): Pick<Table, SummaryField> => ({
  id: table.id,
  displayName: table.displayName,
  photoId: table.photoId,
  demo: table.demo,
});

export const toSummary = ({ id, displayName, photoId, demo }: Pick<User, SummaryField>): MemberSummary => ({
  id,
  displayName,
  photoUrl: photoId && photoUrl(photoId, 'thumb'),
  demo,
});

export const askedForDeletion = (memberId: AnyColumn) =>
  sql`exists (select from ${users} where ${users.id} = ${memberId} and ${users.deletionRequestedAt} is not null)`;

export const geoOf = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? null : { lat, lng };

/** A saved place that is not the city's own came from the device. */
export function deviceGeoOf(saved: Pick<User, 'cityId' | 'lat' | 'lng'>) {
  const city = saved.cityId ? findCity(saved.cityId) : undefined;
  return city?.lat === saved.lat && city.lng === saved.lng ? null : geoOf(saved);
}

/** What `toMe` needs, from `users` left-joined to its photo. */
export const meColumns = {
  user: {
    ...summaryColumns(users),
    bio: users.bio,
    profession: users.profession,
    interests: users.interests,
    city: users.city,
    cityId: users.cityId,
    lat: users.lat,
    lng: users.lng,
    role: users.role,
    creatorEligible: users.creatorEligible,
    discoverable: users.discoverable,
    personalisedAds: users.personalisedAds,
    points: users.points,
    suggestedName: users.suggestedName,
    suggestedPhotoUrl: users.suggestedPhotoUrl,
    createdAt: users.createdAt,
    deletionRequestedAt: users.deletionRequestedAt,
  },
  photo: { id: photos.id, width: photos.width, height: photos.height, placeholder: photos.placeholder },
};

interface MeRow {
  user: Pick<User, keyof typeof meColumns.user>;
  photo: PhotoFacts | null;
}

export const toMe = ({ user, photo }: MeRow): Me => ({
  ...user,
  ...toSummary(user),
  photo: photo && toPhoto(photo),
  geo: geoOf(user),
  geoFromDevice: deviceGeoOf(user) !== null,
  setupDone: user.displayName !== '',
  createdAt: user.createdAt.toISOString(),
  deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
});

const selectMe = preparedQuery('read_me', (db) =>
  db
    .select(meColumns)
    .from(users)
    .leftJoin(photos, eq(photos.id, users.photoId))
    .where(eq(users.id, sql.placeholder('memberId'))),
);

export async function readMe(ctx: Context, memberId: string): Promise<Me> {
  const [row] = await selectMe(ctx.db, {}).execute({ memberId });
  return toMe(found(row));
}

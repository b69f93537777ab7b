import type { BusinessDetails, Me, MemberSummary } from '@marketplace/contract';
import { eq, sql, type AnyColumn } from 'drizzle-orm';
import {
  columnsAsJson,
  orNotFound,
  photos,
  photoUrl,
  preparedQuery,
  toPhoto,
  type Context,
  type PhotoFacts,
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

export const toSummary = ({
  id,
  displayName,
  photoId,
  demo,
  role,
  verified,
}: Pick<User, SummaryField>): MemberSummary => ({
  id,
  displayName,
  photoUrl: photoId && photoUrl(photoId, 'thumb'),
  demo,
  admin: role === 'admin',
  verified,
});

export const businessOf = ({
  isBusiness,
  website,
  phone,
  openingHours,
}: Pick<User, 'isBusiness' | keyof BusinessDetails>) =>
  isBusiness ? { website, phone, openingHours } : null;

export const geoOf = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? null : { lat, lng };

export const deviceGeoOf = ({ deviceLat, deviceLng }: Pick<User, 'deviceLat' | 'deviceLng'>) =>
  geoOf({ lat: deviceLat, lng: deviceLng });

const { id, width, height, placeholder } = photos;

/** What `toMe` needs, from `users` left-joined to its photo. */
const meColumns = {
  user: columnsAsJson({
    ...summaryColumns(users),
    bio: users.bio,
    profession: users.profession,
    interests: users.interests,
    city: users.city,
    cityId: users.cityId,
    lat: users.lat,
    lng: users.lng,
    deviceLat: users.deviceLat,
    deviceLng: users.deviceLng,
    isBusiness: users.isBusiness,
    website: users.website,
    phone: users.phone,
    openingHours: users.openingHours,
    admission: users.admission,
    applicationNote: users.applicationNote,
    refusalReason: users.refusalReason,
    creatorEligible: users.creatorEligible,
    discoverable: users.discoverable,
    personalisedAds: users.personalisedAds,
    points: users.points,
    held: users.held,
    suggestedName: users.suggestedName,
    suggestedPhotoUrl: users.suggestedPhotoUrl,
    createdAt: users.createdAt,
    deletionRequestedAt: users.deletionRequestedAt,
  }),
  photo: sql<PhotoFacts | null>`case when ${photos.id} is not null then ${columnsAsJson({ id, width, height, placeholder })} end`,
};

interface MeRow {
  user: (typeof meColumns.user)['_']['type'];
  photo: PhotoFacts | null;
}

/** Adds to the row itself, since V8 is slow to spread an object this wide and then extend it. */
const toMe = ({ user, photo }: MeRow): Me =>
  Object.assign(user, toSummary(user), {
    photo: photo && toPhoto(photo),
    geo: deviceGeoOf(user) ?? geoOf(user),
    geoFromDevice: deviceGeoOf(user) !== null,
    setupDone: user.displayName !== '',
    createdAt: new Date(user.createdAt).toISOString(),
    deletionRequestedAt: user.deletionRequestedAt && new Date(user.deletionRequestedAt).toISOString(),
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
  return toMe(orNotFound(row));
}

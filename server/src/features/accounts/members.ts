import type { Me, MemberSummary } from '@marketplace/contract';
import { eq, type AnyColumn } from 'drizzle-orm';
import { found, photos, photoUrl, toPhoto, type Context } from '../../platform';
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

export const geoOf = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? null : { lat, lng };

export async function readMe(ctx: Context, memberId: string): Promise<Me> {
  const [row] = await ctx.db
    .select()
    .from(users)
    .leftJoin(photos, eq(photos.id, users.photoId))
    .where(eq(users.id, memberId));
  const { users: user, photos: photo } = found(row);
  return {
    ...user,
    ...toSummary(user),
    photo: photo && toPhoto(photo),
    geo: geoOf(user),
    setupDone: user.displayName !== '',
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

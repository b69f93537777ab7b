import { missingProfileSteps, type Me, type ProfileUpdate } from '@marketplace/contract';
import { eq } from 'drizzle-orm';
import { accountChanged, attachPhotos, only, type Context } from '../../platform';
import { geoOf, readMe } from './members';
import { users } from './tables';

export function saveProfile(
  outer: Context,
  memberId: string,
  { geo, ...fields }: ProfileUpdate,
): Promise<Me> {
  return outer.transaction(async (ctx) => {
    if (fields.photoId)
      await attachPhotos(ctx, { ownerId: memberId, ids: [fields.photoId], field: 'photoId' });
    const saved = only(
      await ctx.db
        .update(users)
        .set({ id: memberId, ...fields, ...geo })
        .where(eq(users.id, memberId))
        .returning(),
    );
    const complete = missingProfileSteps(saved).length === 0;
    await ctx.announce('profileSaved', { memberId, complete, geo: geoOf(saved), moved: geo !== undefined });
    await accountChanged(ctx, memberId);
    return readMe(ctx, memberId);
  });
}

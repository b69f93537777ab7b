import { eq } from 'drizzle-orm';
import { forgetAnswersShowing, type Context } from '../../platform';
import { eraseListings } from './editing';
import { listings } from './tables';

export async function purgeListings(ctx: Context, { memberId }: { memberId: string }): Promise<void> {
  const theirs = eq(listings.ownerId, memberId);
  await eraseListings(ctx, theirs);
  // An admin's stored answer for an ad shows the listing's title without naming its owner.
  const rows = await ctx.db.select({ id: listings.id }).from(listings).where(theirs);
  const ids = rows.map((row) => row.id);
  await forgetAnswersShowing(ctx, ids);
}

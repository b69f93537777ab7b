import { and, eq, gt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { preparedQuery, type Context } from '../../../platform';
import { notBlocked, users } from '../../accounts';
import { programmes } from '../../creators';
import { listings } from '../../market';
import { adCampaigns } from '../tables';

function targetOpens(now: Date | SQLWrapper, viewerId?: SQLWrapper): SQL<boolean> {
  const { targetKind, targetId } = adCampaigns;
  const ownerShown = and(users.visible.getSQL(), viewerId && notBlocked(viewerId, users.id));
  return sql`case ${targetKind}
    when 'listing' then exists (
      select from ${listings} join ${users} on ${eq(users.id, listings.ownerId)}
      where ${and(eq(listings.id, targetId), sql`${listings.status} = 'active'`, ownerShown)})
    when 'profile' then exists (select from ${users} where ${and(eq(users.id, targetId), ownerShown)})
    when 'programme' then exists (
      select from ${programmes} where ${and(eq(programmes.id, targetId), sql`${programmes.status} = 'open'`, gt(programmes.endsAt, now))})
    else true end`;
}

/** True for an ad whose listing, profile or programme no member can open, or whose programme has ended. */
export const targetGone = (now: Date | SQL) => sql<boolean>`not ${targetOpens(now)}`;

const closedTargets = preparedQuery('closed_ad_targets', (db) =>
  db
    .select({ id: adCampaigns.id })
    .from(adCampaigns)
    .where(
      and(
        // The subquery hides the list's length from the planner, which then reuses one plan.
        sql`${adCampaigns.id} = any ((select ${sql.placeholder('adIds')}::uuid[])::uuid[])`,
        not(targetOpens(sql`${sql.placeholder('now')}::timestamptz`, sql.placeholder('memberId'))),
      ),
    ),
);

/** Those of the ads whose target is gone, or belongs to someone blocked either way. */
export async function closedTo(ctx: Context, memberId: string, adIds: string[]): Promise<Set<string>> {
  const rows = await closedTargets(ctx.db, {}).execute({
    memberId,
    adIds,
    now: ctx.clock.now().toISOString(),
  });
  return new Set(rows.map((row) => row.id));
}

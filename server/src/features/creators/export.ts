import { eq } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { isEligible } from './participations';
import { participations, programmes } from './tables';

/** As everywhere, figures are withheld from a member who is not eligible. */
export const exportParticipations: ExportPart = async (ctx, { memberId, archive }) => {
  const { joinedAt, metrics, earnings, currency } = participations;
  const eligible = await isEligible(ctx, memberId);
  const joined = await ctx.db
    .select({ title: programmes.title, joinedAt, ...(eligible && { metrics, earnings, currency }) })
    .from(participations)
    .innerJoin(programmes, eq(programmes.id, participations.programmeId))
    .where(eq(participations.memberId, memberId))
    .orderBy(joinedAt);
  archive.add('programmes', joined);
};

import { eq } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { pointEvents } from './tables';

export const exportPoints: ExportPart = async (ctx, { memberId, archive }) => {
  const { id, reason, points, at } = pointEvents;
  archive.add(
    'points',
    await ctx.db
      .select({ reason, points, at })
      .from(pointEvents)
      .where(eq(pointEvents.memberId, memberId))
      .orderBy(id),
  );
};

import { eq, getTableColumns } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { adHides, adReports, adRequests, adViewers } from './tables';

const { declinedBy, ...proposal } = getTableColumns(adRequests);

export const exportAdActivity: ExportPart = async (ctx, { memberId, archive }) =>
  archive.add('ads', {
    seen: await ctx.db.select().from(adViewers).where(eq(adViewers.memberId, memberId)),
    hidden: await ctx.db.select().from(adHides).where(eq(adHides.memberId, memberId)),
    reported: await ctx.db.select().from(adReports).where(eq(adReports.memberId, memberId)),
    proposed: await ctx.db.select(proposal).from(adRequests).where(eq(adRequests.memberId, memberId)),
  });

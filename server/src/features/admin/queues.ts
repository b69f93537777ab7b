import type { QueueCounts } from '@marketplace/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform';
import { countWaiting, users } from '../accounts';
import { countAdRequests, countReportedAds } from '../ads';
import { escrows } from '../escrow';
import { awaitingPurge } from './deletion';
import { isOpen, reports } from './tables';

export const countQueues = async (ctx: Context): Promise<QueueCounts> => ({
  applications: await countWaiting(ctx),
  disputes: await ctx.db.$count(escrows, eq(escrows.state, 'disputed')),
  reports: await ctx.db.$count(reports, isOpen),
  reportedAds: await countReportedAds(ctx),
  adRequests: await countAdRequests(ctx),
  deletions: await ctx.db.$count(users, awaitingPurge),
});

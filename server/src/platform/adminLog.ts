import { loggedDetails } from '@marketplace/contract';
import type { Context } from './context';
import { adminLog } from './tables';

/** Every admin route that changes something is logged by the router; this is for other callers. */
export async function logAdminAction(
  ctx: Context,
  adminId: string | null,
  action: string,
  targetId: string | null,
  body?: unknown,
) {
  const details = loggedDetails.safeParse(body).data;
  await ctx.db.insert(adminLog).values({ adminId, action, targetId, details, at: ctx.clock.now() });
}

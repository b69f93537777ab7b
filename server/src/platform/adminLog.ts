import type { Context } from './context';
import { adminLog } from './tables';

/** Every admin route that changes something is logged by the router; this is for other callers. */
export async function logAdminAction(
  ctx: Context,
  adminId: string | null,
  action: string,
  targetId: string | null,
) {
  await ctx.db.insert(adminLog).values({ adminId, action, targetId, at: ctx.clock.now() });
}

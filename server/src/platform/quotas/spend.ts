import { MEGABYTE } from '@marketplace/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { singleRow } from '../database/queries';
import { refuseUntilTomorrow } from './refusals';
import { quotaUses } from './tables';

/** What one member may add in a UTC day. `unit` is how many of what is spent make one of the setting. */
const QUOTAS = {
  listings: { setting: 'LISTINGS_PER_DAY', unit: 1, en: 'new listings', es: 'publicaciones nuevas' },
  firstContacts: { setting: 'NEW_CHATS_PER_DAY', unit: 1, en: 'new chats', es: 'chats nuevos' },
  messages: { setting: 'MESSAGES_PER_DAY', unit: 1, en: 'messages', es: 'mensajes' },
  photoBytes: { setting: 'PHOTO_MB_PER_DAY', unit: MEGABYTE, en: 'MB of photos', es: 'MB de fotos' },
} as const;
export type Quota = keyof typeof QUOTAS;

export const limitOf = ({ config }: Context, quota: Quota) =>
  config[QUOTAS[quota].setting] * QUOTAS[quota].unit;

export const quotaReached = ({ clock, config }: Context, quota: Quota) =>
  refuseUntilTomorrow(clock.now(), config[QUOTAS[quota].setting], QUOTAS[quota]);

/** Counts `amount` against today's quota, and gives how much of it fitted. */
export async function drawQuota(
  ctx: Context,
  memberId: string,
  quota: Quota,
  amount: number,
): Promise<number> {
  const day = ctx.clock.now().toISOString().slice(0, 10);
  const rows = await ctx.db
    .insert(quotaUses)
    .values({ memberId, quota, day, spent: amount })
    .onConflictDoUpdate({
      target: [quotaUses.memberId, quotaUses.quota],
      // A process whose clock is behind must not start yesterday again.
      set: {
        day: sql`greatest(${quotaUses.day}, excluded.day)`,
        spent: sql`excluded.spent + case when ${quotaUses.day} < excluded.day then 0 else ${quotaUses.spent} end`,
      },
    })
    .returning({ spent: quotaUses.spent });
  const overdrawn = Math.max(singleRow(rows).spent - limitOf(ctx, quota), 0);
  return Math.max(amount - overdrawn, 0);
}

/** Refuses what would pass the quota. Call inside the transaction that makes the thing, so that a failure costs nothing. */
export async function spendQuota(ctx: Context, memberId: string, quota: Quota, amount = 1): Promise<void> {
  if ((await drawQuota(ctx, memberId, quota, amount)) < amount) throw quotaReached(ctx, quota);
}

export async function forgetQuotasOf(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.delete(quotaUses).where(eq(quotaUses.memberId, memberId));
}

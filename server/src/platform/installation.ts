import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { SetupError } from './config';
import type { Context } from './context';
import { singleRow } from './database/queries';
import { installation } from './tables';

/** Stores `value` unless the key has one, and gives whichever stands. Safe when instances start together. */
export async function rememberOnce(ctx: Context, key: string, value: string): Promise<string> {
  const rows = await ctx.db
    .insert(installation)
    .values({ key, value })
    .onConflictDoUpdate({ target: installation.key, set: { value: sql`${installation.value}` } })
    .returning();
  return singleRow(rows).value;
}

/** A secret of this installation, generated on first use and shared by its instances. */
export async function signingKey(ctx: Context, purpose: string): Promise<Buffer> {
  return Buffer.from(await rememberOnce(ctx, `key:${purpose}`, randomBytes(32).toString('base64')), 'base64');
}

/** Local mode lets anyone be anyone, so it must never open real members' data, nor production trust its rows. */
export async function claimForMode(ctx: Context): Promise<void> {
  const madeIn = await rememberOnce(ctx, 'mode', ctx.config.mode);
  if (madeIn !== ctx.config.mode) {
    throw new SetupError(
      `This database was made in ${madeIn} mode, so ${ctx.config.mode} mode will not open it.`,
    );
  }
}

import { randomBytes } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import { HOUR, Refusal, SECOND, type Context, type Sweep } from '../../../platform';
import { accountRefusals } from '../refusals';
import { nonces } from '../tables';

/** The web app asks for one before the button is tapped, so it must outlast a slow reader. */
const NONCE_LIFE_MS = HOUR;

export async function issueNonce(ctx: Context) {
  const nonce = randomBytes(24).toString('base64url');
  await ctx.db.insert(nonces).values({ nonce, expiresAt: ctx.clock.after(NONCE_LIFE_MS) });
  return { nonce, expiresInSeconds: NONCE_LIFE_MS / SECOND };
}

/** A nonce that is still fresh works for exactly one caller. */
export async function spendNonce(ctx: Context, nonce: string): Promise<void> {
  const spent = await ctx.db
    .delete(nonces)
    .where(and(eq(nonces.nonce, nonce), gt(nonces.expiresAt, ctx.clock.now())))
    .returning();
  if (spent.length === 0) throw new Refusal(accountRefusals.staleSignIn);
}

export const expiredNoncesSweep: Sweep = {
  name: 'nonces',
  everyMs: HOUR,
  run: (ctx) => ctx.db.delete(nonces).where(lte(nonces.expiresAt, ctx.clock.now())),
};

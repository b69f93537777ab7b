import { randomBytes } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { HOUR, preparedQuery, SECOND, type Context, type Sweep } from '../../../platform';
import { nonces } from '../tables';

/** The web app asks for one before the button is tapped, so it must outlast a slow reader. */
const NONCE_LIFE_MS = HOUR;

export async function issueNonce(ctx: Context) {
  const nonce = randomBytes(24).toString('base64url');
  await ctx.db.insert(nonces).values({ nonce, expiresAt: ctx.clock.after(NONCE_LIFE_MS) });
  return { nonce, expiresInSeconds: NONCE_LIFE_MS / SECOND };
}

const spend = preparedQuery('spend_nonce', (db) =>
  db
    .delete(nonces)
    .where(and(eq(nonces.nonce, sql.placeholder('nonce')), gt(nonces.expiresAt, sql.placeholder('now'))))
    .returning({ nonce: nonces.nonce }),
);

/** True for exactly one caller, and only while the nonce is fresh. */
export const spendNonce = async (ctx: Context, nonce: string) =>
  (await spend(ctx.db, {}).execute({ nonce, now: ctx.clock.now().toISOString() })).length > 0;

export const expiredNoncesSweep: Sweep = {
  name: 'nonces',
  everyMs: HOUR,
  run: (ctx) => ctx.db.delete(nonces).where(lte(nonces.expiresAt, ctx.clock.now())),
};

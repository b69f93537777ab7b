import { randomBytes } from 'node:crypto';
import { and, eq, gt, lte, type Placeholder, type SQL } from 'drizzle-orm';
import { HOUR, SECOND, type Context, type Database, type Sweep } from '../../../platform';
import { nonces } from '../tables';

/** The web app asks for one before the button is tapped, so it must outlast a slow reader. */
const NONCE_LIFE_MS = HOUR;

export async function issueNonce(ctx: Context) {
  const nonce = randomBytes(24).toString('base64url');
  await ctx.db.insert(nonces).values({ nonce, expiresAt: ctx.clock.after(NONCE_LIFE_MS) });
  return { nonce, expiresInSeconds: NONCE_LIFE_MS / SECOND };
}

/** Deletes a nonce that is still fresh, and so gives a row to exactly one caller. */
export const spendNonce = (
  db: Database,
  nonce: string | Placeholder,
  now: Date | Placeholder,
  onlyIf?: SQL,
) =>
  db
    .delete(nonces)
    .where(and(eq(nonces.nonce, nonce), gt(nonces.expiresAt, now), onlyIf))
    .returning({ nonce: nonces.nonce });

export const expiredNoncesSweep: Sweep = {
  name: 'nonces',
  everyMs: HOUR,
  run: (ctx) => ctx.db.delete(nonces).where(lte(nonces.expiresAt, ctx.clock.now())),
};

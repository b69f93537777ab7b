import { hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { accountChanged, type Context, type Viewer } from '../../platform';
import { geoOf } from './members';
import { sessions, users } from './tables';

export async function openSession(ctx: Context, memberId: string, deviceName: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = ctx.clock.now();
  await ctx.db
    .insert(sessions)
    .values({ tokenHash: hash('sha256', token), memberId, deviceName, createdAt: now, lastUsedAt: now });
  return token;
}

export async function lookUpSession(ctx: Context, token: string): Promise<Viewer | undefined> {
  const [row] = await ctx.db
    .select()
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.memberId))
    .where(eq(sessions.tokenHash, hash('sha256', token)));
  return (
    row && {
      ...row.users,
      sessionId: row.sessions.id,
      setupDone: row.users.displayName !== '',
      geo: geoOf(row.users),
    }
  );
}

/** Signs a member out everywhere, which closes their sockets. */
export async function endSessionsOf(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.memberId, memberId));
  await accountChanged(ctx, memberId);
}

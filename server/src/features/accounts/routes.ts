import { eq } from 'drizzle-orm';
import { accountChanged, only, Refusal, refusals, type Route } from '../../platform';
import { blockMember } from './blocks';
import { readMe } from './members';
import { saveProfile } from './profile';
import { openSession } from './sessions';
import { sessions, users } from './tables';

export function routes(route: Route): void {
  route('signIn', async ({ ctx, body }) => {
    if (ctx.config.mode !== 'local') throw new Refusal(refusals.signedOut);
    const googleSub = body.idToken.startsWith('local:') ? body.idToken : 'local:member';
    const role = googleSub === 'local:admin' ? 'admin' : 'member';
    const user = only(
      await ctx.db
        .insert(users)
        .values({ googleSub, role, createdAt: ctx.clock.now() })
        .onConflictDoUpdate({ target: users.googleSub, set: { googleSub } })
        .returning(),
    );
    return {
      token: await openSession(ctx, user.id, body.deviceName ?? ''),
      user: await readMe(ctx, user.id),
    };
  });
  route('signOut', async ({ ctx, viewer }) => {
    await ctx.db.delete(sessions).where(eq(sessions.id, viewer.sessionId));
    await accountChanged(ctx, viewer.id);
  });
  route('getMe', ({ ctx, viewer }) => readMe(ctx, viewer.id));
  route('updateMe', ({ ctx, viewer, body }) => saveProfile(ctx, viewer.id, body));
  route('blockMember', ({ ctx, viewer, params }) => blockMember(ctx, viewer.id, params.memberId));
}

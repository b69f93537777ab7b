import { eq } from 'drizzle-orm';
import { Refusal, type Context } from '../../../platform';
import { enrolMember } from '../changes';
import { admissionOfNewcomers } from '../joining/applications';
import { readMe } from '../members';
import { indexNewMember } from '../search';
import { openSession } from '../sessions';
import { explainSuspension } from '../suspension';
import { users, type User } from '../tables';
import { spendNonce } from './nonces';

/** Who is signing in, as Google or the stand-in vouches. */
export interface Identity extends Pick<User, 'suggestedName' | 'suggestedPhotoUrl'> {
  googleSub: string;
  /** Must be fresh, and is spent by this sign-in. Only the stand-in has none. */
  nonce?: string;
  whenNew?: Partial<User>;
}

/** Finds or creates the member, and gives them a new session. */
export function admit(outer: Context, identity: Identity, deviceName: string) {
  const { googleSub, nonce, whenNew, ...suggestions } = identity;
  return outer.transaction(async (ctx) => {
    if (nonce !== undefined) await spendNonce(ctx, nonce);
    const admission = await admissionOfNewcomers(ctx);
    const { id, suspendedAt, suspensionReason } = await enrolMember(ctx, {
      admission,
      ...suggestions,
      ...whenNew,
      googleSub,
    });
    if (suspendedAt) throw new Refusal(await explainSuspension(ctx, 403, suspensionReason));
    // Only what is offered follows Google. The profile itself is the member's own.
    await ctx.db.update(users).set(suggestions).where(eq(users.id, id));
    if (whenNew) await indexNewMember(ctx, id);
    return { token: await openSession(ctx, id, deviceName), user: await readMe(ctx, id) };
  });
}

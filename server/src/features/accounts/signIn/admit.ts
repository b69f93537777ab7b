import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { accountChanged, singleRow, photos, preparedQuery, Refusal, type Context } from '../../../platform';
import { meColumns, toMe } from '../members';
import { accountRefusals } from '../refusals';
import { hashToken, MAX_SESSIONS } from '../sessions';
import { sessions, users, type User } from '../tables';
import { spendNonce } from './nonces';

/** Who is signing in, as Google or the stand-in vouches. */
export interface Identity extends Pick<User, 'suggestedName' | 'suggestedPhotoUrl'> {
  googleSub: string;
  /** Must be fresh, and is spent by this sign-in. Only the stand-in has none. */
  nonce?: string;
  whenNew?: Partial<User>;
}

/**
 * Finds the member, spends the nonce, opens a session and ends their least used ones past the cap, in one commit.
 * For a stranger it changes nothing and gives no row.
 */
const openSession = preparedQuery('open_session', (db, { hasNonce }: { hasNonce: boolean }) => {
  const googleSub = sql.placeholder('googleSub');
  const now = sql.placeholder('now');
  const isKnown = sql`exists (select from ${users} where google_sub = ${googleSub})`;
  const vouched = db
    .$with('vouched', {})
    .as(hasNonce ? spendNonce(db, sql.placeholder('nonce'), now, isKnown).getSQL() : sql`select`);
  const opened = db.$with('opened', {}).as(sql`
    insert into ${sessions} (token_hash, member_id, device_name, created_at, last_used_at)
    select ${sql.placeholder('tokenHash')}, id, ${sql.placeholder('deviceName')}, ${now}, ${now}
    from ${users} where google_sub = ${googleSub} and suspended_at is null and exists (select from vouched)
    returning member_id`);
  const ended = db.$with('ended', {}).as(sql`
    delete from ${sessions} where id = any (array(
      select id from ${sessions} where member_id = (select member_id from opened)
      order by last_used_at desc, id offset ${sql.raw(String(MAX_SESSIONS - 1))}))
    returning id`);
  return db
    .with(vouched, opened, ended)
    .select({
      ...meColumns,
      fresh: sql<boolean>`exists (select from vouched)`,
      admitted: sql<boolean>`exists (select from opened)`,
      endedOthers: sql<boolean>`exists (select from ended)`,
    })
    .from(users)
    .leftJoin(photos, eq(photos.id, users.photoId))
    .where(eq(users.googleSub, googleSub));
});

/** Finds or creates the member, and gives them a new session. */
export async function admit(
  ctx: Context,
  { googleSub, nonce, whenNew, ...suggestions }: Identity,
  deviceName: string,
) {
  const token = randomBytes(32).toString('base64url');
  const now = ctx.clock.now();
  const open = (hasNonce: boolean) =>
    openSession(ctx.db, { hasNonce }).execute({
      googleSub,
      nonce,
      tokenHash: hashToken(token),
      deviceName,
      now: now.toISOString(),
    });

  let [row] = await open(nonce !== undefined);
  if (!row) {
    if (nonce !== undefined && (await spendNonce(ctx.db, nonce, now)).length === 0)
      throw new Refusal(accountRefusals.staleSignIn);
    await ctx.db
      .insert(users)
      .values({ googleSub, ...suggestions, ...whenNew, createdAt: now })
      .onConflictDoNothing();
    row = singleRow(await open(false));
  }
  const { user, fresh, admitted, endedOthers } = row;
  if (!fresh) throw new Refusal(accountRefusals.staleSignIn);
  if (!admitted) throw new Refusal(accountRefusals.suspended);
  if (endedOthers) await accountChanged(ctx, user.id);
  // Only what is offered follows Google. The profile itself is the member's own.
  if (
    user.suggestedName !== suggestions.suggestedName ||
    user.suggestedPhotoUrl !== suggestions.suggestedPhotoUrl
  )
    await ctx.db.update(users).set(suggestions).where(eq(users.googleSub, googleSub));
  return { token, user: Object.assign(toMe(row), suggestions) };
}

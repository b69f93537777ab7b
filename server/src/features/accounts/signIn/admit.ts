import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { accountChanged, only, photos, preparedQuery, Refusal, type Context } from '../../../platform';
import { meColumns, toMe } from '../members';
import { accountRefusals } from '../refusals';
import { hashToken, MAX_SESSIONS } from '../sessions';
import { sessions, users, type User } from '../tables';

/** Who is signing in, as Google or the stand-in vouches. */
export interface Identity extends Pick<User, 'suggestedName' | 'suggestedPhotoUrl'> {
  googleSub: string;
  whenNew?: Partial<User>;
}

/** Finds the member, opens a session and ends their least used ones past the cap, in one round trip. */
const openSession = preparedQuery('open_session', (db) => {
  const googleSub = sql.placeholder('googleSub');
  const now = sql.placeholder('now');
  const opened = db.$with('opened', {}).as(sql`
    insert into ${sessions} (token_hash, member_id, device_name, created_at, last_used_at)
    select ${sql.placeholder('tokenHash')}, id, ${sql.placeholder('deviceName')}, ${now}, ${now}
    from ${users} where google_sub = ${googleSub} and suspended_at is null
    returning member_id`);
  const ended = db.$with('ended', {}).as(sql`
    delete from ${sessions} where id = any (array(
      select id from ${sessions} where member_id = (select member_id from opened)
      order by last_used_at desc, id offset ${sql.raw(String(MAX_SESSIONS - 1))}))
    returning id`);
  return db
    .with(opened, ended)
    .select({
      ...meColumns,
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
  { googleSub, whenNew, ...suggestions }: Identity,
  deviceName: string,
) {
  const token = randomBytes(32).toString('base64url');
  const now = ctx.clock.now();
  const open = () =>
    openSession(ctx.db, {}).execute({
      googleSub,
      tokenHash: hashToken(token),
      deviceName,
      now: now.toISOString(),
    });

  let [row] = await open();
  if (!row) {
    await ctx.db
      .insert(users)
      .values({ googleSub, ...suggestions, ...whenNew, createdAt: now })
      .onConflictDoNothing();
    row = only(await open());
  }
  const { user, admitted, endedOthers } = row;
  if (!admitted) throw new Refusal(accountRefusals.suspended);
  if (endedOthers) await accountChanged(ctx, user.id);
  // Only what is offered follows Google. The profile itself is the member's own.
  if (
    user.suggestedName !== suggestions.suggestedName ||
    user.suggestedPhotoUrl !== suggestions.suggestedPhotoUrl
  )
    await ctx.db.update(users).set(suggestions).where(eq(users.googleSub, googleSub));
  return { token, user: { ...toMe(row), ...suggestions } };
}

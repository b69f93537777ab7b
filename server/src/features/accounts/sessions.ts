import { hash, randomBytes } from 'node:crypto';
import type { Device } from '@marketplace/contract';
import { and, desc, eq, gt, inArray, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import {
  accountChanged,
  DAY,
  orNotFound,
  HOUR,
  MINUTE,
  preparedQuery,
  type Context,
  type Sweep,
  type Viewer,
} from '../../platform';
import { deviceGeoOf, geoOf } from './members';
import { sessionEndings } from './refusals';
import { explainSuspension } from './suspension';
import { endedSessions, sessions, users } from './tables';

const MAX_SESSIONS = 100;
const SESSION_LIFE_MS = 90 * DAY;
const ENDING_KEPT_MS = 365 * DAY;
const SWEEP_BATCH = 500;
/** A use is written down at most this often, so that reading stays a read. */
const TOUCH_EVERY_MS = 10 * MINUTE;

const hashToken = (token: string) => hash('sha256', token);

const findAndTouch = preparedQuery('look_up_session', (db) => {
  const isLive = and(
    eq(sessions.tokenHash, sql.placeholder('tokenHash')),
    gt(sessions.lastUsedAt, sql.placeholder('expiredAt')),
  );
  const touched = db.$with('touched').as(
    db
      .update(sessions)
      .set({ lastUsedAt: sql`${sql.placeholder('now')}` })
      .where(and(isLive, lt(sessions.lastUsedAt, sql.placeholder('touchedAt')))),
  );
  return db
    .with(touched)
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      admitted: sql<boolean>`${users.admission} = 'admitted'`,
      setupDone: sql<boolean>`${users.displayName} <> ''`,
      visible: users.visible,
      held: users.held,
      personalisedAds: users.personalisedAds,
      interests: users.interests,
      lat: users.lat,
      lng: users.lng,
      deviceLat: users.deviceLat,
      deviceLng: users.deviceLng,
      discoverable: users.discoverable,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.memberId))
    .where(and(isLive, isNull(users.suspendedAt), isNull(users.purgedAt)));
});

/** Who holds this token, if anyone. Using a session extends it. */
export async function lookUpSession(ctx: Context, token: string): Promise<Viewer | undefined> {
  const [row] = await findAndTouch(ctx.db, {}).execute({
    tokenHash: hashToken(token),
    now: ctx.clock.now().toISOString(),
    expiredAt: ctx.clock.after(-SESSION_LIFE_MS).toISOString(),
    touchedAt: ctx.clock.after(-TOUCH_EVERY_MS).toISOString(),
  });
  if (!row) return undefined;
  const { lat, lng, deviceLat, deviceLng, ...viewer } = row;
  const publicGeo = geoOf({ lat, lng });
  return { ...viewer, publicGeo, geo: deviceGeoOf({ deviceLat, deviceLng }) ?? publicGeo };
}

export async function whySessionEnded(ctx: Context, token: string) {
  const [ended] = await ctx.db
    .select({
      revoked: endedSessions.revoked,
      suspendedAt: users.suspendedAt,
      why: users.suspensionReason,
      purgedAt: users.purgedAt,
    })
    .from(endedSessions)
    .innerJoin(users, eq(users.id, endedSessions.memberId))
    .where(eq(endedSessions.tokenHash, hashToken(token)));
  if (ended?.purgedAt) return sessionEndings.erased;
  if (ended?.revoked) return sessionEndings.revoked;
  return ended?.suspendedAt ? explainSuspension(ctx, 401, ended.why) : undefined;
}

export async function listDevices(ctx: Context, viewer: Viewer): Promise<Device[]> {
  const rows = await ctx.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.memberId, viewer.id), gt(sessions.lastUsedAt, ctx.clock.after(-SESSION_LIFE_MS))))
    .orderBy(desc(eq(sessions.id, viewer.sessionId)), desc(sessions.lastUsedAt));
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    name: deviceName,
    current: id === viewer.sessionId,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}

/** Every process hears of it in the same commit, forgets the sessions and closes their sockets. */
const endSessions = (outer: Context, which: SQL | undefined, { revoked = false } = {}) =>
  outer.transaction(async (ctx) => {
    const ended = await ctx.db
      .delete(sessions)
      .where(which)
      .returning({ memberId: sessions.memberId, tokenHash: sessions.tokenHash });
    if (ended.length > 0)
      await ctx.db
        .insert(endedSessions)
        .values(ended.map((each) => ({ ...each, revoked, at: ctx.clock.now() })));
    for (const memberId of new Set(ended.map((session) => session.memberId)))
      await accountChanged(ctx, memberId);
    return ended;
  });

/** Gives the new session's token, and ends the member's least used ones past the cap. */
export async function openSession(ctx: Context, memberId: string, deviceName: string): Promise<string> {
  const leastUsed = ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.memberId, memberId))
    .orderBy(desc(sessions.lastUsedAt), sessions.id)
    .offset(MAX_SESSIONS - 1);
  await endSessions(ctx, inArray(sessions.id, leastUsed));
  const token = randomBytes(32).toString('base64url');
  const now = ctx.clock.now();
  await ctx.db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), memberId, deviceName, createdAt: now, lastUsedAt: now });
  return token;
}

export async function endSession(ctx: Context, memberId: string, sessionId: string): Promise<void> {
  const own = and(eq(sessions.memberId, memberId), eq(sessions.id, sessionId));
  orNotFound((await endSessions(ctx, own, { revoked: true }))[0]);
}

/** Signs a member out everywhere. */
export async function endSessionsOf(ctx: Context, memberId: string): Promise<void> {
  await endSessions(ctx, eq(sessions.memberId, memberId));
}

export const expiredSessionsSweep: Sweep = {
  name: 'sessions',
  everyMs: HOUR,
  async run(ctx) {
    const expired = ctx.db
      .select({ id: sessions.id })
      .from(sessions)
      .where(lte(sessions.lastUsedAt, ctx.clock.after(-SESSION_LIFE_MS)))
      .limit(SWEEP_BATCH);
    while ((await endSessions(ctx, inArray(sessions.id, expired))).length === SWEEP_BATCH);
    await ctx.db.delete(endedSessions).where(lt(endedSessions.at, ctx.clock.after(-ENDING_KEPT_MS)));
  },
};

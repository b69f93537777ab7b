import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  invitePath,
  inviteProblems,
  type Invite,
  type InviteState,
  type NewInvite,
  type PageQuery,
} from '@marketplace/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { renderSVG } from 'uqr';
import {
  invalidField,
  orNotFound,
  newestFirst,
  readPage,
  reason,
  Refusal,
  singleRow,
  type Context,
} from '../../../platform';
import { changeMember, lockUnpurged } from '../changes';
import { toSummary } from '../members';
import { invites, users } from '../tables';
import { ADMITTED, admissionOfNewcomers } from './applications';

type InviteRow = typeof invites.$inferSelect;

const unknownInvite = reason(404, 'invite_unknown', inviteProblems.unknown);
const inThePast = { en: 'Choose a time in the future', es: 'Elige un momento futuro' };
/** The quiet zone that the QR standard asks for, and modules large enough to print. */
const QR_OPTIONS = { ecc: 'M', border: 4, pixelSize: 16 } as const;

function stateOf(ctx: Context, { revokedAt, expiresAt, uses, maxUses }: InviteRow): InviteState {
  if (revokedAt) return 'revoked';
  if (maxUses !== null && uses >= maxUses) return 'used_up';
  return expiresAt && expiresAt <= ctx.clock.now() ? 'expired' : 'valid';
}

const toInvite = (ctx: Context, row: InviteRow): Invite => ({
  ...row,
  state: stateOf(ctx, row),
  expiresAt: row.expiresAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

const newCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
    '',
  );

export async function createInvite(
  ctx: Context,
  createdBy: string | null,
  terms: NewInvite,
): Promise<Invite> {
  const createdAt = ctx.clock.now();
  if (terms.expiresAt && terms.expiresAt <= createdAt) throw invalidField('expiresAt', inThePast);
  const rows = await ctx.db
    .insert(invites)
    .values({ ...terms, code: newCode(), createdBy, createdAt })
    .returning();
  return toInvite(ctx, singleRow(rows));
}

export const listInvites = (ctx: Context, page: PageQuery) =>
  readPage(ctx.db.select().from(invites), page, {
    order: newestFirst(invites.createdAt, invites.id),
    keyOf: (row) => [row.createdAt, row.id],
    toItems: (rows) => rows.map((row) => toInvite(ctx, row)),
  });

export const readInvite = async (ctx: Context, id: string) =>
  toInvite(ctx, orNotFound((await ctx.db.select().from(invites).where(eq(invites.id, id)))[0]));

export const listInvited = (ctx: Context, inviteId: string, page: PageQuery) =>
  readPage(ctx.db.select().from(users), page, {
    where: and(eq(users.inviteId, inviteId), isNull(users.deletionRequestedAt)),
    order: newestFirst(users.createdAt, users.id),
    keyOf: (user) => [user.createdAt, user.id],
    toItems: (rows) => rows.map((user) => ({ ...toSummary(user), createdAt: user.createdAt.toISOString() })),
  });

export async function revokeInvite(ctx: Context, id: string): Promise<void> {
  const [revoked] = await ctx.db
    .update(invites)
    .set({ revokedAt: sql`coalesce(${invites.revokedAt}, ${ctx.clock.now().toISOString()})` })
    .where(eq(invites.id, id))
    .returning();
  orNotFound(revoked);
}

const selectByCode = (ctx: Context, code: string) =>
  ctx.db.select().from(invites).where(eq(invites.code, code));

export const checkInvite = async (ctx: Context, code: string) =>
  stateOf(ctx, orNotFound((await selectByCode(ctx, code))[0], unknownInvite));

export async function drawInviteQr(ctx: Context, origin: string, code: string): Promise<Buffer> {
  await checkInvite(ctx, code);
  return sharp(Buffer.from(renderSVG(origin + invitePath(code), QR_OPTIONS)))
    .png()
    .toBuffer();
}

/** Spends one use on someone whom the invite brought in, and none on a member who merely opens the link. */
export function acceptInvite(outer: Context, memberId: string, code: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    const isOpen = (await admissionOfNewcomers(ctx)) === 'admitted';
    const invite = orNotFound((await selectByCode(ctx, code).for('no key update'))[0], unknownInvite);
    const member = await lockUnpurged(ctx, memberId);
    if (member.inviteId === invite.id) return;
    const state = stateOf(ctx, invite);
    if (state !== 'valid') throw new Refusal(reason(410, `invite_${state}`, inviteProblems[state]));

    const walkedIn = isOpen && !member.inviteId && member.createdAt >= invite.createdAt;
    if (member.admission === 'admitted' && !walkedIn) return;
    await ctx.db
      .update(invites)
      .set({ uses: invite.uses + 1 })
      .where(eq(invites.id, invite.id));
    await changeMember(ctx, member, { ...ADMITTED, inviteId: invite.id });
  });
}

/** The invites stay in force, without what their maker typed. */
export async function forgetInvitesOf(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.update(invites).set({ label: '', createdBy: null }).where(eq(invites.createdBy, memberId));
}

import { and, eq, or, sql, type SQLWrapper } from 'drizzle-orm';
import { orNotFound, Refusal, type Context } from '../../platform';
import { mayTalk, notBlocked } from '../accounts';
import { cannotMessage } from './refusals';
import { conversations } from './tables';

type Member = string | SQLWrapper;

export const takesPart = (memberId: Member) =>
  or(eq(conversations.lowId, memberId), eq(conversations.highId, memberId));

export const partnerIdFor = (memberId: Member) =>
  sql<string>`case when ${conversations.lowId} = ${memberId} then ${conversations.highId} else ${conversations.lowId} end`;

async function standingIn(ctx: Context, conversationId: string, memberId: string) {
  const [standing] = await ctx.db
    .select({
      partnerId: partnerIdFor(memberId),
      readable: notBlocked(conversations.lowId, conversations.highId),
      open: mayTalk(conversations.lowId, conversations.highId),
    })
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), takesPart(memberId)));
  return orNotFound(standing);
}

/** The other member's id. 404 for an outsider, and a refusal when the two may not write to each other. */
export async function chatPartner(ctx: Context, conversationId: string, memberId: string): Promise<string> {
  const { partnerId, open } = await standingIn(ctx, conversationId, memberId);
  if (!open) throw new Refusal(cannotMessage);
  return partnerId;
}

/** History outlasts a partner's account, but a block hides it from both. */
export async function requireReader(ctx: Context, conversationId: string, memberId: string): Promise<void> {
  if (!(await standingIn(ctx, conversationId, memberId)).readable) throw new Refusal(cannotMessage);
}

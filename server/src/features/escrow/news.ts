import {
  ESCROW_NEWS_WORDS,
  formatMoney,
  type EscrowActor,
  type EscrowNews,
  type EscrowParty,
  type Language,
} from '@marketplace/contract';
import { and, eq, gt, lte } from 'drizzle-orm';
import { DAY, type Context } from '../../platform';
import { postEscrowNews } from '../chat';
import { escrows, type EscrowRow } from './tables';

type Event = EscrowNews['event'];

const REMINDER_AHEAD_MS = DAY;

/** The provider only confirms what the buyer did. */
const MADE_BY: Partial<Record<EscrowActor, EscrowParty>> = {
  buyer: 'buyer',
  provider: 'buyer',
  seller: 'seller',
};

export function pushNews(
  ctx: Context,
  { id, conversationId, title, amount, currency }: EscrowRow,
  event: Event,
  memberId: string,
) {
  const notice = (language: Language) => ({
    title: ESCROW_NEWS_WORDS[event][language],
    body: [formatMoney(amount, currency, language), title].filter(Boolean).join(' · '),
    path: `/escrow/${id}`,
    conversationId,
  });
  return ctx.announce('memberNotified', { memberId, notice });
}

async function postNews(ctx: Context, escrow: EscrowRow, event: Event, at: Date, memberIds: string[]) {
  const news = { escrowId: escrow.id, event, at: at.toISOString() };
  await postEscrowNews(ctx, escrow.conversationId, news, memberIds);
  for (const memberId of memberIds) await pushNews(ctx, escrow, event, memberId);
}

/** A new state is unread for, and pushed to, each party who did not bring it about. */
export function tellOfStep(ctx: Context, escrow: EscrowRow, actor: EscrowActor) {
  const others = (['buyer', 'seller'] as const).filter((party) => party !== MADE_BY[actor]);
  const memberIds = others.map((party) => escrow[`${party}Id`]);
  return postNews(ctx, escrow, escrow.state, escrow.changedAt, memberIds);
}

export async function remindBuyers(outer: Context): Promise<void> {
  const isDue = and(
    eq(escrows.state, 'delivered'),
    eq(escrows.reminded, false),
    gt(escrows.deadline, outer.clock.now()),
    lte(escrows.deadline, outer.clock.after(REMINDER_AHEAD_MS)),
  );
  for (const { id } of await outer.db.select({ id: escrows.id }).from(escrows).where(isDue)) {
    await outer.transaction(async (ctx) => {
      const [escrow] = await ctx.db
        .update(escrows)
        .set({ reminded: true })
        .where(and(eq(escrows.id, id), isDue))
        .returning();
      if (escrow) await postNews(ctx, escrow, 'reminder', ctx.clock.now(), [escrow.buyerId]);
    });
  }
}

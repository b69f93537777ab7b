import {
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

const TITLES: Record<Event, Record<Language, string>> = {
  requested: { en: 'Payment request', es: 'Solicitud de pago' },
  funded: { en: 'Paid and held in escrow', es: 'Pagado y en garantía' },
  delivered: { en: 'Marked as delivered', es: 'Marcado como entregado' },
  reminder: { en: 'Your payment is released within a day', es: 'Tu pago se libera en menos de un día' },
  released: { en: 'Payment released', es: 'Pago liberado' },
  disputed: { en: 'Dispute opened', es: 'Disputa abierta' },
  refunded: { en: 'Payment refunded', es: 'Pago reembolsado' },
  cancelled: { en: 'Request cancelled', es: 'Solicitud cancelada' },
  expired: { en: 'Request expired', es: 'Solicitud caducada' },
};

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
    title: TITLES[event][language],
    body: [formatMoney(amount, currency, language), title].filter(Boolean).join(' · '),
    path: `/escrow/${id}`,
    conversationId,
  });
  return ctx.announce('memberNotified', { memberId, notice });
}

async function tell(ctx: Context, escrow: EscrowRow, event: Event, at: Date, memberIds: string[]) {
  const news = { escrowId: escrow.id, event, at: at.toISOString() };
  await postEscrowNews(ctx, escrow.conversationId, news, memberIds);
  for (const memberId of memberIds) await pushNews(ctx, escrow, event, memberId);
}

/** A new state is unread for, and pushed to, each party who did not bring it about. */
export function tellOfStep(ctx: Context, escrow: EscrowRow, actor: EscrowActor) {
  const others = (['buyer', 'seller'] as const).filter((party) => party !== MADE_BY[actor]);
  return tell(
    ctx,
    escrow,
    escrow.state,
    escrow.changedAt,
    others.map((party) => escrow[`${party}Id`]),
  );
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
      if (escrow) await tell(ctx, escrow, 'reminder', ctx.clock.now(), [escrow.buyerId]);
    });
  }
}

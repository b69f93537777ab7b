import type { NoticeFrame, PageQuery } from '@marketplace/contract';
import { and, eq, lte } from 'drizzle-orm';
import { newestFirst, readPage, sendFrames, type Context, type ExportPart } from '../../platform';
import { readCommunity } from '../accounts';
import { notices } from './tables';

type News = Pick<typeof notices.$inferInsert, 'kind' | 'title' | 'reason' | 'adminId'>;

const PUSHED = {
  en: { title: 'A notice from the admins', body: 'Open it to read what has changed and why' },
  es: { title: 'Un aviso de los administradores', body: 'Ábrelo para leer qué ha cambiado y por qué' },
};

export async function addNotice(ctx: Context, memberId: string, news: News): Promise<void> {
  await ctx.db.insert(notices).values({ ...news, memberId, at: ctx.clock.now() });
  await sendFrames<NoticeFrame>(ctx, [{ to: [memberId], frame: { type: 'notice' } }]);
}

/** Adds a notice, and pushes it to the member's devices. */
export async function notify(ctx: Context, memberId: string, news: News): Promise<void> {
  await addNotice(ctx, memberId, news);
  await ctx.announce('memberNotified', {
    memberId,
    notice: (language) => ({ ...PUSHED[language], path: '/notices' }),
  });
}

export const listNotices = (ctx: Context, memberId: string, page: PageQuery) =>
  readPage(ctx.db.select().from(notices), page, {
    where: eq(notices.memberId, memberId),
    order: newestFirst(notices.at, notices.id),
    keyOf: ({ at, id }) => [at, id],
    toItems: async (rows) => {
      const contact = rows.length > 0 ? (await readCommunity(ctx)).contact : '';
      return rows.map((row) => ({ ...row, contact, at: row.at.toISOString() }));
    },
  });

/** One that came after the newest that the member saw stays unread. */
export async function markNoticesRead(ctx: Context, memberId: string, upTo: Date): Promise<void> {
  await ctx.db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.memberId, memberId), lte(notices.at, upTo), eq(notices.read, false)));
}

export const exportNotices: ExportPart = async (ctx, { memberId, archive }) => {
  const { kind, title, reason, at } = notices;
  archive.add(
    'notices',
    await ctx.db
      .select({ kind, title, reason, at })
      .from(notices)
      .where(eq(notices.memberId, memberId))
      .orderBy(at),
  );
  archive.add(
    'notices-given',
    await ctx.db.select({ kind, reason, at }).from(notices).where(eq(notices.adminId, memberId)),
  );
};

/** A notice that they gave as an admin stays, without their words. */
export async function forgetNotices(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.delete(notices).where(eq(notices.memberId, memberId));
  await ctx.db.update(notices).set({ reason: '' }).where(eq(notices.adminId, memberId));
}

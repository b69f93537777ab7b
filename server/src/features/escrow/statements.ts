import {
  partyOf,
  STATEMENT_LIMITS,
  type DisputeStatement,
  type NewStatement,
  type StatementFrame,
} from '@marketplace/contract';
import { and, eq } from 'drizzle-orm';
import {
  attachPhotos,
  keepPhotos,
  orNotFound,
  reason,
  Refusal,
  sendFrames,
  singleRow,
  toPhoto,
  type Context,
  type ExportPart,
} from '../../platform';
import { disputeStatements as statements } from './tables';
import { findEscrow, lockEscrow } from './transitions';

const notDisputed = reason(409, 'wrong_state', {
  en: 'Statements can be added only while the dispute is open',
  es: 'Solo se pueden añadir declaraciones mientras la disputa está abierta',
});

const tooMany = reason(409, 'too_many_statements', {
  en: `You can add at most ${STATEMENT_LIMITS.perParty} statements to a dispute`,
  es: `Puedes añadir como máximo ${STATEMENT_LIMITS.perParty} declaraciones a una disputa`,
});

export function addStatement(
  outer: Context,
  escrowId: string,
  authorId: string,
  { text, photoIds: ids }: NewStatement,
): Promise<void> {
  return outer.transaction(async (ctx) => {
    const escrow = await findEscrow(ctx, escrowId);
    orNotFound(partyOf(escrow, authorId));
    if ((await lockEscrow(ctx, escrow)).state !== 'disputed') throw new Refusal(notDisputed);
    const own = and(eq(statements.escrowId, escrowId), eq(statements.authorId, authorId));
    if ((await ctx.db.$count(statements, own)) >= STATEMENT_LIMITS.perParty) throw new Refusal(tooMany);

    const parties = [escrow.buyerId, escrow.sellerId];
    const photos = await attachPhotos(ctx, { ownerId: authorId, ids, field: 'photoIds', private: true });
    const { id } = singleRow(
      await ctx.db
        .insert(statements)
        .values({ escrowId, authorId, text, photos, at: ctx.clock.now() })
        .returning({ id: statements.id }),
    );
    await keepPhotos(ctx, { keeperId: id, ids, readerIds: parties });
    await sendFrames<StatementFrame>(ctx, [{ to: parties, frame: { type: 'statement', escrowId } }]);
  });
}

export async function listStatements(ctx: Context, escrowId: string): Promise<DisputeStatement[]> {
  const rows = await ctx.db
    .select()
    .from(statements)
    .where(eq(statements.escrowId, escrowId))
    .orderBy(statements.at, statements.id);
  return rows.map((row) => ({ ...row, photos: row.photos.map(toPhoto), at: row.at.toISOString() }));
}

export const exportStatements: ExportPart = async (ctx, { memberId, archive }) => {
  const own = await ctx.db
    .select()
    .from(statements)
    .where(eq(statements.authorId, memberId))
    .orderBy(statements.at);
  archive.add(
    'dispute-statements',
    own.map(({ escrowId, text, photos, at }) => ({ escrowId, text, photos: photos.map(({ id }) => id), at })),
  );
};

export async function forgetStatementsOf(ctx: Context, authorId: string): Promise<void> {
  await ctx.db.delete(statements).where(eq(statements.authorId, authorId));
}

import { hash } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { DAY, HOUR } from '../clock';
import type { Context } from '../context';
import { singleRow } from '../database/queries';
import { orNotFound, Refusal, refusals } from '../refusal';
import type { Sweep } from '../sweeps';
import { idempotencyKeys } from '../tables';

const KEPT_MS = DAY;

interface Attempt {
  memberId: string;
  key: string;
  request: unknown;
}

/** The key commits with what it made. A twin request waits on its row, then gets the first answer. */
export function onlyOnce(outer: Context, attempt: Attempt, create: (ctx: Context) => Promise<unknown>) {
  const { memberId } = attempt;
  const key = hash('sha256', attempt.key);
  const requestHash = hash('sha256', JSON.stringify(attempt.request));
  const thisKey = and(eq(idempotencyKeys.memberId, memberId), eq(idempotencyKeys.key, key));

  return outer.transaction(async (ctx) => {
    const claimed = await ctx.db
      .insert(idempotencyKeys)
      .values({ memberId, key, requestHash, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length === 0) {
      const earlier = singleRow(await ctx.db.select().from(idempotencyKeys).where(thisKey));
      if (earlier.requestHash !== requestHash) throw new Refusal(refusals.keyReused);
      return orNotFound(earlier.response);
    }
    const response = await create(ctx);
    await ctx.db.update(idempotencyKeys).set({ response }).where(thisKey);
    return response;
  });
}

/** Erases every stored answer that holds one of the ids. Its key stays, so that a retry makes nothing. */
export async function forgetAnswersShowing(ctx: Context, ids: string[]): Promise<void> {
  const showsOne = sql`exists (
    select from jsonb_path_query(${idempotencyKeys.response}, 'strict $.** ? (@.type() == "string")') shown
    where shown #>> '{}' = any (${sql.param(ids)}::text[]))`;
  await ctx.db.update(idempotencyKeys).set({ response: null }).where(showsOne);
}

/** Other members' answers go too if they show this member, as a conversation or an escrow does. */
export async function forgetKeysOf(ctx: Context, { memberId }: { memberId: string }): Promise<void> {
  await ctx.db.delete(idempotencyKeys).where(eq(idempotencyKeys.memberId, memberId));
  await forgetAnswersShowing(ctx, [memberId]);
}

export const expiredKeysSweep: Sweep = {
  name: 'idempotency keys',
  everyMs: HOUR,
  run: (ctx) =>
    ctx.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, ctx.clock.after(-KEPT_MS))),
};

import { hash } from 'node:crypto';
import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { DAY, HOUR } from '../clock';
import type { Context } from '../context';
import { singleRow } from '../database/queries';
import { Refusal, refusals } from '../refusal';
import type { Sweep } from '../sweeps';
import { idempotencyKeys } from '../tables';

const KEPT_MS = DAY;
/** In place of a request's hash, on a key that was closed before any request came with it. */
const CLOSED = 'closed';

const withId = z.object({ id: z.string() });
export const idOf = (answer: unknown) => withId.safeParse(answer).data?.id ?? null;

interface Attempt {
  memberId: string;
  key: string;
}

const rowOf = ({ memberId, key }: Attempt) =>
  and(eq(idempotencyKeys.memberId, memberId), eq(idempotencyKeys.key, hash('sha256', key)));

/** Takes the key, or else gives its earlier use. It waits for a request that is still at work with the key. */
async function claim(ctx: Context, attempt: Attempt, requestHash: string) {
  const claimed = await ctx.db
    .insert(idempotencyKeys)
    .values({
      memberId: attempt.memberId,
      key: hash('sha256', attempt.key),
      requestHash,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key });
  if (claimed.length > 0) return undefined;
  return singleRow(await ctx.db.select().from(idempotencyKeys).where(rowOf(attempt)));
}

/** The key commits with its effect. No answer is stored, since it would outlive the purge of those it shows. */
export function onlyOnce(
  outer: Context,
  attempt: Attempt & { request: unknown },
  act: (ctx: Context) => Promise<unknown>,
  answerAgain: (ctx: Context, madeId: string | null) => Promise<unknown>,
) {
  const requestHash = hash('sha256', JSON.stringify(attempt.request));
  return outer.transaction(async (ctx) => {
    const earlier = await claim(ctx, attempt, requestHash);
    if (earlier) {
      if (earlier.requestHash !== requestHash) throw new Refusal(refusals.keyReused);
      return answerAgain(ctx, earlier.madeId);
    }
    const answer = await act(ctx);
    const madeId = idOf(answer);
    if (madeId) await ctx.db.update(idempotencyKeys).set({ madeId }).where(rowOf(attempt));
    return answer;
  });
}

/** Says whether a change was made with the key. A "no" is final: a request that arrives late is refused. */
export async function settleAttempt(ctx: Context, attempt: Attempt): Promise<{ done: boolean }> {
  const earlier = await claim(ctx, attempt, CLOSED);
  return { done: earlier !== undefined && earlier.requestHash !== CLOSED };
}

export async function forgetKeysOf(ctx: Context, { memberId }: { memberId: string }): Promise<void> {
  await ctx.db.delete(idempotencyKeys).where(eq(idempotencyKeys.memberId, memberId));
}

export const expiredKeysSweep: Sweep = {
  name: 'idempotency keys',
  everyMs: HOUR,
  run: (ctx) =>
    ctx.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, ctx.clock.after(-KEPT_MS))),
};

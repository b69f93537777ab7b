import { sql } from 'drizzle-orm';
import { SECOND } from './clock';
import type { Context } from './context';
import { checkPhotoFolder } from './photos/folder';
import { Refusal, refusals } from './refusal';
import { withTimeout } from './withTimeout';

const ANSWER_WITHIN_MS = 3 * SECOND;

/** Callers share the check in progress, since anyone may ask as often as they like. */
export function healthCheck(ctx: Context): () => Promise<void> {
  let checking: Promise<unknown> | undefined;
  const checkAll = async () => {
    await ctx.db.execute(sql`select 1`);
    await checkPhotoFolder(ctx.config);
  };
  return async () => {
    checking ??= checkAll().finally(() => (checking = undefined));
    await withTimeout(ANSWER_WITHIN_MS, checking).catch((err: unknown) => {
      ctx.log.warn({ err }, 'health check failed');
      throw new Refusal(refusals.unavailable);
    });
  };
}

import type { Context } from '../context';
import type { Scope } from './tables';
import { recountWords, type Indexed } from './vocabulary';

const BATCH = 1000;

/**
 * Indexes the rows that have no words yet, which a migration cannot do in SQL. `indexSome` locks and fills up to
 * `count` of them, so processes that start together share the work.
 */
export async function indexBacklog(
  root: Context,
  scope: Scope,
  indexSome: (ctx: Context, count: number) => Promise<Indexed[]>,
): Promise<void> {
  const indexBatch = async (ctx: Context) => {
    const rows = await indexSome(ctx, BATCH);
    await recountWords(ctx, scope, [], rows);
    return rows.length;
  };
  while ((await root.transaction(indexBatch)) > 0);
}

import { setImmediate } from 'node:timers/promises';

const LONGEST_TURN_MS = 10;
let turnBegan = 0;

/** Lets other requests run during a long plan. */
export async function giveWay(): Promise<void> {
  if (performance.now() - turnBegan < LONGEST_TURN_MS) return;
  await setImmediate();
  turnBegan = performance.now();
}

export async function mapGivingWay<Item, Result>(items: Item[], map: (item: Item, index: number) => Result) {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    await giveWay();
    results.push(map(item, index));
  }
  return results;
}

/** A seeded generator, so that a run can be replayed. */
export function seeded(seed: number) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (count: number) => Math.floor(next() * count);
  return {
    below,
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    /** Favours the first items, as real use does. */
    favour: <Item>(items: readonly Item[]) => items[Math.floor(next() ** 3 * items.length)] as Item,
  };
}

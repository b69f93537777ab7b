interface Weighted {
  id: string;
  weight: number;
}

const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Numbers in [0, 1) that cover it evenly, so that shares match the weights after dozens of calls, not thousands. */
export function evenSequence(start: number): () => number {
  let last = start;
  return () => (last = (last + GOLDEN_RATIO) % 1);
}

/**
 * The ads lie on a wheel, each on an arc as long as its weight. After an ad, the wheel turns from a point on its
 * arc by half a turn, give or take what the longest arc allows. Every slot then follows the weights, and an ad
 * follows itself only if it weighs more than all the others together. `draw` and `sway` are from 0 to 1.
 */
export function pickByWeight<Ad extends Weighted>(
  ads: Ad[],
  previousId: string | undefined,
  draw: number,
  sway: number,
) {
  let [total, heaviest] = [0, 0];
  let onPrevious: number | undefined;
  for (const { id, weight } of ads) {
    if (id === previousId) onPrevious = total + draw * weight;
    total += weight;
    heaviest = Math.max(heaviest, weight);
  }
  const turn = total / 2 + (sway - 0.5) * Math.max(0, total - 2 * heaviest);
  let left = onPrevious === undefined ? draw * total : (onPrevious + turn) % total;
  return ads.find(({ weight }) => (left -= weight) < 0);
}

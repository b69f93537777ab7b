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

/** The ad at `draw`, from 0 to 1, along the ads' weights. The one before repeats only if it is alone. */
export function pickAd<Ad extends Weighted>(ads: Ad[], previousId: string | undefined, draw: number) {
  const previous = previousId && ads.find(({ id }) => id === previousId);
  let total = 0;
  for (const ad of ads) if (ad !== previous) total += ad.weight;
  let left = Math.floor(draw * total);
  for (const ad of ads) if (ad !== previous && (left -= ad.weight) < 0) return ad;
  return ads[0];
}

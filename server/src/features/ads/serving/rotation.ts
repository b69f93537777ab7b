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
  const weightOf = (ad: Ad) => (ad.id === previousId ? 0 : ad.weight);
  let left = draw * ads.reduce((sum, ad) => sum + weightOf(ad), 0);
  return ads.find((ad) => (left -= weightOf(ad)) < 0) ?? ads[0];
}

export function countMatches<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  return items.filter(isMatch).length;
}

/** Returns 0 for no items. */
export function getMatchRatio<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  return items.length === 0 ? 0 : countMatches(items, isMatch) / items.length;
}

/** Returns the first item with the highest score, or `undefined` when no score is positive. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return bestScore > 0 ? items[scores.indexOf(bestScore)] : undefined;
}

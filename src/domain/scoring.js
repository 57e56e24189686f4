const TWO_STAR_PERCENTAGE = 70;

/** Returns the stars (1 to 3) and the score (0 to 100) of a completed round. */
export function scoreRound({ firstTryCount, questionCount }) {
  const score = Math.round((100 * firstTryCount) / questionCount);
  if (firstTryCount === questionCount) {
    return { stars: 3, score };
  }
  // Integer arithmetic compares the unrounded ratio.
  const hasTwoStars =
    100 * firstTryCount >= TWO_STAR_PERCENTAGE * questionCount;
  return { stars: hasTwoStars ? 2 : 1, score };
}

/**
 * Returns `results` with `contentId` completed. A result keeps the best stars;
 * unscored content is completed with 0 stars.
 */
export function applyResult(results, { contentId, stars = 0, endedAt }) {
  const bestStars = Math.max(stars, results[contentId]?.stars ?? 0);
  return { ...results, [contentId]: { stars: bestStars, playedAt: endedAt } };
}

export function sumStars(results) {
  return Object.values(results).reduce((sum, { stars }) => sum + stars, 0);
}

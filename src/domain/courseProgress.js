import minBy from 'lodash/minBy';

/**
 * Summarises one game from its `stages`, each `{ stars, isCompleted, lockReason }`
 * in order. The next stage is the first open one not yet completed, or else the
 * open one with the fewest stars.
 */
export function summarizeStages(stages) {
  const openStages = stages.filter(stage => !stage.lockReason);
  const unplayedStage = openStages.find(stage => !stage.isCompleted);
  return {
    bestStars: Math.max(...stages.map(stage => stage.stars)),
    completedCount: stages.filter(stage => stage.isCompleted).length,
    nextStage: unplayedStage ?? minBy(openStages, 'stars'),
    hasUnplayedOpenStage: Boolean(unplayedStage),
    needsSubscription: !unplayedStage && openStages.length < stages.length,
  };
}

/**
 * Returns the index of the game to play next: among those with an open stage
 * left, the first with the fewest completed stages; otherwise the one with the
 * fewest stars.
 */
export function findNextGameIndex(summaries) {
  const unfinished = summaries.filter(summary => summary.hasUnplayedOpenStage);
  return summaries.indexOf(
    minBy(unfinished, 'completedCount') ??
      minBy(summaries, summary => summary.nextStage.stars),
  );
}

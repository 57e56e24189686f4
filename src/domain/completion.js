import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import {
  CLASS_LEVELS,
  LADDER_LEVEL_COUNT,
  LADDER_PASS_COUNT,
} from '../config/constants';
import { INITIAL_LADDER, isLadderComplete } from './ladder';

/** Counts `items` only, since `results` also holds single characters and removed content. */
function summarizeItems(items, results) {
  const completedItems = items.filter(({ id }) => id in results);
  return {
    completedCount: completedItems.length,
    itemCount: items.length,
    stars: sumBy(completedItems, ({ id }) => results[id].stars),
  };
}

/** Returns 0 only before the first item is completed, and 100 only after the last. */
export function getCompletionPercentage({ completedCount, itemCount }) {
  if (completedCount === 0) {
    return 0;
  }
  return completedCount === itemCount
    ? 100
    : clamp(Math.round((100 * completedCount) / itemCount), 1, 99);
}

/** Summarises what a child of `classLevel` sees of `chapter`, without the play zone. */
export function summarizeChapter({ items, results, chapter, classLevel }) {
  return summarizeItems(
    items.filter(
      item =>
        item.chapter === chapter &&
        item.kind !== 'play' &&
        [classLevel, 'all'].includes(item.level),
    ),
    results,
  );
}

/**
 * Returns a certificate for each class whose Chapter 1 course has a completed
 * item: `{ classLevel, completedCount, itemCount, stars, isCompleted }`.
 */
export function listCertificates(items, results) {
  const courseItems = items.filter(
    ({ chapter, kind }) => chapter === 1 && kind === 'game',
  );
  return CLASS_LEVELS.map(classLevel => {
    const summary = summarizeItems(
      courseItems.filter(({ level }) => level === classLevel),
      results,
    );
    const isCompleted = summary.completedCount === summary.itemCount;
    return { classLevel, ...summary, isCompleted };
  }).filter(({ completedCount }) => completedCount > 0);
}

function getLadderStatus(ladder) {
  if (ladder.questionCount === 0) {
    return 'notStarted';
  }
  return isLadderComplete(ladder) ? 'completed' : 'climbing';
}

/** Summarises a ladder. `firstTryPercentage` is null before the first answer. */
export function summarizeLadder(ladder = INITIAL_LADDER) {
  const { unlockedLevel, passedCount, questionCount, firstTryCount } = ladder;
  return {
    status: getLadderStatus(ladder),
    level: unlockedLevel,
    percentage: getCompletionPercentage({
      completedCount: (unlockedLevel - 1) * LADDER_PASS_COUNT + passedCount,
      itemCount: LADDER_LEVEL_COUNT * LADDER_PASS_COUNT,
    }),
    firstTryPercentage:
      questionCount > 0
        ? Math.round((100 * firstTryCount) / questionCount)
        : null,
  };
}

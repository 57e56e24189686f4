import { LADDER_LEVEL_COUNT, LADDER_PASS_COUNT } from '../config/constants';

export const INITIAL_LADDER = {
  unlockedLevel: 1,
  passedCount: 0,
  questionCount: 0,
  firstTryCount: 0,
};

export function isLadderComplete({ unlockedLevel, passedCount }) {
  return (
    unlockedLevel === LADDER_LEVEL_COUNT && passedCount === LADDER_PASS_COUNT
  );
}

function countFirstTry(ladder, correct) {
  return {
    ...ladder,
    questionCount: ladder.questionCount + 1,
    firstTryCount: ladder.firstTryCount + (correct ? 1 : 0),
  };
}

function countPass(ladder) {
  const passedCount = Math.min(ladder.passedCount + 1, LADDER_PASS_COUNT);
  const isUnlock =
    passedCount === LADDER_PASS_COUNT &&
    ladder.unlockedLevel < LADDER_LEVEL_COUNT;
  return isUnlock
    ? { ...ladder, unlockedLevel: ladder.unlockedLevel + 1, passedCount: 0 }
    : { ...ladder, passedCount };
}

/** Returns `ladder` after an answer. Only an answer at `unlockedLevel` climbs. */
export function applyLadderAttempt(ladder, { level, correct, firstTry }) {
  const counted = firstTry ? countFirstTry(ladder, correct) : ladder;
  return correct && level === ladder.unlockedLevel
    ? countPass(counted)
    : counted;
}

/** Returns what there is to celebrate between two states of a ladder, or null. */
export function findLadderEvent(before = INITIAL_LADDER, after = before) {
  if (after.unlockedLevel > before.unlockedLevel) {
    return { type: 'unlocked', level: after.unlockedLevel };
  }
  return isLadderComplete(after) && !isLadderComplete(before)
    ? { type: 'completed', level: after.unlockedLevel }
    : null;
}

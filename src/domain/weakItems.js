const MASTERY_SUCCESS_COUNT = 3;

export function getWeakItemKey({ type, id }) {
  return `${type}:${id}`;
}

/**
 * Counts one first try in `confusions`, which maps an expected choice id to
 * how often it was asked and how often each other choice was picked for it.
 */
function countChoice(confusions, choice) {
  if (!choice) {
    return confusions;
  }
  const { expectedId, chosenId } = choice;
  const { askedCount = 0, chosenCounts = {} } = confusions[expectedId] ?? {};
  return {
    ...confusions,
    [expectedId]: {
      askedCount: askedCount + 1,
      chosenCounts:
        chosenId === expectedId
          ? chosenCounts
          : { ...chosenCounts, [chosenId]: (chosenCounts[chosenId] ?? 0) + 1 },
    },
  };
}

function applyMiss(weakItem, { learningItem, questionId, choice, at }) {
  return {
    itemType: learningItem.type,
    itemId: learningItem.id,
    state: 'weak',
    missCount: (weakItem?.missCount ?? 0) + 1,
    successCount: 0,
    lastMissAt: at,
    lastMissedQuestionId: questionId,
    confusions: countChoice(weakItem?.confusions ?? {}, choice),
  };
}

function applySuccess(weakItem, { choice }) {
  const successCount = Math.min(
    weakItem.successCount + 1,
    MASTERY_SUCCESS_COUNT,
  );
  return {
    ...weakItem,
    state: successCount === MASTERY_SUCCESS_COUNT ? 'mastered' : 'reviewing',
    successCount,
    confusions: countChoice(weakItem.confusions, choice),
  };
}

/** Returns `weakItems` after `attempt`. Only the first try at a question counts. */
export function applyWeakItemAttempt(weakItems, attempt) {
  if (!attempt.firstTry) {
    return weakItems;
  }
  const key = getWeakItemKey(attempt.learningItem);
  const weakItem = weakItems[key];
  if (!attempt.correct) {
    return { ...weakItems, [key]: applyMiss(weakItem, attempt) };
  }
  return weakItem && attempt.hasMasteryCredit
    ? { ...weakItems, [key]: applySuccess(weakItem, attempt) }
    : weakItems;
}

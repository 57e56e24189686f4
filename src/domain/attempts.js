import find from 'lodash/find';
import minBy from 'lodash/minBy';
import { isCorrectResponse } from './answers';
import { getWeakItemKey } from './weakItems';

/** Returns every learning item that a response to `question` can count for. */
export function listLearningItems({ learningItem, partLearningItems }) {
  return partLearningItems ? Object.values(partLearningItems) : [learningItem];
}

/** Returns the learning item of the first part of the answer that `response` has wrong. */
function findMissedItem(question, response) {
  const { answer, learningItem, partLearningItems } = question;
  const isPartWrong = (_, key) => response[key] !== answer.value[key];
  return find(partLearningItems, isPartWrong) ?? learningItem;
}

/** Returns the learning item of `question` that is furthest from mastery in `weakItems`. */
function findWeakestItem(question, weakItems) {
  return minBy(
    listLearningItems(question),
    item => weakItems[getWeakItemKey(item)]?.successCount ?? Infinity,
  );
}

/** Returns which choice was picked for which, where that can show a confusion. */
function describeChoice({ answer, learningItem }, response) {
  const isSingleChoice =
    answer.rule === 'equals' && typeof answer.value === 'string';
  return isSingleChoice && learningItem.type !== 'skill'
    ? { expectedId: answer.value, chosenId: response }
    : null;
}

/** Judges `response` and returns everything that progress tracking needs to know of it. */
export function createAttempt({
  question,
  response,
  missCount,
  isAudioMissing,
  weakItems = {},
  at,
}) {
  const { ladderLevel, subject } = question;
  const correct = isCorrectResponse(question, response);
  const learningItem = correct
    ? findWeakestItem(question, weakItems)
    : findMissedItem(question, response);
  return {
    questionId: question.id,
    correct,
    firstTry: missCount === 0,
    at,
    learningItem: { type: learningItem.type, id: learningItem.id },
    choice: describeChoice(question, response),
    // Without audio the screen shows `fallbackPrompt`, which gives the answer away.
    hasMasteryCredit: !(isAudioMissing && question.fallbackPrompt),
    ladder: ladderLevel ? { subject, level: ladderLevel } : null,
  };
}

import sortBy from 'lodash/sortBy';
import { getContentIdOfQuestion } from '../content/defineQuestionSet';
import { pickItem } from '../utils/random';
import { listLearningItems } from './attempts';

const REVIEW_SET_LENGTH = 10;

export function isMastered({ state }) {
  return state === 'mastered';
}

/**
 * Returns the questions that practise `weakItem`, from the content item in which
 * it was last missed. `getQuestions(contentId)` lists that item's questions.
 */
export function listRelatedQuestions(weakItem, getQuestions) {
  const contentId = getContentIdOfQuestion(weakItem.lastMissedQuestionId);
  const isWeakItem = ({ type, id }) =>
    type === weakItem.itemType && id === weakItem.itemId;
  return getQuestions(contentId).filter(question =>
    listLearningItems(question).some(isWeakItem),
  );
}

/**
 * Asks the missed question again until it is answered correctly, and then other
 * related questions, so that mastery does not come from remembering one answer.
 */
function pickQuestion(weakItem, questions, random) {
  const isMissed = ({ id }) => id === weakItem.lastMissedQuestionId;
  const preferred = questions.filter(
    question => isMissed(question) === (weakItem.state === 'weak'),
  );
  return pickItem(preferred.length > 0 ? preferred : questions, random);
}

/** Stops at `length` questions, because listing an item's questions builds them. */
function pickQuestionIds(weakItems, { getOpenQuestions, random, length }) {
  const questionIds = [];
  for (const weakItem of sortBy(weakItems, 'lastMissAt')) {
    if (questionIds.length === length) {
      break;
    }
    const questions = listRelatedQuestions(weakItem, getOpenQuestions).filter(
      ({ id }) => !questionIds.includes(id),
    );
    if (questions.length > 0) {
      questionIds.push(pickQuestion(weakItem, questions, random).id);
    }
  }
  return questionIds;
}

/**
 * Returns the ids of up to `length` questions, one for each item still to be
 * mastered, oldest miss first. With no such question it reviews mastered items.
 * `getOpenQuestions(contentId)` returns no questions for locked or removed content.
 */
export function createReviewSet({
  weakItems,
  getOpenQuestions,
  random,
  length = REVIEW_SET_LENGTH,
}) {
  const items = Object.values(weakItems);
  const options = { getOpenQuestions, random, length };
  const questionIds = pickQuestionIds(
    items.filter(item => !isMastered(item)),
    options,
  );
  return questionIds.length > 0
    ? questionIds
    : pickQuestionIds(items.filter(isMastered), options);
}

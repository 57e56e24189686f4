import once from 'lodash/once';
import { ROUTES } from '../config/routeNames';
import { createSeededRandom } from '../utils/random';

const QUESTION_ID_SEPARATOR = '/';

export function getContentIdOfQuestion(questionId) {
  return questionId.split(QUESTION_ID_SEPARATOR)[0];
}

/**
 * Returns a content item that the game player plays. `createQuestions(random)`
 * runs when the item first opens, with a `random` seeded by the item id, and
 * returns questions with a `key` that is unique within the item. Stored
 * progress refers to `<item id>/<key>`, so neither may change once released.
 * `questionDefaults` fills the fields that a question leaves out.
 */
export function defineQuestionSet({
  createQuestions,
  questionDefaults,
  ...item
}) {
  const getQuestions = once(() =>
    createQuestions(createSeededRandom(item.id)).map(
      ({ key, ...question }) => ({
        id: `${item.id}${QUESTION_ID_SEPARATOR}${key}`,
        contentId: item.id,
        subject: item.subject,
        ladderLevel: item.ladderLevel,
        choices: [],
        ...questionDefaults,
        ...question,
      }),
    ),
  );
  return { routeName: ROUTES.gamePlayer, ...item, getQuestions };
}

import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';

/* A question's `answer` is `{ rule, value }`. Responses are plain JSON. */
const ANSWER_RULES = {
  /** The response deeply equals `value`. */
  equals: (response, value) => isEqual(response, value),
  /** The response deeply equals one element of `value`. */
  oneOf: (response, value) => value.some(option => isEqual(response, option)),
  /** The response holds the ids in `value`, in any order. */
  sameItems: (response, value) =>
    isEqual([...response].sort(), [...value].sort()),
  /** The numbers in the response add up to `value`. */
  sum: (response, value) => sum(response) === value,
};

export function isCorrectResponse({ answer }, response) {
  return ANSWER_RULES[answer.rule](response, answer.value);
}

/**
 * Calls `createQuestion(index, drawnKeys)` until it has `count` questions with
 * different keys. It may return null to draw again. A question with a repeated
 * key replaces the earlier one.
 */
export function drawDistinctQuestions(count, createQuestion) {
  const questionsByKey = new Map();
  while (questionsByKey.size < count) {
    const question = createQuestion(questionsByKey.size, [
      ...questionsByKey.keys(),
    ]);
    if (question) {
      questionsByKey.set(question.key, question);
    }
  }
  return [...questionsByKey.values()];
}

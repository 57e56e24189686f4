/** Calls `createQuestion(index)` until it has `count` questions with different keys. It may return null to draw again. */
export function drawDistinctQuestions(count, createQuestion) {
  const questionsByKey = new Map();
  while (questionsByKey.size < count) {
    const question = createQuestion(questionsByKey.size);
    if (question) {
      questionsByKey.set(question.key, question);
    }
  }
  return [...questionsByKey.values()];
}

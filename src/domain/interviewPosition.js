/** Returns the index of `questionId` in `questions`, or 0 if this release has no such question. */
export function getResumeIndex(questions, questionId) {
  return Math.max(
    0,
    questions.findIndex(({ id }) => id === questionId),
  );
}

export const PLAN_SLOTS = ['review', 'chinese', 'english', 'mathsOrLogic'];

/*
 * A plan is `{ date, steps, previousActivityIds, answeredQuestionIds }`, and a
 * step is `{ slot, type, topic, activityId, params, isDone }`. `params` opens
 * the step: `{ contentId }`, or `{ questionIds }` for the game player.
 */
export const EMPTY_PLAN = {
  date: null,
  steps: [],
  previousActivityIds: [],
  answeredQuestionIds: [],
};

/** Notes a correct answer to a question that a step lists. */
export function applyPlanAttempt(plan, { questionId, correct }) {
  const isNewAnswer =
    correct &&
    !plan.answeredQuestionIds.includes(questionId) &&
    plan.steps.some(({ params }) => params.questionIds?.includes(questionId));
  return isNewAnswer
    ? {
        ...plan,
        answeredQuestionIds: [...plan.answeredQuestionIds, questionId],
      }
    : plan;
}

/**
 * Ticks off the step that a finished round or item completes. Rounds of listed
 * questions all have a null `contentId`, so their answers tell them apart.
 */
export function applyPlanCompletion(plan, { contentId }) {
  const isAnswered = id => plan.answeredQuestionIds.includes(id);
  const isCompleted = ({ params }) =>
    contentId
      ? params.contentId === contentId
      : params.questionIds?.every(isAnswered);
  const completeStep = step =>
    isCompleted(step) ? { ...step, isDone: true } : step;
  return plan.steps.some(isCompleted)
    ? { ...plan, steps: plan.steps.map(completeStep) }
    : plan;
}

export function countDoneSteps(plan, date) {
  return plan.date === date ? plan.steps.filter(step => step.isDone).length : 0;
}

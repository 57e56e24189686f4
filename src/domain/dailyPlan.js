import isEqual from 'lodash/isEqual';
import { ROUND_LENGTH_BY_CLASS } from '../config/constants';
import { getContentIdOfQuestion } from '../content/defineQuestionSet';
import {
  getActivityId,
  isSuitableForClass,
  pickNextItem,
} from './dailyPlanCandidates';
import { EMPTY_PLAN, PLAN_SLOTS } from './dailyPlanProgress';
import { createReviewSet } from './reviewSet';

/** The slot and topic of each subject. Any other subject can be a warm-up. */
const PLAN_SUBJECTS = {
  chinese: { slot: 'chinese', topic: 'chinese' },
  english: { slot: 'english', topic: 'english' },
  maths: { slot: 'mathsOrLogic', topic: 'maths' },
  mathematics: { slot: 'mathsOrLogic', topic: 'maths' },
  logic: { slot: 'mathsOrLogic', topic: 'logic' },
};
const WARM_UP = { slot: 'review', topic: 'warmUp' };

const classifySubject = subject => PLAN_SUBJECTS[subject] ?? WARM_UP;

function listOpenQuestions(contentId, { openItems }) {
  return openItems.find(({ id }) => id === contentId)?.getQuestions?.() ?? [];
}

function createContentStep(slot, context) {
  // An item without a chapter is a question bank, which no menu opens by itself.
  const items = context.openItems.filter(
    item => item.chapter && classifySubject(item.subject).slot === slot,
  );
  const item = pickNextItem(items, context);
  return {
    ...classifySubject(item.subject),
    type: 'content',
    activityId: getActivityId(item),
    params: { contentId: item.id },
    isDone: false,
  };
}

/** Returns null when the child has nothing weak or mastered to review. */
function createReviewStep(context) {
  const questionIds = createReviewSet({
    weakItems: context.weakItems,
    getOpenQuestions: contentId => listOpenQuestions(contentId, context),
    random: context.random,
    length: ROUND_LENGTH_BY_CLASS[context.classLevel],
  });
  if (questionIds.length === 0) {
    return null;
  }
  return {
    slot: 'review',
    topic: 'review',
    type: 'review',
    activityId: 'review',
    params: { questionIds },
    isDone: false,
  };
}

/** Takes the school word quizzes in turn, one a day. Returns null without any. */
function createSchoolWordsStep({ schoolQuizzes, avoidedActivityIds }) {
  if (schoolQuizzes.length === 0) {
    return null;
  }
  const previousIndex = schoolQuizzes.findIndex(({ id }) =>
    avoidedActivityIds.includes(id),
  );
  const quiz = schoolQuizzes[(previousIndex + 1) % schoolQuizzes.length];
  return {
    ...classifySubject(quiz.subject),
    type: 'schoolWords',
    activityId: quiz.id,
    params: quiz.params,
    isDone: false,
  };
}

function isStillOffered({ type, params }, context) {
  if (type === 'content') {
    return context.openItems.some(({ id }) => id === params.contentId);
  }
  if (type === 'schoolWords') {
    return context.schoolQuizzes.some(quiz => isEqual(quiz.params, params));
  }
  return params.questionIds.every(questionId =>
    listOpenQuestions(getContentIdOfQuestion(questionId), context).some(
      ({ id }) => id === questionId,
    ),
  );
}

function updateSteps(steps, context) {
  const keptSteps = steps.filter(
    step => step.isDone || isStillOffered(step, context),
  );
  const schoolWordsStep =
    keptSteps.find(({ type }) => type === 'schoolWords') ??
    createSchoolWordsStep(context);
  return PLAN_SLOTS.map(slot => {
    const keptStep = keptSteps.find(step => step.slot === slot);
    if (schoolWordsStep?.slot === slot && !keptStep?.isDone) {
      return schoolWordsStep;
    }
    return (
      keptStep ??
      (slot === 'review' ? createReviewStep(context) : null) ??
      createContentStep(slot, context)
    );
  });
}

/**
 * Returns the plan for `date`: `storedPlan` itself while it is still valid. A
 * new date gets new steps, from other activities than the last plan's. On the
 * same date, only an unfinished step is replaced: when it is no longer offered,
 * or to make room for new school words.
 *
 * `unlockedItems` are the content items that the child may open, and
 * `schoolWordActivities` is the result of useSchoolWordActivities.
 */
export function updateDailyPlan(
  storedPlan,
  { date, classLevel, unlockedItems, schoolWordActivities, ...progress },
) {
  const plan =
    storedPlan.date === date
      ? storedPlan
      : {
          ...EMPTY_PLAN,
          date,
          previousActivityIds: storedPlan.steps.map(step => step.activityId),
        };
  const steps = updateSteps(plan.steps, {
    ...progress,
    classLevel,
    avoidedActivityIds: plan.previousActivityIds,
    openItems: unlockedItems.filter(item =>
      isSuitableForClass(item, classLevel),
    ),
    // Of a word list's activities, only the quizzes record that they were finished.
    schoolQuizzes: schoolWordActivities.filter(
      ({ params }) => params.questionIds,
    ),
  });
  return isEqual(steps, plan.steps) ? plan : { ...plan, steps };
}

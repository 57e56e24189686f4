import {
  EMPTY_PLAN,
  applyPlanAttempt,
  applyPlanCompletion,
} from './dailyPlanProgress';

const PLAN = {
  ...EMPTY_PLAN,
  steps: [
    { params: { questionIds: ['set/a', 'set/b'] }, isDone: false },
    { params: { contentId: 'deck' }, isDone: false },
  ],
};

const listDoneFlags = ({ steps }) => steps.map(step => step.isDone);

function finishListedRound(attempts) {
  const plan = Object.entries(attempts).reduce(
    (current, [questionId, correct]) =>
      applyPlanAttempt(current, { questionId, correct }),
    PLAN,
  );
  return applyPlanCompletion(plan, { contentId: null });
}

test('completing an item ticks off only its own step', () => {
  const plan = applyPlanCompletion(PLAN, { contentId: 'deck' });
  expect(listDoneFlags(plan)).toEqual([false, true]);
});

test('a round that answers every listed question ticks off their step', () => {
  const plan = finishListedRound({ 'set/a': true, 'set/b': true });
  expect(listDoneFlags(plan)).toEqual([true, false]);
});

test('a round that leaves a listed question unsolved ticks off nothing', () => {
  const plan = finishListedRound({
    'set/a': true,
    'set/b': false,
    'set/c': true,
  });
  expect(listDoneFlags(plan)).toEqual([false, false]);
});

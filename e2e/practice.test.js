const { openApp } = require('./support/browser');
const {
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const {
  createQuestionQuery,
  createScreenQuery,
  playRound,
  tapRightChoice,
  tapWrongChoice,
} = require('./support/player');
const { getOrderMoves, submitByDragging } = require('./support/readingGames');

test('a child passes level 1 despite a miss, and finds Dino on the second rung', async () => {
  const page = await openApp({ query: createScreenQuery('PracticeRoom') });
  await tapTestId(page, 'subject-general-knowledge');
  await tapTestId(page, 'level-1-current');

  await playRound(page, { solve: tapRightChoice, miss: tapWrongChoice });
  await tapTestId(page, 'back');

  await waitForTestId(page, 'level-2-current');
  expect(
    await locateVisible(page, 'rung-2').getByTestId('dino-idle').count(),
  ).toBe(1);
});

test('a ladder opens with the current level in view', async () => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp({
    viewport,
    query: createScreenQuery(
      'PracticeLadder',
      { subjectId: 'mathematics' },
      { sample: 'practiceClimbing' },
    ),
  });

  const getTop = async () =>
    (await locateVisible(page, 'level-7-current').boundingBox()).y;
  await waitForTestId(page, 'level-7-current');

  expect(await getTop()).toBeGreaterThan(70);
  expect(await getTop()).toBeLessThan(viewport.height - 90);
});

test('a sentence is ordered by dragging', async () => {
  const page = await openApp({
    query: createQuestionQuery('practice-chinese.11', [0], {
      sample: 'practiceComplete',
    }),
  });

  const stars = await playRound(page, {
    solve: (_, { answer }) =>
      submitByDragging(page, getOrderMoves(answer.value)),
  });

  expect(stars).toBe(3);
});

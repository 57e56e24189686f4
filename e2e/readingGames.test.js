const {
  openQuestions,
  playRound,
  revealQuestion,
} = require('./support/player');
const {
  chooseObject,
  getOrderMoves,
  strikeDrum,
  submitBeats,
  submitByDragging,
  submitByTapping,
} = require('./support/readingGames');
const { dispatchTouch, getCenter, tapTestId } = require('./support/gestures');

/** Returns the moves that join each choice to the next choice's target. */
function getRotatedMoves({ answer }) {
  const targetIds = Object.values(answer.value);
  return Object.keys(answer.value).map((choiceId, index) => [
    choiceId,
    targetIds[(index + 1) % targetIds.length],
  ]);
}

test('Torch Hunt is played by dragging the beam and tapping what it lights', async () => {
  const stars = await playRound(
    await openQuestions('find-named-objects.N.1', [0, 1, 2, 3]),
    {
      miss: (page, { choices, answer }) =>
        chooseObject(page, choices.find(({ id }) => id !== answer.value).id),
      solve: (page, { answer }) => chooseObject(page, answer.value),
    },
  );

  expect(stars).toBe(2);
});

test('Lion Drum refuses one beat too many and accepts the right number', async () => {
  const stars = await playRound(
    await openQuestions('tap-syllables.K1.2', [2]),
    {
      miss: (page, { answer }) => submitBeats(page, answer.value + 1),
      solve: (page, { answer }) => submitBeats(page, answer.value),
    },
  );

  expect(stars).toBe(1);
});

test('Lion Drum takes the lanterns down when the beats are reset', async () => {
  const page = await openQuestions('tap-syllables.K3.1');
  await revealQuestion(page);
  await strikeDrum(page, 2);

  await tapTestId(page, 'reset-beats');

  await page.getByTestId('reset-beats').waitFor({ state: 'detached' });
  expect(await page.getByTestId('lit-lantern').count()).toBe(0);
});

test('Picture Magic takes lines drawn by tapping and by dragging', async () => {
  const stars = await playRound(
    await openQuestions('connect-characters.K1.1'),
    {
      miss: (page, question) =>
        submitByTapping(page, getRotatedMoves(question)),
      solve: (page, { answer }) =>
        submitByDragging(page, Object.entries(answer.value)),
    },
  );

  expect(stars).toBe(1);
});

test.each([
  ['source', ({ choices }) => choices[0].id, 'piece'],
  ['target', ({ scene }) => scene.targets[0].id, 'zone'],
])(
  'a %s card of Picture Magic shrinks at touch-down',
  async (column, getId, touchPrefix) => {
    const page = await openQuestions('connect-characters.K1.1');
    const id = getId(await revealQuestion(page));
    const card = await page.getByTestId(`${column}-card-${id}`).elementHandle();
    const center = await getCenter(page, `${touchPrefix}-${id}`);

    await dispatchTouch(page, 'touchStart', [center]);

    await page.waitForFunction(
      element =>
        element.getBoundingClientRect().width < element.offsetWidth - 2,
      card,
    );
  },
);

test('Story Tram takes panels placed by tapping and by dragging', async () => {
  const stars = await playRound(await openQuestions('order-story-panels.N.1'), {
    miss: (page, { answer }) =>
      submitByTapping(page, getOrderMoves([...answer.value].reverse())),
    solve: (page, { answer }) =>
      submitByDragging(page, getOrderMoves(answer.value)),
  });

  expect(stars).toBe(1);
});

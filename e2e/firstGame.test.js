const { getStartedAudio, openApp } = require('./support/browser');
const {
  dispatchTouch,
  dragPieces,
  dragThrough,
  getCenter,
  locateVisible,
  tapTestId,
} = require('./support/gestures');
const {
  createQuestionQuery,
  getStageConverter,
  playRound,
  revealQuestion,
  tapRightChoice,
  tapWrongChoice,
} = require('./support/player');

async function sortByDragging(page, { answer }) {
  await dragPieces(page, Object.entries(answer.value));
  await tapTestId(page, 'confirm');
}

async function sortByTapping(page, binIdsByChoice) {
  for (const [choiceId, binId] of Object.entries(binIdsByChoice)) {
    await tapTestId(page, `piece-${choiceId}`);
    const { x, y } = await getCenter(page, `zone-${binId}`);
    await page.touchscreen.tap(x, y + 80);
  }
  await tapTestId(page, 'confirm');
}

async function wipeWindow(page) {
  const convertPoint = await getStageConverter(page);
  await dragThrough(
    page,
    [
      { x: 80, y: 130 },
      { x: 240, y: 130 },
    ].map(convertPoint),
  );
}

test('a new child plays from first launch to three stars, which survive a reload', async () => {
  const page = await openApp();
  await tapTestId(page, 'language-en');
  await page.getByTestId('nickname').fill('Mei');
  await tapTestId(page, 'class-N');
  await tapTestId(page, 'save-profile');
  await tapTestId(page, 'chapter-card-1');
  await tapTestId(page, 'game-classify-objects');
  await tapTestId(page, 'play-next-stage');

  const stars = await playRound(page, { solve: sortByDragging });
  await page.reload();

  expect(stars).toBe(3);
  expect(getStartedAudio(page)).toContainEqual(expect.stringMatching(/\.mp3$/));
  expect(await locateVisible(page, 'star-total').textContent()).toBe('3');
});

test('sorting also works as tap, then tap, and a miss returns the objects', async () => {
  const page = await openApp({
    query: createQuestionQuery('classify-objects.N.1'),
  });
  const swapBins = ({ answer }) =>
    Object.fromEntries(
      Object.entries(answer.value).map(([id, binId]) => [
        id,
        binId === 'big' ? 'small' : 'big',
      ]),
    );

  const stars = await playRound(page, {
    miss: (_page, question) => sortByTapping(page, swapBins(question)),
    solve: (_page, { answer }) => sortByTapping(page, answer.value),
  });

  expect(stars).toBe(1);
});

test('an order is served by counting on, after a miss', async () => {
  const page = await openApp({
    query: createQuestionQuery('count-objects.K3.3'),
  });
  const servePieces = async (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      await tapTestId(page, `dim-sum-${index}`);
    }
    await tapTestId(page, 'confirm');
  };

  const stars = await playRound(page, {
    miss: () => servePieces(0, 1),
    solve: (_page, { answer, scene }) =>
      servePieces(1, answer.value - scene.steamerCount),
  });

  expect(stars).toBe(1);
});

test('rubbing clears the mist under the finger only', async () => {
  const page = await openApp({
    query: createQuestionQuery('identify-hidden-picture.N.1'),
  });
  await revealQuestion(page);

  await wipeWindow(page);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="mist-patch"]')].some(
      patch => patch.style.opacity === '0',
    ),
  );

  expect(
    await page
      .getByTestId('mist-patch')
      .first()
      .evaluate(patch => patch.style.opacity),
  ).not.toBe('0');
});

test('the misty window is completed after a miss', async () => {
  const page = await openApp({
    query: createQuestionQuery('identify-hidden-picture.K3.1', [0, 1]),
  });

  const stars = await playRound(page, {
    miss: tapWrongChoice,
    solve: async (_page, question) => {
      await wipeWindow(page);
      await tapRightChoice(page, question);
    },
  });

  expect(stars).toBe(1);
});

test('a palm resting on the screen does not block an answer', async () => {
  const page = await openApp({
    query: createQuestionQuery('count-objects.K1.1'),
  });
  const { answer } = await revealQuestion(page);
  const palm = { id: 0, x: 20, y: 200 };
  const finger = {
    id: 1,
    ...(await getCenter(page, `choice-${answer.value}`)),
  };

  await dispatchTouch(page, 'touchStart', [palm]);
  await dispatchTouch(page, 'touchStart', [palm, finger]);
  await dispatchTouch(page, 'touchEnd', [finger]);

  expect(
    await page.getByTestId('earned-stars-3').getAttribute('aria-label'),
  ).toContain('3');
});

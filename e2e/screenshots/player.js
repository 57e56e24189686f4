const {
  dragPieces,
  dragThrough,
  tapTestId,
  waitForTestId,
} = require('../support/gestures');
const {
  createQuestionQuery,
  getStageConverter,
  playRound,
  revealQuestion,
  tapRightChoice,
  tapWrongChoice,
  waitForRetry,
} = require('../support/player');

/** A screenshot of the third question of `contentId`, after `act(page, question)`. */
const showQuestion = (name, contentId, act, overrides) => ({
  name: `player-${name}`,
  query: createQuestionQuery(contentId, [2, 0, 1, 3], overrides),
  prepare: async page => {
    const question = await revealQuestion(page);
    await act?.(page, question);
  },
});

const showEnd = (name, miss, overrides) => ({
  name: `player-${name}`,
  query: createQuestionQuery('count-objects.K1.1', undefined, overrides),
  prepare: async page => {
    await playRound(page, { solve: tapRightChoice, miss });
    await page.waitForTimeout(1500);
  },
});

async function countTwoPieces(page) {
  await tapTestId(page, 'dim-sum-0');
  await tapTestId(page, 'dim-sum-1');
}

async function sortObjects(page, { answer }) {
  await dragPieces(page, Object.entries(answer.value));
}

async function wipeWindow(page) {
  const convertPoint = await getStageConverter(page);
  const points = [
    { x: 100, y: 100 },
    { x: 220, y: 110 },
    { x: 120, y: 170 },
  ];
  await dragThrough(page, points.map(convertPoint));
}

async function missTwice(page, question) {
  await tapWrongChoice(page, question);
  await waitForRetry(page);
  await tapWrongChoice(page, question);
}

module.exports = [
  {
    name: 'player-listening',
    query: createQuestionQuery('count-objects.K3.3'),
    prepare: page => waitForTestId(page, 'show-answers'),
  },
  showQuestion('count-N', 'count-objects.N.2'),
  showQuestion('count-K2', 'count-objects.K2.2', countTwoPieces),
  showQuestion('count-K3', 'count-objects.K3.3', countTwoPieces),
  showQuestion('hint', 'count-objects.K3.1', missTwice),
  showQuestion('correct', 'count-objects.K1.1', tapRightChoice),
  showQuestion('classify-N', 'classify-objects.N.1'),
  showQuestion('classify-K1', 'classify-objects.K1.3', sortObjects),
  showQuestion('classify-K2', 'classify-objects.K2.2'),
  showQuestion('classify-K3', 'classify-objects.K3.3'),
  showQuestion('window-N', 'identify-hidden-picture.N.2', wipeWindow),
  showQuestion('window-K3', 'identify-hidden-picture.K3.1', wipeWindow),
  showQuestion('audio-missing', 'identify-hidden-picture.K2.1', undefined, {
    audio: 'missing',
  }),
  showEnd('end-3-stars'),
  showEnd('end-1-star', tapWrongChoice),
  showEnd('end-long-nickname', undefined, { sample: 'planWithSchoolWords' }),
];

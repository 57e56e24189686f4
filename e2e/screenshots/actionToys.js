const {
  collectRowsByTap,
  createToyQuery,
  enableReducedMotion,
  listPairIds,
  matchPairs,
  playUntilCelebration,
  popBubbles,
  tapFruitLane,
  touchTogether,
} = require('../support/actionToys');
const { tapTestId, waitForTestId } = require('../support/gestures');

const RACE_ROW_COUNT = 13;

const showToy = (name, screen, params, prepare) => ({
  name: `action-${name}`,
  query: createToyQuery(screen, params),
  prepare,
});
const showMemory = (name, optionId, pairCount, secondFace, prepare) =>
  showToy(
    `memory-${name}`,
    'MemoryMatch',
    { optionId, pairCount, secondFace },
    prepare,
  );
const showBubbles = (name, optionId, prepare) =>
  showToy(
    `bubbles-${name}`,
    'BubblePop',
    { optionId, voiceId: 'cantonese' },
    prepare,
  );
const showRace = (name, optionId, prepare) =>
  showToy(`race-${name}`, 'Racing', { optionId }, prepare);

async function matchSomePairs(page) {
  const [openId, ...wordIds] = await listPairIds(page);
  await matchPairs(page, wordIds.slice(0, 3));
  await tapTestId(page, `card-${openId}-1`);
}

async function stepThroughRace(page, rowCount) {
  await enableReducedMotion(page);
  await collectRowsByTap(page, rowCount);
}

module.exports = [
  showToy('memory-menu', 'MemoryMatch'),
  showMemory('start', 'farm', 2, 'picture'),
  showMemory('pictures', 'sea', 6, 'picture', matchSomePairs),
  showMemory('characters', 'fruit', 8, 'character', matchSomePairs),
  showMemory('finish', 'jungle', 3, 'picture', async page => {
    await matchPairs(page, await listPairIds(page));
    await waitForTestId(page, 'toy-celebration');
  }),
  showToy('bubbles-menu', 'BubblePop'),
  showBubbles('start', 'sea'),
  showBubbles('popping', 'farm', async page => {
    await waitForTestId(page, 'guide-hand');
    await page.waitForTimeout(1000);
    await popBubbles(page, 2);
  }),
  showBubbles('reduced-motion', 'jungle', enableReducedMotion),
  showBubbles('finish', 'sea', page =>
    playUntilCelebration(page, () => popBubbles(page, 3)),
  ),
  showToy('race-menu', 'Racing'),
  showRace('start', 'taxi'),
  showRace('driving', 'bus', async page => {
    await tapFruitLane(page, 0);
    await waitForTestId(page, 'fruit-basket');
  }),
  showRace('finish-line', 'fire_engine', page =>
    stepThroughRace(page, RACE_ROW_COUNT - 1),
  ),
  showRace('finish', 'minibus', async page => {
    await stepThroughRace(page, RACE_ROW_COUNT);
    await touchTogether(page, [{ x: 160, y: 400 }]);
    await waitForTestId(page, 'toy-celebration');
  }),
];

const { openApp } = require('./support/browser');
const {
  balanceScale,
  compareWeights,
  composeShapes,
  distributeItems,
} = require('./support/mathsGames');
const {
  createQuestionQuery,
  createScreenQuery,
  playRound,
} = require('./support/player');

test('a full round of distribute-items with one miss earns two stars', async () => {
  const page = await openApp({
    query: createScreenQuery('GamePlayer', {
      contentId: 'distribute-items.N.1',
    }),
  });
  expect(await playRound(page, distributeItems)).toBe(2);
});

test.each([
  ['balance-scale.N.1', compareWeights],
  ['balance-scale.K1.2', balanceScale],
  ['balance-scale.K3.1', balanceScale],
  ['compose-shapes.N.1', composeShapes],
])('%s is completed after a miss', async (contentId, gestures) => {
  const page = await openApp({ query: createQuestionQuery(contentId) });
  expect(await playRound(page, gestures)).toBe(1);
});

test('a tangram is completed by turning and dragging its pieces', async () => {
  const page = await openApp({
    query: createQuestionQuery('compose-shapes.K3.2'),
  });
  expect(await playRound(page, { solve: composeShapes.solve })).toBe(3);
});

test('shapes are placed by a tap on the shape and a tap on its outline', async () => {
  const page = await openApp({
    query: createQuestionQuery('compose-shapes.N.1'),
  });
  expect(await playRound(page, { solve: composeShapes.solveByTapping })).toBe(
    3,
  );
});

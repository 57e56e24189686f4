const {
  createHintAction,
  createPressAction,
  createSuccessAction,
  defineQuestionScreenshot,
} = require('../support/gameScreenshots');
const {
  balanceScale,
  compareWeights,
  composeShapes,
  distributeItems,
  placeShapes,
} = require('../support/mathsGames');

// prettier-ignore
module.exports = [
  ['distribute-N', 'distribute-items.N.1'],
  ['distribute-K1-hint', 'distribute-items.K1.3', createHintAction(distributeItems)],
  ['distribute-K2-success', 'distribute-items.K2.2', createSuccessAction(distributeItems)],
  ['distribute-K3', 'distribute-items.K3.2', distributeItems.miss],
  ['distribute-K3-success', 'distribute-items.K3.2', createSuccessAction(distributeItems)],
  ['balance-N', 'balance-scale.N.1'],
  ['balance-N-success', 'balance-scale.N.1', createSuccessAction(compareWeights)],
  ['balance-K1', 'balance-scale.K1.3'],
  ['balance-K1-pressed', 'balance-scale.K1.3', createPressAction('zone-pan', -50)],
  ['balance-K2-success', 'balance-scale.K2.2', createSuccessAction(balanceScale)],
  ['balance-K3', 'balance-scale.K3.3', balanceScale.miss],
  ['shapes-N', 'compose-shapes.N.3'],
  ['shapes-K1-hint', 'compose-shapes.K1.1', createHintAction(composeShapes)],
  ['shapes-K2', 'compose-shapes.K2.3', (page, question) => placeShapes(page, question, 2)],
  ['shapes-K3', 'compose-shapes.K3.3'],
  ['shapes-K3-success', 'compose-shapes.K3.3', createSuccessAction(composeShapes)],
].map(([name, contentId, act]) => defineQuestionScreenshot(`maths-${name}`, contentId, act));

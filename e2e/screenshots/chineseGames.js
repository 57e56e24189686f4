const { fishing, slotGame } = require('../support/chineseGames');
const {
  createHintAction,
  createSuccessAction,
  defineQuestionScreenshot,
} = require('../support/gameScreenshots');

// prettier-ignore
module.exports = [
  ['fishing-N', 'recognise-characters.N.1'],
  ['fishing-K2-success', 'recognise-characters.K2.3', createSuccessAction(fishing)],
  ['fishing-K3', 'recognise-characters.K3.1'],
  ['workshop-N', 'compose-characters.N.3'],
  ['workshop-N-success', 'compose-characters.N.1', createSuccessAction(slotGame)],
  ['workshop-K1', 'compose-characters.K1.2'],
  ['workshop-K2-success', 'compose-characters.K2.1', createSuccessAction(slotGame)],
  ['workshop-K3', 'compose-characters.K3.3'],
  ['workshop-K3-hint', 'compose-characters.K3.1', createHintAction(slotGame)],
  ['train-N', 'compose-words.N.2'],
  ['train-K1-success', 'compose-words.K1.1', createSuccessAction(slotGame)],
  ['train-K3', 'compose-words.K3.2'],
].map(([name, contentId, act]) => defineQuestionScreenshot(`chinese-games-${name}`, contentId, act));

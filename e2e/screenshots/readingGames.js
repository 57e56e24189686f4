const { defineQuestionScreenshot } = require('../support/gameScreenshots');
const { dragPieces } = require('../support/gestures');
const {
  chooseObject,
  getOrderMoves,
  lightObject,
  strikeDrum,
  submitBeats,
  submitByDragging,
} = require('../support/readingGames');

const showQuestion = (name, contentId, act) =>
  defineQuestionScreenshot(`reading-${name}`, contentId, (page, { answer }) =>
    act?.(page, answer.value),
  );

const submitPairs = (page, pairs) =>
  submitByDragging(page, Object.entries(pairs));

module.exports = [
  showQuestion('torch-N', 'find-named-objects.N.1'),
  showQuestion('torch-K3', 'find-named-objects.K3.2', lightObject),
  showQuestion('torch-success', 'find-named-objects.K1.2', chooseObject),
  showQuestion('drum-N', 'tap-syllables.N.1'),
  showQuestion('drum-K3', 'tap-syllables.K3.1', page => strikeDrum(page, 2)),
  showQuestion('drum-success', 'tap-syllables.K3.2', submitBeats),
  showQuestion('magic-N', 'connect-characters.N.1'),
  showQuestion('magic-K3', 'connect-characters.K3.2', (page, pairs) =>
    dragPieces(page, Object.entries(pairs).slice(1)),
  ),
  showQuestion('magic-success', 'connect-characters.K1.1', submitPairs),
  showQuestion('tram-N', 'order-story-panels.N.1'),
  showQuestion('tram-K3', 'order-story-panels.K3.3', (page, ids) =>
    dragPieces(page, getOrderMoves(ids.slice(0, 2))),
  ),
  showQuestion('tram-success', 'order-story-panels.K2.2', (page, ids) =>
    submitByDragging(page, getOrderMoves(ids)),
  ),
];

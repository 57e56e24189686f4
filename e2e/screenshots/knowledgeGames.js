const { defineQuestionScreenshot } = require('../support/gameScreenshots');
const {
  dragRemedies,
  dressDino,
  markSpots,
  solveOuting,
  solveRemedies,
  solveSearch,
} = require('../support/knowledge');

const markHazards = (page, { answer }) => markSpots(page, answer.value);
const placeRemedies = (page, { answer }) => dragRemedies(page, answer.value);

module.exports = [
  ['outing-N', 'select-weather-items.N.1'],
  ['outing-K2', 'select-weather-items.K2.3', dressDino],
  ['outing-K3', 'select-weather-items.K3.3', dressDino],
  ['outing-success', 'select-weather-items.N.3', solveOuting],
  ['hazards-N', 'locate-hazards.N.2'],
  ['hazards-K1', 'locate-hazards.K1.3', markHazards],
  ['hazards-K2', 'locate-hazards.K2.3'],
  ['hazards-K3', 'locate-hazards.K3.3'],
  ['hazards-K3-placed', 'locate-hazards.K3.1', placeRemedies],
  ['hazards-success', 'locate-hazards.K2.1', solveSearch],
  ['hazards-K3-success', 'locate-hazards.K3.1', solveRemedies],
].map(([name, contentId, act]) =>
  defineQuestionScreenshot(`knowledge-${name}`, contentId, act),
);

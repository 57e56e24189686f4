const {
  getFaceMoves,
  submitAction,
  submitUnkindAction,
} = require('../support/emotionsGames');
const { defineQuestionScreenshot } = require('../support/gameScreenshots');
const { dragPieces } = require('../support/gestures');
const { submitByDragging } = require('../support/readingGames');

const showQuestion = (name, contentId, act) =>
  defineQuestionScreenshot(`emotions-${name}`, contentId, act);

module.exports = [
  showQuestion('face-N', 'build-face.N.1'),
  showQuestion('face-K3', 'build-face.K3.2', (page, question) =>
    dragPieces(page, getFaceMoves(question).slice(1)),
  ),
  showQuestion('face-success', 'build-face.K2.2', (page, question) =>
    submitByDragging(page, getFaceMoves(question)),
  ),
  showQuestion('puppets-N', 'choose-social-response.N.2'),
  showQuestion('puppets-K3', 'choose-social-response.K3.3'),
  showQuestion('puppets-breathing', 'choose-social-response.K2.2'),
  showQuestion(
    'puppets-miss',
    'choose-social-response.K1.2',
    submitUnkindAction,
  ),
  showQuestion(
    'puppets-success',
    'choose-social-response.K3.1',
    (page, { answer }) => submitAction(page, answer.value),
  ),
];

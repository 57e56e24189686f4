const { openApp } = require('./support/browser');
const {
  getFaceMoves,
  holdFlower,
  submitAction,
  submitUnkindAction,
} = require('./support/emotionsGames');
const { createQuestionQuery, playRound } = require('./support/player');
const { submitByDragging, submitByTapping } = require('./support/readingGames');

/** Returns the moves that give each of the two children the other's face. */
function getSwappedMoves(question) {
  const faceIds = Object.keys(question.answer.value);
  return getFaceMoves(question).map(([pieceId, faceId]) => [
    pieceId,
    faceIds.find(id => id !== faceId),
  ]);
}

test('Face Studio refuses two swapped faces and accepts the right ones', async () => {
  const app = await openApp({ query: createQuestionQuery('build-face.K3.1') });

  const stars = await playRound(app, {
    miss: (page, question) => submitByTapping(page, getSwappedMoves(question)),
    solve: (page, question) => submitByDragging(page, getFaceMoves(question)),
  });

  expect(stars).toBe(1);
});

test('Puppet Friends is played with a held breath, an unkind action and then a kind one', async () => {
  const app = await openApp({
    query: createQuestionQuery('choose-social-response.K2.2'),
  });

  const stars = await playRound(app, {
    miss: async (page, question) => {
      await holdFlower(page);
      await submitUnkindAction(page, question);
    },
    solve: (page, { answer }) => submitAction(page, answer.value),
  });

  expect(stars).toBe(1);
});

const { dragPieces, dragTestId, tapTestId } = require('./gestures');

async function dressDino(page, { answer }) {
  for (const itemId of answer.value) {
    await dragTestId(page, `piece-${itemId}`, 'dressed-dino');
  }
}

async function markSpots(page, spotIds) {
  for (const spotId of spotIds) {
    await tapTestId(page, `spot-${spotId}`);
  }
}

async function dragRemedies(page, spotIdsByRemedy) {
  await dragPieces(page, Object.entries(spotIdsByRemedy));
}

async function solveOuting(page, question) {
  await dressDino(page, question);
  await tapTestId(page, 'confirm');
}

async function solveSearch(page, { answer }) {
  await markSpots(page, answer.value);
  await tapTestId(page, 'confirm');
}

async function solveRemedies(page, { answer }) {
  await dragRemedies(page, answer.value);
  await tapTestId(page, 'confirm');
}

module.exports = {
  dragRemedies,
  dressDino,
  markSpots,
  solveOuting,
  solveRemedies,
  solveSearch,
};

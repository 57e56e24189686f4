const { dragPieces, dragThrough, getCenter, tapTestId } = require('./gestures');

/** Drags the torch beam from the middle of the attic to the object `choiceId`. */
async function lightObject(page, choiceId) {
  await dragThrough(
    page,
    [
      await getCenter(page, 'attic'),
      await getCenter(page, `object-${choiceId}`),
    ],
    40,
  );
}

async function chooseObject(page, choiceId) {
  await lightObject(page, choiceId);
  const { x, y } = await getCenter(page, `object-${choiceId}`);
  await page.touchscreen.tap(x, y);
}

async function strikeDrum(page, beatCount) {
  for (let index = 0; index < beatCount; index += 1) {
    await tapTestId(page, 'drum');
  }
}

async function submitBeats(page, beatCount) {
  await strikeDrum(page, beatCount);
  await tapTestId(page, 'confirm');
}

async function submitByDragging(page, moves) {
  await dragPieces(page, moves);
  await tapTestId(page, 'confirm');
}

async function submitByTapping(page, moves) {
  for (const [pieceId, zoneId] of moves) {
    await tapTestId(page, `piece-${pieceId}`);
    await tapTestId(page, `zone-${zoneId}`);
  }
  await tapTestId(page, 'confirm');
}

/** Returns the moves that put `choiceIds` into the slots in that order. */
function getOrderMoves(choiceIds) {
  return choiceIds.map((choiceId, index) => [choiceId, index]);
}

module.exports = {
  chooseObject,
  getOrderMoves,
  lightObject,
  strikeDrum,
  submitBeats,
  submitByDragging,
  submitByTapping,
};

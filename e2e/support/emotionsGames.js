const { dispatchTouch, getCenter, tapTestId } = require('./gestures');

/** Returns the `[pieceId, zoneId]` moves that build the expected faces of `question`. */
function getFaceMoves({ answer, choices }) {
  return Object.entries(answer.value).flatMap(([faceId, parts]) =>
    choices
      .filter(({ part, feeling }) => parts[part] === feeling)
      .map(({ id }) => [id, faceId]),
  );
}

/** Holds the flower until the breath is over. */
async function holdFlower(page) {
  await dispatchTouch(page, 'touchStart', [
    await getCenter(page, 'breathing-flower'),
  ]);
  await page.getByTestId('breathing-flower').waitFor({ state: 'detached' });
  await dispatchTouch(page, 'touchEnd', []);
}

async function submitAction(page, actionId) {
  await tapTestId(page, `choice-${actionId}`);
  await tapTestId(page, 'confirm');
}

function submitUnkindAction(page, { choices }) {
  return submitAction(page, choices.find(({ isUnkind }) => isUnkind).id);
}

module.exports = { getFaceMoves, holdFlower, submitAction, submitUnkindAction };

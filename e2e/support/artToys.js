const { dragTestId, locateVisible } = require('./gestures');
const { createScreenQuery } = require('./player');

/** Returns the preview query that opens `screen` with `params`. */
function createToyQuery(screen, params = {}, overrides = {}) {
  return createScreenQuery(screen, params, { sample: 'free', ...overrides });
}

/** Converts `[x, y]` shares of the box of `testId` to page points. */
async function getPointsWithin(page, testId, shares) {
  const box = await locateVisible(page, testId).boundingBox();
  return shares.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
}

/** Returns the id of a jigsaw piece in the tray, once it has come to rest there. */
async function findTrayPieceId(page) {
  const piece = page.getByTestId(/^piece-/).first();
  await piece.tap({ trial: true });
  return (await piece.getAttribute('data-testid')).replace('piece-', '');
}

async function dragPiecesToBoard(page, pieceCount) {
  for (let count = 0; count < pieceCount; count += 1) {
    const id = await findTrayPieceId(page);
    await dragTestId(page, `piece-${id}`, `zone-${id}`);
    await page.getByTestId(`placed-piece-${id}`).waitFor();
  }
}

module.exports = {
  createToyQuery,
  dragPiecesToBoard,
  findTrayPieceId,
  getPointsWithin,
};

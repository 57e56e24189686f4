const { CRAYON_COLORS } = require('../src/config/crayonColors');
const {
  createToyQuery,
  dragPiecesToBoard,
  findTrayPieceId,
  getPointsWithin,
} = require('./support/artToys');
const { openApp } = require('./support/browser');
const {
  dragTestId,
  dragThrough,
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');

async function openToy(gameId, classLevel) {
  const page = await openApp({
    query: createToyQuery('Chapter2', {}, { classLevel }),
  });
  await tapTestId(page, 'section-play');
  await tapTestId(page, `game-${gameId}`);
  return page;
}

async function touchPaper(page, testId, shares) {
  await dragThrough(page, await getPointsWithin(page, testId, shares));
}

function waitForFill(page, regionId, colorId) {
  return page
    .locator(
      `[data-testid="region-${regionId}"][fill="${CRAYON_COLORS[colorId]}"]`,
    )
    .filter({ visible: true })
    .waitFor();
}

test('a jigsaw is finished by dragging and by tap then tap', async () => {
  const page = await openToy('assemble-jigsaw', 'N');
  await tapTestId(page, 'picture-story_buns_2');

  await dragPiecesToBoard(page, 3);
  const lastId = await findTrayPieceId(page);
  await tapTestId(page, `piece-${lastId}`);
  await tapTestId(page, `zone-${lastId}`);

  await waitForTestId(page, 'jigsaw-finished');
  expect(await page.getByTestId(/^placed-piece-/).count()).toBe(4);
});

test('a piece dropped on the wrong space returns to the tray', async () => {
  const page = await openApp({
    query: createToyQuery(
      'Jigsaw',
      { pictureId: 'story_buns_2' },
      { classLevel: 'N' },
    ),
  });
  await findTrayPieceId(page);

  await dragTestId(page, 'piece-0', 'zone-3');

  await findTrayPieceId(page);
  const piece = await locateVisible(page, 'piece-0').boundingBox();
  const space = await locateVisible(page, 'zone-3').boundingBox();
  expect(piece.y).toBeGreaterThan(space.y + space.height);
});

test('a drawing is made with a finger, undone, and found in the gallery', async () => {
  const page = await openToy('draw-canvas', 'K2');
  await tapTestId(page, 'new-drawing');
  await tapTestId(page, 'tool-blue');
  await tapTestId(page, 'tool-thick');

  await touchPaper(page, 'drawing-paper', [
    [0.2, 0.2],
    [0.5, 0.7],
    [0.8, 0.2],
  ]);
  const stroke = await locateVisible(page, 'stroke-blue-60').boundingBox();
  await tapTestId(page, 'tool-stamp');
  await touchPaper(page, 'drawing-paper', [[0.5, 0.3]]);
  await waitForTestId(page, 'stamp-star');
  await tapTestId(page, 'undo');
  await tapTestId(page, 'finish-picture');
  await tapTestId(page, 'another-picture');

  const thumbnail = locateVisible(page, 'drawing-1');
  await thumbnail.getByTestId('stroke-blue-60').waitFor();
  expect(stroke.width).toBeGreaterThan(200);
  expect(await thumbnail.getByTestId('stamp-star').count()).toBe(0);
});

test('a page is coloured where the finger lands, and undo takes one region back', async () => {
  const page = await openToy('fill-regions', 'K2');
  await tapTestId(page, 'page-tram');

  await tapTestId(page, 'tool-green');
  await touchPaper(page, 'colouring-paper', [[0.5, 0.22]]);
  await tapTestId(page, 'tool-yellow');
  await touchPaper(page, 'colouring-paper', [[0.3, 0.72]]);
  await waitForFill(page, 'door', 'yellow');
  await tapTestId(page, 'undo');

  await waitForFill(page, 'door', 'white');
  expect(await locateVisible(page, 'region-roof').getAttribute('fill')).toBe(
    CRAYON_COLORS.green,
  );
});

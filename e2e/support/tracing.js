const { dragThrough, locateVisible, waitForTestId } = require('./gestures');

const BOX_SIZE = 1024;
const MOVE_STEP_PIXELS = 30;

/** Converts points of the glyph box to page pixels. */
async function convertPoints(page, points) {
  const { x, y, width } = await locateVisible(
    page,
    'tracing-pad',
  ).boundingBox();
  const scale = width / BOX_SIZE;
  return points.map(point => ({
    x: x + point[0] * scale,
    y: y + point[1] * scale,
  }));
}

/** Draws each of `strokes`, a list of box points, with a finger. */
async function drawStrokes(page, strokes) {
  for (const points of strokes) {
    await dragThrough(
      page,
      await convertPoints(page, points),
      MOVE_STEP_PIXELS,
    );
  }
}

/** Draws the guided pass, and waits for the faded one. */
async function writeFirstPass(page, medians) {
  await drawStrokes(page, medians);
  await page.getByTestId('stroke-cue').waitFor({ state: 'detached' });
  await waitForTestId(page, 'pad-tracing');
}

async function writeGlyph(page, medians) {
  await writeFirstPass(page, medians);
  await drawStrokes(page, medians);
  await waitForTestId(page, 'pad-complete');
}

module.exports = { convertPoints, drawStrokes, writeFirstPass, writeGlyph };

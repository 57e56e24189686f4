const { dragThrough, getCenter } = require('./gestures');

const SWIPE_PIXELS = 160;
const STEP_PIXELS = 20;

/** Swipes a finger across the centre of `testId`. `direction` is 'left' or 'right'. */
async function swipeTestId(page, testId, direction) {
  const { x, y } = await getCenter(page, testId);
  const offset = ((direction === 'left' ? -1 : 1) * SWIPE_PIXELS) / 2;
  const points = [
    { x: x - offset, y },
    { x: x + offset, y },
  ];
  await dragThrough(page, points, STEP_PIXELS);
}

module.exports = { swipeTestId };

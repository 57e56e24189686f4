const {
  CLOCK_CENTER,
  GRIP_RADII,
} = require('../../src/components/interactions/timeAndMoney/SetClock/clockLayout');
const {
  findNextMove,
  getHandAngle,
  rotateHand,
} = require('../../src/domain/clock');
const { findMissingCoins } = require('../../src/domain/coins');
const { getArcPoints } = require('../../src/domain/dial');
const { dragThrough, getCenter, tapTestId } = require('./gestures');
const { getStageConverter } = require('./player');

const COIN_DRAG_PIXELS = 130;

/** Drags one of each of `coins` up out of the purse. */
async function dragCoins(page, coins) {
  for (const coin of coins) {
    const { x, y } = await getCenter(page, `coin-${coin}`);
    await dragThrough(
      page,
      [
        { x, y },
        { x, y: y - COIN_DRAG_PIXELS },
      ],
      40,
    );
  }
}

function dragRightCoins(page, { answer, scene }) {
  return dragCoins(
    page,
    findMissingCoins({ answer, purse: scene.purse, paidCoins: [] }),
  );
}

async function pullLever(page) {
  const { x, y } = await getCenter(page, 'lever');
  await dragThrough(
    page,
    [
      { x, y: y - 40 },
      { x, y: y + 50 },
    ],
    30,
  );
}

/** Drags the hands from `startTime` until the clock shows `targetTime`. */
async function dragHands(page, startTime, targetTime) {
  const convertPoint = await getStageConverter(page);
  let time = startTime;
  for (
    let move = findNextMove(time, targetTime);
    move;
    move = findNextMove(time, targetTime)
  ) {
    const points = getArcPoints({
      startAngle: getHandAngle(move.hand, time),
      rotation: move.rotation,
      radius: GRIP_RADII[move.hand],
      center: CLOCK_CENTER,
    });
    await dragThrough(page, points.map(convertPoint), 40);
    time = Math.round(rotateHand(move.hand, time, move.rotation));
  }
}

async function tapCabin(page, periodId) {
  const { x, y } = await getCenter(page, `cabin-${periodId}`);
  await page.touchscreen.tap(x, y);
}

async function solvePayment(page, question) {
  await dragRightCoins(page, question);
  await tapTestId(page, 'confirm');
}

async function solveExchange(page, question) {
  await dragRightCoins(page, question);
  await pullLever(page);
}

async function solveClock(page, { scene, answer }) {
  await dragHands(page, scene.startTime, answer.value);
  await tapTestId(page, 'confirm');
}

async function solveWheel(page, { answer }) {
  await tapCabin(page, answer.value);
  await tapTestId(page, 'confirm');
}

module.exports = {
  dragCoins,
  dragHands,
  dragRightCoins,
  pullLever,
  solveClock,
  solveExchange,
  solvePayment,
  solveWheel,
  tapCabin,
};

// Confetti bursts from one point, falls and fades out before the last frame.
const times = require('lodash/times');
const { illustration: colors } = require('../../src/config/tokens.json');
const {
  EASING,
  SPARKLE_PATH,
  createAnimation,
  createFilledShape,
  createKeyframes,
  createStrokedShape,
} = require('./lottie');

const WIDTH = 400;
const HEIGHT = 800;
const FRAME_COUNT = 180;
const PIECE_COUNT = 54;
const BURST_ORIGIN = [WIDTH / 2, 300];
const BURST_RADIUS_X = 200;
const BURST_RADIUS_Y = 280;
const BURST_FRAME_COUNT = 30;
const FADE_FRAME_COUNT = 24;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECE_COLORS = [
  colors.yellow500,
  colors.pink500,
  colors.green500,
  colors.coral500,
  colors.cream200,
];
const SHAPE_FACTORIES = [
  color => createStrokedShape('M-4 0 C-4 0 4 0 4 0', color, 8),
  color =>
    createStrokedShape('M-11 0 C-7 -7 -4 -7 0 0 C4 7 7 7 11 0', color, 4.5),
  color => createFilledShape(SPARKLE_PATH, color),
];

/** Spreads the pieces evenly on a golden-angle spiral, so the output is deterministic. */
function getBurstPosition(index) {
  const radiusRatio = Math.sqrt((index + 1) / PIECE_COUNT);
  const angle = index * GOLDEN_ANGLE;
  return [
    Math.round(
      BURST_ORIGIN[0] + BURST_RADIUS_X * radiusRatio * Math.cos(angle),
    ),
    Math.round(
      BURST_ORIGIN[1] + BURST_RADIUS_Y * radiusRatio * Math.sin(angle),
    ),
  ];
}

function createPieceLayer(index) {
  const createShape = SHAPE_FACTORIES[index % SHAPE_FACTORIES.length];
  const startFrame = (index % 4) * 2;
  const endFrame = FRAME_COUNT - 2 - (index % 7) * 6;
  const direction = index % 2 === 0 ? 1 : -1;
  const [burstX, burstY] = getBurstPosition(index);
  const endPosition = [
    burstX + direction * 30,
    burstY + 420 + (index % 8) * 24,
  ];
  return {
    shapes: [createShape(PIECE_COLORS[index % PIECE_COLORS.length])],
    position: createKeyframes([
      [startFrame, BURST_ORIGIN, EASING.easeOut],
      [startFrame + BURST_FRAME_COUNT, [burstX, burstY], EASING.easeIn],
      [endFrame, endPosition],
    ]),
    scale: createKeyframes([
      [startFrame, [0, 0]],
      [startFrame + 8, [110, 110]],
    ]),
    rotation: createKeyframes([
      [startFrame, index * 40, EASING.linear],
      [endFrame, index * 40 + direction * 540],
    ]),
    opacity: createKeyframes([
      [endFrame - FADE_FRAME_COUNT, 100],
      [endFrame, 0],
    ]),
  };
}

function createConfettiAnimation() {
  return createAnimation({
    name: 'confetti',
    width: WIDTH,
    height: HEIGHT,
    frameCount: FRAME_COUNT,
    layers: times(PIECE_COUNT, createPieceLayer),
  });
}

module.exports = { createConfettiAnimation };

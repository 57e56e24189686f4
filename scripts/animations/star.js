// The star of artwork/icons/icon_star.svg scales in and stays at rest.
const times = require('lodash/times');
const { illustration: colors } = require('../../src/config/tokens.json');
const {
  EASING,
  SPARKLE_PATH,
  createAnimation,
  createConstant,
  createFilledShape,
  createKeyframes,
  createStrokedShape,
} = require('./lottie');

const SIZE = 200;
const CENTER = [SIZE / 2, SIZE / 2];
const FRAME_COUNT = 42;
const SPARKLE_COUNT = 10;

const OUTLINE_PATH =
  'M100 18 C110 18 119 44 127 62 C146 64 178 66 181 77 C184 87 160 105 146 119 C150 138 159 168 150 175 C141 181 116 163 100 154 C83 163 58 182 49 175 C40 168 50 138 54 119 C39 105 16 88 19 77 C22 66 54 64 73 62 C81 44 90 18 100 18 Z';
const SHADE_PATH =
  'M154 65 C168 67 179 70 181 77 C184 87 160 105 146 119 C150 138 159 168 150 175 C141 181 116 163 100 154 C83 163 58 182 49 175 C42 170 47 150 51 132 C108 162 168 116 154 65 Z';
const HIGHLIGHT_PATH = 'M46 84 C46 84 78 79 78 79 C78 79 90 55 90 55';

function createStarLayer() {
  return {
    shapes: [
      createStrokedShape(HIGHLIGHT_PATH, colors.yellow200, 9),
      createStrokedShape(OUTLINE_PATH, colors.outline, 7),
      createFilledShape(SHADE_PATH, colors.yellow700),
      createFilledShape(OUTLINE_PATH, colors.yellow500),
    ],
    anchor: createConstant(CENTER),
    position: createConstant(CENTER),
    scale: createKeyframes([
      [0, [0, 0]],
      [15, [114, 114]],
      [25, [94, 94]],
      [35, [100, 100]],
    ]),
    rotation: createKeyframes([
      [0, -40],
      [15, 7],
      [30, 0],
    ]),
  };
}

function createSparkleLayer(index) {
  const angle = (2 * Math.PI * index) / SPARKLE_COUNT;
  const getPosition = radius => [
    Math.round(CENTER[0] + radius * Math.sin(angle)),
    Math.round(CENTER[1] - radius * Math.cos(angle)),
  ];
  // Odd indices lie between the star's points, where a larger sparkle fits.
  const [color, peakScale] =
    index % 2 === 1 ? [colors.yellow200, 135] : [colors.cream200, 75];
  return {
    shapes: [createFilledShape(SPARKLE_PATH, color)],
    position: createKeyframes([
      [6, getPosition(40), EASING.easeOut],
      [38, getPosition(92)],
    ]),
    scale: createKeyframes([
      [6, [0, 0]],
      [20, [peakScale, peakScale]],
      [38, [0, 0]],
    ]),
  };
}

function createStarAnimation() {
  return createAnimation({
    name: 'star',
    width: SIZE,
    height: SIZE,
    frameCount: FRAME_COUNT,
    layers: [...times(SPARKLE_COUNT, createSparkleLayer), createStarLayer()],
  });
}

module.exports = { createStarAnimation };

// Builders for the subset of Lottie that every player supports: shape layers
// with keyframed transforms.
const chunk = require('lodash/chunk');

const FRAMES_PER_SECOND = 60;
const SHAPE_LAYER_TYPE = 4;
const ROUND_LINE_STYLE = 2;

const EASING = {
  linear: { o: { x: 0, y: 0 }, i: { x: 1, y: 1 } },
  easeIn: { o: { x: 0.35, y: 0 }, i: { x: 0.8, y: 0.7 } },
  easeOut: { o: { x: 0.15, y: 0.7 }, i: { x: 0.4, y: 1 } },
  easeInOut: { o: { x: 0.4, y: 0 }, i: { x: 0.6, y: 1 } },
};

const SPARKLE_PATH =
  'M0 -10 C1 -4 4 -1 10 0 C4 1 1 4 0 10 C-1 4 -4 1 -10 0 C-4 -1 -1 -4 0 -10 Z';

function createConstant(value) {
  return { a: 0, k: value };
}

/** Each of `keyframes` is `[frame, value, easing]`; `easing` applies until the next one. */
function createKeyframes(keyframes) {
  return {
    a: 1,
    k: keyframes.map(([frame, value, easing = EASING.easeInOut]) => ({
      t: frame,
      s: [value].flat(),
      ...easing,
    })),
  };
}

/** Converts SVG `pathData` of one absolute M, absolute C commands and an optional Z. */
function createPath(pathData) {
  const points = chunk(pathData.match(/-?[\d.]+/g).map(Number), 2);
  // A Lottie vertex is [incoming control point, vertex, outgoing control point].
  const vertices = chunk([points[0], ...points, points.at(-1)], 3);
  const getOffset = (from, to) => [to[0] - from[0], to[1] - from[1]];
  return {
    ty: 'sh',
    ks: createConstant({
      c: pathData.endsWith('Z'),
      v: vertices.map(([, vertex]) => vertex),
      i: vertices.map(([incoming, vertex]) => getOffset(vertex, incoming)),
      o: vertices.map(([, vertex, outgoing]) => getOffset(vertex, outgoing)),
    }),
  };
}

function createPaint(hexColor) {
  const channels = hexColor
    .match(/\w\w/g)
    .map(digits => Number((parseInt(digits, 16) / 255).toFixed(3)));
  return { c: createConstant([...channels, 1]), o: createConstant(100) };
}

function createTransform({
  anchor = createConstant([0, 0]),
  position = createConstant([0, 0]),
  scale = createConstant([100, 100]),
  rotation = createConstant(0),
  opacity = createConstant(100),
}) {
  return { a: anchor, p: position, s: scale, r: rotation, o: opacity };
}

function createGroup(pathData, style) {
  return {
    ty: 'gr',
    it: [createPath(pathData), style, { ty: 'tr', ...createTransform({}) }],
  };
}

function createFilledShape(pathData, hexColor) {
  return createGroup(pathData, { ty: 'fl', r: 1, ...createPaint(hexColor) });
}

function createStrokedShape(pathData, hexColor, width) {
  return createGroup(pathData, {
    ty: 'st',
    w: createConstant(width),
    lc: ROUND_LINE_STYLE,
    lj: ROUND_LINE_STYLE,
    ...createPaint(hexColor),
  });
}

/** Each of `layers` is `{ shapes, ...transform }`. Layers and shapes are ordered front to back. */
function createAnimation({ name, width, height, frameCount, layers }) {
  return {
    v: '5.7.0',
    nm: name,
    w: width,
    h: height,
    fr: FRAMES_PER_SECOND,
    ip: 0,
    op: frameCount,
    ddd: 0,
    assets: [],
    layers: layers.map(({ shapes, ...transform }, index) => ({
      ty: SHAPE_LAYER_TYPE,
      ind: index + 1,
      nm: `${name}_${index + 1}`,
      ip: 0,
      // A layer is hidden from its out point, and players may stop on frameCount.
      op: frameCount + 1,
      st: 0,
      sr: 1,
      ks: createTransform(transform),
      shapes,
    })),
  };
}

module.exports = {
  EASING,
  SPARKLE_PATH,
  createAnimation,
  createConstant,
  createFilledShape,
  createKeyframes,
  createStrokedShape,
};

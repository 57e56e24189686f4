const range = require('lodash/range');
const parsePath = require('svgpath');
const { REDRAWN_STROKES } = require('./redrawnStrokes');
const { STROKE_ORDERS } = require('./strokeOrders');

// The source has y up, with the top of the box at this value.
const SOURCE_TOP_Y = 900;

function readSourceStrokes(char) {
  const { strokes, medians } = require(`hanzi-writer-data/${char}.json`);
  return strokes.map((outline, index) => ({
    outline: parsePath(outline)
      .matrix([1, 0, 0, -1, 0, SOURCE_TOP_Y])
      .toString(),
    median: medians[index].map(([x, y]) => [x, SOURCE_TOP_Y - y]),
  }));
}

/** Returns `{ strokes, medians }` of `char` in Hong Kong order, in the 1024 box with y down. */
function buildGeometry(char) {
  const sourceStrokes = readSourceStrokes(char);
  const order = STROKE_ORDERS[char] ?? range(sourceStrokes.length);
  const strokes = order.map(
    (sourceIndex, index) =>
      REDRAWN_STROKES[char]?.[index] ?? sourceStrokes[sourceIndex],
  );
  return {
    // Relative coordinates have fewer digits, which shrinks the bundle.
    strokes: strokes.map(({ outline }) =>
      parsePath(outline).rel().round(0).toString(),
    ),
    medians: strokes.map(({ median }) => median),
  };
}

module.exports = { buildGeometry };

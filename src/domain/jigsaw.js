import range from 'lodash/range';
import { pickItem } from '../utils/random';

export const PIECE_COUNT_BY_CLASS = { N: 4, K1: 6, K2: 12, K3: 20 };

/** How far a tab reaches from its edge, as a share of the cell's shorter side. */
const TAB_DEPTH = 0.26;
// Cubic curves of one tab, as [along, outward] offsets from the middle of the edge.
const TAB_START = [-0.12, 0];
const TAB_CURVES = [
  [-0.04, 0, -0.07, 0.06, -0.11, 0.1],
  [-0.17, 0.17, -0.1, 0.25, 0, 0.25],
  [0.1, 0.25, 0.17, 0.17, 0.11, 0.1],
  [0.07, 0.06, 0.04, 0, 0.12, 0],
];

/** `tab` is 1 for a tab, -1 for a socket and 0 for the straight border. */
function formatEdge([fromX, fromY], [toX, toY], tab, tabScale) {
  const lineToEnd = `L${toX} ${toY}`;
  if (tab === 0) {
    return lineToEnd;
  }
  const directionX = Math.sign(toX - fromX);
  const directionY = Math.sign(toY - fromY);
  const formatPoint = (along, outward) =>
    [
      (fromX + toX) / 2 +
        (directionX * along + directionY * outward * tab) * tabScale,
      (fromY + toY) / 2 +
        (directionY * along - directionX * outward * tab) * tabScale,
    ]
      .map(value => value.toFixed(1))
      .join(' ');
  const curves = TAB_CURVES.map(
    ([x1, y1, x2, y2, x3, y3]) =>
      `C${formatPoint(x1, y1)} ${formatPoint(x2, y2)} ${formatPoint(x3, y3)}`,
  );
  return `L${formatPoint(...TAB_START)}${curves.join('')}${lineToEnd}`;
}

function formatOutline({ x, y, width, height }, tabs) {
  const corners = [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
  const edges = [tabs.top, tabs.right, tabs.bottom, tabs.left].map(
    (tab, index) =>
      formatEdge(
        corners[index],
        corners[(index + 1) % corners.length],
        tab,
        Math.min(width, height),
      ),
  );
  return `M${x} ${y}${edges.join('')}Z`;
}

/**
 * Cuts the square frame `board` into `pieceCount` interlocking pieces, row by
 * row. A piece has its cell `frame`, the `bounds` that also hold its tabs, and
 * its `outline` as SVG path data, all in the coordinates of `board`.
 */
export function cutPieces(board, pieceCount, random) {
  const rowCount = Math.floor(Math.sqrt(pieceCount));
  const columnCount = pieceCount / rowCount;
  const width = board.width / columnCount;
  const height = board.height / rowCount;
  const margin = TAB_DEPTH * Math.min(width, height);
  const pickTabs = () => range(pieceCount).map(() => pickItem([1, -1], random));
  const rightTabs = pickTabs();
  const bottomTabs = pickTabs();

  return range(pieceCount).map(id => {
    const row = Math.floor(id / columnCount);
    const column = id % columnCount;
    const x = board.x + column * width;
    const y = board.y + row * height;
    const frame = { x, y, width, height };
    const tabs = {
      top: row === 0 ? 0 : -bottomTabs[id - columnCount],
      right: column === columnCount - 1 ? 0 : rightTabs[id],
      bottom: row === rowCount - 1 ? 0 : bottomTabs[id],
      left: column === 0 ? 0 : -rightTabs[id - 1],
    };
    const bounds = {
      x: x - margin,
      y: y - margin,
      width: width + 2 * margin,
      height: height + 2 * margin,
    };
    return { id, frame, bounds, tabs, outline: formatOutline(frame, tabs) };
  });
}

/**
 * Returns the piece id in each of the tray's `slotCount` slots, or undefined
 * for an empty one. A placed piece's slot takes the next of `dealtIds`.
 */
export function getTrayIds(dealtIds, placedIds, slotCount) {
  const trayIds = dealtIds.slice(0, slotCount);
  placedIds.forEach((placedId, index) => {
    trayIds[trayIds.indexOf(placedId)] = dealtIds[slotCount + index];
  });
  return trayIds;
}

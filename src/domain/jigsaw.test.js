import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { createSeededRandom } from '../utils/random';
import { PIECE_COUNT_BY_CLASS, cutPieces, getTrayIds } from './jigsaw';

const BOARD = { x: 24, y: 8, width: 272, height: 272 };

describe.each(Object.values(PIECE_COUNT_BY_CLASS))('%i pieces', pieceCount => {
  const pieces = cutPieces(BOARD, pieceCount, createSeededRandom('jigsaw'));
  const columnCount = pieces.filter(({ frame }) => frame.y === BOARD.y).length;

  test('cover the board', () => {
    expect(
      sumBy(pieces, ({ frame }) => frame.width * frame.height),
    ).toBeCloseTo(BOARD.width * BOARD.height);
  });

  test('meet each tab with a socket', () => {
    const joints = pieces.flatMap(({ id, tabs }) => [
      ...(id % columnCount > 0 ? [tabs.left * pieces[id - 1].tabs.right] : []),
      ...(id >= columnCount
        ? [tabs.top * pieces[id - columnCount].tabs.bottom]
        : []),
    ]);

    expect(new Set(joints)).toEqual(new Set([-1]));
  });

  test('have cells of at least 44 units', () => {
    const { width, height } = pieces[0].frame;

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });
});

test('the next piece takes the slot of the placed one', () => {
  expect(getTrayIds(range(6), [2], 4)).toEqual([0, 1, 4, 3]);
});

test('slots stay empty once every piece has been dealt', () => {
  expect(getTrayIds(range(6), [2, 4, 0], 4)).toEqual([undefined, 1, 5, 3]);
});

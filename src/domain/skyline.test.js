import { COMPOSE_SHAPES_GAME } from '../content/courses/maths/composeShapes';
import { isCorrectResponse } from './answers';
import {
  createBoard,
  dropPiece,
  getPositionCenter,
  listCoveredSectors,
  planRemainingMoves,
} from './skyline';

// prettier-ignore
const SQUARE_OUTLINE = [[0, 0], [2, 0], [2, 2], [0, 2]];
const SQUARE_CENTER = { x: 1, y: 1 };
const QUESTIONS = COMPOSE_SHAPES_GAME.items.flatMap(item =>
  item.getQuestions(),
);

/** Drops each of `drops`, `[piece, center]`, in order, and returns the placed pieces. */
function dropPieces(board, drops) {
  return drops.reduce(
    (pieces, [piece, center]) => [
      ...pieces,
      dropPiece({ board, pieces, piece, center }),
    ],
    [],
  );
}

function dropRampsInSquare(turns) {
  const pieces = turns.map((turn, id) => ({ id, shapeId: 'ramp', turn }));
  const board = createBoard({ outline: SQUARE_OUTLINE, pieces });
  return dropPieces(
    board,
    pieces.map(piece => [piece, SQUARE_CENTER]),
  );
}

test('every puzzle is solved by dropping its pieces near the planned positions', () => {
  QUESTIONS.forEach(question => {
    const { scene, answer } = question;
    const board = createBoard(scene);
    const drops = planRemainingMoves({
      board,
      pieces: scene.pieces,
      sectors: answer.value,
    }).map(({ piece, position }) => {
      const { x, y } = getPositionCenter(position);
      return [
        { ...piece, turn: position.turn },
        { x: x + 0.3, y: y - 0.3 },
      ];
    });
    expect(
      isCorrectResponse(question, listCoveredSectors(dropPieces(board, drops))),
    ).toBe(true);
  });
});

test('either diagonal of a square covers the same sectors', () => {
  const [first, second] = [
    [0, 2],
    [1, 3],
  ].map(turns => listCoveredSectors(dropRampsInSquare(turns)).sort());
  expect(first).toHaveLength(16);
  expect(second).toEqual(first);
});

test('a piece that would overlap another lies loose', () => {
  const [, overlappingPiece] = dropRampsInSquare([0, 1]);
  expect(overlappingPiece.position).toBeUndefined();
});

test('congruent pieces fit each other’s slots', () => {
  const { scene } = QUESTIONS.find(({ id }) =>
    id.endsWith('square.roof-square.spire'),
  );
  const isSquare = ({ shapeId }) => shapeId === 'square';
  const [piece] = scene.pieces.filter(isSquare);
  const slots = scene.slots.filter(isSquare);
  const positions = slots.map(
    slot =>
      dropPieces(createBoard(scene), [[piece, getPositionCenter(slot)]])[0]
        .position,
  );
  expect(positions).toHaveLength(2);
  expect(positions).toEqual(slots);
});

test('a piece does not fit the slot of another shape', () => {
  const { scene } = QUESTIONS.find(({ id }) => id.endsWith('/square.dome'));
  const dome = scene.slots.find(({ shapeId }) => shapeId === 'dome');
  const roof = { id: 9, shapeId: 'roof', turn: 0 };
  expect(
    listCoveredSectors(
      dropPieces(createBoard(scene), [[roof, getPositionCenter(dome)]]),
    ),
  ).toEqual([]);
});

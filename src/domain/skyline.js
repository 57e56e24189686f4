import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { SHAPES } from '../content/courses/maths/composeShapesParts';
import {
  findNearestPosition,
  listFreePositions,
  listPositions,
  measurePolygon,
  solveTiling,
  turnPolygon,
} from '../utils/tiling';

/*
 * A piece is `{ id, shapeId, turn }`. On the board it also has a `center` in
 * grid units, and a `position` (see utils/tiling) if it fits there.
 */
const SLOT_SNAP_DISTANCE = 1.3;
const OUTLINE_SNAP_DISTANCE = 0.75;

export function getPiecePolygon({ shapeId, turn }) {
  return turnPolygon(SHAPES[shapeId].points, turn);
}

export function getPositionCenter(position) {
  const { width, height } = measurePolygon(getPiecePolygon(position));
  return { x: position.x + width / 2, y: position.y + height / 2 };
}

/** Returns where pieces may lie in `scene`: its slots, or anywhere inside its outline. */
export function createBoard({ slots, outline, pieces }) {
  if (slots) {
    return { positions: slots, snapDistance: SLOT_SNAP_DISTANCE };
  }
  const shapeIds = uniq(pieces.map(({ shapeId }) => shapeId));
  return {
    positions: shapeIds.flatMap(id => listPositions(id, SHAPES[id], outline)),
    snapDistance: OUTLINE_SNAP_DISTANCE,
  };
}

const listTakenPositions = pieces =>
  pieces.flatMap(({ position }) => position ?? []);

export function listCoveredSectors(pieces) {
  return listTakenPositions(pieces).flatMap(({ sectors }) => sectors);
}

export function turnPiece(piece) {
  return { ...piece, turn: (piece.turn + 1) % SHAPES[piece.shapeId].turnCount };
}

export function removePiece({ id, shapeId, turn }) {
  return { id, shapeId, turn };
}

/** Returns `piece` snapped to the nearest free position that fits it, or else lying loose at `center`. */
export function dropPiece({ board, pieces, piece, center }) {
  const { width, height } = measurePolygon(getPiecePolygon(piece));
  const candidates = listFreePositions(
    board.positions.filter(
      ({ shapeId, turn }) => shapeId === piece.shapeId && turn === piece.turn,
    ),
    listTakenPositions(pieces.filter(({ id }) => id !== piece.id)),
  );
  const corner = { x: center.x - width / 2, y: center.y - height / 2 };
  const position = findNearestPosition(candidates, corner, board.snapDistance);
  return {
    ...piece,
    position,
    center: position ? getPositionCenter(position) : center,
  };
}

/**
 * Returns the `[{ piece, position }]` that complete `sectors` around the pieces
 * that already fit, those needing no turn first, or null if those block every solution.
 */
export function planRemainingMoves({ board, pieces, sectors }) {
  const loosePieces = pieces.filter(({ position }) => !position);
  const needsTurn = position =>
    !loosePieces.some(
      ({ shapeId, turn }) =>
        shapeId === position.shapeId && turn === position.turn,
    );
  const solution = solveTiling({
    sectors: difference(sectors, listCoveredSectors(pieces)),
    pieces: loosePieces,
    positions: sortBy(
      listFreePositions(board.positions, listTakenPositions(pieces)),
      needsTurn,
    ),
  });
  return (
    solution &&
    sortBy(
      solution.map(({ pieceId, position }) => ({
        piece: pieces.find(({ id }) => id === pieceId),
        position,
      })),
      ({ piece, position }) => piece.turn !== position.turn,
    )
  );
}

import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SHAPES } from '../../../../content/courses/maths/composeShapesParts';
import { EFFECTS } from '../../../../content/sounds';
import {
  createBoard,
  dropPiece,
  removePiece,
  turnPiece,
} from '../../../../domain/skyline';
import { useAudio } from '../../../../hooks/useAudio';
import { getDistanceToFrame } from '../../../../utils/frames';
import { BOARD_FRAME } from './boardLayout';

/** Holds the pieces of `scene` and applies the child's drops and taps to them. */
export function useShapePieces(scene, layout) {
  const [board] = useState(() => createBoard(scene));
  const [pieces, setPieces] = useState(scene.pieces);
  const [selectedId, setSelectedId] = useState(null);
  const { playEffect, speakClips } = useAudio();

  const replacePiece = piece =>
    setPieces(current =>
      current.map(other => (other.id === piece.id ? piece : other)),
    );

  const placePiece = (piece, center) => {
    const placedPiece = dropPiece({ board, pieces, piece, center });
    playEffect(placedPiece.position ? EFFECTS.pop : EFFECTS.drop);
    replacePiece(placedPiece);
  };

  const handleDrop = (piece, stagePoint) => {
    setSelectedId(null);
    if (getDistanceToFrame(stagePoint, BOARD_FRAME) === 0) {
      placePiece(piece, layout.toGridPoint(stagePoint));
    } else {
      replacePiece(removePiece(piece));
    }
  };

  const handleTrayPress = piece => {
    if (scene.canTurn && piece.id === selectedId) {
      playEffect(EFFECTS.flip);
      replacePiece(turnPiece(piece));
    } else {
      setSelectedId(piece.id);
      speakClips(SHAPES[piece.shapeId].audio);
    }
  };

  // On the board, a tap turns a piece that does not fit, and otherwise returns it to the tray.
  const handlePress = piece => {
    if (!piece.center) {
      handleTrayPress(piece);
    } else if (scene.canTurn && !piece.position) {
      placePiece(turnPiece(piece), piece.center);
    } else {
      playEffect(EFFECTS.whoosh);
      replacePiece(removePiece(piece));
    }
  };

  const handleBoardPress = useLatestCallback(stagePoint => {
    const piece = pieces.find(({ id }) => id === selectedId);
    if (piece) {
      handleDrop(piece, stagePoint);
    }
  });

  return {
    board,
    pieces,
    selectedId,
    handleDrop,
    handlePress,
    handleBoardPress,
    removeLoosePieces: () =>
      setPieces(
        pieces.map(piece => (piece.position ? piece : removePiece(piece))),
      ),
  };
}

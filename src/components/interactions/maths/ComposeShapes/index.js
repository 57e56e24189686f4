import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  COLORS,
  RADII,
  SOFT_SHADOW,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { SHAPES } from '../../../../content/courses/maths/composeShapesParts';
import {
  getPositionCenter,
  listCoveredSectors,
  planRemainingMoves,
} from '../../../../domain/skyline';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { StageView } from '../../../stage/StageView';
import { Blueprint } from './Blueprint';
import { BOARD_FRAME, TRAY_FRAME, layOutBoard } from './boardLayout';
import { ShapeBlock } from './ShapeBlock';
import { useShapePieces } from './useShapePieces';

const TURN_ICON_FRAME = { x: -2, y: -2, width: 24, height: 24 };

/** Returns the next step: the hand's `points`, and the `position` to fill, if any. */
function getNextStep({ board, pieces, sectors, layout, getPieceFrame }) {
  const getPieceCenter = piece => getFrameCenter(getPieceFrame(piece));
  const moves = planRemainingMoves({ board, pieces, sectors });
  if (!moves) {
    // Prefers a piece whose removal alone makes the puzzle solvable again.
    const fittedPieces = pieces.filter(({ position }) => position);
    const isBlocking = piece =>
      planRemainingMoves({
        board,
        sectors,
        pieces: pieces.map(other =>
          other === piece ? { ...piece, position: null } : other,
        ),
      });
    return {
      points: [
        getPieceCenter(fittedPieces.find(isBlocking) ?? fittedPieces[0]),
      ],
    };
  }
  if (moves.length === 0) {
    return { points: [layout.confirmCenter] };
  }
  const [{ piece, position }] = moves;
  const target =
    piece.turn === position.turn
      ? [layout.toStagePoint(getPositionCenter(position))]
      : [];
  return { position, points: [getPieceCenter(piece), ...target] };
}

/** Fit the shapes into the outline, then confirm. The response lists the sectors that they cover. */
export function ComposeShapes({ question, feedback, onAnswer }) {
  const { scene, answer } = question;
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const layout = layOutBoard(scene);
  const {
    board,
    pieces,
    selectedId,
    handleDrop,
    handlePress,
    handleBoardPress,
    removeLoosePieces,
  } = useShapePieces(scene, layout);
  const placedCount = pieces.filter(({ center }) => center).length;
  const coveredSectors = listCoveredSectors(pieces);

  // A placed piece is held by its middle, so that neighbours' bounding boxes do not hide it.
  const getPieceFrame = ({ id, center }) =>
    center
      ? createCenteredFrame(layout.toStagePoint(center), TOUCH_TARGETS.child)
      : layout.trayFrames[id];

  const isGuiding =
    feedback.isGuideVisible &&
    (placedCount === 0 || coveredSectors.length === answer.value.length);
  const nextStep =
    isGuiding || feedback.isHintVisible
      ? getNextStep({
          board,
          pieces,
          sectors: answer.value,
          layout,
          getPieceFrame,
        })
      : null;

  const handleTouchEnd = (point, isCancelled) => {
    'worklet';
    if (!isCancelled) {
      scheduleOnRN(handleBoardPress, point);
    }
  };

  // A screen reader cannot point, so it sends the piece to where the piece belongs.
  const placeSelectedPiece = () => {
    const move = planRemainingMoves({
      board,
      pieces,
      sectors: answer.value,
    })?.find(({ piece }) => piece.id === selectedId);
    handleBoardPress(
      move
        ? layout.toStagePoint(getPositionCenter(move.position))
        : getFrameCenter(BOARD_FRAME),
    );
  };

  return (
    <>
      <Blueprint
        scene={scene}
        layout={layout}
        hintPosition={nextStep?.position}
        isLit={feedback.isCorrect}
      />
      <StageView frame={TRAY_FRAME} style={styles.tray} />
      {pieces.map(piece => (
        <DraggablePiece
          key={piece.id}
          testID={`piece-${piece.id}`}
          label={getText(SHAPES[piece.shapeId].label)}
          frame={getPieceFrame(piece)}
          isSelected={piece.id === selectedId}
          onPress={() => handlePress(piece)}
          onDrop={point => handleDrop(piece, point)}
        >
          <ShapeBlock
            piece={piece}
            unit={piece.center ? layout.unit : layout.trayUnit}
            isLit={feedback.isCorrect}
          />
          {scene.canTurn &&
            (piece.id === selectedId || (piece.center && !piece.position)) && (
              <StageImage id="icon_replay" frame={TURN_ICON_FRAME} />
            )}
        </DraggablePiece>
      ))}
      {selectedId !== null && (
        <StageTouchArea
          testID="zone-board"
          {...getButtonAccessibilityProps(
            t('mathsGames.buildingSite'),
            placeSelectedPiece,
          )}
          frame={BOARD_FRAME}
          hasMarker
          style={styles.touchArea}
          onTouchEnd={handleTouchEnd}
        />
      )}
      <ConfirmButton
        center={layout.confirmCenter}
        size={64}
        feedback={feedback}
        isDisabled={placedCount < scene.requiredCount}
        onPress={() => {
          onAnswer(coveredSectors);
          removeLoosePieces();
        }}
      />
      {nextStep && <GuideHand points={nextStep.points} />}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(BOARD_FRAME)} radius={140} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tray: {
    ...SOFT_SHADOW,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.background,
  },
  // Above placed pieces (2) and below a dragged one (10).
  touchArea: { zIndex: 5 },
});

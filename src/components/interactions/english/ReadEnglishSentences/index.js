import { StyleSheet } from 'react-native';
import { COLORS, SOFT_SHADOW } from '../../../../config/theme';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { CheeringImage } from '../../../stage/CheeringImage';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageZone } from '../../../stage/StageZone';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { useArrangement } from '../useArrangement';
import { getStandingFrame, layOutRoom, ROOM_AREA } from './roomLayout';
import { SentenceStrip } from './SentenceStrip';

const TRAY = { x: 4, y: 302, width: 312, height: 76 };
const CONFIRM_CENTER = { x: 276, y: 340 };
const CONFIRM_WIDTH = 80;

/** Returns where a picture of relative size `scale` stands within its piece's `frame`. */
function getPictureFrame({ width, height }, scale = 1) {
  const size = Math.min(width, height) * scale;
  return { x: (width - size) / 2, y: height - size, width: size, height: size };
}

/** Arrange the room as the sentence says. The response maps piece ids to zone ids. */
export function ReadEnglishSentences({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect, isGuideVisible, isHintVisible } = feedback;
  const furniture = layOutRoom(scene.furniture);
  const zones = furniture.flatMap(item => item.zones);
  const answerIds = Object.keys(answer.value);
  const arrangement = useArrangement({
    zones,
    requiredCount: answerIds.length,
    areZonesShared: true,
    isInRightZone: (pieceId, zoneId) => answer.value[pieceId] === zoneId,
    onSubmit: onAnswer,
  });
  const { zoneIdsByPiece, isEmpty, isFull, findZoneOfPiece } = arrangement;
  const isConfirmable = isFull && !isCorrect;

  const listPieceIds = zoneId =>
    choices.map(({ id }) => id).filter(id => zoneIdsByPiece[id] === zoneId);
  const getPieceFrame = pieceId => {
    const zone = findZoneOfPiece(pieceId);
    const neighbourIds = listPieceIds(zone?.id);
    const index = neighbourIds.indexOf(pieceId);
    if (zone) {
      return getStandingFrame(zone, index, neighbourIds.length);
    }
    const area = {
      ...TRAY,
      width: TRAY.width - (isConfirmable ? CONFIRM_WIDTH : 0),
    };
    return layOutGrid({
      area,
      count: neighbourIds.length,
      gap: 6,
      maximumWidth: 70,
    })[index];
  };

  const getHandPoints = () => {
    if (isFull) {
      return [CONFIRM_CENTER];
    }
    const pieceId = answerIds.find(
      id => zoneIdsByPiece[id] !== answer.value[id],
    );
    const zone = zones.find(({ id }) => id === answer.value[pieceId]);
    return [getPieceFrame(pieceId), zone.frame].map(getFrameCenter);
  };

  const box = furniture.find(({ id }) => id === 'box');
  return (
    <>
      <SentenceStrip sentences={scene.sentences} feedback={feedback} />
      <StageView frame={TRAY} style={styles.tray} />
      {furniture.map(({ id, illustration, frame }) => (
        <StageImage key={id} id={illustration} frame={frame} />
      ))}
      {zones.map(zone => (
        <StageZone key={zone.id} {...arrangement.getZoneProps(zone)} />
      ))}
      {choices.map(piece => {
        const frame = getPieceFrame(piece.id);
        // A little piece would be hidden by the front of the box, so it peeps over it.
        const isInBox = zoneIdsByPiece[piece.id] === 'in-box';
        const pictureFrame = getPictureFrame(frame, piece.scale);
        return (
          <DraggablePiece
            key={piece.id}
            frame={frame}
            {...arrangement.getPieceProps(piece)}
          >
            <CheeringImage
              id={piece.illustration}
              frame={
                isInBox
                  ? { ...pictureFrame, y: pictureFrame.y / 2 }
                  : pictureFrame
              }
              isCheering={isCorrect && answerIds.includes(piece.id)}
              hopHeight={12}
            />
          </DraggablePiece>
        );
      })}
      {box && (
        <StageImage
          id="room_box_front"
          frame={box.frame}
          style={styles.boxFront}
        />
      )}
      {isConfirmable && (
        <ConfirmButton
          center={CONFIRM_CENTER}
          size={64}
          feedback={{ ...feedback, missCount: 0 }}
          onPress={arrangement.submitArrangement}
        />
      )}
      {(isHintVisible || (isGuideVisible && (isEmpty || isFull))) && (
        <GuideHand points={getHandPoints()} />
      )}
      {isCorrect && <SparkleBurst center={getFrameCenter(ROOM_AREA)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tray: { ...SOFT_SHADOW, borderRadius: 22, backgroundColor: COLORS.surface },
  boxFront: { zIndex: 3 },
});

import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { useReactionStyle } from '../../../stage/motion';
import { StageView } from '../../../stage/StageView';
import { CharacterTile } from './CharacterTile';

const TRAY_AREA = { x: 6, y: 296, width: 308, height: 78 };
const TRAY_CENTER = getFrameCenter(TRAY_AREA);

/** Returns a point low and right in `frame`, where the hand leaves its character visible. */
function getGripPoint({ x, y, width, height }) {
  return { x: x + width * 0.72, y: y + height * 0.56 };
}

function TrayTile({ choice, frame, hasJyutping, retryCount, ...pieceProps }) {
  const reactionStyle = useReactionStyle({ isCorrect: false, retryCount });
  return (
    <DraggablePiece frame={frame} {...pieceProps}>
      <StageView frame={{ ...frame, x: 0, y: 0 }} style={reactionStyle}>
        <CharacterTile
          chinese={choice.chinese}
          jyutping={hasJyutping ? choice.jyutping : undefined}
          size={54}
        />
      </StageView>
    </DraggablePiece>
  );
}

/**
 * The tiles of a question along the bottom of the stage, with the guide hand.
 * `slotState` comes from useSlots. Once every gap is filled, the confirm button
 * replaces the tiles.
 */
export function TileTray({
  choices,
  feedback,
  slotState,
  hasJyutping = false,
}) {
  const { emptyGap, getTileProps, isInTray, confirmSlots } = slotState;
  const { isCorrect, isGuideVisible, isHintVisible, lastResponse } = feedback;
  const hasHand = isGuideVisible || isHintVisible;

  if (isCorrect) {
    return null;
  }
  if (!emptyGap) {
    return (
      <>
        <ConfirmButton
          center={TRAY_CENTER}
          size={72}
          feedback={{ ...feedback, missCount: 0 }}
          onPress={confirmSlots}
        />
        {isGuideVisible && <GuideHand points={[TRAY_CENTER]} />}
      </>
    );
  }

  const frames = layOutGrid({
    area: TRAY_AREA,
    count: choices.length,
    maximumWidth: 84,
  });
  const expectedFrame =
    frames[choices.findIndex(({ id }) => id === emptyGap.part.id)];
  const isMissed = ({ id }) => [lastResponse].flat().includes(id);

  return (
    <>
      {choices.map(
        (choice, index) =>
          isInTray(choice) && (
            <TrayTile
              key={choice.id}
              choice={choice}
              frame={frames[index]}
              hasJyutping={hasJyutping}
              retryCount={isMissed(choice) ? feedback.missCount : 0}
              {...getTileProps(choice)}
            />
          ),
      )}
      {hasHand && (
        <GuideHand points={[expectedFrame, emptyGap.frame].map(getGripPoint)} />
      )}
    </>
  );
}

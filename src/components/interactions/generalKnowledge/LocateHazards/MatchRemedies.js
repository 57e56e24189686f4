import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { DraggablePiece } from '../../../stage/DraggablePiece';
import { GuideHand } from '../../../stage/GuideHand';
import { StageImage } from '../../../stage/StageImage';
import { useDragAndDrop } from '../../../stage/useDragAndDrop';
import { PieceCard } from '../PieceCard';
import { SCENE_FRAME, TOOLBAR_AREA, layOutSpots } from './sceneLayout';
import { SceneSpot } from './SceneSpot';

const CONFIRM_POINT = getFrameCenter(TOOLBAR_AREA);
const PLACED_SIZE = 64;

/** A placed remedy overlaps the top of its spot, which leaves the rest to be seen and tapped. */
function getPlacedFrame({ frame }) {
  return {
    x: frame.x + frame.width - PLACED_SIZE,
    y: frame.y - PLACED_SIZE * 0.6,
    width: PLACED_SIZE,
    height: PLACED_SIZE,
  };
}

/** Put each remedy on the danger that it fixes, then confirm. The response maps remedy ids to spot ids. */
export function MatchRemedies({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect } = feedback;
  const [spotIdsByRemedy, setSpotIdsByRemedy] = useState({});
  const spots = layOutSpots(scene.spots);
  const findSpot = spotId => spots.find(({ id }) => id === spotId);
  const toolbarFrames = layOutGrid({
    area: TOOLBAR_AREA,
    count: choices.length,
    gap: 6,
  });

  // A spot holds one remedy; the one that was there returns to the toolbar.
  const { getPieceProps, getZoneProps } = useDragAndDrop({
    zones: spots,
    onPlace: (remedyId, spotId) =>
      setSpotIdsByRemedy(current =>
        pickBy({ ...omitBy(current, id => id === spotId), [remedyId]: spotId }),
      ),
  });

  const getRemedyFrame = index => {
    const spot = findSpot(spotIdsByRemedy[choices[index].id]);
    return spot ? getPlacedFrame(spot) : toolbarFrames[index];
  };

  const confirmRemedies = () => {
    onAnswer(spotIdsByRemedy);
    setSpotIdsByRemedy(
      pickBy(spotIdsByRemedy, (spotId, id) => spotId === answer.value[id]),
    );
  };

  const nextIndex = choices.findIndex(
    ({ id }) => spotIdsByRemedy[id] !== answer.value[id],
  );
  const getGuidePoints = () =>
    nextIndex === -1
      ? [CONFIRM_POINT]
      : [
          getRemedyFrame(nextIndex),
          findSpot(answer.value[choices[nextIndex].id]).frame,
        ].map(getFrameCenter);
  const isDemonstrating =
    feedback.isGuideVisible && (isEmpty(spotIdsByRemedy) || nextIndex === -1);

  return (
    <>
      <StageImage id={scene.illustration} frame={SCENE_FRAME} />
      {spots.map(spot => (
        <SceneSpot
          key={spot.id}
          spot={spot}
          isFixed={isCorrect && Boolean(spot.fixedIllustration)}
          {...getZoneProps(spot)}
        />
      ))}
      {!isCorrect &&
        choices.map((remedy, index) => (
          <DraggablePiece
            key={remedy.id}
            frame={getRemedyFrame(index)}
            {...getPieceProps(remedy)}
          >
            <PieceCard illustration={remedy.illustration} />
          </DraggablePiece>
        ))}
      {choices.every(({ id }) => spotIdsByRemedy[id]) && (
        <ConfirmButton
          center={CONFIRM_POINT}
          size={64}
          feedback={{ ...feedback, missCount: 0 }}
          onPress={confirmRemedies}
        />
      )}
      {(isDemonstrating || feedback.isHintVisible) && (
        <GuideHand points={getGuidePoints()} />
      )}
    </>
  );
}

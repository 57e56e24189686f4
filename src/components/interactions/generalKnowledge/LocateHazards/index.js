import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useState } from 'react';
import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { getFrameCenter } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { StageImage } from '../../../stage/StageImage';
import { CountPips } from '../CountPips';
import { SCENE_FRAME, TOOLBAR_AREA, layOutSpots } from './sceneLayout';
import { SceneSpot } from './SceneSpot';

const CONFIRM_POINT = getFrameCenter(TOOLBAR_AREA);
const PIPS_POINT = { ...CONFIRM_POINT, x: 64 };

/** Put a magnifier on each danger, then confirm. The response is the list of marked ids. */
export function LocateHazards({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect } = feedback;
  const { playEffect, speakClips } = useAudio();
  const { getText } = useLocalizedText();
  const [markedIds, setMarkedIds] = useState([]);
  const spots = layOutSpots(choices);

  // There are only as many magnifiers as hazards, so one more moves the oldest.
  const toggleSpot = ({ id, audio }) => {
    setMarkedIds(ids => xor(ids, [id]).slice(-scene.hazardCount));
    playEffect(EFFECTS.tap);
    speakClips(audio);
  };

  const confirmMarks = () => {
    onAnswer(markedIds);
    setMarkedIds(intersection(markedIds, answer.value));
  };

  const wrongSpot = spots.find(
    ({ id }) => markedIds.includes(id) && !answer.value.includes(id),
  );
  const missedSpot = spots.find(
    ({ id }) => !markedIds.includes(id) && answer.value.includes(id),
  );
  const nextSpot = wrongSpot ?? missedSpot;
  const isDemonstrating =
    feedback.isGuideVisible && (markedIds.length === 0 || !nextSpot);

  return (
    <>
      <StageImage id={scene.illustration} frame={SCENE_FRAME} />
      {spots.map(spot => {
        const isMarked = markedIds.includes(spot.id);
        return (
          <SceneSpot
            key={spot.id}
            testID={`spot-${spot.id}`}
            label={getText(spot.label)}
            aria-selected={isMarked}
            spot={spot}
            isFixed={isCorrect && isMarked}
            onPress={() => toggleSpot(spot)}
          >
            {isMarked && !isCorrect && (
              <StageImage
                id="magnifier_ring"
                frame={{ ...spot.frame, x: 0, y: 0 }}
              />
            )}
          </SceneSpot>
        );
      })}
      <CountPips
        center={PIPS_POINT}
        count={scene.hazardCount}
        filledCount={markedIds.length}
      />
      <ConfirmButton
        center={CONFIRM_POINT}
        size={64}
        feedback={feedback}
        isDisabled={markedIds.length < scene.hazardCount}
        onPress={confirmMarks}
      />
      {(isDemonstrating || feedback.isHintVisible) && (
        <GuideHand
          points={[nextSpot ? getFrameCenter(nextSpot.frame) : CONFIRM_POINT]}
        />
      )}
    </>
  );
}

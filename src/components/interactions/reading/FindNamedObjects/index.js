import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { RADII } from '../../../../config/theme';
import { useAudio } from '../../../../hooks/useAudio';
import { getDistanceToFrame, getFrameCenter } from '../../../../utils/frames';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { ATTIC_FRAME, BEAM_START, OBJECT_FRAMES } from './atticLayout';
import { HiddenObject } from './HiddenObject';
import { TorchBeam } from './TorchBeam';

const MAXIMUM_TAP_DISTANCE = 24;
const SNAP_DISTANCE = 12;
const HAND_OFFSET = 20;

/**
 * Drag or tap to move the torch beam. An object that the beam stops on says its
 * name, and a tap on that lit object answers with its choice id.
 */
export function FindNamedObjects({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { speakClips } = useAudio();
  const [litId, setLitId] = useState(null);
  const beamX = useSharedValue(BEAM_START.x);
  const beamY = useSharedValue(BEAM_START.y);
  const touchStart = useSharedValue(BEAM_START);
  const pressProgress = useSharedValue(0);

  const objects = choices.map((choice, index) => ({
    ...choice,
    frame: OBJECT_FRAMES[scene.positionIndexes[index]],
  }));
  const getObjectCenter = objectId =>
    getFrameCenter(objects.find(({ id }) => id === objectId).frame);

  const handleRelease = useLatestCallback((point, isTap) => {
    const object = objects.find(
      ({ frame }) => getDistanceToFrame(point, frame) <= SNAP_DISTANCE,
    );
    setLitId(object?.id ?? null);
    if (!object) {
      return;
    }
    const center = getFrameCenter(object.frame);
    beamX.set(withTiming(center.x));
    beamY.set(withTiming(center.y));
    if (isTap && object.id === litId) {
      onAnswer(object.id);
    } else {
      speakClips(object.audio);
    }
  });

  const startTouch = point => {
    'worklet';
    touchStart.set(point);
  };
  const moveBeam = ({ x, y }) => {
    'worklet';
    beamX.set(clamp(x, 0, ATTIC_FRAME.width));
    beamY.set(clamp(y, 0, ATTIC_FRAME.height));
  };
  const endTouch = (point, isCancelled) => {
    'worklet';
    const { x, y } = touchStart.get();
    const distance = Math.hypot(point.x - x, point.y - y);
    const isTap = !isCancelled && distance < MAXIMUM_TAP_DISTANCE;
    scheduleOnRN(handleRelease, point, isTap);
  };

  // The guide sweeps over every object, and taps only once the answer is lit.
  const getHandPoints = () => {
    if (feedback.isHintVisible || litId === answer.value) {
      const { x, y } = getObjectCenter(answer.value);
      return [{ x, y: y + HAND_OFFSET }];
    }
    return [BEAM_START, ...objects.map(({ id }) => getObjectCenter(id))];
  };

  return (
    <>
      <StageTouchArea
        testID="attic"
        accessible={false}
        frame={ATTIC_FRAME}
        style={styles.attic}
        pressProgress={pressProgress}
        onTouchStart={startTouch}
        onTouchMove={moveBeam}
        onTouchEnd={endTouch}
      >
        <StageImage id="torch_attic" frame={ATTIC_FRAME} />
        {objects.map(object => {
          const isChosen = object.id === feedback.lastResponse;
          return (
            <HiddenObject
              key={object.id}
              choice={object}
              frame={object.frame}
              isFound={isChosen && feedback.isCorrect}
              retryCount={
                isChosen && !feedback.isCorrect ? feedback.missCount : 0
              }
              onActivate={() => onAnswer(object.id)}
            />
          );
        })}
        <TorchBeam
          x={beamX}
          y={beamY}
          pressProgress={pressProgress}
          darkness={feedback.isCorrect ? 0 : scene.darkness}
        />
      </StageTouchArea>
      {(feedback.isGuideVisible || feedback.isHintVisible) && (
        <GuideHand points={getHandPoints()} />
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getObjectCenter(answer.value)} radius={80} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attic: { borderRadius: RADII.childCard, overflow: 'hidden' },
});

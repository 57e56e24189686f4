import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../../../../config/constants';
import { EFFECTS } from '../../../../content/sounds';
import { getFrameCenter } from '../../../../utils/frames';
import { useFadeStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { CharacterTile } from '../slots/CharacterTile';
import { TileTray } from '../slots/TileTray';
import { useSlots } from '../slots/useSlots';
import { useSuccessProgress } from '../useSuccessProgress';
import { TRACK_FRAME, layOutTrain } from './trainLayout';
import { Wagon } from './Wagon';

const STAGE_FRAME = { x: 0, y: 0, width: STAGE_WIDTH, height: STAGE_HEIGHT };
const STATION_FRAME = { x: 0, y: 0, width: 320, height: 162 };
const PASSENGER_FRAME = { x: 111, y: 50, width: 98, height: 98 };
const SIGN_FRAME = { x: 60, y: 292, width: 200, height: 84 };
const BOARDING_PHASES = [0, 0.1, 0.22];
const DEPARTURE_PHASES = [0.45, 1];
const DEPARTURE_DISTANCE = 480;
const JUMP_HEIGHT = 36;
const SEATED_SCALE = 0.8;

/** The pictured thing, which jumps from the platform into the wagon on `wagonFrame`. */
function Passenger({ illustration, wagonFrame, progress }) {
  const { scale } = useStage();
  const origin = getFrameCenter(PASSENGER_FRAME);
  const x = (getFrameCenter(wagonFrame).x - origin.x) * scale;
  const y = (wagonFrame.y - 18 - origin.y) * scale;
  const boardingStyle = useAnimatedStyle(() => {
    const getValue = values =>
      interpolate(progress.get(), BOARDING_PHASES, values, 'clamp');
    return {
      transform: [
        { translateX: getValue([0, x / 2, x]) },
        { translateY: getValue([0, -JUMP_HEIGHT * scale, y]) },
        { scale: getValue([1, 1.1, SEATED_SCALE]) },
      ],
    };
  });
  return (
    <StageImage
      id={illustration}
      frame={PASSENGER_FRAME}
      style={boardingStyle}
    />
  );
}

/** Load the characters of the pictured word onto the wagons. The response is their choice ids. */
export function ComposeWords({ question, feedback, onAnswer }) {
  const { target, illustration, slots, hasGapGuide } = question.scene;
  const { isCorrect } = feedback;
  const { scale } = useStage();
  const { engineFrame, wagonFrames } = layOutTrain(slots.length);
  const slotState = useSlots({
    question,
    feedback,
    frames: wagonFrames,
    onAnswer,
  });
  const progress = useSuccessProgress({
    isCorrect,
    durationMs: 3200,
    effect: EFFECTS.horn,
    effectProgress: DEPARTURE_PHASES[0],
  });
  const steamStyle = useFadeStyle(isCorrect ? 1 : 0, 900);
  const departureStyle = useAnimatedStyle(() => {
    const time = interpolate(progress.get(), DEPARTURE_PHASES, [0, 1], 'clamp');
    return {
      transform: [{ translateX: -DEPARTURE_DISTANCE * scale * time * time }],
    };
  });
  const steamFrame = {
    x: engineFrame.x + engineFrame.width * 0.1,
    y: engineFrame.y - 26,
    width: 52,
    height: 52,
  };

  return (
    <>
      <StageImage id="train_station" frame={STATION_FRAME} />
      <StageImage id="train_track" frame={TRACK_FRAME} />
      <StageView frame={STAGE_FRAME} style={departureStyle}>
        <Passenger
          illustration={illustration}
          wagonFrame={wagonFrames[0]}
          progress={progress}
        />
        <StageImage id="train_steam" frame={steamFrame} style={steamStyle} />
        <StageImage id="train_engine" frame={engineFrame} />
        {slotState.slots.map(slot => (
          <Wagon
            key={slot.id}
            slot={slot}
            isNext={slot === slotState.emptyGap}
            hasGapGuide={hasGapGuide}
          />
        ))}
      </StageView>
      <TileTray
        choices={question.choices}
        feedback={feedback}
        slotState={slotState}
      />
      {isCorrect && (
        <>
          <StageView frame={SIGN_FRAME}>
            <CharacterTile {...target} size={62} />
          </StageView>
          <SparkleBurst center={getFrameCenter(wagonFrames[0])} />
        </>
      )}
    </>
  );
}

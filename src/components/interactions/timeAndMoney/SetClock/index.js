import { useTranslation } from 'react-i18next';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../../../../config/constants';
import { createDialLabel } from '../../../../content/courses/timeAndMoney/clockTimes';
import { EFFECTS } from '../../../../content/sounds';
import {
  MINUTES_PER_DIAL,
  findNextMove,
  getHandAngle,
} from '../../../../domain/clock';
import {
  getArcPoints,
  getPointAtAngle,
  wrapValue,
} from '../../../../domain/dial';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { createCenteredFrame } from '../../../../utils/frames';
import { getAdjustableProps } from '../../../shared/accessibilityProps';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { useReactionStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { StageView } from '../../../stage/StageView';
import { ClockDial, ClockHand } from '../ClockFace';
import {
  CLOCK_CENTER,
  CLOCK_FRAME,
  CLOCK_SIZE,
  GRIP_RADII,
} from './clockLayout';
import { ClockSign } from './ClockSign';
import { TowerBell } from './TowerBell';
import { useClockHands } from './useClockHands';

const TOWER_FRAME = { x: 0, y: 0, width: STAGE_WIDTH, height: STAGE_HEIGHT };
const CONFIRM_POINT = { x: 276, y: 338 };
const PICTURE_RADIUS = 74;
const PICTURE_SIZE = 58;

function PictureMark({ mark, isCorrect }) {
  const reactionStyle = useReactionStyle({ isCorrect });
  const angle = getHandAngle('hour', mark.time);
  const center = getPointAtAngle(angle, PICTURE_RADIUS, CLOCK_CENTER);
  return (
    <StageImage
      id={mark.illustration}
      frame={createCenteredFrame(center, PICTURE_SIZE)}
      style={reactionStyle}
    />
  );
}

function getGuidePoints(time, targetTime) {
  const move = findNextMove(time, targetTime);
  if (!move) {
    return [CONFIRM_POINT];
  }
  return getArcPoints({
    startAngle: getHandAngle(move.hand, time),
    rotation: move.rotation,
    radius: GRIP_RADII[move.hand],
    center: CLOCK_CENTER,
  });
}

/** Turn the tower clock's geared hands, then confirm. The response is the minutes after 12:00. */
export function SetClock({ question, feedback, onAnswer }) {
  const { scene, answer } = question;
  const { isCorrect } = feedback;
  const { t } = useTranslation();
  const { scale } = useStage();
  const { playEffect, speakClips } = useAudio();
  const { getText } = useLocalizedText();

  const announceTime = settledTime => {
    const dialTime = wrapValue(settledTime, MINUTES_PER_DIAL);
    playEffect(EFFECTS.tap);
    speakClips(scene.marks.find(mark => mark.time === dialTime)?.audio);
  };
  const clock = useClockHands({ ...scene, onSettle: announceTime });
  const time = wrapValue(clock.time, MINUTES_PER_DIAL);
  const pictureMarks = scene.marks.filter(mark => mark.illustration);
  const timeLabel =
    scene.marks.find(mark => mark.time === time)?.label ??
    createDialLabel(time);
  const isUnmoved = time === scene.startTime;
  const isDemonstrating =
    feedback.isGuideVisible && (isUnmoved || time === answer.value);
  const size = CLOCK_SIZE * scale;

  return (
    <>
      <StageImage id="tower_body" frame={TOWER_FRAME} />
      <TowerBell isRinging={isCorrect} />
      <StageView frame={CLOCK_FRAME}>
        <ClockDial size={size} hasNumerals={pictureMarks.length === 0} />
      </StageView>
      {pictureMarks.map(mark => (
        <PictureMark
          key={mark.time}
          mark={mark}
          isCorrect={isCorrect && mark.time === time}
        />
      ))}
      <StageTouchArea
        {...clock.touchHandlers}
        {...getAdjustableProps({
          valueText: getText(timeLabel),
          onStep: clock.stepTime,
        })}
        testID="clock"
        label={t('timeAndMoneyGames.clock')}
        frame={CLOCK_FRAME}
      >
        {[...scene.hands].reverse().map(hand => (
          <ClockHand
            key={hand}
            hand={hand}
            time={clock.shownTime}
            pressedHand={clock.pressedHand}
            size={size}
            hasGrip={clock.movableHands.includes(hand)}
            isActive={hand === clock.activeHand && !isCorrect}
          />
        ))}
      </StageTouchArea>
      {scene.sign && <ClockSign sign={scene.sign} />}
      <ConfirmButton
        center={CONFIRM_POINT}
        feedback={feedback}
        isDisabled={isUnmoved}
        onPress={() => onAnswer(time)}
      />
      {(isDemonstrating || feedback.isHintVisible) && (
        <GuideHand points={getGuidePoints(time, answer.value)} />
      )}
      {isCorrect && <SparkleBurst center={CLOCK_CENTER} radius={150} />}
    </>
  );
}

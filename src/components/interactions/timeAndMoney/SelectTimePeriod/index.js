import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../../../../config/constants';
import { getArcPoints, getShortestRotation } from '../../../../domain/dial';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { createCenteredFrame } from '../../../../utils/frames';
import { getAdjustableProps } from '../../../shared/accessibilityProps';
import { AppText } from '../../../shared/AppText';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { useFadeStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { SignBoard } from '../SignBoard';
import { FerrisWheel } from './FerrisWheel';
import { WHEEL_CENTER, WHEEL_RADIUS, WHEEL_SIZE, useWheel } from './useWheel';
import { WheelClue } from './WheelClue';

const SKY_FRAME = { x: 0, y: 0, width: STAGE_WIDTH, height: STAGE_HEIGHT };
const NAME_FRAME = { x: 204, y: 24, width: 104, height: 54 };
const POINTER_FRAME = createCenteredFrame({ x: WHEEL_CENTER.x, y: 98 }, 30);
const STAND_FRAME = { x: 80, y: 236, width: 160, height: 142 };
const WHEEL_FRAME = createCenteredFrame(WHEEL_CENTER, WHEEL_SIZE);

function Sky({ id, isVisible }) {
  const fadeStyle = useFadeStyle(isVisible ? 1 : 0, 500);
  return <StageImage id={id} frame={SKY_FRAME} style={fadeStyle} />;
}

function getGuidePoints(answerAngle, isAnswerSelected) {
  if (isAnswerSelected) {
    return [WHEEL_CENTER];
  }
  return getArcPoints({
    startAngle: answerAngle,
    rotation: getShortestRotation(answerAngle, 0),
    radius: WHEEL_RADIUS,
    center: WHEEL_CENTER,
  });
}

/** Turn a period to the top of the wheel, then confirm. The response is its id. */
export function SelectTimePeriod({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect } = feedback;
  const { t } = useTranslation();
  const { scale } = useStage();
  const { getText } = useLocalizedText();
  const { speakClips } = useAudio();
  const wheel = useWheel({
    cabinCount: choices.length,
    onSelect: index => speakClips(choices[index].audio),
  });
  const selected = choices[wheel.selectedIndex];
  const selectedName = selected && getText(selected.label);
  const answerIndex = choices.findIndex(({ id }) => id === answer.value);
  const isAnswerSelected = wheel.selectedIndex === answerIndex;
  const isDemonstrating =
    feedback.isGuideVisible && (!selected || isAnswerSelected);

  return (
    <>
      <StageImage id="wheel_sky_plain" frame={SKY_FRAME} />
      {uniq(choices.map(choice => choice.skyIllustration)).map(id => (
        <Sky key={id} id={id} isVisible={id === selected?.skyIllustration} />
      ))}
      <WheelClue clue={scene.clue} isCorrect={isCorrect} />
      {selected && (
        <SignBoard frame={NAME_FRAME}>
          <AppText
            isBold
            align="center"
            size={(selectedName.length > 4 ? 16 : 22) * scale}
          >
            {selectedName}
          </AppText>
        </SignBoard>
      )}
      <StageImage id="wheel_stand" frame={STAND_FRAME} />
      <StageTouchArea
        {...wheel.touchHandlers}
        {...getAdjustableProps({
          valueText: selectedName,
          onStep: wheel.stepWheel,
        })}
        testID="wheel"
        label={t('timeAndMoneyGames.wheel')}
        frame={WHEEL_FRAME}
      >
        <FerrisWheel
          choices={choices}
          rotation={wheel.rotation}
          pressedIndex={wheel.pressedIndex}
          isCorrect={isCorrect}
        />
      </StageTouchArea>
      <StageImage id="wheel_pointer" frame={POINTER_FRAME} />
      <ConfirmButton
        center={WHEEL_CENTER}
        feedback={feedback}
        isDisabled={!selected}
        onPress={() => onAnswer(selected.id)}
      />
      {(isDemonstrating || feedback.isHintVisible) && (
        <GuideHand
          points={getGuidePoints(
            wheel.getCabinAngle(answerIndex),
            isAnswerSelected,
          )}
        />
      )}
      {isCorrect && <SparkleBurst center={WHEEL_CENTER} radius={150} />}
    </>
  );
}

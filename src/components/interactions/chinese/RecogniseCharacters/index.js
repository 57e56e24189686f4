import { EFFECTS } from '../../../../content/sounds';
import { getFrameCenter } from '../../../../utils/frames';
import { GuideHand } from '../../../stage/GuideHand';
import { useFadeStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { useSuccessProgress } from '../useSuccessProgress';
import {
  BOAT_FRAME,
  CATCH_PHASES,
  SAIL_FRAME,
  getHookPath,
  layOutFish,
} from './bayLayout';
import { Fish } from './Fish';
import { FishingLine } from './FishingLine';

/** The sail shows an anchor until the character's own picture may be seen. */
function SailPicture({ illustration, isVisible }) {
  const emblemStyle = useFadeStyle(isVisible ? 0 : 1);
  const pictureStyle = useFadeStyle(isVisible ? 1 : 0);
  return (
    <>
      <StageImage id="fishing_emblem" frame={SAIL_FRAME} style={emblemStyle} />
      <StageImage id={illustration} frame={SAIL_FRAME} style={pictureStyle} />
    </>
  );
}

/** Tap the fish that carries the spoken character. The response is its choice id. */
export function RecogniseCharacters({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { isCorrect, lastResponse, missCount } = feedback;
  const frames = layOutFish(choices.length);
  const answerFrame =
    frames[choices.findIndex(({ id }) => id === answer.value)];
  const answerCenter = getFrameCenter(answerFrame);
  const progress = useSuccessProgress({
    isCorrect,
    durationMs: 1500,
    effect: EFFECTS.splash,
    effectProgress: CATCH_PHASES[2],
  });

  return (
    <>
      <StageImage id="fishing_boat" frame={BOAT_FRAME} />
      <SailPicture
        illustration={scene.illustration ?? 'icon_star'}
        isVisible={scene.isPictureClue || isCorrect}
      />
      <FishingLine hookPath={getHookPath(answerFrame)} progress={progress} />
      {choices.map((choice, index) => (
        <Fish
          key={choice.id}
          choice={choice}
          index={index}
          frame={frames[index]}
          isCaught={isCorrect && choice.id === answer.value}
          retryCount={!isCorrect && choice.id === lastResponse ? missCount : 0}
          progress={progress}
          onPress={() => onAnswer(choice.id)}
        />
      ))}
      {(feedback.isGuideVisible || feedback.isHintVisible) && (
        <GuideHand points={[{ x: answerCenter.x + 36, y: answerCenter.y }]} />
      )}
      {isCorrect && <SparkleBurst center={answerCenter} />}
    </>
  );
}

import { useState } from 'react';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { ActionCard } from './ActionCard';
import { BreathingFlower } from './BreathingFlower';
import { PuppetScene, SCENE_SIZE } from './PuppetScene';

const THEATRE_FRAME = { x: 0, y: 0, width: 320, height: 218 };
const SET_FRAME = { x: 4, y: 8, width: 312, height: 180 };
const SCENE_FRAME = { x: 20, y: 28, ...SCENE_SIZE };

const ROW_LAYOUT = {
  cardArea: { x: 4, y: 220, width: 312, height: 92 },
  confirmCenter: { x: 160, y: 346 },
};
const GRID_LAYOUT = {
  cardArea: { x: 4, y: 222, width: 242, height: 158 },
  confirmCenter: { x: 284, y: 300 },
};

/**
 * Tap an action to hear it and see Ming try it, then confirm to see how his
 * partner feels. With `scene.breathingClips`, a slow breath comes first.
 */
export function ChooseSocialResponse({ question, feedback, onAnswer }) {
  const { choices, scene, answer } = question;
  const { speakClips } = useAudio();
  const [isBreathing, setIsBreathing] = useState(Boolean(scene.breathingClips));
  const [selection, setSelection] = useState({ action: null, count: 0 });
  const { action } = selection;
  const { cardArea, confirmCenter } =
    choices.length > 2 ? GRID_LAYOUT : ROW_LAYOUT;
  const frames = layOutGrid({
    area: cardArea,
    count: choices.length,
    columnCount: 2,
    gap: 4,
  });
  const isJudged = action?.id === feedback.lastResponse;

  const selectAction = choice => {
    setSelection(({ count }) => ({ action: choice, count: count + 1 }));
    speakClips(choice.audio);
  };

  const finishBreathing = () => {
    setIsBreathing(false);
    speakClips(scene.breathingClips.question);
  };

  const getPartnerIllustration = () => {
    if (feedback.isCorrect) {
      return scene.happyIllustration;
    }
    return isJudged && action.isUnkind
      ? scene.sadIllustration
      : scene.startIllustration;
  };

  const answerIndex = choices.findIndex(({ id }) => id === answer.value);
  const handPoint =
    action?.id === answer.value
      ? confirmCenter
      : getFrameCenter(frames[answerIndex]);

  return (
    <>
      <StageImage id={scene.setIllustration} frame={SET_FRAME} />
      <StageView frame={SCENE_FRAME}>
        <PuppetScene
          actorIllustration={
            action?.illustration ??
            (isBreathing ? 'puppet_pose_upset' : 'puppet_pose_idle')
          }
          partnerIllustration={getPartnerIllustration()}
          propIllustration={scene.propIllustration}
          propPosition={action?.propPosition ?? scene.propPosition}
          moveCount={selection.count}
          isDancing={feedback.isCorrect}
        />
      </StageView>
      <StageImage id="puppet_theatre" frame={THEATRE_FRAME} />
      {isBreathing ? (
        <BreathingFlower
          clips={scene.breathingClips}
          onDone={finishBreathing}
        />
      ) : (
        <>
          {choices.map((choice, index) => (
            <ActionCard
              key={choice.id}
              choice={choice}
              scene={scene}
              frame={frames[index]}
              isCorrect={choice === action && feedback.isCorrect}
              isSelected={choice === action}
              isHighlighted={choice === action && !isJudged}
              onPress={() => selectAction(choice)}
            />
          ))}
          <ConfirmButton
            center={confirmCenter}
            size={64}
            feedback={feedback}
            isDisabled={!action || (isJudged && !feedback.isCorrect)}
            onPress={() => onAnswer(action.id)}
          />
          {(feedback.isGuideVisible || feedback.isHintVisible) && (
            <GuideHand points={[handPoint]} />
          )}
        </>
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(SCENE_FRAME)} />
      )}
    </>
  );
}

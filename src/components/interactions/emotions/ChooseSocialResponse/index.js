import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ChoiceCard } from '../../../stage/ChoiceCard';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { BreathingFlower } from './BreathingFlower';
import { PuppetScene, SCENE_SIZE } from './PuppetScene';

const THEATRE_FRAME = { x: 0, y: 0, width: 320, height: 218 };
const SET_FRAME = { x: 4, y: 8, width: 312, height: 180 };
const SCENE_FRAME = { x: 20, y: 28, ...SCENE_SIZE };
const CARD_AREA = { x: 4, y: 222, width: 242, height: 158 };
const CONFIRM_CENTER = { x: 284, y: 300 };
const CARD_SCENE_RATIO = 0.41;

function getCardSceneFrame({ width, height }) {
  const size = mapValues(SCENE_SIZE, value => value * CARD_SCENE_RATIO);
  return {
    x: (width - size.width) / 2,
    y: (height - size.height) / 2 - 3,
    ...size,
  };
}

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
  const frames = layOutGrid({
    area: CARD_AREA,
    count: choices.length,
    columnCount: 2,
    gap: 4,
    maximumHeight: 100,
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

  // The guide shows any card and then the tick; the hint shows the kind card.
  const getHandPoint = () => {
    const index = feedback.isHintVisible
      ? choices.findIndex(({ id }) => id === answer.value)
      : 0;
    const isReady = feedback.isHintVisible
      ? action?.id === answer.value
      : action;
    return isReady ? CONFIRM_CENTER : getFrameCenter(frames[index]);
  };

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
            <ChoiceCard
              key={choice.id}
              choice={choice}
              frame={frames[index]}
              isCorrect={choice === action && feedback.isCorrect}
              isHighlighted={choice === action && !isJudged}
              onPress={() => selectAction(choice)}
            >
              <StageView frame={getCardSceneFrame(frames[index])}>
                <PuppetScene
                  actorIllustration={choice.illustration}
                  partnerIllustration={scene.startIllustration}
                  propIllustration={scene.propIllustration}
                  propPosition={choice.propPosition ?? scene.propPosition}
                  ratio={CARD_SCENE_RATIO}
                />
              </StageView>
            </ChoiceCard>
          ))}
          <ConfirmButton
            center={CONFIRM_CENTER}
            size={66}
            feedback={feedback}
            isDisabled={!action || (isJudged && !feedback.isCorrect)}
            onPress={() => onAnswer(action.id)}
          />
          {(feedback.isGuideVisible || feedback.isHintVisible) && (
            <GuideHand points={[getHandPoint()]} />
          )}
        </>
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(SCENE_FRAME)} />
      )}
    </>
  );
}

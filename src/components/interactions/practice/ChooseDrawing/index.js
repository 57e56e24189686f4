import { useTranslation } from 'react-i18next';
import { TONES, TOUCH_TARGETS } from '../../../../config/theme';
import { drawImage, drawLatin } from '../../../../content/practice/drawings';
import { useAudio } from '../../../../hooks/useAudio';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { IconButton } from '../../../shared/IconButton';
import { ChoiceGroup } from '../../../stage/ChoiceGroup';
import { GuideHand } from '../../../stage/GuideHand';
import { useRevealStyle } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';
import { Drawing } from './Drawing';
import { getFaceSize, layOutQuestion } from './layout';
import { Stimulus } from './Stimulus';

const SPEAKER_OFFSET = 40;

/** Returns the drawing of a choice that has a `drawing`, an `illustration` or a `quantity`. */
function getChoiceDrawing({ drawing, illustration, quantity }) {
  return (
    drawing ?? (illustration ? drawImage(illustration) : drawLatin(quantity))
  );
}

function ChoiceSpeaker({ choice, cardFrame }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const { speakClips } = useAudio();
  const revealStyle = useRevealStyle();
  const center = {
    x: getFrameCenter(cardFrame).x,
    y: cardFrame.y - SPEAKER_OFFSET,
  };
  return (
    <StageView
      frame={createCenteredFrame(
        center,
        TOUCH_TARGETS.child,
        TOUCH_TARGETS.child + 6,
      )}
      style={revealStyle}
    >
      <IconButton
        testID={`listen-${choice.id}`}
        icon="icon_speaker"
        label={t('practice.listenToChoice')}
        tone={TONES.accent}
        size={TOUCH_TARGETS.child * scale}
        onPress={() => speakClips(choice.audio)}
      />
    </StageView>
  );
}

/** Tap the right card, where `scene.stimulus` and each choice's `drawing` are composed from data. */
export function ChooseDrawing({ question, feedback, onAnswer }) {
  const { scale } = useStage();
  const { scene, choices, answer } = question;
  const { stimulusFrame, cardGrid, cardFrames } = layOutQuestion(question);
  const answerIndex = choices.findIndex(({ id }) => id === answer.value);

  const renderFace = ({ drawing }, cardFrame) => {
    if (!drawing) {
      return null;
    }
    const { width, height } = getFaceSize({ drawing, choices, cardFrame });
    return (
      <Drawing
        drawing={drawing}
        width={width * scale}
        height={height * scale}
      />
    );
  };

  return (
    <>
      {scene.stimulus && (
        <Stimulus
          drawing={scene.stimulus}
          frame={stimulusFrame}
          filling={
            feedback.isCorrect ? getChoiceDrawing(choices[answerIndex]) : null
          }
        />
      )}
      {scene.hasSpeakers &&
        choices.map((choice, index) => (
          <ChoiceSpeaker
            key={choice.id}
            choice={choice}
            cardFrame={cardFrames[index]}
          />
        ))}
      <ChoiceGroup
        question={question}
        feedback={feedback}
        onAnswer={onAnswer}
        renderFace={renderFace}
        {...cardGrid}
      />
      {feedback.isGuideVisible && (
        <GuideHand points={cardFrames.map(getFrameCenter)} />
      )}
      {feedback.isCorrect && (
        <SparkleBurst
          center={getFrameCenter(stimulusFrame ?? cardFrames[answerIndex])}
        />
      )}
    </>
  );
}

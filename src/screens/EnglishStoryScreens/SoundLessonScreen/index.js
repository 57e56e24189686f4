import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildScreenLayout } from '../../../components/shared/ChildScreenLayout';
import { FootprintProgress } from '../../../components/shared/FootprintProgress';
import { IconButton } from '../../../components/shared/IconButton';
import { TOUCH_TARGETS } from '../../../config/theme';
import { getSound } from '../../../content/phonics';
import { getStoryOfItem } from '../../../content/stories/english';
import { getWord } from '../../../content/vocabulary';
import { useLayout } from '../../../hooks/useLayout';
import { useRecordCompletion } from '../../../hooks/useRecordCompletion';
import { BlendStep } from './components/BlendStep';
import { LessonEnd } from './components/LessonEnd';
import { ParentTipDialog } from './components/ParentTipDialog';
import { SoundStep } from './components/SoundStep';

/** Returns the steps of the lesson as `{ Step, props }`: the mouth, the action, then one for each word to blend. */
function getLessonSteps({ lesson, focusSound, blendWordIds }) {
  const sound = getSound(focusSound);
  return [
    {
      Step: SoundStep,
      props: {
        sound,
        text: lesson.mouth,
        illustration: lesson.mouthIllustration,
        audio: lesson.mouthAudio,
      },
    },
    {
      Step: SoundStep,
      props: {
        sound,
        text: lesson.action,
        illustration: lesson.actionIllustration,
        audio: lesson.actionAudio,
      },
    },
    ...blendWordIds.map(wordId => ({
      Step: BlendStep,
      props: { word: getWord(wordId) },
    })),
  ];
}

export function SoundLessonScreen({ route }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const recordCompletion = useRecordCompletion();
  const [stepIndex, setStepIndex] = useState(0);
  const [isTipOpen, setIsTipOpen] = useState(false);
  const { contentId } = route.params;
  const story = getStoryOfItem(contentId);
  const steps = getLessonSteps(story);
  const step = steps[stepIndex];

  const advanceStep = () => {
    if (stepIndex === steps.length - 1) {
      recordCompletion(contentId);
    }
    setStepIndex(stepIndex + 1);
  };

  return (
    <ChildScreenLayout
      testID="sound-lesson"
      backdrop="backdrop_seaside"
      headerCenter={
        <FootprintProgress count={steps.length} currentIndex={stepIndex} />
      }
      headerRight={
        <IconButton
          testID="open-parent-tip"
          icon="icon_parent"
          label={t('englishStories.lesson.parentTip')}
          size={TOUCH_TARGETS.child * uiScale}
          onPress={() => setIsTipOpen(true)}
        />
      }
    >
      {step ? (
        <step.Step key={stepIndex} {...step.props} onNext={advanceStep} />
      ) : (
        <LessonEnd story={story} />
      )}
      {isTipOpen && (
        <ParentTipDialog story={story} onClose={() => setIsTipOpen(false)} />
      )}
    </ChildScreenLayout>
  );
}

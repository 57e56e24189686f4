import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { INTERACTION_LOADERS } from '../../../components/interactions';
import { TapTarget } from '../../../components/shared/TapTarget';
import { Stage } from '../../../components/stage/Stage';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { usePlayerLayout } from '../hooks/usePlayerLayout';
import { getPromptClips, useQuestionAudio } from '../hooks/useQuestionAudio';
import { PromptPanel } from './PromptPanel';

const HINT_MISS_COUNT = 2;
const DEFAULT_CELEBRATION_MS = 1400;

function getDinoPose({ isCorrect, missCount }) {
  if (isCorrect) {
    return 'cheer';
  }
  return missCount > 0 ? 'think' : 'idle';
}

/** One question, from its spoken prompt to the end of its celebration. */
export function QuestionView({ question, round, hasGuide, onSubmit, onDone }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { stageScale, promptHeight, promptWidth } = usePlayerLayout();
  const { isCorrect, missCount, lastResponse } = round;
  const audio = useQuestionAudio(question, round);
  const [isPraiseDone, setIsPraiseDone] = useState(false);
  const [isCelebrationDone, setIsCelebrationDone] = useState(false);
  const { celebrationMs = DEFAULT_CELEBRATION_MS } = question;
  const handleDone = useLatestCallback(onDone);

  useEffect(() => {
    if (isCorrect) {
      const timeoutId = setTimeout(setIsCelebrationDone, celebrationMs, true);
      return () => clearTimeout(timeoutId);
    }
  }, [isCorrect, celebrationMs]);

  useEffect(() => {
    if (isPraiseDone && isCelebrationDone) {
      handleDone();
    }
  }, [isPraiseDone, isCelebrationDone, handleDone]);

  const handleAnswer = useLatestCallback(async response => {
    const attempt = onSubmit(response, audio);
    if (attempt?.correct) {
      await audio.speakSuccess(response);
      setIsPraiseDone(true);
    } else if (attempt) {
      audio.speakRetry(response, {
        isHintShown: missCount + 1 >= HINT_MISS_COUNT,
      });
    }
  });

  const isAnswerable = audio.isPromptDone && !isCorrect;
  const feedback = {
    isCorrect,
    missCount,
    lastResponse,
    namedChoiceId: audio.namedChoiceId,
    isHintVisible: isAnswerable && missCount >= HINT_MISS_COUNT,
    isGuideVisible: isAnswerable && hasGuide && missCount === 0,
  };
  const Interaction = INTERACTION_LOADERS[question.interaction]();
  const caption =
    (audio.isAudioMissing && question.fallbackPrompt) || question.prompt;

  return (
    <View style={styles.view}>
      <PromptPanel
        text={getText(caption)}
        clips={getPromptClips(question)}
        pose={getDinoPose(round)}
        width={promptWidth}
        height={promptHeight}
        onReplay={audio.speakPrompt}
      />
      <Stage
        testID={`question-${question.id}`}
        scale={stageScale}
        isRevealed={audio.isPromptDone || Boolean(question.introductionAudio)}
        style={!isAnswerable && styles.inert}
      >
        <Interaction
          question={question}
          feedback={feedback}
          onAnswer={handleAnswer}
        />
      </Stage>
      {!audio.isPromptDone && (
        <TapTarget
          testID="show-answers"
          label={t('player.showAnswers')}
          style={StyleSheet.absoluteFill}
          pressedScale={1}
          onPress={audio.skipPrompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  inert: { pointerEvents: 'none' },
});

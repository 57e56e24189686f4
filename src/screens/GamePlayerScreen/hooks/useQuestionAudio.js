import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  EFFECTS,
  PRAISE_CLIPS,
  RETRY_CLIPS,
  SPEECH,
} from '../../../content/sounds';
import { useAudio } from '../../../hooks/useAudio';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useServices } from '../../../hooks/useServices';
import { pickItem } from '../../../utils/random';

export function getPromptClips({ promptAudio, targetAudio }) {
  return [promptAudio, targetAudio].filter(Boolean);
}

/** Speaks a question's prompt, again after an interruption, and the reaction to each answer. */
export function useQuestionAudio(question, { isCorrect }) {
  const { random } = useServices();
  const { hasClip, playEffect, speakClips } = useAudio();
  const isAppActive = useIsAppActive();
  const promptClips = getPromptClips(question);
  const isAudioMissing = !promptClips.every(hasClip);
  const [isPromptDone, setIsPromptDone] = useState(isAudioMissing);

  const speakPrompt = useLatestCallback(async () => {
    if (!isCorrect) {
      await speakClips(promptClips);
      setIsPromptDone(true);
    }
  });

  useEffect(() => {
    if (isAppActive) {
      speakPrompt();
    }
  }, [isAppActive, speakPrompt]);

  const findChoiceAudio = response =>
    question.choices.find(({ id }) => id === response)?.audio;

  const speakSuccess = response => {
    playEffect(EFFECTS.correct);
    return speakClips(
      [
        question.successAudio ?? findChoiceAudio(response),
        pickItem(PRAISE_CLIPS, random),
      ].flat(),
    );
  };

  const speakRetry = (response, { isHintShown }) => {
    playEffect(EFFECTS.retry);
    speakClips([
      findChoiceAudio(response),
      isHintShown ? SPEECH.hint : pickItem(RETRY_CLIPS, random),
    ]);
  };

  return {
    isAudioMissing,
    isPromptDone,
    skipPrompt: () => setIsPromptDone(true),
    speakPrompt,
    speakRetry,
    speakSuccess,
  };
}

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

function getIntroductionClips({ introductionAudio, choices }) {
  return introductionAudio
    ? [introductionAudio, ...choices.map(({ audio }) => audio)]
    : [];
}

/**
 * Speaks a question's introduction once, its prompt again after an interruption,
 * and the reaction to each answer. `namedChoiceId` is the choice that the
 * introduction is naming, if any.
 */
export function useQuestionAudio(question, { isCorrect }) {
  const { random } = useServices();
  const { hasClip, playEffect, speakClips } = useAudio();
  const isAppActive = useIsAppActive();
  const promptClips = getPromptClips(question);
  const isAudioMissing = !promptClips.every(hasClip);
  const [isPromptDone, setIsPromptDone] = useState(isAudioMissing);
  const [introductionIndex, setIntroductionIndex] = useState(null);
  const isIntroducing = introductionIndex !== null;

  const speakPrompt = useLatestCallback(async () => {
    if (!isCorrect) {
      const introductionClips = isPromptDone
        ? []
        : getIntroductionClips(question);
      await speakClips([...introductionClips, ...promptClips], {
        onClipStart: index =>
          setIntroductionIndex(index < introductionClips.length ? index : null),
      });
      setIntroductionIndex(null);
      setIsPromptDone(true);
    }
  });

  const skipPrompt = () => {
    setIsPromptDone(true);
    if (isIntroducing) {
      speakClips(promptClips);
    }
  };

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
    namedChoiceId: isIntroducing
      ? question.choices[introductionIndex - 1]?.id
      : undefined,
    skipPrompt,
    speakPrompt,
    speakRetry,
    speakSuccess,
  };
}

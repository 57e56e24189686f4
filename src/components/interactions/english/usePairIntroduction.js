import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAudio } from '../../../hooks/useAudio';

/**
 * Names both choices of `question` and only then asks it. `namedId` is the
 * choice being named; `skipIntroduction` asks the question at once.
 */
export function usePairIntroduction(question) {
  const { choices, scene, promptAudio, targetAudio } = question;
  const { hasClip, speakClips } = useAudio();
  const [isIntroducing, setIsIntroducing] = useState(hasClip(targetAudio));
  const [namedId, setNamedId] = useState(null);

  const speakIntroduction = useLatestCallback(async () => {
    const clips = [
      scene.introductionAudio,
      ...choices.map(({ audio }) => audio),
      promptAudio,
      targetAudio,
    ];
    await speakClips(clips, {
      onClipStart: index => {
        setNamedId(choices[index - 1]?.id);
        setIsIntroducing(index < clips.length - 1);
      },
    });
    setNamedId(null);
    setIsIntroducing(false);
  });

  // The player starts the plain prompt in its own effect, after this one; the timeout replaces that speech.
  useEffect(() => {
    const timeoutId = setTimeout(speakIntroduction);
    return () => clearTimeout(timeoutId);
  }, [speakIntroduction]);

  return {
    isIntroducing,
    namedId,
    skipIntroduction: () => speakClips([promptAudio, targetAudio]),
  };
}

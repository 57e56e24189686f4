import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getClipKey } from '../../../content/clips';
import { useAudio } from '../../../hooks/useAudio';
import { useIsAppActive } from '../../../hooks/useIsAppActive';

/** Speaks `clips` on mount, when they change, and when the app returns to the foreground. */
export function useTeacherSpeech(clips) {
  const { speakClips } = useAudio();
  const isAppActive = useIsAppActive();
  const clipsKey = clips.map(getClipKey).join();
  const speakLatestClips = useLatestCallback(() => speakClips(clips));

  useEffect(() => {
    if (isAppActive) {
      speakLatestClips();
    }
  }, [clipsKey, isAppActive, speakLatestClips]);
}

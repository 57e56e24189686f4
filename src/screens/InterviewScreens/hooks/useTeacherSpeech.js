import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getClipKey } from '../../../content/clips';
import { useAudio } from '../../../hooks/useAudio';
import { useIsAppActive } from '../../../hooks/useIsAppActive';

/**
 * Speaks `clips` on mount, when they change, and when the app returns to the
 * foreground. The optional `introClip` precedes them the first time only.
 */
export function useTeacherSpeech(clips, introClip) {
  const { speakClips } = useAudio();
  const isAppActive = useIsAppActive();
  const clipsKey = clips.map(getClipKey).join();
  const introClipRef = useRef(introClip);
  const speakLatestClips = useLatestCallback(() => {
    speakClips([introClipRef.current, ...clips]);
    introClipRef.current = null;
  });

  useEffect(() => {
    if (isAppActive) {
      speakLatestClips();
    }
  }, [clipsKey, isAppActive, speakLatestClips]);
}

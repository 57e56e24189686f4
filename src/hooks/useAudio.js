import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from './useServices';

/**
 * Returns the audio controls of a component. Its speech stops, and further
 * requests are dropped, once it unmounts or its screen loses focus.
 * `speakClips(clips, { onClipStart })` takes a clip or a list, ignores empty
 * entries, and resolves true unless it was interrupted.
 */
export function useAudio() {
  const { audio } = useServices();
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        audio.stopSpeech(isFocusedRef);
      };
    }, [audio]),
  );

  return useMemo(
    () => ({
      speakClips: (clips, options) =>
        isFocusedRef.current
          ? audio.speakClips([clips].flat().filter(Boolean), {
              ...options,
              owner: isFocusedRef,
            })
          : Promise.resolve(false),
      stopSpeech: () => audio.stopSpeech(isFocusedRef),
      playEffect: audio.playEffect,
      hasClip: audio.hasClip,
      getDurationMs: audio.getDurationMs,
    }),
    [audio],
  );
}

/** Speaks `clips` each time the screen comes into view. */
export function useSpeechOnFocus(clips) {
  const { speakClips } = useAudio();
  const speakGreeting = useLatestCallback(() => {
    speakClips(clips);
  });
  useFocusEffect(speakGreeting);
}

export function useIsSpeaking() {
  const { audio } = useServices();
  return useSyncExternalStore(
    audio.subscribe,
    () => audio.getChannels().speech !== null,
  );
}

import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAudio } from '../../../hooks/useAudio';

/**
 * Returns a shared value that runs linearly from 0 to 1 in `durationMs` once
 * `isCorrect` is true. The `effect` clip plays when it passes `effectProgress`.
 */
export function useSuccessProgress({
  isCorrect,
  durationMs,
  effect,
  effectProgress,
}) {
  const { playEffect } = useAudio();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isCorrect) {
      progress.set(
        withTiming(1, { duration: durationMs, easing: Easing.linear }),
      );
      const delayMs = durationMs * effectProgress;
      const timeoutId = setTimeout(playEffect, delayMs, effect);
      return () => clearTimeout(timeoutId);
    }
  }, [isCorrect, durationMs, effect, effectProgress, playEffect, progress]);

  return progress;
}

import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStage } from './StageContext';

const HOP_TIMING = { duration: 190, easing: Easing.out(Easing.quad) };

/**
 * Returns a style that hops `repeatCount` times, `height` stage units up and
 * tilted by `angle` degrees, each time `trigger` changes to a positive number.
 */
export function useHopStyle(
  trigger,
  { height = 18, angle = -6, repeatCount = 1 } = {},
) {
  const { scale } = useStage();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    if (trigger > 0) {
      progress.set(
        withRepeat(withTiming(1, HOP_TIMING), 2 * repeatCount, true),
      );
    }
  }, [trigger, repeatCount, progress]);

  return useAnimatedStyle(() => ({
    transform: [
      { translateY: -height * scale * progress.get() },
      { rotate: `${angle * progress.get()}deg` },
    ],
  }));
}

import { useEffect } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStage } from './StageContext';

const REVEAL_DURATION_MS = 200;
export const SETTLE_SPRING = { duration: 280, dampingRatio: 0.8 };

/** Returns a shared value that moves to `target` whenever it changes. */
export function useTimedValue(target, duration = 300) {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, { duration }));
  }, [value, target, duration]);
  return value;
}

/** Returns a style that fades to `opacity`, also with reduced motion. */
export function useFadeStyle(opacity, duration = 300) {
  const value = useSharedValue(opacity);
  useEffect(() => {
    value.set(
      withTiming(opacity, { duration, reduceMotion: ReduceMotion.Never }),
    );
  }, [value, opacity, duration]);
  return useAnimatedStyle(() => ({ opacity: value.get() }));
}

/** Returns a style that hides an answer until the prompt has been spoken. */
export function useRevealStyle() {
  return useFadeStyle(useStage().isRevealed ? 1 : 0, REVEAL_DURATION_MS);
}

/**
 * Returns a style that swells when `isCorrect` turns true, and wobbles each
 * time `retryCount` changes to a positive number.
 */
export function useReactionStyle({ isCorrect, retryCount = 0 }) {
  const scale = useSharedValue(1);
  const angle = useSharedValue(0);

  useEffect(() => {
    if (isCorrect) {
      const half = { duration: 175 };
      scale.set(withSequence(withTiming(1.12, half), withTiming(1, half)));
    }
  }, [isCorrect, scale]);

  useEffect(() => {
    if (retryCount > 0) {
      const step = { duration: 80 };
      const swing = withSequence(withTiming(4, step), withTiming(-4, step));
      angle.set(withSequence(withRepeat(swing, 2), withTiming(0, step)));
    }
  }, [retryCount, angle]);

  return useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { rotate: `${angle.get()}deg` }],
  }));
}

import { useEffect } from 'react';
import {
  Easing,
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const CYCLE_TIMING = { duration: 14000, easing: Easing.linear };

/** Returns the shared `cycle` of getBubblePosition. It advances only while `isRunning`. */
export function useDriftCycle(isRunning) {
  const isStill = useReducedMotion();
  const cycle = useSharedValue(0);
  useEffect(() => {
    if (isRunning && !isStill) {
      cycle.set(withRepeat(withTiming(cycle.get() + 1, CYCLE_TIMING), -1));
      return () => cancelAnimation(cycle);
    }
  }, [isRunning, isStill, cycle]);
  return cycle;
}

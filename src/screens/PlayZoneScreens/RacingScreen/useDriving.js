import { useEffect, useState } from 'react';
import {
  Easing,
  cancelAnimation,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  RACE_DISTANCE,
  ROW_SPACING,
  countPassedRows,
  getNearestLane,
} from '../../../domain/harbourRace';

/**
 * Drives the vehicle on the UI thread, from the first `steerTo(offset)` and while
 * `isRunning`. React hears only of the start, `onRowPass(rowIndex, lane)` and the
 * finish. With reduced motion the road stands still, and `endTouch` moves it one row.
 */
export function useDriving({ speed, isRunning, onRowPass }) {
  const isStill = useReducedMotion();
  const distance = useSharedValue(0);
  const lane = useSharedValue(0);
  const hasSteered = useSharedValue(false);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasFinished, setHasFinished] = useState(false);
  const handleRowPass = useLatestCallback(onRowPass);

  useEffect(() => {
    if (hasStarted && isRunning && !isStill) {
      const duration = (1000 * (RACE_DISTANCE - distance.get())) / speed;
      distance.set(
        withTiming(RACE_DISTANCE, { duration, easing: Easing.linear }),
      );
      return () => cancelAnimation(distance);
    }
  }, [hasStarted, isRunning, isStill, speed, distance]);

  useAnimatedReaction(
    () => countPassedRows(distance.get()),
    (rowCount, previousCount) => {
      for (
        let index = previousCount ?? rowCount;
        index < rowCount;
        index += 1
      ) {
        scheduleOnRN(handleRowPass, index, lane.get());
      }
    },
  );
  useAnimatedReaction(
    () => distance.get() >= RACE_DISTANCE,
    isAtFinish => {
      if (isAtFinish) {
        scheduleOnRN(setHasFinished, true);
      }
    },
  );

  const steerTo = offset => {
    'worklet';
    lane.set(getNearestLane(offset));
    if (!hasSteered.get()) {
      hasSteered.set(true);
      scheduleOnRN(setHasStarted, true);
    }
  };

  const endTouch = () => {
    'worklet';
    if (isStill) {
      distance.set(Math.min(RACE_DISTANCE, distance.get() + ROW_SPACING));
    }
  };

  return { distance, lane, hasStarted, hasFinished, steerTo, endTouch };
}

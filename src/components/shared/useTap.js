import { useMemo } from 'react';
import { useTapGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getButtonAccessibilityProps } from './accessibilityProps';
import { PRESS_TIMING } from './pressTiming';

// Small children press for long and slide while they do.
const MAXIMUM_TAP_DURATION_MS = 5000;
const MAXIMUM_TAP_DISTANCE = 24;

/**
 * The behaviour of every button. It tracks its own finger, so a palm elsewhere
 * on the screen does not block it. Returns the props of the button's
 * GestureDetector and view, and `pressProgress`, which the UI thread moves from
 * 0 to 1 during a press.
 */
export function useTap({ onPress, label, isDisabled = false }) {
  const pressProgress = useSharedValue(0);
  const handlePress = useLatestCallback(() => {
    if (!isDisabled) {
      onPress();
    }
  });

  // Memoised, because each new configuration is sent to the native handler.
  const configuration = useMemo(
    () => ({
      enabled: !isDisabled,
      maxDuration: MAXIMUM_TAP_DURATION_MS,
      maxDistance: MAXIMUM_TAP_DISTANCE,
      onBegin: () => {
        'worklet';
        pressProgress.set(withTiming(1, PRESS_TIMING));
      },
      onActivate: () => {
        'worklet';
        scheduleOnRN(handlePress);
      },
      onFinalize: () => {
        'worklet';
        pressProgress.set(withSpring(0, { duration: 200 }));
      },
    }),
    [isDisabled, pressProgress, handlePress],
  );
  const gesture = useTapGesture(configuration);

  return {
    pressProgress,
    detectorProps: { gesture, touchAction: 'manipulation' },
    buttonProps: {
      ...getButtonAccessibilityProps(label, handlePress),
      'aria-disabled': isDisabled,
    },
  };
}

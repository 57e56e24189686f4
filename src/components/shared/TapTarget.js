import { StyleSheet } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

const PRESS_DURATION_MS = 80;
// Small children press for long and slide while they do.
const MAXIMUM_TAP_DURATION_MS = 5000;
const MAXIMUM_TAP_DISTANCE = 24;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Returns the props that make a view with its own gesture a button for screen readers. */
export function getButtonAccessibilityProps(label, onActivate) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: onActivate,
  };
}

/**
 * The base of every button. It tracks its own finger, so a palm elsewhere on
 * the screen does not block it, and it reacts on the UI thread. `pressProgress`
 * optionally receives the press, from 0 to 1; `pressedScale` 1 turns off the shrink.
 */
export function TapTarget({
  onPress,
  label,
  isDisabled = false,
  pressedScale = 0.94,
  pressProgress,
  style,
  ...viewProps
}) {
  const ownProgress = useSharedValue(0);
  const progress = pressProgress ?? ownProgress;
  const handlePress = useLatestCallback(() => {
    if (!isDisabled) {
      onPress();
    }
  });

  const tap = useTapGesture({
    enabled: !isDisabled,
    maxDuration: MAXIMUM_TAP_DURATION_MS,
    maxDistance: MAXIMUM_TAP_DISTANCE,
    onBegin: () => {
      'worklet';
      progress.set(withTiming(1, { duration: PRESS_DURATION_MS }));
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(handlePress);
    },
    onFinalize: () => {
      'worklet';
      progress.set(withSpring(0, { duration: 200 }));
    },
  });

  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - (1 - pressedScale) * progress.get() }],
  }));

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <Animated.View
        {...getButtonAccessibilityProps(label, handlePress)}
        aria-disabled={isDisabled}
        style={[style, pressStyle, isDisabled && styles.disabled]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});

import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { COLORS, TOUCH_TARGETS } from '../../config/theme';

// Wider than a fingertip, which would otherwise hide it.
const SIZE = TOUCH_TARGETS.child;
const FADE_TIMING = { duration: 350, reduceMotion: ReduceMotion.Never };
const INITIAL_OPACITY = 0.7;
const GROWTH_RATIO = 0.5;

/** Returns the `ripple` of a TouchRipple, and the worklet `startRipple({ x, y })`. */
export function useTouchRipple() {
  const center = useSharedValue({ x: 0, y: 0 });
  const progress = useSharedValue(1);
  const startRipple = ({ x, y }) => {
    'worklet';
    center.set({ x, y });
    progress.set(0);
    progress.set(withTiming(1, FADE_TIMING));
  };
  return { ripple: { center, progress }, startRipple };
}

/** A disc of `color` that fades where its parent was touched, without a React render. */
export function TouchRipple({
  ripple: { center, progress },
  color = COLORS.colorAccent,
}) {
  const growthRatio = useReducedMotion() ? 0 : GROWTH_RATIO;
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: INITIAL_OPACITY * (1 - progress.get()),
    transform: [
      { translateX: center.get().x },
      { translateY: center.get().y },
      { scale: 1 + growthRatio * progress.get() },
    ],
  }));
  return (
    <Animated.View
      testID="touch-ripple"
      style={[styles.ripple, { backgroundColor: color }, rippleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  ripple: {
    position: 'absolute',
    top: -SIZE / 2,
    left: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 3,
    borderColor: COLORS.textPrimary,
    pointerEvents: 'none',
  },
});

import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { COLORS, PALETTE } from '../../config/theme';
import { getButtonAccessibilityProps } from '../shared/TapTarget';
import { useRevealStyle } from './motion';
import { getFrameStyle, useStage } from './StageContext';

const MAXIMUM_TAP_DISTANCE = 14;
const SETTLE_SPRING = { duration: 280, dampingRatio: 0.8 };
const LIFT_TIMING = { duration: 80 };

/**
 * A piece that follows the finger on the UI thread and then glides to `frame`.
 * A release calls `onDrop` with the piece's centre as a stage point, or
 * `onPress` if it barely moved. useDragAndDrop supplies both.
 */
export function DraggablePiece({
  frame,
  label,
  isSelected = false,
  onPress,
  onDrop,
  testID,
  children,
}) {
  const { scale } = useStage();
  const x = useSharedValue(frame.x);
  const y = useSharedValue(frame.y);
  const distance = useSharedValue(0);
  const lift = useSharedValue(0);
  const [releaseCount, countRelease] = useReducer(count => count + 1, 0);
  const revealStyle = useRevealStyle();

  // Runs after every release too, so that a refused drop returns to its frame.
  useEffect(() => {
    x.set(withSpring(frame.x, SETTLE_SPRING));
    y.set(withSpring(frame.y, SETTLE_SPRING));
  }, [frame.x, frame.y, releaseCount, x, y]);

  const handleRelease = useLatestCallback((left, top, dragDistance) => {
    if (dragDistance < MAXIMUM_TAP_DISTANCE) {
      onPress();
    } else {
      onDrop({ x: left + frame.width / 2, y: top + frame.height / 2 });
    }
    countRelease();
  });

  const pan = usePanGesture({
    minDistance: 0,
    onBegin: () => {
      'worklet';
      distance.set(0);
      lift.set(withTiming(1, LIFT_TIMING));
    },
    onUpdate: event => {
      'worklet';
      x.set(x.get() + event.changeX / scale);
      y.set(y.get() + event.changeY / scale);
      distance.set(Math.hypot(event.translationX, event.translationY));
    },
    onFinalize: () => {
      'worklet';
      lift.set(withTiming(0, LIFT_TIMING));
      scheduleOnRN(handleRelease, x.get(), y.get(), distance.get());
    },
  });

  const positionStyle = useAnimatedStyle(() => ({
    // Raising it is safe mid-gesture: Fabric reinserts the siblings, not this view.
    // Lowering it reinserts this view, which would cancel a gesture.
    zIndex: lift.get() > 0 ? 10 : 2,
    transform: [
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
      { scale: 1 + 0.12 * lift.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        {...getButtonAccessibilityProps(label, onPress)}
        testID={testID}
        aria-selected={isSelected}
        style={[
          styles.piece,
          getFrameStyle({ ...frame, x: 0, y: 0 }, scale),
          revealStyle,
          positionStyle,
        ]}
      >
        {isSelected && <View style={styles.selection} />}
        <View style={styles.content}>{children}</View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  piece: { alignItems: 'center', justifyContent: 'center' },
  content: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  selection: {
    position: 'absolute',
    top: -3,
    right: -3,
    bottom: -3,
    left: -3,
    borderRadius: 20,
    borderWidth: 3,
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
});

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStage } from './StageContext';
import { StageImage } from './StageImage';

const HAND_SIZE = 60;
// The fingertip of icon_hand is at (70, 15) of 200.
const HAND_FRAME = {
  x: -0.35 * HAND_SIZE,
  y: -0.075 * HAND_SIZE,
  width: HAND_SIZE,
  height: HAND_SIZE,
};
const TAP_DURATION_MS = 1100;
const MOVE_DURATION_MS = 2200;
const MOVE_START = 0.2;
const MOVE_END = 0.8;

/** A looping hand that taps one stage point, or moves through several. */
export function GuideHand({ points }) {
  const { scale } = useStage();
  const isStill = useReducedMotion();
  const progress = useSharedValue(MOVE_END);
  const isTap = points.length === 1;
  const path = isTap ? [points[0], points[0]] : points;
  const times = path.map(
    (_, index) =>
      MOVE_START + ((MOVE_END - MOVE_START) * index) / (path.length - 1),
  );
  const xValues = path.map(({ x }) => x * scale);
  const yValues = path.map(({ y }) => y * scale);

  useEffect(() => {
    if (!isStill) {
      const duration = isTap ? TAP_DURATION_MS : MOVE_DURATION_MS;
      progress.set(0);
      progress.set(
        withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1),
      );
    }
  }, [isStill, isTap, progress]);

  const handStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const phases = [0, MOVE_START, MOVE_END, 1];
    return {
      opacity: isTap ? 1 : interpolate(time, phases, [0, 1, 1, 0]),
      transform: [
        { translateX: interpolate(time, times, xValues, 'clamp') },
        { translateY: interpolate(time, times, yValues, 'clamp') },
        { scale: interpolate(time, phases, [1.15, 0.92, 0.92, 1.15]) },
      ],
    };
  });

  return (
    <StageImage
      testID="guide-hand"
      id="icon_hand"
      frame={HAND_FRAME}
      style={[styles.hand, handStyle]}
    />
  );
}

const styles = StyleSheet.create({
  hand: { zIndex: 20 },
});

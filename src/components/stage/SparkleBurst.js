import range from 'lodash/range';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createCenteredFrame } from '../../utils/frames';
import { useStage } from './StageContext';
import { StageImage } from './StageImage';

const SPARKLE_COUNT = 8;

function Sparkle({ center, angle, distance, progress }) {
  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { scale: 0.5 + progress.get() },
    ],
  }));
  return (
    <StageImage
      id="icon_sparkle"
      frame={createCenteredFrame(center, 26)}
      style={[styles.sparkle, flightStyle]}
    />
  );
}

/** Sparkles that fly `radius` units out from the stage point `center`, once, on mount. */
export function SparkleBurst({ center, radius = 110 }) {
  const { scale } = useStage();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: 900, easing: Easing.out(Easing.quad) }),
    );
  }, [progress]);
  return range(SPARKLE_COUNT).map(index => (
    <Sparkle
      key={index}
      center={center}
      angle={(2 * Math.PI * (index + 0.5)) / SPARKLE_COUNT}
      distance={radius * scale * (index % 2 ? 1 : 0.75)}
      progress={progress}
    />
  ));
}

const styles = StyleSheet.create({
  sparkle: { zIndex: 15 },
});

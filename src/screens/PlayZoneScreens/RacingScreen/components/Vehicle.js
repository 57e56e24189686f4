import { useEffect } from 'react';
import {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SparkleBurst } from '../../../../components/stage/SparkleBurst';
import { StageImage } from '../../../../components/stage/StageImage';
import { StageView } from '../../../../components/stage/StageView';
import { createCenteredFrame } from '../../../../utils/frames';

const STEERING_SPRING = { duration: 320, dampingRatio: 0.8 };
const VEHICLE_WIDTH = 1.14;
const TILT_DEGREES_PER_LANE = 14;
const BUMPS_PER_DISTANCE = 2.5;

/** The fruit `word` leaps over the vehicle among sparkles, once, on mount. */
function FruitPickup({ word, size }) {
  const progress = useSharedValue(0);
  const center = { x: size / 2, y: 0 };
  useEffect(() => {
    progress.set(withTiming(1, { duration: 900 }));
  }, [progress]);
  const leapStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          interpolate(progress.get(), [0, 0.5, 1], [0.4, -0.6, 0.1]) * size,
      },
      { scale: interpolate(progress.get(), [0, 0.5, 1], [1, 1.3, 0]) },
    ],
  }));
  return (
    <>
      <StageImage
        id={word.illustration}
        frame={createCenteredFrame(center, size * 0.6)}
        style={leapStyle}
      />
      <SparkleBurst center={center} radius={size * 0.8} />
    </>
  );
}

/** The child's vehicle, which leans into its shared `lane`. `lastRow` is the fruit row last collected. */
export function Vehicle({
  illustration,
  road,
  distance,
  lane,
  lastRow,
  fruitCount,
}) {
  const { centerX, vehicleY, laneWidth } = road;
  const size = VEHICLE_WIDTH * laneWidth;
  const offset = useDerivedValue(() => withSpring(lane.get(), STEERING_SPRING));
  const driveStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() * laneWidth },
      {
        translateY:
          1.5 * Math.sin(2 * Math.PI * BUMPS_PER_DISTANCE * distance.get()),
      },
      { rotate: `${TILT_DEGREES_PER_LANE * (lane.get() - offset.get())}deg` },
    ],
  }));
  return (
    <StageView
      testID="vehicle"
      frame={createCenteredFrame(
        { x: centerX, y: vehicleY - size * 0.25 },
        size,
      )}
      style={driveStyle}
    >
      <StageImage
        id={illustration}
        frame={{ x: 0, y: 0, width: size, height: size }}
      />
      {lastRow && (
        <FruitPickup key={fruitCount} word={lastRow.word} size={size} />
      )}
    </StageView>
  );
}

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { StageImage } from '../../../stage/StageImage';
import { FlyingImage } from '../FlyingImage';

const BELL_FRAME = { x: 141, y: 32, width: 38, height: 38 };
const BELFRY_POINT = { x: 160, y: 50 };
const BIRD_FRAMES = [
  { x: 36, y: 8, width: 60, height: 60 },
  { x: 224, y: 8, width: 60, height: 60 },
];
const SWING_TIMING = { duration: 220 };

/** The bell in the belfry. While `isRinging`, it swings and two birds fly out. */
export function TowerBell({ isRinging }) {
  const { playEffect } = useAudio();
  const swing = useSharedValue(0);

  useEffect(() => {
    if (isRinging) {
      playEffect(EFFECTS.bell);
      const cycle = withSequence(
        withTiming(1, SWING_TIMING),
        withTiming(-1, SWING_TIMING),
      );
      swing.set(
        withSequence(withRepeat(cycle, 4), withTiming(0, SWING_TIMING)),
      );
    }
  }, [isRinging, playEffect, swing]);

  const swingStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${swing.get() * 28}deg` },
      { scale: isRinging ? 1.3 : 1 },
    ],
  }));

  return (
    <>
      <StageImage
        id="tower_bell"
        frame={BELL_FRAME}
        style={[styles.bell, swingStyle]}
      />
      {isRinging &&
        BIRD_FRAMES.map(frame => (
          <FlyingImage
            key={frame.x}
            id="bird"
            origin={BELFRY_POINT}
            frame={frame}
            duration={900}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  bell: { transformOrigin: 'top' },
});

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Easing,
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { BOARD } from '../../../../components/jigsaw/jigsawLayout';
import { useStage } from '../../../../components/stage/StageContext';
import { StageImage } from '../../../../components/stage/StageImage';
import { StageView } from '../../../../components/stage/StageView';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';

const CYCLE_DURATION_MS = 6000;
const CAMERA_ZOOM = 0.12;
const VISITOR_SIZE = 44;
// Larger than the board, to cover the outlines of the edge pieces.
const SCENE_FRAME = createCenteredFrame(getFrameCenter(BOARD), BOARD.width + 2);
const PICTURE_FRAME = { ...SCENE_FRAME, x: 0, y: 0 };
const VISITOR_FRAME = { x: 0, y: 0, width: VISITOR_SIZE, height: VISITOR_SIZE };
// `lane` is a share of the picture's side, and `phase` a share of the cycle.
const VISITORS = [
  { lane: 0.04, phase: 0 },
  { lane: 0.78, phase: 0.2 },
  { lane: 0.24, phase: 0.45 },
  { lane: 0.6, phase: 0.65 },
  { lane: 0.42, phase: 0.85 },
];

function Visitor({ picture, lane, phase, cycle }) {
  const { scale } = useStage();
  const { motion } = picture;
  const flightStyle = useAnimatedStyle(() => {
    // Each waits outside the picture until its first turn.
    const progress = Math.max(0, cycle.get() - phase) % 1;
    const sway = Math.sin(progress * 4 * Math.PI);
    const travel = motion === 'rise' ? 1 - progress : progress;
    const along = travel * (SCENE_FRAME.width + VISITOR_SIZE) - VISITOR_SIZE;
    const across = lane * BOARD.width + 8 * sway;
    const isCrossing = motion === 'cross';
    return {
      transform: [
        { translateX: (isCrossing ? along : across) * scale },
        { translateY: (isCrossing ? across / 4 : along) * scale },
        { rotate: `${10 * sway}deg` },
      ],
    };
  });
  return (
    <StageImage
      id={picture.visitorIllustration}
      frame={VISITOR_FRAME}
      style={flightStyle}
    />
  );
}

/** Brings the finished `picture` to life: the view drifts in and out while visitors pass through. */
export function FinishedScene({ picture, isPlaying }) {
  const isStill = useReducedMotion();
  const cycle = useSharedValue(0);

  useEffect(() => {
    if (isPlaying && !isStill) {
      const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
      cycle.set(0);
      // The first cycle lets the visitors in; the second, from 1 to 2, repeats.
      cycle.set(
        withTiming(1, timing, isFinished => {
          'worklet';
          if (isFinished) {
            cycle.set(withRepeat(withTiming(2, timing), -1));
          }
        }),
      );
    }
    return () => cancelAnimation(cycle);
  }, [isPlaying, isStill, cycle]);

  const cameraStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 8 * cycle.get()),
    transform: [
      { scale: 1 + CAMERA_ZOOM * Math.sin(cycle.get() * Math.PI) ** 2 },
    ],
  }));

  return (
    <StageView
      testID="jigsaw-finished"
      frame={SCENE_FRAME}
      style={styles.scene}
    >
      <StageImage
        id={picture.illustration}
        frame={PICTURE_FRAME}
        style={cameraStyle}
      />
      {VISITORS.map(visitor => (
        <Visitor
          key={visitor.lane}
          picture={picture}
          cycle={cycle}
          {...visitor}
        />
      ))}
    </StageView>
  );
}

const styles = StyleSheet.create({
  scene: { zIndex: 4, overflow: 'hidden' },
});

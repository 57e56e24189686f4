import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COLORS, RADII } from '../../config/theme';
import { createCenteredFrame } from '../../utils/frames';
import { PRESS_TIMING } from '../shared/pressTiming';
import { getFrameStyle, useStage } from './StageContext';
import { StageView } from './StageView';
import { usePointerGesture } from './usePointerGesture';

const MARKER_FRAME = createCenteredFrame({ x: 0, y: 0 }, 72);

/** A disc under the shared value `pointer`, while that is not null. */
function PointerMarker({ pointer }) {
  const markerStyle = useAnimatedStyle(() => ({
    opacity: pointer.get() ? 1 : 0,
    transform: [
      { translateX: pointer.get()?.x ?? 0 },
      { translateY: pointer.get()?.y ?? 0 },
    ],
  }));
  return (
    <StageView frame={MARKER_FRAME} style={[styles.marker, markerStyle]} />
  );
}

/**
 * Reports a finger on `frame` from touch-down, so a tap counts as a very short
 * drag. `onTouchStart(point)`, `onTouchMove(point)` and `onTouchEnd(point,
 * isCancelled)` are optional worklets that receive the stage point;
 * `onTouchMove` also runs at touch-down. To show the touch, set `hasMarker`, or
 * pass the shared value `pressProgress`, which receives the press from 0 to 1.
 */
export function StageTouchArea({
  frame,
  label,
  hasMarker = false,
  pressProgress,
  onTouchStart,
  onTouchMove,
  onTouchEnd,
  style,
  children,
  ...viewProps
}) {
  const { scale } = useStage();
  const getStagePoint = ({ x, y }) => {
    'worklet';
    return { x: frame.x + x / scale, y: frame.y + y / scale };
  };

  const { gesture, pointer } = usePointerGesture({
    onStart: touch => {
      'worklet';
      pressProgress?.set(withTiming(1, PRESS_TIMING));
      onTouchStart?.(getStagePoint(touch));
      onTouchMove?.(getStagePoint(touch));
    },
    onMove: touch => {
      'worklet';
      onTouchMove?.(getStagePoint(touch));
    },
    onEnd: (touch, isCancelled) => {
      'worklet';
      pressProgress?.set(withTiming(0, PRESS_TIMING));
      onTouchEnd?.(getStagePoint(touch), isCancelled);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={label}
        style={[getFrameStyle(frame, scale), style]}
        {...viewProps}
      >
        {children}
        {hasMarker && <PointerMarker pointer={pointer} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: {
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.touchHighlight,
    pointerEvents: 'none',
  },
});

import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { getFrameStyle, useStage } from './StageContext';

/**
 * Reports a finger on `frame` from touch-down, so a tap counts as a very short
 * drag. `onTouchStart`, `onTouchMove` and `onTouchEnd` are optional worklets
 * that receive the stage point; `onTouchMove` also runs at touch-down.
 */
export function StageTouchArea({
  frame,
  label,
  onTouchStart,
  onTouchMove,
  onTouchEnd,
  style,
  ...viewProps
}) {
  const { scale } = useStage();
  const lastPoint = useSharedValue(null);
  const trackPoint = event => {
    'worklet';
    lastPoint.set({
      x: frame.x + event.x / scale,
      y: frame.y + event.y / scale,
    });
  };

  const pan = usePanGesture({
    minDistance: 0,
    onBegin: event => {
      'worklet';
      trackPoint(event);
      onTouchStart?.(lastPoint.get());
      onTouchMove?.(lastPoint.get());
    },
    onUpdate: event => {
      'worklet';
      trackPoint(event);
      onTouchMove?.(lastPoint.get());
    },
    // After a tap without movement, iOS sends this event from the recognizer's
    // reset, when it no longer has a touch to locate.
    onFinalize: () => {
      'worklet';
      onTouchEnd?.(lastPoint.get());
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        aria-label={label}
        style={[getFrameStyle(frame, scale), style]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

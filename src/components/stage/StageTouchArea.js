import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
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
  const getStagePoint = event => {
    'worklet';
    return { x: frame.x + event.x / scale, y: frame.y + event.y / scale };
  };

  const pan = usePanGesture({
    minDistance: 0,
    onBegin: event => {
      'worklet';
      onTouchStart?.(getStagePoint(event));
      onTouchMove?.(getStagePoint(event));
    },
    onUpdate: event => {
      'worklet';
      onTouchMove?.(getStagePoint(event));
    },
    onFinalize: event => {
      'worklet';
      onTouchEnd?.(getStagePoint(event));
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

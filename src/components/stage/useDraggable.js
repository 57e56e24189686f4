import { useEffect, useReducer } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { createCenteredFrame, getFrameCenter } from '../../utils/frames';
import { PRESS_TIMING } from '../shared/pressTiming';
import { SETTLE_SPRING } from './motion';
import { getFrameStyle, useStage } from './StageContext';
import { usePointerGesture } from './usePointerGesture';

const ORIGIN = { x: 0, y: 0 };
const PRESS_ZOOM = 1.12;
const DRAG_Z_INDEX = 10;

/**
 * Returns the `gesture` and `style` of a view that follows the finger on the UI
 * thread and then springs to `frame`. A drag ends in `onDrop` with the view's
 * centre as a stage point, a tap in `onPress`, and a cancelled touch in neither.
 * The view is scaled by `restZoom` at rest and by `dragZoom` during a drag.
 */
export function useDraggable({
  frame,
  isEnabled,
  restZoom = 1,
  initialZoom = restZoom,
  dragZoom = PRESS_ZOOM,
  restZIndex = 2,
  onPress,
  onDrop,
}) {
  const { scale } = useStage();
  const center = getFrameCenter(frame);
  const x = useSharedValue(center.x);
  const y = useSharedValue(center.y);
  const zoom = useSharedValue(initialZoom);
  const [releaseCount, countRelease] = useReducer(count => count + 1, 0);

  // Runs after every release too, so that a refused drop returns to `frame`.
  useEffect(() => {
    x.set(withSpring(center.x, SETTLE_SPRING));
    y.set(withSpring(center.y, SETTLE_SPRING));
    zoom.set(withSpring(restZoom, SETTLE_SPRING));
  }, [center.x, center.y, restZoom, releaseCount, x, y, zoom]);

  const handleRelease = useLatestCallback((point, isDragging, isCancelled) => {
    countRelease();
    if (isCancelled) {
      return;
    }
    if (isDragging) {
      onDrop(point);
    } else {
      onPress();
    }
  });

  const { gesture, pointer } = usePointerGesture({
    isEnabled,
    onStart: () => {
      'worklet';
      zoom.set(withTiming(restZoom * PRESS_ZOOM, PRESS_TIMING));
    },
    onMove: (current, previous) => {
      'worklet';
      x.set(x.get() + (current.absoluteX - previous.absoluteX) / scale);
      y.set(y.get() + (current.absoluteY - previous.absoluteY) / scale);
      if (current.isDragging && !previous.isDragging) {
        zoom.set(withSpring(dragZoom, SETTLE_SPRING));
      }
    },
    onEnd: ({ isDragging }, isCancelled) => {
      'worklet';
      const point = { x: x.get(), y: y.get() };
      scheduleOnRN(handleRelease, point, isDragging, isCancelled);
    },
  });

  const motionStyle = useAnimatedStyle(() => ({
    // Fabric reinserts the siblings that a raised view passes, which cancels their
    // gestures. So only a drag raises it, and a palm resting on it does not.
    zIndex: pointer.get()?.isDragging ? DRAG_Z_INDEX : restZIndex,
    transform: [
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
      { scale: zoom.get() },
    ],
  }));

  const originFrame = createCenteredFrame(ORIGIN, frame.width, frame.height);
  return { gesture, style: [getFrameStyle(originFrame, scale), motionStyle] };
}

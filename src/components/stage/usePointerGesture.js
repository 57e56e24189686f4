import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const MINIMUM_DRAG_DISTANCE = 14;

/**
 * Tracks one pointer on a view. A pan's own events merge all pointers, so a
 * palm would displace a drag and delay its end. A new pointer replaces a
 * stationary one, and is ignored during a drag.
 *
 * `pointer` is a shared value: null, or the gesture handler's touch data with
 * `isDragging`. The callbacks are worklets: `onStart(pointer)`,
 * `onMove(pointer, previousPointer)` and `onEnd(pointer, isCancelled)`.
 */
export function usePointerGesture({
  isEnabled = true,
  onStart,
  onMove,
  onEnd,
}) {
  const pointer = useSharedValue(null);

  const findTrackedTouch = ({ changedTouches }) => {
    'worklet';
    return changedTouches.find(({ id }) => id === pointer.get()?.id);
  };

  const endTracking = (event, isCancelled) => {
    'worklet';
    if (findTrackedTouch(event)) {
      const lastPointer = pointer.get();
      pointer.set(null);
      onEnd(lastPointer, isCancelled);
    }
  };

  const gesture = usePanGesture({
    enabled: isEnabled,
    minDistance: 0,
    onTouchesDown: ({ changedTouches: [touch] }) => {
      'worklet';
      if (!pointer.get()?.isDragging) {
        pointer.set({ ...touch, start: touch, isDragging: false });
        onStart(pointer.get());
      }
    },
    onTouchesMove: event => {
      'worklet';
      const touch = findTrackedTouch(event);
      if (touch) {
        const previousPointer = pointer.get();
        const { start } = previousPointer;
        const distance = Math.hypot(
          touch.absoluteX - start.absoluteX,
          touch.absoluteY - start.absoluteY,
        );
        const isDragging =
          previousPointer.isDragging || distance >= MINIMUM_DRAG_DISTANCE;
        pointer.set({ ...touch, start, isDragging });
        onMove(pointer.get(), previousPointer);
      }
    },
    onTouchesUp: event => {
      'worklet';
      endTracking(event, false);
    },
    onTouchesCancel: event => {
      'worklet';
      endTracking(event, true);
    },
  });

  return { gesture, pointer };
}

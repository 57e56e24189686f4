import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { endStroke, extendStroke, startStroke } from '../domain/touchStrokes';

/**
 * Follows each touch separately on the UI thread, so that a resting palm blocks
 * no finger. Returns the `gesture` and the shared `strokes` in progress; see
 * domain/touchStrokes.js. `getPoint(touch)`, `onStrokeStart(touch)` and
 * `onStrokeEnd(points)` are worklets. At `maximumPointCount` a stroke ends and
 * continues as a new one.
 */
export function useStrokeGesture({
  testID,
  isEnabled,
  maximumPointCount = Infinity,
  getPoint,
  onStrokeStart,
  onStrokeEnd,
}) {
  const strokes = useSharedValue([]);

  const moveStroke = (stroke, touch) => {
    'worklet';
    const extendedStroke = extendStroke(stroke, getPoint(touch));
    if (extendedStroke.points.length <= maximumPointCount) {
      return extendedStroke;
    }
    onStrokeEnd(stroke.points);
    return { ...extendedStroke, points: extendedStroke.points.slice(-2) };
  };

  const gesture = usePanGesture({
    testID,
    enabled: isEnabled,
    minDistance: 0,
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      changedTouches.forEach(touch => {
        strokes.set(startStroke(strokes.get(), touch.id, getPoint(touch)));
        onStrokeStart(touch);
      });
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      strokes.set(
        strokes.get().map(stroke => {
          const touch = changedTouches.find(({ id }) => id === stroke.id);
          return touch ? moveStroke(stroke, touch) : stroke;
        }),
      );
    },
    onTouchesUp: ({ changedTouches }) => {
      'worklet';
      changedTouches.forEach(({ id }) => {
        const { endedStroke, remainingStrokes } = endStroke(strokes.get(), id);
        strokes.set(remainingStrokes);
        if (endedStroke) {
          onStrokeEnd(endedStroke.points);
        }
      });
    },
    // Every platform cancels all touches of a gesture together.
    onTouchesCancel: () => {
      'worklet';
      const movedStrokes = strokes.get().filter(({ hasMoved }) => hasMoved);
      strokes.set([]);
      movedStrokes.forEach(({ points }) => onStrokeEnd(points));
    },
  });

  return { gesture, strokes };
}

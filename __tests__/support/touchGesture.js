import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const FINGER_ID = 0;
const PALM_ID = 1;

// fireGestureHandler sends state changes only, and no per-touch events.
function fireTouch(gestureTestId, callbackName, touch) {
  const { config } = getByGestureTestId(gestureTestId);
  if (config.enabled !== false) {
    act(() => config[callbackName]?.({ changedTouches: [touch] }));
  }
}

/** Moves a finger through `points`, each `{ x, y }` in the view of the gesture `gestureTestId`. */
export async function touchGesture(gestureTestId, points) {
  const touches = points.map(point => ({ id: FINGER_ID, ...point }));
  fireTouch(gestureTestId, 'onTouchesDown', touches[0]);
  touches
    .slice(1)
    .forEach(touch => fireTouch(gestureTestId, 'onTouchesMove', touch));
  fireTouch(gestureTestId, 'onTouchesUp', touches.at(-1));
  await advanceTime(50);
}

/** Holds a second touch at `point` during `action`, then shifts it by 2 points and lifts it. */
export async function restPalm(gestureTestId, point, action) {
  const palm = { id: PALM_ID, ...point };
  fireTouch(gestureTestId, 'onTouchesDown', palm);
  await advanceTime(50);
  await action();
  fireTouch(gestureTestId, 'onTouchesMove', { ...palm, x: palm.x + 2 });
  fireTouch(gestureTestId, 'onTouchesUp', palm);
  await advanceTime(50);
}

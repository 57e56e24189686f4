import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

/** Moves a finger through `points`, each `{ x, y }` in the view of the pan gesture `gestureTestId`. */
export async function touchGesture(gestureTestId, points) {
  const createEventMapper = state => point => ({ ...point, state });
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      createEventMapper(State.BEGAN)(points[0]),
      ...points.map(createEventMapper(State.ACTIVE)),
      createEventMapper(State.END)(points.at(-1)),
    ]),
  );
  await advanceTime(50);
}

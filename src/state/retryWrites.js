import { getDrawingStorage } from './drawingStorage';

/** A thunk that writes again whatever failed writes left unsaved. */
export function retryWrites() {
  return (dispatch, _getState, { rowStorage }) =>
    Promise.all([
      rowStorage.retryWrite(),
      dispatch(getDrawingStorage()).retryWrite(),
    ]);
}

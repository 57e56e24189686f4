import { createDrawingStorage } from '../services/StorageService/createDrawingStorage';
import { setDrawingWriteFailed } from './runtimeSlice';

const drawingStorageByDispatch = new WeakMap();

/**
 * A thunk that returns the store's one drawing storage, which holds unsaved
 * marks after their screen has closed.
 */
export function getDrawingStorage() {
  return (dispatch, _getState, { storage, rowStorage }) => {
    if (!drawingStorageByDispatch.has(dispatch)) {
      drawingStorageByDispatch.set(
        dispatch,
        createDrawingStorage({
          storage,
          onFailure: () => dispatch(setDrawingWriteFailed(true)),
          onRecovery: () => {
            dispatch(setDrawingWriteFailed(false));
            // The storage works again, so the rest of the state can be saved too.
            rowStorage.retryWrite();
          },
        }),
      );
    }
    return drawingStorageByDispatch.get(dispatch);
  };
}

import { createDrawingStorage } from '../services/StorageService/createDrawingStorage';
import { retryWrite } from './createAppStore';
import { setWriteFailed } from './runtimeSlice';

const drawingStorageByDispatch = new WeakMap();

/**
 * A thunk that returns the store's one drawing storage, which holds unsaved
 * marks after their screen has closed.
 */
export function getDrawingStorage() {
  return (dispatch, _getState, { storage }) => {
    if (!drawingStorageByDispatch.has(dispatch)) {
      drawingStorageByDispatch.set(
        dispatch,
        createDrawingStorage({
          storage,
          onFailure: () => dispatch(setWriteFailed(true)),
          // The warning clears only if the rest of the state is saved too.
          onRecovery: () => dispatch(retryWrite()),
        }),
      );
    }
    return drawingStorageByDispatch.get(dispatch);
  };
}

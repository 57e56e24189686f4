import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createRowStorage } from '../services/StorageService/createRowStorage';
import { STORAGE_VERSION, migrateState } from './migrations';
import {
  PERSISTED_SLICE_NAMES,
  PROFILE_SLICE_NAMES,
  rootReducer,
} from './reducers';
import { setStateWriteFailed } from './runtimeSlice';

/**
 * Creates the store and starts reading it from `services.storage`. Thunks
 * receive the services as their third argument.
 */
export function createAppStore(services) {
  const rowStorage = createRowStorage({
    storage: services.storage,
    profileSliceNames: PROFILE_SLICE_NAMES,
    onWriteResult: isSuccess => store.dispatch(setStateWriteFailed(!isSuccess)),
  });

  const persistConfig = {
    key: 'root',
    version: STORAGE_VERSION,
    whitelist: PERSISTED_SLICE_NAMES,
    storage: rowStorage,
    serialize: false,
    deserialize: false,
    // After a failed or timed-out read, redux-persist saves the initial state
    // over the stored one. So there is no timeout, and writes stay disabled
    // until the stored state has been read and migrated.
    timeout: 0,
    async migrate(state, version) {
      const migratedState = state && migrateState(state, version);
      rowStorage.enableWrites();
      return migratedState;
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, rowStorage } },
        // Both checks walk years of progress on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return { store, persistor: persistStore(store) };
}

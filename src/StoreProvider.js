import { useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from './hooks/useServices';
import { LoadingScreen } from './screens/StatusScreens/LoadingScreen';
import { StatusLayout } from './screens/StatusScreens/StatusLayout';
import { createAppStore } from './state/createAppStore';
import { selectHasReadFailed } from './state/selectors/appSelectors';

function ReadErrorGate({ onRetry, children }) {
  return useSelector(selectHasReadFailed) ? (
    <StatusLayout name="readError" illustration="dino_oops" onRetry={onRetry} />
  ) : (
    children
  );
}

/** Renders its children once stored state has been read. A retry starts with a new store. */
export function StoreProvider({ children }) {
  const services = useServices();
  const [{ store, persistor }, setAppStore] = useState(() =>
    createAppStore(services),
  );
  const [retryCount, setRetryCount] = useState(0);

  const retryRead = () => {
    // The abandoned store must not write if its read ends after all.
    persistor.pause();
    setAppStore(createAppStore(services));
    setRetryCount(retryCount + 1);
  };

  return (
    <Provider key={retryCount} store={store}>
      <PersistGate
        persistor={persistor}
        loading={<LoadingScreen onRetry={retryRead} />}
      >
        <ReadErrorGate onRetry={retryRead}>{children}</ReadErrorGate>
      </PersistGate>
    </Provider>
  );
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns false while the app is in the background or interrupted, as by a phone call. */
export function useIsAppActive() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

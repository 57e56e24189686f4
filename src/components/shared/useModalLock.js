import { useLayoutEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

let isLocked = false;

/**
 * Returns true once the caller holds the app's one modal, or calls `onRefuse`
 * if another does. Two fingers can open two dialogs at once, and iOS never
 * presents the second.
 */
export function useModalLock(onRefuse) {
  const [hasLock, setHasLock] = useState(false);
  const handleRefuse = useLatestCallback(onRefuse);
  useLayoutEffect(() => {
    if (isLocked) {
      handleRefuse();
      return undefined;
    }
    isLocked = true;
    setHasLock(true);
    return () => {
      isLocked = false;
    };
  }, [handleRefuse]);
  return hasLock;
}

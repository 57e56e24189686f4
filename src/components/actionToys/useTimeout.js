import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `onTimeout` once `trigger` has kept the same truthy value for `delayMs`. */
export function useTimeout(trigger, delayMs, onTimeout) {
  const handleTimeout = useLatestCallback(onTimeout);
  useEffect(() => {
    if (trigger) {
      const timeoutId = setTimeout(handleTimeout, delayMs);
      return () => clearTimeout(timeoutId);
    }
  }, [trigger, delayMs, handleTimeout]);
}

import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 500;

/** Returns false just after mounting, so that the second tap of a double tap can be ignored. */
export function useIsSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSettled(true), SETTLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isSettled;
}

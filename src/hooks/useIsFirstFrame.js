import { useDeferredValue } from 'react';

/**
 * Returns true in a component's first render, and false in a background render
 * straight after. A long list draws only what is in view first, so that its
 * screen opens at once.
 */
export function useIsFirstFrame() {
  return useDeferredValue(false, true);
}

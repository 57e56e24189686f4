import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * While `isRunning`, calls `onStep(index)` for each index below `stepCount`,
 * one every `intervalMs`. Returns the index last reached, or -1 before the first.
 */
export function useStepSequence({ isRunning, stepCount, intervalMs, onStep }) {
  const [stepIndex, setStepIndex] = useState(-1);
  const handleStep = useLatestCallback(onStep);

  useEffect(() => {
    if (!isRunning) {
      setStepIndex(-1);
    } else if (stepIndex + 1 < stepCount) {
      const timeoutId = setTimeout(() => {
        setStepIndex(stepIndex + 1);
        handleStep(stepIndex + 1);
      }, intervalMs);
      return () => clearTimeout(timeoutId);
    }
  }, [isRunning, stepIndex, stepCount, intervalMs, handleStep]);

  return isRunning ? stepIndex : -1;
}

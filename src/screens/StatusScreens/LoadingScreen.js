import { useEffect, useState } from 'react';
import { StatusLayout } from './StatusLayout';

const SLOW_READ_MS = 5000;

/** Shown while stored progress is read. A slow read carries on, but a retry is offered. */
export function LoadingScreen({ onRetry }) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_READ_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isSlow ? (
    <StatusLayout name="slow" illustration="dino_sleep" onRetry={onRetry} />
  ) : (
    <StatusLayout name="loading" illustration="dino_wave" />
  );
}

import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  INITIAL_TRACING,
  applyDemonstrationRequest,
  applyPhaseEnd,
  applyStroke,
  applyTouch,
  createTimeline,
} from '../../domain/tracing';

const PASS_CELEBRATION_MS = 1500;

/** Runs the steps of src/domain/tracing.js for one glyph, ending each timed phase when it is due. */
export function useTracing(medians) {
  const [tracing, setTracing] = useState(INITIAL_TRACING);
  const timeline = useMemo(
    () => createTimeline(tracing, medians),
    [tracing, medians],
  );

  useEffect(() => {
    const durationMs =
      tracing.phase === 'passComplete'
        ? PASS_CELEBRATION_MS
        : timeline?.durationMs;
    if (!durationMs) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setTracing(applyPhaseEnd(tracing, medians)),
      durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [tracing, timeline, medians]);

  return {
    tracing,
    timeline,
    onTouch: useLatestCallback(() => setTracing(applyTouch)),
    onStroke: useLatestCallback(points =>
      setTracing(current => applyStroke(current, points, medians)),
    ),
    replayDemonstration: () => setTracing(applyDemonstrationRequest),
    restart: () => setTracing({ ...INITIAL_TRACING, phase: 'tracing' }),
  };
}

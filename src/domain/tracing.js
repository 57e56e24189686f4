import { measurePolyline } from '../utils/polylines';
import { matchStroke } from './strokeMatching';

/*
 * The steps of writing one glyph. `phase` is one of:
 * - 'demonstration': every stroke is drawn in order;
 * - 'tracing': the pad waits for stroke `strokeIndex`;
 * - 'hint': after a miss, that stroke is drawn again;
 * - 'assistance': after the third miss, it is drawn slowly and counts as written;
 * - 'passComplete': the guided pass is over, and the faded one follows;
 * - 'complete'.
 */

const MISSES_BEFORE_ASSISTANCE = 3;
const INPUT_PHASES = ['demonstration', 'tracing', 'hint'];

const LEAD_IN_MS = 600;
const STROKE_BASE_MS = 260;
const STROKE_MS_PER_UNIT = 0.9;
const STROKE_GAP_MS = 200;
const ASSISTANCE_SLOWDOWN = 3;

export const INITIAL_TRACING = {
  phase: 'demonstration',
  isGuideFaded: false,
  strokeIndex: 0,
  missCount: 0,
  missReason: null,
};

export function acceptsInput(tracing) {
  return INPUT_PHASES.includes(tracing.phase);
}

function completeStroke(tracing, medians) {
  const strokeIndex = tracing.strokeIndex + 1;
  const finalPhase = tracing.isGuideFaded ? 'complete' : 'passComplete';
  const phase = strokeIndex < medians.length ? 'tracing' : finalPhase;
  return { ...tracing, phase, strokeIndex, missCount: 0, missReason: null };
}

/** Touching the pad cuts a demonstration or a hint short. */
export function applyTouch(tracing) {
  const isInterruptible = ['demonstration', 'hint'].includes(tracing.phase);
  return isInterruptible ? { ...tracing, phase: 'tracing' } : tracing;
}

/** Applies the line `points` that the child drew. */
export function applyStroke(tracing, points, medians) {
  if (!acceptsInput(tracing)) {
    return tracing;
  }
  const { strokeIndex } = tracing;
  const { isMatch, reason } = matchStroke({ points, medians, strokeIndex });
  if (isMatch) {
    return completeStroke(tracing, medians);
  }
  const missCount = tracing.missCount + 1;
  const phase = missCount < MISSES_BEFORE_ASSISTANCE ? 'hint' : 'assistance';
  return { ...tracing, phase, missCount, missReason: reason };
}

/** Plays the demonstration again, keeping the strokes written so far. */
export function applyDemonstrationRequest(tracing) {
  const isWaiting = ['tracing', 'hint'].includes(tracing.phase);
  return isWaiting ? { ...tracing, phase: 'demonstration' } : tracing;
}

/** Moves on from a phase that ends by itself. */
export function applyPhaseEnd(tracing, medians) {
  switch (tracing.phase) {
    case 'assistance':
      return completeStroke(tracing, medians);
    case 'passComplete':
      return { ...INITIAL_TRACING, phase: 'tracing', isGuideFaded: true };
    default:
      return applyTouch(tracing);
  }
}

/**
 * Returns the animation of the current phase, or null if it has none:
 * `{ durationMs, steps }`, each step `{ strokeIndex, distances, startMs, endMs }`.
 */
export function createTimeline({ phase, strokeIndex }, medians) {
  const strokeIndices = {
    demonstration: medians.map((_, index) => index),
    hint: [strokeIndex],
    assistance: [strokeIndex],
  }[phase];
  if (!strokeIndices) {
    return null;
  }
  const slowdown = phase === 'assistance' ? ASSISTANCE_SLOWDOWN : 1;
  let durationMs = LEAD_IN_MS;
  const steps = strokeIndices.map(index => {
    const distances = measurePolyline(medians[index]);
    const length = distances[distances.length - 1];
    const startMs = durationMs;
    const endMs =
      startMs + slowdown * (STROKE_BASE_MS + STROKE_MS_PER_UNIT * length);
    durationMs = endMs + STROKE_GAP_MS;
    return { strokeIndex: index, distances, startMs, endMs };
  });
  return { durationMs, steps };
}

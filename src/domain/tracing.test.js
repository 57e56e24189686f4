import { getStrokeData } from '../content/characters';
import {
  INITIAL_TRACING,
  applyDemonstrationRequest,
  applyPhaseEnd,
  applyStroke,
  applyTouch,
  createTimeline,
} from './tracing';

const FIRE = getStrokeData('火').medians;
const THREE = getStrokeData('三').medians;
const BACKWARD_DOT = [...FIRE[0]].reverse();

function drawStrokes(strokes, medians, tracing = INITIAL_TRACING) {
  return strokes.reduce(
    (state, points) => applyStroke(state, points, medians),
    tracing,
  );
}

test('the demonstration draws every stroke in order, one at a time', () => {
  const { steps } = createTimeline(INITIAL_TRACING, FIRE);
  expect(steps.map(step => step.strokeIndex)).toEqual([0, 1, 2, 3]);
  steps.slice(1).forEach((step, index) => {
    expect(step.startMs).toBeGreaterThan(steps[index].endMs);
  });
});

test('a touch ends the demonstration', () => {
  expect(applyTouch(INITIAL_TRACING).phase).toBe('tracing');
});

test('a miss shows only the expected stroke again', () => {
  const tracing = drawStrokes([FIRE[0], FIRE[3]], FIRE);
  expect(tracing).toMatchObject({ phase: 'hint', strokeIndex: 1 });
  expect(createTimeline(tracing, FIRE).steps).toMatchObject([
    { strokeIndex: 1 },
  ]);
});

test('the first dot of 火 drawn backwards three times is demonstrated slowly', () => {
  const hinted = drawStrokes([BACKWARD_DOT], FIRE);
  const assisted = drawStrokes([BACKWARD_DOT, BACKWARD_DOT], FIRE, hinted);
  expect(assisted.phase).toBe('assistance');
  expect(createTimeline(assisted, FIRE).durationMs).toBeGreaterThan(
    1.5 * createTimeline(hinted, FIRE).durationMs,
  );
});

test('assistance completes the stroke when it ends', () => {
  const assisted = drawStrokes(Array(3).fill(BACKWARD_DOT), FIRE);
  expect(applyPhaseEnd(assisted, FIRE)).toMatchObject({
    phase: 'tracing',
    strokeIndex: 1,
    missCount: 0,
  });
});

test('a stroke drawn during assistance is ignored', () => {
  const assisted = drawStrokes(Array(3).fill(BACKWARD_DOT), FIRE);
  expect(applyStroke(assisted, FIRE[0], FIRE)).toBe(assisted);
});

test('the middle stroke of 三 drawn three times does not complete it', () => {
  const tracing = drawStrokes(Array(3).fill(THREE[1]), THREE);
  expect(applyPhaseEnd(tracing, THREE)).toMatchObject({
    phase: 'tracing',
    strokeIndex: 1,
  });
});

test('the guided pass is followed by a pass with a faded guide', () => {
  expect(applyPhaseEnd(drawStrokes(THREE, THREE), THREE)).toMatchObject({
    phase: 'tracing',
    strokeIndex: 0,
    isGuideFaded: true,
  });
});

test('the faded pass completes the glyph', () => {
  const secondPass = applyPhaseEnd(drawStrokes(THREE, THREE), THREE);
  expect(drawStrokes(THREE, THREE, secondPass).phase).toBe('complete');
});

test('replaying the demonstration keeps the written strokes', () => {
  const replayed = applyDemonstrationRequest(drawStrokes([FIRE[0]], FIRE));
  expect(applyPhaseEnd(replayed, FIRE).strokeIndex).toBe(1);
});

// A segment is an array of frames. A frame is `{ envelope, isVoiced }` and lasts FRAME_MS.
const { SILENCE, addGain } = require('./envelopes');
const { blendValues, warpVowel } = require('./vowels');

const FRAME_MS = 5;

function createSegment(envelope, durationMs, isVoiced) {
  const frameCount = Math.max(1, Math.round(durationMs / FRAME_MS));
  return Array(frameCount).fill({ envelope, isVoiced });
}

function createVoicedSegment(envelope, durationMs) {
  return createSegment(envelope, durationMs, true);
}

function createNoiseSegment(envelope, durationMs) {
  return createSegment(envelope, durationMs, false);
}

function createSilentSegment(durationMs) {
  return createNoiseSegment(SILENCE, durationMs);
}

/** Returns a voiced glide between two `{ vowel, formants, gain }` targets; `gain` is in nepers. */
function createTransition(from, to, durationMs) {
  const frameCount = Math.max(2, Math.round(durationMs / FRAME_MS));
  return Array.from({ length: frameCount }, (_, index) => {
    const time = index / (frameCount - 1);
    const weight = time * time * (3 - 2 * time);
    const formants = blendValues(from.formants, to.formants, weight);
    const [start, end] = [from, to].map(({ vowel, gain = 0 }) =>
      addGain(warpVowel(vowel, formants), gain),
    );
    return { envelope: blendValues(start, end, weight), isVoiced: true };
  });
}

module.exports = {
  FRAME_MS,
  createNoiseSegment,
  createSilentSegment,
  createTransition,
  createVoicedSegment,
};

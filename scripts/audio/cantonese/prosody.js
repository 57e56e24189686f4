// Sets the timing, loudness and pitch of a sentence by rule.
const seedrandom = require('seedrandom');
const { interpolate, sampleGaussian } = require('../signal');
const { parseSyllable } = require('./parseSyllable');
const { createSilentSegment } = require('./segments');
const { buildSyllable } = require('./syllables');

// Pitch of Chao tone level 1 (of 1 to 5), and the interval between levels.
const BASE_PITCH_HZ = 165;
const SEMITONES_PER_LEVEL = 2.3;
// Breakpoints of each tone: time from 0 to 1, and Chao level.
const TONE_CONTOURS = {
  1: { times: [0, 1], levels: [5, 5] },
  2: { times: [0, 0.25, 0.9], levels: [2.2, 2, 5] },
  3: { times: [0, 1], levels: [3.15, 2.95] },
  4: { times: [0, 1], levels: [2, 0.2] },
  5: { times: [0, 0.3, 1], levels: [2, 1.8, 3.2] },
  6: { times: [0, 1], levels: [2.2, 1.9] },
};
const DECLINATION_LEVELS = 0.4;
const DRIFT_SEMITONES = 0.3;
const RIME_MS = { isolated: 430, final: 340, medial: 215 };
const PAUSE_MS = { leading: 20, betweenPhrases: 250, trailing: 40 };

function getRimeMs(index, syllableCount) {
  if (syllableCount === 1) {
    return RIME_MS.isolated;
  }
  return index === syllableCount - 1 ? RIME_MS.final : RIME_MS.medial;
}

/** Returns a ramp that is 1 at `distance` 0 and reaches 0 after `frameCount` frames. */
function getRamp(distance, frameCount) {
  return Math.max(0, 1 - distance / (frameCount - 1));
}

/** Returns the gain in nepers that fades a phrase in and out and dips between syllables. */
function getEdgeGain(frames, frameIndex, { isFirst, isLast }) {
  const remainingCount = frames.length - 1 - frameIndex;
  const attack = isFirst ? 2 * getRamp(frameIndex, 6) : 0;
  const release = isLast
    ? 3 * getRamp(remainingCount, 24) ** 2
    : 0.4 * getRamp(remainingCount, 8);
  return -attack - (frames.at(-1).isVoiced ? release : 0);
}

function planSyllable(jyutping, index, phrase) {
  const syllable = parseSyllable(jyutping);
  const rimeMs = getRimeMs(index, phrase.length);
  const { frames, toneStart, toneEnd } = buildSyllable(syllable, rimeMs);
  const { times, levels } = TONE_CONTOURS[syllable.tone];
  const phraseTime = phrase.length > 1 ? index / (phrase.length - 1) : 0.5;
  const declination = DECLINATION_LEVELS * (0.5 - phraseTime);
  const edges = { isFirst: index === 0, isLast: index === phrase.length - 1 };
  return frames.map(({ envelope, isVoiced }, frameIndex) => {
    const time = (frameIndex - toneStart) / (toneEnd - toneStart);
    return {
      envelope,
      isVoiced,
      gain: getEdgeGain(frames, frameIndex, edges),
      toneLevel: interpolate(time, times, levels) + declination,
    };
  });
}

function planPause(durationMs, { toneLevel }) {
  return createSilentSegment(durationMs).map(({ envelope, isVoiced }) => ({
    envelope,
    isVoiced,
    gain: 0,
    toneLevel,
  }));
}

/** Returns the moving average of `values` under a Hann window of odd `width`. */
function smoothValues(values, width) {
  const weights = Array.from(
    { length: width },
    (_, index) =>
      (1 - Math.cos((2 * Math.PI * (index + 1)) / (width + 1))) / (width + 1),
  );
  const margin = (width - 1) / 2;
  const padded = [
    ...Array(margin).fill(values[0]),
    ...values,
    ...Array(margin).fill(values.at(-1)),
  ];
  return values.map((_, index) =>
    weights.reduce(
      (total, weight, offset) => total + weight * padded[index + offset],
      0,
    ),
  );
}

/** Returns the pitch of each frame in hertz, with a slow drift that avoids a buzzing sound. */
function getPitchTrack(frames) {
  const random = seedrandom.alea('pitch drift');
  const drifts = smoothValues(
    frames.map(() => sampleGaussian(random) * DRIFT_SEMITONES),
    15,
  );
  const levels = smoothValues(
    frames.map(frame => frame.toneLevel),
    11,
  );
  return levels.map((level, index) => {
    const semitones = (level - 1) * SEMITONES_PER_LEVEL + drifts[index];
    return BASE_PITCH_HZ * 2 ** (semitones / 12);
  });
}

/**
 * Returns the `frames` (`{ envelope, gain, isVoiced }`) and `pitchTrack` of
 * `phrases`, each of which is an array of Jyutping syllables.
 */
function planUtterance(phrases) {
  const frames = phrases.flatMap((phrase, index) => {
    const phraseFrames = phrase.flatMap(planSyllable);
    const pauseMs = index === 0 ? PAUSE_MS.leading : PAUSE_MS.betweenPhrases;
    return [...planPause(pauseMs, phraseFrames[0]), ...phraseFrames];
  });
  frames.push(...planPause(PAUSE_MS.trailing, frames.at(-1)));
  return { frames, pitchTrack: getPitchTrack(frames) };
}

module.exports = { planUtterance };

const {
  convertDecibelsToGain,
  filterSamples,
  findActiveRange,
  getPeak,
  getRms,
  getSampleCount,
  scaleSamples,
} = require('./signal');

const SPEECH_RMS_DB = -19;
const PEAK_CEILING_DB = -2;
const HIGHPASS_HZ = 70;
const SILENCE_THRESHOLD_DB = -52;

/** Removes what is below `thresholdDb`, relative to the loudest 10 ms, from both ends. */
function trimSilence(samples, sampleRate, thresholdDb, marginMs = 0) {
  const threshold = convertDecibelsToGain(thresholdDb);
  const { start, end } = findActiveRange(samples, threshold, sampleRate);
  const margin = getSampleCount(marginMs, sampleRate);
  return samples.slice(Math.max(0, start - margin), end + margin);
}

/** Scales `samples` to `rmsDb` dBFS, or less if the peak would pass the ceiling. */
function normalizeLevel(samples, rmsDb = SPEECH_RMS_DB) {
  const gain = Math.min(
    convertDecibelsToGain(rmsDb) / getRms(samples),
    convertDecibelsToGain(PEAK_CEILING_DB) / getPeak(samples),
  );
  return scaleSamples(samples, gain);
}

function removeRumble(samples, sampleRate) {
  return filterSamples(samples, 'highpass', HIGHPASS_HZ, sampleRate);
}

/** Returns the samples of a clip high-passed, trimmed and normalised to `rmsDb`. */
function masterAudio({ samples, sampleRate, rmsDb }) {
  const filtered = removeRumble(samples, sampleRate);
  const trimmed = trimSilence(filtered, sampleRate, SILENCE_THRESHOLD_DB);
  return normalizeLevel(trimmed, rmsDb);
}

module.exports = { masterAudio, normalizeLevel, removeRumble, trimSilence };

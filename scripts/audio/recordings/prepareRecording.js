const { spawnSync } = require('node:child_process');
const { normalizeLevel, removeRumble, trimSilence } = require('../mastering');
const {
  SAMPLE_RATE,
  applyFades,
  convertDecibelsToGain,
  getPeak,
  getRmsEnvelope,
  getSampleCount,
} = require('../signal');

const MINIMUM_LEVEL_DB = -45;
const FULL_SCALE = 0.99;
const MAXIMUM_CLIPPED_FRACTION = 0.0005;
// Relative to the loudest 10 ms: above room noise. The margin keeps weak consonants.
const TRIM_THRESHOLD_DB = -32;
const TRIM_MARGIN_MS = 100;
const FADE_MS = 10;
const MAXIMUM_DECODED_BYTES = 2 ** 28;

/** Returns the interleaved samples of the absolute `filePath`, or null if ffmpeg cannot decode it. */
function decodeAudio(filePath, outputOptions = []) {
  const { error, status, stdout } = spawnSync(
    'ffmpeg',
    ['-v', 'error', '-i', filePath, ...outputOptions, '-f', 'f64le', '-'],
    { maxBuffer: MAXIMUM_DECODED_BYTES },
  );
  if (error) {
    throw new Error(`Cannot run ffmpeg on ${filePath}`, { cause: error });
  }
  return status === 0 ? new Float64Array(Uint8Array.from(stdout).buffer) : null;
}

function isClipped(samples) {
  const clipped = samples.filter(sample => Math.abs(sample) >= FULL_SCALE);
  return clipped.length > MAXIMUM_CLIPPED_FRACTION * samples.length;
}

function isSilent(samples) {
  const envelope = getRmsEnvelope(samples, getSampleCount(10, SAMPLE_RATE));
  return getPeak(envelope) < convertDecibelsToGain(MINIMUM_LEVEL_DB);
}

/** Returns the trimmed and normalised mono `{ samples }` of `filePath`, or a rejection `{ reason }`. */
function prepareRecording(filePath) {
  // Resampling and downmixing hide clipping, so it is detected in the original samples.
  const original = decodeAudio(filePath);
  if (!original) {
    return { reason: 'unreadable: not a valid audio file' };
  }
  if (isClipped(original)) {
    return { reason: 'clipped: record again with a lower input level' };
  }
  const mono = decodeAudio(filePath, ['-ac', '1', '-ar', `${SAMPLE_RATE}`]);
  const filtered = removeRumble(mono, SAMPLE_RATE);
  if (isSilent(filtered)) {
    return { reason: `silent: never louder than ${MINIMUM_LEVEL_DB} dBFS` };
  }
  const trimmed = trimSilence(
    filtered,
    SAMPLE_RATE,
    TRIM_THRESHOLD_DB,
    TRIM_MARGIN_MS,
  );
  const fadeCount = getSampleCount(FADE_MS, SAMPLE_RATE);
  return { samples: normalizeLevel(applyFades(trimmed, fadeCount, fadeCount)) };
}

module.exports = { prepareRecording };

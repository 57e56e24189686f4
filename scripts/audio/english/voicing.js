// Adds the low-frequency voicing cues that Pico's consonants lack.
const {
  applyFades,
  filterSamples,
  findActiveRange,
  getPeak,
  getRms,
  getRmsEnvelope,
  getSampleCount,
  mixInto,
  scaleSamples,
} = require('../signal');
const { PICO_SAMPLE_RATE } = require('./picoEngine');

const VOICING_CUTOFF_HZ = 900;
const RELEASE_GAIN = 0.55;

function convertMsToSamples(durationMs) {
  return getSampleCount(durationMs, PICO_SAMPLE_RATE);
}

function fadeEdges(samples, fadeInMs, fadeOutMs) {
  return applyFades(
    samples,
    convertMsToSamples(fadeInMs),
    convertMsToSamples(fadeOutMs),
  );
}

/** Returns the sample range whose low-frequency RMS exceeds `threshold` times its maximum. */
function findVoicedRange(samples, threshold) {
  const filterAndReverse = input =>
    filterSamples(
      input,
      'lowpass',
      VOICING_CUTOFF_HZ,
      PICO_SAMPLE_RATE,
    ).reverse();
  // Filtering forwards and then backwards cancels the filter's delay.
  const lowBand = filterAndReverse(filterAndReverse(samples));
  return findActiveRange(lowBand, threshold, PICO_SAMPLE_RATE);
}

/** Returns the hum of vocal folds behind a closure, gliding from `startHz` to `endHz`. */
function createVoiceBar(sampleCount, startHz, endHz) {
  return Float64Array.from({ length: sampleCount }, (_, index) => {
    const meanHz = startHz + ((endHz - startHz) * index) / (2 * sampleCount);
    const phase = (2 * Math.PI * meanHz * index) / PICO_SAMPLE_RATE;
    return Math.sin(phase) + 0.25 * Math.sin(2 * phase);
  });
}

/** Makes a final b, d or g distinct from p, t or k: a 90 ms voice bar and a 5 dB weaker release. */
function addFinalVoicing(samples) {
  const { end } = findVoicedRange(samples, 0.15);
  const releaseStart = end + convertMsToSamples(20);
  const output = samples.map((sample, index) =>
    index < releaseStart ? sample : sample * RELEASE_GAIN,
  );
  const vowelRms = getPeak(getRmsEnvelope(output, convertMsToSamples(10)));
  const voiceBar = createVoiceBar(convertMsToSamples(90), 155, 140);
  mixInto(
    output,
    scaleSamples(fadeEdges(voiceBar, 10, 45), 0.3 * vowelRms),
    end - convertMsToSamples(10),
  );
  return output;
}

/** Turns the `samples` of a voiceless fricative into its voiced counterpart. */
function addFricativeVoicing(samples) {
  const voiceBar = createVoiceBar(samples.length, 180, 165);
  const voiceBarGain = 2.5 * getRms(samples);
  const voiced = samples.map(
    (sample, index) =>
      sample * (1 + 0.5 * voiceBar[index]) + voiceBarGain * voiceBar[index],
  );
  return fadeEdges(voiced, 25, 50);
}

module.exports = {
  addFinalVoicing,
  addFricativeVoicing,
  convertMsToSamples,
  fadeEdges,
  findVoicedRange,
};

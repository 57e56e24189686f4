// Renders a recipe. See effectLayers.js for the fields.
const seedrandom = require('seedrandom');
const {
  SAMPLE_RATE,
  applyFades,
  getRms,
  getSampleCount,
  mixInto,
  scaleSamples,
} = require('./signal');

const DEFAULT_RMS_DB = -22;
const RELEASE_MS = 25;

function convertMsToSamples(durationMs) {
  return getSampleCount(durationMs, SAMPLE_RATE);
}

/** Returns the frequency of `layer` at each of its samples. A glide is linear in pitch. */
function getFrequencyTrack({ startHz, endHz, durationMs }) {
  const length = convertMsToSamples(durationMs);
  return Float64Array.from(
    { length },
    (_, index) => startHz * (endHz / startHz) ** (index / length),
  );
}

function getDecayGain({ attackMs, durationMs, decay }, sampleIndex) {
  const elapsedMs = (1000 * sampleIndex) / SAMPLE_RATE - attackMs;
  return elapsedMs > 0
    ? Math.exp((-decay * elapsedMs) / (durationMs - attackMs))
    : 1;
}

function renderTone(layer) {
  let phase = 0;
  return getFrequencyTrack(layer).map((frequency, index) => {
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    const decayGain = getDecayGain(layer, index);
    return layer.partials
      .filter(([ratio]) => ratio * frequency < SAMPLE_RATE / 2)
      .reduce(
        (total, [ratio, amplitude, decayMultiplier]) =>
          total +
          amplitude * decayGain ** decayMultiplier * Math.sin(ratio * phase),
        0,
      );
  });
}

/** Passes white noise through a trapezoidal state-variable band-pass filter, which is stable in a sweep. */
function renderNoise(layer, layerIndex) {
  const random = seedrandom.alea(`layer ${layerIndex}`);
  let bandState = 0;
  let lowState = 0;
  const noise = getFrequencyTrack(layer).map(frequency => {
    const warp = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
    const input = 2 * random() - 1;
    const band =
      (bandState + warp * (input - lowState)) /
      (1 + warp * (warp + 1 / layer.resonance));
    bandState = 2 * band - bandState;
    lowState += 2 * warp * band;
    return band;
  });
  // At equal `gain`, noise has the RMS of a sine tone.
  const gain = Math.SQRT1_2 / getRms(noise);
  return noise.map(
    (sample, index) => sample * gain * getDecayGain(layer, index),
  );
}

function synthesizeEffect({ layers, rmsDb = DEFAULT_RMS_DB }) {
  const endTimes = layers.map(layer => layer.startMs + layer.durationMs);
  const samples = new Float64Array(convertMsToSamples(Math.max(...endTimes)));
  layers.forEach((layer, index) => {
    const faded = applyFades(
      layer.type === 'tone' ? renderTone(layer) : renderNoise(layer, index),
      Math.max(1, convertMsToSamples(layer.attackMs)),
      convertMsToSamples(RELEASE_MS),
    );
    const offset = convertMsToSamples(layer.startMs);
    mixInto(samples, scaleSamples(faded, layer.gain), offset);
  });
  return { samples, sampleRate: SAMPLE_RATE, rmsDb };
}

module.exports = { synthesizeEffect };

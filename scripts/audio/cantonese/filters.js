// Turns envelopes into minimum-phase filters. A spectrum interleaves real and imaginary parts.
const FFT = require('fft.js');
const { BIN_COUNT, FFT_SIZE } = require('./envelopes');

const fft = new FFT(FFT_SIZE);
// Work buffers, shared between calls because allocation would dominate the run time.
const realBuffer = new Float64Array(FFT_SIZE);
const complexBuffer = new Float64Array(2 * FFT_SIZE);
const rootMagnitudeCache = new WeakMap();

function getRootMagnitudes(envelope) {
  if (!rootMagnitudeCache.has(envelope)) {
    const magnitudes = envelope.map(value => Math.exp(value / 2));
    rootMagnitudeCache.set(envelope, magnitudes);
  }
  return rootMagnitudeCache.get(envelope);
}

/**
 * Writes the weighted mean of three frames' envelopes to `realBuffer`, mirrored to
 * FFT_SIZE. A mean of root magnitudes, unlike one of logarithms, keeps a stop's
 * burst next to silence.
 */
function writeSmoothedEnvelope(neighbors) {
  const [previous, current, next] = neighbors.map(frame =>
    getRootMagnitudes(frame.envelope),
  );
  const [previousWeight, currentWeight, nextWeight] = [0.25, 0.5, 0.25].map(
    (weight, index) => weight * Math.exp(neighbors[index].gain / 2),
  );
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const mean =
      previousWeight * previous[bin] +
      currentWeight * current[bin] +
      nextWeight * next[bin];
    realBuffer[bin] = 2 * Math.log(mean);
    realBuffer[(FFT_SIZE - bin) % FFT_SIZE] = realBuffer[bin];
  }
}

/** Returns the minimum-phase spectrum of the middle frame, by folding its real cepstrum. */
function createFilter(neighbors) {
  writeSmoothedEnvelope(neighbors);
  // The envelope is real and even, so its forward transform is the cepstrum times FFT_SIZE.
  fft.realTransform(complexBuffer, realBuffer);
  realBuffer.fill(0);
  for (let index = 0; index < BIN_COUNT; index++) {
    const foldGain = index === 0 || index === BIN_COUNT - 1 ? 1 : 2;
    realBuffer[index] = (foldGain * complexBuffer[2 * index]) / FFT_SIZE;
  }
  fft.realTransform(complexBuffer, realBuffer);
  const spectrum = new Float64Array(2 * BIN_COUNT);
  for (let index = 0; index < spectrum.length; index += 2) {
    const magnitude = Math.exp(complexBuffer[index]);
    spectrum[index] = magnitude * Math.cos(complexBuffer[index + 1]);
    spectrum[index + 1] = magnitude * Math.sin(complexBuffer[index + 1]);
  }
  return spectrum;
}

/** Returns one filter per frame. Frames of a steady segment share a filter. */
function createFilters(frames) {
  const padded = [frames[0], ...frames, frames.at(-1)];
  const filters = [];
  frames.forEach(({ envelope, gain }, index) => {
    const isSteady =
      index > 0 &&
      padded
        .slice(index - 1, index + 3)
        .every(frame => frame.envelope === envelope && frame.gain === gain);
    filters.push(
      isSteady ? filters.at(-1) : createFilter(padded.slice(index, index + 3)),
    );
  });
  return filters;
}

module.exports = { createFilters };

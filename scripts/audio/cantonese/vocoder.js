// Mixed-excitation vocoder: glottal pulses and aspiration noise, filtered frame by frame.
const FFT = require('fft.js');
const memoize = require('lodash/memoize');
const seedrandom = require('seedrandom');
const {
  SAMPLE_RATE,
  getSampleCount,
  interpolate,
  sampleGaussian,
} = require('../signal');
const { BIN_COUNT, FFT_SIZE, FREQUENCIES } = require('./envelopes');
const { createFilters } = require('./filters');
const { FRAME_MS } = require('./segments');

const FRAME_SIZE = getSampleCount(FRAME_MS, SAMPLE_RATE);
// Leaves room for the precursor of a fractionally delayed pulse.
const PULSE_DELAY_SAMPLES = 12;
const NOISE_FRAME_COUNT = 512;
// The share of a voiced frame's amplitude that is noise, and the share that is pulses.
const APERIODICITY = FREQUENCIES.map(frequency =>
  interpolate(
    frequency,
    [0, 2000, 4000, 7000, 16000],
    [0.01, 0.05, 0.25, 0.75, 0.95],
  ),
);
const PERIODICITY = APERIODICITY.map(share => Math.sqrt(1 - share ** 2));
const UNIT_WEIGHTS = FREQUENCIES.map(() => 1);

const fft = new FFT(FFT_SIZE);
const spectrumBuffer = new Float64Array(2 * FFT_SIZE);
const signalBuffer = new Float64Array(2 * FFT_SIZE);
const pulseBuffer = new Float64Array(2 * BIN_COUNT);

/** Returns the spectrum of one frame of white noise, which depends only on `noiseIndex`. */
const getNoiseSpectrum = memoize(noiseIndex => {
  const random = seedrandom.alea(`noise ${noiseIndex}`);
  const noise = Float64Array.from({ length: FFT_SIZE }, (_, index) =>
    index < FRAME_SIZE ? sampleGaussian(random) : 0,
  );
  const spectrum = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(spectrum, noise);
  return spectrum;
});

/** Returns the spectrum of an impulse at sample `delay`. The next call overwrites it. */
function getPulseSpectrum(delay, amplitude) {
  const angle = (-2 * Math.PI * delay) / FFT_SIZE;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  pulseBuffer[0] = amplitude;
  for (let index = 2; index < pulseBuffer.length; index += 2) {
    const real = pulseBuffer[index - 2];
    const imaginary = pulseBuffer[index - 1];
    pulseBuffer[index] = real * cosine - imaginary * sine;
    pulseBuffer[index + 1] = real * sine + imaginary * cosine;
  }
  return pulseBuffer;
}

/** Adds the response of `filter` to `excitation`, scaled per bin by `weights`, at `offset`. */
function addResponse(output, offset, filter, excitation, weights) {
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const real = weights[bin] * excitation[2 * bin];
    const imaginary = weights[bin] * excitation[2 * bin + 1];
    spectrumBuffer[2 * bin] =
      filter[2 * bin] * real - filter[2 * bin + 1] * imaginary;
    spectrumBuffer[2 * bin + 1] =
      filter[2 * bin] * imaginary + filter[2 * bin + 1] * real;
  }
  fft.completeSpectrum(spectrumBuffer);
  fft.inverseTransform(signalBuffer, spectrumBuffer);
  for (let index = 0; index < FFT_SIZE; index++) {
    output[offset + index] += signalBuffer[2 * index];
  }
}

/** Returns the fractional sample position of each pitch period of `pitchTrack`. */
function getPulsePositions(pitchTrack) {
  const positions = [];
  let phase = 0;
  pitchTrack.forEach((pitchHz, frameIndex) => {
    const slope = (pitchTrack[frameIndex + 1] ?? pitchHz) - pitchHz;
    for (let index = 0; index < FRAME_SIZE; index++) {
      const increment = (pitchHz + (slope * index) / FRAME_SIZE) / SAMPLE_RATE;
      phase += increment;
      if (phase >= 1) {
        phase -= 1;
        positions.push(frameIndex * FRAME_SIZE + index - phase / increment);
      }
    }
  });
  return positions;
}

/** Returns the samples, at SAMPLE_RATE, of a result of `planUtterance`. */
function renderUtterance({ frames, pitchTrack }) {
  const filters = createFilters(frames);
  const sampleCount = frames.length * FRAME_SIZE;
  const output = new Float64Array(sampleCount + FFT_SIZE);
  for (const position of getPulsePositions(pitchTrack)) {
    const offset = Math.floor(position);
    const frameIndex = Math.floor(position / FRAME_SIZE);
    if (frames[frameIndex].isVoiced) {
      const pulse = getPulseSpectrum(
        position - offset + PULSE_DELAY_SAMPLES,
        Math.sqrt(SAMPLE_RATE / pitchTrack[frameIndex]),
      );
      addResponse(output, offset, filters[frameIndex], pulse, PERIODICITY);
    }
  }
  frames.forEach(({ isVoiced }, index) => {
    const noise = getNoiseSpectrum(index % NOISE_FRAME_COUNT);
    const weights = isVoiced ? APERIODICITY : UNIT_WEIGHTS;
    addResponse(output, index * FRAME_SIZE, filters[index], noise, weights);
  });
  return output.subarray(0, sampleCount);
}

module.exports = { renderUtterance };

// Operations on sample arrays (Float64Array) that the voices and effects share.

/** Sample rate of the Cantonese voice, the effects and the recordings. */
const SAMPLE_RATE = 24000;

function convertDecibelsToGain(decibels) {
  return 10 ** (decibels / 20);
}

function getSampleCount(durationMs, sampleRate) {
  return Math.round((durationMs * sampleRate) / 1000);
}

function getPeak(samples) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
}

function getRms(samples) {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] ** 2;
  }
  return Math.sqrt(energy / samples.length);
}

function scaleSamples(samples, gain) {
  const output = new Float64Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    output[index] = samples[index] * gain;
  }
  return output;
}

/** Adds `source` to `target` in place, starting at `offset`. */
function mixInto(target, source, offset) {
  const count = Math.min(source.length, target.length - offset);
  for (let index = 0; index < count; index++) {
    target[offset + index] += source[index];
  }
}

function concatenateSamples(parts) {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const output = new Float64Array(length);
  let offset = 0;
  for (const part of parts) {
    output.set(part, offset);
    offset += part.length;
  }
  return output;
}

/** Returns `samples` with linear fades of `fadeInCount` and `fadeOutCount` samples. */
function applyFades(samples, fadeInCount, fadeOutCount) {
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) =>
      sample *
      Math.min(1, index / fadeInCount, (lastIndex - index) / fadeOutCount),
  );
}

/** Second-order Butterworth filter. `type` is 'lowpass' or 'highpass'. */
function filterSamples(samples, type, cutoffHz, sampleRate) {
  const angle = (2 * Math.PI * cutoffHz) / sampleRate;
  const alpha = Math.sin(angle) * Math.SQRT1_2;
  const sign = type === 'lowpass' ? 1 : -1;
  const b0 = (1 - sign * Math.cos(angle)) / 2 / (1 + alpha);
  const b1 = 2 * sign * b0;
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  const output = new Float64Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    output[index] = b0 * samples[index] + state1;
    state1 = b1 * samples[index] - a1 * output[index] + state2;
    state2 = b0 * samples[index] - a2 * output[index];
  }
  return output;
}

/** Returns the RMS of the `windowSize` samples centred on each sample. */
function getRmsEnvelope(samples, windowSize) {
  const halfSize = Math.floor(windowSize / 2);
  const envelope = new Float64Array(samples.length);
  let energy = 0;
  for (let index = -halfSize; index < samples.length; index++) {
    if (index + halfSize < samples.length) {
      energy += samples[index + halfSize] ** 2;
    }
    if (index >= halfSize) {
      energy -= samples[index - halfSize] ** 2;
    }
    if (index >= 0) {
      envelope[index] = Math.sqrt(Math.max(0, energy) / windowSize);
    }
  }
  return envelope;
}

/** Returns the sample range in which the 10 ms RMS exceeds `threshold` times its maximum. */
function findActiveRange(samples, threshold, sampleRate) {
  const envelope = getRmsEnvelope(samples, getSampleCount(10, sampleRate));
  const minimumRms = threshold * getPeak(envelope);
  const isActive = rms => rms > minimumRms;
  return {
    start: envelope.findIndex(isActive),
    end: envelope.findLastIndex(isActive),
  };
}

/** Piecewise-linear interpolation of `ys` over ascending `xs`, constant beyond both ends. */
function interpolate(x, xs, ys) {
  if (x <= xs[0]) {
    return ys[0];
  }
  for (let index = 1; index < xs.length; index++) {
    if (x < xs[index]) {
      const weight = (x - xs[index - 1]) / (xs[index] - xs[index - 1]);
      return ys[index - 1] + weight * (ys[index] - ys[index - 1]);
    }
  }
  return ys[ys.length - 1];
}

/** Returns a standard normal deviate from the uniform source `random` (Box-Muller). */
function sampleGaussian(random) {
  const radius = Math.sqrt(-2 * Math.log(1 - random()));
  return radius * Math.cos(2 * Math.PI * random());
}

module.exports = {
  SAMPLE_RATE,
  applyFades,
  concatenateSamples,
  convertDecibelsToGain,
  filterSamples,
  findActiveRange,
  getPeak,
  getRms,
  getRmsEnvelope,
  getSampleCount,
  interpolate,
  mixInto,
  sampleGaussian,
  scaleSamples,
};

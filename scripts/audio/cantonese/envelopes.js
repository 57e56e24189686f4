// An envelope is a natural-log magnitude spectrum with one value per FREQUENCIES entry.
const memoize = require('lodash/memoize');
const { SAMPLE_RATE } = require('../signal');
const { getMelCepstrum } = require('./htsVoice');

const FFT_SIZE = 512;
const BIN_COUNT = FFT_SIZE / 2 + 1;
const BIN_WIDTH_HZ = SAMPLE_RATE / FFT_SIZE;
const FREQUENCIES = Float64Array.from(
  { length: BIN_COUNT },
  (_, bin) => bin * BIN_WIDTH_HZ,
);
const SILENCE = FREQUENCIES.map(() => -2);

// Analysis settings of the HTS voice.
const VOICE_SAMPLE_RATE = 32000;
const VOICE_ALL_PASS_CONSTANT = 0.45;
// Sharpens the formants, which statistical averaging flattens.
const POSTFILTER_GAIN = 1.25;

const WARPED_FREQUENCIES = FREQUENCIES.map(frequency => {
  const angle = (2 * Math.PI * frequency) / VOICE_SAMPLE_RATE;
  const alpha = VOICE_ALL_PASS_CONSTANT;
  return (
    angle +
    2 * Math.atan((alpha * Math.sin(angle)) / (1 - alpha * Math.cos(angle)))
  );
});

/** Returns the natural logarithm of the RMS magnitude of `envelope`. */
function getLevel(envelope) {
  let energy = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    energy += Math.exp(2 * envelope[bin]);
  }
  return 0.5 * Math.log(energy / BIN_COUNT);
}

/** Returns `envelope` amplified by `gain` nepers. */
function addGain(envelope, gain) {
  return envelope.map(value => value + gain);
}

function setLevel(envelope, level) {
  return addGain(envelope, level - getLevel(envelope));
}

function evaluateMelCepstrum(cepstrum) {
  return WARPED_FREQUENCIES.map(angle =>
    cepstrum.reduce(
      (total, value, order) => total + value * Math.cos(order * angle),
      0,
    ),
  );
}

/** Returns the postfiltered envelope of an HTS state. See `getMelCepstrum` for the parameters. */
const getStateEnvelope = memoize(
  (triphone, stateIndex, position) => {
    const cepstrum = getMelCepstrum(triphone, stateIndex, position);
    const sharpened = cepstrum.map((value, order) =>
      order < 2 ? value : value * POSTFILTER_GAIN,
    );
    const level = getLevel(evaluateMelCepstrum(cepstrum));
    return setLevel(evaluateMelCepstrum(sharpened), level);
  },
  (...parameters) => parameters.join(),
);

/** Returns `envelope` at `gain` nepers relative to the level of an open vowel. */
function setRelativeLevel(envelope, gain) {
  const vowelLevel = getLevel(getStateEnvelope('hh aa t', 2, 'vowel'));
  return setLevel(envelope, vowelLevel + gain);
}

module.exports = {
  BIN_COUNT,
  BIN_WIDTH_HZ,
  FFT_SIZE,
  FREQUENCIES,
  SILENCE,
  addGain,
  getStateEnvelope,
  setRelativeLevel,
};

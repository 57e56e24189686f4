const clamp = require('lodash/clamp');
const memoize = require('lodash/memoize');
const { interpolate } = require('../signal');
const {
  BIN_COUNT,
  BIN_WIDTH_HZ,
  FREQUENCIES,
  getStateEnvelope,
  setRelativeLevel,
} = require('./envelopes');

// States of the English voice, with their measured F1 to F3 in hertz.
const SOURCES = {
  iy: { triphone: 'hh iy t', stateIndex: 3, formants: [370, 2850, 3300] },
  uw: { triphone: 'y uw t', stateIndex: 1, formants: [400, 2250, 2700] },
  eh: { triphone: 'hh eh t', stateIndex: 2, formants: [760, 2020, 3090] },
  aa: { triphone: 'hh aa t', stateIndex: 2, formants: [850, 1370, 3000] },
  ao: { triphone: 'w ao r', stateIndex: 2, formants: [620, 1080, 3330] },
  ih: { triphone: 'hh ih t', stateIndex: 2, formants: [540, 2320, 2940] },
  uh: { triphone: 't uh k', stateIndex: 2, formants: [650, 1400, 3100] },
  ah: { triphone: 'hh ah t', stateIndex: 2, formants: [760, 1440, 3020] },
};

// Cantonese vowels; I and U are the short vowels of 'ing', 'ei', 'ung' and 'ou'.
// `phone` is the nearest ARPAbet vowel, which selects the consonants' states.
const VOWELS = {
  i: { source: SOURCES.iy, formants: [350, 2850, 3400], phone: 'iy' },
  yu: { source: SOURCES.uw, formants: [370, 2100, 2650], phone: 'uw' },
  e: { source: SOURCES.eh, formants: [690, 2300, 3100], phone: 'eh' },
  oe: { source: SOURCES.eh, formants: [660, 1650, 2800], phone: 'uh' },
  aa: { source: SOURCES.aa, formants: [1020, 1550, 3000], phone: 'aa' },
  o: { source: SOURCES.ao, formants: [660, 1000, 3250], phone: 'ao' },
  u: { source: SOURCES.ao, formants: [390, 740, 3100], phone: 'ow' },
  I: { source: SOURCES.ih, formants: [540, 2450, 3050], phone: 'ih' },
  eo: { source: SOURCES.uh, formants: [590, 1450, 2900], phone: 'uh' },
  a: { source: SOURCES.ah, formants: [860, 1520, 3000], phone: 'ah' },
  U: { source: SOURCES.ao, formants: [540, 930, 3150], phone: 'ow' },
};

/** Returns the envelope of `vowel` with its frequency axis warped to put F1 to F3 at `formants`. */
const warpVowel = memoize(
  (vowel, formants) => {
    const { source } = VOWELS[vowel];
    const envelope = getStateEnvelope(
      source.triphone,
      source.stateIndex,
      'vowel',
    );
    const targetAnchors = [0, 200, ...formants, 4600, 16000];
    const sourceAnchors = [0, 200, ...source.formants, 4600, 16000];
    // A lower F1 attenuates the higher formants, as in a cascade of resonators.
    const tilt = Math.log(formants[0] / source.formants[0]);
    const warped = FREQUENCIES.map(frequency => {
      const position =
        interpolate(frequency, targetAnchors, sourceAnchors) / BIN_WIDTH_HZ;
      const bin = Math.min(Math.floor(position), BIN_COUNT - 2);
      const slope = envelope[bin + 1] - envelope[bin];
      const tiltWeight = clamp((frequency - formants[0]) / 600, 0, 1);
      return envelope[bin] + slope * (position - bin) + tilt * tiltWeight;
    });
    return setRelativeLevel(warped, 0.5 * Math.log(formants[0] / 900));
  },
  (vowel, formants) => `${vowel} ${formants}`,
);

/** Returns the formants that a vowel with `formants` approaches next to `consonant`. */
function getLocus(consonant, formants) {
  const [f1, f2, f3] = formants;
  if (['b', 'p', 'm', 'f'].includes(consonant)) {
    return [Math.min(f1, 480), Math.max(720, 0.78 * f2), 0.9 * f3];
  }
  if (['d', 't', 'n', 'l', 'z', 'c', 's'].includes(consonant)) {
    return [Math.min(f1, 450), 0.4 * f2 + 1150, Math.max(f3, 3050)];
  }
  if (['g', 'k', 'ng'].includes(consonant)) {
    const velarF2 = f2 > 1300 ? Math.min(2900, 0.6 * f2 + 1250) : f2 + 80;
    return [Math.min(f1, 450), velarF2, Math.max(velarF2 + 350, 2750)];
  }
  return formants;
}

/** Interpolates two formant lists or two envelopes: `from` at `weight` 0, `to` at 1. */
function blendValues(from, to, weight) {
  return from.map((value, index) => value + (to[index] - value) * weight);
}

module.exports = { VOWELS, blendValues, getLocus, warpVowel };

const clamp = require('lodash/clamp');
const {
  FREQUENCIES,
  addGain,
  getStateEnvelope,
  setRelativeLevel,
} = require('./envelopes');
const {
  createNoiseSegment,
  createSilentSegment,
  createVoicedSegment,
} = require('./segments');
const { warpVowel } = require('./vowels');

const LATERAL_FORMANTS = [370, 1700, 3100];

/** Returns the envelope of the nasal `consonant` after the ARPAbet vowel `phone`. */
function getNasalEnvelope(phone, consonant, gain) {
  const envelope = getStateEnvelope(`${phone} ${consonant} ax`, 2, 'coda');
  return setRelativeLevel(envelope, gain);
}

/** Returns the envelope of breath noise through a vocal tract with `vowelEnvelope`. */
function getAspirationEnvelope(vowelEnvelope, gain) {
  const tilted = vowelEnvelope.map(
    (value, bin) =>
      value -
      3 * clamp(1 - FREQUENCIES[bin] / 1100, 0, 1) +
      0.8 * clamp(FREQUENCIES[bin] / 3000, 0, 1),
  );
  return setRelativeLevel(tilted, gain);
}

/**
 * Returns the frames of the Jyutping `initial` ('' for none) before the ARPAbet
 * `phone`. `vowelEnvelope` is the envelope at which the vowel starts.
 */
function createInitialFrames(initial, phone, vowelEnvelope) {
  const getState = (diphone, stateIndex) =>
    getStateEnvelope(`${diphone} ${phone}`, stateIndex, 'onset');
  const createFrication = (diphone, stateIndex, durationMs, gain = 0) =>
    createNoiseSegment(
      addGain(getState(diphone, stateIndex), gain),
      durationMs,
    );
  const createAspiration = (durationMs, gain = -2.1) =>
    createNoiseSegment(getAspirationEnvelope(vowelEnvelope, gain), durationMs);
  // English stops are unaspirated after /s/, like Cantonese b, d and g.
  const createPlainStop = (stop, stateIndex, burstMs) => [
    ...createSilentSegment(45),
    ...createFrication(`s ${stop}`, stateIndex, burstMs, -0.2),
  ];
  const createAspiratedStop = (stop, stateIndex, releaseGain) => [
    ...createSilentSegment(45),
    ...createFrication(`ax ${stop}`, stateIndex, 15, 0.7),
    ...createFrication(`ax ${stop}`, 3, 20, releaseGain),
    ...createAspiration(60),
  ];
  const createAffricate = fricationMs => [
    ...createSilentSegment(40),
    ...createFrication('ax t', 2, 10),
    ...createFrication('t s', 3, fricationMs),
  ];
  const createMurmur = (stateIndex, durationMs, gain) =>
    createVoicedSegment(
      setRelativeLevel(getState(`ax ${initial}`, stateIndex), gain),
      durationMs,
    );

  switch (initial) {
    case 'b':
      return createPlainStop('p', 3, 10);
    case 'd':
      return createPlainStop('t', 2, 10);
    case 'g':
    case 'gw':
      return createPlainStop('k', 3, 25);
    case 'p':
      return createAspiratedStop('p', 3, -0.2);
    case 't':
      return createAspiratedStop('t', 2, -0.6);
    case 'k':
    case 'kw':
      return createAspiratedStop('k', 3, -0.2);
    case 'z':
      return createAffricate(45);
    case 'c':
      return [...createAffricate(65), ...createAspiration(50)];
    case 's':
      return [
        ...createFrication('ax s', 2, 20, -2),
        ...createFrication('ax s', 2, 25, -1.1),
        ...createFrication('ax s', 2, 40, -0.5),
        ...createFrication('ax s', 3, 60, -0.3),
        ...createFrication('ax s', 4, 10),
      ];
    case 'f':
      return [
        ...createFrication('ax f', 1, 30),
        ...createFrication('ax f', 2, 45, -0.5),
        ...createFrication('ax f', 3, 35, -0.3),
      ];
    case 'h':
      return createAspiration(95, -2.5);
    case 'l':
      // The English /l/ is velarised and the Cantonese one is clear, so it is a warped vowel.
      return createVoicedSegment(
        addGain(warpVowel('eo', LATERAL_FORMANTS), -0.5),
        75,
      );
    case 'ng':
      return createVoicedSegment(getNasalEnvelope(phone, 'ng', -0.8), 75);
    case 'm':
    case 'n':
      return [...createMurmur(2, 45, -0.9), ...createMurmur(3, 30, -0.7)];
    case 'w':
    case 'j':
      return createVoicedSegment(addGain(vowelEnvelope, -0.6), 55);
    default:
      return createSilentSegment(20);
  }
}

module.exports = { createInitialFrames, getNasalEnvelope };

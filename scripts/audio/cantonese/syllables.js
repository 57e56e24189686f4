const memoize = require('lodash/memoize');
const { addGain } = require('./envelopes');
const { createInitialFrames, getNasalEnvelope } = require('./initials');
const {
  createNoiseSegment,
  createSilentSegment,
  createTransition,
  createVoicedSegment,
} = require('./segments');
const { VOWELS, blendValues, getLocus, warpVowel } = require('./vowels');

const STOP_CODAS = ['p', 't', 'k'];
const GLIDE_CODAS = ['i', 'u'];
const LABIALIZED_INITIALS = ['w', 'gw', 'kw'];
const ASPIRATED_INITIALS = ['p', 't', 'k', 'c'];
const SHORT_RIMES = ['ing', 'ik', 'ung', 'uk', 'ei', 'ou'];
const SHORT_ALLOPHONES = { i: 'I', e: 'I', u: 'U', o: 'U' };
// After a glide initial, the tone starts this many frames into the transition.
const GLIDE_TONE_DELAY_FRAMES = 6;

function getNucleus(vowel, coda) {
  const hasAllophone = SHORT_RIMES.includes(vowel + coda);
  const allophone = hasAllophone ? SHORT_ALLOPHONES[vowel] : vowel;
  return {
    vowel: allophone,
    formants: VOWELS[allophone].formants,
    isShort: hasAllophone || vowel === 'a' || vowel === 'eo',
  };
}

function createGlideOnset(vowel, formantScales) {
  const formants = VOWELS[vowel].formants.map(
    (formant, index) => formant * formantScales[index],
  );
  return { vowel, formants, isGlide: true };
}

/** Returns the vowel and formants at which voicing starts after `initial`. */
function getVowelOnset(initial, nucleus) {
  if (LABIALIZED_INITIALS.includes(initial)) {
    return createGlideOnset('u', [0.85, 0.92, 1]);
  }
  if (initial === 'j') {
    return createGlideOnset(nucleus.vowel === 'yu' ? 'yu' : 'i', [0.85, 1, 1]);
  }
  // The articulators cover two thirds of the transition during aspiration.
  const progress = ASPIRATED_INITIALS.includes(initial) ? 2 / 3 : 0;
  const locus = getLocus(initial, nucleus.formants);
  return {
    vowel: nucleus.vowel,
    formants: blendValues(locus, nucleus.formants, progress),
    isGlide: false,
  };
}

/** Returns the fraction of the rime's duration that the nucleus takes. */
function getNucleusFraction({ isShort }, coda) {
  if (STOP_CODAS.includes(coda)) {
    return isShort ? 0.3 : 0.48;
  }
  if (coda) {
    return isShort ? 0.28 : 0.58;
  }
  return 1;
}

function createGlideCodaFrames(nucleus, coda, durationMs) {
  const vowel = nucleus.vowel === 'eo' && coda === 'i' ? 'yu' : coda;
  const undershoot = nucleus.isShort ? 0.1 : 0.2;
  const formants = blendValues(
    VOWELS[vowel].formants,
    nucleus.formants,
    undershoot,
  );
  return [
    ...createTransition(nucleus, { vowel, formants }, durationMs * 0.65),
    ...createVoicedSegment(warpVowel(vowel, formants), durationMs * 0.35),
  ];
}

/** Returns the voiced frames of `coda`. A stop is unreleased: it has only its transition. */
function createCodaFrames(nucleus, coda, durationMs) {
  if (!coda) {
    return [];
  }
  if (GLIDE_CODAS.includes(coda)) {
    return createGlideCodaFrames(nucleus, coda, durationMs);
  }
  const { vowel, formants } = nucleus;
  const closure = {
    vowel,
    formants: blendValues(getLocus(coda, formants), formants, 0.15),
  };
  if (STOP_CODAS.includes(coda)) {
    return createTransition(nucleus, { ...closure, gain: -0.5 }, 40);
  }
  const murmur = getNasalEnvelope(VOWELS[vowel].phone, coda, -0.7);
  return [
    ...createTransition(nucleus, { ...closure, gain: -0.3 }, 40),
    ...createVoicedSegment(murmur, durationMs - 30),
  ];
}

function buildSyllabicNasal({ initial, coda }, rimeMs) {
  const murmur = getNasalEnvelope('ah', coda, -0.4);
  const breath = initial ? createNoiseSegment(addGain(murmur, -2.5), 80) : [];
  const frames = [...breath, ...createVoicedSegment(murmur, rimeMs * 0.85)];
  return { frames, toneStart: breath.length, toneEnd: frames.length - 1 };
}

function buildVowelSyllable({ initial, vowel, coda }, rimeMs) {
  const nucleus = getNucleus(vowel, coda);
  const onset = getVowelOnset(initial, nucleus);
  const isChecked = STOP_CODAS.includes(coda);
  const nucleusMs = rimeMs * getNucleusFraction(nucleus, coda);
  const steadyMs = Math.max(15, nucleusMs - (isChecked ? 65 : 50));
  const initialFrames = createInitialFrames(
    initial,
    LABIALIZED_INITIALS.includes(initial) ? 'w' : VOWELS[nucleus.vowel].phone,
    warpVowel(onset.vowel, onset.formants),
  );
  const frames = [
    ...initialFrames,
    ...createTransition(
      { ...onset, gain: -0.4 },
      nucleus,
      onset.isGlide ? 70 : 40,
    ),
    ...createVoicedSegment(
      warpVowel(nucleus.vowel, nucleus.formants),
      steadyMs,
    ),
    ...createCodaFrames(nucleus, coda, rimeMs - nucleusMs),
  ];
  const closureFrames = isChecked ? createSilentSegment(rimeMs * 0.22) : [];
  return {
    frames: [...frames, ...closureFrames],
    toneStart:
      initialFrames.length + (onset.isGlide ? GLIDE_TONE_DELAY_FRAMES : 0),
    toneEnd: frames.length - 1,
  };
}

/**
 * Returns the `frames` of a parsed syllable whose rime lasts about `rimeMs`, and
 * the indices of the first and last frames that carry its tone.
 */
const buildSyllable = memoize(
  (syllable, rimeMs) =>
    syllable.vowel
      ? buildVowelSyllable(syllable, rimeMs)
      : buildSyllabicNasal(syllable, rimeMs),
  ({ initial, vowel, coda }, rimeMs) => `${initial}${vowel}${coda} ${rimeMs}`,
);

module.exports = { buildSyllable };

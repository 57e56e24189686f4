// Phonics sounds: one phoneme or a short sequence, with no schwa after a consonant.
const { trimSilence } = require('../mastering');
const { concatenateSamples } = require('../signal');
const { isVowel, splitSymbols } = require('./ipa');
const { PICO_SAMPLE_RATE } = require('./picoEngine');
const { synthesizeIpa } = require('./synthesizeIpa');
const {
  addFricativeVoicing,
  convertMsToSamples,
  fadeEdges,
  findVoicedRange,
} = require('./voicing');

const SUSTAINED_SPEED = 60;
const CARRIER_SPEED = 75;
const CARRIER_VOWEL = 'ɜː';
const SILENCE_THRESHOLD_DB = -28;
// The first consonant of a cluster such as 'kw' is much weaker than the second.
const CLUSTER_SILENCE_THRESHOLD_DB = -45;
// Consonants that Pico speaks only before a vowel, and where to cut that
// syllable, in milliseconds after the onset of voicing.
const CARRIER_CUT_MS = {
  p: -10,
  k: -10,
  h: -10,
  b: 55,
  d: 55,
  g: 55,
  dʒ: 40,
  w: 130,
  j: 130,
  r: 130,
};
const APPROXIMANTS = ['w', 'j', 'r'];
const VOICELESS_COUNTERPARTS = { v: 'f', z: 's', ð: 'θ', ʒ: 'ʃ' };
// Pico follows these with quantisation noise, so only their start is kept.
const WEAK_FRICATIVES = ['f', 'θ'];
const WEAK_FRICATIVE_MS = 300;
const STOPS = ['p', 't', 'k', 'b', 'd', 'g'];
const CLOSURE_MS = 50;

function trimSound(samples, thresholdDb = SILENCE_THRESHOLD_DB) {
  const trimmed = trimSilence(samples, PICO_SAMPLE_RATE, thresholdDb);
  return fadeEdges(trimmed, 1, 5);
}

async function synthesizeSustained(ipa) {
  return trimSound(await synthesizeIpa(ipa, SUSTAINED_SPEED));
}

async function cutFromCarrier(symbols) {
  const cutMs = CARRIER_CUT_MS[symbols.at(-1)];
  const ipa = symbols.join('') + CARRIER_VOWEL;
  const syllable = await synthesizeIpa(ipa, CARRIER_SPEED);
  const end = findVoicedRange(syllable, 0.3).start + convertMsToSamples(cutMs);
  const onset = fadeEdges(syllable.slice(0, end), 1, cutMs < 0 ? 10 : 30);
  return symbols.length > 1
    ? trimSound(onset, CLUSTER_SILENCE_THRESHOLD_DB)
    : trimSound(onset);
}

async function synthesizeConsonant(symbol) {
  if (symbol in CARRIER_CUT_MS) {
    return cutFromCarrier([symbol]);
  }
  if (symbol in VOICELESS_COUNTERPARTS) {
    const voiceless = await synthesizeConsonant(VOICELESS_COUNTERPARTS[symbol]);
    return addFricativeVoicing(voiceless);
  }
  const samples = await synthesizeSustained(symbol);
  return WEAK_FRICATIVES.includes(symbol)
    ? fadeEdges(samples.slice(0, convertMsToSamples(WEAK_FRICATIVE_MS)), 20, 60)
    : samples;
}

/** Joins isolated consonants, with a silent closure before each stop after the first sound. */
async function joinConsonants(symbols) {
  const parts = [];
  for (const symbol of symbols) {
    if (parts.length > 0 && STOPS.includes(symbol)) {
      parts.push(new Float64Array(convertMsToSamples(CLOSURE_MS)));
    }
    parts.push(await synthesizeConsonant(symbol));
  }
  return concatenateSamples(parts);
}

function synthesizeSymbols(symbols) {
  if (symbols.some(isVowel)) {
    // Alone, the final vowel of 'happy' is taught as a long sound.
    const ipa = symbols.join('');
    return synthesizeSustained(ipa === 'i' ? 'iː' : ipa);
  }
  return APPROXIMANTS.includes(symbols.at(-1))
    ? cutFromCarrier(symbols)
    : joinConsonants(symbols);
}

/** Speaks the sound of one grapheme, such as 'ʃ', 'ks' or 'juː'. */
async function synthesizePhoneme(ipa) {
  const samples = await synthesizeSymbols(splitSymbols(ipa));
  return { samples, sampleRate: PICO_SAMPLE_RATE };
}

module.exports = { synthesizePhoneme };

const { isVowel, splitSymbols } = require('./ipa');
const { PICO_SAMPLE_RATE, synthesizeMarkup } = require('./picoEngine');
const { synthesizeIpa } = require('./synthesizeIpa');
const { addFinalVoicing } = require('./voicing');

// Percentages of Pico's normal rate. English vowels are longer before a voiced stop.
const SPEEDS = { connected: 85, monosyllable: 100, beforeVoicedStop: 65 };
const VOICED_STOPS = ['b', 'd', 'g'];
const UNSPEAKABLE_PATTERN = /[^\p{Script=Latin}\d\s.,;:!?'"()$%&+=–—-]/u;

function synthesizeText(text) {
  if (!/[\p{L}\d]/u.test(text)) {
    throw new Error(`Text "${text}" has no letter or digit`);
  }
  const plainText = text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replaceAll('…', '...');
  const match = plainText.match(UNSPEAKABLE_PATTERN);
  if (match) {
    throw new Error(`Character "${match[0]}" has no English pronunciation`);
  }
  return synthesizeMarkup(
    `<speed level="${SPEEDS.connected}">${plainText}</speed>`,
  );
}

function getWordSpeed(symbols) {
  if (symbols.filter(isVowel).length > 1) {
    return SPEEDS.connected;
  }
  return VOICED_STOPS.includes(symbols.at(-1))
    ? SPEEDS.beforeVoicedStop
    : SPEEDS.monosyllable;
}

async function synthesizeWords(ipa) {
  const symbols = ipa.split(' ').flatMap(splitSymbols);
  const samples = await synthesizeIpa(ipa, getWordSpeed(symbols));
  return VOICED_STOPS.includes(symbols.at(-1))
    ? addFinalVoicing(samples)
    : samples;
}

/** Speaks `ipa` if it is given, and otherwise `text` through Pico's own lexicon. */
async function synthesizeEnglish({ text, ipa }) {
  const samples = await (ipa ? synthesizeWords(ipa) : synthesizeText(text));
  return { samples, sampleRate: PICO_SAMPLE_RATE };
}

module.exports = { synthesizeEnglish };

// Needs the CMU ARCTIC slt voice file.
const { filterSamples, getRms, getSampleCount } = require('../signal');
const { synthesizeCantonese } = require('./synthesizeCantonese');

/** Returns the share of the RMS above 3 kHz between `startMs` and `endMs` of `syllable`. */
function getHighBandShare(syllable, startMs, endMs) {
  const { samples, sampleRate } = synthesizeCantonese([[syllable]]);
  const excerpt = samples.slice(
    getSampleCount(startMs, sampleRate),
    getSampleCount(endMs, sampleRate),
  );
  const highBand = filterSamples(excerpt, 'highpass', 3000, sampleRate);
  return getRms(highBand) / getRms(excerpt);
}

test('the initial s is high-frequency noise', () => {
  expect(getHighBandShare('saa1', 60, 150)).toBeGreaterThan(0.8);
});

test('a vowel has most of its energy below 3 kHz', () => {
  expect(getHighBandShare('saa1', 250, 400)).toBeLessThan(0.3);
});

test('a sentence does not depend on what was rendered before it', () => {
  const first = synthesizeCantonese([['nei5', 'hou2']]);
  synthesizeCantonese([['hou2', 'nei1'], ['m4']]);
  expect(synthesizeCantonese([['nei5', 'hou2']])).toEqual(first);
});

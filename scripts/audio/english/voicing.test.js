const { concatenateSamples, getRms } = require('../signal');
const { addFinalVoicing, convertMsToSamples } = require('./voicing');

test('addFinalVoicing fills the closure after a vowel with a voice bar', () => {
  const vowel = Float64Array.from(
    { length: convertMsToSamples(200) },
    (_, index) => Math.sin(index / 10),
  );
  const closure = new Float64Array(convertMsToSamples(200));

  const voiced = addFinalVoicing(concatenateSamples([vowel, closure]));

  const voiceBar = voiced.slice(
    convertMsToSamples(210),
    convertMsToSamples(240),
  );
  expect(getRms(voiceBar) / getRms(vowel)).toBeCloseTo(0.23, 1);
});

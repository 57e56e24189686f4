// Pico is an ES module that Jest cannot load, so each sound is rendered in a child process.
const { execFileSync } = require('node:child_process');

const MEASURE_SCRIPT = `
  const { synthesizePhoneme } = require('./synthesizePhoneme');
  const { filterSamples, getRms } = require('../signal');
  synthesizePhoneme(process.argv[1]).then(({ samples, sampleRate }) => {
    const tail = samples.slice(-sampleRate / 20);
    const lowBand = filterSamples(tail, 'lowpass', 400, sampleRate);
    const voicedShare = getRms(lowBand) / getRms(tail);
    console.log(JSON.stringify({ sampleCount: samples.length, voicedShare }));
  });
`;

/** Returns the length of a sound, and the share of its last 50 ms that is below 400 Hz. */
function measurePhoneme(ipa) {
  const options = { cwd: __dirname };
  return JSON.parse(
    execFileSync(process.execPath, ['-e', MEASURE_SCRIPT, ipa], options),
  );
}

test.each(['s', 'ks'])('%s ends with no schwa', ipa => {
  expect(measurePhoneme(ipa).voicedShare).toBeLessThan(0.3);
});

test('z is voiced', () => {
  expect(measurePhoneme('z').voicedShare).toBeGreaterThan(0.6);
});

test('kw keeps the k before its w', () => {
  expect(measurePhoneme('kw').sampleCount).toBeGreaterThan(
    1.25 * measurePhoneme('w').sampleCount,
  );
});

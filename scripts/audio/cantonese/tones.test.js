const mean = require('lodash/mean');
const { YIN } = require('pitchfinder');
const { masterAudio } = require('../mastering');
const { synthesizeCantonese } = require('./synthesizeCantonese');

// Pitch does not depend on the voice file, so every state gets one low-pass spectrum.
jest.mock('./htsVoice', () => ({ getMelCepstrum: () => [5, 2, 0.3] }));

const WINDOW_SIZE = 1024;
const REFERENCE_HZ = 165;

/** Returns the measured pitch, in semitones above REFERENCE_HZ, at three points of a syllable. */
function measureContour(tone) {
  const audio = synthesizeCantonese([[`aa${tone}`]]);
  const samples = masterAudio(audio);
  const detectPitch = YIN({ sampleRate: audio.sampleRate });
  const [start, middle, end] = [0.1, 0.5, 0.9].map(time => {
    const offset = Math.round(time * (samples.length - WINDOW_SIZE));
    const pitchHz = detectPitch(samples.slice(offset, offset + WINDOW_SIZE));
    return 12 * Math.log2(pitchHz / REFERENCE_HZ);
  });
  return { start, end, change: end - start, mean: mean([start, middle, end]) };
}

test.each([1, 3, 6])('tone %i is level within one semitone', tone => {
  expect(Math.abs(measureContour(tone).change)).toBeLessThan(1);
});

test.each([
  [1, 3],
  [3, 6],
])('tone %i is at least two semitones above tone %i', (upper, lower) => {
  const interval = measureContour(upper).mean - measureContour(lower).mean;
  expect(interval).toBeGreaterThan(2);
});

test('tone 2 rises from the pitch of tone 6 to that of tone 1', () => {
  const { start, end } = measureContour(2);
  expect(Math.abs(start - measureContour(6).start)).toBeLessThan(1);
  expect(Math.abs(end - measureContour(1).end)).toBeLessThan(1);
});

test('tone 5 rises from the pitch of tone 6 to that of tone 3', () => {
  const { start, end } = measureContour(5);
  expect(Math.abs(start - measureContour(6).start)).toBeLessThan(1);
  expect(Math.abs(end - measureContour(3).end)).toBeLessThan(1);
});

test('tone 4 falls to well below tone 6', () => {
  const { change, end } = measureContour(4);
  expect(change).toBeLessThan(-2.5);
  expect(end).toBeLessThan(measureContour(6).end - 2.5);
});

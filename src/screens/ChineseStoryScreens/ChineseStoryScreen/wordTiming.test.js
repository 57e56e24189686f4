import { estimateWordStartTimes } from './wordTiming';

const createWord = (jyutping, suffix = '') => ({ jyutping, suffix });

test('the first word starts with the clip', () => {
  expect(estimateWordStartTimes([createWord('ngo5', '。')], 800)).toEqual([0]);
});

test('a word of two syllables lasts twice as long as a word of one', () => {
  const words = ['ngo5', 'zoeng2 daai6', 'liu5'].map(text => createWord(text));
  const [, secondMs, thirdMs] = estimateWordStartTimes(words, 4550);
  expect(thirdMs - secondMs).toBe(2 * secondMs);
});

test('punctuation delays the next word', () => {
  const getSecondStartMs = suffix =>
    estimateWordStartTimes(
      [createWord('ji2', suffix), createWord('seoi4')],
      1000,
    )[1];
  expect(getSecondStartMs('，')).toBeGreaterThan(getSecondStartMs(''));
});

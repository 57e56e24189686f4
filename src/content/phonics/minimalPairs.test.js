import { getWord } from '../vocabulary';
import { getContrastingSound, MINIMAL_PAIRS } from './minimalPairs';

const formatPair = ({ words }) =>
  words
    .map(({ id }) => id)
    .sort()
    .join('/');

/** Whether replacing or removing one sound of the longer word gives the other. */
function differByOneSound({ words }) {
  const [longer, other] = words
    .map(({ graphemes }) => graphemes.map(({ sound }) => sound))
    .sort((first, second) => second.length - first.length);
  if (longer.length === other.length) {
    return longer.filter((sound, index) => sound !== other[index]).length === 1;
  }
  return longer.some(
    (_, omitted) =>
      longer.filter((__, index) => index !== omitted).join() === other.join(),
  );
}

test('there are at least 48 distinct pairs', () => {
  expect(new Set(MINIMAL_PAIRS.map(formatPair)).size).toBeGreaterThanOrEqual(
    48,
  );
});

test('the pairs cover at least 12 contrasts', () => {
  expect(
    new Set(MINIMAL_PAIRS.map(({ contrast }) => contrast)).size,
  ).toBeGreaterThanOrEqual(12);
});

test('the words of each pair differ by exactly one sound', () => {
  expect(
    MINIMAL_PAIRS.filter(pair => !differByOneSound(pair)).map(formatPair),
  ).toEqual([]);
});

test.each([
  ['sheep', 'ship', 'iː'],
  ['ship', 'sheep', 'ɪ'],
  ['bee', 'beak', 'k'],
  ['tent', 'ten', 't'],
  ['bed', 'bread', 'r'],
])('%s against %s practises /%s/', (wordId, otherId, expected) => {
  expect(getContrastingSound(getWord(wordId), getWord(otherId))).toBe(expected);
});

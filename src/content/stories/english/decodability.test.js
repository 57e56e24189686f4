import { findEnglishWord } from '../../phonics';
import { isDecodable } from './decodability';
import { ENGLISH_STORIES } from './stories';

test.each([
  ['cat', 1, 'its spellings'],
  ['taps', 1, 'a final s, which is no cluster'],
  ['hen', 2, 'a later spelling'],
  ['has', 2, 'a tricky word'],
  ['crabs', 5, 'a cluster'],
  ['cake', 6, 'a split digraph'],
])('%s is first decodable in story %i, by %s', (english, expectedNumber) => {
  const firstStory = ENGLISH_STORIES.find(({ number }) =>
    isDecodable(findEnglishWord(english), ENGLISH_STORIES.slice(0, number)),
  );

  expect(firstStory.number).toBe(expectedNumber);
});

test('taught letters with an untaught sound are not decodable', () => {
  expect(isDecodable(findEnglishWord('cold'), ENGLISH_STORIES)).toBe(false);
});

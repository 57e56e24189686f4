import { splitSentences } from './defineStory';

test('a sentence ends after its closing quotation mark, and indexes run on', () => {
  expect(splitSentences('“Sit, dog!” Tap.')).toEqual([
    [
      { token: '“Sit,', index: 0 },
      { token: 'dog!”', index: 1 },
    ],
    [{ token: 'Tap.', index: 2 }],
  ]);
});

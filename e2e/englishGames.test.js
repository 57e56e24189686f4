const { openApp } = require('./support/browser');
const englishGestures = require('./support/englishGames');
const { createQuestionQuery, playRound } = require('./support/player');

test.each([
  'spell-words.N.1',
  'spell-words.K3.1',
  'blend-phonemes.K3.2',
  'read-english-sentences.N.2',
  'read-english-sentences.K2.3',
])('%s is completed after a miss', async contentId => {
  const page = await openApp({ query: createQuestionQuery(contentId) });

  expect(await playRound(page, englishGestures)).toBe(1);
});

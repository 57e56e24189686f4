const { convertTranscription, isSameTranscription } = require('./britfone');

test('Britfone symbols become learner’s-dictionary symbols', () => {
  expect(['ɹ ˈɛ d', 'b ˈɐ s'].map(convertTranscription)).toEqual([
    'rˈed',
    'bˈʌs',
  ]);
});

test.each([
  ['red', 'rˈed', true],
  ['əˈsliːp', 'əslˈiːp', true],
  ['ˈəsliːp', 'əslˈiːp', false],
  ['ʃɪp', 'ʃˈiːp', false],
])('comparing /%s/ with /%s/ gives %s', (ipa, transcription, expected) => {
  expect(isSameTranscription(ipa, transcription)).toBe(expected);
});

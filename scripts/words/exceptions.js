/** Why the app's IPA differs from Britfone, by lower-case spelling. */
const DIFFERENCE_REASONS = {
  aeroplane:
    'Britfone stresses the last syllable; British dictionaries stress the first.',
  buddha:
    'Britfone has the long vowel that is usual in American English; British dictionaries give ʊ.',
  lantern: 'Britfone ends the word with a t that is not pronounced.',
  victoria:
    'The same sounds: Britfone writes the unstressed ending ɪə, and learner’s dictionaries iə.',
};

module.exports = { DIFFERENCE_REASONS };

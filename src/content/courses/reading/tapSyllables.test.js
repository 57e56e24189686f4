import countBy from 'lodash/countBy';
import { getClassQuestions } from '../../../../__tests__/support/getClassQuestions';
import { getWord } from '../../vocabulary';
import { TAP_SYLLABLES_GAME as GAME } from './tapSyllables';

const VOWEL = /[eaɔ]ɪ|[aə]ʊ|[ɪeʊ]ə|[iɪeæɑɒɔʊuʌɜə]ː?/g;
const PHONEME = new RegExp(`${VOWEL.source}|tʃ|dʒ|[^ˈ]`, 'g');

function expectBeatCounts(classLevel, countBeats) {
  getClassQuestions(GAME, classLevel).forEach(question => {
    const word = getWord(question.scene.card.id);
    expect([word.id, question.answer.value]).toEqual([
      word.id,
      countBeats(word, question),
    ]);
  });
}

test('N: the answer is the number of beats in the sound that plays', () => {
  expectBeatCounts('N', (_, { targetAudio }) =>
    Number(targetAudio.text.at(-1)),
  );
});

test('K1: the answer is the number of Jyutping syllables', () => {
  expectBeatCounts('K1', word => word.spokenJyutping.split(' ').length);
});

test('K2: the answer is the number of vowels in the pronunciation', () => {
  expectBeatCounts('K2', word => word.ipa.match(VOWEL).length);
});

test('K3: the answer is the number of phonemes in the pronunciation', () => {
  expectBeatCounts('K3', word => word.ipa.match(PHONEME).length);
});

test('no stage can be passed by always drumming the same number', () => {
  GAME.items.forEach(item => {
    const answers = item.getQuestions().map(({ answer }) => answer.value);
    expect(
      Math.max(...Object.values(countBy(answers))) / answers.length,
    ).toBeLessThanOrEqual(0.7);
  });
});

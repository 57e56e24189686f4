import { defineGame } from '../defineGame';
import { createSpellingQuestion } from './spellingQuestions';

// For each class, its three sets. `words` are vocabulary ids of at most five letters.
// prettier-ignore
const SETS = {
  N: [
    { gap: 'first', hasModel: true, distractorCount: 1, words: 'sun cat dog pig bus map hat ten' },
    { gap: 'last', hasModel: true, distractorCount: 1, words: 'cup bed hen bag van jam web net' },
    { gap: 'first', distractorCount: 1, words: 'moon fish sock ball duck lion milk tree' },
  ],
  K1: [
    { gap: 'first', distractorCount: 2, words: 'bear cake door fork gift hand lamp nest ring star' },
    { gap: 'last', distractorCount: 2, words: 'cat dog bus map pen drum crab bed leaf cap' },
    { gap: 'all', hasModel: true, distractorCount: 0, words: 'sun pig hat fox egg bee ant cup leg box' },
  ],
  K2: [
    { gap: 'middle', distractorCount: 2, words: 'pan peg lid log bug van net pin fox hut bag zip' },
    { gap: 'all', distractorCount: 0, words: 'cat dog hen bus map red six jam bin mat run web' },
    { gap: 'all', distractorCount: 2, words: 'pig sun bed cap box ten lip man cup vet hot tin' },
  ],
  K3: [
    { gap: 'all', distractorCount: 2, words: 'fish ship duck sock moth ring bell doll chick shell wing rock' },
    { gap: 'all', distractorCount: 3, words: 'frog drum crab tent lamp nest hand milk tram belt clock swing' },
    { gap: 'all', distractorCount: 3, words: 'sheep tree moon book rain coat cake kite snail queen star spoon' },
  ],
};

export const SPELL_WORDS = defineGame({
  id: 'spell-words',
  chapter: 2,
  subject: 'english',
  title: { zhHant: '串字橋', en: 'Spelling Bridge' },
  illustration: 'tile_spell_words',
  createQuestions: ({ classLevel, stage, random }) => {
    const { words, ...options } = SETS[classLevel][stage - 1];
    return words
      .split(' ')
      .map(wordId => createSpellingQuestion({ wordId, ...options, random }));
  },
});

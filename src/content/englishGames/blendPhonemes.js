import { defineGame } from '../defineGame';
import { createBlendingQuestion } from './blendingQuestions';

// For each class, its three sets: the mode, and `<vocabulary id>:<sound practised>`.
// A word has at most four graphemes, which is what the slide holds.
// prettier-ignore
const SETS = {
  N: [
    ['echo', 'bee:b cow:k car:k key:k tea:t boy:b sea:s door:d'],
    ['echo', 'cat:k dog:d sun:s pig:p bus:b hat:h map:m van:v'],
    ['echo', 'fish:f duck:d moon:m ball:b sheep:ʃ book:b chick:tʃ ring:r'],
  ],
  K1: [
    ['initial', 'sun:s ant:æ tiger:t pig:p moon:m nest:n cat:k dog:d sock:s tent:t'],
    ['initial', 'girl:g hen:h bus:b egg:e ring:r fish:f lion:l hat:h ball:b leaf:l'],
    ['initial', 'jam:dʒ van:v web:w yellow:j zip:z ship:ʃ chair:tʃ queen:kw zebra:z sheep:ʃ'],
  ],
  K2: [
    ['blend', 'cat:æ map:p pan:n mat:t cap:k pin:ɪ tin:t pig:g man:m bag:b hat:h bin:ɪ'],
    ['blend', 'hen:e bed:d dog:ɒ log:l bus:s bug:ʌ fox:ks box:ks net:e web:w van:v zip:z'],
    ['blend', 'ship:ʃ fish:ʃ chick:tʃ moth:θ ring:ŋ wing:ŋ duck:k sock:k shell:ʃ bell:l rock:r watch:tʃ'],
  ],
  K3: [
    ['blend', 'frog:r drum:r crab:k tram:t tent:n nest:s vest:v lamp:m hand:d belt:l clock:l swing:w'],
    ['blend', 'sheep:iː feet:iː rain:eɪ train:eɪ snail:eɪ light:aɪ coat:əʊ soap:əʊ moon:uː spoon:uː book:ʊ foot:ʊ'],
    ['blend', 'car:ɑː star:ɑː fork:ɔː horse:ɔː bird:ɜː shirt:ɜː cow:aʊ mouse:aʊ boy:ɔɪ chair:eə bear:eə ear:ɪə mother:ð tiger:ə'],
  ],
};

export const BLEND_PHONEMES = defineGame({
  id: 'blend-phonemes',
  chapter: 2,
  subject: 'english',
  title: { zhHant: '拼音滑梯', en: 'Sound Slide' },
  illustration: 'tile_blend_phonemes',
  createQuestions: ({ classLevel, stage, choiceCount, random }) => {
    const [mode, notation] = SETS[classLevel][stage - 1];
    const entries = notation.split(' ').map(entry => entry.split(':'));
    const candidateIds = entries.map(([wordId]) => wordId);
    return entries.map(([wordId, sound]) =>
      createBlendingQuestion({
        wordId,
        sound,
        mode,
        candidateIds,
        choiceCount,
        random,
      }),
    );
  },
});

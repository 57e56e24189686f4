import { createListeningQuestions, splitIds } from '../cardQuestions';
import { defineLadder } from '../defineLadder';
import {
  createLetterCaseQuestions,
  createLetterShapeQuestions,
} from './letters';
import { createSentenceQuestions, createTrickyWordQuestions } from './reading';
import {
  createBlendingQuestions,
  createDigraphQuestions,
  createFinalSoundQuestions,
  createInitialSoundQuestions,
  createRhymeQuestions,
  createVowelQuestions,
} from './sounds';

/** Distractors come from the same element of `wordLists` as the answer. */
function createEnglishListening(wordLists, random) {
  return wordLists.flatMap(wordList =>
    createListeningQuestions({
      wordIds: splitIds(wordList),
      audioField: 'englishAudio',
      getFallbackLabel: ({ english }) => ({ zhHant: english, en: english }),
      random,
    }),
  );
}

export const ENGLISH_LADDER = defineLadder({
  id: 'english',
  title: ['英文', 'English'],
  illustration: 'subject_english',
  backdrop: 'backdrop_seaside',
  levels: [
    {
      title: ['聽英文找圖', 'Listen and find'],
      illustration: 'ear',
      createQuestions: random =>
        createEnglishListening(
          [
            'cat dog fish bird pig duck apple banana egg cake milk ball book bus car bed cup sun moon tree flower star',
          ],
          random,
        ),
    },
    {
      title: ['顏色和動作', 'Colours and actions'],
      illustration: 'rainbow',
      createQuestions: random =>
        createEnglishListening(
          [
            'red yellow blue green orange_colour purple pink brown black white',
            'eat drink sleep run jump sit read sing dance swim clap',
          ],
          random,
        ),
    },
    {
      title: ['字母的樣子', 'Letter shapes'],
      illustration: 'apple',
      homeTip: [
        '在招牌和包裝上，找找孩子名字裏的字母。',
        'Hunt for the letters of your child’s name on signs and packets.',
      ],
      createQuestions: createLetterShapeQuestions,
    },
    {
      title: ['大楷和小楷', 'Capital and small'],
      illustration: 'subject_english',
      homeTip: [
        '把大楷和小楷寫在紙卡上，玩配對遊戲。',
        'Write capitals and small letters on cards, and pair them up.',
      ],
      createQuestions: createLetterCaseQuestions,
    },
    {
      title: ['開頭的音', 'First sounds'],
      illustration: 'sun',
      createQuestions: createInitialSoundQuestions,
    },
    {
      title: ['押韻', 'Rhymes'],
      illustration: 'sing',
      homeTip: [
        '唸英文兒歌時在句尾停一停，讓孩子接上押韻的字。',
        'Pause before the rhyme in a nursery rhyme, and let your child say it.',
      ],
      createQuestions: createRhymeQuestions,
    },
    {
      title: ['結尾的音', 'Last sounds'],
      illustration: 'fox',
      createQuestions: createFinalSoundQuestions,
    },
    {
      title: ['拼三個音', 'Blend three sounds'],
      illustration: 'cat',
      createQuestions: createBlendingQuestions,
    },
    {
      title: ['中間的音', 'Middle sounds'],
      illustration: 'pig',
      createQuestions: createVowelQuestions,
    },
    {
      title: ['兩個字母一個音', 'sh, ch and th'],
      illustration: 'ship',
      createQuestions: createDigraphQuestions,
    },
    {
      title: ['常見字', 'Tricky words'],
      illustration: 'owl',
      homeTip: [
        '讀圖書時，請孩子找出每頁的 the 和 is。',
        'At story time, let your child spot “the” and “is” on each page.',
      ],
      createQuestions: createTrickyWordQuestions,
    },
    {
      title: ['讀英文句子', 'Read a sentence'],
      illustration: 'read',
      homeTip: [
        '寫一句短句，請孩子讀完後用玩具擺出來。',
        'Write a short sentence, and let your child act it out with toys.',
      ],
      createQuestions: createSentenceQuestions,
    },
  ],
});

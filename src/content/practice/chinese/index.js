import { createListeningQuestions, splitIds } from '../cardQuestions';
import { defineLadder } from '../defineLadder';
import { createPassageQuestions } from './passages';
import {
  createActionQuestions,
  createBodyQuestions,
  createFamilyQuestions,
  createNumeralQuestions,
  createPictographQuestions,
} from './recognition';
import { createSentenceOrderQuestions } from './sentences';
import {
  createCompoundQuestions,
  createMeasureWordQuestions,
  createOppositeQuestions,
  createRadicalQuestions,
} from './wordStudy';

const FIRST_WORD_IDS = splitIds(`
  apple banana watermelon bread milk ice_cream rabbit elephant frog panda butterfly
  bus aeroplane bicycle balloon schoolbag shoes umbrella toothbrush slide sun moon
`);

export const CHINESE_LADDER = defineLadder({
  id: 'chinese',
  title: ['中文', 'Chinese'],
  illustration: 'subject_chinese',
  backdrop: 'backdrop_lantern_lane',
  levels: [
    {
      title: ['聽詞語找圖', 'Listen and find'],
      illustration: 'ear',
      createQuestions: random =>
        createListeningQuestions({ wordIds: FIRST_WORD_IDS, random }),
    },
    {
      title: ['象形字', 'Picture characters'],
      illustration: 'mountain',
      createQuestions: createPictographQuestions,
    },
    {
      title: ['一至十', 'One to ten'],
      illustration: 'ten',
      createQuestions: createNumeralQuestions,
    },
    {
      title: ['我的身體', 'Body words'],
      illustration: 'hand',
      createQuestions: createBodyQuestions,
    },
    {
      title: ['我的家人', 'Family words'],
      illustration: 'family',
      createQuestions: createFamilyQuestions,
    },
    {
      title: ['相反詞', 'Opposites'],
      illustration: 'seesaw',
      createQuestions: createOppositeQuestions,
    },
    {
      title: ['動作詞', 'Action words'],
      illustration: 'run',
      createQuestions: createActionQuestions,
    },
    {
      title: ['組詞語', 'Build a word'],
      illustration: 'train',
      createQuestions: createCompoundQuestions,
    },
    {
      title: ['量詞', 'Measure words'],
      readings: { 量: 'loeng6' },
      illustration: 'flower',
      createQuestions: createMeasureWordQuestions,
    },
    {
      title: ['認部首', 'Radicals'],
      illustration: 'tree',
      createQuestions: createRadicalQuestions,
    },
    {
      title: ['排句子', 'Order a sentence'],
      illustration: 'pencil',
      homeTip: [
        '把「誰、做、甚麼」寫在三張卡上，一起排成句子。',
        'Write who, does and what on three cards, and order them together.',
      ],
      createQuestions: createSentenceOrderQuestions,
    },
    {
      title: ['閲讀理解', 'Read and answer'],
      illustration: 'book',
      homeTip: [
        '每讀完兩句就問一問：是誰？做了甚麼？',
        'After every two sentences, ask who it was and what they did.',
      ],
      createQuestions: createPassageQuestions,
    },
  ],
});

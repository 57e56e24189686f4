import { pickItem, sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  createWordChoice,
  createWordItem,
  defineSkill,
} from '../../questionParts';
import { getWord } from '../../vocabulary';
import { drawDistinctQuestions } from '../drawDistinctQuestions';
import {
  MEASURE_WORDS_BY_STAGE,
  PICTOGRAPHS_BY_STAGE,
  SILHOUETTE_WORD_IDS_BY_STAGE,
  TWO_CHARACTER_WORD_IDS_BY_STAGE,
} from './pairingWords';

// prettier-ignore
const SKILLS = {
  silhouettes: defineSkill({
    id: 'match-outlines',
    name: { zhHant: '憑外形認出物件', en: 'Recognising things by their outline' },
    homeTip: { zhHant: '用電筒把玩具的影子照在牆上，請孩子猜一猜。', en: 'Shine a torch behind a toy and let your child guess the shadow.' },
  }),
  measureWords: defineSkill({
    id: 'use-measure-words',
    name: { zhHant: '運用量詞', en: 'Using measure words' },
    homeTip: { zhHant: '收拾時一起説：一本書、一枝筆、一件外套。', en: 'Name things in Chinese as you tidy: 一本書, 一枝筆.' },
  }),
};

function createTextChoice(chinese, jyutping) {
  return {
    id: chinese,
    chinese,
    jyutping,
    label: { zhHant: chinese, en: chinese },
    audio: createCantoneseClip(chinese, { [chinese]: jyutping }),
  };
}

function createPictureTarget(wordId, morphFaces) {
  return { ...createWordChoice(wordId), morphFaces };
}

function createSilhouettePair(wordId) {
  const choice = createWordChoice(wordId);
  return {
    choice,
    target: {
      ...createPictureTarget(wordId, [{ illustration: choice.illustration }]),
      isSilhouette: true,
    },
    audio: choice.audio,
    learningItem: SKILLS.silhouettes,
  };
}

function createPictographPair([chinese, jyutping, wordId]) {
  const choice = createTextChoice(chinese, jyutping);
  return {
    choice,
    target: createPictureTarget(wordId, [
      { illustration: `pictograph_${wordId}` },
      { chinese },
    ]),
    audio: choice.audio,
    learningItem: { type: 'char', id: chinese },
  };
}

function createWordPair(wordId) {
  const { chinese, jyutping, chineseAudio } = getWord(wordId);
  return {
    choice: createTextChoice(chinese, jyutping),
    target: createPictureTarget(wordId, [{ chinese }]),
    audio: chineseAudio,
    learningItem: createWordItem(wordId),
  };
}

function createMeasureWordPair([measureWord, reading, nounIds], random) {
  const noun = getWord(pickItem(nounIds, random));
  const choice = createTextChoice(`一${measureWord}`, `jat1 ${reading}`);
  const phrase = createTextChoice(
    choice.chinese + noun.chinese,
    `${choice.jyutping} ${noun.jyutping}`,
  );
  return {
    choice,
    target: createPictureTarget(noun.id, [{ chinese: phrase.chinese }]),
    audio: phrase.audio,
    learningItem: SKILLS.measureWords,
  };
}

// prettier-ignore
const COURSES = {
  N: {
    entriesByStage: SILHOUETTE_WORD_IDS_BY_STAGE, createPair: createSilhouettePair, pairCount: 2, questionCount: 8,
    prompt: { zhHant: '把每樣東西連到它的影子。', en: 'Join each thing to its shadow.' },
    promptAudio: createCantoneseClip('邊個影係邊個㗎？畫條線連埋佢哋吖。', { 畫條: 'waak6 tiu4' }),
  },
  K1: {
    entriesByStage: PICTOGRAPHS_BY_STAGE, createPair: createPictographPair, pairCount: 3, questionCount: 8,
    prompt: { zhHant: '哪個字像哪幅圖？連一連。', en: 'Join each character to its picture.' },
    promptAudio: createCantoneseClip('邊個字似邊幅圖呀？畫條線連埋佢哋吖。', { 畫條: 'waak6 tiu4' }),
  },
  K2: {
    entriesByStage: TWO_CHARACTER_WORD_IDS_BY_STAGE, createPair: createWordPair, pairCount: 4, questionCount: 8,
    prompt: { zhHant: '把詞語連到它的圖畫。', en: 'Join each word to its picture.' },
    promptAudio: createCantoneseClip('撳吓啲詞語聽吓，再連去啱嘅圖畫度。'),
  },
  K3: {
    entriesByStage: MEASURE_WORDS_BY_STAGE, createPair: createMeasureWordPair, pairCount: 4, questionCount: 10,
    prompt: { zhHant: '該用哪個量詞？連一連。', en: 'Join each measure word to its picture.' },
    promptAudio: createCantoneseClip('每樣嘢應該用邊個量詞呢？撳吓聽吓，再連埋佢哋。'),
  },
};

/** The entries take turns to be the first pair, so that a stage asks about all of them. */
function createQuestions({ classLevel, stage, random }) {
  const {
    entriesByStage,
    createPair,
    pairCount,
    questionCount,
    prompt,
    promptAudio,
  } = COURSES[classLevel];
  const entries = entriesByStage[stage - 1];
  return drawDistinctQuestions(questionCount, (index, drawnKeys) => {
    const firstEntry = entries[index % entries.length];
    const otherEntries = entries.filter(entry => entry !== firstEntry);
    const pairs = [
      firstEntry,
      ...sampleItems(otherEntries, pairCount - 1, random),
    ].map(entry => createPair(entry, random));
    const key = pairs
      .map(({ target }) => target.id)
      .sort()
      .join('.');
    const shuffledPairs = shuffleItems(pairs, random);
    if (drawnKeys.includes(key)) {
      return null;
    }
    return {
      key,
      prompt,
      promptAudio,
      choices: pairs.map(({ choice }) => choice),
      scene: {
        targets: shuffledPairs.map(({ target }) => target),
        hasMagicProps: true,
      },
      answer: {
        rule: 'equals',
        value: Object.fromEntries(
          pairs.map(({ choice, target }) => [choice.id, target.id]),
        ),
      },
      successAudio: shuffledPairs.map(({ audio }) => audio),
      celebrationMs: 3000,
      learningItem: pairs[0].learningItem,
      partLearningItems: Object.fromEntries(
        pairs.map(({ choice, learningItem }) => [choice.id, learningItem]),
      ),
    };
  });
}

export const CONNECT_CHARACTERS_GAME = defineGame({
  id: 'connect-characters',
  subject: 'reading',
  title: { zhHant: '文字變變變', en: 'Picture Magic' },
  illustration: 'tile_connect_characters',
  backdrop: 'backdrop_magic_study',
  interaction: 'connectPairs',
  createQuestions,
});

import omit from 'lodash/omit';
import { pickItem, sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordChoice, defineSkill } from '../../questionParts';
import { getWord } from '../../vocabulary';
import { drawDistinctQuestions } from '../drawDistinctQuestions';
import {
  HABITAT_BINS,
  KIND_BINS,
  MATERIAL_BINS,
  SIZE_AND_KIND_BINS,
  SIZE_BINS,
} from './classifyObjectsBins';

const QUESTIONS_PER_STAGE = 10;

// prettier-ignore
const SKILLS = {
  size: defineSkill({
    id: 'sort-by-size',
    name: { zhHant: '分辨大小', en: 'Telling big from small' },
    homeTip: { zhHant: '一起把大人和孩子的襪子分成兩堆。', en: 'Sort grown-up and child socks into two piles together.' },
  }),
  kind: defineSkill({
    id: 'sort-by-kind',
    name: { zhHant: '按種類分類', en: 'Sorting things by kind' },
    homeTip: { zhHant: '購物回家後，請孩子把食物和用品分開放好。', en: 'After shopping, let your child separate the food from everything else.' },
  }),
  material: defineSkill({
    id: 'sort-by-material',
    name: { zhHant: '分辨紙、金屬和塑膠', en: 'Telling paper, metal and plastic apart' },
    homeTip: { zhHant: '回收前讓孩子摸一摸、敲一敲，再決定放進哪個箱。', en: 'Before recycling, let your child feel and tap each thing, then choose its bin.' },
  }),
  twoAttributes: defineSkill({
    id: 'sort-by-two-attributes',
    name: { zhHant: '同時按兩個特徵分類', en: 'Sorting by two features at once' },
    homeTip: { zhHant: '玩「找一件又大又軟的東西」，輪流出題。', en: 'Take turns at “Find something big and soft”.' },
  }),
};

// prettier-ignore
const SIZE_WORD_IDS_BY_STAGE = [
  ['ball', 'teddy_bear', 'apple', 'toy_car', 'rubber_duck', 'cup', 'drum', 'book'],
  ['robot', 'orange', 'doll', 'sun_hat', 'bowl', 'balloon', 'shoes', 'cake'],
  ['spinning_top', 'strawberry', 'kite', 'socks', 'schoolbag', 'biscuit', 'pear', 'rocking_horse'],
];

/** Builds the question in which each of `entries`, `{ wordId, bin }`, goes into its bin. */
function createSortingQuestion({ entries, bins, ...fields }) {
  const choices = entries.map(({ wordId, bin }) => ({
    ...createWordChoice(wordId),
    id: `${wordId}-${bin.id}`,
    scale: bin.scale,
  }));
  const binIdsByChoice = choices.map(({ id }, index) => [
    id,
    entries[index].bin.id,
  ]);
  return {
    key: choices
      .map(({ id }) => id)
      .sort()
      .join('.'),
    scene: { bins: bins.map(bin => omit(bin, 'wordIds')) },
    choices,
    answer: { rule: 'equals', value: Object.fromEntries(binIdsByChoice) },
    ...fields,
  };
}

/** Stage 1 sorts one pair. Stage 2 adds another object, and stage 3 another pair. */
function createSizeQuestions({ stage, random }) {
  const wordIds = SIZE_WORD_IDS_BY_STAGE[stage - 1];
  return wordIds.map((wordId, index) => {
    const otherWordId = wordIds[(index + 3) % wordIds.length];
    const otherBins = sampleItems(SIZE_BINS, stage - 1, random);
    const { spoken, spokenJyutping } = getWord(wordId);
    return createSortingQuestion({
      entries: [
        ...SIZE_BINS.map(bin => ({ wordId, bin })),
        ...otherBins.map(bin => ({ wordId: otherWordId, bin })),
      ],
      bins: shuffleItems(SIZE_BINS, random),
      prompt: {
        zhHant: '大的放進大籃，小的放進小籃。',
        en: 'Big in the big basket, small in the small one.',
      },
      promptAudio:
        stage === 1
          ? createCantoneseClip(`大${spoken}放入大籃，細${spoken}放入細籃。`, {
              [spoken]: spokenJyutping,
            })
          : createCantoneseClip('大嘅放入大籃，細嘅放入細籃。'),
      learningItem: SKILLS.size,
    });
  });
}

/** Draws distinct questions of `objectCount` objects, at most two to a bin. */
function drawQuestions({ pickBins, objectCount, random, ...fields }) {
  return drawDistinctQuestions(QUESTIONS_PER_STAGE, () => {
    const bins = pickBins();
    const candidates = bins.flatMap(bin =>
      sampleItems(bin.wordIds, 2, random).map(wordId => ({ wordId, bin })),
    );
    const entries = sampleItems(candidates, objectCount, random);
    return createSortingQuestion({ entries, bins, ...fields });
  });
}

function createKindQuestions({ stage, random }) {
  return drawQuestions({
    pickBins: () => KIND_BINS,
    objectCount: stage + 1,
    random,
    prompt: {
      zhHant: '把食物、玩具和衣物分開放好。',
      en: 'Put away the food, toys and clothes.',
    },
    promptAudio: createCantoneseClip('食物、玩具同衫褲，應該放喺邊度呀？'),
    learningItem: SKILLS.kind,
  });
}

function createMaterialQuestions({ stage, random }) {
  return drawQuestions({
    pickBins: () => MATERIAL_BINS,
    objectCount: stage + 1,
    random,
    backdrop: 'backdrop_recycling',
    prompt: {
      zhHant: '把廢紙、金屬和塑膠分類回收。',
      en: 'Recycle the paper, metal and plastic.',
    },
    promptAudio: createCantoneseClip(
      '藍廢紙，黃金屬，啡塑膠。幫手分類回收吖。',
    ),
    learningItem: SKILLS.material,
  });
}

function createTwoAttributeQuestions({ stage, random }) {
  const common = { random, learningItem: SKILLS.twoAttributes };
  if (stage === 1) {
    return drawQuestions({
      ...common,
      pickBins: () => SIZE_AND_KIND_BINS,
      objectCount: 4,
      prompt: {
        zhHant: '是水果還是玩具？是大還是小？',
        en: 'Fruit or toy? Big or small?',
      },
      promptAudio: createCantoneseClip(
        '睇吓係生果定玩具，係大定細，再放入啱嘅箱。',
      ),
    });
  }
  const { sky, water, land } = HABITAT_BINS;
  return drawQuestions({
    ...common,
    pickBins: () =>
      stage === 2
        ? [...sky, ...water]
        : [...land, ...pickItem([sky, water], random)],
    objectCount: stage + 1,
    prompt: {
      zhHant: '是動物還是交通工具？在哪裏活動？',
      en: 'Animal or vehicle? Where does it go?',
    },
    promptAudio: createCantoneseClip(
      '係動物定交通工具？喺天上、水度，定係陸地呢？撳吓個箱聽吓。',
    ),
  });
}

const QUESTION_CREATORS = {
  N: createSizeQuestions,
  K1: createKindQuestions,
  K2: createMaterialQuestions,
  K3: createTwoAttributeQuestions,
};

export const CLASSIFY_OBJECTS_GAME = defineGame({
  id: 'classify-objects',
  subject: 'logic',
  title: { zhHant: '收拾好幫手', en: 'Tidy Up' },
  illustration: 'tile_classify_objects',
  backdrop: 'backdrop_bedroom',
  interaction: 'classifyObjects',
  createQuestions: options => QUESTION_CREATORS[options.classLevel](options),
});

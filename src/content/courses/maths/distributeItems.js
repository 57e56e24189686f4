import range from 'lodash/range';
import { sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  createWordChoice,
  defineSkill,
  formatQuantity,
} from '../../questionParts';
import { getWord } from '../../vocabulary';

// prettier-ignore
const GUEST_IDS = ['grandmother', 'grandfather', 'mother', 'father', 'elder_sister', 'younger_brother'];
// prettier-ignore
const TREAT_IDS = ['mooncake', 'star_fruit', 'pear', 'egg_tart', 'orange', 'peach', 'sesame_ball', 'apple'];
const TIN_CAPACITY = 10;

// prettier-ignore
const SKILLS = {
  oneEach: defineSkill({
    id: 'give-one-each',
    name: { zhHant: '每人分一個', en: 'Giving one to each person' },
    homeTip: { zhHant: '開飯前請孩子幫忙，給每人派一隻碗。', en: 'Before dinner, let your child give everyone one bowl.' },
  }),
  matchDots: defineSkill({
    id: 'match-dot-cards',
    name: { zhHant: '按點數取物', en: 'Matching things to dots' },
    homeTip: { zhHant: '輪流擲骰子，擲到幾點就拿幾塊積木。', en: 'Take turns to roll a dice and take one block for each dot.' },
  }),
  shareEqually: defineSkill({
    id: 'share-equally',
    name: { zhHant: '平均分', en: 'Sharing equally' },
    homeTip: { zhHant: '請孩子「你一個，我一個」地分水果，再數數是否一樣多。', en: 'Share fruit “one for you, one for me”, then count to check that it is fair.' },
  }),
  numberBonds: defineSkill({
    id: 'split-numbers-to-ten',
    name: { zhHant: '十以內的分與合', en: 'Number bonds to 10' },
    homeTip: { zhHant: '拿十塊積木，用手蓋住幾塊，請孩子猜藏了多少。', en: 'Take ten blocks, cover some with your hand and ask how many are hiding.' },
  }),
};

/*
 * Each task builder returns `solutions`, every accepted list of counts by
 * plate, and `treatCount`, the number of treats in the tin. `guestCards` holds
 * each guest's `dotCount` or `boxedCount`, where the task shows one, and
 * `shownTotal` is the number that the guests' treats must add up to.
 */

function createOneEachTask([guestCount, treatCount], treat) {
  return {
    solutions: [Array(guestCount).fill(1)],
    treatCount,
    caption: [
      `請給每人分一個${treat.chinese}。`,
      `Give everyone one ${treat.english}.`,
    ],
    speech: `每人分一個${treat.spoken}，分好就撳綠色掣啦。`,
    successSpeech: '每人都有一個！',
    learningItem: SKILLS.oneEach,
  };
}

function createDotCardTask(dotCounts, treat) {
  return {
    solutions: [dotCounts],
    treatCount: TIN_CAPACITY,
    guestCards: dotCounts.map(dotCount => ({ dotCount })),
    caption: [
      `看看點數卡，分${treat.chinese}。`,
      `Give one ${treat.english} for each dot.`,
    ],
    speech: `有幾多粒點，就分幾多個${treat.spoken}俾佢。`,
    successSpeech: '啱啱好，多謝你！',
    learningItem: SKILLS.matchDots,
  };
}

function createEqualShareTask([guestCount, treatCount], treat) {
  const share = Math.floor(treatCount / guestCount);
  const hasRemainder = treatCount % guestCount > 0;
  return {
    solutions: [Array(guestCount).fill(share)],
    treatCount,
    caption: hasRemainder
      ? ['每人一樣多，不夠分的留下。', 'Share out as many as you can, equally.']
      : [`分完${treat.chinese}，每人要一樣多。`, 'Share them all out equally.'],
    speech: hasRemainder
      ? '每人要一樣多。唔夠分嘅，就留返喺月餅盒度。'
      : `分晒啲${treat.spoken}，每人要一樣多。`,
    successSpeech: `每人有${formatQuantity(share)}個！`,
    learningItem: SKILLS.shareEqually,
  };
}

function createFreeSplitTask([total]) {
  const quantity = formatQuantity(total);
  return {
    solutions: range(1, total).map(count => [count, total - count]),
    shownTotal: total,
    treatCount: TIN_CAPACITY,
    caption: [
      `分給兩個人，一共要${quantity}個。`,
      `Give some to each, to make ${total} altogether.`,
    ],
    speech: `兩個人都要有，加埋要${quantity}個。你想點分都得。`,
    successSpeech: `加埋係${quantity}個！`,
    learningItem: SKILLS.numberBonds,
  };
}

function createMissingPartTask([total, boxedCount]) {
  const [quantity, boxed, missing] = [
    total,
    boxedCount,
    total - boxedCount,
  ].map(formatQuantity);
  return {
    solutions: [[0, total - boxedCount]],
    treatCount: TIN_CAPACITY,
    guestCards: [{ boxedCount }, {}],
    shownTotal: total,
    caption: [
      `盒裏有${boxed}個，請湊成${quantity}個。`,
      `${boxedCount} in the gift box. Make ${total} altogether.`,
    ],
    speech: `禮盒入面有${boxed}個。隻碟要放幾多個，加埋先至係${quantity}個呢？`,
    successSpeech: `${boxed}個加${missing}個，係${quantity}個！`,
    learningItem: SKILLS.numberBonds,
  };
}

function createDifferenceTask([total, difference]) {
  const smaller = (total - difference) / 2;
  const larger = smaller + difference;
  const [quantity, extra] = [total, difference].map(formatQuantity);
  return {
    solutions: [
      [smaller, larger],
      [larger, smaller],
    ],
    treatCount: total,
    caption: [
      `分完${quantity}個，一人要多${extra}個。`,
      `Share all ${total}. One person gets ${difference} more.`,
    ],
    speech: `分晒${quantity}個，一個人要比另一個人多${extra}個。`,
    successSpeech: `${formatQuantity(larger)}個加${formatQuantity(smaller)}個，係${quantity}個！`,
    learningItem: SKILLS.numberBonds,
  };
}

// prettier-ignore
const STAGES_BY_CLASS = {
  N: [
    [createOneEachTask, Array(8).fill([2, 2])],
    [createOneEachTask, Array(8).fill([3, 3])],
    [createOneEachTask, [[2, 3], [3, 4], [2, 4], [3, 5], [4, 5], [2, 3], [3, 4], [4, 4]]],
  ],
  K1: [
    [createDotCardTask, [[1, 2], [2, 1], [3, 1], [1, 3], [2, 3], [3, 2], [2, 2], [3, 3]]],
    [createDotCardTask, [[4, 1], [2, 4], [5, 2], [3, 5], [4, 3], [1, 5], [5, 4], [4, 4]]],
    [createDotCardTask, [[1, 2, 3], [4, 1, 2], [2, 5, 1], [3, 2, 4], [1, 4, 3], [5, 1, 3], [2, 3, 2], [3, 1, 5]]],
  ],
  K2: [
    [createEqualShareTask, [[2, 10], [2, 4], [2, 6], [2, 8], [2, 10], [2, 6], [2, 8], [2, 4]]],
    [createEqualShareTask, [[5, 10], [3, 6], [3, 9], [4, 8], [5, 10], [3, 9], [4, 8], [3, 6]]],
    [createEqualShareTask, [[3, 10], [2, 5], [2, 7], [2, 9], [3, 7], [3, 8], [4, 9], [4, 10]]],
  ],
  K3: [
    [createFreeSplitTask, [[5], [6], [7], [8], [9], [10], [6], [7], [8], [9]]],
    [createMissingPartTask, [[10, 2], [10, 3], [10, 4], [10, 5], [10, 6], [10, 7], [10, 8], [10, 9], [8, 5], [9, 4]]],
    [createDifferenceTask, [[10, 2], [5, 1], [6, 2], [7, 1], [7, 3], [8, 2], [9, 1], [9, 3], [8, 4], [10, 4]]],
  ],
};

function createQuestions({ classLevel, stage, random }) {
  const [createTask, parameterLists] = STAGES_BY_CLASS[classLevel][stage - 1];
  return parameterLists.map((parameters, index) => {
    // Where the numbers repeat, the treat varies; otherwise it is a mooncake.
    const isFirstUse =
      parameterLists.map(String).indexOf(String(parameters)) === index;
    const treat = getWord(
      TREAT_IDS[isFirstUse ? 0 : 1 + (index % (TREAT_IDS.length - 1))],
    );
    const task = createTask(parameters, treat);
    const guestIds = sampleItems(GUEST_IDS, task.solutions[0].length, random);
    const readings = task.speech.includes(treat.spoken)
      ? { [treat.spoken]: treat.spokenJyutping }
      : undefined;
    return {
      key: [treat.id, ...parameters].join('-'),
      prompt: { zhHant: task.caption[0], en: task.caption[1] },
      promptAudio: createCantoneseClip(task.speech, readings),
      successAudio: createCantoneseClip(task.successSpeech),
      scene: {
        treat: createWordChoice(treat.id),
        treatCount: task.treatCount,
        shownTotal: task.shownTotal,
        guests: guestIds.map((id, guestIndex) => ({
          ...createWordChoice(id),
          illustration: `guest_${id}`,
          happyIllustration: `guest_${id}_happy`,
          ...task.guestCards?.[guestIndex],
        })),
      },
      answer: { rule: 'oneOf', value: task.solutions },
      learningItem: task.learningItem,
    };
  });
}

export const DISTRIBUTE_ITEMS_GAME = defineGame({
  id: 'distribute-items',
  subject: 'maths',
  title: { zhHant: '分月餅', en: 'Mooncake Party' },
  illustration: 'tile_distribute_items',
  backdrop: 'backdrop_moon_terrace',
  interaction: 'distributeItems',
  createQuestions,
});

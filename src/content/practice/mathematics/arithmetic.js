import range from 'lodash/range';
import { createCantoneseClip } from '../../clips';
import { formatQuantity } from '../../questionParts';
import {
  createCardQuestion,
  definePrompt,
  getCyclicItem,
} from '../cardQuestions';
import {
  GAP,
  drawCell,
  drawCopies,
  drawImage,
  drawLatin,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';
import { COUNTER_IDS, drawCountingFrame } from './counting';
import { createNumberAnswer, getNumberClip } from './numberChoices';

const OPERATOR_CLIPS = {
  '+': createCantoneseClip('加'),
  '−': createCantoneseClip('減'),
  '=': createCantoneseClip('等於'),
};

/** Returns the clips that read out `terms`, which are numbers and operators. */
function getEquationClips(terms) {
  return terms.map(term => OPERATOR_CLIPS[term] ?? getNumberClip(term));
}

function placeEquation(terms) {
  const drawings = [...terms, '='].map(drawLatin);
  return placeGrid([...drawings, GAP], [10, 156, 268, 56], {
    gap: 0,
    maximumWidth: 52,
  });
}

function createFillQuestion({ total, shownCount, illustration, random }) {
  const quantity = formatQuantity(total);
  return createCardQuestion({
    ...definePrompt(
      `要湊夠${quantity}個，還差多少個？`,
      `How many more make ${total}?`,
      `要湊夠${quantity}個，仲差幾多個呀？`,
      { 差: 'caa1' },
    ),
    ...createNumberAnswer(total - shownCount, 5, random),
    key: `fill-${total}-${shownCount}`,
    stimulus: drawStimulus([
      placePart(drawLatin(total), [104, 14, 80]),
      placePart(
        drawCountingFrame(illustration, shownCount, total),
        [12, 104, 264, 84],
      ),
    ]),
  });
}

function createHiddenQuestion({ total, shownCount, illustration, random }) {
  const quantity = formatQuantity(total);
  return createCardQuestion({
    ...definePrompt(
      `一共有${quantity}個，盒裏藏着多少個？`,
      `There are ${total} altogether. How many are in the box?`,
      `一共有${quantity}個，個盒入面收埋咗幾多個呀？`,
      { 盒: 'hap2' },
    ),
    ...createNumberAnswer(total - shownCount, 5, random),
    key: `hidden-${total}-${shownCount}`,
    stimulus: drawStimulus([
      placePart(drawCell(drawLatin(total), 'yellow'), [110, 10, 68]),
      placePart(
        drawCell(drawCopies(illustration, shownCount, { capacity: 4 }), 'blue'),
        [16, 88, 122],
      ),
      placePart(drawCell(drawImage('gift'), 'blue'), [150, 88, 122]),
    ]),
  });
}

export function createBondQuestions(random) {
  const bonds = range(2, 6).flatMap(total =>
    range(1, total).map(shownCount => ({ total, shownCount })),
  );
  return bonds.flatMap((bond, index) =>
    [createFillQuestion, createHiddenQuestion].map(
      (createQuestion, offset) => ({
        ...createQuestion({
          ...bond,
          illustration: getCyclicItem(COUNTER_IDS, index + 3 * offset),
          random,
        }),
        successAudio: getEquationClips([
          bond.shownCount,
          '+',
          bond.total - bond.shownCount,
          '=',
          bond.total,
        ]),
      }),
    ),
  );
}

// prettier-ignore
const ADDENDS = [
  [1, 1], [2, 1], [1, 3], [2, 2], [3, 2], [4, 1], [3, 3], [2, 4], [5, 1], [4, 3],
  [2, 5], [6, 1], [4, 4], [5, 3], [2, 6], [5, 4], [3, 6], [7, 2], [5, 5], [6, 4], [3, 7], [8, 2],
];

export function createAdditionQuestions(random) {
  return ADDENDS.map(([left, right], index) => {
    const capacity = Math.max(4, left, right);
    const [leftCell, rightCell] = [left, right].map(count =>
      drawCell(
        drawCopies(getCyclicItem(COUNTER_IDS, index), count, { capacity }),
        'blue',
      ),
    );
    return createCardQuestion({
      ...definePrompt(
        '兩邊合起來，一共有多少？',
        'How many altogether?',
        '兩邊加埋，一共有幾多呀？',
      ),
      ...createNumberAnswer(left + right, 10, random),
      key: `${left}-plus-${right}`,
      stimulus: drawStimulus([
        placePart(leftCell, [12, 16, 126]),
        placePart(rightCell, [150, 16, 126]),
        placeEquation([left, '+', right]),
      ]),
      successAudio: getEquationClips([left, '+', right, '=', left + right]),
    });
  });
}

// prettier-ignore
const SUBTRACTIONS = [
  [2, 1], [3, 1], [3, 2], [4, 1], [4, 2], [5, 1], [5, 3], [6, 1], [6, 3], [6, 4],
  [7, 1], [7, 3], [7, 6], [8, 1], [8, 3], [8, 4], [9, 1], [9, 3], [9, 7], [10, 1], [10, 3], [10, 5],
];

export function createSubtractionQuestions(random) {
  return SUBTRACTIONS.map(([total, removedCount], index) => {
    const remainder = total - removedCount;
    const images = range(total).map(position =>
      drawImage(getCyclicItem(COUNTER_IDS, index), {
        isCrossedOut: position >= remainder,
      }),
    );
    return createCardQuestion({
      ...definePrompt(
        '劃掉的拿走了，還剩多少？',
        'The crossed-out ones are gone. How many are left?',
        '劃咗嘅已經攞走咗，仲剩低幾多呀？',
      ),
      ...createNumberAnswer(remainder, 10, random),
      key: `${total}-minus-${removedCount}`,
      stimulus: drawStimulus([
        placeGrid(images, [10, 16, 268, 130], {
          columnCount: Math.min(total, 5),
          maximumWidth: total > 4 ? 50 : 64,
        }),
        placeEquation([total, '−', removedCount]),
      ]),
      successAudio: getEquationClips([
        total,
        '−',
        removedCount,
        '=',
        remainder,
      ]),
    });
  });
}

// `steps` are `[start, first change, second change]`; a negative change takes away.
// prettier-ignore
const STORIES = [
  {
    illustration: 'bird',
    prompt: definePrompt('小鳥飛來又飛走，最後有多少隻？', 'Some birds come, then some fly off. How many now?', '樹上有幾隻雀仔，跟住飛嚟咗啲，之後又飛走咗啲。最後有幾多隻呀？'),
    steps: [[2, 2, -1], [3, 2, -4], [4, 3, -2], [5, 2, -3], [4, 4, -2]],
  },
  {
    illustration: 'egg_tart',
    prompt: definePrompt('吃了一些蛋撻又再買，最後有多少個？', 'We eat some tarts, then buy more. How many now?', '本來有幾個蛋撻，食咗啲，之後又買多啲。最後有幾多個呀？'),
    steps: [[3, -1, 2], [4, -3, 1], [5, -2, 3], [6, -4, 1], [6, -2, 4]],
  },
  {
    illustration: 'fish',
    prompt: definePrompt('小魚游來了兩次，最後有多少條？', 'More fish swim over, twice. How many now?', '池入面有幾條魚，跟住游嚟咗啲，之後再游嚟多啲。最後有幾多條呀？'),
    steps: [[1, 2, 1], [2, 1, 3], [3, 2, 2], [4, 3, 2], [5, 2, 3]],
  },
  {
    illustration: 'balloon',
    prompt: definePrompt('氣球飛走了兩次，最後有多少個？', 'Balloons float away, twice. How many now?', '小恐龍有幾個氣球，飛走咗啲，之後再飛走多啲。最後剩低幾多個呀？'),
    steps: [[4, -1, -2], [5, -2, -1], [6, -1, -2], [7, -3, -2], [8, -2, -1]],
  },
];

function createStoryQuestion({ illustration, prompt, counts, random }) {
  const [start, ...changes] = counts;
  const terms = [
    start,
    ...changes.flatMap(change => [change > 0 ? '+' : '−', Math.abs(change)]),
  ];
  const result = start + changes[0] + changes[1];
  const capacity = Math.max(4, ...counts.map(Math.abs));
  const panels = counts.map(count =>
    drawCell(
      drawCopies(illustration, Math.abs(count), {
        capacity,
        isCrossedOut: count < 0,
      }),
      count < 0 ? 'plain' : 'blue',
    ),
  );
  return createCardQuestion({
    ...prompt,
    ...createNumberAnswer(result, 10, random),
    key: `${illustration}-${counts.map(Math.abs).join('-')}`,
    stimulus: drawStimulus([
      placeGrid(panels, [6, 24, 276, 110]),
      placeEquation(terms),
    ]),
    successAudio: getEquationClips([...terms, '=', result]),
  });
}

export function createStoryQuestions(random) {
  return STORIES.flatMap(({ steps, ...story }) =>
    steps.map(counts => createStoryQuestion({ ...story, counts, random })),
  );
}

import range from 'lodash/range';
import { createNumberChoice } from '../../questionParts';
import {
  createCardQuestion,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import {
  GAP,
  drawCell,
  drawCopies,
  drawGroup,
  drawImage,
  drawLatin,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';
import {
  createNumberAnswer,
  createNumeralAnswer,
  getNumberClip,
} from './numberChoices';

// Each picture shows exactly one thing, so that it counts as one.
export const COUNTER_IDS = splitIds(
  'apple ball strawberry egg_tart star_shape orange rubber_duck biscuit fish balloon chick',
);

// prettier-ignore
const PROMPTS = {
  tray: definePrompt('逐個數，一共有多少？', 'Tap and count. How many are there?', '逐個撳吓，數吓一共有幾多呀？'),
  numeral: definePrompt('有多少個？找出那個數字。', 'How many? Find the numeral.', '數吓有幾多個，再揀啱嘅數字。'),
  group: definePrompt('哪一幅圖有這麼多個？', 'Which picture has this many?', '睇吓呢個數字。邊幅圖有咁多個呀？'),
  more: definePrompt('哪一邊比較多？', 'Which has more?', '邊一邊多啲呀？'),
  fewer: definePrompt('哪一邊比較少？', 'Which has fewer?', '邊一邊少啲呀？'),
  most: definePrompt('哪一組最多？', 'Which has the most?', '邊一組最多呀？'),
  fewest: definePrompt('哪一組最少？', 'Which has the fewest?', '邊一組最少呀？'),
  teens: definePrompt('一盒有十個，一共有多少個？', 'A full box holds ten. How many altogether?', '裝滿一盒係十個。一共有幾多個呀？'),
  sequence: definePrompt('少了哪一個數字？', 'Which number is missing?', '跟住次序數吓，唔見咗邊個數字呀？'),
  twos: definePrompt('兩個一數，一共有多少個？', 'Count in twos. How many altogether?', '兩個兩個噉數，一共有幾多個呀？'),
  tens: definePrompt('十個一數，一共有多少粒珠？', 'Count in tens. How many beads?', '每串有十粒珠。十個十個噉數，一共有幾多粒呀？'),
};

/** Builds a tap-to-count question for each of `wordIds` with each of `totals`. */
export function createTrayQuestions({ wordIds, totals, random }) {
  return wordIds.flatMap(wordId =>
    totals.map(total => ({
      ...createCardQuestion({
        ...PROMPTS.tray,
        ...createNumberAnswer(total, Math.max(...totals), random),
        key: `${wordId}-${total}`,
      }),
      interaction: 'countObjects',
      backdrop: 'backdrop_teahouse',
      scene: {
        mode: 'count',
        steamerCount: 0,
        targetWordId: wordId,
        pieceWordIds: Array(total).fill(wordId),
      },
    })),
  );
}

function createGroupChoice(illustration, count, capacity) {
  const { id, label, audio } = createNumberChoice(count);
  return {
    id,
    label,
    audio,
    drawing: drawCopies(illustration, count, { capacity }),
  };
}

export function createNumeralQuestions(random) {
  return range(1, 11).flatMap(value => {
    const numerals = createNumeralAnswer({ value, maximum: 10, random });
    const copies = Array(value).fill(
      drawImage(getCyclicItem(COUNTER_IDS, value)),
    );
    const groupIllustration = getCyclicItem(COUNTER_IDS, value + 5);
    return [
      createCardQuestion({
        ...PROMPTS.numeral,
        ...numerals,
        key: `numeral-${value}`,
        stimulus: drawStimulus(
          placeGrid(copies, [8, 8, 272, 208], {
            columnCount: Math.min(value, 5),
            maximumWidth: 80,
          }),
        ),
      }),
      createCardQuestion({
        ...PROMPTS.group,
        key: `group-${value}`,
        stimulus: drawStimulus(
          [placePart(drawLatin(value), [84, 0, 120, 100])],
          100,
        ),
        answerId: value,
        choices: numerals.choices.map(({ id }) =>
          createGroupChoice(groupIllustration, id, value < 3 ? 4 : 9),
        ),
      }),
    ];
  });
}

// The first count of each set is the answer.
// prettier-ignore
const COMPARISONS = {
  more: [[3, 1], [5, 2], [4, 3], [7, 4], [6, 5]],
  fewer: [[1, 4], [2, 5], [3, 4], [4, 8], [5, 7]],
  most: [[5, 1, 3], [6, 2, 4], [7, 5, 3], [8, 4, 6], [9, 7, 5]],
  fewest: [[1, 3, 5], [2, 6, 4], [3, 5, 8], [4, 6, 7], [5, 7, 9]],
};

export function createComparisonQuestions() {
  return Object.entries(COMPARISONS).flatMap(([kind, countSets]) =>
    countSets.map(counts => {
      const illustration = getCyclicItem(
        COUNTER_IDS,
        counts[0] + 2 * counts[1],
      );
      return createCardQuestion({
        ...PROMPTS[kind],
        key: `${kind}-${counts.join('-')}`,
        choices: counts.map(count =>
          createGroupChoice(illustration, count, Math.max(...counts)),
        ),
      });
    }),
  );
}

/** Draws `cellCount` cells in rows of five, the first `filledCount` holding `illustration`. */
export function drawCountingFrame(illustration, filledCount, cellCount = 10) {
  const columnCount = Math.min(cellCount, 5);
  const [width, height] = [columnCount * 52, Math.ceil(cellCount / 5) * 52];
  const cells = range(cellCount).map(index =>
    drawCell(index < filledCount ? drawImage(illustration) : null, 'blue'),
  );
  return drawGroup(
    placeGrid(cells, [0, 0, width, height], { columnCount, gap: 3 }),
    width,
    height,
  );
}

/** Builds a question on four numbers from `start`, `step` apart, with one hidden. */
function createSequenceQuestion({ start, step, gapIndex, random }) {
  const values = range(4).map(index => start + index * step);
  const cells = values.map((value, index) =>
    index === gapIndex ? GAP : drawCell(drawLatin(value), 'green'),
  );
  const [maximum, choiceStep] = step === 10 ? [100, 10] : [20, 1];
  return createCardQuestion({
    ...PROMPTS.sequence,
    ...createNumeralAnswer({
      value: values[gapIndex],
      maximum,
      step: choiceStep,
      random,
    }),
    key: `sequence-${start}-${step}-${gapIndex}`,
    stimulus: drawStimulus([
      placePart(drawImage('train'), [4, 24, 100]),
      placePart(drawImage('scenery_tree'), [214, 28, 60, 80]),
      placePart(drawImage('cloud'), [124, 12, 64]),
      placeGrid(cells, [10, 126, 268, 64]),
    ]),
    successAudio: values.map(getNumberClip),
  });
}

export function createTeenQuestions(random) {
  return range(11, 21).flatMap((value, index) => {
    const illustration = getCyclicItem(COUNTER_IDS, index);
    const frames = [10, value - 10].map(count =>
      drawCountingFrame(illustration, count),
    );
    const gapIndex = Math.max(index % 4, value - 17);
    return [
      createCardQuestion({
        ...PROMPTS.teens,
        ...createNumeralAnswer({ value, maximum: 20, random }),
        key: `frames-${value}`,
        stimulus: drawStimulus(
          placeGrid(frames, [12, 10, 264, 204], { columnCount: 1, gap: 14 }),
        ),
      }),
      createSequenceQuestion({
        start: value - gapIndex,
        step: 1,
        gapIndex,
        random,
      }),
    ];
  });
}

function createBundleQuestion({ step, bundleCount, random }) {
  const value = step * bundleCount;
  const pair = drawCopies(getCyclicItem(COUNTER_IDS, bundleCount), 2);
  const bundles = Array(bundleCount).fill(
    step === 2 ? drawCell(pair, 'pink') : drawImage('bead_string'),
  );
  const columnCount =
    step === 2 ? Math.min(bundleCount, bundleCount > 6 ? 4 : 3) : 1;
  return createCardQuestion({
    ...(step === 2 ? PROMPTS.twos : PROMPTS.tens),
    ...createNumeralAnswer({ value, maximum: step * 10, step, random }),
    key: `bundles-${value}-${step}`,
    stimulus: drawStimulus(
      placeGrid(bundles, [12, 12, 264, 200], {
        columnCount,
        gap: 6,
        maximumHeight: step === 2 ? 84 : 40,
      }),
    ),
    successAudio: range(step, value + 1, step).map(getNumberClip),
  });
}

export function createSkipCountingQuestions(random) {
  return range(5).flatMap(index => [
    createBundleQuestion({
      step: 2,
      bundleCount: [3, 4, 5, 6, 8][index],
      random,
    }),
    createBundleQuestion({ step: 10, bundleCount: index + 2, random }),
    ...[2, 10].map(step =>
      createSequenceQuestion({
        start: step * [1, 2, 4, 5, 7][index],
        step,
        gapIndex: [3, 2, 3, 1, 3][index],
        random,
      }),
    ),
  ]);
}

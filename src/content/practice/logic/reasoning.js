import range from 'lodash/range';
import { sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { createWordChoice } from '../../questionParts';
import { getWord } from '../../vocabulary';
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
  drawPanel,
  drawScaled,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';

// prettier-ignore
const THEMES = [
  'apple banana grapes pear', 'cat frog pig penguin', 'circle triangle square star_shape',
  'ball drum robot rubber_duck', 'sun moon cloud rainbow', 'flower leaf mushroom butterfly', 'egg_tart ice_cream cake sweet',
].map(splitIds);

/** Builds 21 questions that cycle through the repeating `units`, such as 'AAB'. */
export function createPatternQuestions({ units, length, random }) {
  return range(21).map(index => {
    const unit = getCyclicItem(units, index);
    const theme = getCyclicItem(THEMES, index);
    const wordIds = range(3).map(offset =>
      getCyclicItem(theme, offset + Math.floor(index / THEMES.length)),
    );
    const sequence = range(length - (index % 2)).map(
      position => wordIds['ABC'.indexOf(getCyclicItem(unit, position))],
    );
    const drawings = [...sequence.slice(0, -1).map(id => drawImage(id)), GAP];
    return createCardQuestion({
      ...definePrompt(
        '跟着規律，下一個是甚麼？',
        'Follow the pattern. What comes next?',
        '睇吓個規律，下一個係咩呀？',
      ),
      key: `${unit}-${wordIds.join('-')}`,
      stimulus: drawStimulus(
        placeGrid(drawings, [6, 0, 276, 120], {
          gap: 1,
          maximumWidth: 276 / drawings.length,
        }),
        120,
      ),
      answerId: sequence.at(-1),
      choices: shuffleItems(wordIds, random).map(createWordChoice),
      successAudio: sequence
        .slice(-unit.length)
        .map(id => getWord(id).spokenAudio),
    });
  });
}

// Each rule draws the left and the right cell of a matrix row.
const MATRIX_RULES = {
  size: [id => drawScaled(id, 1), id => drawScaled(id, 0.5)],
  count: [
    id => drawCopies(id, 1, { capacity: 4 }),
    id => drawCopies(id, 3, { capacity: 4 }),
  ],
  shadow: [drawImage, id => drawImage(id, { isSilhouette: true })],
  flip: [drawImage, id => drawImage(id, { isUpsideDown: true })],
};
const MATRIX_IDS = splitIds(
  'rabbit pear umbrella chick rocket ice_cream tree robot giraffe carrot cup',
);

export function createMatrixQuestions() {
  return range(20).map(index => {
    const [ruleName, rule] = getCyclicItem(Object.entries(MATRIX_RULES), index);
    const [drawLeft, drawRight] = index % 8 < 4 ? rule : [...rule].reverse();
    const [topId, bottomId] = [index, index + 4].map(offset =>
      getCyclicItem(MATRIX_IDS, offset),
    );
    const cells = [
      drawLeft(topId),
      drawRight(topId),
      drawLeft(bottomId),
      GAP,
    ].map(drawing => drawCell(drawing, 'blue'));
    const createChoice = (id, wordId, draw) => {
      const { label, audio } = createWordChoice(wordId);
      return { id, label, audio, drawing: draw(wordId) };
    };
    return createCardQuestion({
      ...definePrompt(
        '看看上一行怎樣變，空格是甚麼？',
        'See how the top row changes. What fills the gap?',
        '睇吓上面嗰行點樣變。下面個空格應該係咩呀？',
        { 行: 'hong4' },
      ),
      key: `${ruleName}-${topId}-${bottomId}`,
      stimulus: drawStimulus(
        placeGrid(cells, [42, 10, 204, 204], { columnCount: 2, gap: 6 }),
      ),
      choices: [
        createChoice('changed', bottomId, drawRight),
        createChoice('unchanged', bottomId, drawLeft),
        createChoice('top', topId, drawRight),
      ],
    });
  });
}

// prettier-ignore
const SOLVED_SUDOKU = [[0, 1, 2, 3], [2, 3, 0, 1], [1, 0, 3, 2], [3, 2, 1, 0]];

/** Returns an order of the four rows or columns that keeps each 2 by 2 box together. */
function shuffleLines(random) {
  return shuffleItems(
    [
      [0, 1],
      [2, 3],
    ],
    random,
  ).flatMap(band => shuffleItems(band, random));
}

function createSudokuQuestion(index, random) {
  const wordIds = shuffleItems(getCyclicItem(THEMES, index), random);
  const columns = shuffleLines(random);
  const solution = shuffleLines(random).flatMap(row =>
    columns.map(column => wordIds[SOLVED_SUDOKU[row][column]]),
  );
  // One blank per column keeps the solution unique. From question 8 the gap shares its row with a blank.
  const rows = shuffleItems(range(4), random);
  const blankRows =
    index < 7 ? rows.slice(0, 3) : [rows[0], ...rows.slice(0, 3)];
  const blankIndexes = sampleItems(range(4), blankRows.length, random).map(
    (column, order) => blankRows[order] * 4 + column,
  );
  const cells = solution.map((wordId, cellIndex) => {
    const isShadedBox = cellIndex % 4 < 2 === cellIndex < 8;
    const drawing = blankIndexes.includes(cellIndex) ? null : drawImage(wordId);
    return drawCell(
      cellIndex === blankIndexes[0] ? GAP : drawing,
      isShadedBox ? 'blue' : 'pink',
    );
  });
  return createCardQuestion({
    ...definePrompt(
      '每行每列都不能重複，問號是甚麼？',
      'No repeats in a row or column. What goes on the question mark?',
      '打橫打直，每樣嘢都只可以出現一次。問號嗰格係咩呀？',
    ),
    key: `${wordIds.join('-')}-${blankIndexes.join('-')}`,
    stimulus: drawStimulus(
      placeGrid(cells, [24, 8, 240, 240], { columnCount: 4, gap: 3 }),
      256,
    ),
    answerId: solution[blankIndexes[0]],
    choices: wordIds.map(createWordChoice),
  });
}

export function createSudokuQuestions(random) {
  return range(21).map(index => createSudokuQuestion(index, random));
}

const SUSPECT_IDS = splitIds('cat dog rabbit panda pig monkey bear lion');
// Each suspect has one object of each pair.
const BELONGINGS = [
  ['cap', 'sun_hat'],
  ['balloon', 'kite'],
  ['apple', 'banana'],
];

/** Draws a clue that speaks when tapped: the suspect has `wordId`, or with `isNegative` does not. */
function drawClue(wordId, isNegative) {
  const { label, spoken } = getWord(wordId);
  return {
    ...drawCell(
      drawImage(wordId, { isCrossedOut: isNegative }),
      isNegative ? 'plain' : 'green',
    ),
    label: {
      zhHant: `${isNegative ? '沒有' : '有'}${label.zhHant}`,
      en: `${isNegative ? 'No' : 'Has the'} ${label.en}`,
    },
    audio: createCantoneseClip(`佢${isNegative ? '冇' : '有'}${spoken}。`),
  };
}

function createSuspectChoice(wordId, belongingIds) {
  const { id, label, audio } = createWordChoice(wordId);
  const belongings = belongingIds.map(belongingId => drawImage(belongingId));
  const drawing = drawGroup(
    [
      placePart(drawImage(wordId), [30, 0, 60]),
      placePart(drawPanel('yellow'), [0, 60, 120, 40]),
      placeGrid(belongings, [3, 62, 114, 36], { gap: 2 }),
    ],
    120,
    100,
  );
  return { id, label, audio, drawing };
}

function createDeductionQuestion(index, random) {
  // The bits of `index` pick the answer's belongings; each other suspect differs in exactly one.
  const getBelongingId = (pairIndex, isSwapped) =>
    getCyclicItem(
      BELONGINGS[pairIndex],
      Math.floor(index / 2 ** pairIndex) + (isSwapped ? 1 : 0),
    );
  const negativeIndexes = sampleItems(
    range(3),
    1 + Math.floor(index / 8),
    random,
  );
  const clues = range(3).map(pairIndex => {
    const isNegative = negativeIndexes.includes(pairIndex);
    return drawClue(getBelongingId(pairIndex, isNegative), isNegative);
  });
  return createCardQuestion({
    ...definePrompt(
      '聽聽三個提示，是哪一位？',
      'Tap the three clues. Who is it?',
      '撳吓三個提示，打咗交叉即係冇。估吓係邊個？',
    ),
    key: `${range(3)
      .map(pairIndex => getBelongingId(pairIndex))
      .join('-')}-${negativeIndexes.length}`,
    stimulus: drawStimulus(
      placeGrid(clues, [12, 10, 264, 80], { gap: 12 }),
      100,
    ),
    choices: sampleItems(SUSPECT_IDS, 4, random).map((wordId, suspectIndex) =>
      createSuspectChoice(
        wordId,
        range(3).map(pairIndex =>
          getBelongingId(pairIndex, pairIndex === suspectIndex - 1),
        ),
      ),
    ),
  });
}

export function createDeductionQuestions(random) {
  return range(24).map(index => createDeductionQuestion(index, random));
}

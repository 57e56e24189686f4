import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { getQuestions } from '../../../src/content/catalog';
import { getWord } from '../../../src/content/vocabulary';
import {
  listIllustrations,
  listImages,
  listLeaves,
  pickById,
  pickCard,
  testAnswerKeys,
} from '../../support/practiceSolving';

// Things that are used together share a set.
// prettier-ignore
const USAGE_SETS = [
  'socks shoes slippers wellies', 'key door', 'pencil rubber ruler paper crayon', 'paper scissors', 'bowl chopsticks spoon fork plate', 'table chair',
  'raincoat wellies umbrella', 'soap towel', 'toothbrush cup towel', 'comb hairdryer', 'pyjamas bed slippers', 'book schoolbag', 'hammer wood',
  'scarf gloves', 'sofa television', 'envelope letter_bag', 'kettle cup', 'steering_wheel car', 'sunglasses sun_hat swimsuit',
].map(ids => ids.split(' '));

const solveSamePicture = question =>
  pickCard(
    question,
    ({ illustration }) => illustration === question.scene.stimulus.illustration,
  );

function solveOddOneOut(question) {
  const topics = question.choices.map(({ id }) => getWord(id).topic);
  return pickCard(
    question,
    ({ id }) =>
      topics.filter(topic => topic === getWord(id).topic).length === 1,
  );
}

function solvePattern(question) {
  const shown = listIllustrations(question.scene.stimulus);
  const hasPeriod = (ids, period) =>
    ids.slice(period).every((id, index) => id === ids[index]);
  return pickCard(question, ({ id }) =>
    [2, 3].some(
      period => period * 2 <= shown.length && hasPeriod([...shown, id], period),
    ),
  );
}

function solveSizeOrder({ prompt, choices }) {
  const direction = prompt.en.includes('smallest first') ? 1 : -1;
  return sortBy(choices, ({ scale }) => direction * scale).map(({ id }) => id);
}

function solvePartner(question) {
  const [shownId] = listIllustrations(question.scene.stimulus);
  return pickById(
    question,
    ...USAGE_SETS.filter(ids => ids.includes(shownId)).flat(),
  );
}

function solveMissingPiece(question) {
  const { parts } = question.scene.stimulus;
  return pickCard(
    question,
    ({ drawing }) =>
      !parts.some(
        ({ column, row }) => column === drawing.column && row === drawing.row,
      ),
  );
}

function solveMatrix(question) {
  const [, topRight, bottomLeft] = question.scene.stimulus.parts;
  // An image that fills its cell has no frame of its own on a card, so only nested sizes are compared.
  const describeForm = drawing =>
    listImages(drawing).map(({ isSilhouette, isUpsideDown, frame }) => [
      isSilhouette,
      isUpsideDown,
      drawing.type === 'group' && frame.width,
    ]);
  return pickCard(
    question,
    ({ drawing }) =>
      listIllustrations(drawing)[0] === listIllustrations(bottomLeft)[0] &&
      isEqual(describeForm(drawing), describeForm(topRight.parts[1])),
  );
}

function solveMirror(question) {
  const originalIds = listIllustrations(question.scene.stimulus.parts[0]);
  return pickCard(
    question,
    ({ drawing }) =>
      isEqual(listIllustrations(drawing).reverse(), originalIds) &&
      listImages(drawing).every(
        ({ isMirrored, isUpsideDown }) => isMirrored && !isUpsideDown,
      ),
  );
}

/** Lists every way to fill the null `cells` with no repeat in a row or column. */
function listSudokuSolutions(cells, symbols) {
  const blankIndex = cells.indexOf(null);
  if (blankIndex === -1) {
    return [cells];
  }
  const peers = cells.filter(
    (_, index) =>
      index % 4 === blankIndex % 4 ||
      Math.floor(index / 4) === Math.floor(blankIndex / 4),
  );
  return symbols
    .filter(symbol => !peers.includes(symbol))
    .flatMap(symbol =>
      listSudokuSolutions(
        cells.map((cell, index) => (index === blankIndex ? symbol : cell)),
        symbols,
      ),
    );
}

function solveSudoku({ scene: { stimulus }, choices }) {
  const cells = stimulus.parts.map(part => listIllustrations(part)[0] ?? null);
  const solutions = listSudokuSolutions(
    cells,
    choices.map(({ id }) => id),
  );
  return (
    solutions.length === 1 &&
    solutions[0][stimulus.parts.findIndex(({ type }) => type === 'gap')]
  );
}

function pickSuspect(question, clues) {
  return pickCard(question, ({ drawing }) =>
    clues.every(
      ({ illustration, isCrossedOut }) =>
        listIllustrations(drawing).includes(illustration) !== isCrossedOut,
    ),
  );
}

testAnswerKeys('logic', {
  1: solveSamePicture,
  2: solveSamePicture,
  3: solveOddOneOut,
  4: solvePattern,
  5: solveSizeOrder,
  6: solvePartner,
  7: solvePattern,
  8: solveMissingPiece,
  9: solveMatrix,
  10: solveMirror,
  11: solveSudoku,
  12: question => pickSuspect(question, listLeaves(question.scene.stimulus)),
});

test('a deduction needs all three of its clues', () => {
  const hasSpareClue = question =>
    range(3).some(
      spareIndex =>
        !Array.isArray(
          pickSuspect(
            question,
            listLeaves(question.scene.stimulus).filter(
              (_, index) => index !== spareIndex,
            ),
          ),
        ),
    );

  expect(getQuestions('practice-logic.12').filter(hasSpareClue)).toEqual([]);
});

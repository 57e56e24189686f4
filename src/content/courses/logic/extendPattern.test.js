import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { EXTEND_PATTERN_GAME } from './extendPattern';

/** Returns every way to fill `gapCount` gaps from `lanternIds`. */
function listFillings(lanternIds, gapCount) {
  return gapCount === 0
    ? [[]]
    : lanternIds.flatMap(id =>
        listFillings(lanternIds, gapCount - 1).map(rest => [id, ...rest]),
      );
}

function fillGaps(rows, filling) {
  const remainingIds = [...filling];
  return rows.map(row => row.map(id => id ?? remainingIds.shift()));
}

function isCopy([topRow, bottomRow]) {
  return isEqual(topRow, bottomRow);
}

/** A unit must appear at least twice in full. */
function isRepeating([row]) {
  return range(2, Math.floor(row.length / 2) + 1).some(period =>
    row.every((id, index) => id === row[index % period]),
  );
}

/** Returns `[id, length]` for each run of equal lanterns. */
function listRuns(row) {
  return row
    .join(' ')
    .match(/(\w+)(?: \1\b)*/g)
    .map(run => [run.split(' ')[0], run.split(' ').length]);
}

/** Each run grows by the same amount from row to row, or each row adds a copy of the first. */
function isGrowing(rows) {
  const [firstRuns, secondRuns] = rows.map(listRuns);
  const growRuns = step =>
    firstRuns.flatMap(([id, length], index) =>
      Array(length + step * (secondRuns[index][1] - length)).fill(id),
    );
  const repeatFirstRow = step =>
    Array(step + 1)
      .fill(rows[0])
      .flat();
  return [growRuns, repeatFirstRow].some(createRow =>
    rows.every((row, step) => isEqual(row, createRow(step))),
  );
}

const RULES_BY_SKILL = {
  'copy-a-row': isCopy,
  'continue-repeating-patterns': isRepeating,
  'continue-growing-patterns': isGrowing,
};

test.each(EXTEND_PATTERN_GAME.items)(
  'in $id, the key is the only filling that fits the rule',
  item => {
    item.getQuestions().forEach(({ scene, choices, answer, learningItem }) => {
      const gapCount = scene.rows.flat().filter(id => id === null).length;
      const fillings = listFillings(
        choices.map(({ id }) => id),
        gapCount,
      );
      const fitsRule = RULES_BY_SKILL[learningItem.id];
      expect(
        fillings.filter(filling => fitsRule(fillGaps(scene.rows, filling))),
      ).toEqual([answer.value]);
    });
  },
);

import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { findContentItem } from '../content/catalog';
import { createSeededRandom } from '../utils/random';
import { createRound } from './rounds';

const ITEM = findContentItem('identify-hidden-picture.K3.1');

function drawRounds(roundCount) {
  const random = createSeededRandom('rounds');
  return range(roundCount).map(() => createRound(ITEM, random));
}

test('the right answer’s position is uniformly distributed', () => {
  const positions = drawRounds(500)
    .flat()
    .map(({ choices, answer }) =>
      choices.findIndex(({ id }) => id === answer.value),
    );

  const shares = Object.values(countBy(positions)).map(
    count => count / positions.length,
  );

  expect(shares).toEqual(Array(4).fill(expect.closeTo(0.25, 1.4)));
});

test('a round repeats no question', () => {
  const [round] = drawRounds(1);

  expect(new Set(round.map(({ id }) => id)).size).toBe(ITEM.roundLength);
});

test('a replay asks different questions', () => {
  const [first, second] = drawRounds(2).map(round =>
    round.map(({ id }) => id).sort(),
  );

  expect(second).not.toEqual(first);
});

test('round sections keep their order and counts', () => {
  const item = {
    roundSections: [
      { section: 'spelling', count: 2 },
      { section: 'dictation', count: 1 },
    ],
    getQuestions: () =>
      ['dictation', 'spelling'].flatMap(section =>
        range(3).map(() => ({ section, choices: [] })),
      ),
  };

  const round = createRound(item, createSeededRandom('sections'));

  expect(round.map(({ section }) => section)).toEqual([
    'spelling',
    'spelling',
    'dictation',
  ]);
});

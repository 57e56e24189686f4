import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { getGameItems } from '../../defineGame';
import { BALANCE_SCALE_GAME } from './balanceScale';

const listQuestions = (...classLevels) =>
  classLevels
    .flatMap(classLevel => getGameItems(BALANCE_SCALE_GAME, classLevel))
    .flatMap(item => item.getQuestions());
const listWeights = loads => loads.map(({ weight }) => weight);

test('the key is the thing whose pan sinks or rises, as the caption asks', () => {
  listQuestions('N').forEach(({ choices, prompt, answer }) => {
    const [lighter, heavier] = sortBy(choices, 'weight');
    expect(answer.value).toBe(
      prompt.en.includes('heavier') ? heavier.id : lighter.id,
    );
  });
});

test('any load that weighs as much as the goods is accepted', () => {
  listQuestions('K1', 'K2', 'K3').forEach(({ scene, answer }) => {
    expect(answer).toEqual({
      rule: 'sum',
      value: sum(listWeights(scene.goods)),
    });
  });
});

test.each([
  ['K1', 4],
  ['K2', 10],
])(
  '%s balances with at most %i oranges, which the crate holds',
  (classLevel, maximum) => {
    listQuestions(classLevel).forEach(({ scene, answer }) => {
      expect(answer.value).toBeLessThanOrEqual(
        Math.min(maximum, scene.oranges.length),
      );
    });
  },
);

test('no scale starts balanced', () => {
  listQuestions('K1', 'K2', 'K3').forEach(({ scene, answer }) => {
    expect(scene.startCount).not.toBe(answer.value);
  });
});

test('two of the weights at K3 balance the goods', () => {
  listQuestions('K3').forEach(({ choices, answer }) => {
    const weights = listWeights(choices);
    const pairSums = weights.flatMap((first, index) =>
      weights.slice(index + 1).map(second => first + second),
    );
    expect(pairSums).toContain(answer.value);
  });
});

test('no single weight at K3 balances the goods', () => {
  listQuestions('K3').forEach(({ choices, answer }) => {
    expect(listWeights(choices)).not.toContain(answer.value);
  });
});

import fc from 'fast-check';
import { createSeededRandom } from '../utils/random';
import { createGateProblem } from './parentGate';

function assertForEveryProblem(check) {
  const property = fc.property(fc.string(), seed => {
    const random = createSeededRandom(seed);
    check(createGateProblem(random), random);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('the answer is right, and every number has two digits', () => {
  assertForEveryProblem(({ left, operator, right, answer }) => {
    expect(answer).toBe(operator === '+' ? left + right : left - right);
    expect(`${left} ${right} ${answer}`).toMatch(/^\d\d \d\d \d\d$/);
  });
});

test('a sum needs carrying and a difference needs borrowing', () => {
  assertForEveryProblem(({ left, operator, right }) => {
    const units = (left % 10) + (operator === '+' ? 1 : -1) * (right % 10);
    expect(units > 9 || units < 0).toBe(true);
  });
});

test('the next problem always differs', () => {
  assertForEveryProblem((problem, random) => {
    expect(createGateProblem(random, problem)).not.toEqual(problem);
  });
});

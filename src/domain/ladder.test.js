import fc from 'fast-check';
import {
  INITIAL_LADDER,
  applyLadderAttempt,
  findLadderEvent,
  isLadderComplete,
} from './ladder';

const createLadder = (unlockedLevel, passedCount) => ({
  ...INITIAL_LADDER,
  unlockedLevel,
  passedCount,
});
const applyAnswer = (ladder, fields) =>
  applyLadderAttempt(ladder, {
    level: ladder.unlockedLevel,
    correct: true,
    firstTry: true,
    ...fields,
  });

test('a right answer at the unlocked level raises passedCount', () => {
  expect(applyAnswer(INITIAL_LADDER)).toMatchObject({
    unlockedLevel: 1,
    passedCount: 1,
  });
});

test('the fifth right answer unlocks the next level and resets passedCount', () => {
  expect(applyAnswer(createLadder(1, 4))).toMatchObject({
    unlockedLevel: 2,
    passedCount: 0,
  });
});

test('a wrong answer keeps unlockedLevel and passedCount', () => {
  expect(applyAnswer(createLadder(3, 4), { correct: false })).toMatchObject({
    unlockedLevel: 3,
    passedCount: 4,
  });
});

test('a right answer after a miss still counts', () => {
  expect(applyAnswer(createLadder(3, 2), { firstTry: false }).passedCount).toBe(
    3,
  );
});

test.each([2, 4])(
  'an answer at level %i does not count while level 3 is the unlocked one',
  level => {
    expect(applyAnswer(createLadder(3, 4), { level })).toMatchObject({
      unlockedLevel: 3,
      passedCount: 4,
    });
  },
);

test('the rest of a set does not count after an unlock', () => {
  const unlocked = applyAnswer(createLadder(1, 4));

  expect(applyAnswer(unlocked, { level: 1 })).toMatchObject({
    unlockedLevel: 2,
    passedCount: 0,
  });
});

test('the top level holds passedCount at 5', () => {
  expect(applyAnswer(applyAnswer(createLadder(12, 4)))).toMatchObject({
    unlockedLevel: 12,
    passedCount: 5,
  });
});

test('a ladder is complete only after five passes at the top level', () => {
  expect(
    [createLadder(12, 4), createLadder(12, 5)].map(isLadderComplete),
  ).toEqual([false, true]);
});

test('a question counts once towards first-try accuracy', () => {
  const ladder = applyAnswer(applyAnswer(INITIAL_LADDER, { correct: false }), {
    firstTry: false,
  });

  expect(ladder).toMatchObject({ questionCount: 1, firstTryCount: 0 });
});

test.each([
  [
    'an unlock',
    createLadder(1, 4),
    createLadder(2, 0),
    { type: 'unlocked', level: 2 },
  ],
  [
    'an unlock on a first visit',
    undefined,
    createLadder(2, 0),
    { type: 'unlocked', level: 2 },
  ],
  [
    'completion',
    createLadder(12, 3),
    createLadder(12, 5),
    { type: 'completed', level: 12 },
  ],
  [
    'nothing for a replay of the top level',
    createLadder(12, 5),
    createLadder(12, 5),
    null,
  ],
  ['nothing within a level', createLadder(2, 1), createLadder(2, 4), null],
])('findLadderEvent reports %s', (_, before, after, expected) => {
  expect(findLadderEvent(before, after)).toEqual(expected);
});

test('no sequence of answers lowers a ladder, skips a step or passes the top', () => {
  const getStepCount = ({ unlockedLevel, passedCount }) =>
    (unlockedLevel - 1) * 5 + passedCount;
  // Most answers are at the unlocked level, so that sequences reach the top.
  const answer = fc.record({
    levelOffset: fc.constantFrom(0, 0, 0, 0, -1, -3, 1),
    correct: fc.boolean(),
    firstTry: fc.boolean(),
  });
  const property = fc.property(
    fc.integer({ min: 1, max: 12 }),
    fc.array(answer, { maxLength: 80, size: 'max' }),
    (startLevel, answers) => {
      let ladder = createLadder(startLevel, 0);
      for (const { levelOffset, ...fields } of answers) {
        const next = applyAnswer(ladder, {
          ...fields,
          level: ladder.unlockedLevel + levelOffset,
        });
        expect(next.unlockedLevel).toBeGreaterThanOrEqual(ladder.unlockedLevel);
        expect(next.unlockedLevel).toBeLessThanOrEqual(12);
        expect([0, 1]).toContain(getStepCount(next) - getStepCount(ladder));
        ladder = next;
      }
    },
  );

  fc.assert(property, { seed: 4 });
});

import { applyWeakItemAttempt } from './weakItems';

const BASE_ATTEMPT = {
  learningItem: { type: 'sound', id: 'n' },
  questionId: 'pairs/night',
  firstTry: true,
  hasMasteryCredit: true,
  at: 1,
};
const MISS = { ...BASE_ATTEMPT, correct: false };
const SUCCESS = { ...BASE_ATTEMPT, correct: true };

const getItemAfter = attempts =>
  attempts.reduce(applyWeakItemAttempt, {})['sound:n'];

test('a success alone tracks nothing', () => {
  expect(getItemAfter([SUCCESS])).toBeUndefined();
});

test('a question counts one miss at most', () => {
  expect(getItemAfter([MISS, { ...MISS, firstTry: false }]).missCount).toBe(1);
});

test.each([
  [0, 'weak'],
  [1, 'reviewing'],
  [2, 'reviewing'],
  [3, 'mastered'],
])(
  'after a miss and %i first-try successes the item is %s',
  (successCount, state) => {
    expect(
      getItemAfter([MISS, ...Array(successCount).fill(SUCCESS)]).state,
    ).toBe(state);
  },
);

test('a new miss resets the successes', () => {
  expect(
    getItemAfter([MISS, SUCCESS, SUCCESS, { ...MISS, at: 9 }]),
  ).toMatchObject({
    state: 'weak',
    successCount: 0,
    missCount: 2,
    lastMissAt: 9,
  });
});

test.each([
  ['on a second try', { firstTry: false }],
  ['whose answer was on the screen', { hasMasteryCredit: false }],
])('a success %s earns no credit', (_description, changes) => {
  expect(getItemAfter([MISS, { ...SUCCESS, ...changes }]).successCount).toBe(0);
});

test('the item remembers what was chosen instead', () => {
  const { confusions } = getItemAfter([
    { ...MISS, choice: { expectedId: 'night', chosenId: 'light' } },
    { ...SUCCESS, choice: { expectedId: 'night', chosenId: 'night' } },
  ]);

  expect(confusions).toEqual({
    night: { askedCount: 2, chosenCounts: { light: 1 } },
  });
});

import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import { createSeededRandom } from '../utils/random';
import { createReviewSet } from './reviewSet';

// The content item `set-N` has the questions `a` and `b` on word N, and `c` on another.
function getOpenQuestions(contentId) {
  const wordId = contentId.replace('set-', '');
  const wordIdsByKey = { a: wordId, b: wordId, c: 'other' };
  return contentId === 'locked'
    ? []
    : Object.entries(wordIdsByKey).map(([key, id]) => ({
        id: `${contentId}/${key}`,
        learningItem: { type: 'word', id },
      }));
}

function createWeakItem(number, fields) {
  return {
    itemType: 'word',
    itemId: String(number),
    state: 'weak',
    lastMissAt: number,
    lastMissedQuestionId: `set-${number}/a`,
    ...fields,
  };
}

function drawQuestionIds(items, options) {
  return createReviewSet({
    weakItems: keyBy(items, 'itemId'),
    getOpenQuestions,
    random: createSeededRandom('review'),
    ...options,
  });
}

test('the oldest miss comes first', () => {
  const items = [createWeakItem(1, { lastMissAt: 9 }), createWeakItem(2)];

  expect(drawQuestionIds(items)).toEqual(['set-2/a', 'set-1/a']);
});

test('a set holds the ten oldest items', () => {
  const items = range(15).map(number => createWeakItem(number));

  expect(drawQuestionIds(items)).toEqual(
    range(10).map(number => `set-${number}/a`),
  );
});

test('no question set is built beyond the length of the review set', () => {
  const getQuestionsSpy = jest.fn(getOpenQuestions);
  const items = range(15).map(number => createWeakItem(number));

  drawQuestionIds(items, { getOpenQuestions: getQuestionsSpy, length: 3 });

  expect(getQuestionsSpy).toHaveBeenCalledTimes(3);
});

test('an item under review gets another question on the same learning item', () => {
  const items = [createWeakItem(1, { state: 'reviewing' })];

  expect(drawQuestionIds(items)).toEqual(['set-1/b']);
});

test('mastered items are left out while another item is weak', () => {
  const items = [createWeakItem(1, { state: 'mastered' }), createWeakItem(2)];

  expect(drawQuestionIds(items)).toEqual(['set-2/a']);
});

test('mastered items are reviewed when no item is weak', () => {
  const items = [createWeakItem(1, { state: 'mastered' })];

  expect(drawQuestionIds(items)).toEqual(['set-1/b']);
});

test('an item in locked content does not count towards the length', () => {
  const items = [
    createWeakItem(1, { lastMissedQuestionId: 'locked/a' }),
    createWeakItem(2),
  ];

  expect(drawQuestionIds(items, { length: 1 })).toEqual(['set-2/a']);
});

test('a removed question is replaced by one on the same learning item', () => {
  const items = [createWeakItem(1, { lastMissedQuestionId: 'set-1/removed' })];

  expect(drawQuestionIds(items)).toEqual([
    expect.stringMatching(/^set-1\/[ab]$/),
  ]);
});

test('the set is empty before any miss', () => {
  expect(drawQuestionIds([])).toEqual([]);
});

describe('a question with several parts', () => {
  const getPairQuestions = () => [
    {
      id: 'pairs/a',
      learningItem: { type: 'word', id: '1' },
      partLearningItems: [
        { type: 'word', id: '1' },
        { type: 'word', id: '2' },
      ],
    },
  ];

  test('practises a weak item in its second part', () => {
    const items = [createWeakItem(2)];

    expect(
      drawQuestionIds(items, { getOpenQuestions: getPairQuestions }),
    ).toEqual(['pairs/a']);
  });

  test('is asked once when both parts are weak', () => {
    const items = [createWeakItem(1), createWeakItem(2)];

    expect(
      drawQuestionIds(items, { getOpenQuestions: getPairQuestions }),
    ).toEqual(['pairs/a']);
  });
});

import fc from 'fast-check';
import map from 'lodash/map';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { createSeededRandom } from '../utils/random';
import { MOCK_QUESTION_COUNT, selectMockQuestions } from './interviewSelection';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 50 };
const FORMATS = ['dss', 'traditional', 'both'];
const QUESTIONS = range(10).flatMap(category =>
  range(6).map(index => ({
    id: `${category}/${index}`,
    category,
    format: FORMATS[index % FORMATS.length],
  })),
);
const DSS_IDS = map(
  QUESTIONS.filter(({ format }) => format !== 'traditional'),
  'id',
);

function selectQuestions({ seed = 'test', ...overrides } = {}) {
  return selectMockQuestions({
    questions: QUESTIONS,
    format: 'dss',
    marks: {},
    random: createSeededRandom(seed),
    ...overrides,
  });
}

function createMarks(questionIds, mark) {
  return Object.fromEntries(questionIds.map(id => [id, mark]));
}

function assertForAnySeed(predicate) {
  fc.assert(fc.property(fc.string(), predicate), PROPERTY_OPTIONS);
}

test('selects 8 questions from 8 different categories', () => {
  assertForAnySeed(seed => {
    expect(uniq(map(selectQuestions({ seed }), 'category'))).toHaveLength(8);
  });
});

test.each([
  ['dss', 'traditional'],
  ['traditional', 'dss'],
])(
  'a %s interview has no %s question, even one marked for practice',
  (format, otherFormat) => {
    const marks = createMarks(
      map(
        QUESTIONS.filter(question => question.format === otherFormat),
        'id',
      ),
      'practiseAgain',
    );

    expect(map(selectQuestions({ format, marks }), 'format')).not.toContain(
      otherFormat,
    );
  },
);

test('includes every question marked for practice when they fit', () => {
  const practiceIds = fc.subarray(DSS_IDS, { maxLength: MOCK_QUESTION_COUNT });

  fc.assert(
    fc.property(practiceIds, fc.string(), (ids, seed) => {
      const marks = createMarks(ids, 'practiseAgain');
      expect(map(selectQuestions({ marks, seed }), 'id')).toEqual(
        expect.arrayContaining(ids),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('prefers unmarked questions to confident ones', () => {
  const marks = createMarks(DSS_IDS.slice(MOCK_QUESTION_COUNT), 'confident');

  expect(map(selectQuestions({ marks }), 'id')).toEqual(
    DSS_IDS.slice(0, MOCK_QUESTION_COUNT),
  );
});

test('still fills an interview when every question is confident', () => {
  expect(
    selectQuestions({ marks: createMarks(DSS_IDS, 'confident') }),
  ).toHaveLength(MOCK_QUESTION_COUNT);
});

test('keeps the order of the categories', () => {
  assertForAnySeed(seed => {
    const categories = map(selectQuestions({ seed }), 'category');
    expect(categories).toEqual([...categories].sort());
  });
});

test('returns each suitable question once when there are fewer than 8', () => {
  expect(
    map(selectQuestions({ questions: QUESTIONS.slice(0, 3) }), 'id'),
  ).toEqual(['0/0', '0/2']);
});

test('different seeds select different questions', () => {
  expect(selectQuestions({ seed: 'a' })).not.toEqual(
    selectQuestions({ seed: 'b' }),
  );
});

import { createAttempt } from './attempts';

const QUESTION = {
  id: 'words/cat',
  answer: { rule: 'equals', value: 'cat' },
  learningItem: { type: 'word', id: 'cat' },
};

test.each([
  ['equals', { a: 'x' }, { a: 'x' }, { a: 'y' }],
  [
    'oneOf',
    [
      [1, 2],
      [2, 1],
    ],
    [2, 1],
    [2, 2],
  ],
  ['sameItems', ['a', 'b'], ['b', 'a'], ['a']],
  ['sum', 7, [5, 1, 1], [5, 1]],
])(
  'the rule %s tells a right response from a wrong one',
  (rule, value, right, wrong) => {
    const question = { ...QUESTION, answer: { rule, value } };

    const verdicts = [right, wrong].map(
      response => createAttempt({ question, response }).correct,
    );

    expect(verdicts).toEqual([true, false]);
  },
);

test('missing audio withholds mastery credit only where the text gives the answer away', () => {
  const questions = [QUESTION, { ...QUESTION, fallbackPrompt: { en: 'cat' } }];

  const credits = questions.map(
    question =>
      createAttempt({ question, response: 'cat', isAudioMissing: true })
        .hasMasteryCredit,
  );

  expect(credits).toEqual([true, false]);
});

describe('a question with several parts', () => {
  const BALL_QUESTION = {
    id: 'words/ball',
    answer: { rule: 'equals', value: ['皮', '球'] },
    learningItem: { type: 'char', id: '皮' },
    partLearningItems: [
      { type: 'char', id: '皮' },
      { type: 'char', id: '球' },
    ],
  };

  test('a miss counts for the wrong part', () => {
    const attempt = createAttempt({
      question: BALL_QUESTION,
      response: ['皮', '求'],
    });

    expect(attempt.learningItem.id).toBe('球');
  });

  test('a success counts for the part that is furthest from mastery', () => {
    const attempt = createAttempt({
      question: BALL_QUESTION,
      response: ['皮', '球'],
      weakItems: {
        'char:皮': { successCount: 2 },
        'char:球': { successCount: 0 },
      },
    });

    expect(attempt.learningItem.id).toBe('球');
  });
});

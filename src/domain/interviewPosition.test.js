import { getResumeIndex } from './interviewPosition';

const QUESTIONS = [{ id: 'a' }, { id: 'b' }];

test('resumes at the stored question', () => {
  expect(getResumeIndex(QUESTIONS, 'b')).toBe(1);
});

test.each([undefined, 'removed'])(
  'starts at the beginning when the stored id is %s',
  questionId => {
    expect(getResumeIndex(QUESTIONS, questionId)).toBe(0);
  },
);

import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { shuffleItems } from '../utils/random';

export const MOCK_QUESTION_COUNT = 8;

/** Lower priorities are asked first. */
const PRIORITY_BY_MARK = { practiseAgain: 0, unmarked: 1, confident: 2 };

/** Returns the `questions` that suit `format`, 'dss' or 'traditional'. */
export function filterByFormat(questions, format) {
  return questions.filter(question =>
    [format, 'both'].includes(question.format),
  );
}

/**
 * Returns the questions of one mock interview, in their order in `questions`.
 * `marks` maps a question id to 'practiseAgain' or 'confident'. Among questions
 * of equal priority, the category with the fewest selections comes first.
 */
export function selectMockQuestions({ questions, format, marks, random }) {
  const candidates = shuffleItems(filterByFormat(questions, format), random);
  const selected = [];
  while (selected.length < MOCK_QUESTION_COUNT && candidates.length > 0) {
    const countsByCategory = countBy(selected, 'category');
    const [next] = sortBy(candidates, [
      ({ id }) => PRIORITY_BY_MARK[marks[id] ?? 'unmarked'],
      ({ category }) => countsByCategory[category] ?? 0,
    ]);
    selected.push(next);
    candidates.splice(candidates.indexOf(next), 1);
  }
  return questions.filter(question => selected.includes(question));
}

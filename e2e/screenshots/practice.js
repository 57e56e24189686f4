const {
  createQuestionQuery,
  createScreenQuery,
  playRound,
  revealQuestion,
  tapRightChoice,
} = require('../support/player');

const showLadder = (name, subjectId, sample) => ({
  name: `practice-screen-ladder-${name}`,
  query: createScreenQuery('PracticeLadder', { subjectId }, { sample }),
});

// One `[level, question index]` for each layout of a subject.
// prettier-ignore
const LAYOUTS_BY_SUBJECT = {
  chinese: [[2, 2], [3, 18], [5, 6], [6, 2], [8, 0], [9, 15], [10, 3], [11, 17], [12, 14], [12, 19]],
  english: [[4, 2], [5, 11], [6, 0], [8, 0], [10, 6], [11, 7], [12, 6]],
  mathematics: [[2, 3], [3, 15], [4, 14], [5, 12], [6, 2], [7, 16], [7, 17], [8, 17], [9, 20], [10, 6], [10, 7], [11, 16], [11, 17], [12, 2]],
  logic: [[2, 0], [5, 1], [7, 0], [8, 2], [9, 1], [10, 15], [11, 9], [12, 9]],
  'general-knowledge': [[4, 0], [9, 8], [9, 15], [10, 2], [11, 11], [12, 16]],
  'time-money': [[2, 0], [3, 6], [4, 12], [5, 16], [9, 4], [10, 0], [10, 10], [10, 18], [12, 18]],
};

const showQuestion = (subjectId, [level, index]) => ({
  name: `practice-${subjectId}-${level}-${index}`,
  query: createQuestionQuery(`practice-${subjectId}.${level}`, [index], {
    sample: 'practiceComplete',
  }),
  prepare: revealQuestion,
});

module.exports = [
  {
    name: 'practice-screen-room',
    query: createScreenQuery(
      'PracticeRoom',
      {},
      { sample: 'practiceClimbing' },
    ),
  },
  showLadder('start', 'time-money', 'free'),
  showLadder('climbing', 'mathematics', 'practiceClimbing'),
  showLadder('subscription', 'chinese', 'practiceFree'),
  showLadder('complete', 'logic', 'practiceClimbing'),
  {
    name: 'practice-unlock',
    query: createScreenQuery('GamePlayer', { contentId: 'practice-english.1' }),
    prepare: async page => {
      await playRound(page, { solve: tapRightChoice });
      await page.waitForTimeout(1500);
    },
  },
  ...Object.entries(LAYOUTS_BY_SUBJECT).flatMap(([subjectId, layouts]) =>
    layouts.map(layout => showQuestion(subjectId, layout)),
  ),
];

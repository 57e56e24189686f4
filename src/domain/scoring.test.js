import { applyResult, scoreRound, sumStars } from './scoring';

test.each([
  [6, 6, 3, 100],
  [5, 6, 2, 83],
  [7, 10, 2, 70],
  [4, 6, 1, 67],
  [0, 4, 1, 0],
])(
  '%i of %i right first time earns %i stars and scores %i',
  (firstTryCount, questionCount, stars, score) => {
    expect(scoreRound({ firstTryCount, questionCount })).toEqual({
      stars,
      score,
    });
  },
);

test('a ratio that only rounds up to 70% earns one star', () => {
  expect(scoreRound({ firstTryCount: 16, questionCount: 23 })).toEqual({
    stars: 1,
    score: 70,
  });
});

test('the star total is the sum of each item’s best result', () => {
  const sessions = [
    { contentId: 'a', stars: 3 },
    { contentId: 'a', stars: 1 },
    { contentId: 'b', stars: 2 },
    { contentId: 'unscored' },
  ];

  expect(sumStars(sessions.reduce(applyResult, {}))).toBe(5);
});

import { findNextGameIndex, summarizeStages } from './courseProgress';

const UNPLAYED = { stars: 0, isCompleted: false, lockReason: null };
const LOCKED = { ...UNPLAYED, lockReason: 'subscription' };
const createPlayed = stars => ({ stars, isCompleted: true, lockReason: null });

test('the next stage is the first open one that is unplayed', () => {
  expect(summarizeStages([createPlayed(1), UNPLAYED, LOCKED]).nextStage).toBe(
    UNPLAYED,
  );
});

test('a game shows a padlock only once its open stages are played', () => {
  expect(summarizeStages([UNPLAYED, LOCKED]).needsSubscription).toBe(false);
  expect(summarizeStages([createPlayed(3), LOCKED]).needsSubscription).toBe(
    true,
  );
});

test('the path visits every game once before any second stage', () => {
  const games = [
    [createPlayed(3), UNPLAYED],
    [UNPLAYED, UNPLAYED],
  ];

  expect(findNextGameIndex(games.map(summarizeStages))).toBe(1);
});

test('with nothing new to open, the next game is the one with the fewest stars', () => {
  const games = [3, 1, 2].map(stars => [createPlayed(stars), LOCKED]);

  expect(findNextGameIndex(games.map(summarizeStages))).toBe(1);
});

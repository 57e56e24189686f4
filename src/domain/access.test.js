import { getLockReason } from './access';

const FREE_USER = { hasPremium: false, results: {}, ladders: {} };
const SUBSCRIBER = { ...FREE_USER, hasPremium: true };
const DAY_2 = { tier: 'premium', prerequisiteId: 'day1' };
const LEVEL_2 = { tier: 'premium', subject: 'logic', ladderLevel: 2 };

test.each([
  ['free content, free user', { tier: 'free' }, FREE_USER, null],
  [
    'premium content, free user',
    { tier: 'premium' },
    FREE_USER,
    'subscription',
  ],
  ['premium content, subscriber', { tier: 'premium' }, SUBSCRIBER, null],
  ['Day 2 before Day 1, subscriber', DAY_2, SUBSCRIBER, 'progress'],
  [
    'Day 2 after Day 1, subscriber',
    DAY_2,
    { ...SUBSCRIBER, results: { day1: { stars: 0 } } },
    null,
  ],
  ['an unreached level, free user', LEVEL_2, FREE_USER, 'progress'],
  [
    'a reached level, free user',
    LEVEL_2,
    { ...FREE_USER, ladders: { logic: { unlockedLevel: 2 } } },
    'subscription',
  ],
])('%s', (_description, item, user, expectedReason) => {
  expect(getLockReason(item, user)).toBe(expectedReason);
});

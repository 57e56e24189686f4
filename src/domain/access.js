import { INITIAL_LADDER } from './ladder';

/**
 * Returns why the content `item` cannot be opened: 'progress' when earlier
 * content comes first, 'subscription' when it is premium, otherwise null.
 * Progress is checked first, so a purchase is never offered for content that
 * it would not open.
 */
export function getLockReason(item, { hasPremium, results, ladders }) {
  const { unlockedLevel } = ladders[item.subject] ?? INITIAL_LADDER;
  const isLevelUnreached = item.ladderLevel > unlockedLevel;
  const isPrerequisiteMissing =
    item.prerequisiteId && !results[item.prerequisiteId];
  if (isLevelUnreached || isPrerequisiteMissing) {
    return 'progress';
  }
  return item.tier === 'premium' && !hasPremium ? 'subscription' : null;
}

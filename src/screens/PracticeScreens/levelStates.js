/**
 * Returns how a level is shown: 'unreached', 'subscription', 'current' or
 * 'passed'. `lockReason` is the result of getLockReason for that level.
 */
export function getLevelState(
  { item, lockReason },
  { unlockedLevel, isComplete },
) {
  if (lockReason) {
    return lockReason === 'progress' ? 'unreached' : 'subscription';
  }
  return item.ladderLevel === unlockedLevel && !isComplete
    ? 'current'
    : 'passed';
}

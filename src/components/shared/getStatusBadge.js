/** Returns the Badge kind for a `status` from useContentStatus, or undefined for none. */
export function getStatusBadge({ lockReason, isCompleted }, isNext = false) {
  if (lockReason) {
    return 'locked';
  }
  if (isCompleted) {
    return 'completed';
  }
  return isNext ? 'next' : undefined;
}

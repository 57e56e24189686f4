import { useSelector } from 'react-redux';
import { INITIAL_LADDER, isLadderComplete } from '../../domain/ladder';
import { selectLadders } from '../../state/selectors/progressSelectors';

/** Returns the active child's `{ unlockedLevel, passedCount, isComplete }` on a subject. */
export function useLadderProgress(subjectId) {
  const ladder = useSelector(selectLadders)[subjectId] ?? INITIAL_LADDER;
  const { unlockedLevel, passedCount } = ladder;
  return { unlockedLevel, passedCount, isComplete: isLadderComplete(ladder) };
}

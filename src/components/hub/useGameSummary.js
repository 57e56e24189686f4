import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getGameItems } from '../../content/defineGame';
import { summarizeStages } from '../../domain/courseProgress';
import { useContentStatus } from '../../hooks/useContentStatus';
import { selectActiveProfile } from '../../state/selectors/profileSelectors';

/** Returns `getSummary(game)`: summarizeStages, plus `game` and `stages`, for the active child's class. */
export function useGameSummary() {
  const { classLevel } = useSelector(selectActiveProfile);
  const getStatus = useContentStatus();
  return useCallback(
    game => {
      const stages = getGameItems(game, classLevel).map(getStatus);
      return { game, stages, ...summarizeStages(stages) };
    },
    [classLevel, getStatus],
  );
}

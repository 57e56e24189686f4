import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { countDoneSteps } from '../../../domain/dailyPlanProgress';
import { getLocalDate } from '../../../domain/dailyScores';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useServices } from '../../../hooks/useServices';
import { selectDailyPlan } from '../../../state/dailyPlanSlice';

/** Returns how many steps of today's plan are done. */
export function useDoneStepCount() {
  const { getTime } = useServices();
  // Both cause a render when Home comes back into view, which rereads the date.
  useIsFocused();
  useIsAppActive();
  return countDoneSteps(useSelector(selectDailyPlan), getLocalDate(getTime()));
}

import { useFocusEffect } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { countDoneSteps } from '../../../domain/dailyPlanProgress';
import { useLocalDate } from '../../../hooks/useLocalDate';
import { selectDailyPlan } from '../../../state/dailyPlanSlice';

/** Returns how many steps of today's plan are done. */
export function useDoneStepCount() {
  const { date, refreshDate } = useLocalDate();
  useFocusEffect(refreshDate);
  return useSelector(state => countDoneSteps(selectDailyPlan(state), date));
}

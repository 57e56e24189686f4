import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getContentItems } from '../../../content/catalog';
import { updateDailyPlan } from '../../../domain/dailyPlan';
import { useContentStatus } from '../../../hooks/useContentStatus';
import { useLocalDate } from '../../../hooks/useLocalDate';
import { useSchoolWordActivities } from '../../../hooks/useSchoolWordActivities';
import { saveDailyPlan, selectDailyPlan } from '../../../state/dailyPlanSlice';
import { selectActiveProfile } from '../../../state/selectors/profileSelectors';
import {
  selectResults,
  selectWeakItems,
} from '../../../state/selectors/progressSelectors';
import { createSeededRandom } from '../../../utils/random';

/** Returns the active child's plan, and stores it whenever it is new or has changed. */
export function useDailyPlan() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  // Never refreshed on focus, so that midnight does not interrupt a plan.
  const { date } = useLocalDate();
  const { id: profileId, classLevel } = useSelector(selectActiveProfile);
  const storedPlan = useSelector(selectDailyPlan);
  const results = useSelector(selectResults);
  const weakItems = useSelector(selectWeakItems);
  const getStatus = useContentStatus();
  const schoolWordActivities = useSchoolWordActivities();

  const plan = updateDailyPlan(storedPlan, {
    date,
    classLevel,
    unlockedItems: getContentItems().filter(
      item => !getStatus(item).lockReason,
    ),
    schoolWordActivities,
    results,
    weakItems,
    random: createSeededRandom(`${profileId}/${date}`),
  });

  // While a step is being played, the stored plan must stay the one that it belongs to.
  useEffect(() => {
    if (isFocused && plan !== storedPlan) {
      dispatch(saveDailyPlan({ profileId, plan }));
    }
  }, [isFocused, plan, storedPlan, profileId, dispatch]);

  return plan;
}

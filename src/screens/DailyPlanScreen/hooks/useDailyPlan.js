import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getContentItems } from '../../../content/catalog';
import { updateDailyPlan } from '../../../domain/dailyPlan';
import { getLocalDate } from '../../../domain/dailyScores';
import { useContentStatus } from '../../../hooks/useContentStatus';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useSchoolWordActivities } from '../../../hooks/useSchoolWordActivities';
import { useServices } from '../../../hooks/useServices';
import { saveDailyPlan, selectDailyPlan } from '../../../state/dailyPlanSlice';
import { selectActiveProfile } from '../../../state/selectors/profileSelectors';
import {
  selectResults,
  selectWeakItems,
} from '../../../state/selectors/progressSelectors';
import { createSeededRandom } from '../../../utils/random';

/** Returns the date on which the screen opened or the app last resumed, so midnight never interrupts a plan. */
function usePlanDate() {
  const { getTime } = useServices();
  const isAppActive = useIsAppActive();
  const [date, setDate] = useState(() => getLocalDate(getTime()));
  useEffect(() => {
    if (isAppActive) {
      setDate(getLocalDate(getTime()));
    }
  }, [isAppActive, getTime]);
  return date;
}

/** Returns the active child's plan, and stores it whenever it is new or has changed. */
export function useDailyPlan() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const date = usePlanDate();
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

import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getLocalDate } from '../domain/dailyScores';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Returns the local `date` as read at mount, when the app last resumed, or by `refreshDate`. */
export function useLocalDate() {
  const { getTime } = useServices();
  const isAppActive = useIsAppActive();
  const [date, setDate] = useState(() => getLocalDate(getTime()));
  const refreshDate = useLatestCallback(() => setDate(getLocalDate(getTime())));
  useEffect(() => {
    if (isAppActive) {
      refreshDate();
    }
  }, [isAppActive, refreshDate]);
  return { date, refreshDate };
}

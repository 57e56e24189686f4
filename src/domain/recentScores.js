import dayjs from 'dayjs';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { getDailyScore, getLocalDate } from './dailyScores';

export const RECENT_DAY_COUNT = 14;

function listRecentDates(time) {
  return range(RECENT_DAY_COUNT - 1, -1).map(daysAgo =>
    getLocalDate(dayjs(time).subtract(daysAgo, 'day')),
  );
}

/** Returns `{ date, score }` for each recent local day, ending with that of `time`. */
export function listRecentScores(dailyScores, time) {
  return listRecentDates(time).map(date => ({
    date,
    score: getDailyScore(dailyScores, date),
  }));
}

/** Returns the mean score of the sessions of those days, or null without any. */
export function getRecentMeanScore(dailyScores, time) {
  const days = listRecentDates(time).flatMap(date => dailyScores[date] ?? []);
  return days.length > 0
    ? Math.round(sumBy(days, 'scoreSum') / sumBy(days, 'sessionCount'))
    : null;
}

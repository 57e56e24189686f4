import dayjs from 'dayjs';

/** Returns the local calendar date of `time` as yyyy-mm-dd. */
export function getLocalDate(time) {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns `dailyScores` with a session's `score` added to its `date`. */
export function applyDailyScore(dailyScores, { date, score }) {
  const { scoreSum = 0, sessionCount = 0 } = dailyScores[date] ?? {};
  return {
    ...dailyScores,
    [date]: { scoreSum: scoreSum + score, sessionCount: sessionCount + 1 },
  };
}

/** Returns the mean session score of `date`, or null for a day without play. */
export function getDailyScore(dailyScores, date) {
  const day = dailyScores[date];
  return day ? Math.round(day.scoreSum / day.sessionCount) : null;
}

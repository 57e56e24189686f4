import { execFileSync } from 'node:child_process';
import { applyDailyScore, getDailyScore, getLocalDate } from './dailyScores';
import { getRecentMeanScore, listRecentScores } from './recentScores';

const NOON = new Date(2027, 2, 10, 12).getTime();

/** Returns the daily scores of `sessions`, each `[endedAt, score]`. */
function recordScores(sessions) {
  return sessions.reduce(
    (dailyScores, [endedAt, score]) =>
      applyDailyScore(dailyScores, { date: getLocalDate(endedAt), score }),
    {},
  );
}

/** Runs listRecentScores in a new process, because Jest cannot change its own time zone. */
function listScoresInZone(timeZone, dailyScores, isoTime) {
  const script = `
    require('../../scripts/shared/registerBabel');
    const { listRecentScores } = require('./recentScores');
    process.stdout.write(JSON.stringify(listRecentScores(${JSON.stringify(dailyScores)}, Date.parse('${isoTime}'))));`;
  return JSON.parse(
    execFileSync(process.execPath, ['-e', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
    }),
  );
}

test('a day’s score is the rounded mean of its sessions', () => {
  const dailyScores = recordScores([
    [NOON, 100],
    [NOON, 67],
  ]);

  expect(getDailyScore(dailyScores, '2027-03-10')).toBe(84);
});

test('sessions on either side of midnight count for different days', () => {
  const dailyScores = recordScores([
    [new Date(2027, 2, 9, 23, 59, 59), 40],
    [new Date(2027, 2, 10, 0, 0, 0), 100],
  ]);

  expect(listRecentScores(dailyScores, NOON).slice(-2)).toEqual([
    { date: '2027-03-09', score: 40 },
    { date: '2027-03-10', score: 100 },
  ]);
});

test('a day without play has no score, unlike a day that scored zero', () => {
  const days = listRecentScores(recordScores([[NOON, 0]]), NOON);

  expect(days.slice(-2).map(({ score }) => score)).toEqual([null, 0]);
});

test.each([
  ['February', new Date(2027, 2, 1), '2027-02-16', '2027-02-28'],
  ['a leap February', new Date(2028, 2, 1), '2028-02-17', '2028-02-29'],
  ['a year', new Date(2028, 0, 1), '2027-12-19', '2027-12-31'],
])('the 14 days run across the end of %s', (_name, time, first, yesterday) => {
  const dates = listRecentScores({}, time).map(({ date }) => date);

  expect(dates).toHaveLength(14);
  expect([dates[0], dates[12]]).toEqual([first, yesterday]);
});

test('after a change of time zone, scores keep their dates and today is the local day', () => {
  const dailyScores = { '2027-03-09': { scoreSum: 80, sessionCount: 1 } };
  const time = '2027-03-09T20:00:00Z';

  expect(
    listScoresInZone('Asia/Hong_Kong', dailyScores, time).slice(-2),
  ).toEqual([
    { date: '2027-03-09', score: 80 },
    { date: '2027-03-10', score: null },
  ]);
  expect(listScoresInZone('Europe/London', dailyScores, time).at(-1)).toEqual({
    date: '2027-03-09',
    score: 80,
  });
});

test('the 23-hour day at the start of summer time is not skipped', () => {
  const days = listScoresInZone('Europe/London', {}, '2027-03-28T23:30:00Z');

  expect(days.slice(-3).map(({ date }) => date)).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

test('the recent mean weighs each session equally and leaves out the fifteenth day', () => {
  const dailyScores = recordScores([
    [new Date(2027, 1, 24), 0],
    [new Date(2027, 1, 25), 40],
    [NOON, 100],
    [NOON, 100],
  ]);

  expect(getRecentMeanScore(dailyScores, NOON)).toBe(80);
});

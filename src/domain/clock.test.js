import range from 'lodash/range';
import {
  findNextMove,
  getHandAngle,
  pointHand,
  rotateHand,
  snapTime,
} from './clock';
import { wrapValue } from './dial';

const getTime = (hour, minute = 0) => hour * 60 + minute;

test('at half past three the hour hand is midway between 3 and 4', () => {
  expect(getHandAngle('hour', getTime(3, 30))).toBeCloseTo(105);
});

test('a full turn of the minute hand advances the hour', () => {
  expect(rotateHand('minute', getTime(3), 360)).toBeCloseTo(getTime(4));
});

test('a released minute hand settles on the nearest step', () => {
  expect(
    snapTime({
      hand: 'minute',
      time: getTime(3, 13),
      startTime: 0,
      stepMinutes: 5,
    }),
  ).toBe(getTime(3, 15));
});

test('a released hour hand keeps the minutes', () => {
  expect(
    snapTime({
      hand: 'hour',
      time: getTime(6, 5),
      startTime: getTime(3, 15),
      stepMinutes: 5,
    }),
  ).toBe(getTime(6, 15));
});

test('a tap on 9 sends the minute hand to 45 minutes of the same hour', () => {
  expect(
    pointHand({ hand: 'minute', time: getTime(3), angle: 268, stepMinutes: 5 }),
  ).toBe(getTime(3, 45));
});

test('a tap on 5 at half past sends the hour hand to half past five', () => {
  expect(
    pointHand({
      hand: 'hour',
      time: getTime(2, 30),
      angle: 148,
      stepMinutes: 30,
    }),
  ).toBe(getTime(5, 30));
});

test('the hinted moves reach every time in two moves at most', () => {
  const applyMove = (time, targetTime) => {
    const move = findNextMove(time, targetTime);
    return move ? Math.round(rotateHand(move.hand, time, move.rotation)) : time;
  };
  const targetTimes = range(0, 720, 5);

  const reachedTimes = targetTimes.map(targetTime =>
    wrapValue(
      applyMove(applyMove(getTime(11, 35), targetTime), targetTime),
      720,
    ),
  );

  expect(reachedTimes).toEqual(targetTimes);
});

import { getShortestRotation, roundToStep, wrapValue } from './dial';

/* A time is the number of minutes after 12:00. A hand is 'hour' or 'minute'. */

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DIAL = 720;
const MINUTES_PER_DEGREE = { hour: 2, minute: 1 / 6 };
// At half past, a tap on a numeral is midway between two hours; this picks the later.
const HOUR_TAP_BIAS_MINUTES = 12;

/** Both hands derive from one `time`, so the hour hand moves with the minutes. */
export function getHandAngle(hand, time) {
  'worklet';
  return time / MINUTES_PER_DEGREE[hand];
}

/** Returns `time` after `hand` has turned by `rotation` degrees. */
export function rotateHand(hand, time, rotation) {
  'worklet';
  return time + rotation * MINUTES_PER_DEGREE[hand];
}

/**
 * Returns the time at which a released `hand` settles: the minute hand on a
 * multiple of `stepMinutes`, the hour hand whole hours away from `startTime`.
 */
export function snapTime({ hand, time, startTime, stepMinutes }) {
  'worklet';
  if (hand === 'minute') {
    return roundToStep(time, stepMinutes);
  }
  const hourStep = Math.max(stepMinutes, MINUTES_PER_HOUR);
  return startTime + roundToStep(time - startTime, hourStep);
}

/** Returns `time` after a tap sends `hand` to `angle`. The minute hand keeps the hour. */
export function pointHand({ hand, time, angle, stepMinutes }) {
  'worklet';
  if (hand === 'minute') {
    const minute = roundToStep(angle * MINUTES_PER_DEGREE.minute, stepMinutes);
    const hourStart = time - wrapValue(time, MINUTES_PER_HOUR);
    return hourStart + (minute % MINUTES_PER_HOUR);
  }
  const rotation = getShortestRotation(getHandAngle(hand, time), angle);
  const bias = time % MINUTES_PER_HOUR === 0 ? 0 : HOUR_TAP_BIAS_MINUTES;
  return snapTime({
    hand,
    time: rotateHand(hand, time, rotation) + bias,
    startTime: time,
    stepMinutes,
  });
}

/** Returns the next `{ hand, rotation }` from `time` to `targetTime`, or null once there. */
export function findNextMove(time, targetTime) {
  if (wrapValue(targetTime - time, MINUTES_PER_DIAL) === 0) {
    return null;
  }
  const minuteDifference =
    (targetTime % MINUTES_PER_HOUR) - wrapValue(time, MINUTES_PER_HOUR);
  if (minuteDifference !== 0) {
    return {
      hand: 'minute',
      rotation: getHandAngle('minute', minuteDifference),
    };
  }
  return {
    hand: 'hour',
    rotation: getShortestRotation(
      getHandAngle('hour', time),
      getHandAngle('hour', targetTime),
    ),
  };
}

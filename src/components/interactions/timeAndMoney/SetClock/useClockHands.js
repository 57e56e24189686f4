import { useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  MINUTES_PER_HOUR,
  getHandAngle,
  pointHand,
  rotateHand,
  snapTime,
} from '../../../../domain/clock';
import {
  getAngleOfPoint,
  getPointAtAngle,
  getPointDistance,
  getShortestRotation,
} from '../../../../domain/dial';
import { CLOCK_CENTER, GRIP_RADII } from './clockLayout';

const GRAB_DISTANCE = 32;
// The numerals lie beyond this radius, so a touch on one never grabs a hand.
const GRAB_RADIUS = 72;
// Near the pivot, a small movement is a large change of angle.
const DEAD_ZONE_RADIUS = 12;
const SETTLE_TIMING = { duration: 260, easing: Easing.out(Easing.quad) };

function findGrabbedHand(point, hands, time) {
  'worklet';
  if (getPointDistance(point, CLOCK_CENTER) > GRAB_RADIUS) {
    return null;
  }
  const distances = hands.map(hand =>
    getPointDistance(
      point,
      getPointAtAngle(getHandAngle(hand, time), GRIP_RADII[hand], CLOCK_CENTER),
    ),
  );
  const distance = Math.min(...distances);
  return distance <= GRAB_DISTANCE ? hands[distances.indexOf(distance)] : null;
}

/**
 * Turns the clock's hands. Touching a hand makes it the active one and drags
 * it; touching elsewhere sends the active hand there. `shownTime` and
 * `pressedHand` are shared values; `time` and `onSettle(time)` follow each release.
 */
export function useClockHands({ startTime, stepMinutes, onSettle }) {
  const hands = stepMinutes < MINUTES_PER_HOUR ? ['hour', 'minute'] : ['hour'];
  const [settled, setSettled] = useState({ time: startTime, hand: 'hour' });
  const shownTime = useSharedValue(startTime);
  const pressedHand = useSharedValue(null);
  const drag = useSharedValue({
    hand: 'hour',
    time: startTime,
    startTime,
    angle: 0,
  });

  const settleHands = useLatestCallback((time, hand) => {
    setSettled({ time, hand });
    onSettle(time);
  });

  const handleTouchStart = point => {
    'worklet';
    const angle = getAngleOfPoint(point, CLOCK_CENTER);
    const previous = drag.get();
    const grabbedHand = findGrabbedHand(point, hands, previous.time);
    const hand = grabbedHand ?? previous.hand;
    const time = grabbedHand
      ? previous.time
      : pointHand({ hand, time: previous.time, angle, stepMinutes });
    drag.set({ hand, time, startTime: time, angle });
    pressedHand.set(hand);
    shownTime.set(withTiming(time, SETTLE_TIMING));
  };

  const handleTouchMove = point => {
    'worklet';
    const previous = drag.get();
    const angle = getAngleOfPoint(point, CLOCK_CENTER);
    const rotation = getShortestRotation(previous.angle, angle);
    if (
      rotation !== 0 &&
      getPointDistance(point, CLOCK_CENTER) > DEAD_ZONE_RADIUS
    ) {
      const time = rotateHand(previous.hand, previous.time, rotation);
      drag.set({ ...previous, time, angle });
      shownTime.set(time);
    }
  };

  const handleTouchEnd = () => {
    'worklet';
    const previous = drag.get();
    const time = snapTime({ ...previous, stepMinutes });
    drag.set({ ...previous, time });
    pressedHand.set(null);
    shownTime.set(withTiming(time, SETTLE_TIMING));
    scheduleOnRN(settleHands, time, previous.hand);
  };

  /** Moves the clock by `stepCount` steps, for a screen reader. */
  const stepTime = stepCount => {
    const time = settled.time + stepCount * stepMinutes;
    drag.set({ ...drag.get(), time });
    shownTime.set(withTiming(time, SETTLE_TIMING));
    settleHands(time, settled.hand);
  };

  return {
    time: settled.time,
    activeHand: settled.hand,
    movableHands: hands,
    shownTime,
    pressedHand,
    stepTime,
    touchHandlers: {
      onTouchStart: handleTouchStart,
      onTouchMove: handleTouchMove,
      onTouchEnd: handleTouchEnd,
    },
  };
}

import { useState } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {
  getAngleOfPoint,
  getShortestRotation,
  roundToStep,
  wrapValue,
} from '../../../../domain/dial';
import { useServices } from '../../../../hooks/useServices';
import { pickInteger } from '../../../../utils/random';

export const WHEEL_CENTER = { x: 160, y: 246 };
export const WHEEL_RADIUS = 94;
export const WHEEL_SIZE = 268;
const MAXIMUM_TAP_ROTATION = 8;
const SETTLE_SPRING = { duration: 600, dampingRatio: 0.8 };

/**
 * Turns a wheel of `cabinCount` cabins, cabin 0 being on top at rotation 0. A
 * drag settles on the nearest cabin, and a tap brings the tapped one to the
 * top. It starts between two cabins, with a null `selectedIndex`. The shared
 * value `pressedIndex` is the cabin nearest to a touch, or null.
 */
export function useWheel({ cabinCount, onSelect }) {
  const { random } = useServices();
  const step = 360 / cabinCount;
  const [settled, setSettled] = useState(() => ({
    rotation: (pickInteger(0, cabinCount - 1, random) + 0.5) * step,
    selectedIndex: null,
  }));
  const rotation = useSharedValue(settled.rotation);
  const pressedIndex = useSharedValue(null);
  const drag = useSharedValue({ angle: 0, travel: 0 });

  const settleWheel = useLatestCallback(settledRotation => {
    const selectedIndex = wrapValue(
      Math.round(-settledRotation / step),
      cabinCount,
    );
    setSettled({ rotation: settledRotation, selectedIndex });
    onSelect(selectedIndex);
  });

  const turnTo = targetRotation => {
    'worklet';
    const settledRotation = roundToStep(targetRotation, step);
    rotation.set(withSpring(settledRotation, SETTLE_SPRING));
    scheduleOnRN(settleWheel, settledRotation);
  };

  const handleTouchStart = point => {
    'worklet';
    const angle = getAngleOfPoint(point, WHEEL_CENTER);
    drag.set({ angle, travel: 0 });
    pressedIndex.set(
      wrapValue(Math.round((angle - rotation.get()) / step), cabinCount),
    );
  };

  const handleTouchMove = point => {
    'worklet';
    const angle = getAngleOfPoint(point, WHEEL_CENTER);
    const change = getShortestRotation(drag.get().angle, angle);
    drag.set({ angle, travel: drag.get().travel + Math.abs(change) });
    rotation.set(rotation.get() + change);
  };

  const handleTouchEnd = () => {
    'worklet';
    pressedIndex.set(null);
    const { angle, travel } = drag.get();
    const isTap = travel < MAXIMUM_TAP_ROTATION;
    turnTo(rotation.get() + (isTap ? getShortestRotation(angle, 0) : 0));
  };

  return {
    rotation,
    pressedIndex,
    selectedIndex: settled.selectedIndex,
    getCabinAngle: index => settled.rotation + index * step,
    stepWheel: stepCount => turnTo(settled.rotation - stepCount * step),
    touchHandlers: {
      onTouchStart: handleTouchStart,
      onTouchMove: handleTouchMove,
      onTouchEnd: handleTouchEnd,
    },
  };
}

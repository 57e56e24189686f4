import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { getAdjustableProps } from '../../../../components/shared/accessibilityProps';
import {
  TouchRipple,
  useTouchRipple,
} from '../../../../components/shared/TouchRipple';
import { getNearestLane } from '../../../../domain/harbourRace';
import { getRoadOffset } from '../roadProjection';

/**
 * A touch steers when it lands and when it crosses into another lane, so a
 * resting palm does not hold the vehicle. For screen readers it is a slider of three lanes.
 */
export function SteeringArea({ road, driving: { lane, steerTo, endTouch } }) {
  const { t } = useTranslation();
  const { ripple, startRipple } = useTouchRipple();
  const lanesByTouchId = useSharedValue({});

  const getTouchLane = touch => {
    'worklet';
    return getNearestLane(getRoadOffset(road, touch));
  };
  const steerToTouch = touch => {
    'worklet';
    const touchLane = getTouchLane(touch);
    lanesByTouchId.set({ ...lanesByTouchId.get(), [touch.id]: touchLane });
    steerTo(touchLane);
  };

  const pan = usePanGesture({
    testID: 'steering-gesture',
    minDistance: 0,
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      changedTouches.forEach(touch => {
        startRipple(touch);
        steerToTouch(touch);
      });
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      changedTouches
        .filter(touch => getTouchLane(touch) !== lanesByTouchId.get()[touch.id])
        .forEach(steerToTouch);
    },
    onTouchesUp: endTouch,
  });

  const changeLane = step => {
    steerTo(lane.get() + step);
    endTouch();
  };

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="road"
        accessible
        aria-label={t('actionToys.racing.road')}
        {...getAdjustableProps({ onStep: changeLane })}
        style={StyleSheet.absoluteFill}
      >
        <TouchRipple ripple={ripple} />
      </View>
    </GestureDetector>
  );
}

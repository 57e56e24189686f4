import { useTranslation } from 'react-i18next';
import { StageTouchArea } from '../../../../components/stage/StageTouchArea';
import { getRoadOffset } from '../roadProjection';

const STEERING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Steers to the lane under the finger. For screen readers it is a slider of three lanes. */
export function SteeringArea({ road, driving: { lane, steerTo, endTouch } }) {
  const { t } = useTranslation();
  const { width, height } = road;
  return (
    <StageTouchArea
      testID="road"
      role="slider"
      label={t('actionToys.racing.road')}
      frame={{ x: 0, y: 0, width, height }}
      accessibilityActions={STEERING_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        steerTo(lane.get() + (actionName === 'increment' ? 1 : -1));
        endTouch();
      }}
      onTouchMove={point => {
        'worklet';
        steerTo(getRoadOffset(road, point));
      }}
      onTouchEnd={endTouch}
    />
  );
}

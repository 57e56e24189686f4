import { useTranslation } from 'react-i18next';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { createCenteredFrame } from '../../../../utils/frames';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';

/** The knob's centre at rest and when fully pulled. */
export const LEVER_POINTS = [
  { x: 281, y: 98 },
  { x: 281, y: 190 },
];
const TOUCH_FRAME = { x: 247, y: 62, width: 70, height: 152 };
const KNOB_FRAME = createCenteredFrame(
  {
    x: LEVER_POINTS[0].x - TOUCH_FRAME.x,
    y: LEVER_POINTS[0].y - TOUCH_FRAME.y,
  },
  66,
);
const TRAVEL = LEVER_POINTS[1].y - LEVER_POINTS[0].y;
const RETURN_SPRING = { duration: 500, dampingRatio: 0.6 };

/** A lever that follows the finger down. On release, a tap included, it completes its stroke and calls `onPull`. */
export function Lever({ onPull }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const offset = useSharedValue(0);
  const pressProgress = useSharedValue(0);
  const handlePull = useLatestCallback(onPull);

  const followFinger = ({ y }) => {
    'worklet';
    offset.set(clamp(y - LEVER_POINTS[0].y, 0, TRAVEL));
  };
  const releaseLever = (_, isCancelled) => {
    'worklet';
    if (isCancelled) {
      offset.set(withSpring(0, RETURN_SPRING));
      return;
    }
    offset.set(
      withSequence(
        withTiming(TRAVEL, { duration: 140 }),
        withSpring(0, RETURN_SPRING),
      ),
    );
    scheduleOnRN(handlePull);
  };
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: offset.get() * scale },
      { scale: 1 + 0.15 * pressProgress.get() },
    ],
  }));

  return (
    <StageTouchArea
      {...getButtonAccessibilityProps(
        t('timeAndMoneyGames.pullLever'),
        handlePull,
      )}
      testID="lever"
      frame={TOUCH_FRAME}
      pressProgress={pressProgress}
      onTouchMove={followFinger}
      onTouchEnd={releaseLever}
    >
      <StageImage id="lever_knob" frame={KNOB_FRAME} style={knobStyle} />
    </StageTouchArea>
  );
}

import { useTranslation } from 'react-i18next';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';

export const DRUM_FRAME = { x: 82, y: 224, width: 156, height: 156 };
const BODY_FRAME = { ...DRUM_FRAME, x: 0, y: 0 };
const STICK_FRAME = { x: 64, y: -10, width: 66, height: 66 };
const REBOUND_TIMING = { duration: 260 };

/** The drum moves and calls `onStrike` at touch-down, as a real one sounds on impact. */
export function Drum({ onStrike }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const impact = useSharedValue(0);
  const handleStrike = useLatestCallback(onStrike);

  const strikeDrum = () => {
    'worklet';
    impact.set(1);
    scheduleOnRN(handleStrike);
  };
  const releaseDrum = () => {
    'worklet';
    impact.set(withTiming(0, REBOUND_TIMING));
  };

  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: 5 * scale * impact.get() },
      { scaleX: 1 + 0.04 * impact.get() },
      { scaleY: 1 - 0.06 * impact.get() },
    ],
  }));
  const stickStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: 12 * scale * impact.get() },
      { rotate: `${-24 * impact.get()}deg` },
    ],
  }));

  return (
    <StageTouchArea
      {...getButtonAccessibilityProps(t('readingGames.drum'), onStrike)}
      testID="drum"
      frame={DRUM_FRAME}
      onTouchStart={strikeDrum}
      onTouchEnd={releaseDrum}
    >
      <StageImage id="lion_drum" frame={BODY_FRAME} style={bodyStyle} />
      <StageImage id="lion_drumstick" frame={STICK_FRAME} style={stickStyle} />
    </StageTouchArea>
  );
}

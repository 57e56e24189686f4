import { useTranslation } from 'react-i18next';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getButtonAccessibilityProps } from '../../../shared/TapTarget';
import { StageImage } from '../../../stage/StageImage';
import { StageTouchArea } from '../../../stage/StageTouchArea';
import { useHopStyle } from '../../../stage/useHopStyle';

export const DRUM_FRAME = { x: 82, y: 224, width: 156, height: 156 };
const STICK_FRAME = { x: 146, y: 214, width: 66, height: 66 };

/** The drum sounds at touch-down, as a real one does. `strikeCount` drives its motion. */
export function Drum({ strikeCount, onStrike }) {
  const { t } = useTranslation();
  const drumStyle = useHopStyle(strikeCount, { height: -5, angle: 2 });
  const stickStyle = useHopStyle(strikeCount, { height: -12, angle: -24 });
  const handleStrike = useLatestCallback(onStrike);
  const startTouch = () => {
    'worklet';
    scheduleOnRN(handleStrike);
  };
  return (
    <>
      <StageImage id="lion_drum" frame={DRUM_FRAME} style={drumStyle} />
      <StageImage id="lion_drumstick" frame={STICK_FRAME} style={stickStyle} />
      <StageTouchArea
        {...getButtonAccessibilityProps(t('readingGames.drum'), handleStrike)}
        testID="drum"
        frame={DRUM_FRAME}
        onTouchStart={startTouch}
      />
    </>
  );
}

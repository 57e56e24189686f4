import { useAnimatedStyle } from 'react-native-reanimated';
import { getFrameCenter } from '../../../../utils/frames';
import { useTimedValue } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { useHopStyle } from '../../../stage/useHopStyle';

const LION_FRAME = { x: 176, y: 76, width: 136, height: 136 };
const POLES_FRAME = { x: 178, y: 194, width: 136, height: 54 };
const LETTUCE_FRAME = { x: 124, y: 70, width: 54, height: 54 };
const DANCE = { height: 26, angle: 14, repeatCount: 6 };

/** The lion hops at each strike, and dances and takes the lettuce after the right answer. */
export function DancingLion({ strikeCount, isCorrect }) {
  const { scale } = useStage();
  const lionStyle = useHopStyle(strikeCount, isCorrect ? DANCE : undefined);
  const catchProgress = useTimedValue(isCorrect ? 1 : 0, 900);
  const lettuceStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: 62 * scale * catchProgress.get() },
      { translateY: 72 * scale * catchProgress.get() },
      { rotate: `${360 * catchProgress.get()}deg` },
    ],
  }));
  return (
    <>
      <StageImage id="lion_poles" frame={POLES_FRAME} />
      <StageImage id="lion_dance" frame={LION_FRAME} style={lionStyle} />
      <StageImage
        id="lion_lettuce"
        frame={LETTUCE_FRAME}
        style={lettuceStyle}
      />
      {isCorrect && <SparkleBurst center={getFrameCenter(LION_FRAME)} />}
    </>
  );
}

import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useTimedValue } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';

const STREAM_FRAME = { x: 0, y: 104, width: 320, height: 160 };
const RABBIT_FRAME = { x: -4, y: 110, width: 62, height: 62 };
const CARROT_FRAME = { x: 274, y: 126, width: 44, height: 44 };
const CROSSING_DISTANCE = 236;
const CROSSING_DURATION_MS = 1600;
const HOP_HEIGHT = 20;

/** The stream, and the rabbit who hops over `plankCount` planks to the carrot when `isCrossing`. */
export function BridgeScene({ plankCount, isCrossing }) {
  const { scale } = useStage();
  const progress = useTimedValue(isCrossing ? 1 : 0, CROSSING_DURATION_MS);
  const hopStyle = useAnimatedStyle(() => {
    const hop = Math.abs(Math.sin(progress.get() * plankCount * Math.PI));
    return {
      transform: [
        { translateX: progress.get() * CROSSING_DISTANCE * scale },
        { translateY: -hop * HOP_HEIGHT * scale },
      ],
    };
  });
  return (
    <>
      <StageImage id="bridge_stream" frame={STREAM_FRAME} />
      <StageImage id="carrot" frame={CARROT_FRAME} />
      <StageImage
        id="rabbit"
        frame={RABBIT_FRAME}
        style={[styles.rabbit, hopStyle]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rabbit: { zIndex: 3 },
});

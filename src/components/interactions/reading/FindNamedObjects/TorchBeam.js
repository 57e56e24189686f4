import { useAnimatedStyle } from 'react-native-reanimated';
import { createCenteredFrame } from '../../../../utils/frames';
import { useFadeStyle } from '../../../stage/motion';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';

// Twice the attic's height, so that it covers the attic from any beam position.
const DARKNESS_FRAME = createCenteredFrame({ x: 0, y: 0 }, 780);
const TORCH_FRAME = { x: -82, y: 20, width: 64, height: 64 };

/**
 * The dark, with a hole around the shared values `x` and `y`, and the torch that
 * makes it. Both grow with the shared value `pressProgress`.
 */
export function TorchBeam({ x, y, pressProgress, darkness }) {
  const { scale } = useStage();
  const darknessStyle = useFadeStyle(darkness, 500);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
      { scale: 1 + 0.15 * pressProgress.get() },
    ],
  }));
  return (
    <>
      <StageImage
        id="torch_darkness"
        frame={DARKNESS_FRAME}
        style={[darknessStyle, positionStyle]}
      />
      <StageImage id="torch" frame={TORCH_FRAME} style={positionStyle} />
    </>
  );
}

import { StyleSheet } from 'react-native';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { PALETTE } from '../../../../config/theme';
import { createCenteredFrame } from '../../../../utils/frames';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { CATCH_PHASES, ROD_TIP } from './bayLayout';

const LINE_FRAME = createCenteredFrame(ROD_TIP, 100, 1.5);
const HOOK_FRAME = {
  x: ROD_TIP.x - 22,
  y: ROD_TIP.y - 38,
  width: 44,
  height: 44,
};
/** The line is tied to the float, this far above the point of the hook. */
const FLOAT_HEIGHT = 32;

/** The line and its hook, which follows the stage points of `hookPath` as `progress` runs. */
export function FishingLine({ hookPath, progress }) {
  const { scale } = useStage();
  const xOffsets = hookPath.map(({ x }) => (x - ROD_TIP.x) * scale);
  const yOffsets = hookPath.map(({ y }) => (y - ROD_TIP.y) * scale);

  const hookStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), CATCH_PHASES, xOffsets) },
      { translateY: interpolate(progress.get(), CATCH_PHASES, yOffsets) },
    ],
  }));

  const lineStyle = useAnimatedStyle(() => {
    const x = interpolate(progress.get(), CATCH_PHASES, xOffsets);
    const y =
      interpolate(progress.get(), CATCH_PHASES, yOffsets) -
      FLOAT_HEIGHT * scale;
    return {
      transform: [
        { translateX: x / 2 },
        { translateY: y / 2 },
        { rotate: `${Math.atan2(y, x)}rad` },
        { scaleX: Math.hypot(x, y) / (LINE_FRAME.width * scale) },
      ],
    };
  });

  return (
    <>
      <StageView frame={LINE_FRAME} style={[styles.line, lineStyle]} />
      <StageImage id="fishing_hook" frame={HOOK_FRAME} style={hookStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: PALETTE.umber500, pointerEvents: 'none' },
});

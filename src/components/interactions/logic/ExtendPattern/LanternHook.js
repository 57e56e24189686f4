import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { useFadeStyle, useTimedValue } from '../../../stage/motion';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

/** A lantern on the string, or the gap for one. It glows once `isLit`, and swells while `isSounding`. */
export function LanternHook({ frame, lantern, isNext, isLit, isSounding }) {
  const center = getFrameCenter(frame);
  const glowStyle = useFadeStyle(isLit ? 1 : 0, 200);
  const swell = useTimedValue(isSounding ? 1.3 : 1, 140);
  const swellStyle = useAnimatedStyle(() => ({
    transform: [{ scale: swell.get() }],
  }));
  if (!lantern) {
    return (
      <StageView
        frame={createCenteredFrame(
          center,
          frame.width * 0.82,
          frame.height * 0.72,
        )}
        style={[styles.gap, isNext && styles.nextGap]}
      />
    );
  }
  return (
    <>
      <StageImage
        id="lantern_glow"
        frame={createCenteredFrame(center, frame.width * 1.6)}
        style={glowStyle}
      />
      <StageImage id={lantern.illustration} frame={frame} style={swellStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  gap: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.surface,
  },
  nextGap: {
    borderWidth: 3,
    borderStyle: 'solid',
    borderColor: COLORS.colorAccent,
    backgroundColor: PALETTE.violet500,
  },
});

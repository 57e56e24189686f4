import { StyleSheet } from 'react-native';
import { useFadeStyle } from './motion';
import { StageImage } from './StageImage';
import { StageView } from './StageView';
import { useHopStyle } from './useHopStyle';

const HOP_COUNT = 3;
const FADE_DURATION_MS = 120;

/**
 * The illustration `id` on `frame`. When `isCheering` turns true, it changes
 * to `cheeringId` and hops `hopHeight` units.
 */
export function CheeringImage({
  id,
  cheeringId = id,
  frame,
  isCheering,
  hopHeight = 8,
}) {
  const restingStyle = useFadeStyle(isCheering ? 0 : 1, FADE_DURATION_MS);
  const cheeringStyle = useFadeStyle(isCheering ? 1 : 0, FADE_DURATION_MS);
  const hopStyle = useHopStyle(Number(isCheering), {
    height: hopHeight,
    angle: 0,
    repeatCount: HOP_COUNT,
  });

  const innerFrame = { ...frame, x: 0, y: 0 };
  return (
    <StageView frame={frame} style={[styles.image, hopStyle]}>
      <StageImage id={id} frame={innerFrame} style={restingStyle} />
      <StageImage id={cheeringId} frame={innerFrame} style={cheeringStyle} />
    </StageView>
  );
}

const styles = StyleSheet.create({
  image: { pointerEvents: 'none' },
});

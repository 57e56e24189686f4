import { StyleSheet } from 'react-native';
import { PALETTE } from '../../../../config/theme';
import { layOutGrid } from '../../../../utils/frames';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

export const MAXIMUM_BEAT_COUNT = 5;

const CORD_FRAME = { x: 0, y: 3, width: 320, height: 3 };
const LANTERN_FRAMES = layOutGrid({
  area: { x: 2, y: 4, width: 316, height: 64 },
  count: MAXIMUM_BEAT_COUNT,
  gap: 0,
});

/** One lit lantern per beat, then faint ones up to `outlineCount`. `faces` are drawn on them. */
export function BeatLanterns({ beatCount, outlineCount, faces }) {
  const { scale } = useStage();
  const frames = LANTERN_FRAMES.slice(0, Math.max(beatCount, outlineCount));
  return (
    <>
      <StageView frame={CORD_FRAME} style={styles.cord} />
      {frames.map((frame, index) => (
        <StageImage
          key={index}
          id="beat_lantern"
          testID={index < beatCount ? 'lit-lantern' : 'unlit-lantern'}
          frame={frame}
          style={index >= beatCount && styles.unlit}
        />
      ))}
      {faces.map((face, index) => (
        <StageView key={index} frame={LANTERN_FRAMES[index]}>
          <ChoiceFace choice={face} width={50 * scale} height={50 * scale} />
        </StageView>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cord: { borderRadius: 2, backgroundColor: PALETTE.red700 },
  unlit: { opacity: 0.35 },
});

import { StyleSheet } from 'react-native';
import { Illustration } from '../../../shared/Illustration';
import { useReactionStyle } from '../../../stage/motion';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

/** The container of a `zone` from layOutBins, with its picture label. */
export function SortingBin({ zone, isCorrect, ...buttonProps }) {
  const { scale } = useStage();
  const reactionStyle = useReactionStyle({ isCorrect });
  const { frame, size, isCrate, isSmall } = zone;
  const binFrame = {
    ...size,
    x: (frame.width - size.width) / 2,
    y: frame.height - size.height,
  };
  const labelFrame = {
    x: 0,
    y: size.height * (isCrate ? 0.37 : 0.45),
    width: size.width,
    height: size.height * (isCrate ? 0.51 : 0.45),
  };
  const pictureSize = labelFrame.height * (isSmall ? 1 : zone.scale) * scale;
  return (
    <StageButton {...buttonProps}>
      <StageView frame={binFrame} style={reactionStyle}>
        <StageImage id={zone.illustration} frame={{ ...size, x: 0, y: 0 }} />
        <StageView frame={labelFrame} style={styles.label}>
          {zone.labelIllustrations.map(id => (
            <Illustration key={id} id={id} size={pictureSize} />
          ))}
        </StageView>
      </StageView>
    </StageButton>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row' },
});

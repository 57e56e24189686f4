import { StyleSheet } from 'react-native';
import { Illustration } from '../../../shared/Illustration';
import { useReactionStyle } from '../../../stage/motion';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const SMALL_BIN_RATIO = 0.62;

/** Returns the square that the bin's drawing takes within the zone `frame`, standing on its floor. */
export function getBinFrame(bin, frame) {
  const ratio = bin.isSmall ? SMALL_BIN_RATIO : 1.08;
  const size = Math.min(frame.width, 140) * ratio;
  return {
    x: (frame.width - size) / 2,
    y: frame.height - size,
    width: size,
    height: size,
  };
}

/** A container with its picture label. Its zone `frame` includes the space above it. */
export function SortingBin({ bin, frame, isCorrect, ...buttonProps }) {
  const { scale } = useStage();
  const reactionStyle = useReactionStyle({ isCorrect });
  const binFrame = getBinFrame(bin, frame);
  const size = binFrame.width;
  const labelRatio = bin.labelIllustrations.length > 1 ? 0.36 : 0.46;
  return (
    <StageButton frame={frame} {...buttonProps}>
      <StageView frame={binFrame} style={reactionStyle}>
        <StageImage id={bin.illustration} frame={{ ...binFrame, x: 0, y: 0 }} />
        <StageView
          frame={{ x: 0, y: size * 0.45, width: size, height: size * 0.45 }}
          style={styles.label}
        >
          {bin.labelIllustrations.map(id => (
            <Illustration
              key={id}
              id={id}
              size={size * labelRatio * (bin.isSmall ? 1 : bin.scale) * scale}
            />
          ))}
        </StageView>
      </StageView>
    </StageButton>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row' },
});

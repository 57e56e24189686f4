import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../../../config/theme';
import { AppText } from '../../../shared/AppText';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { useHopStyle } from '../../../stage/useHopStyle';
import { Portrait } from './Portrait';

const PORTRAIT_RATIO = 0.86;
const NAME_HEIGHT = 24;

/** A child in a mirror, with a name tag. The finished face comes to life when `isCorrect`. */
export function Mirror({
  face,
  parts,
  isCorrect,
  frame,
  label,
  ...buttonProps
}) {
  const { scale } = useStage();
  const hopStyle = useHopStyle(isCorrect ? 1 : 0, {
    height: 6,
    angle: 7,
    repeatCount: 4,
  });
  const size = frame.width;
  const portraitSize = size * PORTRAIT_RATIO;
  return (
    <StageButton frame={frame} label={label} {...buttonProps}>
      <StageImage id="studio_mirror" frame={{ ...frame, x: 0, y: 0 }} />
      <Portrait
        illustration={face.illustration}
        parts={parts}
        markedFeeling={isCorrect ? parts.eyes : undefined}
        frame={{
          x: (size - portraitSize) / 2,
          y: size * 0.05,
          width: portraitSize,
          height: portraitSize,
        }}
        style={hopStyle}
      />
      <StageView
        frame={{
          x: size / 2 - 36,
          y: size * 0.87,
          width: 72,
          height: NAME_HEIGHT,
        }}
        style={styles.nameTag}
      >
        <AppText isBold size={15 * scale}>
          {label}
        </AppText>
      </StageView>
    </StageButton>
  );
}

const styles = StyleSheet.create({
  nameTag: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.textPrimary,
    backgroundColor: COLORS.surface,
  },
});

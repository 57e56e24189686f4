import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../../config/fonts';
import { COLORS, RADII } from '../../../../config/theme';
import { AppText } from '../../../shared/AppText';
import { Illustration } from '../../../shared/Illustration';
import { useFadeStyle, useReactionStyle } from '../../../stage/motion';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';

const NUMBER_SIZE = 26;

function CountNumber({ number }) {
  const { scale } = useStage();
  const size = NUMBER_SIZE * scale;
  return (
    <View style={[styles.number, { minWidth: size, height: size }]}>
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={size * 0.62}
        color={COLORS.textInverse}
      >
        {number}
      </AppText>
    </View>
  );
}

/** One piece on the tray. Once it has a `number`, it sits in a steamer; when served, it steams. */
export function DimSumPiece({
  illustration,
  frame,
  number,
  isServed,
  ...buttonProps
}) {
  const { scale } = useStage();
  const size = Math.min(frame.width, frame.height);
  const innerFrame = { ...frame, x: 0, y: 0 };
  const steamerStyle = useFadeStyle(number ? 1 : 0, 120);
  const steamStyle = useFadeStyle(isServed ? 1 : 0, 500);
  const reactionStyle = useReactionStyle({ isCorrect: isServed });
  return (
    <StageButton frame={frame} aria-selected={Boolean(number)} {...buttonProps}>
      <StageImage id="bamboo_steamer" frame={innerFrame} style={steamerStyle} />
      <StageView frame={innerFrame} style={reactionStyle}>
        <Illustration
          id={illustration}
          size={size * scale * (number ? 0.74 : 0.92)}
        />
      </StageView>
      <StageImage
        id="steam_puff"
        frame={{ x: 0, y: -size * 0.25, width: size, height: size * 0.55 }}
        style={steamStyle}
      />
      {number && <CountNumber number={number} />}
    </StageButton>
  );
}

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.colorPrimary,
  },
});

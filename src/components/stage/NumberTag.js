import { StyleSheet } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, RADII } from '../../config/theme';
import { createCenteredFrame } from '../../utils/frames';
import { AppText } from '../shared/AppText';
import { useStage } from './StageContext';
import { StageView } from './StageView';

/** A numeral in a disc of diameter `size`, centred on the stage point `center`. */
export function NumberTag({ value, center, size = 26 }) {
  const { scale } = useStage();
  return (
    <StageView frame={createCenteredFrame(center, size)} style={styles.tag}>
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={size * 0.6 * scale}
        color={COLORS.textInverse}
      >
        {value}
      </AppText>
    </StageView>
  );
}

const styles = StyleSheet.create({
  tag: {
    zIndex: 3,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.colorPrimary,
    pointerEvents: 'none',
  },
});

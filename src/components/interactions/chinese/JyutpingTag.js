import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../config/fonts';
import { COLORS, RADII } from '../../../config/theme';
import { createCenteredFrame } from '../../../utils/frames';
import { AppText } from '../../shared/AppText';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

/** The reading `jyutping` on a pill centred on the stage point `center`. */
export function JyutpingTag({ jyutping, center }) {
  const { scale } = useStage();
  return (
    <StageView frame={createCenteredFrame(center, 140, 28)} style={styles.tag}>
      <View style={[styles.pill, { paddingHorizontal: 10 * scale }]}>
        <AppText
          testID="jyutping"
          fontFamily={FONTS.taughtLatinBold}
          color={COLORS.textInverse}
          size={18 * scale}
        >
          {jyutping}
        </AppText>
      </View>
    </StageView>
  );
}

const styles = StyleSheet.create({
  tag: { zIndex: 3, pointerEvents: 'none' },
  pill: {
    paddingBottom: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.colorPrimary,
  },
});

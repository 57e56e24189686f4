import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, RADII } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../shared/AppText';

const NARROW_WIDTH = 360;

/** Names the colour or stamp in hand in both languages. */
export function ToolName({ label }) {
  const { width, uiScale } = useLayout();
  const isNarrow = width < NARROW_WIDTH;
  return (
    <View testID="tool-name" style={[styles.label, !isNarrow && styles.padded]}>
      <AppText isBold size={(isNarrow ? 18 : 24) * uiScale} align="center">
        {label.zhHant}
      </AppText>
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={(isNarrow ? 14 : 17) * uiScale}
        align="center"
      >
        {label.en}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that the backdrop's bunting does not cross the text.
  label: {
    alignSelf: 'center',
    paddingVertical: 2,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.background,
  },
  padded: { paddingHorizontal: 12 },
});

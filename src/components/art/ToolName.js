import { View } from 'react-native';
import { FONTS } from '../../config/fonts';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../shared/AppText';

const NARROW_WIDTH = 360;

/** Names the colour or stamp in hand in both languages. */
export function ToolName({ label }) {
  const { width, uiScale } = useLayout();
  const isNarrow = width < NARROW_WIDTH;
  return (
    <View testID="tool-name">
      <AppText isBold size={(isNarrow ? 19 : 24) * uiScale} align="center">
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

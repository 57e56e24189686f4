import { createContext, useContext } from 'react';
import { Platform, Text } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, FONT_SIZES } from '../../config/theme';

const LINE_HEIGHT_RATIO = 1.25;
export const CHINESE_PATTERN = /[\u2E80-\uFFEF]/;
const TAUGHT_LATIN_FONTS = [FONTS.taughtLatin, FONTS.taughtLatinBold];
const TAUGHT_LATIN_LINE_HEIGHT_RATIO = 1.61;

/** How far text follows the system's text size. Parent screens raise it. */
export const MaximumFontScaleContext = createContext(1);

/** React Native has no font stack, so text with any Chinese is set wholly in the Chinese face. */
export function getInterfaceFont(text, isBold) {
  if (CHINESE_PATTERN.test(text)) {
    return isBold ? FONTS.chineseBold : FONTS.chinese;
  }
  return isBold ? FONTS.latinBold : FONTS.latin;
}

/**
 * Where `lineHeight` is below the font's own, Android trims both sides of the
 * line and iOS only the top. Returns the style that recentres the text on iOS.
 */
function getBaselineStyle(fontFamily, size) {
  if (Platform.OS !== 'ios' || !TAUGHT_LATIN_FONTS.includes(fontFamily)) {
    return null;
  }
  const excessRatio = TAUGHT_LATIN_LINE_HEIGHT_RATIO - LINE_HEIGHT_RATIO;
  return { transform: [{ translateY: (size * excessRatio) / 2 }] };
}

/** Interface text. Pass `fontFamily` (one of FONTS) for taught English, IPA and Jyutping. */
export function AppText({
  size = FONT_SIZES.body,
  color = COLORS.textPrimary,
  isBold = false,
  align,
  fontFamily,
  style,
  children,
  ...textProps
}) {
  const maximumFontScale = useContext(MaximumFontScaleContext);
  const textStyle = {
    color,
    fontFamily: fontFamily ?? getInterfaceFont(String(children), isBold),
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
    textAlign: align,
    includeFontPadding: false,
  };
  return (
    <Text
      maxFontSizeMultiplier={maximumFontScale}
      style={[textStyle, getBaselineStyle(fontFamily, size), style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, FONT_SIZES } from '../../config/theme';

const LINE_HEIGHT_RATIO = 1.25;
const CHINESE_PATTERN = /[\u2E80-\uFFEF]/;

/** How far text follows the system's text size. Parent screens raise it. */
export const MaximumFontScaleContext = createContext(1);

/** React Native has no font stack, so text with any Chinese is set wholly in the Chinese face. */
export function getInterfaceFont(text, isBold) {
  if (CHINESE_PATTERN.test(text)) {
    return isBold ? FONTS.chineseBold : FONTS.chinese;
  }
  return isBold ? FONTS.latinBold : FONTS.latin;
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
      style={[textStyle, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { KaiText } from '../../../components/shared/KaiText';
import { GlyphSvg, Strokes } from '../../../components/tracing/GlyphSvg';
import { FONTS } from '../../../config/fonts';
import { COLORS } from '../../../config/theme';
import { getLetterStrokeData } from '../../../content/letters';

/** The part of the glyph box that any letter fits in. */
const LETTER_VIEW_BOX = '172 80 680 860';
const LETTER_ASPECT_RATIO = 680 / 860;

/** A character in the Kai typeface, about `size` points high. */
export function CharacterFace({ glyph, size }) {
  return <KaiText size={size * 0.8}>{glyph.char}</KaiText>;
}

/** A letter in the form that the pad teaches, which no bundled typeface has for all 52. */
export function LetterFace({ glyph, size }) {
  return (
    <View accessible aria-label={glyph.char}>
      <GlyphSvg
        size={size}
        width={size * LETTER_ASPECT_RATIO}
        viewBox={LETTER_VIEW_BOX}
      >
        <Strokes
          strokeData={{ ...getLetterStrokeData(glyph.char), lineWidth: 72 }}
        />
      </GlyphSvg>
    </View>
  );
}

/** A glyph's pronunciation over its meaning or example word. */
export function GlyphCaption({ reading, meaning, scale }) {
  return (
    <View style={styles.caption}>
      <AppText
        testID="glyph-reading"
        fontFamily={FONTS.taughtLatinBold}
        size={22 * scale}
        color={COLORS.colorPrimary}
        numberOfLines={1}
      >
        {reading}
      </AppText>
      <AppText
        fontFamily={FONTS.taughtLatin}
        size={16 * scale}
        color={COLORS.textSecondary}
        numberOfLines={2}
      >
        {meaning}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});

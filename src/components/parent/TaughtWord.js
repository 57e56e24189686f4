import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, FONT_SIZES } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { KaiText } from '../shared/KaiText';

/**
 * A word list `entry`: Chinese in Kai over its Jyutping, or English. A word that
 * the vocabulary lacks is in the interface font, since Kai is only a subset.
 */
export function TaughtWord({ entry: { text, subject, word } }) {
  if (word && subject === 'chinese') {
    return (
      <View style={styles.word}>
        <KaiText size={FONT_SIZES.label}>{word.chinese}</KaiText>
        <AppText
          fontFamily={FONTS.taughtLatin}
          size={FONT_SIZES.chart}
          color={COLORS.colorPrimaryDark}
        >
          {word.jyutping}
        </AppText>
      </View>
    );
  }
  return (
    <AppText fontFamily={word && FONTS.taughtLatin} style={styles.word}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  word: { flexShrink: 1 },
});

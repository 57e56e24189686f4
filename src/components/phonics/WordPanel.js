import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, RADII, SHADOW, TOUCH_TARGETS } from '../../config/theme';
import { GRAPHEME_CLIPS } from '../../content/phonics';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { SpeakerButton } from '../shared/SpeakerButton';
import { GraphemeTile } from './GraphemeTile';

const LONG_WORD_LENGTH = 8;
const MAXIMUM_COLUMN_COUNT = 5;
// The share of a row that each tile leaves for the gap beside it.
const TILE_GAP_PERCENT = 2.1;
const GLYPH_WIDTH_EM = 0.6;

/** Returns the font size, at most `maximumSize`, at which no word of `text` is wider than `width`. */
function fitLongestWord(text, width, maximumSize) {
  const length = Math.max(...text.split(' ').map(part => part.length));
  return Math.min(maximumSize, width / (length * GLYPH_WIDTH_EM));
}

/** Returns the style that spreads `tileCount` tiles evenly over as few rows as possible. */
function getTileStyle(tileCount, scale) {
  const rowCount = Math.ceil(tileCount / MAXIMUM_COLUMN_COUNT);
  if (rowCount === 1) {
    return { flex: 1, maxWidth: 120 * scale };
  }
  const columnCount = Math.ceil(tileCount / rowCount);
  return { minWidth: `${100 / columnCount - TILE_GAP_PERCENT}%` };
}

/**
 * Shows `word` (from the vocabulary or findEnglishWord) with its picture, IPA,
 * Chinese and letter-to-sound breakdown. Each part of the breakdown plays its
 * own sound. Give it `key={word.id}` where the word can change.
 */
export function WordPanel({ word, style }) {
  const { uiScale, isCompact } = useLayout();
  const { speakClips } = useAudio();
  const [activeIndex, setActiveIndex] = useState(null);
  const [textWidth, setTextWidth] = useState(Infinity);
  // The spaces and hyphens of a phrase get no tile.
  const graphemes = word.graphemes.filter(({ letters }) =>
    /[a-z]/.test(letters),
  );
  const scale = isCompact ? 0.8 : uiScale;
  const tileStyle = getTileStyle(graphemes.length, scale);

  const playGrapheme = index => {
    setActiveIndex(index);
    speakClips(GRAPHEME_CLIPS[graphemes[index].sound]);
  };
  const playWord = () => {
    setActiveIndex(null);
    speakClips(word.englishAudio);
  };

  return (
    <View
      testID="word-panel"
      style={[styles.panel, { padding: 11 * scale, gap: 7 * scale }, style]}
    >
      <View style={styles.heading}>
        {word.illustration && (
          <Illustration id={word.illustration} size={68 * scale} />
        )}
        <View
          style={styles.texts}
          onLayout={event => setTextWidth(event.nativeEvent.layout.width)}
        >
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={fitLongestWord(
              word.english,
              textWidth,
              (word.english.length > LONG_WORD_LENGTH ? 22 : 32) * scale,
            )}
          >
            {word.english}
          </AppText>
          <View style={styles.captions}>
            <AppText
              fontFamily={FONTS.taughtLatin}
              size={fitLongestWord(word.ipa, textWidth, 19 * scale)}
              color={COLORS.textSecondary}
            >
              {`/${word.ipa}/`}
            </AppText>
            <AppText isBold size={18 * scale} color={COLORS.textSecondary}>
              {word.chinese}
            </AppText>
          </View>
        </View>
        <SpeakerButton
          testID="play-word"
          clips={word.englishAudio}
          size={TOUCH_TARGETS.child * uiScale}
          onPress={playWord}
        />
      </View>
      <View style={styles.breakdown}>
        {graphemes.map((grapheme, index) => (
          <GraphemeTile
            key={index}
            testID={`grapheme-${index}`}
            grapheme={grapheme}
            height={64 * scale}
            isActive={index === activeIndex}
            style={tileStyle}
            onPress={() => playGrapheme(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...SHADOW,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, marginLeft: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  breakdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
